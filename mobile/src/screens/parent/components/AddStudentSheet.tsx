import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useLinkStudent } from '../../../hooks/api/useFamily';
import { useShowToast } from '../../../hooks/useRuntime';
import { getErrorMessage } from '../../../i18n/errors';
import { familyCopy } from '../../../i18n/family';
import { fonts } from '../../../theme';
import { extractInviteCode } from '../../../utils/inviteCode';

interface AddStudentSheetProps {
  /** Held by the screen, so that it survives closing the sheet. */
  codeText: string;
  onChangeCodeText: (codeText: string) => void;
  onClose: () => void;
}

export function AddStudentSheet({
  codeText,
  onChangeCodeText,
  onClose,
}: AddStudentSheetProps): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const linking = useLinkStudent();
  const showToast = useShowToast();
  const copy = familyCopy.codeEntry;

  function showError(message: string): void {
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function submitCode(): void {
    const code = extractInviteCode(codeText);
    if (!code) {
      showError(copy.incomplete);
      return;
    }
    linking.submit(code, {
      onSuccess: student => {
        showToast(copy.formatLinked(student.displayName));
        onChangeCodeText('');
        onClose();
      },
      onError: error => showError(getErrorMessage(error)),
    });
  }

  return (
    <BottomSheet
      title={familyCopy.addStudent}
      onClose={onClose}
      footer={<Button label={copy.submit} isLoading={linking.isPending} onPress={submitCode} />}
    >
      <Text color="textSecondary">{copy.instructions}</Text>
      <TextField
        label={copy.label}
        hint={copy.hint}
        error={errorMessage}
        value={codeText}
        onChangeText={text => {
          setErrorMessage(null);
          onChangeCodeText(text);
        }}
        onSubmitEditing={submitCode}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        style={styles.input}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 62,
    fontFamily: fonts.heading,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
