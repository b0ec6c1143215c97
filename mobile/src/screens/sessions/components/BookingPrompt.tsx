import { getIsoWeekStart } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingOptions, FreeSlot } from '../../../api/generated';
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
import type { SessionWeek } from '../../../utils/sessionSchedule';

interface BookingPromptProps {
  week: SessionWeek;
  /** Undefined while it loads and offline; the picker is then still offered. */
  options: BookingOptions | undefined;
}

function getPromptMessage(week: SessionWeek, repeatSlots: FreeSlot[]): string {
  if (repeatSlots.length > 0) {
    return sessionsCopy.formatRepeatTimes(
      repeatSlots.map(slot => formatWeekdayTime(slot.startsAt)),
    );
  }
  return week.bookedCount === 0 ? sessionsCopy.firstPrompt : sessionsCopy.secondPrompt;
}

export function BookingPrompt({ week, options }: BookingPromptProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const booking = useBookSlots();
  const { weekStart } = week;
  const isInWeek = (date: DateInput): boolean =>
    getIsoWeekStart(convertToLocalDate(date)) === weekStart;
  const repeatSlots = options?.repeatSlots.filter(slot => isInWeek(slot.startsAt)) ?? [];
  const canRepeat = repeatSlots.length > 0;
  const canBook =
    options?.days.some(day => isInWeek(day.date) && day.status === 'available') ?? true;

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
          {canBook ? getPromptMessage(week, repeatSlots) : sessionsCopy.noFreeTimes}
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
