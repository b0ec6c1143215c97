import { MAX_MATERIALS_PER_SESSION } from '@faseela/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../../api/apiError';
import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useUploadMaterial } from '../../../hooks/api/useMaterials';
import { useShowToast } from '../../../hooks/useRuntime';
import { agendaCopy } from '../../../i18n/agenda';
import { getErrorMessage } from '../../../i18n/errors';
import { spacing } from '../../../theme';

const copy = agendaCopy.materials;

function getUploadErrorMessage(error: Error): string {
  if (hasErrorCode(error, 'payload_too_large')) {
    return copy.tooLarge;
  }
  return hasErrorCode(error, 'validation_failed') ? copy.emptyFile : getErrorMessage(error);
}

export function MaterialUploader({ session }: { session: Session }): ReactNode {
  const showToast = useShowToast();
  const { submit, isPending, error, progress } = useUploadMaterial();
  const navigation = useNavigation();
  const isFull = session.materials.length >= MAX_MATERIALS_PER_SESSION;

  function startUpload(): void {
    submit(session.id, {
      onSuccess: material => {
        if (material) {
          showToast(copy.added);
        }
      },
      onError: () => {
        // The upload continues after the screen that would show its error unmounts.
        if (!navigation.isFocused()) {
          showToast(copy.failed, 'error');
        }
      },
    });
  }

  if (progress) {
    const label = copy.formatUploading(progress.fileName);
    return (
      <View style={styles.progress}>
        <View style={styles.progressText}>
          <Text variant="caption" numberOfLines={2}>
            {label}
          </Text>
          <ProgressBar label={label} fraction={progress.fraction} />
        </View>
        <TextButton label={copy.stopUpload} color="error" onPress={progress.abortUpload} />
      </View>
    );
  }
  return (
    <>
      {error && !hasErrorCode(error, 'cancelled') && (
        <Notice variant="error" message={getUploadErrorMessage(error)} />
      )}
      <Button
        label={copy.add}
        icon="plus"
        variant="secondary"
        size="small"
        disabled={isFull}
        isLoading={isPending}
        onPress={startUpload}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {isFull ? copy.limitReached : copy.hint}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressText: { flex: 1, gap: spacing.xs },
});
