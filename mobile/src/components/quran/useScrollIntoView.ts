import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useRuntime';
import { calculateScrollOffset } from '../../utils/scrollOffset';

/** In viewport heights. A longer animation would pass over rows that are not rendered. */
const MAX_ANIMATED_DISTANCE = 3;

interface ListProps<Item> extends Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll'
> {
  ref: RefObject<FlatList<Item> | null>;
}

/**
 * Returns the props for a list that scrolls the least distance to show its content from
 * `topOffset` for `height` points. A `height` of 0 causes no scrolling.
 */
export function useScrollIntoView<Item>(topOffset: number, height: number): ListProps<Item> {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Item>>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A native list clamps an offset that is beyond the content that it has laid out.
  const isTargetLaidOut = height > 0 && topOffset + height <= contentHeight;

  useEffect(() => {
    if (isTargetLaidOut) {
      const offset = calculateScrollOffset(
        { top: topOffset, height },
        { top: scrollOffsetRef.current, height: viewportHeight },
      );
      const distance = Math.abs(offset - scrollOffsetRef.current) / viewportHeight;
      listRef.current?.scrollToOffset({
        offset,
        animated: !isMotionReduced && distance <= MAX_ANIMATED_DISTANCE,
      });
    }
  }, [isTargetLaidOut, topOffset, height, viewportHeight, isMotionReduced]);

  return {
    ref: listRef,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, newHeight) => setContentHeight(newHeight),
    onScroll: event => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
