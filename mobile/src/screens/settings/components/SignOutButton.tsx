import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { useSyncState } from '../../../hooks/api/usePracticeState';
import { useUnsyncedRecordingCount } from '../../../hooks/api/useRecordings';
import { useSubmission } from '../../../hooks/api/useSubmission';
import { useAccount } from '../../../hooks/useAccount';
import { useRuntime } from '../../../hooks/useRuntime';
import { signOutCopy } from '../../../i18n/settings';
import { spacing } from '../../../theme';

export function SignOutButton(): ReactNode {
  const { authentication } = useRuntime();
  const queueFlush = useSubmission<void, void>(useAccount().syncEngine.flushQueue);
  const actionCount = useSyncState(state => state.pendingCount);
  const recordingCount = useUnsyncedRecordingCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsyncedWork = actionCount + recordingCount > 0;
  const openDialog = (): void => setIsConfirming(true);

  function handlePress(): void {
    if (actionCount > 0) {
      queueFlush.submit(undefined, { onSuccess: openDialog, onError: openDialog });
    } else {
      openDialog();
    }
  }

  return (
    <>
      <Button
        label={signOutCopy.signOut}
        variant="secondary"
        isLoading={queueFlush.isPending}
        onPress={handlePress}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={hasUnsyncedWork ? signOutCopy.unsyncedTitle : signOutCopy.title}
          message={
            hasUnsyncedWork
              ? signOutCopy.formatUnsyncedWork(actionCount, recordingCount)
              : signOutCopy.message
          }
          confirmLabel={hasUnsyncedWork ? signOutCopy.signOutAnyway : signOutCopy.signOut}
          cancelLabel={signOutCopy.staySignedIn}
          isDestructive={hasUnsyncedWork}
          onConfirm={() => void authentication.signOut()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
