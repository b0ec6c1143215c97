import { pino } from 'pino';
import { systemClock } from './adapters/clock';
import { createSmtpMailer } from './adapters/mailer';
import { createDiskMediaStorage } from './adapters/mediaStorage';
import { createSocketPushGateway } from './adapters/pushGateway';
import { createSocketRealtime } from './adapters/realtime';
import { createApp } from './app';
import { openDatabase } from './db/database';
import type { Dependencies } from './dependencies';
import { readEnvironment } from './environment';
import { readContentFiles } from './features/content/contentFiles';
import { importContent } from './features/content/contentImport';
import { startHttpServer, stopOnSignal } from './httpServer';

const environment = readEnvironment();
const realtime = createSocketRealtime();
const dependencies: Dependencies = {
  database: openDatabase(environment.DATABASE_PATH),
  clock: systemClock,
  mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  mediaStorage: createDiskMediaStorage(environment.MEDIA_DIRECTORY),
  pushGateway: createSocketPushGateway(realtime),
  realtime,
  logger: pino(),
  settings: {
    safeguardingEmail: environment.SAFEGUARDING_EMAIL,
    trustProxy: environment.TRUST_PROXY,
  },
};

importContent(dependencies.database, readContentFiles());

const server = await startHttpServer(createApp(dependencies), dependencies, {
  host: environment.HOST,
  port: environment.PORT,
});
stopOnSignal(() => server.stopServer());
dependencies.logger.info({ host: environment.HOST, port: server.port }, 'listening');
