import { describe, expect, it } from 'vitest';
import { seedReadReviews } from '../../../testing/seedReviews';
import { seedSession } from '../../../testing/seedSessions';
import { createSessionFixture } from '../../../testing/sessionFixture';
import { createAction, postSync } from '../../../testing/syncClient';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount } from '../../../testing/testServer';
import type { StudentPage } from './schemas';

async function getPage(trainer: TestAccount, cursor?: string | null): Promise<StudentPage> {
  return (
    await trainer.client.get<StudentPage>(cursor ? `/students?cursor=${cursor}` : '/students')
  ).body;
}

describe('GET /students', () => {
  it('returns only the summaries of the students assigned to the trainer', async () => {
    const { createTrainer, createStudent } = await createTestContext();
    const trainer = createTrainer();
    const student = createStudent({ dayIndex: 3, finishedDayCount: 2 });
    createStudent({ trainerId: createTrainer().id });

    expect((await getPage(trainer)).items).toEqual([
      {
        id: student.id,
        displayName: 'Amina',
        currentWeek: 1,
        daysFinished: 2,
        noteStatus: null,
        attentionReason: 'not_booked',
        inactiveDayCount: 1,
      },
    ]);
  });

  it('orders students by attentionReason', async () => {
    const { createTrainer, createStudent, dependencies } = await createTestContext();
    const trainer = createTrainer();
    seedSession(dependencies, {
      trainer,
      student: createStudent(),
      startsAt: '2027-01-05T17:00:00Z',
    });
    createStudent({ displayName: 'Hafsa' });
    createStudent({ displayName: 'Ruqayya', dayIndex: 6 });
    createStudent({ displayName: 'Zaynab', closedWeekCount: 1 });

    const { items } = await getPage(trainer);

    expect(items.map(student => [student.displayName, student.attentionReason])).toEqual([
      ['Zaynab', 'unread_review'],
      ['Ruqayya', 'inactive'],
      ['Hafsa', 'not_booked'],
      ['Amina', null],
    ]);
  });

  it.each([
    [4, 'not_booked'],
    [5, 'inactive'],
  ])('reports %i days after the last activity as %s', async (dayCount, expectedReason) => {
    const { createTrainer, createStudent } = await createTestContext();
    const trainer = createTrainer();
    createStudent({ finishedDayCount: 1, dayIndex: 1 + dayCount });

    expect((await getPage(trainer)).items[0]?.attentionReason).toBe(expectedReason);
  });

  it('orders students with one reason by their current name, ignoring case and accents', async () => {
    const { createTrainer, createStudent } = await createTestContext();
    const trainer = createTrainer();
    createStudent({ displayName: 'Ruqayya' });
    createStudent({ displayName: 'hafsa' });
    await createStudent({ displayName: 'Zaynab' }).client.patch('/me/settings', {
      displayName: '‘Āisha',
    });

    const { items } = await getPage(trainer);

    expect(items.map(student => student.displayName)).toEqual(['‘Āisha', 'hafsa', 'Ruqayya']);
  });

  it('does not count an undone action as activity', async () => {
    const { createTrainer, createStudent } = await createTestContext();
    const trainer = createTrainer();
    const student = createStudent({ dayIndex: 7 });
    const tap = createAction({ type: 'sunnah_tap' });
    await postSync(student, [tap]);

    await postSync(student, [createAction({ type: 'sunnah_undo', tapId: tap.clientId })]);

    expect((await getPage(trainer)).items[0]?.inactiveDayCount).toBe(6);
  });

  it.each([
    ['17:59:59', null],
    ['18:00:00', 'not_booked'],
  ])('at %s gives a student who booked 17:00 the reason %s', async (time, expectedReason) => {
    const { bookTime, clock, trainer } = await createSessionFixture();
    await bookTime('2027-01-05T17:00:00Z');

    clock.setTime(`2027-01-05T${time}Z`);

    expect((await getPage(trainer)).items[0]?.attentionReason).toBe(expectedReason);
  });

  it('does not count a cancelled session as booked', async () => {
    const { addSession, trainer } = await createSessionFixture();

    await trainer.client.post(`/sessions/${addSession('2027-01-05T17:00:00Z').id}/cancel`);

    expect((await getPage(trainer)).items[0]?.attentionReason).toBe('not_booked');
  });

  it('lists the starts of the sessions within 25 hours', async () => {
    const { addSession, trainer } = await createSessionFixture();
    ['03T07:59', '03T08:00', '05T10:00', '05T10:01'].forEach(time =>
      addSession(`2027-01-${time}Z`),
    );

    expect((await getPage(trainer)).nearbySessionTimes).toEqual([
      '2027-01-03T08:00:00Z',
      '2027-01-05T10:00:00Z',
    ]);
  });

  it('gives a student who has completed the programme no attentionReason', async () => {
    const { createTrainer, createStudent, dependencies } = await createTestContext();
    const trainer = createTrainer();
    seedReadReviews(dependencies, createStudent({ closedWeekCount: 24, dayIndex: 7 }).id, 24);

    expect((await getPage(trainer)).items[0]?.attentionReason).toBeNull();
  });

  it.each([3, 20, 22])(
    'lists %i unbooked students of 25 first across pages',
    async unbookedCount => {
      const { createTrainer, createStudent, dependencies } = await createTestContext();
      const trainer = createTrainer();
      const studentIds = Array.from({ length: 25 }, () => createStudent().id);
      const bookedIds = studentIds.slice(0, -unbookedCount);
      bookedIds.forEach((studentId, index) =>
        seedSession(dependencies, {
          trainer,
          student: { id: studentId },
          startsAt: `2027-01-${10 + index}T17:00:00Z`,
        }),
      );

      const firstPage = await getPage(trainer);
      const lastPage = await getPage(trainer, firstPage.nextCursor);

      expect([...firstPage.items, ...lastPage.items].map(student => student.id)).toEqual([
        ...studentIds.slice(-unbookedCount),
        ...bookedIds,
      ]);
      expect(lastPage).toMatchObject({ nextCursor: null, studentCount: 25 });
    },
  );

  it('lists the unread review of the latest of 25 students first', async () => {
    const { createTrainer, createStudent } = await createTestContext();
    const trainer = createTrainer();
    Array.from({ length: 24 }, () => createStudent());
    createStudent({ displayName: 'Zaynab', closedWeekCount: 1 });

    expect((await getPage(trainer)).items[0]?.displayName).toBe('Zaynab');
  });

  it('returns 400 for a malformed cursor', async () => {
    const trainer = (await createTestContext()).createTrainer();

    expect((await trainer.client.get('/students?cursor=abc')).status).toBe(400);
  });
});
