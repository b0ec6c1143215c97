import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { useDeletePractice } from '../../../hooks/api/useWeekEditing';
import { useConfirmedSubmission } from '../../../hooks/useConfirmedSubmission';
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
  const confirmation = useConfirmedSubmission(useDeletePractice(weekNumber), practiceId, onDeleted);
  return (
    <>
      <Button
        label={practiceEditorCopy.delete}
        icon={TrashIcon}
        variant="secondaryDanger"
        onPress={confirmation.openDialog}
      />
      {confirmation.isOpen && (
        <ConfirmationDialog
          {...practiceEditorCopy.deleteDialog}
          {...confirmation.dialogProps}
          isDestructive
        />
      )}
    </>
  );
}
