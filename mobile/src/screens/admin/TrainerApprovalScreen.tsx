import { isValidEmail, normalizeEmail } from '@faseela/domain';
import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/EditorScreen';
import { Prompt } from '../../components/Prompt';
import { TextField } from '../../components/TextField';
import { useApproveTrainer } from '../../hooks/api/usePeople';
import { useEditorForm } from '../../hooks/useEditorForm';
import { trainerApprovalCopy } from '../../i18n/people';
import { EnvelopeArt } from '../auth/art/EnvelopeArt';

export function TrainerApprovalScreen(): ReactNode {
  const submission = useApproveTrainer();
  const form = useEditorForm({ email: '' }, ({ email }) => ({
    email: isValidEmail(normalizeEmail(email)) ? undefined : trainerApprovalCopy.emailInvalid,
  }));
  return (
    <EditorScreen
      title={trainerApprovalCopy.title}
      form={form}
      submission={submission}
      input={form.values}
      saveLabel={trainerApprovalCopy.submit}
      savedMessage={trainerApprovalCopy.approved}
    >
      <Prompt
        art={<EnvelopeArt width={170} />}
        title={trainerApprovalCopy.prompt}
        hint={trainerApprovalCopy.hint}
      />
      <TextField
        {...form.getFieldProps('email')}
        label={trainerApprovalCopy.emailLabel}
        placeholder={trainerApprovalCopy.emailPlaceholder}
        icon="envelope-simple"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </EditorScreen>
  );
}
