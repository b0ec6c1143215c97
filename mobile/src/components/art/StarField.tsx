import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { lightColors } from '../../theme';

/** Each entry is x and y in percent, and the radius in points. */
const STARS = [
  [3, 44, 1.4],
  [12, 8, 1.1],
  [27, 14, 1.6],
  [41, 6, 1],
  [56, 11, 1.8],
  [63, 33, 1],
  [71, 7, 1.2],
  [77, 52, 1.5],
  [86, 15, 1.9],
  [92, 46, 1.1],
  [97, 27, 1.4],
] as const;

/** Scatters small stars over the upper part of its parent. */
export function StarField(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {STARS.map(([x, y, radius]) => (
          <Circle
            key={x}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill={lightColors.accent}
            opacity={0.85}
          />
        ))}
      </Svg>
    </View>
  );
}
