import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient, type ApiClient, type ApiResponse } from '../testing/apiClient';
import { createInstallation, openTestDatabase, type Installation } from '../testing/installation';
import { startPausedUpload } from '../testing/pausedUpload';
import {
  buildServer,
  createVariables,
  spawnEntry,
  startProductionServer,
} from '../testing/productionProcess';
import { createAudioFile, uploadRecording } from '../testing/recordingUpload';
import { createAction } from '../testing/syncClient';
import { recordings, sunnahTaps } from './db/schema';
import { listReferencedStorageKeys } from './features/maintenance/storageKeys';

const MAX_FILE_BYTES = 1024 * 1024;

beforeAll(buildServer);

function postSunnahTap(client: ApiClient, clientId = randomUUID()): Promise<ApiResponse> {
  const action = { ...createAction({ type: 'sunnah_tap' }, new Date().toISOString()), clientId };
  return client.post('/sync', { timezone: 'Europe/London', actions: [action] });
}

/** Writes taps and recordings, adding each id to `acknowledgedIds`, until a request fails. */
async function writeContinuously(client: ApiClient, acknowledgedIds: string[]): Promise<never> {
  for (;;) {
    const tapId = randomUUID();
    await postSunnahTap(client, tapId);
    acknowledgedIds.push(tapId);
    acknowledgedIds.push((await uploadRecording({ client })).body.id);
  }
}

/** Writes until the server refuses, and returns the refusal. */
async function fillDatabase(client: ApiClient): Promise<ApiResponse> {
  const response = await postSunnahTap(client);
  return response.status === 200 ? fillDatabase(client) : response;
}

/** Returns the URL of a listener that resets every connection. */
async function startFailingSmtpServer(): Promise<string> {
  const listener = createServer(socket => socket.resetAndDestroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

describe('starting', () => {
  it('exits and names each missing variable', async () => {
    const server = spawnEntry('main.js', { MAIL_FROM: 'faseela@example.com' });

    expect(await server.exitCode).toBe(1);
    expect(server.getOutput().trim().split('\n')).toEqual([
      'Environment variable DATABASE_PATH: is required',
      'Environment variable MEDIA_DIRECTORY: is required',
      'Environment variable SMTP_URL: is required',
      'Environment variable SAFEGUARDING_EMAIL: is required',
    ]);
  });

  it('refuses a database that another server is using', async () => {
    const variables = await createVariables((await createInstallation()).paths);
    await startProductionServer(variables);

    const secondServer = spawnEntry('main.js', variables);

    expect(await secondServer.exitCode).toBe(1);
    expect(secondServer.getOutput()).toContain('is in use by a running server');
  });
});

describe('SIGTERM', () => {
  it('finishes an upload in progress and exits with 0, also when it is sent twice', async () => {
    const { paths, studentToken } = await createInstallation();
    const server = await startProductionServer(await createVariables(paths));
    const client = createApiClient(server.baseUrl, studentToken);
    const { finishUpload } = await startPausedUpload(client, paths.MEDIA_DIRECTORY);

    server.childProcess.kill('SIGTERM');
    await expect.poll(server.getOutput).toContain('"stopping"');
    server.childProcess.kill('SIGTERM');

    expect(await finishUpload()).toBe(201);
    expect(await server.exitCode).toBe(0);
  });
});

describe('SIGKILL during writes and uploads', () => {
  it('loses no acknowledged write and leaves no orphan file after a restart', async () => {
    const { paths, dependencies, studentToken } = await createInstallation();
    dependencies.database.$client.close();
    const variables = await createVariables(paths);
    const server = await startProductionServer(variables);
    const client = createApiClient(server.baseUrl, studentToken);
    await startPausedUpload(client, paths.MEDIA_DIRECTORY);
    const acknowledgedIds: string[] = [];
    const writers = Promise.allSettled(
      Array.from({ length: 4 }, () => writeContinuously(client, acknowledgedIds)),
    );
    await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(30);

    server.childProcess.kill('SIGKILL');
    await Promise.all([writers, server.exitCode]);
    await startProductionServer(variables);

    const database = openTestDatabase(paths.DATABASE_PATH);
    const storedIds = [sunnahTaps, recordings]
      .flatMap(table => database.select({ id: table.id }).from(table).all())
      .map(row => row.id);
    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(new Set(readdirSync(paths.MEDIA_DIRECTORY))).toEqual(
      new Set(['.owner', ...listReferencedStorageKeys(database)]),
    );
  });
});

describe('with SMTP down', () => {
  it('answers mail_unavailable and keeps serving', async () => {
    const { paths, studentToken } = await createInstallation();
    const server = await startProductionServer({
      ...(await createVariables(paths)),
      SMTP_URL: await startFailingSmtpServer(),
    });
    const client = createApiClient(server.baseUrl, studentToken);

    const response = await client.post('/auth/code', { email: 'maryam@example.com' });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    expect((await client.get('/path')).status).toBe(200);
  });
});

describe('with the disk full', () => {
  async function startLimitedServer({ paths, studentToken }: Installation): Promise<ApiClient> {
    const variables = await createVariables(paths);
    const server = await startProductionServer(variables, { maxFileBytes: MAX_FILE_BYTES });
    return createApiClient(server.baseUrl, studentToken);
  }

  it('answers a write with storage_full and keeps serving reads', async () => {
    const client = await startLimitedServer(await createInstallation());

    const response = await fillDatabase(client);

    expect(response).toMatchObject({ status: 507, body: { code: 'storage_full' } });
    expect((await client.get('/path')).status).toBe(200);
  });

  it('answers an upload with storage_full and keeps no partial file', async () => {
    const installation = await createInstallation();
    const client = await startLimitedServer(installation);

    const response = await uploadRecording({ client }, { file: createAudioFile(140) });

    expect(response).toMatchObject({ status: 507, body: { code: 'storage_full' } });
    expect(readdirSync(installation.paths.MEDIA_DIRECTORY)).toEqual(['.owner']);
  });
});
