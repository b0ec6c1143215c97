import { PRAYER_STATUSES } from '@faseela/domain';
import { usePracticeState } from '../../hooks/api/usePracticeState';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import { prayerCopy } from '../../i18n/prayer';
import { countPrayerLogs } from '../../utils/prayerLog';
import { useCurrentPrayer } from './useCurrentPrayer';

/** While "Not praying today" is on, the text shows neither a count nor the reason. */
export function usePrayerTileStatus(): string {
  const { isPaused } = usePrayerSchedule();
  const { date } = useCurrentPrayer();
  const loggedCount = usePracticeState(state =>
    countPrayerLogs(state.prayerLogs, [date], PRAYER_STATUSES),
  );
  return isPaused ? prayerCopy.prayerTimes : prayerCopy.formatLoggedCount(loggedCount);
}
