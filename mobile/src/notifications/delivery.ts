import type { Account } from '../account/account';
import { createApiClient } from '../api/client';
import { acknowledgeNotifications, listNotifications, type Notification } from '../api/generated';
import type { Services } from '../services/types';
import { createAuthStore } from '../store/authStore';
import { openJsonStorage } from '../store/jsonStorage';
import { DEVICE_KEY_PREFIX } from '../store/storageKeys';
import { addInboxEntry, isSignedIn, readInbox } from './inbox';
import { canFormatNotification, formatNotification } from './notificationText';
import { SESSION_REMINDER_ID_PREFIX } from './schedule';
import { createTaskQueue } from './taskQueue';

type Recipient = Pick<Account, 'userId' | 'token' | 'client'>;

/** Shared by the app and the background task, which can run in the same JavaScript runtime. */
const enqueueDelivery = createTaskQueue();

/** A closed app does not replan its triggers, so a cancelled session's would still fire. */
async function cancelSessionReminders(
  { notifications }: Services,
  { content }: Notification,
): Promise<void> {
  if (content.type === 'session_cancelled') {
    await notifications.cancelScheduledNotifications(SESSION_REMINDER_ID_PREFIX + content.startsAt);
  } else if (content.type === 'trainer_changed') {
    await notifications.cancelScheduledNotifications(SESSION_REMINDER_ID_PREFIX);
  }
}

async function receiveNotification(
  services: Services,
  recipient: Recipient,
  notification: Notification,
): Promise<void> {
  const { id, content } = notification;
  const isDuplicate = (await readInbox(services, recipient)).some(entry => entry.id === id);
  if (isDuplicate || !canFormatNotification(content) || !(await isSignedIn(services, recipient))) {
    return;
  }
  await cancelSessionReminders(services, notification).catch(services.crashReporter.reportError);
  const isDisplayed = await services.notifications
    .displayNotification({ id, channelId: 'messages', ...formatNotification(content) })
    .catch(() => false);
  await addInboxEntry(services, recipient, {
    ...notification,
    status: isDisplayed ? 'read' : 'pending',
  });
}

async function deliverPages(services: Services, recipient: Recipient): Promise<void> {
  const { client } = recipient;
  const { data: notifications } = await listNotifications({ client });
  for (const notification of notifications) {
    await receiveNotification(services, recipient, notification);
  }
  if (notifications.length > 0 && (await isSignedIn(services, recipient))) {
    const notificationIds = notifications.map(notification => notification.id);
    await acknowledgeNotifications({ client, body: { notificationIds } });
    await deliverPages(services, recipient);
  }
}

/** Each notification is stored before it is acknowledged, so a failure loses and repeats none. */
export function deliverNotifications(services: Services, recipient: Recipient): Promise<void> {
  return enqueueDelivery(() => deliverPages(services, recipient));
}

/** The background task. It opens no Account, whose stores a running app may already have open. */
export async function deliverNotificationsInBackground(services: Services): Promise<void> {
  const deviceStorage = await openJsonStorage(services.storage, DEVICE_KEY_PREFIX, () => undefined);
  await deviceStorage.closeStorage();
  const { user } = createAuthStore(deviceStorage).getState();
  const token = await services.tokenStorage.readToken();
  if (user && token) {
    const client = createApiClient(services, { token });
    await deliverNotifications(services, { userId: user.id, token, client });
  }
}
