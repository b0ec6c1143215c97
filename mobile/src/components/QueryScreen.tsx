import type { ReactNode } from 'react';
import type { QueryResult } from '../hooks/api/queryResult';
import { Header } from './Header';
import { QueryState } from './QueryState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryResult<Data>;
  skeletonBlocks?: readonly number[];
  /** Returns a whole Screen. */
  children: (data: Data) => ReactNode;
}

/** The loading and error states of a pushed screen whose header or footer depends on the data. */
export function QueryScreen<Data>({
  title,
  query,
  skeletonBlocks = [76, 160, 76, 160],
  children,
}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query} skeleton={<Skeleton blocks={skeletonBlocks} />}>
        {children}
      </QueryState>
    </Screen>
  );
}
