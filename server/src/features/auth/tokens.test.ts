import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../../testing/socketClient';
import { createTestContext } from '../../../testing/testContext';
import { authTokens } from '../../db/schema';

describe('bearer tokens', () => {
  it('have 256 bits', async () => {
    const { createUser } = await createTestContext();

    expect(Buffer.from(createUser().token, 'base64url')).toHaveLength(32);
  });

  it('are stored only as a hash', async () => {
    const { createUser, dependencies } = await createTestContext();

    const { token } = createUser();

    expect(JSON.stringify(dependencies.database.select().from(authTokens).all())).not.toContain(
      token,
    );
  });

  it('expire after 90 idle days', async () => {
    const { createUser, clock } = await createTestContext();
    const user = createUser();

    clock.advanceTime({ days: 90 });

    expect(await user.client.get('/me')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('stay valid past 90 days while they are used', async () => {
    const { createUser, clock } = await createTestContext();
    const user = createUser();
    clock.advanceTime({ days: 89 });
    await user.client.get('/me');

    clock.advanceTime({ days: 89 });

    expect((await user.client.get('/me')).status).toBe(200);
  });

  it('are required for a socket connection', async () => {
    const { baseUrl } = await createTestContext();

    await expect(connectSocket(baseUrl, 'unknown-token')).rejects.toThrow('unauthorized');
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes only the token of the request', async () => {
    const { createUser, signIn } = await createTestContext();
    const firstDevice = createUser();
    const secondDevice = signIn(firstDevice);

    await firstDevice.client.post('/auth/sign-out');

    expect((await firstDevice.client.get('/me')).status).toBe(401);
    expect((await secondDevice.client.get('/me')).status).toBe(200);
  });

  it('closes the sockets of the token', async () => {
    const { createUser, baseUrl } = await createTestContext();
    const user = createUser();
    const { socket } = await connectSocket(baseUrl, user.token);

    await user.client.post('/auth/sign-out');

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('authenticateToken', () => {
  it('serves a read when the new expiry of the token cannot be written', async () => {
    const { createStudent, clock, dependencies } = await createTestContext();
    const student = createStudent();
    clock.advanceTime({ hours: 2 });
    dependencies.database.$client.pragma('query_only = ON');

    const response = await student.client.get('/path');

    expect(response.status).toBe(200);
  });
});
