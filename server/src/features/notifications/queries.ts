import { and, eq, isNull, sql } from 'drizzle-orm';
import { orderAndLimitRows } from '../../db/expressions';
import { definePreparedQueries } from '../../db/preparedQueries';
import { notifications } from '../../db/schema';
import { NOTIFICATION_PAGE_SIZE } from './schemas';

export const getNotificationQueries = definePreparedQueries(database => ({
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
    .orderBy(orderAndLimitRows([sql`rowid`], NOTIFICATION_PAGE_SIZE))
    .prepare(),
}));
