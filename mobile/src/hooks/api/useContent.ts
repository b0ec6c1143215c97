import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getContent, type Content } from '../../api/generated';
import { useAccount } from '../useAccount';
import type { QueryResult } from './queryResult';

const CONTENT_QUERY_KEY = ['content'];

/** All published content, in one cached response. */
export function useContent(): QueryResult<Content> {
  const { client } = useAccount();
  return useQuery({
    queryKey: CONTENT_QUERY_KEY,
    queryFn: async () => (await getContent({ client })).data,
    staleTime: Infinity,
  });
}

/** Downloads the content again when its cached version is not `expectedVersion`. */
export function useContentUpdate(expectedVersion: string | undefined): void {
  const { queryClient } = useAccount();
  const cachedVersion = useContent().data?.version;
  useEffect(() => {
    if (expectedVersion && cachedVersion && expectedVersion !== cachedVersion) {
      void queryClient.invalidateQueries({ queryKey: CONTENT_QUERY_KEY });
    }
  }, [queryClient, expectedVersion, cachedVersion]);
}
