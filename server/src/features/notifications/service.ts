import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { definePreparedQueries } from '../../db/preparedQueries';
import { notifications } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { NOTIFICATION_PAGE_SIZE, type Notification, type NotificationContent } from './schemas';

const getNotificationQueries = definePreparedQueries(database => ({
  listUndelivered: database
    .select({
      id: notifications.id,
      content: notifications.content,
      createdAt: notifications.createdAt,
    })
    .from(notifications)
    .where(
      and(eq(notifications.userId, sql.placeholder('userId')), isNull(notifications.deliveredAt)),
    )
    .orderBy(sql`rowid`)
    .limit(NOTIFICATION_PAGE_SIZE)
    .prepare(),
}));

interface NotificationRequest {
  userId: string;
  /** Required when `content` names another user. */
  senderId?: string;
  content: NotificationContent;
}

/** Stores the notification, then passes it to the gateway. Call it after the change it reports. */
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
  pushGateway.send(request.userId, {
    id,
    content: request.content,
    createdAt: createdAt.toISOString(),
  });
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
