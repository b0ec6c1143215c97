import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import type { IconGlyph } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { spacing, type Tone } from '../../../theme';

interface StatCardProps {
  icon: IconGlyph;
  tone: Tone;
  value: string | number;
  label: string;
}

export function StatCard({ icon, tone, value, label }: StatCardProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      accessible
      aria-label={`${value} ${label}`}
      style={[styles.card, isTextLarge && styles.fullWidthCard]}
    >
      <View style={styles.valueRow}>
        <IconTile icon={icon} tone={tone} size={38} />
        <Text variant="title">{value}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, padding: spacing.md },
  fullWidthCard: { flexBasis: '100%' },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
