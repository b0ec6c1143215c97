import type { LocalDate } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AvailabilitySlot } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { TextButton } from '../../../components/TextButton';
import { useClearDate, useRemoveSlot } from '../../../hooks/api/useAvailability';
import { availabilityCopy } from '../../../i18n/availability';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { formatSessionStart, formatTimeRange } from '../../../utils/sessionFormat';
import { RemovableTimes } from './RemovableTimes';

const copy = availabilityCopy.removal;

function BookedSlotRow({ slot }: { slot: AvailabilitySlot }): ReactNode {
  const navigation = useNavigation();
  const { sessionId, studentName } = slot;
  if (sessionId === null || studentName === null) {
    return null;
  }
  return (
    <ListRow
      leading={<Avatar name={studentName} size={40} />}
      title={studentName}
      subtitle={formatTimeRange(slot.startsAt)}
      trailing={<Chip label={availabilityCopy.booked} tone="blue" />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    />
  );
}

export function DateSlots({
  date,
  slots,
}: {
  date: LocalDate;
  slots: AvailabilitySlot[];
}): ReactNode {
  const slotRemoval = useRemoveSlot();
  const dateRemoval = useClearDate();
  const [slotToRemove, setSlotToRemove] = useState<AvailabilitySlot | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const dateName = formatDate(date, 'longWeekdayDayMonth');
  const freeTimes = slots
    .filter(slot => slot.sessionId === null)
    .map(slot => ({
      label: formatDate(slot.startsAt, 'time'),
      description: formatSessionStart(slot.startsAt),
      onRemove: () => setSlotToRemove(slot),
    }));
  const clearButton = freeTimes.length > 0 && (
    <TextButton
      label={availabilityCopy.clearDay}
      accessibilityLabel={copy.formatDayLabel(dateName)}
      color="error"
      onPress={() => setIsConfirmingClear(true)}
    />
  );

  return (
    <>
      <ListGroup>
        <View>
          <ListRow
            title={dateName}
            trailing={
              slots.length === 0 ? (
                <Chip label={availabilityCopy.noTimes} tone="neutral" />
              ) : (
                clearButton
              )
            }
          />
          {freeTimes.length > 0 && (
            <View style={styles.times}>
              <RemovableTimes times={freeTimes} />
            </View>
          )}
        </View>
        {slots
          .filter(slot => slot.sessionId !== null)
          .map(slot => (
            <BookedSlotRow key={slot.id} slot={slot} />
          ))}
      </ListGroup>
      {slotToRemove && (
        <SubmissionDialog
          title={copy.formatTitle(formatSessionStart(slotToRemove.startsAt))}
          message={copy.slotMessage}
          confirmLabel={availabilityCopy.remove}
          submission={slotRemoval}
          input={slotToRemove.id}
          onClose={() => setSlotToRemove(null)}
        />
      )}
      {isConfirmingClear && (
        <SubmissionDialog
          title={copy.formatDayTitle(dateName)}
          message={copy.dayMessage}
          confirmLabel={availabilityCopy.clearDay}
          submission={dateRemoval}
          input={date}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { padding: spacing.md, paddingTop: 0 },
});
