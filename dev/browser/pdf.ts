import type { PdfService } from '@/services/device/pdf';

import { downloadFile } from './downloadFile';

/** Downloads the HTML, since a page cannot print to a file. */
export const browserPdfService: PdfService = {
  async sharePdf({ html, fileName }) {
    downloadFile(fileName.replace(/\.pdf$/, '.html'), 'text/html;charset=utf-8', html);
  },
};
