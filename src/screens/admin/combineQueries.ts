export interface AdminQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Returns one query that has data once each of `queries` has. */
export function combineQueries<Data extends unknown[]>(
  ...queries: { [Index in keyof Data]: AdminQuery<Data[Index]> }
): AdminQuery<Data> {
  const values = queries.map((query) => query.data);
  return {
    // `map` loses the tuple's types.
    data: values.includes(undefined) ? undefined : (values as Data),
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
