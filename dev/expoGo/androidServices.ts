import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';

import { fileService, toPickedDocument } from '@/services/device/files';
import type { Services } from '@/services/types';

/** On Android, both libraries write to Expo Go's own cache, which a project may not read. */
export const androidServices: Pick<Services, 'files' | 'pdf'> = {
  files: {
    ...fileService,
    pickDocument: async (mediaTypes = ['*/*']) =>
      toPickedDocument(await getDocumentAsync({ type: mediaTypes, copyToCacheDirectory: false })),
  },
  pdf: { sharePdf: ({ html }) => printAsync({ html }) },
};
