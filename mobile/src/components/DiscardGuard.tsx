import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { commonCopy } from '../i18n/common';
import { ConfirmationDialog } from './ConfirmationDialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  copy?: typeof commonCopy.discardDialog;
  onDiscard?: () => void;
}

/** Asks before any back navigation leaves a screen that has unsaved changes. */
export function DiscardGuard({
  hasUnsavedChanges,
  copy = commonCopy.discardDialog,
  onDiscard,
}: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmationDialog
        {...copy}
        isDestructive
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
