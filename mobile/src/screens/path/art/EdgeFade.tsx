import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing, useTheme } from '../../../theme';

/** Fades the path into the background at one edge of its parent, where the list clips it. */
export function EdgeFade({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={edgeY} x2={0} y2={1 - edgeY}>
            <Stop offset={0} stopColor={colors.pathBackground} />
            <Stop offset={1} stopColor={colors.pathBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: spacing.md },
  bottom: { bottom: 0, height: spacing.xxl + spacing.md },
});
