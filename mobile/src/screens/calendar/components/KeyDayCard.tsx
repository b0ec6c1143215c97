import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import type { KeyDayOccurrence } from '../../../utils/keyDayDates';
import { KeyDayRow } from './KeyDayRow';

export function KeyDayCard({ occurrence }: { occurrence: KeyDayOccurrence }): ReactNode {
  return (
    <Card style={styles.card}>
      <KeyDayRow occurrence={occurrence} />
      <Text variant="caption" style={styles.description}>
        {occurrence.keyDay.description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  description: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
