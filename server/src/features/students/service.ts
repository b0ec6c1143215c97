import { calculateOverallPercent, calculateStreak } from '@faseela/domain';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import {
  checkIns,
  enrollments,
  trainerNotes,
  users,
  weeklyReviews,
  type UserRow,
} from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getLocalDate } from '../../utils/timezone';
import { getPathQueries } from '../path/queries';
import { listScheduledSessions } from '../sessions/service';
import { listActivityDates } from '../sync/snapshot';
import type { StudentDetail, TrainerNoteInput } from './schemas';

interface Assignment {
  trainerId: string;
  studentId: string;
}

type AssignedStudent = Pick<UserRow, 'id' | 'displayName' | 'timezone'> &
  Pick<StudentDetail, 'startDate' | 'currentWeek' | 'checkInAnswers'>;

/** Throws `not_found` unless the student is assigned to the trainer. */
function getAssignedStudent(
  database: Database,
  { trainerId, studentId }: Assignment,
): AssignedStudent {
  const student = database
    .select({
      id: users.id,
      displayName: users.displayName,
      timezone: users.timezone,
      startDate: enrollments.startDate,
      currentWeek: enrollments.currentWeek,
      checkInAnswers: checkIns.answers,
    })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .innerJoin(checkIns, eq(checkIns.studentId, enrollments.studentId))
    .where(and(eq(enrollments.studentId, studentId), eq(enrollments.trainerId, trainerId)))
    .get();
  if (!student) {
    throw new ApiError('not_found', `studentId ${studentId} is not assigned to this trainer`);
  }
  return student;
}

function listStudentReviews(database: Database, studentId: string): StudentDetail['reviews'] {
  const rows = database
    .select()
    .from(weeklyReviews)
    .where(eq(weeklyReviews.studentId, studentId))
    .orderBy(desc(weeklyReviews.weekNumber))
    .all();
  return rows.map(review => ({
    weekNumber: review.weekNumber,
    answers: review.answers,
    submittedAt: review.submittedAt.toISOString(),
    isRead: review.readAt !== null,
  }));
}

function findTrainerNote(database: Database, studentId: string): StudentDetail['trainerNote'] {
  const row = database
    .select()
    .from(trainerNotes)
    .where(eq(trainerNotes.studentId, studentId))
    .get();
  return row
    ? { status: row.status, note: row.note, updatedAt: row.updatedAt.toISOString() }
    : null;
}

export function getStudentDetail(
  dependencies: Dependencies,
  assignment: Assignment,
): StudentDetail {
  const { database, clock } = dependencies;
  const { timezone, ...student } = getAssignedStudent(database, assignment);
  const openedWeeks = getPathQueries(database).listOpenedWeeks.all({ studentId: student.id });
  const closedWeekCount = openedWeeks.filter(week => week.closedAt).length;
  const openWeek = openedWeeks.find(week => !week.closedAt);
  const today = getLocalDate(clock.now(), timezone);
  const [nextSession] = listScheduledSessions(dependencies, student.id);
  return {
    ...student,
    daysFinished: openWeek?.daysFinished ?? null,
    overallPercent: calculateOverallPercent(closedWeekCount, openWeek?.daysFinished ?? 0),
    streak: calculateStreak(listActivityDates(database, student.id), today),
    nextSessionAt: nextSession?.startsAt.toISOString() ?? null,
    reviews: listStudentReviews(database, student.id),
    trainerNote: findTrainerNote(database, student.id),
  };
}

export function saveTrainerNote(
  dependencies: Dependencies,
  assignment: Assignment,
  input: TrainerNoteInput,
): StudentDetail {
  const { database, clock } = dependencies;
  return runTransaction(database, () => {
    getAssignedStudent(database, assignment);
    const row = { ...assignment, ...input, updatedAt: clock.now() };
    database
      .insert(trainerNotes)
      .values(row)
      .onConflictDoUpdate({ target: trainerNotes.studentId, set: row })
      .run();
    return getStudentDetail(dependencies, assignment);
  });
}

/** Idempotent: readAt keeps the time of the first call. */
export function markReviewRead(
  dependencies: Dependencies,
  assignment: Assignment,
  weekNumber: number,
): StudentDetail {
  const { database, clock } = dependencies;
  return runTransaction(database, () => {
    const student = getAssignedStudent(database, assignment);
    const isWeekReview = and(
      eq(weeklyReviews.studentId, student.id),
      eq(weeklyReviews.weekNumber, weekNumber),
    );
    const review = database.select().from(weeklyReviews).where(isWeekReview).get();
    if (!review) {
      throw new ApiError('not_found', `weekNumber ${weekNumber} has no review`);
    }
    database
      .update(weeklyReviews)
      .set({ readAt: review.readAt ?? clock.now() })
      .where(isWeekReview)
      .run();
    return getStudentDetail(dependencies, assignment);
  });
}
