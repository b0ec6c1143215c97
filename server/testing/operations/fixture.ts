import { randomUUID } from 'node:crypto';
import { REVIEW_ANSWER_COUNT } from '@faseela/domain';
import { addHours } from 'date-fns';
import type { UserRow } from '../../src/db/schema';
import { runTransaction } from '../../src/db/transaction';
import type { Dependencies } from '../../src/dependencies';
import { setDefaultJoinUrl, setSessionJoinUrl } from '../../src/features/agenda/service';
import { assignStudent } from '../../src/features/assignment/service';
import { addWeeklyTimes } from '../../src/features/availability/service';
import { createInviteCode } from '../../src/features/invites/service';
import { sendReminder } from '../../src/features/parents/service';
import { submitReview } from '../../src/features/path/reviews';
import { submitCheckIn } from '../../src/features/path/service';
import { setRecordingShared } from '../../src/features/recordings/sharing';
import { saveTrainerNote } from '../../src/features/students/service';
import { getLocalDate } from '../../src/utils/timezone';
import { createAudioFile } from '../recordingUpload';
import { seedParent, seedTrainer, seedUser } from '../seedAccounts';
import { seedParentLink } from '../seedFamily';
import { seedMaterial, seedSession, seedSlot } from '../seedSessions';
import {
  CHECK_IN_ANSWERS,
  listDayCompletions,
  rewindClock,
  seedActions,
  seedStudent,
} from '../seedStudent';
import { PRIVATE_TEXTS } from './privateTexts';
import { seedRecording } from './seedRecording';

/**
 * `student` owns the records. `otherStudent` has the same trainer, and `unlinkedParent` is linked
 * only to `otherStudent`.
 */
export const ACTOR_NAMES = [
  'anonymous',
  'student',
  'otherStudent',
  'linkedParent',
  'unlinkedParent',
  'trainer',
  'formerTrainer',
  'admin',
] as const;

export type ActorName = (typeof ACTOR_NAMES)[number];

type FixtureUsers = Record<Exclude<ActorName, 'anonymous'>, UserRow>;

export interface OperationFixture {
  dependencies: Dependencies;
  users: FixtureUsers;
  /** The default value of each path parameter, by its name in openapi.json. */
  params: Record<string, string | number>;
}

export const PRIVATE_CHECK_IN_ANSWERS = {
  ...CHECK_IN_ANSWERS,
  goal: PRIVATE_TEXTS.checkInGoal,
  difficulty: PRIVATE_TEXTS.checkInDifficulty,
};

export const PRIVATE_REVIEW_ANSWERS = Array<string>(REVIEW_ANSWER_COUNT).fill(
  PRIVATE_TEXTS.reviewAnswer,
);

const WEEKLY_TIME = { weekday: 7, startTime: '17:00' };

/** Returns 10:00 UTC on the date `dayCount` days from now, which no weekly slot overlaps. */
export function getSlotTime({ clock }: Dependencies, dayCount: number): Date {
  return addHours(`${getLocalDate(clock.now(), 'UTC')}T10:00:00Z`, dayCount * 24);
}

/** Creates a student who has closed week 1 and is on day 7 of week 2. */
function seedOwner(dependencies: Dependencies): UserRow {
  const email = `${randomUUID()}@${PRIVATE_TEXTS.emailDomain}`;
  const student = seedUser(dependencies, { email, role: 'student', displayName: 'Safiya' });
  submitCheckIn(rewindClock(dependencies, student, 13), student, PRIVATE_CHECK_IN_ANSWERS);
  submitReview(rewindClock(dependencies, student, 6), student, 1, PRIVATE_REVIEW_ANSWERS);
  const prayerDate = getLocalDate(dependencies.clock.now(), student.timezone);
  seedActions(dependencies, student, [
    ...listDayCompletions(dependencies, 2, 1),
    { type: 'prayer_status', prayerDate, prayer: 'fajr', status: 'late' },
    { type: 'prayer_intention', prayerDate, prayer: 'fajr', intention: PRIVATE_TEXTS.intention },
    { type: 'sunnah_tap' },
    { type: 'hadith_practice', weekNumber: 2 },
    { type: 'seerah_read', weekNumber: 2 },
  ]);
  return student;
}

function seedUsers(dependencies: Dependencies): FixtureUsers {
  const trainer = seedTrainer(dependencies, { acceptingStudents: false });
  const otherStudent = seedStudent(dependencies, { trainerId: trainer.id });
  const unlinkedParent = seedParent(dependencies);
  seedParentLink(dependencies, unlinkedParent, otherStudent);
  return {
    student: seedOwner(dependencies),
    otherStudent,
    linkedParent: seedParent(dependencies),
    unlinkedParent,
    trainer,
    formerTrainer: seedTrainer(dependencies, { acceptingStudents: false }),
    admin: seedTrainer(dependencies, { acceptingStudents: false, isAdmin: true }),
  };
}

/** Assigns `student` to `trainer`, who writes a note and prepares a session one week ahead. */
async function seedAssignment(
  dependencies: Dependencies,
  student: UserRow,
  trainer: UserRow,
): Promise<{ sessionId: string; materialId: string }> {
  const { materialFileName, materialContent, sessionJoinUrl, trainerNote } = PRIVATE_TEXTS;
  const assignment = { trainerId: trainer.id, studentId: student.id };
  assignStudent(dependencies, student.id, trainer.id);
  saveTrainerNote(dependencies, assignment, { status: 'steady', note: trainerNote });
  const startsAt = getSlotTime(dependencies, 7);
  const session = seedSession(dependencies, { student, trainer, startsAt });
  setSessionJoinUrl(dependencies, trainer.id, session.id, sessionJoinUrl);
  const material = await seedMaterial(dependencies, session, materialFileName, materialContent);
  return { sessionId: session.id, materialId: material.id };
}

async function seedTrainerRecords(
  dependencies: Dependencies,
  { student, trainer, formerTrainer }: FixtureUsers,
): Promise<OperationFixture['params']> {
  const pastDependencies = rewindClock(dependencies, student, 8);
  const pastSessionParams = await seedAssignment(pastDependencies, student, formerTrainer);
  const sessionParams = await seedAssignment(dependencies, student, trainer);
  setDefaultJoinUrl(dependencies, trainer.id, PRIVATE_TEXTS.defaultJoinUrl);
  seedSession(dependencies, { student, trainer, startsAt: getSlotTime(dependencies, 21) });
  addWeeklyTimes(dependencies.database, trainer.id, [WEEKLY_TIME]);
  const slotId = seedSlot(dependencies, { trainer, startsAt: getSlotTime(dependencies, 14) });
  return {
    ...sessionParams,
    ...WEEKLY_TIME,
    slotId,
    pastSessionId: pastSessionParams.sessionId,
    pastMaterialId: pastSessionParams.materialId,
  };
}

async function seedRecordings(
  dependencies: Dependencies,
  student: UserRow,
): Promise<OperationFixture['params']> {
  async function seedRecordingWithText(text: string): Promise<string> {
    const audioFile = Buffer.concat([createAudioFile(), Buffer.from(text)]);
    return (await seedRecording(dependencies, student, audioFile)).id;
  }

  const recordingId = await seedRecordingWithText(PRIVATE_TEXTS.recordingContent);
  const sharedRecordingId = await seedRecordingWithText(PRIVATE_TEXTS.sharedRecordingContent);
  setRecordingShared(dependencies, student.id, { recordingId: sharedRecordingId, isShared: true });
  return { recordingId, sharedRecordingId };
}

/**
 * Adds seven new accounts and their records, and changes no existing row, so it can run repeatedly
 * on one database. Weeks 1 and 2 must be published.
 */
export async function seedOperationFixture(dependencies: Dependencies): Promise<OperationFixture> {
  const users = runTransaction(dependencies.database, () => seedUsers(dependencies));
  const { student, linkedParent, trainer } = users;
  const params = {
    ...(await seedTrainerRecords(dependencies, users)),
    ...(await seedRecordings(dependencies, student)),
    studentId: student.id,
    trainerId: trainer.id,
    linkId: seedParentLink(dependencies, linkedParent, student),
    code: createInviteCode(dependencies, student.id).code,
  };
  sendReminder(dependencies, linkedParent, student.id, 1);
  return { dependencies, users, params };
}
