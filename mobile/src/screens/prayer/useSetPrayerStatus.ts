import type { LocalDate, Prayer, PrayerStatus } from '@faseela/domain';
import { useEnqueueAction } from '../../hooks/api/usePracticeState';
import { usePracticeCompletion } from '../../hooks/usePracticeCompletion';
import { useServices, useToday } from '../../hooks/useRuntime';
import { countPrayerLogs } from '../../utils/prayerLog';

const PRAYED_STATUSES: PrayerStatus[] = ['on_time', 'late'];

/** A null `status` clears the log. */
export type SetPrayerStatus = (
  date: LocalDate,
  prayer: Prayer,
  status: PrayerStatus | null,
) => void;

/** A prayer that is on time or late also completes the matching practices of its date. */
export function useSetPrayerStatus(sourcePracticeId?: number): SetPrayerStatus {
  const { haptics } = useServices();
  const today = useToday();
  const enqueueAction = useEnqueueAction();
  const completePractices = usePracticeCompletion(sourcePracticeId);

  return (date, prayer, status) => {
    const { prayerLogs } = enqueueAction({
      type: 'prayer_status',
      prayerDate: date,
      prayer,
      status,
    });
    haptics.playTap();
    if (status !== null && PRAYED_STATUSES.includes(status)) {
      completePractices({
        type: 'prayer',
        prayer,
        prayedCount: countPrayerLogs(prayerLogs, [date], PRAYED_STATUSES),
        pastDate: date < today ? date : undefined,
      });
    }
  };
}
