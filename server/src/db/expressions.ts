import { SESSION_DURATION_MINUTES } from '@faseela/domain';
import { minutesToMilliseconds } from 'date-fns';
import {
  and,
  eq,
  sql,
  type Column,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { enrollments, weekProgress } from './schema/path';

/** Joins an enrollment to the week_progress row of its currentWeek. */
export const isCurrentWeekProgress = and(
  eq(weekProgress.studentId, enrollments.studentId),
  eq(weekProgress.weekNumber, enrollments.currentWeek),
);

/** True until the session or slot that begins at `startsAt` ends. Takes the parameter `nowMs`. */
export function hasNotEnded(startsAt: Column): SQL {
  const durationMs = minutesToMilliseconds(SESSION_DURATION_MINUTES);
  return sql`${startsAt} > ${sql.placeholder('nowMs')} - ${durationMs}`;
}

/** One JSON array crosses from SQLite to JavaScript faster than hundreds of one-column rows. */
export function aggregateValues<Value>(expression: SQLWrapper): SQL<Value[]> {
  return sql`json_group_array(${expression})`.mapWith(
    (json: string) => JSON.parse(json) as Value[],
  );
}

/**
 * Returns the argument of `orderBy` for a prepared query that reads one page. Drizzle's `limit`
 * binds a bare parameter, for which SQLite compiles the statement again on every run.
 */
export function orderAndLimitRows(
  orderTerms: SQLWrapper[],
  rowCount: Placeholder | number,
  offset: Placeholder | number = 0,
): SQL {
  return sql`${sql.join(orderTerms, sql`, `)} limit cast(${rowCount} as integer) offset ${offset}`;
}
