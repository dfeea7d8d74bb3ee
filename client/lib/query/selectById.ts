import { AppError } from '@/lib/errors/AppError';

import type { QueryState } from './combineQueries';

/** Narrows a list query to one item, which fails with not_found when the list lacks it. */
export function selectById<Item extends { id: string }>(
  { data, error, isFetching, refetch }: QueryState<Item[]>,
  id: string,
): QueryState<Item> {
  const item = data?.find((candidate) => candidate.id === id);
  return {
    data: item,
    error: error ?? (data && !item ? new AppError('not_found') : null),
    isFetching,
    refetch,
  };
}
