import { describe, expect, it } from 'vitest';
import type { ApiResponse } from '../../../testing/apiClient';
import { listTablesContaining } from '../../../testing/databaseSearch';
import { createTestContext } from '../../../testing/testContext';
import type { TestAccount } from '../../../testing/testServer';

const MESSAGE = 'Something in my last session worried me.';

function postMessage(account: TestAccount, message: unknown = MESSAGE): Promise<ApiResponse> {
  return account.client.post('/safeguarding-messages', { message });
}

describe('POST /safeguarding-messages', () => {
  it('e-mails only the safeguarding address', async () => {
    const { createTrainer, createStudent, sentMail } = await createTestContext();
    createTrainer();

    await postMessage(createStudent({ email: 'amina@example.com' }));

    expect(sentMail).toMatchObject([
      { to: 'safeguarding@example.com', replyTo: 'amina@example.com' },
    ]);
  });

  it('names the student and her trainer', async () => {
    const { createTrainer, createStudent, sentMail } = await createTestContext();
    createTrainer();

    await postMessage(createStudent());

    expect(sentMail[0]?.text).toMatch(/Name: Amina\n.*Trainer: Ustadha Maryam\n/s);
  });

  it('sends markup as plain text', async () => {
    const { createStudent, sentMail } = await createTestContext();

    await postMessage(createStudent(), '<b>help</b> & advice');

    expect(sentMail[0]?.text).toContain('<b>help</b> & advice');
    expect(sentMail[0]?.html).toBeUndefined();
  });

  it('accepts a student who has not checked in', async () => {
    const { createUser } = await createTestContext();

    const response = await postMessage(createUser({ role: 'student', displayName: 'Yusra' }));

    expect(response.status).toBe(204);
  });

  it('stores the message in no table', async () => {
    const { createStudent, dependencies } = await createTestContext();

    await postMessage(createStudent());

    expect(listTablesContaining(dependencies.database, MESSAGE)).toEqual([]);
  });

  it('returns 503 without logging the message when SMTP rejects it', async () => {
    const { createStudent, dependencies, logLines } = await createTestContext();
    dependencies.mailer.sendMail = ({ text }) => Promise.reject(new Error(`Rejected: ${text}`));

    const response = await postMessage(createStudent());

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    expect(logLines.join('')).not.toContain(MESSAGE);
  });

  it('returns 429 for the eleventh message in an hour', async () => {
    const { createStudent, sentMail } = await createTestContext();
    const student = createStudent();
    await Promise.all(Array.from({ length: 10 }, () => postMessage(student)));

    const response = await postMessage(student);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(sentMail).toHaveLength(10);
  });

  it.each([
    ['blank', ' \n '],
    ['too long', 'a'.repeat(2001)],
    ['not a string', 7],
  ])('returns 400 naming the field when the message is %s', async (_description, message) => {
    const { createStudent } = await createTestContext();

    const { status, body } = await postMessage(createStudent(), message);

    expect(status).toBe(400);
    expect(body.message).toMatch(/^message: /);
  });
});
