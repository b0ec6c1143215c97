import { PRAYERS, type LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useUser } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useRuntime';
import { prayerCopy } from '../../../i18n/prayer';
import { spacing } from '../../../theme';
import { formatDate, formatRelativeDay } from '../../../utils/dateFormat';
import { convertToHijri, formatHijriDayMonth } from '../../../utils/hijriCalendar';
import { calculateDayTimes, type PrayerTimeOptions } from '../../../utils/prayerTimes';
import { PrayerGlyph } from '../art/PrayerGlyph';

interface TimetableCardProps {
  date: LocalDate;
  options: PrayerTimeOptions;
}

export function TimetableCard({ date, options }: TimetableCardProps): ReactNode {
  const today = useToday();
  const { hijriOffset } = useUser();
  const times = calculateDayTimes(date, options);
  const isToday = date === today;
  return (
    <Card accessible role="listitem" tone={isToday ? 'blue' : undefined} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{formatRelativeDay(date, today)}</Text>
        <Text variant="captionStrong" color="blue">
          {formatHijriDayMonth(convertToHijri(date, hijriOffset))}
        </Text>
      </View>
      <View style={styles.times}>
        {PRAYERS.map(prayer => (
          <View key={prayer} style={styles.time}>
            {isToday && <PrayerGlyph prayer={prayer} />}
            <Text variant="caption" color="textSecondary">
              {prayerCopy.names[prayer]}
            </Text>
            <Text>{formatDate(times[prayer], 'shortTime')}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  time: { alignItems: 'center' },
});
