import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mailer';
import type { MediaStorage } from './adapters/mediaStorage';
import type { PushGateway } from './adapters/pushGateway';
import type { Realtime } from './adapters/realtime';
import type { Database } from './db/database';

/** Everything that the features reach outside their own code. An entry point builds it. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  pushGateway: PushGateway;
  realtime: Realtime;
  logger: Logger;
  settings: {
    safeguardingEmail: string;
    /** True when one reverse proxy in front of the server appends to X-Forwarded-For. */
    trustProxy: boolean;
  };
}
