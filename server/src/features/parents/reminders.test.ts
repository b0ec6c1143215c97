import { describe, expect, it } from 'vitest';
import { seedParentLink } from '../../../testing/seedFamily';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';

interface LinkFixture {
  server: TestServer;
  student: TestAccount;
  parent: TestAccount;
  linkId: string;
}

async function createLinkFixture(studentTimezone = 'Europe/London'): Promise<LinkFixture> {
  const server = await createTestContext();
  const student = server.createStudent({ timezone: studentTimezone });
  const parent = server.createParent();
  return { server, student, parent, linkId: seedParentLink(server.dependencies, parent, student) };
}

/** Sends the reminders concurrently and returns their sorted HTTP statuses. */
async function sendReminders(
  parent: TestAccount,
  student: TestAccount,
  reminderCount: number,
): Promise<number[]> {
  const responses = await Promise.all(
    Array.from({ length: reminderCount }, () =>
      parent.client.post(`/parent/students/${student.id}/reminders`, { presetId: 2 }),
    ),
  );
  return responses.map(response => response.status).sort();
}

describe('POST /parent/students/{studentId}/reminders', () => {
  it('returns 429 for the fourth reminder of a day', async () => {
    const { parent, student } = await createLinkFixture();

    expect(await sendReminders(parent, student, 4)).toEqual([201, 201, 201, 429]);
  });

  it('stores one notification per accepted reminder', async () => {
    const { parent, student } = await createLinkFixture();

    await sendReminders(parent, student, 4);

    const expected = { content: { type: 'parent_reminder', parentName: 'Layla', presetId: 2 } };
    expect((await student.client.get('/notifications')).body).toMatchObject([
      expected,
      expected,
      expected,
    ]);
  });

  it('returns the remaining count', async () => {
    const { parent, student } = await createLinkFixture();

    const response = await parent.client.post(`/parent/students/${student.id}/reminders`, {
      presetId: 1,
    });

    expect(response.body).toMatchObject({ remainingReminderCount: 2 });
  });

  it.each([
    { now: '2027-01-04T18:59:00Z', status: 429 },
    { now: '2027-01-04T19:00:00Z', status: 201 },
  ])('resets at the midnight of the student: $status at $now', async ({ now, status }) => {
    const { server, parent, student } = await createLinkFixture('Asia/Karachi');
    await sendReminders(parent, student, 3);
    server.clock.setTime(now);

    expect(await sendReminders(parent, student, 1)).toEqual([status]);
  });

  it('keeps the count after relinking', async () => {
    const { server, parent, student, linkId } = await createLinkFixture();
    await sendReminders(parent, student, 3);
    await student.client.delete(`/parent-links/${linkId}`);
    seedParentLink(server.dependencies, parent, student);

    expect(await sendReminders(parent, student, 1)).toEqual([429]);
  });

  it('counts each student separately', async () => {
    const { server, parent, student } = await createLinkFixture();
    const otherStudent = server.createStudent();
    seedParentLink(server.dependencies, parent, otherStudent);
    await sendReminders(parent, student, 3);

    expect(await sendReminders(parent, otherStudent, 1)).toEqual([201]);
  });

  it('counts each parent separately', async () => {
    const { server, parent, student } = await createLinkFixture();
    const otherParent = server.createParent();
    seedParentLink(server.dependencies, otherParent, student);
    await sendReminders(parent, student, 3);

    expect(await sendReminders(otherParent, student, 1)).toEqual([201]);
  });

  it('returns 404 to an unlinked parent', async () => {
    const { server, student } = await createLinkFixture();

    expect(await sendReminders(server.createParent(), student, 1)).toEqual([404]);
  });

  it.each([0, 4, 1.5, '1', null])('names the field for presetId %j', async presetId => {
    const { parent, student } = await createLinkFixture();

    const response = await parent.client.post(`/parent/students/${student.id}/reminders`, {
      presetId,
    });

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(/^presetId: /);
  });
});
