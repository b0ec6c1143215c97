import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Submission } from '../hooks/api/useSubmission';
import type { EditorForm } from '../hooks/useEditorForm';
import { commonCopy } from '../i18n/common';
import { editorCopy } from '../i18n/editor';
import { spacing } from '../theme';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { ErrorNotice } from './ErrorNotice';
import { Header } from './Header';
import { Screen } from './Screen';
import { Text } from './Text';

interface EditorScreenProps<Values, Input> {
  title: string;
  form: EditorForm<Values>;
  submission: Submission<Input>;
  /** The request body for `form.values`. It is submitted only when the form is valid. */
  input: Input;
  saveLabel?: string;
  savedMessage?: string;
  children: ReactNode;
}

/** A form with one save button. It closes after a save, and asks before it discards changes. */
export function EditorScreen<Values, Input>({
  title,
  form,
  submission,
  input,
  saveLabel = commonCopy.save,
  savedMessage = editorCopy.saved,
  children,
}: EditorScreenProps<Values, Input>): ReactNode {
  const errorCount = Object.values(form.errors).filter(Boolean).length;

  function handleSave(): void {
    if (form.validateForm()) {
      submission.submit(input, { onSuccess: () => form.closeForm(savedMessage) });
    }
  }

  return (
    <Screen
      header={<Header title={title} />}
      contentStyle={styles.content}
      footer={
        <>
          {errorCount > 0 && (
            <Text aria-live="polite" variant="captionStrong" color="error" align="center">
              {editorCopy.formatInvalidFields(errorCount)}
            </Text>
          )}
          <ErrorNotice error={submission.error} />
          <Button label={saveLabel} isLoading={submission.isPending} onPress={handleSave} />
        </>
      }
    >
      {children}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
