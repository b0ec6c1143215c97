import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../theme';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  /** The backdrop's opacity, from 0 to 1. */
  progress: Animated.Value;
  justifyContent: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal layer under BottomSheet and ConfirmationDialog. */
export function Overlay({
  progress,
  justifyContent,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {/* A modal is a separate native window, so it needs its own gesture root and toast host. */}
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { opacity: progress, backgroundColor: colors.backdrop }]}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { justifyContent }]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
