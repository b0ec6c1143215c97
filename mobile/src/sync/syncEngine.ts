import { MAX_SYNC_BATCH_SIZE } from '@faseela/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from '../account/accountStorage';
import type { ApiClient } from '../api/client';
import {
  syncActions,
  type PracticeAction,
  type PracticeSnapshot,
  type RejectionReason,
} from '../api/generated';
import type { Clock } from '../services/clock';
import { calculateBackoffDelay } from '../utils/backoff';
import { loadActionQueue, type ActionQueue } from './actionQueue';
import { applyPendingActions, EMPTY_SNAPSHOT } from './reducer';

const FLUSH_DEBOUNCE_MS = 1000;

type WithoutEnvelope<Action> = Action extends unknown
  ? Omit<Action, 'clientId' | 'localDate' | 'occurredAt'>
  : never;

export type ActionPayload = WithoutEnvelope<PracticeAction>;

export interface SyncState {
  /** The last snapshot with the pending actions applied. */
  practiceState: PracticeSnapshot;
  hasSnapshot: boolean;
  pendingCount: number;
  /** The failure of the last request, or null. */
  error: Error | null;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Shows the action at once, stores it and schedules a flush. Returns the new practice state. */
  enqueueAction: (payload: ActionPayload) => PracticeSnapshot;
  /** Resolves once the actions queued before the call are acknowledged and the snapshot is fresh. */
  flushQueue: () => Promise<void>;
  /** Starts flushQueue without waiting; a failure is retried with backoff. */
  requestFlush: () => void;
}

interface SyncEngineOptions {
  client: ApiClient;
  storage: Pick<AccountStorage, 'retained' | 'state'>;
  clock: Clock;
  /** Aborting it stops the retries and keeps the queue. */
  signal: AbortSignal;
  createUuid: () => string;
  onRejected: (reason: RejectionReason, rejectedCount: number) => void;
}

function readSyncState(queue: ActionQueue): SyncState {
  const snapshot = queue.getSnapshot();
  const pendingActions = queue.listPendingActions();
  return {
    practiceState: applyPendingActions(snapshot ?? EMPTY_SNAPSHOT, pendingActions),
    hasSnapshot: snapshot !== null,
    pendingCount: pendingActions.length,
    error: null,
  };
}

export function createSyncEngine({
  client,
  storage,
  clock,
  signal,
  createUuid,
  onRejected,
}: SyncEngineOptions): SyncEngine {
  const queue = loadActionQueue(storage);
  const store = createStore(() => readSyncState(queue));
  let flushTimeout: ReturnType<typeof setTimeout> | undefined;
  let activeFlush: Promise<void> | null = null;
  /** The number of queued actions that the callers of flushQueue are waiting for. */
  let requestedCount = 0;
  let failureCount = 0;

  function scheduleFlush(delayMs: number): void {
    clearTimeout(flushTimeout);
    if (!signal.aborted) {
      flushTimeout = setTimeout(requestFlush, delayMs);
    }
  }

  async function sendBatch(): Promise<void> {
    const actions = queue.listPendingActions().slice(0, MAX_SYNC_BATCH_SIZE);
    const { data } = await syncActions({
      client,
      body: { timezone: clock.getTimezone(), actions },
    });
    queue.acknowledgeActions(data.results.length, data.snapshot);
    requestedCount -= actions.length;
    // Unchanged parts keep their identity, so that their screens do not render again.
    store.setState(state => replaceEqualDeep(state, readSyncState(queue)));

    const reasons = data.results.flatMap(result => result.reason ?? []);
    if (reasons[0]) {
      onRejected(reasons[0], reasons.length);
    }
  }

  async function sendRequestedBatches(): Promise<void> {
    try {
      do {
        await sendBatch();
      } while (requestedCount > 0);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      scheduleFlush(calculateBackoffDelay(failureCount));
      store.setState({ error: error as Error });
      throw error;
    } finally {
      activeFlush = null;
    }
    if (store.getState().pendingCount > 0) {
      scheduleFlush(FLUSH_DEBOUNCE_MS);
    }
  }

  function flushQueue(): Promise<void> {
    clearTimeout(flushTimeout);
    requestedCount = store.getState().pendingCount;
    activeFlush ??= sendRequestedBatches();
    return activeFlush;
  }

  function requestFlush(): void {
    void Promise.allSettled([flushQueue()]);
  }

  function enqueueAction(payload: ActionPayload): PracticeSnapshot {
    const action = {
      ...payload,
      clientId: createUuid(),
      localDate: clock.getToday(),
      occurredAt: clock.getNow().toISOString(),
    };
    queue.appendAction(action);
    store.setState(state => ({
      practiceState: applyPendingActions(state.practiceState, [action]),
      pendingCount: state.pendingCount + 1,
    }));
    // During a backoff the retry that is already scheduled sends this action too.
    if (failureCount === 0) {
      scheduleFlush(FLUSH_DEBOUNCE_MS);
    }
    return store.getState().practiceState;
  }

  signal.addEventListener('abort', () => clearTimeout(flushTimeout));
  return { store, enqueueAction, flushQueue, requestFlush };
}
