import type { ReactNode } from 'react';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { Stack } from './stack';
import { StackNavigator } from './StackNavigator';

export function SignedOutNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </StackNavigator>
  );
}
