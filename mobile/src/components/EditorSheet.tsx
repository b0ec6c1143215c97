import { useState, type ReactNode } from 'react';
import { commonCopy } from '../i18n/common';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ErrorNotice } from './ErrorNotice';

interface EditorSheetProps {
  title: string;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  error: Error | null;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A BottomSheet with one save button. It asks before it discards changes. */
export function EditorSheet({
  title,
  hasUnsavedChanges,
  isSaving,
  error,
  onSave,
  onClose,
  children,
}: EditorSheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      title={title}
      onClose={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={commonCopy.save} isLoading={isSaving} onPress={onSave} />
        </>
      }
    >
      {children}
      {isConfirmingDiscard && (
        <ConfirmationDialog
          {...commonCopy.discardDialog}
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </BottomSheet>
  );
}
