import type { PrayerStatus } from '@faseela/domain';
import { memo, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme, type ColorToken } from '../../../theme';

export type GridCellState = PrayerStatus | 'unlogged' | 'paused';

interface CellAppearance {
  fill: ColorToken;
  border?: ColorToken;
  symbol?: { path: string; color: ColorToken };
}

const APPEARANCES: Record<GridCellState, CellAppearance> = {
  on_time: { fill: 'primary', symbol: { path: 'M12.5 12.5l3 3l6-6.5', color: 'onPrimary' } },
  late: {
    fill: 'accent',
    symbol: {
      path: 'M17 6.5a5.5 5.5 0 1 0 0 11a5.5 5.5 0 0 0 0-11ZM17 9.3V12h2.5',
      color: 'onAccent',
    },
  },
  missed: { fill: 'disabled', symbol: { path: 'M13 12h8', color: 'textSecondary' } },
  paused: { fill: 'disabled' },
  unlogged: { fill: 'surface', border: 'border' },
};

/** Fills the width of its parent. Memoized, so that a log redraws one cell and not all 35. */
export const GridCell = memo(function GridCell({ state }: { state: GridCellState }): ReactNode {
  const { colors } = useTheme();
  const { fill, border = fill, symbol } = APPEARANCES[state];
  return (
    <Svg aria-hidden width="100%" height={24} viewBox="0 0 34 24">
      <Rect
        x="1"
        y="1"
        width="32"
        height="22"
        rx="7"
        fill={colors[fill]}
        stroke={colors[border]}
        strokeWidth={1.5}
      />
      {symbol && (
        <Path
          d={symbol.path}
          fill="none"
          stroke={colors[symbol.color]}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
