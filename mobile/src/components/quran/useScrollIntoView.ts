import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useRuntime';

interface ListProps<Item> extends Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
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

  useEffect(() => {
    if (height > 0) {
      const minOffset = topOffset + height - viewportHeight;
      listRef.current?.scrollToOffset({
        offset: Math.min(Math.max(scrollOffsetRef.current, minOffset), topOffset),
        animated: !isMotionReduced,
      });
    }
  }, [topOffset, height, viewportHeight, isMotionReduced]);

  return {
    ref: listRef,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScroll: event => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
