import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { Programme } from '../../../utils/programme';
import { calculateRowHeight, listPathRows } from '../pathLayout';
import { StageRow } from './StageRow';
import { WeekRow } from './WeekRow';

/** The approximate height of the header, today's card and the tab bar together. */
const SURROUNDING_HEIGHT = 350;

interface PathListProps {
  programme: Programme;
  onRefresh: () => Promise<unknown>;
}

/** Opens with the current week in the middle of the visible rows. */
export function PathList({ programme, onRefresh }: PathListProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = listPathRows(programme);
  const rowHeight = calculateRowHeight(fontScale);
  const visibleRowCount = Math.max(Math.floor((height - SURROUNDING_HEIGHT) / rowHeight), 1);
  const currentIndex = rows.findIndex(
    row => row.kind === 'week' && row.weekNumber === programme.path.currentWeek,
  );
  const initialIndex = Math.min(
    Math.max(currentIndex - Math.floor(visibleRowCount / 2), 0),
    rows.length - visibleRowCount,
  );

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) =>
        item.kind === 'stage' ? (
          <StageRow {...item} height={rowHeight} />
        ) : (
          <WeekRow {...item} width={width} height={rowHeight} />
        )
      }
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialScrollIndex={initialIndex}
      initialNumToRender={visibleRowCount + 1}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
    />
  );
}
