import { and, eq, not, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { definePreparedQueries } from '../../db/preparedQueries';
import {
  adhkar,
  dhikrCounts,
  dhikrTargets,
  duas,
  duaStates,
  hadithPractices,
  practiceCompletions,
  practiceItems,
  prayerLogs,
  seerahReads,
  sunnahTaps,
  weekProgress,
} from '../../db/schema';

const bindParameter = (name: string): SQL => sql`${sql.placeholder(name)}`;

const studentId = bindParameter('studentId');
const clientId = bindParameter('clientId');
const date = bindParameter('localDate');
const occurredAt = bindParameter('occurredAtMs');
const weekNumber = bindParameter('weekNumber');
const practiceItemId = bindParameter('practiceItemId');
const completed = bindParameter('completed');
const status = bindParameter('status');
const intention = bindParameter('intention');
const dhikrId = bindParameter('dhikrId');
const target = bindParameter('target');
const duaId = bindParameter('duaId');
const memorizedOn = bindParameter('memorizedOn');

const prayerKey = { studentId, date: bindParameter('prayerDate'), prayer: bindParameter('prayer') };
const prayerKeyColumns = [prayerLogs.studentId, prayerLogs.date, prayerLogs.prayer];
const duaKeyColumns = [duaStates.studentId, duaStates.duaId];

/** The later occurredAt wins; at equal times the action that arrives later wins. */
const isLatestWrite = (storedOccurredAt: Column): SQL => sql`${occurredAt} >= ${storedOccurredAt}`;

const getLaterDate = (storedDate: Column): SQL => sql`max(coalesce(${storedDate}, ''), ${date})`;

const prepareWeeklyEntryUpsert = (database: Database, table: typeof hadithPractices) =>
  database
    .insert(table)
    .values({ studentId, weekNumber, date })
    .onConflictDoUpdate({
      target: [table.studentId, table.weekNumber],
      set: { date: getLaterDate(table.date) },
    })
    .prepare();

/** Each statement takes its parameters by name from a ReceivedAction. */
export const getActionQueries = definePreparedQueries(database => ({
  findPracticeItem: database
    .select({ weekNumber: practiceItems.weekNumber })
    .from(practiceItems)
    .where(eq(practiceItems.id, practiceItemId))
    .prepare(),
  findOpenedWeek: database
    .select({ closedAt: weekProgress.closedAt })
    .from(weekProgress)
    .where(and(eq(weekProgress.studentId, studentId), eq(weekProgress.weekNumber, weekNumber)))
    .prepare(),
  findDhikr: database
    .select({ id: adhkar.id })
    .from(adhkar)
    .where(eq(adhkar.id, dhikrId))
    .prepare(),
  findDua: database.select({ id: duas.id }).from(duas).where(eq(duas.id, duaId)).prepare(),

  upsertCompletion: database
    .insert(practiceCompletions)
    .values({ studentId, practiceItemId, completed, date, occurredAt })
    .onConflictDoUpdate({
      target: [practiceCompletions.studentId, practiceCompletions.practiceItemId],
      set: { completed, date, occurredAt },
      setWhere: isLatestWrite(practiceCompletions.occurredAt),
    })
    .prepare(),
  upsertPrayerStatus: database
    .insert(prayerLogs)
    .values({ ...prayerKey, status, statusOccurredAt: occurredAt })
    .onConflictDoUpdate({
      target: prayerKeyColumns,
      set: { status, statusOccurredAt: occurredAt },
      setWhere: isLatestWrite(prayerLogs.statusOccurredAt),
    })
    .prepare(),
  upsertPrayerIntention: database
    .insert(prayerLogs)
    .values({ ...prayerKey, intention, intentionOccurredAt: occurredAt })
    .onConflictDoUpdate({
      target: prayerKeyColumns,
      set: { intention, intentionOccurredAt: occurredAt },
      setWhere: isLatestWrite(prayerLogs.intentionOccurredAt),
    })
    .prepare(),
  incrementDhikrCount: database
    .insert(dhikrCounts)
    .values({ studentId, date, dhikrId, count: 1 })
    .onConflictDoUpdate({
      target: [dhikrCounts.studentId, dhikrCounts.date, dhikrCounts.dhikrId],
      set: { count: sql`${dhikrCounts.count} + 1` },
      setWhere: not(dhikrCounts.isFinal),
    })
    .prepare(),
  decrementDhikrCount: database
    .update(dhikrCounts)
    .set({ count: sql`max(${dhikrCounts.count} - 1, 0)` })
    .where(
      and(
        eq(dhikrCounts.studentId, studentId),
        eq(dhikrCounts.date, date),
        eq(dhikrCounts.dhikrId, dhikrId),
        not(dhikrCounts.isFinal),
      ),
    )
    .prepare(),
  upsertDhikrTarget: database
    .insert(dhikrTargets)
    .values({ studentId, dhikrId, target, occurredAt })
    .onConflictDoUpdate({
      target: [dhikrTargets.studentId, dhikrTargets.dhikrId],
      set: { target, occurredAt },
      setWhere: isLatestWrite(dhikrTargets.occurredAt),
    })
    .prepare(),
  insertSunnahTap: database
    .insert(sunnahTaps)
    .values({ studentId, id: clientId, date, occurredAt })
    .prepare(),
  deleteSunnahTap: database
    .delete(sunnahTaps)
    .where(and(eq(sunnahTaps.studentId, studentId), eq(sunnahTaps.id, bindParameter('tapId'))))
    .prepare(),
  upsertDuaPractice: database
    .insert(duaStates)
    .values({ studentId, duaId, lastPractisedOn: date })
    .onConflictDoUpdate({
      target: duaKeyColumns,
      set: { lastPractisedOn: getLaterDate(duaStates.lastPractisedOn) },
    })
    .prepare(),
  upsertDuaMemorized: database
    .insert(duaStates)
    .values({ studentId, duaId, memorizedOn, memorizedOccurredAt: occurredAt })
    .onConflictDoUpdate({
      target: duaKeyColumns,
      set: { memorizedOn, memorizedOccurredAt: occurredAt },
      setWhere: isLatestWrite(duaStates.memorizedOccurredAt),
    })
    .prepare(),
  upsertHadithPractice: prepareWeeklyEntryUpsert(database, hadithPractices),
  upsertSeerahRead: prepareWeeklyEntryUpsert(database, seerahReads),
}));
