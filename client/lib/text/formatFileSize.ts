const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** "240 KB" or "1.5 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MB) return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
  return `${(sizeBytes / BYTES_PER_MB).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;
}
