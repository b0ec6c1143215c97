import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { NotificationTarget } from '../services/notifications';

export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    target => {
      // Without `pop`, navigate pushes a second copy of a screen that is already in the stack.
      const options = { pop: true };
      if (target === 'Prayer') {
        navigation.navigate('Prayer', {}, options);
      } else if (target === 'InviteParent') {
        navigation.navigate('InviteParent', undefined, options);
      } else {
        navigation.navigate('StudentTabs', { screen: target }, options);
      }
    },
    [navigation],
  );
}
