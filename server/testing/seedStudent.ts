import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { DAY_INDEXES, DAYS_PER_WEEK } from '@faseela/domain';
import { subDays } from 'date-fns';
import { eq, lte } from 'drizzle-orm';
import { notifications, weeks, type UserRow } from '../src/db/schema';
import { runTransaction } from '../src/db/transaction';
import type { Dependencies } from '../src/dependencies';
import { setEnrollmentTrainer } from '../src/features/assignment/service';
import { renewContentVersion } from '../src/features/content/contentVersion';
import { listWeekPractices } from '../src/features/content/service';
import { submitReview } from '../src/features/path/reviews';
import type { CheckInAnswers } from '../src/features/path/schemas';
import { submitCheckIn } from '../src/features/path/service';
import type { PracticeAction } from '../src/features/sync/schemas';
import { syncActions } from '../src/features/sync/service';
import { getLocalDate } from '../src/utils/timezone';
import { seedUser, type UserSeed } from './seedAccounts';
import { createTestClock } from './testClock';

export const CHECK_IN_ANSWERS: CheckInAnswers = {
  ageGroup: '13_to_14',
  prayersPerDay: 'one_or_two',
  arabicReading: 'slowly',
  surahsKnown: 'one_to_three',
  duaHabit: 'sometimes',
  bestTime: 'evening',
  goal: 'To pray without anyone having to remind me.',
  difficulty: 'Waking up for Fajr on school days.',
};

export const REVIEW_ANSWERS = [
  'I read the surah every evening, and it started to feel familiar.',
  'I kept forgetting after school, when I was tired and on my phone.',
  'I will put my phone in the kitchen until I have done my practice.',
];

export interface StudentSeed extends UserSeed {
  /** Overrides the check-in's assignment. */
  trainerId?: string | null;
  /** Each closed week has seven finished days and a review. */
  closedWeekCount?: number;
  /** Today's day in the open week. */
  dayIndex?: number;
  /** The number of days of the open week that are finished, counted from day 1. */
  finishedDayCount?: number;
}

type WithoutEnvelope<Action> = Action extends unknown
  ? Omit<Action, 'clientId' | 'localDate' | 'occurredAt'>
  : never;

export type ActionPayload = WithoutEnvelope<PracticeAction>;

/** Publishes weeks 1 to `lastWeekNumber` and makes the later weeks drafts. */
export function setPublishedWeeks({ database }: Dependencies, lastWeekNumber: number): void {
  database
    .update(weeks)
    .set({ published: lte(weeks.number, lastWeekNumber) })
    .run();
  renewContentVersion(database);
}

/** Returns `dependencies` with a clock that is `dayCount` of the student's days behind. */
export function rewindClock(
  dependencies: Dependencies,
  student: UserRow,
  dayCount: number,
): Dependencies {
  return {
    ...dependencies,
    clock: createTestClock(
      subDays(dependencies.clock.now(), dayCount, { in: tz(student.timezone) }),
    ),
  };
}

/** Syncs `payloads` as actions that occur at the clock's time. */
export function seedActions(
  dependencies: Dependencies,
  student: UserRow,
  payloads: ActionPayload[],
): void {
  const now = dependencies.clock.now();
  const envelope = {
    localDate: getLocalDate(now, student.timezone),
    occurredAt: now.toISOString(),
  };
  const actions = payloads.map(payload => ({ ...payload, ...envelope, clientId: randomUUID() }));
  syncActions(dependencies, student, { timezone: student.timezone, actions });
}

/** Returns the completions of the required practices of one day. */
export function listDayCompletions(
  { database }: Dependencies,
  weekNumber: number,
  dayIndex: number,
): ActionPayload[] {
  return listWeekPractices(database, weekNumber)
    .filter(practice => practice.dayIndex === dayIndex && practice.required)
    .map(practice => ({
      type: 'practice_completion',
      practiceItemId: practice.id,
      completed: true,
    }));
}

/** Creates a checked-in student by replaying past actions, and deletes their notifications. */
export function seedStudent(dependencies: Dependencies, seed: StudentSeed = {}): UserRow {
  const { trainerId, closedWeekCount = 0, dayIndex = 1, finishedDayCount = 0, ...userSeed } = seed;
  const student = seedUser(dependencies, { role: 'student', displayName: 'Amina', ...userSeed });
  const openWeekNumber = closedWeekCount + 1;

  function rewindToDay(weekNumber: number, pastDayIndex: number): Dependencies {
    const dayCount = (openWeekNumber - weekNumber) * DAYS_PER_WEEK + dayIndex - pastDayIndex;
    return rewindClock(dependencies, student, Math.max(dayCount, 0));
  }

  function finishDays(weekNumber: number, dayCount: number): void {
    for (const finishedDayIndex of DAY_INDEXES.slice(0, dayCount)) {
      seedActions(
        rewindToDay(weekNumber, finishedDayIndex),
        student,
        listDayCompletions(dependencies, weekNumber, finishedDayIndex),
      );
    }
  }

  runTransaction(dependencies.database, () => {
    submitCheckIn(rewindToDay(1, 1), student, CHECK_IN_ANSWERS);
    if (trainerId !== undefined) {
      setEnrollmentTrainer(dependencies.database, student.id, trainerId);
    }
    for (let weekNumber = 1; weekNumber <= closedWeekCount; weekNumber += 1) {
      finishDays(weekNumber, DAYS_PER_WEEK);
      submitReview(rewindToDay(weekNumber + 1, 1), student, weekNumber, REVIEW_ANSWERS);
    }
    finishDays(openWeekNumber, finishedDayCount);
    dependencies.database.delete(notifications).where(eq(notifications.senderId, student.id)).run();
  });
  return student;
}
