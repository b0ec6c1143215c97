import { DAY_INDEXES } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { ChoiceGrid } from '../../../components/ChoiceGrid';
import { TimePicker } from '../../../components/TimePicker';
import { useAddWeeklyTimes } from '../../../hooks/api/useAvailability';
import { availabilityCopy } from '../../../i18n/availability';
import { formatStartTime, formatWeekday } from '../../../utils/sessionFormat';
import { EMPTY_TIME_SELECTION, listStartTimes, toggleValue } from '../../../utils/timeSelection';
import { AddTimesSheet } from './AddTimesSheet';

const copy = availabilityCopy.form;

export function WeeklyTimesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const submission = useAddWeeklyTimes();
  const [weekdays, setWeekdays] = useState<number[]>([]);
  const [selection, setSelection] = useState(EMPTY_TIME_SELECTION);
  const startTimes = listStartTimes(selection);
  const weeklyTimes = weekdays.flatMap(weekday =>
    startTimes.map(startTime => ({ weekday, startTime })),
  );
  const isComplete = weeklyTimes.length > 0;
  const summary = copy.formatWeeklySummary(
    weekdays.map(weekday => formatWeekday(weekday, 'shortWeekday')),
    startTimes.map(formatStartTime),
  );
  return (
    <AddTimesSheet
      title={availabilityCopy.addWeekly}
      submission={submission}
      input={isComplete ? weeklyTimes : null}
      timeCount={weeklyTimes.length}
      summary={isComplete ? summary : copy.weeklyHint}
      onClose={onClose}
    >
      <ChoiceGrid
        label={copy.days}
        role="checkbox"
        options={DAY_INDEXES.map(weekday => ({
          value: weekday,
          label: formatWeekday(weekday, 'shortWeekday'),
          accessibilityLabel: formatWeekday(weekday, 'weekday'),
        }))}
        columnCount={4}
        selectedValues={weekdays}
        onPress={weekday => setWeekdays(toggleValue(weekdays, weekday))}
      />
      <TimePicker hourRole="checkbox" selection={selection} onChange={setSelection} />
    </AddTimesSheet>
  );
}
