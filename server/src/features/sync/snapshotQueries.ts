import type { LocalDate } from '@faseela/domain';
import { and, eq, gte, sql, type Column, type SQL } from 'drizzle-orm';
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

const isOwnRow = (table: { studentId: Column }): SQL =>
  eq(table.studentId, sql.placeholder('studentId'));

const isOwnRecentRow = (table: { studentId: Column; date: Column }): SQL | undefined =>
  and(isOwnRow(table), gte(table.date, sql.placeholder('recentFromDate')));

const isCompleted = eq(practiceCompletions.completed, true);

export const getSnapshotQueries = definePreparedQueries(database => ({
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
