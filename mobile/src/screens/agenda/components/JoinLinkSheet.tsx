import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../../api/apiError';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { TextField } from '../../../components/TextField';
import { useSaveJoinUrl } from '../../../hooks/api/useAgenda';
import { useShowToast } from '../../../hooks/useRuntime';
import { agendaCopy } from '../../../i18n/agenda';
import { commonCopy } from '../../../i18n/common';

const copy = agendaCopy.joinLink;

interface JoinLinkSheetProps {
  /** Omitted for the trainer's default link. */
  sessionId?: string;
  savedUrl: string;
  onClose: () => void;
}

export function JoinLinkSheet({ sessionId, savedUrl, onClose }: JoinLinkSheetProps): ReactNode {
  const showToast = useShowToast();
  const { submit, isPending, error, clearError } = useSaveJoinUrl(sessionId);
  const [text, setText] = useState(savedUrl);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isInvalid = hasErrorCode(error, 'validation_failed');

  function changeText(nextText: string): void {
    clearError();
    setText(nextText);
  }

  function saveLink(): void {
    const joinUrl = text.trim() || null;
    submit(joinUrl, {
      onSuccess: () => {
        onClose();
        showToast(joinUrl ? copy.saved : copy.removed);
      },
    });
  }

  return (
    <BottomSheet
      title={sessionId ? copy.sessionTitle : copy.defaultTitle}
      onClose={() => (text.trim() === savedUrl ? onClose() : setIsConfirmingDiscard(true))}
      footer={<Button label={commonCopy.save} isLoading={isPending} onPress={saveLink} />}
    >
      <TextField
        label={copy.title}
        value={text}
        onChangeText={changeText}
        placeholder={copy.placeholder}
        hint={sessionId ? copy.sessionHint : copy.defaultHint}
        error={isInvalid ? copy.invalid : null}
        multiline
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      <ErrorNotice error={isInvalid ? null : error} />
      {isConfirmingDiscard && (
        <ConfirmationDialog
          {...commonCopy.discardDialog}
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // A pasted invitation scrolls inside the field, so that its error stays in view.
  input: { maxHeight: 140 },
});
