import { getIsoWeekStart, type LocalDate } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingDay, BookingOptions, FreeSlot } from '../../../api/generated';
import { LanternArt } from '../../../components/art/LanternArt';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useBookSlots } from '../../../hooks/api/useSessions';
import { useServices, useShowToast, useToday } from '../../../hooks/useRuntime';
import { getErrorMessage } from '../../../i18n/errors';
import { sessionsCopy } from '../../../i18n/sessions';
import { spacing } from '../../../theme';
import { convertToLocalDate, type DateInput } from '../../../utils/deviceDate';
import { formatWeekdayTime, formatWeekName } from '../../../utils/sessionFormat';

interface BookingPromptProps {
  weekStart: LocalDate;
  /** Undefined while it loads and offline; the picker is then still offered. */
  options: BookingOptions | undefined;
}

function getPromptMessage(repeatSlots: FreeSlot[], freeDays: BookingDay[] | undefined): string {
  if (repeatSlots.length > 0) {
    return sessionsCopy.formatRepeatTimes(
      repeatSlots.map(slot => formatWeekdayTime(slot.startsAt)),
    );
  }
  if (!freeDays) {
    return sessionsCopy.hasRoom;
  }
  const slotCount = freeDays.flatMap(day => day.slots).length;
  return slotCount > 0
    ? sessionsCopy.formatFreeTimes(slotCount, freeDays.length)
    : sessionsCopy.noFreeTimes;
}

export function BookingPrompt({ weekStart, options }: BookingPromptProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const booking = useBookSlots();
  const isInWeek = (date: DateInput): boolean =>
    getIsoWeekStart(convertToLocalDate(date)) === weekStart;
  const repeatSlots = options?.repeatSlots.filter(slot => isInWeek(slot.startsAt)) ?? [];
  const canRepeat = repeatSlots.length > 0;
  const freeDays = options?.days.filter(day => isInWeek(day.date) && day.status === 'available');
  const canBook = freeDays?.length !== 0;

  function bookRepeatSlots(): void {
    const slotIds = repeatSlots.map(slot => slot.id);
    booking.submit(slotIds, {
      onSuccess: () => {
        haptics.playSuccess();
        showToast(sessionsCopy.formatBooked(slotIds.length));
      },
      onError: error => showToast(getErrorMessage(error), 'error'),
    });
  }

  const openPicker = (): void => navigation.navigate('SlotPicker', { weekStart });

  return (
    <Card>
      <View style={styles.row}>
        <LanternArt width={64} />
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {getPromptMessage(repeatSlots, freeDays)}
        </Text>
      </View>
      {canRepeat && (
        <View style={styles.row}>
          <Button
            label={repeatSlots.length === 1 ? sessionsCopy.sameTime : sessionsCopy.sameTimes}
            size="small"
            isLoading={booking.isPending}
            onPress={bookRepeatSlots}
            style={styles.fill}
          />
          <Button
            label={sessionsCopy.pickOthers}
            variant="secondary"
            size="small"
            onPress={openPicker}
            style={styles.fill}
          />
        </View>
      )}
      {canBook && !canRepeat && (
        <Button
          label={sessionsCopy.pickTime}
          accessibilityLabel={sessionsCopy.formatPickTime(formatWeekName(weekStart, today))}
          size="small"
          onPress={openPicker}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
