import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { availabilityCopy } from '../../../i18n/availability';
import { padTimePart, toggleValue, type TimeSelection } from '../timeSelection';
import { ChoiceGrid } from './ChoiceGrid';

const copy = availabilityCopy.form;

const HOURS_PER_PERIOD = 12;
const MINUTES = [0, 15, 30, 45];
/** Each value is the first hour of its period. */
const PERIOD_OPTIONS = [
  { value: 0, label: copy.am },
  { value: HOURS_PER_PERIOD, label: copy.pm },
];

interface TimeChoicesProps {
  /** `checkbox` lets several hours be selected together. */
  hourRole: 'radio' | 'checkbox';
  selection: TimeSelection;
  onChange: (selection: TimeSelection) => void;
}

export function TimeChoices({ hourRole, selection, onChange }: TimeChoicesProps): ReactNode {
  const [firstHour, setFirstHour] = useState(HOURS_PER_PERIOD);
  const hourOptions = Array.from({ length: HOURS_PER_PERIOD }, (_, index) => {
    const label = String(index || HOURS_PER_PERIOD);
    const period = firstHour === 0 ? copy.am : copy.pm;
    return { value: firstHour + index, label, accessibilityLabel: `${label} ${period}` };
  });

  function selectHour(hour: number): void {
    const hours = hourRole === 'radio' ? [hour] : toggleValue(selection.hours, hour);
    onChange({ ...selection, hours });
  }

  return (
    <>
      <ChoiceGrid
        label={copy.hours}
        role={hourRole}
        options={hourOptions}
        selectedValues={selection.hours}
        onPress={selectHour}
      >
        <SegmentedControl
          label={copy.period}
          options={PERIOD_OPTIONS}
          value={firstHour}
          onChange={setFirstHour}
        />
      </ChoiceGrid>
      <ChoiceGrid
        label={copy.minutes}
        role="radio"
        options={MINUTES.map(minute => ({ value: minute, label: `:${padTimePart(minute)}` }))}
        selectedValues={[selection.minute]}
        onPress={minute => onChange({ ...selection, minute })}
      />
    </>
  );
}
