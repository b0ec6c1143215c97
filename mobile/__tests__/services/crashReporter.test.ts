import {
  addBreadcrumb,
  getClient,
  setContext,
  setExtra,
  setTag,
  setUser,
  type ErrorEvent,
} from '@sentry/react-native';
import { AxiosError, AxiosHeaders } from 'axios';
import { createNativeCrashReporter, type CrashReporter } from '../../src/services/crashReporter';

const DSN = 'https://key@localhost/1';
const MARKER = 'PRIVATE_MARKER';

type Envelope = Parameters<NonNullable<ReturnType<typeof getClient>>['sendEnvelope']>[0];

/** Starts the real SDK, with a transport that records each envelope and sends nothing. */
function startCrashReporter(): { crashReporter: CrashReporter; envelopes: Envelope[] } {
  const envelopes: Envelope[] = [];
  const crashReporter = createNativeCrashReporter({
    dsn: DSN,
    transport: () => ({
      send: envelope => {
        envelopes.push(envelope);
        return Promise.resolve({});
      },
      flush: () => Promise.resolve(true),
    }),
  });
  return { crashReporter, envelopes };
}

async function reportError(crashReporter: CrashReporter, error: unknown): Promise<void> {
  crashReporter.reportError(error);
  await jest.advanceTimersByTimeAsync(0);
}

function listEvents(envelopes: Envelope[]): ErrorEvent[] {
  return envelopes.flatMap(([, items]) => items.map(([, payload]) => payload as ErrorEvent));
}

describe('createNativeCrashReporter', () => {
  it('starts no client without a DSN', () => {
    const previousClient = getClient();

    createNativeCrashReporter({ dsn: undefined });

    expect(getClient()).toBe(previousClient);
  });

  it('sends the error type and its code location', async () => {
    const { crashReporter, envelopes } = startCrashReporter();
    const error = new TypeError('week is undefined');
    error.stack =
      'TypeError: week is undefined\n    at WeekScreen (address at main.jsbundle:1:420)';

    await reportError(crashReporter, error);

    expect(listEvents(envelopes)[0]?.exception?.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: { frames: [{ function: 'WeekScreen', lineno: 1, colno: 420 }] },
      },
    ]);
  });

  it.each([
    ['user-1', { id: 'user-1' }],
    [null, {}],
  ])('after setUserId(%j) sends the user %j', async (userId, expectedUser) => {
    const { crashReporter, envelopes } = startCrashReporter();
    crashReporter.setUserId('previous-user');
    crashReporter.setUserId(userId);

    await reportError(crashReporter, new Error('failure'));

    expect(listEvents(envelopes)[0]?.user).toEqual(expectedUser);
  });

  it.each([
    ['the message', new Error(`Unexpected token in "${MARKER}"`)],
    [
      'message lines that parse as frames',
      new Error(
        `Review:\n at ${MARKER} (home:10:30)\n${MARKER}@example.com/notes\n at ${MARKER}:10:30`,
      ),
    ],
    ['the cause', new Error('failure', { cause: new Error(MARKER) })],
    ['a thrown string', MARKER],
    ['a thrown object', { intention: MARKER, [MARKER]: true }],
    [
      'a request body',
      new AxiosError('failure', 'ERR_NETWORK', { headers: new AxiosHeaders(), data: MARKER }),
    ],
  ])('sends no text from %s', async (_description, error) => {
    const { crashReporter, envelopes } = startCrashReporter();

    await reportError(crashReporter, error);

    expect(envelopes).toHaveLength(1);
    expect(JSON.stringify(envelopes)).not.toContain(MARKER);
  });

  it('sends nothing that was added to the scope', async () => {
    const { crashReporter, envelopes } = startCrashReporter();
    setUser({ id: 'user-1', email: MARKER, ip_address: MARKER, geo: { city: MARKER } });
    addBreadcrumb({ category: 'console', message: MARKER });
    setContext('device', { name: MARKER });
    setExtra('answers', [MARKER]);
    setTag('intention', MARKER);

    await reportError(crashReporter, new Error('failure'));

    expect(envelopes).toHaveLength(1);
    expect(JSON.stringify(envelopes)).not.toContain(MARKER);
  });

  it('tells Sentry not to record the IP address', async () => {
    const { crashReporter, envelopes } = startCrashReporter();

    await reportError(crashReporter, new Error('failure'));

    expect(listEvents(envelopes)[0]?.sdk?.settings).toEqual({ infer_ip: 'never' });
  });
});
