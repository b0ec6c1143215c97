import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../../testing/testContext';
import type { TestServer } from '../../../testing/testServer';

const EMAIL = 'amina@example.com';

interface PageResponse {
  status: number;
  html: string;
}

async function postForm(
  server: TestServer,
  path: string,
  fields: Record<string, string>,
): Promise<PageResponse> {
  const response = await server.anonymousClient.fetch(path, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return { status: response.status, html: await response.text() };
}

const submitEmail = (server: TestServer, email = EMAIL): Promise<PageResponse> =>
  postForm(server, '/delete-account', { email });

const submitCode = (server: TestServer, code: string): Promise<PageResponse> =>
  postForm(server, '/delete-account/confirm', { email: EMAIL, code });

const readLastCode = ({ sentMail }: TestServer): string =>
  /\d{6}/.exec(sentMail.at(-1)?.text ?? '')?.[0] ?? '';

describe.each(['/privacy', '/delete-account'])('GET %s', path => {
  it('serves HTML that may run no script, without a token', async () => {
    const { anonymousClient } = await createTestContext();

    const { status, headers } = await anonymousClient.fetch(path);

    expect(status).toBe(200);
    expect(headers.get('Content-Type')).toContain('text/html');
    expect(headers.get('Content-Security-Policy')).toContain("default-src 'none'");
  });
});

describe('the privacy notice', () => {
  it('states how long backups are kept', async () => {
    const { anonymousClient } = await createTestContext();

    const response = await anonymousClient.fetch('/privacy');

    expect(await response.text()).toContain('Backups are kept for 30 days');
  });
});

describe('POST /delete-account', () => {
  it('says in the e-mail that the code is for deletion', async () => {
    const server = await createTestContext();

    await submitEmail(server, ' Amina@Example.com ');

    expect(server.sentMail).toMatchObject([
      { to: EMAIL, subject: 'Your code to delete your Faseela account' },
    ]);
  });

  it('does not reveal whether the account exists', async () => {
    const server = await createTestContext();
    const responseWithoutAccount = await submitEmail(server);
    server.createStudent({ email: EMAIL });

    expect(await submitEmail(server)).toEqual(responseWithoutAccount);
  });

  it('issues a code that cannot sign in', async () => {
    const server = await createTestContext();
    await submitEmail(server);

    const response = await server.anonymousClient.post('/auth/verify', {
      email: EMAIL,
      code: readLastCode(server),
    });

    expect(response.body.code).toBe('sign_in_code_invalid');
  });

  it('shows an invalid address again as text', async () => {
    const { status, html } = await submitEmail(await createTestContext(), '"><b>amina');

    expect(status).toBe(400);
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;amina"');
  });

  it('shares the hourly limit of sign-in codes', async () => {
    const server = await createTestContext();
    await Promise.all(
      Array.from({ length: 5 }, () => server.anonymousClient.post('/auth/code', { email: EMAIL })),
    );

    const { status, html } = await submitEmail(server);

    expect(status).toBe(429);
    expect(html).toContain('Please try again in an hour');
  });

  it('explains an SMTP failure', async () => {
    const server = await createTestContext();
    server.dependencies.mailer.sendMail = () => Promise.reject(new Error('ECONNREFUSED'));

    const { status, html } = await submitEmail(server);

    expect(status).toBe(503);
    expect(html).toContain('We couldn’t send the e-mail');
  });
});

describe('POST /delete-account/confirm', () => {
  it('deletes the account for a code that is typed with spaces', async () => {
    const server = await createTestContext();
    const student = server.createStudent({ email: EMAIL });
    await submitEmail(server);

    await submitCode(server, [...readLastCode(server)].join(' '));

    expect((await student.client.get('/me')).body.code).toBe('account_deleted');
  });

  it('refuses a sign-in code', async () => {
    const server = await createTestContext();
    const student = server.createStudent({ email: EMAIL });
    await server.anonymousClient.post('/auth/code', { email: EMAIL });

    const { html } = await submitCode(server, readLastCode(server));

    expect(html).toContain('Wrong or expired code');
    expect((await student.client.get('/me')).status).toBe(200);
  });

  it('refuses the right code after five wrong ones', async () => {
    const server = await createTestContext();
    await submitEmail(server);
    const code = readLastCode(server);
    const wrongCode = code === '000000' ? '111111' : '000000';
    await Promise.all(Array.from({ length: 5 }, () => submitCode(server, wrongCode)));

    expect((await submitCode(server, code)).status).toBe(429);
  });

  it('tells the last admin to appoint another', async () => {
    const server = await createTestContext();
    server.createTrainer({ email: EMAIL, isAdmin: true });
    await submitEmail(server);

    const { status, html } = await submitCode(server, readLastCode(server));

    expect(status).toBe(409);
    expect(html).toContain('Make another trainer an admin');
  });

  it('tells the verified owner of an address that it has no account', async () => {
    const server = await createTestContext();
    await submitEmail(server);

    const { html } = await submitCode(server, readLastCode(server));

    expect(html).toContain('No Faseela account uses amina@example.com');
  });
});

describe.each(['/delete-account', '/delete-account/confirm'])('the body of POST %s', path => {
  it('is refused when it is multipart', async () => {
    const { anonymousClient } = await createTestContext();
    const body = new FormData();
    body.set('email', EMAIL);

    expect((await anonymousClient.fetch(path, { method: 'POST', body })).status).toBe(415);
  });

  it('is refused when it exceeds 1 MB', async () => {
    const server = await createTestContext();

    const response = await postForm(server, path, { email: 'a'.repeat(1024 * 1024) });

    expect(response.status).toBe(413);
  });
});
