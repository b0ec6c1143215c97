import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import Sqlite from 'better-sqlite3';
import { pino } from 'pino';
import type { MailMessage } from '../src/adapters/mailer';
import { createDiskMediaStorage } from '../src/adapters/mediaStorage';
import { createSocketPushGateway } from '../src/adapters/pushGateway';
import { createSocketRealtime } from '../src/adapters/realtime';
import { createApp } from '../src/app';
import { initializeDatabase, type Database } from '../src/db/database';
import type { UserRow } from '../src/db/schema';
import type { Dependencies } from '../src/dependencies';
import { issueToken } from '../src/features/auth/tokens';
import { readContentFiles } from '../src/features/content/contentFiles';
import { importContent } from '../src/features/content/contentImport';
import type { Router } from '../src/http/router';
import { startHttpServer } from '../src/httpServer';
import { createApiClient, type ApiClient } from './apiClient';
import { seedParent, seedTrainer, seedUser, type TrainerSeed, type UserSeed } from './seedAccounts';
import { seedStudent, setPublishedWeeks, type StudentSeed } from './seedStudent';
import { createTestClock, type TestClock } from './testClock';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');
const contentFiles = readContentFiles(join(SERVER_DIRECTORY, 'content'));

export interface TestAccount extends UserRow {
  token: string;
  client: ApiClient;
}

export interface TestServer {
  baseUrl: string;
  dependencies: Dependencies;
  clock: TestClock;
  sentMail: MailMessage[];
  logLines: string[];
  anonymousClient: ApiClient;
  signIn: (user: UserRow) => TestAccount;
  createUser: (seed?: UserSeed) => TestAccount;
  createStudent: (seed?: StudentSeed) => TestAccount;
  createParent: (seed?: UserSeed) => TestAccount;
  createTrainer: (seed?: TrainerSeed) => TestAccount;
  stopServer: () => Promise<void>;
}

export interface TestServerOptions {
  /** The fixed time of the server's clock; the system time when omitted. */
  now?: string;
  publishedWeekCount?: number;
  createApp?: (dependencies: Dependencies) => Pick<Router, 'fetch'>;
}

let templateDatabase: Buffer | undefined;

/** Copies a template, which is much faster than migrating and importing the content each time. */
function createTestDatabase(): Database {
  const database = initializeDatabase(
    new Sqlite(templateDatabase ?? ':memory:'),
    join(SERVER_DIRECTORY, 'migrations'),
  );
  if (!templateDatabase) {
    importContent(database, contentFiles);
    templateDatabase = database.$client.serialize();
  }
  return database;
}

/** Starts the real server on a free loopback port, with its own database and media directory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const mediaDirectory = mkdtempSync(join(tmpdir(), 'faseela-test-'));
  const clock = createTestClock(options.now);
  const realtime = createSocketRealtime();
  const sentMail: MailMessage[] = [];
  const logLines: string[] = [];
  const dependencies: Dependencies = {
    database: createTestDatabase(),
    clock,
    mailer: {
      sendMail(message) {
        sentMail.push(message);
        return Promise.resolve();
      },
    },
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    pushGateway: createSocketPushGateway(realtime),
    realtime,
    logger: pino({}, { write: line => logLines.push(line) }),
    settings: { safeguardingEmail: 'safeguarding@example.com', trustProxy: false },
  };
  setPublishedWeeks(dependencies, options.publishedWeekCount ?? PROGRAMME_WEEK_COUNT);

  const app = (options.createApp ?? createApp)(dependencies);
  const server = await startHttpServer(app, dependencies, { host: '127.0.0.1', port: 0 });
  const baseUrl = `http://127.0.0.1:${server.port}`;

  function signIn(user: UserRow): TestAccount {
    const token = issueToken(dependencies, user.id);
    return { ...user, token, client: createApiClient(baseUrl, token) };
  }

  return {
    baseUrl,
    dependencies,
    clock,
    sentMail,
    logLines,
    anonymousClient: createApiClient(baseUrl),
    signIn,
    createUser: seed => signIn(seedUser(dependencies, seed)),
    createStudent: seed => signIn(seedStudent(dependencies, seed)),
    createParent: seed => signIn(seedParent(dependencies, seed)),
    createTrainer: seed => signIn(seedTrainer(dependencies, seed)),
    stopServer: async () => {
      await server.stopServer(0);
      rmSync(mediaDirectory, { recursive: true, force: true });
    },
  };
}
