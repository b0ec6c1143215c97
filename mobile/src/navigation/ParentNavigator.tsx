import type { ReactNode } from 'react';
import { useParentReminders } from '../hooks/useLocalNotifications';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { FamilyScreen } from '../screens/parent/FamilyScreen';
import { notificationRoutes } from './routes/notificationRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack } from './stack';
import { StackNavigator } from './StackNavigator';

function ParentEffects(): null {
  useNotificationDelivery();
  useParentReminders();
  return null;
}

export function ParentNavigator(): ReactNode {
  return (
    <>
      <StackNavigator>
        <Stack.Screen name="Family" component={FamilyScreen} />
        {notificationRoutes}
        {settingsRoutes}
      </StackNavigator>
      <ParentEffects />
    </>
  );
}
