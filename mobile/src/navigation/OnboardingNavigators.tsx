import type { ReactNode } from 'react';
import { CheckInScreen } from '../screens/onboarding/CheckInScreen';
import { ProfileScreen } from '../screens/onboarding/ProfileScreen';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack } from './stack';
import { StackNavigator } from './StackNavigator';

export function ProfileNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      {settingsRoutes}
    </StackNavigator>
  );
}

export function CheckInNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="CheckIn" component={CheckInScreen} />
      {settingsRoutes}
    </StackNavigator>
  );
}
