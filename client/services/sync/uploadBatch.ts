import { AppError } from '@/lib/errors/AppError';
import type { Api } from '@/services/api/generated';

import type { Resource, Stamped, UploadResult } from './types';

/** The statuses that refuse a request's content; any other failure is worth retrying. */
const REFUSAL_STATUSES = [400, 402, 404, 409, 413, 422];

export function isRefusal(error: unknown): error is AppError {
  return error instanceof AppError && REFUSAL_STATUSES.includes(error.status ?? 0);
}

/**
 * Bisects a refused request, so that one invalid change does not block the others. The server
 * answers `subscription_required` only when it applies to every change of a request.
 */
export async function uploadBatch<Item, Change>(
  api: Api,
  resource: Resource<Item, Change>,
  changes: Stamped<Change>[],
): Promise<UploadResult[]> {
  try {
    return await resource.uploadChanges(api, changes);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (changes.length === 1 || error.code === 'subscription_required') {
      return changes.map(() => ({ code: error.code }));
    }
    const middleIndex = Math.ceil(changes.length / 2);
    return [
      ...(await uploadBatch(api, resource, changes.slice(0, middleIndex))),
      ...(await uploadBatch(api, resource, changes.slice(middleIndex))),
    ];
  }
}
