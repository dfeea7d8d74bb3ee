import { Directory, File, Paths } from 'expo-file-system';

const OUTPUT_DIRECTORY = 'Shared';
// expo-document-picker and expo-print choose the other two names.
const CACHE_DIRECTORIES = [OUTPUT_DIRECTORY, 'DocumentPicker', 'Print'];

// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_LENGTH = 63;

/** `fileName` may come from another user, so it must not be able to address another directory. */
function sanitizeFileName(fileName: string): string {
  return Array.from(fileName)
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/^\.|[^\p{L}\p{M}\p{N} ().-]/gu, '_');
}

/** Returns an unused path named `fileName` in the cache, deleting an earlier file of that name. */
export function prepareCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, sanitizeFileName(fileName));
  deleteIfExists(file);
  return file;
}

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function deleteCacheDirectories(): void {
  for (const name of CACHE_DIRECTORIES) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
}
