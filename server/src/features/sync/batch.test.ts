import { describe, expect, it } from 'vitest';
import { createAction, postSync } from '../../../testing/syncClient';
import { createTestContext } from '../../../testing/testContext';
import type { User } from '../account/schemas';

const DHIKR_TAP = { type: 'dhikr_tap', dhikrId: 'subhanallah' } as const;

describe('POST /sync', () => {
  it('applies a repeated clientId once', async () => {
    const student = (await createTestContext()).createStudent();
    const action = createAction(DHIKR_TAP);
    await postSync(student, [action]);

    const { results, snapshot } = await postSync(student, [action]);

    expect(results).toEqual([{ clientId: action.clientId, status: 'duplicate' }]);
    expect(snapshot.dhikrCounts).toEqual([
      { date: '2027-01-04', dhikrId: 'subhanallah', count: 1 },
    ]);
  });

  it('scopes a clientId to one student', async () => {
    const { createStudent } = await createTestContext();
    const action = createAction({ type: 'sunnah_tap' });
    await postSync(createStudent(), [action]);

    const { results } = await postSync(createStudent(), [action]);

    expect(results[0]?.status).toBe('applied');
  });

  it('rejects malformed actions and applies the rest', async () => {
    const student = (await createTestContext()).createStudent();
    const action = createAction(DHIKR_TAP);

    const { results } = await postSync(student, [null, { clientId: 'incomplete' }, action]);

    expect(results).toEqual([
      { clientId: null, status: 'rejected', reason: 'malformed' },
      { clientId: 'incomplete', status: 'rejected', reason: 'malformed' },
      { clientId: action.clientId, status: 'applied' },
    ]);
  });

  it.each([
    ['2027-01-05', undefined],
    ['2027-01-06', 'date_in_future'],
  ])('answers localDate %s with the reason %s', async (localDate, expectedReason) => {
    const student = (await createTestContext()).createStudent();

    const { results } = await postSync(student, [{ ...createAction(DHIKR_TAP), localDate }]);

    expect(results[0]?.reason).toBe(expectedReason);
  });

  it('returns 400 for more than 500 actions', async () => {
    const student = (await createTestContext()).createStudent();
    const actions = Array.from({ length: 501 }, () => createAction(DHIKR_TAP));

    expect((await student.client.post('/sync', { timezone: 'UTC', actions })).status).toBe(400);
  });

  it('stores the time zone of the device', async () => {
    const student = (await createTestContext()).createStudent();

    await postSync(student, [], 'Asia/Karachi');

    expect((await student.client.get<User>('/me')).body.timezone).toBe('Asia/Karachi');
  });

  it('applies the actions of a device whose time zone is unknown', async () => {
    const student = (await createTestContext()).createStudent();
    const action = createAction(DHIKR_TAP, '2027-01-03T23:30:00Z');

    const { results } = await postSync(student, [action], 'America/New_Zone');

    expect(results).toEqual([{ clientId: action.clientId, status: 'applied' }]);
  });

  it('keeps the date of an action after a change of time zone', async () => {
    const student = (await createTestContext()).createStudent();
    await postSync(student, [createAction(DHIKR_TAP, '2027-01-03T23:30:00Z')]);

    const { snapshot } = await postSync(student, [], 'Asia/Tokyo');

    expect(snapshot.activityDates).toEqual(['2027-01-03']);
  });
});
