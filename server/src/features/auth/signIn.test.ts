import { describe, expect, it, vi } from 'vitest';
import type { ApiResponse } from '../../../testing/apiClient';
import { createTestContext } from '../../../testing/testContext';
import type { TestServer } from '../../../testing/testServer';
import { signInCodes } from '../../db/schema';
import type { User } from '../account/schemas';

const EMAIL = 'maryam@example.com';

type VerifyResponse = ApiResponse<{ code?: string; token: string; user: User }>;

async function requestCode(
  { anonymousClient, sentMail }: TestServer,
  email = EMAIL,
): Promise<string> {
  await anonymousClient.post('/auth/code', { email });
  return /\d{6}/.exec(sentMail.at(-1)?.text ?? '')?.[0] ?? '';
}

function verifyCode(
  { anonymousClient }: TestServer,
  code: string,
  email = EMAIL,
): Promise<VerifyResponse> {
  return anonymousClient.post('/auth/verify', { email, code });
}

async function failVerification(
  testContext: TestServer,
  correctCode: string,
  attemptCount: number,
): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await verifyCode(testContext, correctCode === '000000' ? '111111' : '000000');
  }
}

async function failCodeDelivery(testContext: TestServer, requestCount: number): Promise<void> {
  const sendMail = vi.spyOn(testContext.dependencies.mailer, 'sendMail');
  for (let index = 0; index < requestCount; index += 1) {
    sendMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await requestCode(testContext);
  }
}

describe('POST /auth/code', () => {
  it('returns the same response for a known and an unknown e-mail', async () => {
    const { anonymousClient, createStudent } = await createTestContext();
    createStudent({ email: EMAIL });

    const knownResponse = await anonymousClient.post('/auth/code', { email: EMAIL });
    const unknownResponse = await anonymousClient.post('/auth/code', { email: 'new@example.com' });

    expect([knownResponse, unknownResponse]).toEqual([{ status: 204 }, { status: 204 }]);
  });

  it('stores the code only as a hash', async () => {
    const testContext = await createTestContext();

    const code = await requestCode(testContext);

    expect(
      testContext.dependencies.database.select().from(signInCodes).get()?.codeHash,
    ).not.toContain(code);
  });

  it('returns 429 for the sixth request of one e-mail in an hour', async () => {
    const testContext = await createTestContext();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(testContext)));

    const response = await testContext.anonymousClient.post('/auth/code', { email: EMAIL });

    expect(response).toMatchObject({ status: 429, body: { code: 'sign_in_code_rate_limited' } });
  });

  it('does not count an undelivered code against the limit of the e-mail', async () => {
    const testContext = await createTestContext();
    await failCodeDelivery(testContext, 5);

    const response = await testContext.anonymousClient.post('/auth/code', { email: EMAIL });

    expect(response.status).toBe(204);
  });

  it('keeps the earlier code valid when a new one is not delivered', async () => {
    const testContext = await createTestContext();
    const code = await requestCode(testContext);

    await failCodeDelivery(testContext, 1);

    expect((await verifyCode(testContext, code)).status).toBe(200);
  });

  it('limits one client address to 150 requests an hour', async () => {
    const testContext = await createTestContext();

    for (let index = 0; index < 151; index += 1) {
      await requestCode(testContext, `student${index}@example.com`);
    }

    expect(testContext.sentMail).toHaveLength(150);
  });

  it('returns 400 naming the field for an invalid e-mail', async () => {
    const { anonymousClient } = await createTestContext();

    const response = await anonymousClient.post('/auth/code', { email: 'maryam@' });

    expect(response).toEqual({
      status: 400,
      body: { code: 'validation_failed', message: 'email: must be an e-mail address' },
    });
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with a null role', async () => {
    const testContext = await createTestContext();

    const response = await verifyCode(testContext, await requestCode(testContext));

    expect(response.body.user).toMatchObject({ email: EMAIL, role: null });
  });

  it('ignores the case and surrounding spaces of the e-mail', async () => {
    const testContext = await createTestContext();
    const student = testContext.createStudent({ email: EMAIL });
    const code = await requestCode(testContext, 'Maryam@Example.com ');

    const response = await verifyCode(testContext, code, ' MARYAM@example.com');

    expect(response.body.user.id).toBe(student.id);
  });

  it('accepts a code in Arabic-Indic digits with spaces', async () => {
    const testContext = await createTestContext();
    const code = await requestCode(testContext);

    const response = await verifyCode(
      testContext,
      code.replace(/\d/g, digit => `${'٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit))} `),
    );

    expect(response.status).toBe(200);
  });

  it('rejects a code that was already used', async () => {
    const testContext = await createTestContext();
    const code = await requestCode(testContext);
    await verifyCode(testContext, code);

    const response = await verifyCode(testContext, code);

    expect(response).toMatchObject({ status: 400, body: { code: 'sign_in_code_invalid' } });
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes returns %i', async (minutes, expectedStatus) => {
    const testContext = await createTestContext();
    const code = await requestCode(testContext);
    testContext.clock.advanceTime({ minutes });

    expect((await verifyCode(testContext, code)).status).toBe(expectedStatus);
  });
});

describe('sign-in lock', () => {
  it('refuses the correct code after five failures', async () => {
    const testContext = await createTestContext();
    const code = await requestCode(testContext);
    await failVerification(testContext, code, 5);

    expect(await verifyCode(testContext, code)).toMatchObject({
      status: 429,
      body: { code: 'sign_in_locked' },
    });
  });

  it('keeps the failure count when a code is resent', async () => {
    const testContext = await createTestContext();
    await failVerification(testContext, await requestCode(testContext), 4);
    const resentCode = await requestCode(testContext);
    await failVerification(testContext, resentCode, 1);

    expect((await verifyCode(testContext, resentCode)).status).toBe(429);
  });

  it('ends after 15 minutes despite attempts during the lock', async () => {
    const testContext = await createTestContext();
    const code = await requestCode(testContext);
    await failVerification(testContext, code, 5);
    testContext.clock.advanceTime({ minutes: 14 });
    await failVerification(testContext, code, 5);
    testContext.clock.advanceTime({ minutes: 1 });

    const response = await verifyCode(testContext, await requestCode(testContext));

    expect(response.status).toBe(200);
  });

  it('does not affect a signed-in device', async () => {
    const testContext = await createTestContext();
    const student = testContext.createStudent({ email: EMAIL });
    await failVerification(testContext, await requestCode(testContext), 5);

    expect((await student.client.get('/me')).status).toBe(200);
  });
});
