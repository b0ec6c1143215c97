import { describe, expect, it } from 'vitest';
import { createAction, postSync } from '../../../testing/syncClient';
import { createTestContext } from '../../../testing/testContext';
import type { Database } from '../../db/database';
import { dhikrCounts, syncReceipts } from '../../db/schema';
import type { PracticeAction } from './schemas';

const TAP = { type: 'dhikr_tap', dhikrId: 'subhanallah' } as const;
const UNDO = { ...TAP, type: 'dhikr_undo' } as const;
/** 31 days before the test clock. */
const EXPIRED_TIME = '2026-12-04T08:00:00Z';

async function syncBatches(...batches: PracticeAction[][]): Promise<Database> {
  const { createStudent, dependencies } = await createTestContext();
  const student = createStudent();
  for (const actions of batches) {
    await postSync(student, actions);
  }
  return dependencies.database;
}

function findEarliestCount(database: Database): number | undefined {
  return database.select().from(dhikrCounts).orderBy(dhikrCounts.date).get()?.count;
}

describe('sync receipts', () => {
  it.each([
    ['2026-12-05T08:00:00Z', 2],
    [EXPIRED_TIME, 1],
  ])('of a tap at %s and a tap today leave %i rows', async (occurredAt, expectedRowCount) => {
    const database = await syncBatches([createAction(TAP, occurredAt)], [createAction(TAP)]);

    expect(await database.$count(syncReceipts)).toBe(expectedRowCount);
  });

  it('do not expire for other action types', async () => {
    const database = await syncBatches(
      [createAction({ type: 'sunnah_tap' }, EXPIRED_TIME)],
      [createAction(TAP)],
    );

    expect(await database.$count(syncReceipts)).toBe(2);
  });
});

describe('a dhikr count that is over 30 days old', () => {
  it.each([
    [TAP.type, 3],
    [UNDO.type, 1],
  ])('ignores a %s that is sent again after its receipt expired', async (type, expectedCount) => {
    const taps = [createAction(TAP, EXPIRED_TIME), createAction(TAP, EXPIRED_TIME)];
    const action = createAction({ ...TAP, type }, EXPIRED_TIME);

    const database = await syncBatches([...taps, action], [createAction(TAP)], [action]);

    expect(findEarliestCount(database)).toBe(expectedCount);
  });

  it('includes every batch of a queue that arrives late', async () => {
    const database = await syncBatches(
      [createAction(TAP, EXPIRED_TIME)],
      [createAction(TAP, EXPIRED_TIME), createAction(TAP)],
    );

    expect(findEarliestCount(database)).toBe(2);
  });
});
