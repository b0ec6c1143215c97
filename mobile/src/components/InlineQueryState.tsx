import type { ReactNode } from 'react';
import type { QueryResult } from '../hooks/api/queryResult';
import { commonCopy } from '../i18n/common';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { TextButton } from './TextButton';

interface InlineQueryStateProps<Data> {
  query: QueryResult<Data>;
  skeletonBlocks: readonly number[];
  errorMessage: string;
  children: (data: Data) => ReactNode;
}

/** QueryState for one section of a screen that is usable without the section's data. */
export function InlineQueryState<Data>({
  query,
  skeletonBlocks,
  errorMessage,
  children,
}: InlineQueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <Notice
      message={errorMessage}
      action={<TextButton label={commonCopy.retry} onPress={() => void query.refetch()} />}
    />
  ) : (
    <Skeleton blocks={skeletonBlocks} />
  );
}
