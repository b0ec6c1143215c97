import { randomUUID } from 'node:crypto';
import { calculateStreak, MAX_REMINDERS_PER_DAY, type LocalDate } from '@faseela/domain';
import type { UserRow } from '../../db/schema';
import { reminders } from '../../db/schema/parents';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getLocalDate } from '../../utils/timezone';
import { sendNotification } from '../notifications/service';
import { getParentQueries } from './queries';
import type { LinkedStudent, ParentView } from './schemas';

/** `studentDate` is today in the student's time zone. The caller has checked the parent link. */
export function loadParentView(
  { database, clock }: Dependencies,
  studentId: string,
): { parentView: ParentView; studentDate: LocalDate } {
  const queries = getParentQueries(database);
  const student = queries.findStudent.get({ studentId });
  if (!student) {
    throw new ApiError('check_in_required', `studentId ${studentId} has no enrollment`);
  }
  const now = clock.now();
  const studentDate = getLocalDate(now, student.timezone);
  const activityDates = queries.findActivity.get({ studentId })?.dates ?? [];
  const nextSession = queries.findNextSession.get({ studentId, nowMs: now.getTime() });
  return {
    studentDate,
    parentView: {
      studentId,
      displayName: student.displayName,
      currentWeek: student.currentWeek,
      overallPercent: student.overallPercent,
      status: student.status,
      streak: calculateStreak(activityDates, studentDate),
      nextSessionAt: nextSession?.startsAt.toISOString() ?? null,
    },
  };
}

function countRemainingReminders(
  { database }: Dependencies,
  dailyKey: { parentId: string; studentId: string; studentDate: LocalDate },
): number {
  const sentCount = getParentQueries(database).countReminders.get(dailyKey)?.sentCount ?? 0;
  return MAX_REMINDERS_PER_DAY - sentCount;
}

/** The caller has checked that `studentId` is linked to `parentId`. */
export function loadLinkedStudent(
  dependencies: Dependencies,
  parentId: string,
  studentId: string,
): LinkedStudent {
  const { parentView, studentDate } = loadParentView(dependencies, studentId);
  const dailyKey = { parentId, studentId, studentDate };
  return { ...parentView, remainingReminderCount: countRemainingReminders(dependencies, dailyKey) };
}

export function listLinkedStudents(dependencies: Dependencies, parentId: string): LinkedStudent[] {
  const links = getParentQueries(dependencies.database).listLinks.all({ parentId });
  return links.map(link => loadLinkedStudent(dependencies, parentId, link.studentId));
}

export function sendReminder(
  dependencies: Dependencies,
  parent: UserRow,
  studentId: string,
  presetId: number,
): LinkedStudent {
  const { database, clock } = dependencies;
  const parentId = parent.id;
  return runTransaction(database, () => {
    if (!getParentQueries(database).findLink.get({ parentId, studentId })) {
      throw new ApiError('not_found', `studentId ${studentId} is not linked`);
    }
    const { parentView, studentDate } = loadParentView(dependencies, studentId);
    const dailyKey = { parentId, studentId, studentDate };
    const remainingCount = countRemainingReminders(dependencies, dailyKey);
    if (remainingCount <= 0) {
      throw new ApiError(
        'reminder_limit_reached',
        `studentId ${studentId} has had ${MAX_REMINDERS_PER_DAY} reminders from this parent today`,
      );
    }
    database
      .insert(reminders)
      .values({ ...dailyKey, id: randomUUID(), presetId, sentAt: clock.now() })
      .run();
    sendNotification(dependencies, {
      userId: studentId,
      senderId: parentId,
      content: { type: 'parent_reminder', parentName: parent.displayName, presetId },
    });
    return { ...parentView, remainingReminderCount: remainingCount - 1 };
  });
}
