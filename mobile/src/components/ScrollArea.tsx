import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createThemedStyles } from '../theme';
import { calculateScrollOffset } from '../utils/scrollOffset';

/** Heights that are equal in the layout can differ by this much after rounding. */
const HEIGHT_TOLERANCE = 1;
/** Room for the label above a field and for the hint below it. */
export const SCROLL_MARGIN = 36;

interface ScrollAreaHandle {
  viewportHeight: number;
  /** Shows a descendant with as much of SCROLL_MARGIN around it as fits. */
  scrollIntoView: (view: View) => void;
}

/** Null outside a ScrollArea and before its first layout. */
export const ScrollAreaContext = createContext<ScrollAreaHandle | null>(null);

interface ScrollAreaProps extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl' | 'children'
> {
  hasFooter: boolean;
}

/** The content of a Screen or BottomSheet. While it overflows, a line separates it from the footer. */
export function ScrollArea({
  hasFooter,
  contentContainerStyle,
  refreshControl,
  children,
}: ScrollAreaProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + HEIGHT_TOLERANCE;

  const handle = useMemo((): ScrollAreaHandle | null => {
    function scrollIntoView(view: View): void {
      if (!contentRef.current) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const margin = Math.min((viewportHeight - height) / 2, SCROLL_MARGIN);
        const y = calculateScrollOffset(
          { top: top - margin, height: height + 2 * margin },
          { top: scrollOffsetRef.current, height: viewportHeight },
        );
        scrollViewRef.current?.scrollTo({ y, animated: false });
      });
    }
    return Number.isFinite(viewportHeight) ? { viewportHeight, scrollIntoView } : null;
  }, [viewportHeight]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={event => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
          <ScrollAreaContext value={handle}>{children}</ScrollAreaContext>
        </View>
      </ScrollView>
      {hasFooter && <View style={[styles.divider, isOverflowing && styles.visibleDivider]} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flexGrow: 1 },
  divider: { height: 1 },
  visibleDivider: { backgroundColor: colors.border },
}));
