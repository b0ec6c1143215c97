import { useState } from 'react';
import type { Submission } from './api/useSubmission';

interface ConfirmedSubmission {
  isOpen: boolean;
  openDialog: () => void;
  /** Spread into a ConfirmationDialog. */
  dialogProps: {
    isLoading: boolean;
    error: Error | null;
    onConfirm: () => void;
    onCancel: () => void;
  };
}

/** The state of a dialog that submits `input` when it is confirmed, and stays open on an error. */
export function useConfirmedSubmission<Input>(
  submission: Submission<Input>,
  input: Input,
  onSuccess?: () => void,
): ConfirmedSubmission {
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog(): void {
    setIsOpen(false);
    submission.clearError();
  }

  function handleSuccess(): void {
    closeDialog();
    onSuccess?.();
  }

  return {
    isOpen,
    openDialog: () => setIsOpen(true),
    dialogProps: {
      isLoading: submission.isPending,
      error: submission.error,
      onConfirm: () => submission.submit(input, { onSuccess: handleSuccess }),
      onCancel: closeDialog,
    },
  };
}
