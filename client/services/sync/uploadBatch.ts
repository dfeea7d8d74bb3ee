import { AppError } from '@/lib/errors/AppError';
import type { Api } from '@/services/api/generated';

import type { Resource, Stamped, UploadResult } from './types';

/** The statuses that refuse a request's content; any other failure is worth retrying. */
const REFUSAL_STATUSES = [400, 402, 404, 409, 413, 422];

/** Bisects a refused request, so that one invalid change does not block the others. */
export async function uploadBatch<Item, Change>(
  api: Api,
  resource: Resource<Item, Change>,
  changes: Stamped<Change>[],
): Promise<UploadResult[]> {
  try {
    return await resource.uploadChanges(api, changes);
  } catch (error) {
    if (!(error instanceof AppError) || !REFUSAL_STATUSES.includes(error.status ?? 0)) throw error;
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
