import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  approveTrainer,
  assignStudent,
  getTrainer,
  listRoster,
  listTrainers,
  removeTrainerAccess,
  setAdminRole,
  type RosterStudent,
  type Trainer,
} from '../../api/generated';
import { useAccount, useUser } from '../useAccount';
import { readNullableResponse } from './nullableResponse';
import { mergePages, type PagedQueryResult } from './pagedQueryResult';
import type { QueryResult } from './queryResult';
import { STUDENT_LIST_QUERY_KEY } from './useStudents';
import { useSubmission, type Submission } from './useSubmission';
import { useStoreUser } from './useUserAccount';

const PEOPLE_QUERY_KEY = ['people'];

export function useTrainers(): PagedQueryResult<Trainer[]> {
  const { client } = useAccount();
  return useInfiniteQuery({
    queryKey: [...PEOPLE_QUERY_KEY, 'trainers'],
    queryFn: async ({ pageParam }) =>
      (await listTrainers({ client, query: { offset: pageParam } })).data,
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages<Trainer>,
  });
}

/** `data` is null once the trainer's access is removed. */
export function useTrainer(trainerId: string): QueryResult<Trainer | null> {
  const { client } = useAccount();
  return useQuery({
    queryKey: [...PEOPLE_QUERY_KEY, 'trainer', trainerId],
    queryFn: () => readNullableResponse(getTrainer({ client, path: { trainerId } })),
    meta: { isMemoryOnly: true },
  });
}

/** The students of `trainerId`, or the waiting list when it is omitted. */
export function useRoster(trainerId?: string): PagedQueryResult<RosterStudent[]> {
  const { client } = useAccount();
  return useInfiniteQuery({
    queryKey: [...PEOPLE_QUERY_KEY, 'roster', { trainerId }],
    queryFn: async ({ pageParam }) =>
      (await listRoster({ client, query: { trainerId, offset: pageParam } })).data,
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages<RosterStudent>,
    meta: { isMemoryOnly: trainerId !== undefined },
  });
}

/** Also refetches the admin's own student list, which an assignment may change. */
function usePeopleSubmission<Input>(
  sendRequest: (input: Input) => Promise<unknown>,
): Submission<Input> {
  const { queryClient } = useAccount();
  return useSubmission(async (input: Input) => {
    await sendRequest(input);
    void queryClient.invalidateQueries({ queryKey: STUDENT_LIST_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: PEOPLE_QUERY_KEY });
  });
}

export function useApproveTrainer(): Submission<{ email: string }> {
  const { client } = useAccount();
  return usePeopleSubmission(body => approveTrainer({ client, body }));
}

export function useSetAdminRole(trainerId: string): Submission<boolean> {
  const { client } = useAccount();
  const user = useUser();
  const storeUser = useStoreUser();
  return usePeopleSubmission(async isAdmin => {
    await setAdminRole({ client, path: { trainerId }, body: { isAdmin } });
    if (trainerId === user.id) {
      storeUser({ ...user, isAdmin });
    }
  });
}

export function useRemoveTrainerAccess(): Submission<string> {
  const { client } = useAccount();
  return usePeopleSubmission(trainerId => removeTrainerAccess({ client, path: { trainerId } }));
}

export function useAssignStudent(studentId: string): Submission<string> {
  const { client } = useAccount();
  return usePeopleSubmission(trainerId =>
    assignStudent({ client, path: { studentId }, body: { trainerId } }),
  );
}
