import type { FileService, PickedDocument } from '@/services/device/files';

import { downloadFile } from './downloadFile';

function toPickedDocument(file: File): PickedDocument {
  return {
    name: file.name,
    sizeBytes: file.size,
    mediaType: file.type || 'application/octet-stream',
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    formDataValue: file,
  };
}

/** Picks with the browser's file chooser, and downloads what a phone would share or open. */
export const browserFileService: FileService = {
  pickDocument: (mediaTypes = []) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mediaTypes.join(',');
      input.hidden = true;

      function handleClose(): void {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? toPickedDocument(file) : null);
      }

      input.addEventListener('change', handleClose);
      input.addEventListener('cancel', handleClose);
      document.body.append(input);
      input.click();
    }),
  shareText: async ({ fileName, mediaType, text }) => downloadFile(fileName, mediaType, text),
  openBytes: async ({ fileName, mediaType, bytes }) =>
    downloadFile(fileName, mediaType, new Uint8Array(bytes)),
  // Downloads belong to the browser; the page caches no file.
  deleteCachedFiles: () => Promise.resolve(),
};
