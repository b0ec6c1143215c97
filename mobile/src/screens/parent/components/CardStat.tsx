import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconGlyph } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { spacing, type Tone } from '../../../theme';

interface CardStatProps {
  label: string;
  value: string;
  icon: IconGlyph;
  tone: Tone;
}

export function CardStat({ label, value, icon, tone }: CardStatProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.stat}>
      <IconTile icon={icon} tone={tone} size={38} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
