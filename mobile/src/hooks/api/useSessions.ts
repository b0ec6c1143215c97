import { useQuery } from '@tanstack/react-query';
import {
  bookSession,
  bookSessions,
  getBookingOptions,
  listSessions,
  rescheduleSession,
  type BookingOptions,
  type Session,
} from '../../api/generated';
import { useAccount, useAccountEvent } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useSubmission, type Submission } from './useSubmission';

const SESSIONS_QUERY_KEY = ['sessions'];
const BOOKING_OPTIONS_QUERY_KEY = ['bookingOptions'];

/** The student's recent and upcoming sessions, cancelled ones included, in order of startsAt. */
export function useSessions(): QueryResult<Session[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: async () => (await listSessions({ client })).data,
  });
}

export function useBookingOptions(movedSessionId?: string): QueryResult<BookingOptions> {
  const { client } = useAccount();
  const query = useQuery({
    queryKey: [...BOOKING_OPTIONS_QUERY_KEY, movedSessionId],
    queryFn: async () => (await getBookingOptions({ client, query: { movedSessionId } })).data,
    meta: { isMemoryOnly: true },
  });
  useAccountEvent('session:changed', () => void query.refetch());
  return query;
}

/** Refetches after a failure too: a refusal means that the cached slots are out of date. */
function useBookingSubmission<Input>(
  sendRequest: (input: Input) => Promise<Session[]>,
): Submission<Input> {
  const { queryClient } = useAccount();
  return useSubmission(async (input: Input) => {
    try {
      const savedSessions = await sendRequest(input);
      queryClient.setQueryData<Session[]>(SESSIONS_QUERY_KEY, (sessions = []) =>
        sessions
          .filter(session => !savedSessions.some(({ id }) => id === session.id))
          .concat(savedSessions)
          .sort((first, second) => first.startsAt.localeCompare(second.startsAt)),
      );
    } finally {
      void queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: BOOKING_OPTIONS_QUERY_KEY });
    }
  });
}

/** Books the submitted slotId, or moves `movedSessionId` to it. */
export function useBookSlot(movedSessionId?: string): Submission<string> {
  const { client } = useAccount();
  return useBookingSubmission(async (slotId: string) => {
    const response = movedSessionId
      ? await rescheduleSession({ client, path: { sessionId: movedSessionId }, body: { slotId } })
      : await bookSession({ client, body: { slotId } });
    return [response.data];
  });
}

export function useBookSlots(): Submission<string[]> {
  const { client } = useAccount();
  return useBookingSubmission(
    async (slotIds: string[]) => (await bookSessions({ client, body: { slotIds } })).data,
  );
}
