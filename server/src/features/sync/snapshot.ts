import { addDaysToDate, type LocalDate } from '@faseela/domain';
import type { Database } from '../../db/database';
import type { PracticeSnapshot } from './schemas';
import { getSnapshotQueries } from './snapshotQueries';

/** Covers the seven editable prayer days, also before Fajr and after a change of time zone. */
const RECENT_DAY_COUNT = 9;

export function listActivityDates(database: Database, studentId: string): LocalDate[] {
  return getSnapshotQueries(database).activityDates.get({ studentId })?.values ?? [];
}

export function readSnapshot(
  database: Database,
  studentId: string,
  today: LocalDate,
): PracticeSnapshot {
  const queries = getSnapshotQueries(database);
  const recentFromDate = addDaysToDate(today, 1 - RECENT_DAY_COUNT);
  const parameters = { studentId, recentFromDate };
  return {
    activityDates: listActivityDates(database, studentId),
    completedPracticeIds: queries.completedPracticeIds.get(parameters)?.values ?? [],
    recentFromDate,
    recentCompletions: queries.recentCompletions.all(parameters),
    prayerLogs: queries.prayerLogs.all(parameters),
    dhikrCounts: queries.dhikrCounts.all(parameters),
    dhikrTargets: queries.dhikrTargets.all(parameters),
    sunnahTaps: queries.sunnahTaps.all(parameters),
    duaStates: queries.duaStates.all(parameters),
    hadithPractices: queries.hadithPractices.all(parameters),
    seerahReads: queries.seerahReads.all(parameters),
  };
}
