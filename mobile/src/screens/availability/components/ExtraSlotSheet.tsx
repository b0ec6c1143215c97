import { BOOKING_HORIZON_DAYS, listConsecutiveDates, type LocalDate } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Text } from '../../../components/Text';
import { useAddExtraSlot } from '../../../hooks/api/useAvailability';
import { useToday } from '../../../hooks/useRuntime';
import { availabilityCopy } from '../../../i18n/availability';
import { spacing } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dateFormat';
import { convertToDate } from '../../../utils/deviceDate';
import { formatSessionStart } from '../../../utils/sessionFormat';
import { EMPTY_TIME_SELECTION, listStartTimes } from '../timeSelection';
import { AddTimesSheet } from './AddTimesSheet';
import { TimeChoices } from './TimeChoices';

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
      <View style={styles.field}>
        <Text variant="label" color="textSecondary">
          {copy.day}
        </Text>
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
      </View>
      <TimeChoices hourRole="radio" selection={selection} onChange={setSelection} />
    </AddTimesSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  dateList: { marginHorizontal: -spacing.gutter },
  dates: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
