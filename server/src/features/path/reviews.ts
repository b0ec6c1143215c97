import { isDeepStrictEqual } from 'node:util';
import { canSubmitReview, getReviewDate, PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { enrollments, weeklyReviews, weekProgress, type UserRow } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getLocalDate } from '../../utils/timezone';
import { findAssignedTrainer, updateActiveStudentCount } from '../assignment/service';
import { listLinkedParentIds } from '../invites/parentLinks';
import { sendNotification } from '../notifications/service';
import type { Path, WeeklyReview } from './schemas';
import { loadPath } from './service';

export function listReviews(database: Database, studentId: string): WeeklyReview[] {
  const rows = database
    .select()
    .from(weeklyReviews)
    .where(eq(weeklyReviews.studentId, studentId))
    .orderBy(weeklyReviews.weekNumber)
    .all();
  return rows.map(({ weekNumber, answers, submittedAt }) => ({
    weekNumber,
    answers,
    submittedAt: submittedAt.toISOString(),
  }));
}

function closeWeek({ database, clock }: Dependencies, student: UserRow, weekNumber: number): void {
  const isStudentWeek = and(
    eq(weekProgress.studentId, student.id),
    eq(weekProgress.weekNumber, weekNumber),
  );
  const week = database.select().from(weekProgress).where(isStudentWeek).get();
  if (!week) {
    throw new ApiError('review_not_open', `weekNumber ${weekNumber} is locked`);
  }
  if (!canSubmitReview(week, getLocalDate(clock.now(), student.timezone))) {
    throw new ApiError(
      'review_not_open',
      `The review of weekNumber ${weekNumber} opens on ${getReviewDate(week.openedOn)}`,
    );
  }

  database.update(weekProgress).set({ closedAt: clock.now() }).where(isStudentWeek).run();
  if (weekNumber === PROGRAMME_WEEK_COUNT) {
    database
      .update(enrollments)
      .set({ status: 'completed' })
      .where(eq(enrollments.studentId, student.id))
      .run();
    updateActiveStudentCount(database, findAssignedTrainer(database, student.id)?.id);
  }
}

function sendReviewNotifications(
  dependencies: Dependencies,
  { id: studentId, displayName: studentName }: UserRow,
  weekNumber: number,
): void {
  const trainer = findAssignedTrainer(dependencies.database, studentId);
  if (trainer) {
    sendNotification(dependencies, {
      userId: trainer.id,
      senderId: studentId,
      content: { type: 'review_submitted', studentId, studentName, weekNumber },
    });
  }
  for (const parentId of listLinkedParentIds(dependencies.database, studentId)) {
    sendNotification(dependencies, {
      userId: parentId,
      senderId: studentId,
      content: { type: 'week_closed', studentName, weekNumber },
    });
  }
}

/** Idempotent for the same `answers`. Different answers are refused, not silently discarded. */
export function submitReview(
  dependencies: Dependencies,
  student: UserRow,
  weekNumber: number,
  answers: string[],
): Path {
  const { database, clock } = dependencies;
  return runTransaction(database, () => {
    const storedReview = listReviews(database, student.id).find(
      review => review.weekNumber === weekNumber,
    );
    if (!storedReview) {
      closeWeek(dependencies, student, weekNumber);
      database
        .insert(weeklyReviews)
        .values({ studentId: student.id, weekNumber, answers, submittedAt: clock.now() })
        .run();
      sendReviewNotifications(dependencies, student, weekNumber);
    } else if (!isDeepStrictEqual(storedReview.answers, answers)) {
      throw new ApiError(
        'review_already_submitted',
        `weekNumber ${weekNumber} has a review with different answers`,
      );
    }
    return loadPath(dependencies, student);
  });
}
