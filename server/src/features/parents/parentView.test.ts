import { calculateOverallPercent, DAY_INDEXES, PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import { describe, expect, it } from 'vitest';
import { seedParentLink, seedParentView } from '../../../testing/seedFamily';
import type { StudentSeed } from '../../../testing/seedStudent';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import { enrollments, parentViewStudents, sessions, weekProgress } from '../../db/schema';
import { getParentQueries } from './queries';
import type { LinkedStudent, ParentView } from './schemas';

interface FamilyFixture {
  server: TestServer;
  student: TestAccount;
  fetchCard: () => Promise<LinkedStudent | undefined>;
}

async function createFamilyFixture(
  studentSeed: StudentSeed = {},
  publishedWeekCount = 24,
): Promise<FamilyFixture> {
  const server = await createTestContext({ publishedWeekCount });
  const trainer = server.createTrainer();
  const student = server.createStudent(studentSeed);
  const parent = server.createParent();
  seedParentLink(server.dependencies, parent, student);
  seedParentView(server.dependencies, trainer, student, {
    sessionTimes: ['2027-01-07T17:00:00Z', '2027-01-05T17:00:00Z'],
  });
  const fetchCard = async (): Promise<LinkedStudent | undefined> =>
    (await parent.client.get<LinkedStudent[]>('/parent/students')).body[0];
  return { server, student, fetchCard };
}

describe('GET /parent/students', () => {
  it('returns exactly the fields of the card', async () => {
    const { student, fetchCard } = await createFamilyFixture({
      closedWeekCount: 2,
      dayIndex: 4,
      finishedDayCount: 3,
    });

    expect(await fetchCard()).toEqual({
      studentId: student.id,
      displayName: 'Amina',
      currentWeek: 3,
      overallPercent: 10,
      status: 'steady',
      streak: 17,
      nextSessionAt: '2027-01-05T17:00:00.000Z',
      remainingReminderCount: 3,
    });
  });

  it.each([
    { closedWeekCount: 0, publishedWeekCount: 24, overallPercent: 0 },
    { closedWeekCount: 3, publishedWeekCount: 3, overallPercent: 12 },
    { closedWeekCount: 6, publishedWeekCount: 24, overallPercent: 25 },
    { closedWeekCount: 24, publishedWeekCount: 24, overallPercent: 100 },
  ])(
    'returns overallPercent $overallPercent after $closedWeekCount closed weeks',
    async ({ closedWeekCount, publishedWeekCount, overallPercent }) => {
      const { fetchCard } = await createFamilyFixture({ closedWeekCount }, publishedWeekCount);

      expect(await fetchCard()).toMatchObject({ overallPercent });
    },
  );

  it.each([
    { now: '2027-01-05T10:59:00Z', streak: 1 },
    { now: '2027-01-05T11:00:00Z', streak: 0 },
  ])('returns streak $streak at $now for a student in Auckland', async ({ now, streak }) => {
    const { server, fetchCard } = await createFamilyFixture({
      timezone: 'Pacific/Auckland',
      finishedDayCount: 1,
    });
    server.clock.setTime(now);

    expect(await fetchCard()).toMatchObject({ streak });
  });

  it.each([
    { now: '2027-01-05T17:59:00Z', nextSessionAt: '2027-01-05T17:00:00.000Z' },
    { now: '2027-01-05T18:00:00Z', nextSessionAt: '2027-01-07T17:00:00.000Z' },
    { now: '2027-01-07T18:00:00Z', nextSessionAt: null },
  ])('returns the first session that has not ended at $now', async ({ now, nextSessionAt }) => {
    const { server, fetchCard } = await createFamilyFixture();
    server.clock.setTime(now);

    expect(await fetchCard()).toMatchObject({ nextSessionAt });
  });

  it('omits cancelled sessions', async () => {
    const { server, fetchCard } = await createFamilyFixture();
    server.dependencies.database.update(sessions).set({ cancelledAt: server.clock.now() }).run();

    expect(await fetchCard()).toMatchObject({ nextSessionAt: null });
  });

  it('omits the status that a former trainer wrote', async () => {
    const { server, fetchCard } = await createFamilyFixture();
    server.dependencies.database
      .update(enrollments)
      .set({ trainerId: server.createTrainer().id })
      .run();

    expect(await fetchCard()).toMatchObject({ status: null });
  });

  it('returns no student to an unlinked parent', async () => {
    const { server } = await createFamilyFixture();

    expect((await server.createParent().client.get('/parent/students')).body).toEqual([]);
  });
});

describe('GET /parent-view', () => {
  it('returns the values that her parent receives', async () => {
    const { student, fetchCard } = await createFamilyFixture({ closedWeekCount: 1 });

    const { body } = await student.client.get<ParentView>('/parent-view');

    expect(await fetchCard()).toEqual({ ...body, remainingReminderCount: 3 });
  });
});

describe('parent SQL views', () => {
  it.each([
    [
      'parent_view_students',
      ['student_id', 'display_name', 'timezone', 'current_week', 'overall_percent', 'status'],
    ],
    ['parent_view_activity', ['student_id', 'date']],
    ['parent_view_sessions', ['student_id', 'starts_at']],
  ])('%s has no private column', async (viewName, expectedColumns) => {
    const { database } = (await createTestContext()).dependencies;

    const columns = database.$client
      .prepare('select name from pragma_table_info(?)')
      .pluck()
      .all(viewName);

    expect(columns).toEqual(expectedColumns);
  });

  it('agree with calculateOverallPercent on every day of every week', async () => {
    const { database } = (await createFamilyFixture({ closedWeekCount: 23 })).server.dependencies;

    for (let currentWeek = 1; currentWeek <= PROGRAMME_WEEK_COUNT; currentWeek += 1) {
      for (const daysFinished of [0, ...DAY_INDEXES]) {
        database.update(enrollments).set({ currentWeek }).run();
        database.update(weekProgress).set({ daysFinished, closedAt: null }).run();

        expect(database.select().from(parentViewStudents).get()?.overallPercent).toBe(
          Math.floor(calculateOverallPercent(currentWeek - 1, daysFinished)),
        );
      }
    }
  });

  it('are the only source of student data in the parent queries', async () => {
    const { database } = (await createTestContext()).dependencies;

    const sourceNames = Object.values(getParentQueries(database)).flatMap(query =>
      query.getQuery().sql.match(/(?<=(?:from|join) ")\w+/g),
    );

    expect(new Set(sourceNames)).toEqual(
      new Set([
        'parent_links',
        'parent_view_students',
        'parent_view_activity',
        'parent_view_sessions',
        'reminders',
      ]),
    );
  });
});
