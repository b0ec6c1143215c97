import { countDaysBetween, type LocalDate, type Prayer, type PrayerStatus } from '@faseela/domain';
import { useEnqueueAction } from '../../hooks/api/usePracticeState';
import { useProgramme } from '../../hooks/api/useProgramme';
import { usePracticeCompletion } from '../../hooks/usePracticeCompletion';
import { useServices, useToday } from '../../hooks/useRuntime';
import { countPrayerLogs } from '../../utils/prayerLog';
import { listDayPractices } from '../../utils/programme';

const PRAYED_STATUSES: PrayerStatus[] = ['on_time', 'late'];

/** A null `status` clears the log. */
export type SetPrayerStatus = (
  date: LocalDate,
  prayer: Prayer,
  status: PrayerStatus | null,
) => void;

/** A prayer that is on time or late also ticks a practice, unless its date precedes `currentDate`. */
export function useSetPrayerStatus(
  currentDate: LocalDate,
  sourcePracticeId?: number,
): SetPrayerStatus {
  const { haptics } = useServices();
  const today = useToday();
  const enqueueAction = useEnqueueAction();
  const openWeek = useProgramme().data?.openWeek;
  // Between midnight and Fajr the Path is already a day ahead of currentDate, and the previous
  // date's prayers must not tick the new day's practice.
  const previousPractice = openWeek
    ? listDayPractices(openWeek.week, countDaysBetween(openWeek.openedOn, today)).find(
        practice => practice.type === 'prayer' && practice.refId === null,
      )
    : undefined;
  const completePractice = usePracticeCompletion(sourcePracticeId);
  const completePreviousPractice = usePracticeCompletion(previousPractice?.id);

  return (date, prayer, status) => {
    const { prayerLogs } = enqueueAction({
      type: 'prayer_status',
      prayerDate: date,
      prayer,
      status,
    });
    haptics.playTap();
    if (date < currentDate || status === null || !PRAYED_STATUSES.includes(status)) {
      return;
    }
    const prayedCount = countPrayerLogs(prayerLogs, [date], PRAYED_STATUSES);
    if (date === today) {
      completePractice({ type: 'prayer', prayer, prayedCount });
    } else if (previousPractice && prayedCount >= (previousPractice.targetCount ?? 1)) {
      completePreviousPractice({ type: 'prayer', prayer, prayedCount });
    }
  };
}
