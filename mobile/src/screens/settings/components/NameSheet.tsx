import { countCharacters, MAX_DISPLAY_NAME_LENGTH } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { TextField } from '../../../components/TextField';
import { useUpdateAccountSettings } from '../../../hooks/api/useUserAccount';
import { useUser } from '../../../hooks/useAccount';
import { useShowToast } from '../../../hooks/useRuntime';
import { commonCopy } from '../../../i18n/common';
import { profileCopy } from '../../../i18n/onboarding';
import { settingsCopy } from '../../../i18n/settings';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const user = useUser();
  const showToast = useShowToast();
  const settingsUpdate = useUpdateAccountSettings();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const nameLength = countCharacters(displayName);
  const isChanged = displayName.trim() !== user.displayName;

  function handleSaved(): void {
    onClose();
    showToast(settingsCopy.nameSaved);
  }

  function saveName(): void {
    if (nameLength > 0 && nameLength <= MAX_DISPLAY_NAME_LENGTH) {
      settingsUpdate.submit({ displayName }, { onSuccess: handleSaved });
    }
  }

  return (
    <BottomSheet
      title={settingsCopy.editName}
      onClose={isChanged ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Button label={commonCopy.save} isLoading={settingsUpdate.isPending} onPress={saveName} />
      }
    >
      <TextField
        label={profileCopy.nameLabel}
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={saveName}
        hint={profileCopy.nameHints[user.role ?? 'student']}
        error={nameLength === 0 ? profileCopy.nameRequired : null}
        maxCharacters={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ErrorNotice error={settingsUpdate.error} />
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
