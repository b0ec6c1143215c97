import { WEEKS_PER_STAGE } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { calculatePathX } from '../pathLayout';

/** The start and end of each dash, in row heights from the node's centre. */
const DASHES = [
  [0.16, 0.25],
  [0.355, 0.445],
] as const;

interface PathSegmentProps {
  weekNumber: number;
  width: number;
  height: number;
  isStraight: boolean;
  isIncomingReached: boolean;
  isOutgoingReached: boolean;
}

/** One row's part of the dashed path, which continues into the rows above and below it. */
export function PathSegment({
  weekNumber,
  width,
  height,
  isStraight,
  isIncomingReached,
  isOutgoingReached,
}: PathSegmentProps): ReactNode {
  const { colors, isDark } = useTheme();
  const unreachedColor = isDark ? colors.disabled : colors.disabledShadow;

  function renderDashes(direction: -1 | 1, isReached: boolean): ReactNode {
    return DASHES.map(([start, end]) => (
      <Line
        key={start}
        x1={calculatePathX(weekNumber + direction * start, width, isStraight)}
        y1={height * (0.5 + direction * start)}
        x2={calculatePathX(weekNumber + direction * end, width, isStraight)}
        y2={height * (0.5 + direction * end)}
        stroke={isReached ? colors.accentShadow : unreachedColor}
        strokeWidth={5}
        strokeLinecap="round"
      />
    ));
  }

  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      {weekNumber % WEEKS_PER_STAGE !== 1 && renderDashes(-1, isIncomingReached)}
      {weekNumber % WEEKS_PER_STAGE !== 0 && renderDashes(1, isOutgoingReached)}
    </Svg>
  );
}
