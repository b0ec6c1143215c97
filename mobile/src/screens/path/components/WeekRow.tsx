import { getStageNumber } from '@faseela/domain';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { commonCopy } from '../../../i18n/common';
import { pathCopy } from '../../../i18n/path';
import { spacing } from '../../../theme';
import { RING_SIZE } from '../art/DayRing';
import { PathScenery } from '../art/PathScenery';
import { PathSegment } from '../art/PathSegment';
import { useGroundColor } from '../art/StageGround';
import { calculatePathX, type WeekRowData } from '../pathLayout';
import { useWeekPress } from '../useWeekPress';
import { WeekNode } from './WeekNode';

const MAX_SCENERY_WIDTH = 96;

export const WeekRow = memo(function WeekRow({
  width,
  height,
  ...week
}: WeekRowData & { width: number; height: number }): ReactNode {
  const { weekNumber, title, state } = week;
  const { handlePress, shakeOffset } = useWeekPress(week);
  const isStraight = useIsTextLarge();
  const backgroundColor = useGroundColor(getStageNumber(weekNumber));
  const nodeX = calculatePathX(weekNumber, width, isStraight);
  const isNodeOnLeft = nodeX < width / 2;
  const sceneryWidth = Math.min(nodeX, width - nodeX) - RING_SIZE / 2;
  const align = isNodeOnLeft ? 'left' : 'right';
  return (
    <View
      style={[
        styles.row,
        { height, backgroundColor, flexDirection: isNodeOnLeft ? 'row' : 'row-reverse' },
      ]}
    >
      <PathSegment
        weekNumber={weekNumber}
        width={width}
        height={height}
        isStraight={isStraight}
        isIncomingReached={state !== 'locked'}
        isOutgoingReached={state === 'closed'}
      />
      <View style={[styles.scenery, { width: sceneryWidth }]}>
        {!isStraight && (
          <PathScenery
            weekNumber={weekNumber}
            width={Math.min(sceneryWidth - spacing.md, MAX_SCENERY_WIDTH)}
          />
        )}
      </View>
      <WeekNode week={week} translateX={shakeOffset} onPress={handlePress} />
      {/* Screen readers skip the label, because the node has the same text and action. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={handlePress}
        style={({ pressed }) => [
          styles.label,
          isNodeOnLeft ? styles.rightLabel : styles.leftLabel,
          pressed && styles.pressedLabel,
        ]}
      >
        <Text variant="label" color="textSecondary" align={align}>
          {commonCopy.formatWeek(weekNumber)}
        </Text>
        <Text
          variant="bodyStrong"
          color={title === null ? 'textSecondary' : 'textPrimary'}
          align={align}
          numberOfLines={4}
        >
          {title ?? pathCopy.unpublishedTitle}
        </Text>
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center' },
  scenery: { alignItems: 'center' },
  label: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  pressedLabel: { opacity: 0.6 },
  leftLabel: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  rightLabel: { paddingLeft: spacing.sm, paddingRight: spacing.gutter },
});
