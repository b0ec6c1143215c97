import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import { eq } from 'drizzle-orm';
import { checkIns, enrollments, weekProgress, type UserRow } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getLocalDate } from '../../utils/timezone';
import { createSortName } from '../account/service';
import {
  findLeastLoadedTrainerId,
  notifyTrainerOfAssignment,
  setEnrollmentTrainer,
} from '../assignment/service';
import { getContentVersion } from '../content/contentVersion';
import { getPathQueries } from './queries';
import type { CheckInAnswers, Path, WeekProgress } from './schemas';

function readPath({ database }: Dependencies, studentId: string): Path {
  const queries = getPathQueries(database);
  const enrollment = queries.findEnrollment.get({ studentId });
  if (!enrollment) {
    throw new ApiError(
      'check_in_required',
      `studentId ${studentId} has not submitted the check-in`,
    );
  }

  const openedWeeks = queries.listOpenedWeeks.all({ studentId });
  const weeks = Array.from({ length: PROGRAMME_WEEK_COUNT }, (_, weekIndex): WeekProgress => {
    const weekNumber = weekIndex + 1;
    const week = openedWeeks[weekIndex];
    return week
      ? {
          weekNumber,
          state: week.closedAt ? 'closed' : 'open',
          openedOn: week.openedOn,
          daysFinished: week.daysFinished,
        }
      : { weekNumber, state: 'locked', openedOn: null, daysFinished: 0 };
  });
  return { ...enrollment, contentVersion: getContentVersion(database), weeks };
}

function openWeek({ database, clock }: Dependencies, student: UserRow, weekNumber: number): void {
  const openedOn = getLocalDate(clock.now(), student.timezone);
  runTransaction(database, () => {
    database.insert(weekProgress).values({ studentId: student.id, weekNumber, openedOn }).run();
    database
      .update(enrollments)
      .set({ currentWeek: weekNumber })
      .where(eq(enrollments.studentId, student.id))
      .run();
  });
}

/**
 * Also opens the next week when the current one is closed and the next is published. A week opens
 * on this read, and not on publication, so that its day 1 is a date on which the app was opened.
 */
export function loadPath(dependencies: Dependencies, student: UserRow): Path {
  const path = readPath(dependencies, student.id);
  const weekNumber = path.currentWeek + 1;
  const isWaiting = path.weeks[path.currentWeek - 1]?.state === 'closed';
  if (isWaiting && getPathQueries(dependencies.database).findWeek.get({ weekNumber })?.published) {
    openWeek(dependencies, student, weekNumber);
    return readPath(dependencies, student.id);
  }
  return path;
}

/** Idempotent: a repeated submission keeps the first answers. */
export function submitCheckIn(
  dependencies: Dependencies,
  student: UserRow,
  answers: CheckInAnswers,
): Path {
  const { database, clock } = dependencies;
  const studentId = student.id;
  runTransaction(database, () => {
    const insertion = database
      .insert(checkIns)
      .values({ studentId, answers, submittedAt: clock.now() })
      .onConflictDoNothing()
      .run();
    if (insertion.changes === 0) {
      return;
    }
    database
      .insert(enrollments)
      .values({
        studentId,
        startDate: getLocalDate(clock.now(), student.timezone),
        currentWeek: 1,
        status: 'active',
        sortName: createSortName(student.displayName),
      })
      .run();
    setEnrollmentTrainer(database, studentId, findLeastLoadedTrainerId(database));
    notifyTrainerOfAssignment(dependencies, studentId);
    openWeek(dependencies, student, 1);
  });
  return loadPath(dependencies, student);
}
