import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../testing/testContext';

describe('receiveBody', () => {
  it.each([
    [1000, 204],
    [1024 * 1024, 413],
  ])('answers a chunked body with %i bytes of padding with %i', async (byteCount, status) => {
    const { anonymousClient } = await createTestContext();
    const json = JSON.stringify({ email: 'maryam@example.com', padding: 'a'.repeat(byteCount) });
    const init = {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: new Blob([json]).stream(),
      duplex: 'half' as const,
    };

    const response = await anonymousClient.fetch('/auth/code', init);

    expect(response.status).toBe(status);
  });

  it('returns 401 when the token is revoked before the body has arrived', async () => {
    const { baseUrl, createUser } = await createTestContext();
    const user = createUser();
    const body = JSON.stringify({ hijriOffset: 1 });
    const slowRequest = request(`${baseUrl}/me/settings`, {
      method: 'PATCH',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Length': body.length,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(slowRequest, 'continue');

    await user.client.post('/auth/sign-out');
    const [response] = (await once(slowRequest.end(body), 'response')) as [IncomingMessage];

    expect(response.statusCode).toBe(401);
  });
});
