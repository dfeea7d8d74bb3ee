import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { prepareCacheFile } from './fileCache';

export interface PdfDocument {
  /** Must declare `@page { margin: 36pt }`, which sets the margins on Android. */
  html: string;
  paperSize: 'A4' | 'Letter';
  /** Includes the .pdf extension. */
  fileName: string;
}

export interface PdfService {
  sharePdf(pdfDocument: PdfDocument): Promise<void>;
}

const PAGE_SIZES_PT = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
const IOS_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };

export const pdfService: PdfService = {
  async sharePdf({ html, paperSize, fileName }) {
    const { uri } = await printToFileAsync({
      // Android's WebView otherwise applies the system font scale, and page 1 would overflow.
      textZoom: 100,
      html,
      ...PAGE_SIZES_PT[paperSize],
      margins: IOS_MARGINS_PT,
    });
    const namedFile = prepareCacheFile(fileName);
    await new File(uri).move(namedFile);
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
