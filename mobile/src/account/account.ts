import type { QueryClient } from '@tanstack/react-query';
import type { ApiError } from '../api/apiError';
import { createApiClient, type ApiClient } from '../api/client';
import { commonCopy } from '../i18n/common';
import { getRejectionMessage } from '../i18n/errors';
import type { Services } from '../services/types';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { createAccountEvents, type AccountEvents } from './accountEvents';
import { openAccountStorage, type AccountStorage } from './accountStorage';
import { openQueryClient } from './queryClient';

/** Everything that belongs to one sign-in. Nothing in it is shared with the next account. */
export interface Account {
  userId: string;
  token: string;
  /** Aborted by closeAccount. */
  signal: AbortSignal;
  client: ApiClient;
  queryClient: QueryClient;
  storage: AccountStorage;
  syncEngine: SyncEngine;
  events: AccountEvents;
  /**
   * closeAccount runs `task` and keeps the storage open until it settles, so that work in progress
   * survives an expired sign-in. Returns the function that removes the task.
   */
  addCloseTask: (task: () => Promise<void>) => () => void;
  closeAccount(): Promise<void>;
}

interface AccountOptions {
  userId: string;
  token: string;
  onRequestSettled: (error: ApiError | null) => void;
  showError: (message: string) => void;
}

export async function openAccount(
  services: Services,
  { userId, token, onRequestSettled, showError }: AccountOptions,
): Promise<Account> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const client = createApiClient(services, { token, signal, onSettled: onRequestSettled });
  const storage = await openAccountStorage(services.storage, {
    userId,
    signal,
    onWriteError: () => showError(commonCopy.storageFailed),
  });
  const closeTasks = new Set<() => Promise<void>>();
  return {
    userId,
    token,
    signal,
    client,
    storage,
    queryClient: await openQueryClient(storage.cache, signal),
    syncEngine: createSyncEngine({
      client,
      storage,
      signal,
      clock: services.clock,
      createUuid: () => services.device.createUuid(),
      onRejected: (reason, rejectedCount) => showError(getRejectionMessage(reason, rejectedCount)),
    }),
    events: createAccountEvents(),
    addCloseTask: task => {
      closeTasks.add(task);
      return () => void closeTasks.delete(task);
    },
    async closeAccount() {
      abortController.abort();
      await Promise.allSettled([...closeTasks].map(runTask => runTask()));
      await Promise.all([storage.retained.closeStorage(), storage.state.closeStorage()]);
    },
  };
}
