import { type DocumentPickerResult, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Attachment } from '@/services/api/generated';

import { deleteCacheDirectories, deleteIfExists, prepareCacheFile } from './fileCache';

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  mediaType: string;
  readBytes(): Promise<Uint8Array>;
  /** Only for `FormData.append`: on a phone it is a file reference, not a Blob instance. */
  formDataValue: Blob;
}

export interface TextFile {
  fileName: string;
  mediaType: string;
  text: string;
}

export interface BinaryFile {
  fileName: string;
  mediaType: Attachment['mediaType'];
  bytes: Uint8Array;
}

export interface FileService {
  /** Offers every file type when `mediaTypes` is omitted. Resolves with null when cancelled. */
  pickDocument(mediaTypes?: string[]): Promise<PickedDocument | null>;
  shareText(file: TextFile): Promise<void>;
  /** Passes a temporary copy to another app and deletes it when the user returns. */
  openBytes(file: BinaryFile): Promise<void>;
  /** Deletes every PDF, export and copy of a picked document. */
  deleteCachedFiles(): Promise<void>;
}

const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Resolves when the user returns. Android's share sheet lists no viewers, so it gets an intent. */
async function openFile(file: File, mediaType: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await shareAsync(file.uri);
    return;
  }
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mediaType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export function toPickedDocument({ assets }: DocumentPickerResult): PickedDocument | null {
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const { uri, name } = asset;
  const mediaType = asset.mimeType ?? 'application/octet-stream';
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    mediaType,
    readBytes: () => file.bytes(),
    // React Native's FormData reads the part from `uri`; the DOM typings accept only a Blob.
    formDataValue: { uri, name, type: mediaType } as unknown as Blob,
  };
}

export const fileService: FileService = {
  async pickDocument(mediaTypes = ['*/*']) {
    return toPickedDocument(
      await getDocumentAsync({ type: mediaTypes, copyToCacheDirectory: true }),
    );
  },

  async shareText({ fileName, mediaType, text }) {
    const file = prepareCacheFile(fileName);
    file.write(text);
    // The file stays in the cache: an Android app may read it after the share sheet closes.
    await shareAsync(file.uri, { mimeType: mediaType });
  },

  async openBytes({ fileName, mediaType, bytes }) {
    // iOS derives the type from the extension, and only `mediaType` was checked by the server.
    const file = prepareCacheFile(`${fileName.replace(/\.\w+$/, '')}.${EXTENSIONS[mediaType]}`);
    try {
      file.write(bytes);
      await openFile(file, mediaType);
    } finally {
      deleteIfExists(file);
    }
  },

  async deleteCachedFiles() {
    deleteCacheDirectories();
  },
};
