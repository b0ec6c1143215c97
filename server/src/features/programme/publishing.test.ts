import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../../testing/socketClient';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import type { Database } from '../../db/database';
import { hadith, notifications, practiceItems, seerahChapters, weeks } from '../../db/schema';
import type { Content } from '../content/schemas';
import type { Path } from '../path/schemas';
import type { WeekSummary } from './schemas';

async function createPublishingFixture(
  publishedWeekCount = 1,
): Promise<TestServer & { admin: TestAccount }> {
  const context = await createTestContext({ publishedWeekCount });
  return { ...context, admin: context.createTrainer({ isAdmin: true }) };
}

describe('GET /admin/weeks', () => {
  it('counts the students who are waiting for each week', async () => {
    const { admin, createStudent } = await createPublishingFixture();
    createStudent({ closedWeekCount: 1 });
    createStudent({ closedWeekCount: 1 });
    createStudent({ dayIndex: 7 });

    const { body } = await admin.client.get<WeekSummary[]>('/admin/weeks');

    expect(body.slice(0, 3).map(week => week.waitingStudentCount)).toEqual([0, 2, 0]);
  });
});

describe('PUT /admin/weeks/{weekNumber}/publication', () => {
  it.each<[string, (database: Database) => unknown]>([
    ['title', database => database.update(weeks).set({ title: '' }).run()],
    ['surah', database => database.update(weeks).set({ surahIds: [] }).run()],
    ['hadith', database => database.delete(hadith).run()],
    ['seerahChapter', database => database.delete(seerahChapters).run()],
    [
      'a required practice on dayIndex 4',
      database =>
        database
          .update(practiceItems)
          .set({ required: false })
          .where(and(eq(practiceItems.weekNumber, 2), eq(practiceItems.dayIndex, 4)))
          .run(),
    ],
  ])('returns 409 for a week that lacks %s', async (expectedName, removePart) => {
    const { admin, dependencies } = await createPublishingFixture();
    removePart(dependencies.database);

    expect(await admin.client.put('/admin/weeks/2/publication')).toEqual({
      status: 409,
      body: { code: 'week_incomplete', message: `weekNumber 2 lacks ${expectedName}` },
    });
  });

  it('returns 409 while the previous week is a draft', async () => {
    const { admin } = await createPublishingFixture();

    expect((await admin.client.put('/admin/weeks/3/publication')).body.code).toBe(
      'week_out_of_order',
    );
  });

  it('renews the content version', async () => {
    const { admin, createStudent } = await createPublishingFixture();
    const student = createStudent();
    const previousVersion = (await student.client.get<Path>('/path')).body.contentVersion;

    await admin.client.put('/admin/weeks/2/publication');

    expect((await student.client.get<Path>('/path')).body.contentVersion).not.toBe(previousVersion);
  });

  it('emits week:published only to the students who are waiting', async () => {
    const { admin, createStudent, baseUrl, dependencies } = await createPublishingFixture();
    const otherStudent = createStudent();
    const waitingSocket = await connectSocket(baseUrl, createStudent({ closedWeekCount: 1 }).token);
    const otherSocket = await connectSocket(baseUrl, otherStudent.token);

    await admin.client.put('/admin/weeks/2/publication');
    // Packets arrive in order, so the disconnection follows every event that was emitted.
    dependencies.realtime.disconnectUser(otherStudent.id);
    await expect.poll(() => otherSocket.socket.connected).toBe(false);

    await expect
      .poll(() => waitingSocket.receivedEvents)
      .toContainEqual({ eventName: 'week:published', payload: { weekNumber: 2 } });
    expect(otherSocket.receivedEvents).toEqual([]);
  });

  it('stores one notification per waiting student when the request is repeated', async () => {
    const { admin, createStudent, dependencies } = await createPublishingFixture();
    const student = createStudent({ closedWeekCount: 1 });
    createStudent();

    await admin.client.put('/admin/weeks/2/publication');
    await admin.client.put('/admin/weeks/2/publication');

    expect(dependencies.database.select().from(notifications).all()).toMatchObject([
      { userId: student.id, content: { type: 'week_published', weekNumber: 2 } },
    ]);
  });
});

describe('DELETE /admin/weeks/{weekNumber}/publication', () => {
  it('removes an unopened week from the published content', async () => {
    const { admin } = await createPublishingFixture(2);

    await admin.client.delete('/admin/weeks/2/publication');

    expect((await admin.client.get<Content>('/content')).body.weeks).toHaveLength(1);
  });

  it('deletes the notifications of the publication', async () => {
    const { admin, createStudent, dependencies } = await createPublishingFixture();
    createStudent({ closedWeekCount: 1 });
    await admin.client.put('/admin/weeks/2/publication');

    await admin.client.delete('/admin/weeks/2/publication');

    expect(await dependencies.database.$count(notifications)).toBe(0);
  });

  it('returns 409 once a student has opened the week', async () => {
    const { admin, createStudent } = await createPublishingFixture(2);
    createStudent({ closedWeekCount: 1 });

    expect((await admin.client.delete('/admin/weeks/2/publication')).body.code).toBe('week_in_use');
  });

  it.each([
    [2, 3],
    [1, 1],
  ])('returns 409 for week %i of %i published', async (weekNumber, publishedWeekCount) => {
    const { admin } = await createPublishingFixture(publishedWeekCount);

    expect((await admin.client.delete(`/admin/weeks/${weekNumber}/publication`)).body.code).toBe(
      'week_out_of_order',
    );
  });
});
