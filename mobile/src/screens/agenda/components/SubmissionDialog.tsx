import type { ReactNode } from 'react';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import type { Submission } from '../../../hooks/api/useSubmission';

interface SubmissionDialogProps<Input> {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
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
