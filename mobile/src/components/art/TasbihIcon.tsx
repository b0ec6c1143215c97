import type { IconProps } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

const BEAD_COUNT = 10;
const BEAD_ANGLES = Array.from(
  { length: BEAD_COUNT },
  (_, index) => (index * 2 * Math.PI) / BEAD_COUNT,
);

/** Prayer beads, drawn on Phosphor's 256-unit grid. */
export function TasbihIcon({ size, color }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256">
      {BEAD_ANGLES.map(angle => (
        <Circle
          key={angle}
          cx={128 + 76 * Math.sin(angle)}
          cy={102 + 76 * Math.cos(angle)}
          r={19}
          fill={color}
        />
      ))}
      <Path d="M121 190h14l13 58h-40Z" fill={color} />
    </Svg>
  );
}
