import pino, { type Logger } from 'pino';
import { systemClock } from './adapters/clock';
import { createSmtpMailer } from './adapters/mailer';
import { createDiskMediaStorage } from './adapters/mediaStorage';
import { createSocketPushGateway } from './adapters/pushGateway';
import { createSocketRealtime } from './adapters/realtime';
import { createApp } from './app';
import { openDatabase } from './db/database';
import { acquireProcessLock } from './db/processLock';
import type { Dependencies } from './dependencies';
import { readEnvironment, type Environment } from './environment';
import { readContentFiles } from './features/content/contentFiles';
import { importContent } from './features/content/contentImport';
import { scheduleCleanup } from './features/maintenance/cleanup';
import { deleteOrphanMedia } from './features/maintenance/orphanMedia';
import { startHttpServer, stopOnSignal } from './httpServer';

const MAX_LOG_BUFFER_BYTES = 1024 * 1024;

function createLogger(): Logger {
  const destination = pino.destination({ sync: true, maxLength: MAX_LOG_BUFFER_BYTES });
  // Without a listener, a log file on a full disk would end the process.
  destination.on('error', () => undefined);
  return pino(destination);
}

function createDependencies(environment: Environment, logger: Logger): Dependencies {
  const realtime = createSocketRealtime();
  return {
    database: openDatabase(environment.DATABASE_PATH),
    clock: systemClock,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    mediaStorage: createDiskMediaStorage(environment.MEDIA_DIRECTORY),
    pushGateway: createSocketPushGateway(realtime),
    realtime,
    logger,
    settings: {
      safeguardingEmail: environment.SAFEGUARDING_EMAIL,
      trustProxy: environment.TRUST_PROXY,
    },
  };
}

async function startServer(environment: Environment, logger: Logger): Promise<void> {
  const releaseProcessLock = acquireProcessLock(environment.DATABASE_PATH);
  const dependencies = createDependencies(environment, logger);
  const deletedOrphanCount = await deleteOrphanMedia(dependencies);
  importContent(dependencies.database, readContentFiles());

  const server = await startHttpServer(createApp(dependencies), dependencies, {
    host: environment.HOST,
    port: environment.PORT,
  });
  const cleanupJob = scheduleCleanup(dependencies);
  stopOnSignal(async () => {
    logger.info('stopping');
    cleanupJob.stop();
    await server.stopServer();
    releaseProcessLock();
  });
  logger.info({ host: environment.HOST, port: server.port, deletedOrphanCount }, 'listening');
}

try {
  await startServer(readEnvironment(), createLogger());
} catch (error) {
  console.error(error);
  process.exit(1);
}
