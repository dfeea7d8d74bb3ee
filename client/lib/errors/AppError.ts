import type { ErrorCode } from '@/services/api/generated';

export type AppErrorCode =
  ErrorCode | 'offline' | 'timeout' | 'storage_failed' | 'purchase_refused';

/** A failure that the app can explain to the user. `status` is set when the server answered. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly status?: number;

  constructor(code: AppErrorCode, options: { status?: number; cause?: unknown } = {}) {
    super(`Operation failed with code ${code}`, { cause: options.cause });
    this.code = code;
    this.status = options.status;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'internal_error';
}
