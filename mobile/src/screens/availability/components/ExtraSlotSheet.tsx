import { BOOKING_HORIZON_DAYS, listConsecutiveDates, type LocalDate } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { FieldGroup } from '../../../components/FieldGroup';
import { TimePicker } from '../../../components/TimePicker';
import { useAddExtraSlot } from '../../../hooks/api/useAvailability';
import { useToday } from '../../../hooks/useRuntime';
import { availabilityCopy } from '../../../i18n/availability';
import { spacing } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dateFormat';
import { convertToDate } from '../../../utils/deviceDate';
import { formatSessionStart } from '../../../utils/sessionFormat';
import { EMPTY_TIME_SELECTION, listStartTimes } from '../../../utils/timeSelection';
import { AddTimesSheet } from './AddTimesSheet';

const copy = availabilityCopy.form;

export function ExtraSlotSheet({ onClose }: { onClose: () => void }): ReactNode {
  const today = useToday();
  const submission = useAddExtraSlot();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [selection, setSelection] = useState(EMPTY_TIME_SELECTION);
  const [startTime] = listStartTimes(selection);
  const startsAt = selectedDate && startTime ? convertToDate(`${selectedDate}T${startTime}`) : null;
  return (
    <AddTimesSheet
      title={availabilityCopy.addExtra}
      submission={submission}
      input={startsAt}
      timeCount={1}
      summary={startsAt ? formatSessionStart(startsAt) : copy.extraHint}
      onClose={onClose}
    >
      <FieldGroup label={copy.day}>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={copy.day}
          showsHorizontalScrollIndicator={false}
          style={styles.dateList}
          contentContainerStyle={styles.dates}
        >
          {listConsecutiveDates(today, BOOKING_HORIZON_DAYS + 1).map(date => (
            <ChoiceChip
              key={date}
              label={formatRelativeDay(date, today)}
              isSelected={date === selectedDate}
              onPress={() => setSelectedDate(date)}
            />
          ))}
        </ScrollView>
      </FieldGroup>
      <TimePicker hourRole="radio" selection={selection} onChange={setSelection} />
    </AddTimesSheet>
  );
}

const styles = StyleSheet.create({
  dateList: { marginHorizontal: -spacing.gutter },
  dates: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
