import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { gradients, radii, spacing, useTheme } from '../theme';
import { GradientFill } from './art/GradientFill';

interface SceneCardProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card whose background is the sky above a dune. */
export function SceneCard({ contentStyle, children }: SceneCardProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.card}>
      <GradientFill stops={isDark ? [colors.surface, colors.border] : gradients.day} />
      <View aria-hidden style={styles.dune}>
        <Svg width="100%" height="100%" viewBox="0 0 350 36" preserveAspectRatio="none">
          <Path d="M0 22Q110-2 220 6T350 4V36H0Z" fill={colors.dune} />
        </Svg>
      </View>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  dune: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 36 },
  content: { padding: spacing.lg },
});
