import type { LocalDate } from '@faseela/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import { aggregateValues, hasNotEnded } from '../../db/expressions';
import { definePreparedQueries } from '../../db/preparedQueries';
import { parentLinks, reminders } from '../../db/schema/parents';
import {
  parentViewActivity,
  parentViewSessions,
  parentViewStudents,
} from '../../db/schema/parentViews';

const parentId = sql.placeholder('parentId');
const studentId = sql.placeholder('studentId');

export const getParentQueries = definePreparedQueries(database => ({
  listLinks: database
    .select({ studentId: parentLinks.studentId })
    .from(parentLinks)
    .where(eq(parentLinks.parentId, parentId))
    .orderBy(parentLinks.createdAt, sql`rowid`)
    .prepare(),
  findLink: database
    .select({ id: parentLinks.id })
    .from(parentLinks)
    .where(and(eq(parentLinks.parentId, parentId), eq(parentLinks.studentId, studentId)))
    .prepare(),
  findStudent: database
    .select()
    .from(parentViewStudents)
    .where(eq(parentViewStudents.studentId, studentId))
    .prepare(),
  findActivity: database
    .select({ dates: aggregateValues<LocalDate>(parentViewActivity.date) })
    .from(parentViewActivity)
    .where(eq(parentViewActivity.studentId, studentId))
    .prepare(),
  findNextSession: database
    .select({ startsAt: parentViewSessions.startsAt })
    .from(parentViewSessions)
    .where(
      and(eq(parentViewSessions.studentId, studentId), hasNotEnded(parentViewSessions.startsAt)),
    )
    .orderBy(parentViewSessions.startsAt)
    .prepare(),
  countReminders: database
    .select({ sentCount: count() })
    .from(reminders)
    .where(
      and(
        eq(reminders.parentId, parentId),
        eq(reminders.studentId, studentId),
        eq(reminders.studentDate, sql.placeholder('studentDate')),
      ),
    )
    .prepare(),
}));
