import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { useDeletePractice } from '../../../hooks/api/useWeekEditing';
import { practiceEditorCopy } from '../../../i18n/programme';

interface DeletePracticeButtonProps {
  weekNumber: number;
  practiceId: number;
  onDeleted: () => void;
}

export function DeletePracticeButton({
  weekNumber,
  practiceId,
  onDeleted,
}: DeletePracticeButtonProps): ReactNode {
  const deletion = useDeletePractice(weekNumber);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={practiceEditorCopy.delete}
        icon="trash"
        variant="secondaryDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SubmissionDialog
          {...practiceEditorCopy.deleteDialog}
          submission={deletion}
          input={practiceId}
          onSuccess={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
