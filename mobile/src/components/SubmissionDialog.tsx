import type { ReactNode } from 'react';
import type { Submission } from '../hooks/api/useSubmission';
import { ConfirmationDialog, type ConfirmationDialogProps } from './ConfirmationDialog';

interface SubmissionDialogProps<Input> extends Pick<
  ConfirmationDialogProps,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'isDestructive'
> {
  submission: Submission<Input>;
  input: Input;
  onSuccess?: () => void;
  /** Called after a cancellation and after a success. */
  onClose: () => void;
}

/** A ConfirmationDialog that submits `input`, and stays open to show a failure. */
export function SubmissionDialog<Input>({
  isDestructive = true,
  submission,
  input,
  onSuccess,
  onClose,
  ...copy
}: SubmissionDialogProps<Input>): ReactNode {
  function closeDialog(): void {
    submission.clearError();
    onClose();
  }

  function handleSuccess(): void {
    onClose();
    onSuccess?.();
  }

  return (
    <ConfirmationDialog
      {...copy}
      isDestructive={isDestructive}
      isLoading={submission.isPending}
      error={submission.error}
      onConfirm={() => submission.submit(input, { onSuccess: handleSuccess })}
      onCancel={closeDialog}
    />
  );
}
