import type { Account } from '../account/account';
import { createApiClient } from '../api/client';
import {
  acknowledgeNotifications,
  getAgenda,
  listLinkedStudents,
  listNotifications,
  type Notification,
} from '../api/generated';
import type { Services } from '../services/types';
import { createAuthStore } from '../store/authStore';
import { openJsonStorage, type JsonStorage } from '../store/jsonStorage';
import { notificationStore } from '../store/notificationStore';
import { DEVICE_KEY_PREFIX, getAccountKeyPrefix } from '../store/storageKeys';
import { addInboxEntry, isSignedIn, readInbox } from './inbox';
import { canFormatNotification, formatNotification } from './notificationText';
import {
  planParentNotifications,
  planTrainerNotifications,
  SESSION_REMINDER_ID_PREFIX,
} from './schedule';
import { createTaskQueue } from './taskQueue';

type Recipient = Pick<Account, 'userId' | 'token' | 'client'>;

/** Shared by the app and the background task, which can run in the same JavaScript runtime. */
const enqueueDelivery = createTaskQueue();

/** A student's closed app does not replan its triggers, so a cancelled session's would still fire. */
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

async function openReadOnlyStorage(services: Services, keyPrefix: string): Promise<JsonStorage> {
  const storage = await openJsonStorage(services.storage, keyPrefix, () => undefined);
  await storage.closeStorage();
  return storage;
}

/** A student books, moves and unlinks while the trainer's or parent's app is closed. */
async function replanSessionReminders(
  services: Services,
  recipient: Recipient,
  role: 'trainer' | 'parent',
): Promise<void> {
  const { client, userId } = recipient;
  const storage = await openReadOnlyStorage(services, getAccountKeyPrefix(userId, 'state'));
  const context = {
    now: services.clock.getNow(),
    preferences: notificationStore.readState(storage),
  };
  if (!context.preferences.isSessionEnabled) {
    return;
  }
  const plan =
    role === 'trainer'
      ? planTrainerNotifications(context, (await getAgenda({ client })).data.sessions)
      : planParentNotifications(context, (await listLinkedStudents({ client })).data);
  if (await isSignedIn(services, recipient)) {
    await services.notifications.replaceScheduledNotifications(plan);
  }
}

/** The background task. It opens no Account, whose stores a running app may already have open. */
export async function deliverNotificationsInBackground(services: Services): Promise<void> {
  const { user } = createAuthStore(
    await openReadOnlyStorage(services, DEVICE_KEY_PREFIX),
  ).getState();
  const token = await services.tokenStorage.readToken();
  if (!user || !token) {
    return;
  }
  const recipient = { userId: user.id, token, client: createApiClient(services, { token }) };
  await deliverNotifications(services, recipient);
  if (user.role === 'trainer' || user.role === 'parent') {
    await replanSessionReminders(services, recipient, user.role);
  }
}
