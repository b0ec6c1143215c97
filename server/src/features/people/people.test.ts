import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../../testing/socketClient';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import { availabilitySlots, weeklyAvailability } from '../../db/schema';
import type { User } from '../account/schemas';
import type { RosterPage, TrainerPage } from './schemas';

async function createPeopleFixture(): Promise<
  TestServer & { admin: TestAccount; trainer: TestAccount }
> {
  const context = await createTestContext();
  const admin = context.createTrainer({
    displayName: 'Sumayya',
    isAdmin: true,
    acceptingStudents: false,
  });
  return { ...context, admin, trainer: context.createTrainer({ displayName: 'Maryam' }) };
}

async function listLoads(admin: TestAccount): Promise<[string, number][]> {
  const { body } = await admin.client.get<TrainerPage>('/admin/trainers');
  return body.items.map(trainer => [trainer.displayName, trainer.activeStudentCount]);
}

describe('GET /admin/trainers', () => {
  it('moves a reassigned student to the activeStudentCount of her new trainer', async () => {
    const { admin, createStudent } = await createPeopleFixture();

    await admin.client.put(`/admin/students/${createStudent().id}/trainer`, {
      trainerId: admin.id,
    });

    expect(await listLoads(admin)).toEqual([
      ['Maryam', 0],
      ['Sumayya', 1],
    ]);
  });

  it('does not count a student who has completed the programme', async () => {
    const { admin, createStudent } = await createPeopleFixture();

    createStudent({ closedWeekCount: 24 });

    expect(await listLoads(admin)).toContainEqual(['Maryam', 0]);
  });

  it('does not count a student who has deleted her account', async () => {
    const { admin, createStudent } = await createPeopleFixture();

    await createStudent().client.delete('/me');

    expect(await listLoads(admin)).toContainEqual(['Maryam', 0]);
  });
});

describe('POST /admin/trainers', () => {
  it('approves the normalized e-mail', async () => {
    const { admin } = await createPeopleFixture();

    const response = await admin.client.post('/admin/trainers', { email: ' Halima@Example.com ' });

    expect(response.body).toMatchObject({
      email: 'halima@example.com',
      displayName: '',
      isAdmin: false,
    });
  });

  it('tells the trainer by e-mail to sign in', async () => {
    const { admin, sentMail } = await createPeopleFixture();

    await admin.client.post('/admin/trainers', { email: 'halima@example.com' });

    expect(sentMail).toMatchObject([
      { to: 'halima@example.com', subject: 'You can now sign in to Faseela as a trainer' },
    ]);
  });

  it('approves the trainer when her e-mail is not delivered', async () => {
    const { admin, dependencies } = await createPeopleFixture();
    dependencies.mailer.sendMail = () => Promise.reject(new Error('ECONNREFUSED'));

    const response = await admin.client.post('/admin/trainers', { email: 'halima@example.com' });

    expect(response.status).toBe(200);
  });

  it('returns 409 for the e-mail of a checked-in student', async () => {
    const { admin, createStudent } = await createPeopleFixture();

    const response = await admin.client.post('/admin/trainers', { email: createStudent().email });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_in_use' } });
  });
});

describe('GET /admin/students', () => {
  it('returns only the name and week of a student', async () => {
    const { admin, trainer, createStudent } = await createPeopleFixture();
    const student = createStudent({ closedWeekCount: 1 });

    const response = await admin.client.get<RosterPage>(`/admin/students?trainerId=${trainer.id}`);

    expect(response.body.items).toEqual([{ id: student.id, displayName: 'Amina', currentWeek: 2 }]);
  });

  it('pages the waiting list', async () => {
    const { admin, createStudent } = await createPeopleFixture();
    Array.from({ length: 31 }, () => createStudent({ trainerId: null }));

    const firstPage = (await admin.client.get<RosterPage>('/admin/students')).body;
    const lastPage = (
      await admin.client.get<RosterPage>(`/admin/students?offset=${firstPage.nextOffset}`)
    ).body;

    expect([firstPage.items.length, lastPage.items.length, lastPage.nextOffset]).toEqual([
      30,
      1,
      null,
    ]);
  });
});

describe('PUT /admin/trainers/{trainerId}/admin-role', () => {
  it('gives an existing token access to the admin routes', async () => {
    const { admin, trainer } = await createPeopleFixture();

    await admin.client.put(`/admin/trainers/${trainer.id}/admin-role`, { isAdmin: true });

    expect((await trainer.client.get('/admin/trainers')).status).toBe(200);
  });

  it('returns 409 when it would leave no admin', async () => {
    const { admin } = await createPeopleFixture();

    const response = await admin.client.put(`/admin/trainers/${admin.id}/admin-role`, {
      isAdmin: false,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });
});

describe('DELETE /admin/trainers/{trainerId}', () => {
  it('revokes the tokens', async () => {
    const { admin, trainer } = await createPeopleFixture();

    await admin.client.delete(`/admin/trainers/${trainer.id}`);

    expect(await trainer.client.get('/me')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('closes the sockets', async () => {
    const { admin, trainer, baseUrl } = await createPeopleFixture();
    const { socket } = await connectSocket(baseUrl, trainer.token);

    await admin.client.delete(`/admin/trainers/${trainer.id}`);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('returns a null role at the next sign-in', async () => {
    const { admin, createTrainer, signIn } = await createPeopleFixture();
    const otherAdmin = createTrainer({ isAdmin: true });

    await admin.client.delete(`/admin/trainers/${otherAdmin.id}`);

    expect((await signIn(otherAdmin).client.get<User>('/me')).body).toMatchObject({
      role: null,
      isAdmin: false,
    });
  });

  it('deletes the availability', async () => {
    const { admin, trainer, dependencies, clock } = await createPeopleFixture();
    const { database } = dependencies;
    database
      .insert(weeklyAvailability)
      .values({ trainerId: trainer.id, weekday: 7, startTime: '17:00' })
      .run();
    database
      .insert(availabilitySlots)
      .values({ id: 'slot-1', trainerId: trainer.id, startsAt: clock.now(), origin: 'extra' })
      .run();

    await admin.client.delete(`/admin/trainers/${trainer.id}`);

    expect([
      await database.$count(weeklyAvailability),
      await database.$count(availabilitySlots),
    ]).toEqual([0, 0]);
  });

  it('distributes her students over the least-loaded accepting trainers', async () => {
    const { admin, trainer, createTrainer, createStudent } = await createPeopleFixture();
    Array.from({ length: 3 }, () => createStudent());
    createStudent({ trainerId: createTrainer({ displayName: 'Aisha' }).id });
    createTrainer({ displayName: 'Halima' });

    await admin.client.delete(`/admin/trainers/${trainer.id}`);

    expect(await listLoads(admin)).toEqual([
      ['Aisha', 2],
      ['Halima', 2],
      ['Sumayya', 0],
    ]);
  });

  it('puts her students on the waiting list when no other trainer is accepting', async () => {
    const { admin, trainer, createStudent } = await createPeopleFixture();
    const student = createStudent();

    await admin.client.delete(`/admin/trainers/${trainer.id}`);

    expect((await admin.client.get<RosterPage>('/admin/students')).body.items).toMatchObject([
      { id: student.id },
    ]);
  });

  it('returns 409 for the last admin', async () => {
    const { admin } = await createPeopleFixture();

    expect(await admin.client.delete(`/admin/trainers/${admin.id}`)).toMatchObject({
      status: 409,
      body: { code: 'last_admin' },
    });
  });
});
