import { randomUUID } from 'node:crypto';
import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import { createFakeStorage } from '../../mobile/__tests__/support/fakeStorage';
import { clearAccountStorage, openAccountStorage } from '../../mobile/src/account/accountStorage';
import { hasErrorCode } from '../../mobile/src/api/apiError';
import { createApiClient } from '../../mobile/src/api/client';
import type { Clock } from '../../mobile/src/services/clock';
import { createSyncEngine, type SyncEngine } from '../../mobile/src/sync/syncEngine';
import { getLocalDate } from '../../server/src/utils/timezone';
import type { TestAccount, TestServer } from '../../server/testing/testServer';

export const NETWORK_FAULTS = ['none', 'dropRequest', 'dropResponse'] as const;

export interface SimulatedDevice {
  /** Mutable. */
  conditions: { timezone: string; networkFault: (typeof NETWORK_FAULTS)[number] };
  clock: Clock;
  getSyncEngine(): SyncEngine;
  /** Ignores network failures. After a 401 it signs out and in again, as the user would. */
  flushQueue(): Promise<void>;
  restartApp(): Promise<void>;
  revokeToken(): Promise<void>;
  closeApp(): Promise<void>;
}

/** The app's storage, API client and sync engine, connected to `server` over real HTTP. */
export async function startSimulatedDevice(
  server: TestServer,
  student: TestAccount,
): Promise<SimulatedDevice> {
  const deviceStorage = createFakeStorage();
  const conditions: SimulatedDevice['conditions'] = {
    timezone: student.timezone,
    networkFault: 'none',
  };
  const clock: Clock = {
    getNow: () => server.clock.now(),
    getToday: () => getLocalDate(server.clock.now(), conditions.timezone),
    getTimezone: () => conditions.timezone,
  };
  let account = server.signIn(student);

  const httpAdapter: AxiosAdapter = async config => {
    const { networkFault } = conditions;
    const response = networkFault !== 'dropRequest' && (await getAdapter('fetch')(config));
    if (!response || networkFault === 'dropResponse') {
      throw new AxiosError(`Simulated ${networkFault}`, AxiosError.ERR_NETWORK);
    }
    return response;
  };

  async function launchApp(): Promise<{ syncEngine: SyncEngine; closeApp: () => Promise<void> }> {
    const abortController = new AbortController();
    const { signal } = abortController;
    const storage = await openAccountStorage(deviceStorage, {
      userId: student.id,
      signal,
      onWriteError: console.error,
    });
    const client = createApiClient(
      { apiUrl: server.baseUrl, httpAdapter },
      { token: account.token, signal },
    );
    return {
      syncEngine: createSyncEngine({
        client,
        storage,
        clock,
        signal,
        createUuid: randomUUID,
        onRejected: console.error,
      }),
      closeApp: async () => {
        abortController.abort();
        await Promise.all([storage.retained.closeStorage(), storage.state.closeStorage()]);
      },
    };
  }

  let app = await launchApp();
  return {
    conditions,
    clock,
    getSyncEngine: () => app.syncEngine,
    async flushQueue() {
      const [result] = await Promise.allSettled([app.syncEngine.flushQueue()]);
      if (result.status === 'rejected' && hasErrorCode(result.reason, 'unauthorized')) {
        await app.closeApp();
        await clearAccountStorage(deviceStorage, student.id, { keepRetained: true });
        account = server.signIn(student);
        app = await launchApp();
      }
    },
    async restartApp() {
      await app.closeApp();
      app = await launchApp();
    },
    async revokeToken() {
      await account.client.post('/auth/sign-out');
    },
    closeApp: () => app.closeApp(),
  };
}
