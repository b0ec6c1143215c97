import { useState, type ReactNode } from 'react';
import type { EditableWeek } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { Text } from '../../../components/Text';
import { useSetWeekPublished } from '../../../hooks/api/useWeekEditing';
import { useShowToast } from '../../../hooks/useRuntime';
import { publicationCopy } from '../../../i18n/programme';
import { findPublicationBlocker } from '../../../utils/weekPublication';

/** Publishes a draft, or returns a published week to draft. */
export function PublicationButton({ week }: { week: EditableWeek }): ReactNode {
  const showToast = useShowToast();
  const copy = week.published ? publicationCopy.unpublish : publicationCopy.publish;
  const publication = useSetWeekPublished(week.number);
  const [isConfirming, setIsConfirming] = useState(false);
  const blocker = findPublicationBlocker(week);
  return (
    <>
      <Button
        label={copy.formatAction(week.number)}
        variant={week.published ? 'secondaryDanger' : 'primary'}
        disabled={blocker !== null}
        onPress={() => setIsConfirming(true)}
      />
      {blocker !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {blocker}
        </Text>
      )}
      {isConfirming && (
        <SubmissionDialog
          title={`${copy.formatAction(week.number)}?`}
          message={copy.formatMessage(week.waitingStudentCount)}
          confirmLabel={copy.confirmLabel}
          isDestructive={week.published}
          submission={publication}
          input={!week.published}
          onSuccess={() => showToast(copy.formatResult(week.number))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
