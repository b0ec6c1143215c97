/** What a screen needs of a query. A TanStack Query result satisfies it. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}
