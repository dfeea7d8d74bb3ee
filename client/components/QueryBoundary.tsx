import type { ReactNode } from 'react';

import { type AppErrorCode, getErrorCode } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { QueryState } from '@/lib/query/combineQueries';

import type { IllustrationName } from './artwork/Illustration';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

const ERROR_STATES: Partial<
  Record<AppErrorCode, { illustration: IllustrationName; title: string; message?: string }>
> = {
  offline: {
    illustration: 'offline',
    title: "You're offline",
    message: 'This will load once you are connected again.',
  },
  content_unavailable: { illustration: 'waiting', title: 'Not ready yet' },
  not_found: { illustration: 'search', title: 'Not found' },
};

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** The heights of the skeleton's blocks, in the content's shape. */
  skeleton: number[];
  isOnHero?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders loading, error and offline inside a Screen. Cached data stays when a refetch fails. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  isOnHero,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <Skeleton heights={skeleton} isOnHero={isOnHero} />;
  return (
    <EmptyState
      illustration="error"
      title="This did not load"
      message={getErrorMessage(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
      isOnHero={isOnHero}
      {...ERROR_STATES[getErrorCode(query.error)]}
    />
  );
}

/** A QueryBoundary for `children` that render their own Screen, because its footer needs the data. */
export function ScreenQueryBoundary<Data>(props: QueryBoundaryProps<Data>) {
  const { data } = props.query;
  return data === undefined ? (
    <Screen>
      <QueryBoundary {...props} />
    </Screen>
  ) : (
    props.children(data)
  );
}
