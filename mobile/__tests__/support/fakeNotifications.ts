import { createPressEmitter } from '../../src/notifications/pressEmitter';
import type {
  Notifications,
  NotificationTarget,
  ScheduledNotification,
  SystemNotification,
} from '../../src/services/notifications';

interface NotificationState {
  /** `undetermined` becomes `granted` when the permission is requested. */
  permission: 'undetermined' | 'granted' | 'denied';
  /** Becomes true when the alarm settings are opened. */
  hasAlarmPermission: boolean;
  displayed: SystemNotification[];
  scheduled: readonly ScheduledNotification[];
  isBackgroundDeliveryStarted: boolean;
}

export interface FakeNotifications extends Notifications {
  state: NotificationState;
  emitPress: (target: NotificationTarget) => void;
}

export function createFakeNotifications(
  permission: NotificationState['permission'] = 'granted',
): FakeNotifications {
  const state: NotificationState = {
    permission,
    hasAlarmPermission: true,
    displayed: [],
    scheduled: [],
    isBackgroundDeliveryStarted: false,
  };

  function updateState(changes: Partial<NotificationState>): Promise<void> {
    Object.assign(state, changes);
    return Promise.resolve();
  }

  return {
    ...createPressEmitter(),
    state,
    hasPermission: () => Promise.resolve(state.permission === 'granted'),
    requestPermission() {
      state.permission = state.permission === 'denied' ? 'denied' : 'granted';
      return Promise.resolve(state.permission === 'granted');
    },
    canScheduleExactAlarms: () => Promise.resolve(state.hasAlarmPermission),
    openAlarmSettings: () => updateState({ hasAlarmPermission: true }),
    displayNotification(notification) {
      if (state.permission === 'granted') {
        state.displayed.push(notification);
      }
      return Promise.resolve(state.permission === 'granted');
    },
    replaceScheduledNotifications: scheduled => updateState({ scheduled }),
    cancelScheduledNotifications: idPrefix =>
      updateState({ scheduled: state.scheduled.filter(({ id }) => !id.startsWith(idPrefix)) }),
    startBackgroundDelivery: () => updateState({ isBackgroundDeliveryStarted: true }),
    cancelAllNotifications: jest.fn(() =>
      updateState({ displayed: [], scheduled: [], isBackgroundDeliveryStarted: false }),
    ),
  };
}
