import { useEffect, useId, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRuntime } from '../hooks/useRuntime';
import { commonCopy } from '../i18n/common';
import { createThemedStyles, radii, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Notice } from './Notice';

const TOAST_DURATION_MS = 4000;
/** From the top inset. Clears the buttons of a Header and of a full-height BottomSheet. */
const TOAST_OFFSET = 88;

/** Shows the current toast if this is the most recently mounted host. A press dismisses it. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const { toastStore } = useRuntime();
  const toast = useStore(toastStore, state =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );
  const hideToast = useStore(toastStore, state => state.hideToast);

  useAnnouncement(toast?.message);

  useEffect(() => toastStore.getState().registerHost(hostId), [toastStore, hostId]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [hideToast, toast]);

  return (
    toast && (
      <FadeIn key={toast.message} style={[styles.toast, { top: insets.top + TOAST_OFFSET }]}>
        <Pressable
          role="button"
          aria-label={commonCopy.dismissMessage}
          accessibilityHint={toast.message}
          onPress={hideToast}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Notice {...toast} action={<Icon glyph="x" size={16} />} />
        </Pressable>
      </FadeIn>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.control,
    boxShadow: `0 6px 20px -6px ${colors.backdrop}`,
  },
  pressed: { transform: [{ translateY: 2 }] },
}));
