import type { ReactNode } from 'react';
import { commonCopy } from '../i18n/common';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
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
  return (
    <BottomSheet
      title={title}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={commonCopy.save} isLoading={isSaving} onPress={onSave} />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
