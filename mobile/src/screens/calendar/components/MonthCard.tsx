import {
  addDaysToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getIsoWeekStart,
  listConsecutiveDates,
  type LocalDate,
} from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useUser } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useRuntime';
import { calendarCopy } from '../../../i18n/calendar';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { convertToHijri, formatHijriMonthRange } from '../../../utils/hijriCalendar';
import type { KeyDayOccurrence } from '../../../utils/keyDayDates';
import { DayCell } from './DayCell';

/** Well inside the Umm al-Qura table, which covers 1924 to 2077. */
const FIRST_DATE = '2000-01-01';
const LAST_DATE = '2075-12-31';
/** At a larger scale "September" does not fit between the buttons. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface MonthCardProps {
  firstDate: LocalDate;
  lastDate: LocalDate;
  occurrences: readonly KeyDayOccurrence[];
  /** `date` is any date in the requested month. */
  onChangeMonth: (date: LocalDate) => void;
}

export function MonthCard({
  firstDate,
  lastDate,
  occurrences,
  onChangeMonth,
}: MonthCardProps): ReactNode {
  const { hijriOffset } = useUser();
  const today = useToday();
  const gridStart = getIsoWeekStart(firstDate);
  const gridDates = listConsecutiveDates(gridStart, countDaysBetween(gridStart, lastDate) + 1);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="caret-left"
          label={calendarCopy.previousMonth}
          disabled={firstDate <= FIRST_DATE}
          onPress={() => onChangeMonth(addDaysToDate(firstDate, -1))}
        />
        <View aria-live="polite" style={styles.title}>
          <Text
            role="heading"
            variant="heading"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {formatDate(firstDate, 'monthYear')}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {formatHijriMonthRange(firstDate, lastDate, hijriOffset)}
          </Text>
        </View>
        <IconButton
          icon="caret-right"
          label={calendarCopy.nextMonth}
          disabled={lastDate >= LAST_DATE}
          onPress={() => onChangeMonth(addDaysToDate(lastDate, 1))}
        />
      </View>
      <View style={styles.grid}>
        {gridDates.slice(0, DAYS_PER_WEEK).map(date => (
          <Text
            key={date}
            aria-hidden
            variant="badge"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
        {gridDates.map(date => (
          <View key={date} style={styles.column}>
            {date >= firstDate && (
              <DayCell
                date={date}
                hijriDate={convertToHijri(date, hijriOffset)}
                keyDays={occurrences
                  .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
                  .map(({ keyDay }) => keyDay)}
                isToday={date === today}
              />
            )}
          </View>
        ))}
      </View>
      {(today < firstDate || today > lastDate) && (
        <TextButton label={calendarCopy.backToToday} onPress={() => onChangeMonth(today)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  // Aligned to the top, so that the buttons do not move when a month's title wraps.
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under one seventh, so that rounding never wraps a week after six days.
  column: { width: '14.28%', padding: 2 },
});
