import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Text } from '../../../components/Text';
import type { Submission } from '../../../hooks/api/useSubmission';
import { useShowToast } from '../../../hooks/useRuntime';
import { availabilityCopy } from '../../../i18n/availability';

const copy = availabilityCopy.form;

interface AddTimesSheetProps<Input> {
  title: string;
  submission: Submission<Input>;
  /** Null while the selection is incomplete. */
  input: Input | null;
  timeCount: number;
  /** Describes `input`, or what is still missing. */
  summary: string;
  onClose: () => void;
  children: ReactNode;
}

export function AddTimesSheet<Input>({
  title,
  submission,
  input,
  timeCount,
  summary,
  onClose,
  children,
}: AddTimesSheetProps<Input>): ReactNode {
  const showToast = useShowToast();
  const [submittedSummary, setSubmittedSummary] = useState<string>();

  function submitTimes(): void {
    if (input !== null) {
      setSubmittedSummary(summary);
      submission.submit(input, {
        onSuccess: () => {
          onClose();
          showToast(copy.formatAdded(timeCount));
        },
      });
    }
  }

  const footer = (
    <>
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {summary}
      </Text>
      <ErrorNotice error={summary === submittedSummary ? submission.error : null} />
      <Button
        label={copy.formatSubmit(timeCount)}
        disabled={input === null}
        isLoading={submission.isPending}
        onPress={submitTimes}
      />
    </>
  );

  return (
    <BottomSheet title={title} hasUnsavedChanges={input !== null} onClose={onClose} footer={footer}>
      {children}
    </BottomSheet>
  );
}
