import { MAX_DISPLAY_NAME_LENGTH } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { EditorSheet } from '../../../components/EditorSheet';
import { TextField } from '../../../components/TextField';
import { useUpdateAccountSettings } from '../../../hooks/api/useUserAccount';
import { useUser } from '../../../hooks/useAccount';
import { useShowToast } from '../../../hooks/useRuntime';
import { profileCopy } from '../../../i18n/onboarding';
import { settingsCopy } from '../../../i18n/settings';
import { validateRequiredText } from '../../../utils/editorValidation';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const user = useUser();
  const showToast = useShowToast();
  const settingsUpdate = useUpdateAccountSettings();
  const [displayName, setDisplayName] = useState(user.displayName);
  const nameError = validateRequiredText(
    displayName,
    MAX_DISPLAY_NAME_LENGTH,
    profileCopy.nameRequired,
  );

  function handleSaved(): void {
    onClose();
    showToast(settingsCopy.nameSaved);
  }

  function saveName(): void {
    if (!nameError) {
      settingsUpdate.submit({ displayName }, { onSuccess: handleSaved });
    }
  }

  return (
    <EditorSheet
      title={settingsCopy.editName}
      hasUnsavedChanges={displayName.trim() !== user.displayName}
      isSaving={settingsUpdate.isPending}
      error={settingsUpdate.error}
      onSave={saveName}
      onClose={onClose}
    >
      <TextField
        label={profileCopy.nameLabel}
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={saveName}
        hint={profileCopy.nameHints[user.role ?? 'student']}
        error={nameError}
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </EditorSheet>
  );
}
