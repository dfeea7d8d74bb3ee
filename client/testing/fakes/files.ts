import type { FileService, PickedDocument } from '@/services/device/files';

/** The picker is cancelled until a test resolves `pickDocument` with `createPickedDocument`. */
export function createFakeFileService(): jest.Mocked<FileService> {
  return {
    pickDocument: jest.fn().mockResolvedValue(null),
    shareText: jest.fn().mockResolvedValue(undefined),
    openBytes: jest.fn().mockResolvedValue(undefined),
    deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
  };
}

export function createPickedDocument(
  name: string,
  mediaType: string,
  content: string | Uint8Array,
): PickedDocument {
  const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
  return {
    name,
    mediaType,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    formDataValue: new Blob([bytes], { type: mediaType }),
  };
}
