import type { Notifications } from '@faseela/mobile/src/services/notifications';
import { logDeviceEffect } from './deviceLog';

/** Holds `granted` or `denied`. Without a value, the first request is granted. */
const PERMISSION_KEY = 'permission:notifications';
/** Holds `denied` to simulate Android 14. Opening the alarm settings removes the value. */
const ALARM_PERMISSION_KEY = 'permission:alarms';

const isPermitted = (): boolean => localStorage.getItem(PERMISSION_KEY) === 'granted';

const logEffect = (description: string): Promise<void> =>
  Promise.resolve(logDeviceEffect(description));

/** Logs each notification instead of displaying it, so none can be pressed. */
export function createBrowserNotifications(): Notifications {
  return {
    hasPermission: () => Promise.resolve(isPermitted()),
    requestPermission() {
      logDeviceEffect('request notification permission');
      localStorage.setItem(PERMISSION_KEY, localStorage.getItem(PERMISSION_KEY) ?? 'granted');
      return Promise.resolve(isPermitted());
    },
    canScheduleExactAlarms: () =>
      Promise.resolve(localStorage.getItem(ALARM_PERMISSION_KEY) !== 'denied'),
    openAlarmSettings() {
      localStorage.removeItem(ALARM_PERMISSION_KEY);
      return logEffect('open alarm settings');
    },
    displayNotification({ title, body }) {
      if (isPermitted()) {
        logDeviceEffect(`notification ${title}: ${body}`);
      }
      return Promise.resolve(isPermitted());
    },
    replaceScheduledNotifications: notifications =>
      logEffect(`schedule notifications [${notifications.map(({ id }) => id).join(', ')}]`),
    cancelScheduledNotifications: idPrefix => logEffect(`cancel scheduled ${idPrefix}`),
    startBackgroundDelivery: () => logEffect('start background delivery'),
    cancelAllNotifications: () => logEffect('cancel all notifications'),
    watchPresses: () => () => undefined,
  };
}
