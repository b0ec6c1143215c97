import { addDaysToDate, type LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useRuntime';
import { prayerCopy } from '../../../i18n/prayer';
import { spacing } from '../../../theme';
import { formatDate, formatRelativeDay } from '../../../utils/dateFormat';
import { listEditablePrayerDates } from '../../../utils/prayerLog';

interface DateStepperProps {
  date: LocalDate;
  /** Undefined without a location. */
  sunrise: Date | undefined;
  onChange: (date: LocalDate) => void;
}

export function DateStepper({ date, sunrise, onChange }: DateStepperProps): ReactNode {
  const today = useToday();
  const isOldestDate = date === listEditablePrayerDates(today)[0];
  const sunriseText = sunrise && prayerCopy.formatSunrise(formatDate(sunrise, 'time'));
  const caption = isOldestDate ? prayerCopy.oldestDay : sunriseText;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="caret-left"
        label={prayerCopy.previousDay}
        disabled={isOldestDate}
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <View style={styles.title}>
        <Text role="heading" aria-live="polite" variant="subheading" align="center">
          {formatRelativeDay(date, today)}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary" align="center">
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="caret-right"
        label={prayerCopy.nextDay}
        disabled={date === today}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  title: { flex: 1 },
});
