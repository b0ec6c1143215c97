import {
  addDaysToDate,
  DAYS_PER_WEEK,
  listConsecutiveDates,
  type LocalDate,
} from '@faseela/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SunnahTap } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { sunnahCopy } from '../../../i18n/sunnah';
import { createThemedStyles, spacing } from '../../../theme';
import { formatDate, formatRelativeDay } from '../../../utils/dateFormat';

/** A bar is full at this count unless a day has more. */
const MIN_FULL_COUNT = 5;

export function SunnahChart({
  taps,
  today,
}: {
  taps: readonly SunnahTap[];
  today: LocalDate;
}): ReactNode {
  const styles = useStyles();
  const days = listConsecutiveDates(addDaysToDate(today, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK).map(
    date => ({ date, count: taps.filter(tap => tap.date === date).length }),
  );
  const fullCount = Math.max(MIN_FULL_COUNT, ...days.map(day => day.count));
  const totalCount = days.reduce((sum, day) => sum + day.count, 0);
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={sunnahCopy.historyTitle}
        detail={totalCount > 0 ? sunnahCopy.formatTotal(totalCount) : sunnahCopy.historyEmpty}
      />
      <View style={styles.days}>
        {days.map(({ date, count }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatRelativeDay(date, today, 'weekday')}, ${sunnahCopy.formatTotal(count)}`}
            style={styles.day}
          >
            <Text variant="badge" color={count > 0 ? 'pink' : 'textSecondary'}>
              {count}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { height: `${(count / fullCount) * 100}%` }]} />
            </View>
            <Text
              variant="badge"
              color={date === today ? 'pink' : 'textSecondary'}
              style={date === today && styles.todayWeekday}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  todayWeekday: { textDecorationLine: 'underline' },
  track: {
    width: 24,
    height: 64,
    justifyContent: 'flex-end',
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.pinkContainer,
  },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.pink },
}));
