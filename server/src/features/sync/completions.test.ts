import { describe, expect, it } from 'vitest';
import { listDayCompletions, REVIEW_ANSWERS } from '../../../testing/seedStudent';
import { createAction, postSync } from '../../../testing/syncClient';
import { createTestContext } from '../../../testing/testContext';
import type { Path } from '../path/schemas';

const TICK = { type: 'practice_completion', practiceItemId: 1, completed: true } as const;
const UNTICK = { ...TICK, completed: false };

describe('practice_completion', () => {
  it('counts a day once its required practices are complete', async () => {
    const { createStudent, dependencies } = await createTestContext();
    const student = createStudent();

    await postSync(
      student,
      listDayCompletions(dependencies, 1, 3).map(payload => createAction(payload)),
    );

    expect((await student.client.get<Path>('/path')).body.weeks[0]?.daysFinished).toBe(1);
  });

  it('ignores a tick that is older than the stored untick', async () => {
    const student = (await createTestContext()).createStudent();
    await postSync(student, [createAction(UNTICK, '2027-01-04T08:30:00Z')]);

    const { snapshot } = await postSync(student, [createAction(TICK, '2027-01-04T08:00:00Z')]);

    expect(snapshot.completedPracticeIds).toEqual([]);
  });

  it('clamps occurredAt to the time of the server', async () => {
    const { createStudent, clock } = await createTestContext();
    const student = createStudent();
    await postSync(student, [createAction(UNTICK, '2027-01-04T23:00:00Z')]);
    clock.advanceTime({ hours: 1 });

    const { snapshot } = await postSync(student, [createAction(TICK, '2027-01-04T09:30:00Z')]);

    expect(snapshot.completedPracticeIds).toEqual([1]);
  });

  it('removes the activity date of a practice that is unticked on a later date', async () => {
    const student = (await createTestContext()).createStudent({ dayIndex: 2 });
    await postSync(student, [createAction(TICK, '2027-01-03T12:00:00Z')]);

    const { snapshot } = await postSync(student, [createAction(UNTICK)]);

    expect(snapshot.activityDates).toEqual([]);
  });

  it('rejects a practice of a locked week', async () => {
    const { createStudent, dependencies } = await createTestContext();

    const { results } = await postSync(
      createStudent(),
      listDayCompletions(dependencies, 2, 1).map(payload => createAction(payload)),
    );

    expect(results[0]?.reason).toBe('week_locked');
  });

  it('counts a completion that occurred before closedAt and syncs after it', async () => {
    const { createStudent, dependencies } = await createTestContext();
    const student = createStudent({ dayIndex: 7 });
    await student.client.put('/reviews/1', { answers: REVIEW_ANSWERS });

    await postSync(
      student,
      listDayCompletions(dependencies, 1, 1).map(payload => createAction(payload)),
    );

    expect((await student.client.get<Path>('/path')).body.weeks[0]).toMatchObject({
      state: 'closed',
      daysFinished: 1,
    });
  });

  it('rejects a completion that occurred after closedAt', async () => {
    const student = (await createTestContext()).createStudent({ closedWeekCount: 1, dayIndex: 2 });

    const { results } = await postSync(student, [createAction(UNTICK)]);

    expect(results[0]?.reason).toBe('week_closed');
  });
});
