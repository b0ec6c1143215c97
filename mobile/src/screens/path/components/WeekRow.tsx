import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { commonCopy } from '../../../i18n/common';
import { pathCopy } from '../../../i18n/path';
import { spacing } from '../../../theme';
import { RING_SIZE } from '../art/DayRing';
import { PathScenery } from '../art/PathScenery';
import { PathSegment } from '../art/PathSegment';
import { calculatePathX, type WeekRowData } from '../pathLayout';
import { WeekNode } from './WeekNode';

const MAX_SCENERY_WIDTH = 96;

export const WeekRow = memo(function WeekRow({
  width,
  height,
  ...week
}: WeekRowData & { width: number; height: number }): ReactNode {
  const { weekNumber, title, state } = week;
  const nodeX = calculatePathX(weekNumber, width);
  const isNodeOnLeft = nodeX < width / 2;
  const sceneryWidth = Math.min(nodeX, width - nodeX) - RING_SIZE / 2;
  const align = isNodeOnLeft ? 'left' : 'right';
  return (
    <View style={[styles.row, { height, flexDirection: isNodeOnLeft ? 'row' : 'row-reverse' }]}>
      <PathSegment
        weekNumber={weekNumber}
        width={width}
        height={height}
        isIncomingReached={state !== 'locked'}
        isOutgoingReached={state === 'closed'}
      />
      <View style={[styles.scenery, { width: sceneryWidth }]}>
        <PathScenery
          weekNumber={weekNumber}
          width={Math.min(sceneryWidth - spacing.md, MAX_SCENERY_WIDTH)}
        />
      </View>
      <WeekNode {...week} />
      <View aria-hidden style={isNodeOnLeft ? styles.rightLabel : styles.leftLabel}>
        <Text variant="label" color="textSecondary" align={align}>
          {commonCopy.formatWeek(weekNumber)}
        </Text>
        <Text
          variant="bodyStrong"
          color={title === null ? 'textSecondary' : 'textPrimary'}
          align={align}
          numberOfLines={3}
        >
          {title ?? pathCopy.unpublishedTitle}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center' },
  scenery: { alignItems: 'center' },
  leftLabel: { flex: 1, paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  rightLabel: { flex: 1, paddingLeft: spacing.sm, paddingRight: spacing.gutter },
});
