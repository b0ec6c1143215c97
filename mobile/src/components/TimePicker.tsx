import { useState, type ReactNode } from 'react';
import { timePickerCopy } from '../i18n/timePicker';
import { padTimePart, toggleValue, type TimeSelection } from '../utils/timeSelection';
import { ChoiceGrid } from './ChoiceGrid';
import { SegmentedControl } from './SegmentedControl';

const HOURS_PER_PERIOD = 12;
const MINUTES = [0, 15, 30, 45];
/** Each value is the first hour of its period. */
const PERIOD_OPTIONS = [
  { value: 0, label: timePickerCopy.am },
  { value: HOURS_PER_PERIOD, label: timePickerCopy.pm },
];

interface TimePickerProps {
  /** `checkbox` lets several hours be selected together. */
  hourRole: 'radio' | 'checkbox';
  selection: TimeSelection;
  onChange: (selection: TimeSelection) => void;
}

export function TimePicker({ hourRole, selection, onChange }: TimePickerProps): ReactNode {
  const hasMorningHour = selection.hours.some(hour => hour < HOURS_PER_PERIOD);
  const [firstHour, setFirstHour] = useState(hasMorningHour ? 0 : HOURS_PER_PERIOD);
  const hourOptions = Array.from({ length: HOURS_PER_PERIOD }, (_, index) => {
    const label = String(index || HOURS_PER_PERIOD);
    const period = firstHour === 0 ? timePickerCopy.am : timePickerCopy.pm;
    return { value: firstHour + index, label, accessibilityLabel: `${label} ${period}` };
  });

  function selectPeriod(nextFirstHour: number): void {
    setFirstHour(nextFirstHour);
    if (hourRole === 'radio') {
      const hours = selection.hours.map(hour => nextFirstHour + (hour % HOURS_PER_PERIOD));
      onChange({ ...selection, hours });
    }
  }

  function selectHour(hour: number): void {
    const hours = hourRole === 'radio' ? [hour] : toggleValue(selection.hours, hour);
    onChange({ ...selection, hours });
  }

  return (
    <>
      <ChoiceGrid
        label={timePickerCopy.hour}
        role={hourRole}
        options={hourOptions}
        columnCount={4}
        selectedValues={selection.hours}
        onPress={selectHour}
      >
        <SegmentedControl
          label={timePickerCopy.period}
          options={PERIOD_OPTIONS}
          value={firstHour}
          onChange={selectPeriod}
        />
      </ChoiceGrid>
      <ChoiceGrid
        label={timePickerCopy.minutes}
        role="radio"
        options={MINUTES.map(minute => ({
          value: minute,
          label: `:${padTimePart(minute)}`,
          accessibilityLabel: timePickerCopy.formatMinuteLabel(minute),
        }))}
        columnCount={4}
        selectedValues={[selection.minute]}
        onPress={minute => onChange({ ...selection, minute })}
      />
    </>
  );
}
