import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createThemedStyles } from '../theme';

/** Heights that are equal in the layout can differ by this much after rounding. */
const HEIGHT_TOLERANCE = 1;

interface ScrollAreaProps extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl' | 'children'
> {
  hasFooter: boolean;
}

/** The content of a Screen or BottomSheet. While it overflows, a line separates it from the footer. */
export function ScrollArea({ hasFooter, ...props }: ScrollAreaProps): ReactNode {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + HEIGHT_TOLERANCE;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        {...props}
      />
      {hasFooter && <View style={[styles.divider, isOverflowing && styles.visibleDivider]} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1 },
  visibleDivider: { backgroundColor: colors.border },
}));
