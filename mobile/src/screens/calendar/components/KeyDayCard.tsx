import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { RowContent } from '../../../components/RowContent';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { getHijriMonthName } from '../../../utils/hijriCalendar';
import type { KeyDayOccurrence } from '../../../utils/keyDayDates';

export function KeyDayCard({ keyDay, startDate, endDate }: KeyDayOccurrence): ReactNode {
  const isPeriod = startDate !== endDate;
  const subtitle = isPeriod
    ? `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonth')}`
    : `${formatDate(startDate, 'weekdayDayMonth')} · ${keyDay.hijriDay}\u00A0${getHijriMonthName(keyDay.hijriMonth)}`;
  return (
    <Card style={styles.card}>
      <RowContent
        leading={
          isPeriod ? (
            <IconTile {...TOOL_APPEARANCE.calendar} />
          ) : (
            <IconTile icon={StarIcon} tone="accent" />
          )
        }
        title={keyDay.name}
        subtitle={subtitle}
      />
      <Text variant="caption" style={styles.description}>
        {keyDay.description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  description: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
