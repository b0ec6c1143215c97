import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { weeks } from '../../db/schema';
import { runAfterCommit, runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { renewContentVersion } from '../content/contentVersion';
import { sendNotification, withdrawNotification } from '../notifications/service';
import type { EditableWeek, WeekSummary } from './schemas';
import { getEditableWeek, listWaitingStudentIds } from './service';

export function assertPublishable(week: WeekSummary): void {
  const missingNames = [
    ...week.missingParts,
    ...week.incompleteDayIndexes.map(dayIndex => `a required practice on dayIndex ${dayIndex}`),
  ];
  if (missingNames.length > 0) {
    throw new ApiError(
      'week_incomplete',
      `weekNumber ${week.number} lacks ${missingNames.join(', ')}`,
    );
  }
}

function setPublished(database: Database, weekNumber: number, published: boolean): void {
  database.update(weeks).set({ published }).where(eq(weeks.number, weekNumber)).run();
  renewContentVersion(database);
}

/** Idempotent: students are notified only when the week was a draft. */
export function publishWeek(dependencies: Dependencies, weekNumber: number): EditableWeek {
  const { database, realtime } = dependencies;
  return runTransaction(database, () => {
    const week = getEditableWeek(database, weekNumber);
    if (week.published) {
      return week;
    }
    if (weekNumber !== week.lastPublishedWeek + 1) {
      throw new ApiError(
        'week_out_of_order',
        `weekNumber ${week.lastPublishedWeek + 1} must be published before ${weekNumber}`,
      );
    }
    assertPublishable(week);

    setPublished(database, weekNumber, true);
    const studentIds = listWaitingStudentIds(database, weekNumber);
    for (const userId of studentIds) {
      sendNotification(dependencies, { userId, content: { type: 'week_published', weekNumber } });
    }
    runAfterCommit(database, () =>
      realtime.emitEvent(studentIds, 'week:published', { weekNumber }),
    );
    return getEditableWeek(database, weekNumber);
  });
}

/** Also withdraws the notifications of the publication. */
export function unpublishWeek({ database }: Dependencies, weekNumber: number): EditableWeek {
  return runTransaction(database, () => {
    const week = getEditableWeek(database, weekNumber);
    if (week.isOpened) {
      throw new ApiError('week_in_use', `A student has opened weekNumber ${weekNumber}`);
    }
    // The check-in opens week 1 unconditionally.
    if (weekNumber === 1 || weekNumber < week.lastPublishedWeek) {
      throw new ApiError(
        'week_out_of_order',
        `weekNumber ${weekNumber} is the first week or precedes a published week`,
      );
    }

    setPublished(database, weekNumber, false);
    for (const userId of listWaitingStudentIds(database, weekNumber)) {
      withdrawNotification(database, { userId, content: { type: 'week_published', weekNumber } });
    }
    return getEditableWeek(database, weekNumber);
  });
}
