import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { Programme } from '../../../utils/programme';
import { EdgeFade } from '../art/EdgeFade';
import { useGroundColor } from '../art/StageGround';
import { calculateRowHeight, findInitialRowIndex, listPathRows } from '../pathLayout';
import { styles } from '../PathScreen.styles';
import { StageRow } from './StageRow';
import { WeekRow } from './WeekRow';

/** The approximate height of the header, today's card and the tab bar together. */
const SURROUNDING_HEIGHT = 350;

interface PathListProps {
  programme: Programme;
  onRefresh: () => Promise<unknown>;
}

export function PathList({ programme, onRefresh }: PathListProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const lastGroundColor = useGroundColor(4);
  const rows = listPathRows(programme);
  const rowHeight = calculateRowHeight(fontScale);
  const visibleRowCount = Math.max(Math.floor((height - SURROUNDING_HEIGHT) / rowHeight), 1);
  const initialRowIndex = findInitialRowIndex(rows, programme.path.currentWeek, visibleRowCount);

  return (
    <>
      <FlatList
        // The list is mounted again, at the new position, when the current week moves on.
        key={initialRowIndex}
        data={rows}
        renderItem={({ item }) =>
          item.kind === 'stage' ? (
            <StageRow {...item} height={rowHeight} />
          ) : (
            <WeekRow {...item} width={width} height={rowHeight} />
          )
        }
        getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialScrollIndex={initialRowIndex}
        initialNumToRender={visibleRowCount + 1}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        ListFooterComponent={
          <View style={[styles.listFooter, { backgroundColor: lastGroundColor }]} />
        }
      />
      <EdgeFade edge="top" />
      <EdgeFade edge="bottom" />
    </>
  );
}
