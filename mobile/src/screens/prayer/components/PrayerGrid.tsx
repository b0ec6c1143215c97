import { PRAYER_STATUSES, PRAYERS, type LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrayerLog } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { prayerCopy, prayerPauseCopy } from '../../../i18n/prayer';
import { prayerPauseStore } from '../../../store/prayerPauseStore';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { countPrayerLogs, getPrayerLog } from '../../../utils/prayerLog';
import { isDatePaused } from '../../../utils/prayerPause';
import { GridCell, type GridCellState } from '../art/GridCell';

/** At a larger scale the names would be taller than the rows of cells beside them. */
const MAX_LABEL_FONT_SCALE = 1.3;

const STATE_NAMES: Record<GridCellState, string> = {
  ...prayerCopy.statusNames,
  unlogged: prayerCopy.notLogged,
  paused: prayerPauseCopy.pausedDay,
};

interface PrayerGridProps {
  logs: PrayerLog[];
  dates: LocalDate[];
  selectedDate: LocalDate;
}

export function PrayerGrid({ logs, dates, selectedDate }: PrayerGridProps): ReactNode {
  const countTexts = PRAYER_STATUSES.flatMap(status => {
    const count = countPrayerLogs(logs, dates, [status]);
    return count > 0 ? [prayerCopy.formatStatusCount(status, count)] : [];
  });
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={prayerCopy.summaryTitle}
        detail={countTexts.join(' · ') || prayerCopy.summaryEmpty}
      />
      <View style={styles.grid}>
        <View aria-hidden style={styles.names}>
          {PRAYERS.map(prayer => (
            <View key={prayer} style={styles.cell}>
              <Text
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {prayerCopy.names[prayer]}
              </Text>
            </View>
          ))}
        </View>
        {dates.map(date => (
          <GridColumn key={date} logs={logs} date={date} isSelected={date === selectedDate} />
        ))}
      </View>
    </Card>
  );
}

interface GridColumnProps {
  logs: PrayerLog[];
  date: LocalDate;
  isSelected: boolean;
}

function GridColumn({ logs, date, isSelected }: GridColumnProps): ReactNode {
  const isPaused = prayerPauseStore.useSelector(pause => isDatePaused(pause, date));
  const emptyState: GridCellState = isPaused ? 'paused' : 'unlogged';
  const cells = PRAYERS.map(prayer => ({
    prayer,
    state: getPrayerLog(logs, date, prayer).status ?? emptyState,
  }));
  const label = [
    formatDate(date, 'weekday'),
    ...cells.map(({ prayer, state }) => `${prayerCopy.names[prayer]}: ${STATE_NAMES[state]}`),
  ].join('. ');

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <View style={styles.cell}>
        <Text
          variant="badge"
          color={isSelected ? 'primary' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={isSelected && styles.selectedWeekday}
        >
          {formatDate(date, 'weekdayInitial')}
        </Text>
      </View>
      {cells.map(({ prayer, state }) => (
        <View key={prayer} style={styles.cell}>
          <GridCell state={state} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: 14 },
  grid: { flexDirection: 'row', gap: 3 },
  names: { justifyContent: 'flex-end', paddingRight: spacing.xs },
  column: { flex: 1 },
  cell: { minHeight: 27, justifyContent: 'center' },
  selectedWeekday: { textDecorationLine: 'underline' },
});
