import {
  addDaysToDate,
  countDaysBetween,
  EDITABLE_PRAYER_DAY_COUNT,
  type LocalDate,
} from '@faseela/domain';
import type { Database } from '../../db/database';
import { getActionQueries } from './actionQueries';
import type { PracticeAction, RejectionReason } from './schemas';

export type ReceivedAction = PracticeAction & {
  studentId: string;
  /** occurredAt in epoch milliseconds, clamped to the server's time. */
  occurredAtMs: number;
};

function findCompletionRejection(
  database: Database,
  action: ReceivedAction,
): RejectionReason | null {
  const queries = getActionQueries(database);
  const practiceItem = queries.findPracticeItem.get(action);
  if (!practiceItem) {
    return 'unknown_item';
  }
  const week = queries.findOpenedWeek.get({ ...action, ...practiceItem });
  if (!week) {
    return 'week_locked';
  }
  return week.closedAt && action.occurredAtMs >= week.closedAt.getTime() ? 'week_closed' : null;
}

/** Returns null when `action` may be applied. `today` is in the device's time zone. */
export function findRejectionReason(
  database: Database,
  action: ReceivedAction,
  today: LocalDate,
): RejectionReason | null {
  if (action.localDate > addDaysToDate(today, 1)) {
    return 'date_in_future';
  }
  const queries = getActionQueries(database);
  switch (action.type) {
    case 'practice_completion':
      return findCompletionRejection(database, action);
    case 'prayer_status':
    case 'prayer_intention': {
      // Before Fajr the app's seven days end on the previous date, so the bound is inclusive.
      const ageInDays = countDaysBetween(action.prayerDate, action.localDate);
      return ageInDays >= 0 && ageInDays <= EDITABLE_PRAYER_DAY_COUNT
        ? null
        : 'prayer_date_out_of_range';
    }
    case 'dhikr_tap':
    case 'dhikr_undo':
    case 'dhikr_target':
      return queries.findDhikr.get(action) ? null : 'unknown_item';
    case 'dua_practice':
    case 'dua_memorized':
      return queries.findDua.get(action) ? null : 'unknown_item';
    case 'hadith_practice':
    case 'seerah_read':
      return queries.findOpenedWeek.get(action) ? null : 'week_locked';
    case 'sunnah_tap':
    case 'sunnah_undo':
      return null;
  }
}

const QUERY_NAME_BY_ACTION_TYPE = {
  practice_completion: 'upsertCompletion',
  prayer_status: 'upsertPrayerStatus',
  prayer_intention: 'upsertPrayerIntention',
  dhikr_tap: 'incrementDhikrCount',
  dhikr_undo: 'decrementDhikrCount',
  dhikr_target: 'upsertDhikrTarget',
  sunnah_tap: 'insertSunnahTap',
  sunnah_undo: 'deleteSunnahTap',
  dua_practice: 'upsertDuaPractice',
  dua_memorized: 'upsertDuaMemorized',
  hadith_practice: 'upsertHadithPractice',
  seerah_read: 'upsertSeerahRead',
} as const satisfies Record<PracticeAction['type'], string>;

/** SQLite cannot bind a boolean, so the two boolean fields are converted to their stored form. */
function getQueryParameters(action: ReceivedAction): Record<string, unknown> {
  if (action.type === 'practice_completion') {
    return { ...action, completed: Number(action.completed) };
  }
  if (action.type === 'dua_memorized') {
    return { ...action, memorizedOn: action.memorized ? action.localDate : null };
  }
  return action;
}

export function applyAction(database: Database, action: ReceivedAction): void {
  const queries = getActionQueries(database);
  queries[QUERY_NAME_BY_ACTION_TYPE[action.type]].run(getQueryParameters(action));
}
