import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import { ScrollAreaContext } from './ScrollArea';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  /** The backdrop's opacity, from 0 to 1. */
  progress: Animated.Value;
  justifyContent: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
}

/** Set inside an Overlay, where it hands a second Overlay to the first one's Modal. */
const NestedOverlayContext = createContext<((props: OverlayProps | null) => void) | null>(null);

/**
 * The modal layer under BottomSheet and ConfirmationDialog. A nested Overlay shares the outer
 * Modal: when two nested Modals unmount together, iOS can leave the outer one blocking the screen.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const setNestedProps = use(NestedOverlayContext);

  useLayoutEffect(() => {
    setNestedProps?.(props);
    return () => setNestedProps?.(null);
  }, [setNestedProps, props]);

  return setNestedProps ? null : <OverlayModal {...props} />;
}

function OverlayModal(props: OverlayProps): ReactNode {
  const [nestedProps, setNestedProps] = useState<OverlayProps | null>(null);
  const { onDismiss } = nestedProps ?? props;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {/* A modal is a separate native window, so it needs its own gesture root and toast host. */}
      <GestureHandlerRootView style={styles.fill}>
        <NestedOverlayContext value={setNestedProps}>
          <OverlayLayer {...props} isCovered={nestedProps !== null} />
        </NestedOverlayContext>
        {nestedProps && <OverlayLayer {...nestedProps} isCovered={false} />}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

function OverlayLayer({
  progress,
  justifyContent,
  onDismiss,
  isCovered,
  children,
}: OverlayProps & { isCovered: boolean }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { opacity: progress, backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the padding that a sheet has for the home indicator.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { justifyContent }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {/* A field in the overlay must not scroll the screen that renders the overlay. */}
        <ScrollAreaContext value={null}>{children}</ScrollAreaContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
