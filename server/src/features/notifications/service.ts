import { randomUUID } from 'node:crypto';
import { notifications } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import type { NotificationContent } from './schemas';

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
