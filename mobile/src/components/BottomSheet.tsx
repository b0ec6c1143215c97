import { useState, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntryAnimation } from '../hooks/useEntryAnimation';
import { commonCopy } from '../i18n/common';
import { spacing } from '../theme';
import { useStyles } from './BottomSheet.styles';
import { ConfirmationDialog } from './ConfirmationDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** The sheet then asks before it calls `onClose`. */
  hasUnsavedChanges?: boolean;
  footer?: ReactNode;
  /** False for a full-height sheet whose `children` include their own FlatList. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * Open while it is mounted. Render a dialog that belongs to the sheet among its `children`:
 * iOS presents only one of two sibling modals.
 */
export function BottomSheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { progress, animateTo } = useEntryAnimation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });

  function closeSheet(): void {
    setIsConfirmingDiscard(false);
    animateTo(0, onClose);
  }

  function dismissSheet(): void {
    if (hasUnsavedChanges) {
      animateTo(1);
      setIsConfirmingDiscard(true);
    } else {
      closeSheet();
    }
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(event => progress.setValue(1 - Math.max(event.translationY, 0) / height))
    .onEnd(event => (event.translationY > DISMISS_DISTANCE ? dismissSheet() : animateTo(1)));

  return (
    <Overlay progress={progress} justifyContent="flex-end" onDismiss={dismissSheet}>
      <Animated.View
        style={[
          styles.sheet,
          !isScrollable && styles.fullHeight,
          {
            marginTop: insets.top + spacing.lg,
            paddingBottom: insets.bottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="x" label={commonCopy.close} onPress={dismissSheet} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollArea hasFooter={Boolean(footer)} contentContainerStyle={styles.content}>
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.content, styles.fullHeight]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      {isConfirmingDiscard && (
        <ConfirmationDialog
          {...commonCopy.discardDialog}
          isDestructive
          onConfirm={closeSheet}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Overlay>
  );
}
