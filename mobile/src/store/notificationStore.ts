import { defineAccountStore } from './accountStore';

/** A wall-clock time in the device's time zone; `hours` is 0 to 23. */
export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export interface NotificationPreferences {
  isPracticeEnabled: boolean;
  practiceTime: TimeOfDay;
  isSessionEnabled: boolean;
  isPrayerEnabled: boolean;
}

interface NotificationState extends NotificationPreferences {
  /** Android reports a permission that was never requested as denied. */
  hasRequestedPermission: boolean;
}

export const notificationStore = defineAccountStore<NotificationState>({
  name: 'notifications',
  version: 1,
  area: 'state',
  initialState: {
    isPracticeEnabled: false,
    practiceTime: { hours: 18, minutes: 0 },
    isSessionEnabled: false,
    isPrayerEnabled: false,
    hasRequestedPermission: false,
  },
});
