import { use, useEffect, useRef, useState, type RefObject } from 'react';
import type { TextStyle, View, ViewProps } from 'react-native';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { sizes, spacing } from '../theme';
import { SCROLL_MARGIN, ScrollAreaContext } from './ScrollArea';
import { MIN_MULTILINE_HEIGHT } from './TextField.styles';

interface CaretVisibility {
  frameProps: Pick<ViewProps, 'onLayout'> & { ref: RefObject<View | null> };
  /** For a multiline input. Null unless the keyboard is open for it. */
  heightLimits: TextStyle | null;
}

/** `minHeight` comes before the margins: a sheet's viewport shrinks together with its input. */
function calculateHeightLimits(viewportHeight: number): TextStyle {
  const availableHeight = Math.max(viewportHeight - spacing.lg, sizes.touchTarget);
  const minHeight = Math.min(availableHeight, MIN_MULTILINE_HEIGHT);
  return { minHeight, maxHeight: Math.max(viewportHeight - 2 * SCROLL_MARGIN, minHeight) };
}

/**
 * React Native does not scroll a ScrollView when an input in it grows, but an input scrolls its own
 * text to the caret. So the focused input is limited to the viewport's height and kept inside it.
 */
export function useCaretVisibility(isFocused: boolean): CaretVisibility {
  const scrollArea = use(ScrollAreaContext);
  const isEditing = useIsKeyboardVisible() && isFocused;
  const frameRef = useRef<View>(null);
  const [frameHeight, setFrameHeight] = useState(0);

  useEffect(() => {
    if (isEditing && frameRef.current) {
      scrollArea?.scrollIntoView(frameRef.current);
    }
  }, [isEditing, scrollArea, frameHeight]);

  return {
    frameProps: {
      ref: frameRef,
      onLayout: event => setFrameHeight(event.nativeEvent.layout.height),
    },
    heightLimits: isEditing && scrollArea ? calculateHeightLimits(scrollArea.viewportHeight) : null,
  };
}
