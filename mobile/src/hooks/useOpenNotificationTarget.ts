import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { NotificationTarget } from '../services/notifications';

export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    target => {
      // Without `pop`, navigate pushes a second copy of a screen that is already in the stack.
      const options = { pop: true };
      switch (target.screen) {
        case 'Path':
        case 'Sessions':
          return navigation.navigate('StudentTabs', { screen: target.screen }, options);
        case 'Agenda':
          return navigation.navigate('TrainerTabs', { screen: target.screen }, options);
        case 'Prayer':
          return navigation.navigate('Prayer', {}, options);
        case 'InviteParent':
        case 'Family':
          return navigation.navigate(target.screen, undefined, options);
        case 'StudentDetail':
          return navigation.navigate('StudentDetail', target.params, options);
        case 'StudentReview':
          return navigation.navigate('StudentReview', target.params, options);
      }
    },
    [navigation],
  );
}
