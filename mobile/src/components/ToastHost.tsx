import { useEffect, useId, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRuntime } from '../hooks/useRuntime';
import { createThemedStyles, radii, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { Notice } from './Notice';

const TOAST_DURATION_MS = 4000;

/** Shows the current toast if this is the most recently mounted host. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const { toastStore } = useRuntime();
  const toast = useStore(toastStore, state =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );

  useAnnouncement(toast?.message);

  useEffect(() => toastStore.getState().registerHost(hostId), [toastStore, hostId]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeout = setTimeout(toastStore.getState().hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toastStore, toast]);

  return (
    toast && (
      <FadeIn key={toast.message} style={[styles.toast, { top: insets.top + spacing.sm }]}>
        <Notice variant={toast.variant} message={toast.message} />
      </FadeIn>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
    borderRadius: radii.control,
    boxShadow: `0 6px 20px -6px ${colors.backdrop}`,
  },
}));
