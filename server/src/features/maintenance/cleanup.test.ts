import { describe, expect, it, onTestFinished } from 'vitest';
import { seedMaterial, seedSlot } from '../../../testing/seedSessions';
import { createSessionFixture } from '../../../testing/sessionFixture';
import { createTestContext } from '../../../testing/testContext';
import type { TestServer } from '../../../testing/testServer';
import {
  authTokens,
  inviteCodes,
  notifications,
  rateLimits,
  signInCodes,
  signInFailures,
} from '../../db/schema';
import { sendNotification } from '../notifications/service';
import { deleteExpiredRows, scheduleCleanup } from './cleanup';

/** Adds one row to each table at 2027-01-04 09:00. A row that has an expiry expires at 10:00. */
async function createCleanupFixture(): Promise<TestServer> {
  const context = await createTestContext();
  const { database, clock } = context.dependencies;
  const { id: userId, email } = context.createStudent();
  const expiresAt = new Date('2027-01-04T10:00:00Z');
  database.insert(signInCodes).values({ email, codeHash: 'hash', expiresAt }).run();
  database.insert(authTokens).values({ tokenHash: 'hash', userId, expiresAt }).run();
  database.insert(rateLimits).values({ key: 'key', expire: expiresAt.getTime() }).run();
  database.insert(inviteCodes).values({ code: 'ACDEFG', studentId: userId, expiresAt }).run();
  database
    .insert(signInFailures)
    .values({ email, failureCount: 5, lastFailedAt: clock.now() })
    .run();
  sendNotification(context.dependencies, {
    userId,
    content: { type: 'week_published', weekNumber: 2 },
  });
  database.update(notifications).set({ deliveredAt: clock.now() }).run();
  seedSlot(context.dependencies, { trainer: context.createTrainer(), startsAt: clock.now() });
  return context;
}

describe('deleteExpiredRows', () => {
  it.each([
    ['sign_in_codes', '2027-01-04T10:00:00Z'],
    ['auth_tokens', '2027-01-04T10:00:00Z'],
    ['rate_limits', '2027-01-04T10:00:00Z'],
    ['sign_in_failures', '2027-01-05T09:00:00Z'],
    ['invite_codes', '2027-02-03T10:00:00Z'],
    ['notifications', '2027-02-03T09:00:00Z'],
    ['availability_slots', '2027-01-05T09:00:00Z'],
  ])('deletes the row of %s at %s and not before', async (tableName, deletionTime) => {
    const { dependencies, clock } = await createCleanupFixture();

    clock.setTime(new Date(Date.parse(deletionTime) - 1));
    const earlyCounts = deleteExpiredRows(dependencies);
    clock.setTime(deletionTime);
    const dueCounts = deleteExpiredRows(dependencies);

    expect([earlyCounts[tableName], dueCounts[tableName]]).toEqual([0, 1]);
  });

  it('keeps a notification that no phone has fetched', async () => {
    const { dependencies, clock } = await createCleanupFixture();
    dependencies.database.update(notifications).set({ deliveredAt: null }).run();
    clock.advanceTime({ days: 60 });

    expect(deleteExpiredRows(dependencies).notifications).toBe(0);
  });

  it('keeps the session of a deleted slot', async () => {
    const { addSession, dependencies, listSessions } = await createSessionFixture();
    addSession('2027-01-01T17:00:00Z');

    deleteExpiredRows(dependencies);

    expect(await listSessions()).toMatchObject([{ status: 'done' }]);
  });
});

describe('scheduleCleanup', () => {
  it('deletes the expired rows when it runs', async () => {
    const { dependencies, clock } = await createCleanupFixture();
    const job = scheduleCleanup(dependencies);
    onTestFinished(() => job.stop());
    clock.advanceTime({ hours: 1 });

    await job.trigger();

    expect(dependencies.database.select().from(signInCodes).all()).toEqual([]);
  });

  it('deletes only the material files of cancelled sessions', async () => {
    const { addSession, dependencies, student, trainer } = await createSessionFixture();
    const cancelledSession = addSession('2027-01-05T17:00:00Z');
    await seedMaterial(dependencies, cancelledSession);
    const keptMaterial = await seedMaterial(dependencies, addSession('2027-01-07T17:00:00Z'));
    await trainer.client.post(`/sessions/${cancelledSession.id}/cancel`);
    const job = scheduleCleanup(dependencies);
    onTestFinished(() => job.stop());

    await job.trigger();

    expect(await dependencies.mediaStorage.listStorageKeys()).toHaveLength(1);
    expect((await student.client.fetch(`/materials/${keptMaterial.id}`)).status).toBe(200);
  });

  it('logs a failed run and stays scheduled', async () => {
    const { dependencies, logLines } = await createCleanupFixture();
    const job = scheduleCleanup(dependencies);
    onTestFinished(() => job.stop());
    dependencies.database.$client.pragma('query_only = ON');

    await job.trigger();

    expect(logLines.join()).toContain('cleanup failed');
    expect(job.isRunning()).toBe(true);
  });
});
