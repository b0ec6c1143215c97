import { addDaysToDate, type LocalDate } from '@faseela/domain';
import { and, eq, gte, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { aggregateValues } from '../../db/expressions';
import { definePreparedQueries } from '../../db/preparedQueries';
import {
  activityDates,
  dhikrCounts,
  dhikrTargets,
  duaStates,
  hadithPractices,
  practiceCompletions,
  prayerLogs,
  seerahReads,
  sunnahTaps,
} from '../../db/schema';
import type { PracticeSnapshot } from './schemas';

/** Covers the seven editable prayer days, also before Fajr and after a change of time zone. */
const RECENT_DAY_COUNT = 9;

const isOwnRow = (table: { studentId: Column }): SQL =>
  eq(table.studentId, sql.placeholder('studentId'));

const isOwnRecentRow = (table: { studentId: Column; date: Column }): SQL | undefined =>
  and(isOwnRow(table), gte(table.date, sql.placeholder('recentFromDate')));

const isCompleted = eq(practiceCompletions.completed, true);

const getSnapshotQueries = definePreparedQueries(database => ({
  activityDates: database
    .select({ values: aggregateValues<LocalDate>(activityDates.date) })
    .from(activityDates)
    .where(isOwnRow(activityDates))
    .prepare(),
  completedPracticeIds: database
    .select({ values: aggregateValues<number>(practiceCompletions.practiceItemId) })
    .from(practiceCompletions)
    .where(and(isOwnRow(practiceCompletions), isCompleted))
    .prepare(),
  recentCompletions: database
    .select({ practiceItemId: practiceCompletions.practiceItemId, date: practiceCompletions.date })
    .from(practiceCompletions)
    .where(and(isOwnRecentRow(practiceCompletions), isCompleted))
    .prepare(),
  prayerLogs: database
    .select({
      date: prayerLogs.date,
      prayer: prayerLogs.prayer,
      status: prayerLogs.status,
      intention: prayerLogs.intention,
    })
    .from(prayerLogs)
    .where(isOwnRecentRow(prayerLogs))
    .prepare(),
  dhikrCounts: database
    .select({ date: dhikrCounts.date, dhikrId: dhikrCounts.dhikrId, count: dhikrCounts.count })
    .from(dhikrCounts)
    .where(isOwnRecentRow(dhikrCounts))
    .prepare(),
  dhikrTargets: database
    .select({ dhikrId: dhikrTargets.dhikrId, target: dhikrTargets.target })
    .from(dhikrTargets)
    .where(isOwnRow(dhikrTargets))
    .prepare(),
  sunnahTaps: database
    .select({ id: sunnahTaps.id, date: sunnahTaps.date })
    .from(sunnahTaps)
    .where(isOwnRecentRow(sunnahTaps))
    .orderBy(sunnahTaps.occurredAt)
    .prepare(),
  duaStates: database
    .select({
      duaId: duaStates.duaId,
      memorizedOn: duaStates.memorizedOn,
      lastPractisedOn: duaStates.lastPractisedOn,
    })
    .from(duaStates)
    .where(isOwnRow(duaStates))
    .prepare(),
  hadithPractices: database
    .select({ weekNumber: hadithPractices.weekNumber, date: hadithPractices.date })
    .from(hadithPractices)
    .where(isOwnRow(hadithPractices))
    .prepare(),
  seerahReads: database
    .select({ weekNumber: seerahReads.weekNumber, date: seerahReads.date })
    .from(seerahReads)
    .where(isOwnRow(seerahReads))
    .prepare(),
}));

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
