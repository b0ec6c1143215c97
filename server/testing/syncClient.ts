import { randomUUID } from 'node:crypto';
import type { PracticeAction, SyncResponse } from '../src/features/sync/schemas';
import type { ActionPayload } from './seedStudent';
import type { TestAccount } from './testServer';

/** localDate is the date part of `occurredAt`, which defaults to an hour before the test clock. */
export function createAction(
  payload: ActionPayload,
  occurredAt = '2027-01-04T08:00:00Z',
): PracticeAction {
  return { ...payload, clientId: randomUUID(), localDate: occurredAt.slice(0, 10), occurredAt };
}

export async function postSync(
  student: TestAccount,
  actions: unknown[] = [],
  timezone = student.timezone,
): Promise<SyncResponse> {
  return (await student.client.post<SyncResponse>('/sync', { timezone, actions })).body;
}
