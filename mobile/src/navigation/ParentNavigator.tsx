import type { ReactNode } from 'react';
import { FamilyScreen } from '../screens/parent/FamilyScreen';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack } from './stack';
import { StackNavigator } from './StackNavigator';

export function ParentNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Family" component={FamilyScreen} />
      {settingsRoutes}
    </StackNavigator>
  );
}
