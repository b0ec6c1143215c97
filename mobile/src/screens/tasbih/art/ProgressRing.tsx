import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme';

const SIZE = 44;
const STROKE_WIDTH = 4;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

/** The tasbih icon inside an arc of `fraction`, or a tick once `fraction` reaches 1. */
export function ProgressRing({ fraction }: { fraction: number }): ReactNode {
  const { colors } = useTheme();
  const isFull = fraction >= 1;
  const discColor = isFull ? colors.teal : colors.tealContainer;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} fill={discColor} stroke={discColor} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            fill="none"
            stroke={colors.teal}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon glyph={isFull ? 'check' : 'tasbih'} size={22} color={isFull ? 'onPrimary' : 'teal'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
