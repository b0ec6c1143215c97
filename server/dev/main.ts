import { join } from 'node:path';
import { pino } from 'pino';
import { systemClock } from '../src/adapters/clock';
import { createDiskMediaStorage } from '../src/adapters/mediaStorage';
import { createSocketPushGateway } from '../src/adapters/pushGateway';
import { createSocketRealtime } from '../src/adapters/realtime';
import { openDatabase } from '../src/db/database';
import type { Dependencies } from '../src/dependencies';
import { readContentFiles } from '../src/features/content/contentFiles';
import { importContent } from '../src/features/content/contentImport';
import { startHttpServer, stopOnSignal } from '../src/httpServer';
import { DEMO_ACCOUNTS } from './demo/accounts';
import { seedDemoData } from './demo/seedDemoData';
import { createDevApp } from './devApp';
import { createFakeMailer } from './fakeMailer';
import { createFakePushGateway } from './fakePushGateway';

const DATA_DIRECTORY = '.dev-data';
const PORT = 3000;

const realtime = createSocketRealtime();
const dependencies: Dependencies = {
  database: openDatabase(join(DATA_DIRECTORY, 'faseela.db')),
  clock: systemClock,
  mailer: createFakeMailer(),
  mediaStorage: createDiskMediaStorage(join(DATA_DIRECTORY, 'media')),
  pushGateway: createFakePushGateway(realtime),
  realtime,
  logger: pino({ level: 'warn' }),
  settings: { safeguardingEmail: 'safeguarding@example.com', trustProxy: false },
};

importContent(dependencies.database, readContentFiles());
// The fake gateway would print every notification of the replayed history.
await seedDemoData({ ...dependencies, pushGateway: createSocketPushGateway(realtime) });

// Listens on every interface, so that a phone on the same network can connect.
const server = await startHttpServer(createDevApp(dependencies), dependencies, {
  host: '0.0.0.0',
  port: PORT,
});
stopOnSignal(() => server.stopServer());

console.log(
  `\nFaseela API: http://localhost:${PORT}\nBrowser preview: http://localhost:8081\n\nDemo accounts:`,
);
for (const { email, description } of Object.values(DEMO_ACCOUNTS)) {
  console.log(`  ${email.padEnd(24)}${description}`);
}
console.log(
  `\nSign-in codes are printed here. Delete server/${DATA_DIRECTORY} to reset the data.\n`,
);
