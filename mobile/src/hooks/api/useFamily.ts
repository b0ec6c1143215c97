import { useQuery, type QueryClient } from '@tanstack/react-query';
import {
  linkStudent,
  listLinkedStudents,
  sendReminder,
  type LinkedStudent,
} from '../../api/generated';
import { useAccount, useUser } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useSubmission, type Submission } from './useSubmission';
import { useStoreUser } from './useUserAccount';

const LINKED_STUDENTS_QUERY_KEY = ['linkedStudents'];

function storeLinkedStudent(queryClient: QueryClient, student: LinkedStudent): void {
  void queryClient.cancelQueries({ queryKey: LINKED_STUDENTS_QUERY_KEY });
  queryClient.setQueryData<LinkedStudent[]>(LINKED_STUDENTS_QUERY_KEY, (students = []) =>
    students.some(({ studentId }) => studentId === student.studentId)
      ? students.map(cached => (cached.studentId === student.studentId ? student : cached))
      : [...students, student],
  );
}

export function useLinkedStudents(): QueryResult<LinkedStudent[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: LINKED_STUDENTS_QUERY_KEY,
    queryFn: async () => (await listLinkedStudents({ client })).data,
  });
}

export function useLinkStudent(): Submission<string, LinkedStudent> {
  const { client, queryClient } = useAccount();
  const user = useUser();
  const storeUser = useStoreUser();
  return useSubmission(async (code: string) => {
    const { data: student } = await linkStudent({ client, body: { code } });
    storeLinkedStudent(queryClient, student);
    storeUser({ ...user, canChangeRole: false });
    return student;
  });
}

export function useSendReminder(studentId: string): Submission<number> {
  const { client, queryClient } = useAccount();
  return useSubmission(async (presetId: number) => {
    try {
      const response = await sendReminder({ client, path: { studentId }, body: { presetId } });
      storeLinkedStudent(queryClient, response.data);
    } catch (error) {
      // A refusal means that the cached link or remainingReminderCount is out of date.
      void queryClient.invalidateQueries({ queryKey: LINKED_STUDENTS_QUERY_KEY });
      throw error;
    }
  });
}
