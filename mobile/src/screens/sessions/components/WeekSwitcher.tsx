import type { LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useRuntime';
import { sessionsCopy } from '../../../i18n/sessions';
import { spacing } from '../../../theme';
import { formatWeekName } from '../../../utils/sessionFormat';
import { listBookableWeekStarts } from '../../../utils/sessionSchedule';

interface WeekSwitcherProps {
  weekStart: LocalDate;
  caption: string;
  onChange: (weekStart: LocalDate) => void;
}

/** Steps through the weeks within the booking horizon. */
export function WeekSwitcher({ weekStart, caption, onChange }: WeekSwitcherProps): ReactNode {
  const today = useToday();
  const weekStarts = listBookableWeekStarts(today);
  const previousWeekStart = weekStarts.filter(date => date < weekStart).at(-1);
  const nextWeekStart = weekStarts.find(date => date > weekStart);
  return (
    <Card tone="primary" style={styles.switcher}>
      <IconButton
        icon="caret-left"
        label={sessionsCopy.showPreviousWeek}
        disabled={!previousWeekStart}
        onPress={() => onChange(previousWeekStart ?? weekStart)}
      />
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="subheading" align="center">
          {formatWeekName(weekStart, today)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      </View>
      <IconButton
        icon="caret-right"
        label={sessionsCopy.showNextWeek}
        disabled={!nextWeekStart}
        onPress={() => onChange(nextWeekStart ?? weekStart)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  text: { flex: 1 },
});
