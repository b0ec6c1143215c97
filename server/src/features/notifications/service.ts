import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { notifications } from '../../db/schema';
import { runAfterCommit } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { getNotificationQueries } from './queries';
import type { Notification, NotificationContent } from './schemas';

interface NotificationRequest {
  userId: string;
  /** Required when `content` names another user. */
  senderId?: string;
  content: NotificationContent;
}

/** Call it in the transaction of the change that it reports. The push waits for the commit. */
export function sendNotification(
  { database, clock, pushGateway }: Dependencies,
  request: NotificationRequest,
): void {
  const id = randomUUID();
  const createdAt = clock.now();
  database
    .insert(notifications)
    .values({ id, createdAt, ...request })
    .run();
  const notification = { id, content: request.content, createdAt: createdAt.toISOString() };
  runAfterCommit(database, () => pushGateway.send(request.userId, notification));
}

export function withdrawNotification(
  database: Database,
  { userId, content }: NotificationRequest,
): void {
  database
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.content, content)))
    .run();
}

/** Call it when `userId` loses access to `senderId`, so that no phone fetches one afterwards. */
export function withdrawSenderNotifications(
  database: Database,
  { userId, senderId }: { userId: string; senderId: string },
): void {
  database
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.senderId, senderId)))
    .run();
}

/** Returns the oldest page. Acknowledging it makes the next page available. */
export function listUndeliveredNotifications(database: Database, userId: string): Notification[] {
  const rows = getNotificationQueries(database).listUndelivered.all({ userId });
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Idempotent. An id that is unknown or belongs to another user is ignored. */
export function acknowledgeNotifications(
  { database, clock }: Dependencies,
  userId: string,
  notificationIds: string[],
): void {
  database
    .update(notifications)
    .set({ deliveredAt: clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.deliveredAt),
        inArray(notifications.id, notificationIds),
      ),
    )
    .run();
}
