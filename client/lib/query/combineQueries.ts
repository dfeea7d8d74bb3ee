/** The part of a TanStack Query result that screens render. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Has data once every query does. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, query]) => query);
  return {
    data: states.every(({ data }) => data !== undefined)
      ? (Object.fromEntries(entries.map(([name, { data }]) => [name, data])) as Data)
      : undefined,
    error: states.find(({ error }) => error)?.error,
    isFetching: states.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(states.map(({ refetch }) => refetch())),
  };
}
