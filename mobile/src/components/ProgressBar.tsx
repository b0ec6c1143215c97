import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, useTheme, type ColorToken } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'disabled',
  style,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(fraction, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill },
  fill: { height: 10, minWidth: 10, borderRadius: radii.pill },
});
