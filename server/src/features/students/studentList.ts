import { SESSION_DURATION_MINUTES } from '@faseela/domain';
import { addHours, subHours, subMinutes } from 'date-fns';
import { and, between, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import { definePreparedQueries } from '../../db/preparedQueries';
import {
  activityDates,
  enrollments,
  sessions,
  trainerNotes,
  users,
  weeklyReviews,
  weekProgress,
  type UserRow,
} from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { getLocalDate } from '../../utils/timezone';
import { ATTENTION_REASONS, type StudentPage, type StudentSummary } from './schemas';

const PAGE_SIZE = 20;
const MIN_INACTIVE_DAY_COUNT = 5;
/** The length of the day on which summer time ends. */
const MAX_DAY_HOURS = 25;
/** A cursor is `<needsAttention>.<position>` of the last row of the previous page. */
const FIRST_CURSOR = '1.0';

const trainerId = sql.placeholder('trainerId');
const position = sql<number>`${enrollments}.rowid`;

const inactiveDayCount = sql<number>`max(0, julianday(${sql.placeholder('today')}) - julianday(coalesce(
  (select max(${activityDates.date}) from ${activityDates}
    where ${activityDates.studentId} = ${enrollments.studentId}),
  ${enrollments.startDate})))`;

const attentionReason = sql<StudentSummary['attentionReason']>`case
  when exists (select 1 from ${weeklyReviews}
    where ${weeklyReviews.studentId} = ${enrollments.studentId}
      and ${weeklyReviews.readAt} is null) then 'unread_review'
  when ${enrollments.status} = 'completed' then null
  when ${inactiveDayCount} >= ${MIN_INACTIVE_DAY_COUNT} then 'inactive'
  when not exists (select 1 from ${sessions}
    where ${sessions.studentId} = ${enrollments.studentId}
      and ${sessions.startsAt} > ${sql.placeholder('latestEndedStart')}
      and ${sessions.cancelledAt} is null) then 'not_booked'
  end`;

// `position` is the order of the enrollments_trainer index, so the scan stops once a page is full.
// Without the cast SQLite compiles the statement again each time that the limit is bound.
const pagePositions = sql`(select ${position} from ${enrollments}
  where ${enrollments.trainerId} = ${trainerId}
    and ${position} > ${sql.placeholder('afterPosition')}
    and (${attentionReason} is not null) = ${sql.placeholder('needsAttention')}
  order by ${position}
  limit cast(${sql.placeholder('rowCount')} as integer))`;

const getListQueries = definePreparedQueries(database => ({
  listStudents: database
    .select({
      position,
      id: enrollments.studentId,
      displayName: users.displayName,
      currentWeek: enrollments.currentWeek,
      daysFinished: weekProgress.daysFinished,
      noteStatus: trainerNotes.status,
      attentionReason,
      inactiveDayCount,
    })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .leftJoin(
      weekProgress,
      and(
        eq(weekProgress.studentId, enrollments.studentId),
        eq(weekProgress.weekNumber, enrollments.currentWeek),
        isNull(weekProgress.closedAt),
      ),
    )
    .leftJoin(trainerNotes, eq(trainerNotes.studentId, enrollments.studentId))
    .where(inArray(position, pagePositions))
    .orderBy(position)
    .prepare(),
  countStudents: database
    .select({ studentCount: count() })
    .from(enrollments)
    .where(eq(enrollments.trainerId, trainerId))
    .prepare(),
  listSessionTimes: database
    .select({ startsAt: sessions.startsAt })
    .from(sessions)
    .where(
      and(
        eq(sessions.trainerId, trainerId),
        between(sessions.startsAt, sql.placeholder('fromTime'), sql.placeholder('toTime')),
        isNull(sessions.cancelledAt),
      ),
    )
    .prepare(),
}));

const nameCollator = new Intl.Collator('en');

function getAttentionRank({ attentionReason }: StudentSummary): number {
  return attentionReason ? ATTENTION_REASONS.indexOf(attentionReason) : ATTENTION_REASONS.length;
}

function compareStudents(first: StudentSummary, second: StudentSummary): number {
  return (
    getAttentionRank(first) - getAttentionRank(second) ||
    nameCollator.compare(first.displayName, second.displayName)
  );
}

/**
 * Across pages, every student with an attentionReason precedes every student without one. Within a
 * page the order is by reason, then by name. Inactive days are counted up to the trainer's date.
 */
export function listStudents(
  { database, clock }: Dependencies,
  trainer: UserRow,
  cursor = FIRST_CURSOR,
): StudentPage {
  const queries = getListQueries(database);
  const now = clock.now();
  const parameters = {
    trainerId: trainer.id,
    today: getLocalDate(now, trainer.timezone),
    latestEndedStart: subMinutes(now, SESSION_DURATION_MINUTES).getTime(),
    fromTime: subHours(now, MAX_DAY_HOURS).getTime(),
    toTime: addHours(now, MAX_DAY_HOURS).getTime(),
  };

  const [needsAttention, afterPosition] = cursor.split('.').map(Number);
  const rows = queries.listStudents.all({
    ...parameters,
    needsAttention,
    afterPosition,
    rowCount: PAGE_SIZE + 1,
  });
  if (needsAttention && rows.length <= PAGE_SIZE) {
    const rowCount = PAGE_SIZE + 1 - rows.length;
    rows.push(
      ...queries.listStudents.all({ ...parameters, needsAttention: 0, afterPosition: 0, rowCount }),
    );
  }

  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows
      .slice(0, PAGE_SIZE)
      .map(({ position: _position, ...student }) => student)
      .sort(compareStudents),
    nextCursor: lastRow ? `${lastRow.attentionReason ? 1 : 0}.${lastRow.position}` : null,
    studentCount: queries.countStudents.get(parameters)?.studentCount ?? 0,
    nearbySessionTimes: queries.listSessionTimes
      .all(parameters)
      .map(session => session.startsAt.toISOString()),
  };
}
