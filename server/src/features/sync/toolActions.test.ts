import { describe, expect, it } from 'vitest';
import { createAction, postSync } from '../../../testing/syncClient';
import { createTestContext } from '../../../testing/testContext';
import type { PracticeAction } from './schemas';

const FAJR = { prayerDate: '2027-01-03', prayer: 'fajr' } as const;

function createDhikrTaps(tapCount: number, dhikrId = 'subhanallah'): PracticeAction[] {
  return Array.from({ length: tapCount }, () => createAction({ type: 'dhikr_tap', dhikrId }));
}

describe('prayer actions', () => {
  it('count a missed prayer as activity on its prayerDate', async () => {
    const student = (await createTestContext()).createStudent();

    const { snapshot } = await postSync(student, [
      createAction({ type: 'prayer_status', ...FAJR, status: 'missed' }),
    ]);

    expect(snapshot.activityDates).toEqual(['2027-01-03']);
  });

  it('resolve the status and the intention independently', async () => {
    const student = (await createTestContext()).createStudent();
    await postSync(student, [
      createAction({ type: 'prayer_status', ...FAJR, status: 'late' }, '2027-01-04T08:30:00Z'),
    ]);

    const { snapshot } = await postSync(student, [
      createAction({ type: 'prayer_intention', ...FAJR, intention: 'To give thanks' }),
    ]);

    expect(snapshot.prayerLogs).toEqual([
      { date: '2027-01-03', prayer: 'fajr', status: 'late', intention: 'To give thanks' },
    ]);
  });

  it.each(['2026-12-27', '2027-01-05'])('reject prayerDate %s on 2027-01-04', async prayerDate => {
    const student = (await createTestContext()).createStudent();

    const { results } = await postSync(student, [
      createAction({ type: 'prayer_status', ...FAJR, prayerDate, status: 'late' }),
    ]);

    expect(results[0]?.reason).toBe('prayer_date_out_of_range');
  });
});

describe('dhikr actions', () => {
  it('add the counts of two devices', async () => {
    const { createStudent, signIn } = await createTestContext();
    const student = createStudent();
    await postSync(student, createDhikrTaps(20));

    const { snapshot } = await postSync(signIn(student), createDhikrTaps(13));

    expect(snapshot.dhikrCounts[0]?.count).toBe(33);
  });

  it('do not undo below 0', async () => {
    const student = (await createTestContext()).createStudent();
    const undo = { type: 'dhikr_undo', dhikrId: 'subhanallah' } as const;

    const { snapshot } = await postSync(student, [
      ...createDhikrTaps(1),
      createAction(undo),
      createAction(undo),
    ]);

    expect(snapshot.dhikrCounts[0]?.count).toBe(0);
  });

  it('reject an unknown dhikrId', async () => {
    const student = (await createTestContext()).createStudent();

    expect((await postSync(student, createDhikrTaps(1, 'unknown'))).results[0]?.reason).toBe(
      'unknown_item',
    );
  });
});

describe('sunnah actions', () => {
  it('undo a synced tap and its activity date', async () => {
    const student = (await createTestContext()).createStudent();
    const tap = createAction({ type: 'sunnah_tap' });
    await postSync(student, [tap]);

    const { snapshot } = await postSync(student, [
      createAction({ type: 'sunnah_undo', tapId: tap.clientId }),
    ]);

    expect(snapshot).toMatchObject({ sunnahTaps: [], activityDates: [] });
  });
});

describe('library actions', () => {
  it('keep the practice date of a dua that is then memorized', async () => {
    const student = (await createTestContext()).createStudent();

    const { snapshot } = await postSync(student, [
      createAction({ type: 'dua_practice', duaId: 'on-waking' }, '2027-01-03T08:00:00Z'),
      createAction({ type: 'dua_memorized', duaId: 'on-waking', memorized: true }),
    ]);

    expect(snapshot.duaStates).toEqual([
      { duaId: 'on-waking', lastPractisedOn: '2027-01-03', memorizedOn: '2027-01-04' },
    ]);
  });

  it.each(['hadith_practice', 'seerah_read'] as const)(
    'reject %s for a locked week',
    async type => {
      const student = (await createTestContext()).createStudent();

      expect(
        (await postSync(student, [createAction({ type, weekNumber: 2 })])).results[0]?.reason,
      ).toBe('week_locked');
    },
  );
});
