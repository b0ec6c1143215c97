import type { Notification, NotificationContent } from '../../src/api/generated';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createStudentHandlers } from './fixtures';

export const PARENT_REMINDER: NotificationContent = {
  type: 'parent_reminder',
  parentName: 'Layla',
  presetId: 2,
};

/** A student's device, and a server that lists `contents` in pages until they are acknowledged. */
export function createNotificationServices(
  contents: NotificationContent[],
  permission?: FakeNotifications['state']['permission'],
): FakeServices & { notifications: FakeNotifications } {
  let undelivered = contents.map((content, index): Notification => ({
    id: `notification-${index}`,
    content,
    createdAt: '2027-01-08T16:00:00.000Z',
  }));
  const services = createFakeServices({
    ...createStudentHandlers(),
    'GET /notifications': () => ({ data: undelivered.slice(0, 50) }),
    'POST /notifications/acknowledgements': ({ body }) => {
      const { notificationIds } = body as { notificationIds: string[] };
      undelivered = undelivered.filter(({ id }) => !notificationIds.includes(id));
      return { status: 204 };
    },
  });
  return { ...services, notifications: createFakeNotifications(permission) };
}
