import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, useTheme, type Tone } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

/** A read-only status. ChoiceChip is the pressable one. */
export function Chip({ label, tone = 'primary', icon }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[container] }]}>
      {icon && <Icon glyph={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
