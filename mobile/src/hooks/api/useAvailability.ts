import { addDaysToDate, type LocalDate } from '@faseela/domain';
import { useQuery } from '@tanstack/react-query';
import {
  addExtraSlot,
  addWeeklyTimes,
  getAvailability,
  removeFreeSlots,
  removeSlot,
  removeWeeklyTime,
  setAcceptingStudents,
  type Availability,
  type WeeklyTime,
} from '../../api/generated';
import { convertToDate } from '../../utils/deviceDate';
import { useAccount, useAccountEvent } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useScheduleSubmission } from './useScheduleSubmission';
import type { Submission } from './useSubmission';

const AVAILABILITY_QUERY_KEY = ['availability'];

export function useAvailability(): QueryResult<Availability> {
  const { client } = useAccount();
  const query = useQuery({
    queryKey: AVAILABILITY_QUERY_KEY,
    queryFn: async () => (await getAvailability({ client })).data,
  });
  useAccountEvent('session:changed', () => void query.refetch());
  return query;
}

export function useSetAcceptingStudents(): Submission<boolean> {
  const { client } = useAccount();
  return useScheduleSubmission(AVAILABILITY_QUERY_KEY, (acceptingStudents: boolean) =>
    setAcceptingStudents({ client, body: { acceptingStudents } }),
  );
}

export function useAddWeeklyTimes(): Submission<WeeklyTime[]> {
  const { client } = useAccount();
  return useScheduleSubmission(AVAILABILITY_QUERY_KEY, (weeklyTimes: WeeklyTime[]) =>
    addWeeklyTimes({ client, body: { weeklyTimes } }),
  );
}

export function useRemoveWeeklyTime(): Submission<WeeklyTime> {
  const { client } = useAccount();
  return useScheduleSubmission(AVAILABILITY_QUERY_KEY, (weeklyTime: WeeklyTime) =>
    removeWeeklyTime({ client, path: weeklyTime }),
  );
}

export function useAddExtraSlot(): Submission<Date> {
  const { client } = useAccount();
  return useScheduleSubmission(AVAILABILITY_QUERY_KEY, (startsAt: Date) =>
    addExtraSlot({ client, body: { startsAt: startsAt.toISOString() } }),
  );
}

export function useRemoveSlot(): Submission<string> {
  const { client } = useAccount();
  return useScheduleSubmission(AVAILABILITY_QUERY_KEY, (slotId: string) =>
    removeSlot({ client, path: { slotId } }),
  );
}

/** Removes the free slots of one date in the device's time zone. */
export function useClearDate(): Submission<LocalDate> {
  const { client } = useAccount();
  return useScheduleSubmission(AVAILABILITY_QUERY_KEY, (date: LocalDate) => {
    const from = convertToDate(date).toISOString();
    const until = convertToDate(addDaysToDate(date, 1)).toISOString();
    return removeFreeSlots({ client, query: { from, until } });
  });
}
