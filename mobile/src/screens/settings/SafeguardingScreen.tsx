import { MAX_SAFEGUARDING_MESSAGE_LENGTH } from '@faseela/domain';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { LanternArt } from '../../components/art/LanternArt';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useSendSafeguardingMessage } from '../../hooks/api/useSafeguarding';
import { safeguardingCopy } from '../../i18n/settings';
import type { ScreenProps } from '../../navigation/types';
import { validateRequiredText } from '../../utils/editorValidation';
import { EnvelopeArt } from '../auth/art/EnvelopeArt';

export function SafeguardingScreen({ navigation }: ScreenProps<'Safeguarding'>): ReactNode {
  // Not a stored draft: another person who opens the app on this phone must not find it.
  const [message, setMessage] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSent, setIsSent] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const delivery = useSendSafeguardingMessage();
  const messageError = validateRequiredText(
    message,
    MAX_SAFEGUARDING_MESSAGE_LENGTH,
    safeguardingCopy.messageRequired,
  );
  const header = <Header title={safeguardingCopy.title} />;
  const emergencyNotice = <Notice variant="warning" message={safeguardingCopy.emergency} />;

  function sendMessage(): void {
    setHasSubmitted(true);
    if (messageError) {
      inputRef.current?.focus();
    } else {
      delivery.submit(message, { onSuccess: () => setIsSent(true) });
    }
  }

  if (isSent) {
    return (
      <Screen
        header={header}
        footer={<Button label={safeguardingCopy.done} onPress={() => navigation.goBack()} />}
      >
        <EmptyState art={<EnvelopeArt width={160} />} {...safeguardingCopy.sent} />
        {emergencyNotice}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={delivery.error} />
          <Button
            label={safeguardingCopy.send}
            isLoading={delivery.isPending}
            onPress={sendMessage}
          />
        </>
      }
    >
      <Prompt
        art={<LanternArt width={88} />}
        title={safeguardingCopy.heading}
        hint={safeguardingCopy.recipient}
      />
      {emergencyNotice}
      <TextField
        ref={inputRef}
        label={safeguardingCopy.messageLabel}
        placeholder={safeguardingCopy.messagePlaceholder}
        multiline
        value={message}
        onChangeText={setMessage}
        readOnly={delivery.isPending}
        hint={safeguardingCopy.messageHint}
        error={hasSubmitted ? messageError : null}
        maxCharacters={MAX_SAFEGUARDING_MESSAGE_LENGTH}
      />
      <PrivacyNote message={safeguardingCopy.privacyNote} />
      <DiscardGuard
        hasUnsavedChanges={message.trim() !== ''}
        copy={safeguardingCopy.discardDialog}
      />
    </Screen>
  );
}
