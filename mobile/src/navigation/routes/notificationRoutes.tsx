import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { Stack } from '../stack';

export type NotificationParamList = {
  NotificationSettings: undefined;
  Inbox: undefined;
};

export const notificationRoutes = (
  <>
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </>
);
