import { PRAYERS, type LocalDate, type Prayer } from '@faseela/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { useNow } from '../../../hooks/useNow';
import { usePrayerSchedule, usePrayerTimeOptions } from '../../../hooks/usePrayerSchedule';
import type { CurrentPrayer } from '../../../utils/currentPrayer';
import { getPrayerLog } from '../../../utils/prayerLog';
import { calculateDayTimes } from '../../../utils/prayerTimes';
import type { SetPrayerStatus } from '../useSetPrayerStatus';
import { DateStepper } from './DateStepper';
import { PrayerRow } from './PrayerRow';

interface PrayerDayCardProps {
  date: LocalDate;
  currentPrayer: CurrentPrayer;
  onChangeDate: (date: LocalDate) => void;
  onChangeStatus: SetPrayerStatus;
}

export function PrayerDayCard({
  date,
  currentPrayer,
  onChangeDate,
  onChangeStatus,
}: PrayerDayCardProps): ReactNode {
  const now = useNow();
  const options = usePrayerTimeOptions();
  const { isPaused } = usePrayerSchedule();
  const logs = usePracticeState(state => state.prayerLogs);
  const times = useMemo(() => options && calculateDayTimes(date, options), [date, options]);
  const [selection, setSelection] = useState<{ date: LocalDate; prayer: Prayer | null }>();
  const duePrayer = date === currentPrayer.date && !isPaused ? currentPrayer.prayer : null;
  const expandedPrayer = selection?.date === date ? selection.prayer : duePrayer;

  return (
    <ListGroup>
      <DateStepper date={date} sunrise={times?.sunrise} onChange={onChangeDate} />
      {PRAYERS.map(prayer => (
        <PrayerRow
          key={prayer}
          log={getPrayerLog(logs, date, prayer)}
          startTime={times?.[prayer]}
          now={now}
          isInProgress={prayer === duePrayer && currentPrayer.isInProgress}
          isExpanded={prayer === expandedPrayer}
          onToggle={() => setSelection({ date, prayer: prayer === expandedPrayer ? null : prayer })}
          onChangeStatus={status => onChangeStatus(date, prayer, status)}
        />
      ))}
    </ListGroup>
  );
}
