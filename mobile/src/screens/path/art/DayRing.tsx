import { DAY_INDEXES, DAYS_PER_WEEK, getStageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { useGroundColor } from './StageGround';

export const RING_SIZE = 102;
const STROKE_WIDTH = 6;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
/** Half of the gap between two segments, in days. */
const SEGMENT_INSET = 0.12;

function getRingPoint(dayPosition: number): string {
  const angle = (dayPosition / DAYS_PER_WEEK) * 2 * Math.PI;
  return `${CENTER + RADIUS * Math.sin(angle)} ${CENTER - RADIUS * Math.cos(angle)}`;
}

interface DayRingProps {
  weekNumber: number;
  daysFinished: number;
}

export function DayRing({ weekNumber, daysFinished }: DayRingProps): ReactNode {
  const { colors, isDark } = useTheme();
  const groundColor = useGroundColor(getStageNumber(weekNumber));
  const unfinishedColor = isDark ? colors.disabled : colors.disabledShadow;
  return (
    <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={groundColor} />
      {DAY_INDEXES.map(dayIndex => (
        <Path
          key={dayIndex}
          d={`M${getRingPoint(dayIndex - 1 + SEGMENT_INSET)}A${RADIUS} ${RADIUS} 0 0 1 ${getRingPoint(dayIndex - SEGMENT_INSET)}`}
          fill="none"
          stroke={dayIndex <= daysFinished ? colors.primary : unfinishedColor}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
