import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useLinkStudent } from '../../../hooks/api/useFamily';
import { useServices, useShowToast } from '../../../hooks/useRuntime';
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
  const { haptics } = useServices();
  const showToast = useShowToast();
  const copy = familyCopy.codeEntry;

  function submitCode(): void {
    const code = extractInviteCode(codeText);
    if (!code) {
      setErrorMessage(copy.incomplete);
      return;
    }
    linking.submit(code, {
      onSuccess: student => {
        haptics.playSuccess();
        showToast(copy.formatLinked(student.displayName));
        onChangeCodeText('');
        onClose();
      },
      onError: error => setErrorMessage(getErrorMessage(error)),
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
