import type { ReactNode } from 'react';
import type { EditableWeek } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { Text } from '../../../components/Text';
import { useSetWeekPublished } from '../../../hooks/api/useWeekEditing';
import { useConfirmedSubmission } from '../../../hooks/useConfirmedSubmission';
import { useShowToast } from '../../../hooks/useRuntime';
import { publicationCopy } from '../../../i18n/programme';
import { findPublicationBlocker } from '../../../utils/weekPublication';

/** Publishes a draft, or returns a published week to draft. */
export function PublicationButton({ week }: { week: EditableWeek }): ReactNode {
  const showToast = useShowToast();
  const copy = week.published ? publicationCopy.unpublish : publicationCopy.publish;
  const confirmation = useConfirmedSubmission(
    useSetWeekPublished(week.number),
    !week.published,
    () => showToast(copy.formatResult(week.number)),
  );
  const blocker = findPublicationBlocker(week);
  return (
    <>
      <Button
        label={copy.formatAction(week.number)}
        variant={week.published ? 'secondaryDanger' : 'primary'}
        disabled={blocker !== null}
        onPress={confirmation.openDialog}
      />
      {blocker !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {blocker}
        </Text>
      )}
      {confirmation.isOpen && (
        <ConfirmationDialog
          {...confirmation.dialogProps}
          title={`${copy.formatAction(week.number)}?`}
          message={copy.formatMessage(week.waitingStudentCount)}
          confirmLabel={copy.confirmLabel}
          isDestructive={week.published}
        />
      )}
    </>
  );
}
