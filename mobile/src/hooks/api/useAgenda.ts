import { useQuery } from '@tanstack/react-query';
import {
  cancelSession,
  getAgenda,
  setDefaultJoinUrl,
  setSessionJoinUrl,
  type Agenda,
} from '../../api/generated';
import { useAccount, useAccountEvent } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useScheduleSubmission } from './useScheduleSubmission';
import type { Submission } from './useSubmission';

export const AGENDA_QUERY_KEY = ['agenda'];

export function useAgenda(): QueryResult<Agenda> {
  const { client } = useAccount();
  const query = useQuery({
    queryKey: AGENDA_QUERY_KEY,
    queryFn: async () => (await getAgenda({ client })).data,
  });
  useAccountEvent('session:changed', () => void query.refetch());
  return query;
}

/** Saves the link of `sessionId`, or the default link without one. Null removes the link. */
export function useSaveJoinUrl(sessionId?: string): Submission<string | null> {
  const { client } = useAccount();
  return useScheduleSubmission(AGENDA_QUERY_KEY, (joinUrl: string | null) =>
    sessionId
      ? setSessionJoinUrl({ client, path: { sessionId }, body: { joinUrl } })
      : setDefaultJoinUrl({ client, body: { joinUrl } }),
  );
}

export function useCancelSession(): Submission<string> {
  const { client } = useAccount();
  return useScheduleSubmission(AGENDA_QUERY_KEY, (sessionId: string) =>
    cancelSession({ client, path: { sessionId } }),
  );
}
