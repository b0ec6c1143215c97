import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingDay } from '../../../api/generated';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { sessionsCopy } from '../../../i18n/sessions';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { formatSessionStart } from '../../../utils/sessionFormat';
import { DateTile } from './DateTile';

interface BookingDayRowProps {
  day: BookingDay;
  selectedSlotId: string | undefined;
  onSelect: (slotId: string) => void;
}

export function BookingDayRow({ day, selectedSlotId, onSelect }: BookingDayRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();

  if (day.status !== 'available') {
    return (
      <View style={styles.row}>
        <DateTile date={day.date} variant="muted" />
        <Text variant="caption" color="textSecondary" style={styles.content}>
          {sessionsCopy.picker.dayReasons[day.status]}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <DateTile date={day.date} variant="active" />
      <View style={[styles.content, styles.slots]}>
        {day.slots.map(slot => (
          <ChoiceChip
            key={slot.id}
            label={formatDate(slot.startsAt, 'time')}
            accessibilityLabel={formatSessionStart(slot.startsAt)}
            isSelected={slot.id === selectedSlotId}
            onPress={() => onSelect(slot.id)}
            style={isTextLarge ? styles.fullWidth : styles.halfWidth}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, alignSelf: 'center' },
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidth: { width: '47%' },
  fullWidth: { width: '100%' },
});
