import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListGroup } from '../../../components/ListGroup';
import { Notice } from '../../../components/Notice';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePath } from '../../../hooks/api/usePath';
import { useSetRecordingShared, useUploadQueue } from '../../../hooks/api/useRecordings';
import { useIsOffline, useToday } from '../../../hooks/useRuntime';
import { recitationCopy } from '../../../i18n/recitation';
import type { SavedRecording } from '../../../utils/recordings';

interface RecordingSheetProps {
  recording: SavedRecording;
  onDelete: () => void;
  onClose: () => void;
}

function describeSharing(recording: SavedRecording, trainerName: string | null): string {
  if (trainerName === null) {
    return recitationCopy.shareNeedsTrainer;
  }
  return recording.uploadState === 'uploaded'
    ? recitationCopy.formatShareStatus(trainerName, recording.isShared)
    : recitationCopy.shareNeedsUpload;
}

export function RecordingSheet({ recording, onDelete, onClose }: RecordingSheetProps): ReactNode {
  const { id, createdAt, isShared, uploadState, failureCode } = recording;
  const today = useToday();
  const isOffline = useIsOffline();
  const trainerName = usePath().data?.trainerName ?? null;
  const { retryUpload } = useUploadQueue();
  const shareSubmission = useSetRecordingShared(id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <BottomSheet title={recitationCopy.formatRecordedAt(createdAt, today)} onClose={onClose}>
      {failureCode && (
        <>
          <Notice variant="warning" message={recitationCopy.formatUploadFailure(failureCode)} />
          <Button
            label={recitationCopy.retryUpload}
            variant="secondary"
            onPress={() => retryUpload(id)}
          />
        </>
      )}
      <ListGroup>
        <SwitchRow
          title={recitationCopy.shareTitle}
          subtitle={describeSharing(recording, trainerName)}
          value={isShared}
          disabled={trainerName === null || uploadState !== 'uploaded' || shareSubmission.isPending}
          onChange={shareSubmission.submit}
        />
      </ListGroup>
      <ErrorNotice error={shareSubmission.error} />
      <PrivacyNote message={recitationCopy.parentNote} />
      <Button
        label={recitationCopy.deleteRecording}
        variant="secondaryDanger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmationDialog
          {...recitationCopy.deleteDialog}
          message={
            isShared && isOffline
              ? recitationCopy.deleteSharedOffline
              : recitationCopy.deleteDialog.message
          }
          isDestructive
          onConfirm={onDelete}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </BottomSheet>
  );
}
