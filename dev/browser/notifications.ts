import type { Notifications } from '@faseela/mobile/src/services/notifications';

export function createBrowserNotifications(): Notifications {
  return {};
}
