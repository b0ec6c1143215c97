import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import type { InviteCode } from './schemas';
import { createInviteCode } from './service';

interface CodeFixture {
  server: TestServer;
  student: TestAccount;
  code: string;
}

async function createCodeFixture(codeCount: number): Promise<CodeFixture> {
  const server = await createTestContext();
  const student = server.createStudent();
  const [code = ''] = Array.from(
    { length: codeCount },
    () => createInviteCode(server.dependencies, student.id).code,
  );
  return { server, student, code };
}

describe('POST /invite-codes', () => {
  it('returns a code that expires after 48 hours', async () => {
    const { student } = await createCodeFixture(0);

    const response = await student.client.post<InviteCode>('/invite-codes');

    expect(response.status).toBe(201);
    expect(response.body.expiresAt).toBe('2027-01-06T09:00:00.000Z');
  });

  it('generates six characters without 0, O, 1, I or L', async () => {
    const { server, student } = await createCodeFixture(0);

    const codes = Array.from({ length: 200 }, () => {
      server.clock.advanceTime({ hours: 48 });
      return createInviteCode(server.dependencies, student.id).code;
    });

    expect(codes.filter(code => !/^[A-HJKMNP-Z2-9]{6}$/.test(code))).toEqual([]);
  });

  it('refuses a sixth active code', async () => {
    const { student } = await createCodeFixture(5);

    const response = await student.client.post('/invite-codes');

    expect(response).toMatchObject({ status: 409, body: { code: 'invite_code_limit_reached' } });
  });

  it('does not count expired codes towards the limit', async () => {
    const { server, student } = await createCodeFixture(5);
    server.clock.advanceTime({ hours: 48 });

    expect((await student.client.post('/invite-codes')).status).toBe(201);
  });

  it('requires the check-in', async () => {
    const server = await createTestContext();

    const response = await server.createUser({ role: 'student' }).client.post('/invite-codes');

    expect(response.body.code).toBe('check_in_required');
  });
});

describe('GET /invite-codes', () => {
  it('omits a used code', async () => {
    const { server, student, code } = await createCodeFixture(1);
    await server.createParent().client.post('/parent/students', { code });

    expect((await student.client.get('/invite-codes')).body).toEqual([]);
  });

  it('omits the codes of another student', async () => {
    const { server } = await createCodeFixture(1);

    expect((await server.createStudent().client.get('/invite-codes')).body).toEqual([]);
  });
});

describe('DELETE /invite-codes/{code}', () => {
  it('makes the code unknown', async () => {
    const { server, student, code } = await createCodeFixture(1);

    await student.client.delete(`/invite-codes/${code}`);

    const response = await server.createParent().client.post('/parent/students', { code });
    expect(response.body.code).toBe('invite_code_unknown');
  });

  it('returns 404 for the code of another student', async () => {
    const { server, code } = await createCodeFixture(1);

    expect((await server.createStudent().client.delete(`/invite-codes/${code}`)).status).toBe(404);
  });
});
