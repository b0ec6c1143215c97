import type { UserRow } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { getLocalDate, isValidTimezone } from '../../utils/timezone';
import { updateUser } from '../account/service';
import { applyAction, findRejectionReason } from './actions';
import { markStaleProgress, recalculateProgress, type StaleProgress } from './derivedProgress';
import { deleteExpiredReceipts, hasReceipt, storeReceipt } from './receipts';
import {
  actionIdentitySchema,
  practiceActionSchema,
  type ActionResult,
  type SyncRequest,
  type SyncResponse,
} from './schemas';
import { readSnapshot } from './snapshot';

export function syncActions(
  dependencies: Dependencies,
  student: UserRow,
  request: SyncRequest,
): SyncResponse {
  const { database, clock } = dependencies;
  const now = clock.now();
  const timezone = isValidTimezone(request.timezone) ? request.timezone : student.timezone;
  const today = getLocalDate(now, timezone);
  const staleProgress: StaleProgress = { dates: new Set(), weekNumbers: new Set() };

  function processAction(input: unknown): ActionResult {
    const parsedAction = practiceActionSchema.safeParse(input).data;
    if (!parsedAction) {
      const clientId = actionIdentitySchema.safeParse(input).data?.clientId ?? null;
      return { clientId, status: 'rejected', reason: 'malformed' };
    }

    const { clientId, occurredAt } = parsedAction;
    const action = {
      ...parsedAction,
      studentId: student.id,
      occurredAtMs: Math.min(Date.parse(occurredAt), now.getTime()),
    };
    if (hasReceipt(database, action)) {
      return { clientId, status: 'duplicate' };
    }
    const reason = findRejectionReason(database, action, today);
    if (reason) {
      return { clientId, status: 'rejected', reason };
    }
    markStaleProgress(database, action, staleProgress);
    applyAction(database, action);
    storeReceipt(database, action);
    return { clientId, status: 'applied' };
  }

  return runTransaction(database, () => {
    if (timezone !== student.timezone) {
      updateUser(dependencies, student, { timezone });
    }
    const results = request.actions.map(processAction);
    recalculateProgress(database, student.id, staleProgress);
    deleteExpiredReceipts(database, student.id, staleProgress.dates);
    return { results, snapshot: readSnapshot(database, student.id, today) };
  });
}
