import type { ReactNode } from 'react';
import { Circle, Path, Text as SvgText } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';
import { qiblaCopy } from '../../../i18n/qibla';
import { fonts, useTheme } from '../../../theme';

const TICK_OUTER_RADIUS = 84;

function buildTickPath(stepDegrees: number, tickLength: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const radians = (index * stepDegrees * Math.PI) / 180;
    const formatPoint = (radius: number): string =>
      `${(100 + radius * Math.sin(radians)).toFixed(2)} ${(100 - radius * Math.cos(radians)).toFixed(2)}`;
    return `M${formatPoint(TICK_OUTER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS - tickLength)}`;
  }).join('');
}

/** Drawn with north at the top. */
export function CompassDial({ width, isAligned }: ArtProps & { isAligned: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <ArtCanvas width={width}>
      {isAligned && <Circle cx="100" cy="100" r="95" fill={colors.primary} opacity={0.16} />}
      <Circle
        cx="100"
        cy="100"
        r="89"
        fill={isAligned ? colors.primaryContainer : colors.surface}
        stroke={isAligned ? colors.primary : colors.border}
        strokeWidth="1.2"
      />
      <Path d={buildTickPath(5, 4)} stroke={colors.controlBorder} strokeWidth="0.6" />
      <Path d={buildTickPath(30, 8)} stroke={colors.textSecondary} strokeWidth="1.3" />
      {qiblaCopy.cardinalPoints.map((letter, index) => (
        <SvgText
          key={letter}
          x="100"
          y="38"
          transform={`rotate(${index * 90} 100 100)`}
          textAnchor="middle"
          fontFamily={fonts.heading}
          fontSize="10"
          fill={index === 0 ? colors.pink : colors.textSecondary}
        >
          {letter}
        </SvgText>
      ))}
    </ArtCanvas>
  );
}
