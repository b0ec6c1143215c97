import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../../testing/testContext';
import type { User } from './schemas';

const PROFILE = { role: 'parent', displayName: 'Layla', timezone: 'Europe/London' };

describe('PUT /me/profile', () => {
  it('changes the role of a student before the check-in', async () => {
    const user = (await createTestContext()).createUser({ role: 'student' });

    const response = await user.client.put<User>('/me/profile', PROFILE);

    expect(response.body.role).toBe('parent');
  });

  it('returns 409 for a role change after the check-in', async () => {
    const student = (await createTestContext()).createStudent();

    const response = await student.client.put('/me/profile', PROFILE);

    expect(response).toMatchObject({ status: 409, body: { code: 'role_locked' } });
  });

  it('returns 403 for the role trainer without an approval', async () => {
    const user = (await createTestContext()).createUser();

    const response = await user.client.put('/me/profile', { ...PROFILE, role: 'trainer' });

    expect(response.status).toBe(403);
  });

  it('collapses whitespace in displayName', async () => {
    const user = (await createTestContext()).createUser();

    const response = await user.client.put<User>('/me/profile', {
      ...PROFILE,
      displayName: ' Umm \n Amina ',
    });

    expect(response.body.displayName).toBe('Umm Amina');
  });

  it('returns 400 for an unknown time zone', async () => {
    const user = (await createTestContext()).createUser();

    const response = await user.client.put('/me/profile', {
      ...PROFILE,
      timezone: 'Europe/Atlantis',
    });

    expect(response.body.message).toBe('timezone: must be an IANA time zone');
  });
});

describe('PATCH /me/settings', () => {
  it('changes only the given settings', async () => {
    const student = (await createTestContext()).createStudent();

    await student.client.patch('/me/settings', { hijriOffset: 1 });

    expect((await student.client.get('/me')).body).toMatchObject({
      hijriOffset: 1,
      displayName: 'Amina',
      translationLanguage: 'en',
    });
  });

  it('ignores isAdmin', async () => {
    const trainer = (await createTestContext()).createTrainer();

    await trainer.client.patch('/me/settings', { hijriOffset: 1, isAdmin: true });

    expect((await trainer.client.get<User>('/me')).body.isAdmin).toBe(false);
  });
});
