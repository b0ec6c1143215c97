import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { NotificationContent } from '../../features/notifications/schemas';
import { createOwnerColumn, users } from './accounts';
import { createTimestampColumn } from './columns';

export const notifications = sqliteTable(
  'notifications',
  {
    id: text().primaryKey(),
    userId: createOwnerColumn(),
    /** The other user that `content` names, whose account deletion also removes the row. */
    senderId: text().references(() => users.id, { onDelete: 'cascade' }),
    content: text({ mode: 'json' }).$type<NotificationContent>().notNull(),
    createdAt: createTimestampColumn().notNull(),
    deliveredAt: createTimestampColumn(),
  },
  table => [
    index('notifications_user').on(table.userId, table.deliveredAt),
    index('notifications_sender').on(table.senderId),
  ],
);
