import { isValidEmail, normalizeEmail } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { hasErrorCode } from '../../api/apiError';
import { LogoArt } from '../../components/art/LogoArt';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useRequestSignInCode } from '../../hooks/api/useSignIn';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { authCopy } from '../../i18n/auth';
import { commonCopy } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/types';
import { WelcomeArt } from './art/WelcomeArt';
import { styles } from './SignInScreen.styles';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const [emailInput, setEmailInput] = useState('');
  const [emailError, setEmailError] = useState<string | null>(null);
  const codeRequest = useRequestSignInCode();
  const isKeyboardVisible = useIsKeyboardVisible();
  const email = normalizeEmail(emailInput);
  const openCodeScreen = (): void => navigation.navigate('SignInCode', { email });

  function handleChange(text: string): void {
    setEmailInput(text);
    setEmailError(null);
    codeRequest.clearError();
  }

  function handleSubmit(): void {
    if (isValidEmail(email)) {
      codeRequest.submit(email, { onSuccess: openCodeScreen });
    } else {
      setEmailError(authCopy.emailInvalid);
    }
  }

  return (
    <Screen
      extendsUnderStatusBar
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={codeRequest.error} />
          {hasErrorCode(codeRequest.error, 'sign_in_code_rate_limited') ? (
            <Button label={authCopy.enterLastCode} onPress={openCodeScreen} />
          ) : (
            <Button
              label={authCopy.sendCode}
              isLoading={codeRequest.isPending}
              onPress={handleSubmit}
            />
          )}
          {!isKeyboardVisible && (
            <View style={styles.privacyRow}>
              <Text variant="caption" color="textSecondary">
                {authCopy.noPassword}
              </Text>
              <View style={styles.privacyLink}>
                <TextButton
                  label={authCopy.privacyLink}
                  onPress={() => navigation.navigate('Privacy')}
                />
              </View>
            </View>
          )}
        </>
      }
    >
      <WelcomeArt />
      <View style={styles.form}>
        <View style={styles.brand}>
          <LogoArt width={46} />
          <Text role="heading" variant="display" allowFontScaling={false}>
            {commonCopy.appName}
          </Text>
        </View>
        {!isKeyboardVisible && (
          <Text color="textSecondary" align="center" style={styles.tagline}>
            {authCopy.tagline}
          </Text>
        )}
        <TextField
          label={authCopy.emailLabel}
          placeholder={authCopy.emailPlaceholder}
          icon="envelope-simple"
          value={emailInput}
          error={emailError}
          onChangeText={handleChange}
          onSubmitEditing={handleSubmit}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
      </View>
    </Screen>
  );
}
