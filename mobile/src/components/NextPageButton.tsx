import type { ReactNode } from 'react';
import type { PagedQueryResult } from '../hooks/api/pagedQueryResult';
import { editorCopy } from '../i18n/editor';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

/** Renders nothing after the last page. */
export function NextPageButton({ query }: { query: PagedQueryResult<unknown> }): ReactNode {
  return (
    query.hasNextPage && (
      <>
        <ErrorNotice error={query.error} />
        <Button
          label={editorCopy.showMore}
          variant="secondary"
          size="small"
          isLoading={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      </>
    )
  );
}
