import { SIGN_IN_CODE_LENGTH } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/api/useSignIn';
import { useShowToast } from '../../hooks/useRuntime';
import { authCopy } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/types';
import { EnvelopeArt } from './art/EnvelopeArt';
import { CodeInput } from './components/CodeInput';
import { ResendButton } from './components/ResendButton';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [resendCount, setResendCount] = useState(0);
  const verification = useVerifySignInCode(email);
  const codeRequest = useRequestSignInCode();
  const showToast = useShowToast();

  function handleChange(newCode: string): void {
    setCode(newCode);
    setIsIncomplete(false);
    verification.clearError();
    codeRequest.clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) {
      verification.submit(newCode);
    }
  }

  function handleSubmit(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) {
      verification.submit(code);
    } else {
      setIsIncomplete(true);
    }
  }

  function handleResend(): void {
    handleChange('');
    codeRequest.submit(email, {
      onSuccess: () => {
        setResendCount(resendCount + 1);
        showToast(authCopy.codeResent);
      },
    });
  }

  return (
    <Screen
      header={<Header title={authCopy.codeHeader} />}
      footer={
        <Button label={authCopy.signIn} isLoading={verification.isPending} onPress={handleSubmit} />
      }
    >
      <Prompt
        art={<EnvelopeArt width={150} />}
        title={authCopy.codeTitle}
        hint={authCopy.formatCodeSent(email)}
      />
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(verification.error, 'sign_in_code_invalid')}
        onChange={handleChange}
      />
      {isIncomplete && <Notice variant="error" message={authCopy.codeIncomplete} />}
      <ErrorNotice error={verification.error ?? codeRequest.error} />
      <Text variant="caption" color="textSecondary" align="center">
        {authCopy.codeHint}
      </Text>
      <ResendButton key={resendCount} onPress={handleResend} />
    </Screen>
  );
}
