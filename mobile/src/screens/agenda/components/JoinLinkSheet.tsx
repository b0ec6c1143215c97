import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../../api/apiError';
import { EditorSheet } from '../../../components/EditorSheet';
import { TextField } from '../../../components/TextField';
import { useSaveJoinUrl } from '../../../hooks/api/useAgenda';
import { useShowToast } from '../../../hooks/useRuntime';
import { agendaCopy } from '../../../i18n/agenda';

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
    <EditorSheet
      title={sessionId ? copy.sessionTitle : copy.defaultTitle}
      hasUnsavedChanges={text.trim() !== savedUrl}
      isSaving={isPending}
      error={isInvalid ? null : error}
      onSave={saveLink}
      onClose={onClose}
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
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  // A pasted invitation scrolls inside the field, so that its error stays in view.
  input: { maxHeight: 140 },
});
