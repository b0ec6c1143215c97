import { addDaysToDate, countDaysBetween } from '@faseela/domain';
import { addHours, subHours } from 'date-fns';
import type { UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { getLocalDate } from '../../utils/timezone';
import { getStudentQueries } from './queries';
import { ATTENTION_REASONS, type StudentPage } from './schemas';

const PAGE_SIZE = 20;
const MIN_INACTIVE_DAY_COUNT = 5;
/** The length of the day on which summer time ends. */
const MAX_DAY_HOURS = 25;

function listNearbySessionTimes({ database, clock }: Dependencies, trainerId: string): string[] {
  const row = getStudentQueries(database).findSessionTimes.get({
    trainerId,
    fromMs: subHours(clock.now(), MAX_DAY_HOURS).getTime(),
    untilMs: addHours(clock.now(), MAX_DAY_HOURS).getTime(),
  });
  return row?.timestamps ?? [];
}

/**
 * The order is by attentionReason, then by name. `cursor` is the number of students to skip.
 * Inactive days are counted up to the trainer's date.
 */
export function listStudents(
  dependencies: Dependencies,
  trainer: UserRow,
  cursor = '0',
): StudentPage {
  const queries = getStudentQueries(dependencies.database);
  const trainerId = trainer.id;
  const now = dependencies.clock.now();
  const today = getLocalDate(now, trainer.timezone);
  const offset = Number(cursor);
  // The row beyond PAGE_SIZE shows whether another page exists.
  const rows = queries.listStudents.all({
    trainerId,
    nowMs: now.getTime(),
    latestInactiveDate: addDaysToDate(today, -MIN_INACTIVE_DAY_COUNT),
    rowCount: PAGE_SIZE + 1,
    offset,
  });
  return {
    items: rows.slice(0, PAGE_SIZE).map(row => ({
      id: row.id,
      displayName: row.displayName,
      currentWeek: row.currentWeek,
      daysFinished: row.daysFinished,
      noteStatus: row.noteStatus,
      attentionReason: ATTENTION_REASONS[row.attentionRank] ?? null,
      inactiveDayCount: Math.max(0, countDaysBetween(row.lastActiveOn, today)),
    })),
    nextCursor: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : null,
    studentCount: queries.countStudents.get({ trainerId })?.studentCount ?? 0,
    nearbySessionTimes: listNearbySessionTimes(dependencies, trainerId),
  };
}
