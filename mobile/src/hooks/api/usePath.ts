import { useQuery, type QueryClient } from '@tanstack/react-query';
import {
  getPath,
  listReviews,
  submitCheckIn,
  submitReview,
  type CheckInAnswers,
  type Path,
  type WeeklyReview,
} from '../../api/generated';
import { useAccount, useUser } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useSubmission, type Submission } from './useSubmission';
import { useStoreUser } from './useUserAccount';

const PATH_QUERY_KEY = ['path'];
const REVIEWS_QUERY_KEY = ['reviews'];

function storePath(queryClient: QueryClient, path: Path): void {
  void queryClient.cancelQueries({ queryKey: PATH_QUERY_KEY });
  queryClient.setQueryData(PATH_QUERY_KEY, path);
}

export function usePath(): QueryResult<Path> {
  const { client } = useAccount();
  // Many screens read the path; the account's `refresh` event keeps it current.
  return useQuery({
    queryKey: PATH_QUERY_KEY,
    queryFn: async () => (await getPath({ client })).data,
    refetchOnMount: false,
  });
}

export function useReviews(): QueryResult<WeeklyReview[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: REVIEWS_QUERY_KEY,
    queryFn: async () => (await listReviews({ client })).data,
  });
}

export function useSubmitCheckIn(): Submission<CheckInAnswers> {
  const { client, queryClient } = useAccount();
  const user = useUser();
  const storeUser = useStoreUser();
  return useSubmission(async (answers: CheckInAnswers) => {
    storePath(queryClient, (await submitCheckIn({ client, body: { answers } })).data);
    storeUser({ ...user, hasCheckedIn: true, canChangeRole: false });
  });
}

export function useSubmitReview(weekNumber: number): Submission<string[]> {
  const { client, queryClient, syncEngine } = useAccount();
  return useSubmission(async (answers: string[]) => {
    // The server decides from the synced completions whether the review is open.
    await syncEngine.flushQueue();
    try {
      const { data: path } = await submitReview({
        client,
        path: { weekNumber },
        body: { answers },
      });
      storePath(queryClient, path);
    } finally {
      // After a failure the week may be closed too: by another device, or if the response was lost.
      void queryClient.invalidateQueries({ queryKey: PATH_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: REVIEWS_QUERY_KEY });
    }
  });
}
