import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  getStudentDetail,
  listStudents,
  markReviewRead,
  saveTrainerNote,
  type StudentDetail,
  type StudentPage,
  type TrainerNoteInput,
} from '../../api/generated';
import { useAccount, useAccountEvent } from '../useAccount';
import { readNullableResponse } from './nullableResponse';
import { mergePages, type PagedQueryResult } from './pagedQueryResult';
import type { QueryResult } from './queryResult';
import { useSubmission, type Submission } from './useSubmission';

export type StudentList = Omit<StudentPage, 'nextCursor'>;

export const STUDENT_LIST_QUERY_KEY = ['studentList'];

/** Also the prefix of every other query about that student. */
export const getStudentQueryKey = (studentId: string): string[] => ['studentDetail', studentId];

function selectStudentList(data: { pages: StudentPage[] }): StudentList {
  const { studentCount = 0, nearbySessionTimes = [] } = data.pages.at(-1) ?? {};
  return { items: mergePages(data), studentCount, nearbySessionTimes };
}

/** `needsAllPages` fetches the remaining pages, so that a search covers every student. */
export function useStudentList(needsAllPages: boolean): PagedQueryResult<StudentList> {
  const { client } = useAccount();
  const query = useInfiniteQuery({
    queryKey: STUDENT_LIST_QUERY_KEY,
    queryFn: async ({ pageParam }) =>
      (await listStudents({ client, query: { cursor: pageParam } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: selectStudentList,
  });
  useAccountEvent('session:changed', () => void query.refetch());

  const { data, hasNextPage, isFetching, error, fetchNextPage } = query;
  useEffect(() => {
    if (needsAllPages && data && hasNextPage && !isFetching && !error) {
      void fetchNextPage();
    }
  }, [needsAllPages, data, hasNextPage, isFetching, error, fetchNextPage]);
  return query;
}

/** `data` is null once the student is no longer assigned to this trainer. */
export function useStudentDetail(studentId: string): QueryResult<StudentDetail | null> {
  const { client, queryClient } = useAccount();
  const queryKey = getStudentQueryKey(studentId);
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => readNullableResponse(getStudentDetail({ client, path: { studentId } })),
    // Written answers are not stored on the phone, where they would outlast a reassignment.
    meta: { isMemoryOnly: true },
  });
  useAccountEvent('session:changed', () => void refetch());
  return { data, error, refetch: () => queryClient.refetchQueries({ queryKey }) };
}

function useStoreStudentDetail(): (student: StudentDetail) => void {
  const { queryClient } = useAccount();
  return student => {
    const queryKey = getStudentQueryKey(student.id);
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, student);
    void queryClient.invalidateQueries({ queryKey: STUDENT_LIST_QUERY_KEY });
  };
}

export function useSaveTrainerNote(studentId: string): Submission<TrainerNoteInput> {
  const { client } = useAccount();
  const storeStudentDetail = useStoreStudentDetail();
  return useSubmission(async (body: TrainerNoteInput) => {
    storeStudentDetail((await saveTrainerNote({ client, path: { studentId }, body })).data);
  });
}

export function useMarkReviewRead(studentId: string): Submission<number> {
  const { client } = useAccount();
  const storeStudentDetail = useStoreStudentDetail();
  return useSubmission(async (weekNumber: number) => {
    storeStudentDetail((await markReviewRead({ client, path: { studentId, weekNumber } })).data);
  });
}
