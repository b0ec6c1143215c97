import type { ReactNode } from 'react';
import type { QueryResult } from '../hooks/api/queryResult';
import { ErrorState } from './ErrorState';

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data takes precedence over a failed refresh; without data it shows the error or skeleton. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    skeleton
  );
}
