import { describe, expect, it } from 'vitest';
import { createTestContext } from '../testing/testContext';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

describe('createApp', () => {
  it('answers GET /health without a token', async () => {
    const { anonymousClient } = await createTestContext();

    expect(await anonymousClient.get('/health')).toEqual({ status: 200, body: { status: 'ok' } });
  });

  it('returns a coded 404 for an unknown route', async () => {
    const { anonymousClient } = await createTestContext();

    expect(await anonymousClient.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it('returns 400 for malformed JSON', async () => {
    const { anonymousClient } = await createTestContext();

    const response = await anonymousClient.fetch('/auth/code', {
      method: 'POST',
      headers: JSON_HEADERS,
      body: '{',
    });

    expect(response.status).toBe(400);
  });

  it('returns 413 for a JSON body over 1 MB', async () => {
    const { anonymousClient } = await createTestContext();

    const response = await anonymousClient.post('/auth/code', { email: 'a'.repeat(1024 * 1024) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('logs the route pattern instead of the URL', async () => {
    const { createStudent, logLines } = await createTestContext();

    await createStudent().client.put('/reviews/3?note=private', {});

    expect(logLines.map((line): unknown => JSON.parse(line))).toMatchObject([
      { method: 'PUT', route: '/reviews/:weekNumber', status: 400 },
    ]);
  });

  it('logs a mail failure without the address that its message quotes', async () => {
    const { anonymousClient, dependencies, logLines } = await createTestContext();
    dependencies.mailer.sendMail = ({ to }) => Promise.reject(new Error(`Recipient ${to} refused`));

    await anonymousClient.post('/auth/code', { email: 'maryam@example.com' });

    expect(logLines.join()).toContain('mail_unavailable');
    expect(logLines.join()).not.toContain('maryam');
  });
});
