import { useEffect, type ReactNode } from 'react';
import { Animated, Keyboard, ScrollView, View } from 'react-native';
import { useEntryAnimation } from '../hooks/useEntryAnimation';
import { commonCopy } from '../i18n/common';
import { createThemedStyles, radii, spacing } from '../theme';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A request that was sent cannot be withdrawn, so the dialog then ignores cancellation. */
  isLoading?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = commonCopy.cancel,
  isDestructive = false,
  isLoading = false,
  error = null,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactNode {
  const styles = useStyles();
  const { progress } = useEntryAnimation();

  useEffect(() => Keyboard.dismiss(), []);

  function handleDismiss(): void {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <Overlay progress={progress} justifyContent="center" onDismiss={handleDismiss}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { opacity: progress }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
          <ErrorNotice error={error} />
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              disabled={isLoading}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
