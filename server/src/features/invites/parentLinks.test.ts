import { describe, expect, it } from 'vitest';
import type { ApiResponse } from '../../../testing/apiClient';
import { seedParentLink } from '../../../testing/seedFamily';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount, TestServer } from '../../../testing/testServer';
import { inviteCodes } from '../../db/schema';
import { createInviteCode } from './service';

interface InviteFixture {
  server: TestServer;
  student: TestAccount;
  parent: TestAccount;
}

async function createInviteFixture(): Promise<InviteFixture> {
  const server = await createTestContext();
  const student = server.createStudent();
  createInviteCode(server.dependencies, student.id);
  server.dependencies.database.update(inviteCodes).set({ code: 'KMN234' }).run();
  return { server, student, parent: server.createParent() };
}

function enterCode(parent: TestAccount, code: unknown = 'KMN234'): Promise<ApiResponse> {
  return parent.client.post('/parent/students', { code });
}

async function enterUnknownCodes(parent: TestAccount, attemptCount: number): Promise<void> {
  await Promise.all(Array.from({ length: attemptCount }, () => enterCode(parent, 'ZZZZZZ')));
}

describe('POST /parent/students', () => {
  it.each(['KMN234', 'kmn234', ' KMN 234 ', 'kmn-234', 'KMN٢٣٤'])(
    'links the student for %j',
    async code => {
      const { parent, student } = await createInviteFixture();

      const response = await enterCode(parent, code);

      expect(response).toMatchObject({ status: 201, body: { studentId: student.id } });
    },
  );

  it.each(['', 'KMN23', 'KMN2345', 234567, null])(
    'names the field for the malformed code %j',
    async code => {
      const { parent } = await createInviteFixture();

      const response = await enterCode(parent, code);

      expect(response.status).toBe(400);
      expect(response.body.message).toMatch(/^code: /);
    },
  );

  it('reports a used code before an existing link', async () => {
    const { parent } = await createInviteFixture();
    await enterCode(parent);

    expect(await enterCode(parent)).toMatchObject({
      status: 409,
      body: { code: 'invite_code_used' },
    });
  });

  it('links one of two parents who enter a code concurrently', async () => {
    const { server, parent } = await createInviteFixture();

    const responses = await Promise.all([enterCode(parent), enterCode(server.createParent())]);

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  it('reports a code as expired after 48 hours', async () => {
    const { server, parent } = await createInviteFixture();
    server.clock.advanceTime({ hours: 48 });

    expect(await enterCode(parent)).toMatchObject({
      status: 410,
      body: { code: 'invite_code_expired' },
    });
  });

  it('leaves the code unused when the parent is already linked', async () => {
    const { server, parent, student } = await createInviteFixture();
    seedParentLink(server.dependencies, parent, student);

    expect((await enterCode(parent)).body.code).toBe('already_linked');
    expect((await enterCode(server.createParent())).status).toBe(201);
  });

  it('accepts the tenth attempt in an hour', async () => {
    const { parent } = await createInviteFixture();
    await enterUnknownCodes(parent, 9);

    expect((await enterCode(parent)).status).toBe(201);
  });

  it('refuses the eleventh attempt in an hour, even with a valid code', async () => {
    const { parent } = await createInviteFixture();
    await enterUnknownCodes(parent, 10);

    expect(await enterCode(parent)).toMatchObject({
      status: 429,
      body: { code: 'invite_code_rate_limited' },
    });
  });

  it('limits attempts per account', async () => {
    const { server, parent } = await createInviteFixture();
    await enterUnknownCodes(parent, 10);

    expect((await enterCode(server.createParent())).status).toBe(201);
  });

  it('notifies the student of who linked', async () => {
    const { parent, student } = await createInviteFixture();

    await enterCode(parent);

    expect((await student.client.get('/notifications')).body).toMatchObject([
      { content: { type: 'parent_linked', parentName: 'Layla' } },
    ]);
  });
});

describe('/parent-links', () => {
  it('lists the linked parents', async () => {
    const { server, parent, student } = await createInviteFixture();
    const id = seedParentLink(server.dependencies, parent, student);

    expect((await student.client.get('/parent-links')).body).toEqual([
      { id, parentName: 'Layla', createdAt: '2027-01-04T09:00:00.000Z' },
    ]);
  });

  it('ends the access of an unlinked parent', async () => {
    const { server, parent, student } = await createInviteFixture();
    const linkId = seedParentLink(server.dependencies, parent, student);

    await student.client.delete(`/parent-links/${linkId}`);

    expect((await parent.client.get('/parent/students')).body).toEqual([]);
  });

  it('returns 404 for the link of another student', async () => {
    const { server, parent, student } = await createInviteFixture();
    const linkId = seedParentLink(server.dependencies, parent, student);

    const response = await server.createStudent().client.delete(`/parent-links/${linkId}`);

    expect(response.status).toBe(404);
  });
});
