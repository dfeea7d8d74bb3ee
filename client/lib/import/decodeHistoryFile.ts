import type { ImportFailure } from './types';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function decodeHistoryFile(
  bytes: Uint8Array,
): { success: true; text: string } | ImportFailure {
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return { success: false, cause: 'zip_archive' };
  }
  if (bytes.length > MAX_FILE_BYTES) return { success: false, cause: 'file_too_large' };
  try {
    return { success: true, text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { success: false, cause: 'not_utf8' };
  }
}
