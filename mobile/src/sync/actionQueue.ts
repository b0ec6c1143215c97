import type { AccountStorage } from '../account/accountStorage';
import type { PracticeAction, PracticeSnapshot } from '../api/generated';
import type { JsonStorage } from '../store/jsonStorage';
import { isRecord, matchesShape } from '../store/storedShape';
import { EMPTY_SNAPSHOT } from './reducer';

const FORMAT_VERSION = 1;
const SNAPSHOT_NAME = 'snapshot';
const CHUNK_NAME_PREFIX = 'actions:';
/** Bounds the JSON that one tap writes, and keeps each key far below Android's 2 MB. */
const ACTIONS_PER_CHUNK = 100;

interface QueuedAction {
  /** Increases by one with each action of this account on this phone. */
  sequence: number;
  action: PracticeAction;
}

interface StoredChunk {
  version: number;
  entries: QueuedAction[];
}

interface StoredSnapshot {
  version: number;
  snapshot: PracticeSnapshot;
  /** The snapshot includes every action up to this sequence. */
  acknowledgedSequence: number;
}

export interface ActionQueue {
  getSnapshot(): PracticeSnapshot | null;
  listPendingActions(): PracticeAction[];
  appendAction(action: PracticeAction): void;
  /** Replaces the snapshot and removes the oldest `actionCount` actions, in one stored value. */
  acknowledgeActions(actionCount: number, snapshot: PracticeSnapshot): void;
}

const getChunkName = ({ sequence }: QueuedAction): string =>
  `${CHUNK_NAME_PREFIX}${Math.floor(sequence / ACTIONS_PER_CHUNK)}`;

function readSnapshot(storage: JsonStorage): StoredSnapshot | null {
  const value = storage.getItem(SNAPSHOT_NAME);
  const isValid = matchesShape(value, { snapshot: EMPTY_SNAPSHOT, acknowledgedSequence: 0 });
  return isValid ? (value as StoredSnapshot) : null;
}

/** Skips a malformed chunk or entry, and keeps the others. */
function readEntries(storage: JsonStorage): QueuedAction[] {
  return storage
    .listNames()
    .filter(name => name.startsWith(CHUNK_NAME_PREFIX))
    .map(name => storage.getItem(name))
    .flatMap(chunk => (isRecord(chunk) ? chunk.entries : []))
    .filter((entry): entry is QueuedAction => matchesShape(entry, { sequence: 0, action: {} }))
    .sort((first, second) => first.sequence - second.sequence);
}

export function loadActionQueue(storage: Pick<AccountStorage, 'retained' | 'state'>): ActionQueue {
  let storedSnapshot = readSnapshot(storage.state);
  let entries = readEntries(storage.retained);
  let acknowledgedSequence = storedSnapshot?.acknowledgedSequence ?? 0;

  function writeChunk(chunkName: string): void {
    const chunkEntries = entries.filter(entry => getChunkName(entry) === chunkName);
    if (chunkEntries.length > 0) {
      storage.retained.setItem(chunkName, {
        version: FORMAT_VERSION,
        entries: chunkEntries,
      } satisfies StoredChunk);
    } else {
      storage.retained.removeItem(chunkName);
    }
  }

  function removeAcknowledgedEntries(): void {
    const acknowledgedEntries = entries.filter(entry => entry.sequence <= acknowledgedSequence);
    entries = entries.slice(acknowledgedEntries.length);
    new Set(acknowledgedEntries.map(getChunkName)).forEach(writeChunk);
  }

  // The app may have exited between the write of a snapshot and the removal of its actions.
  removeAcknowledgedEntries();

  return {
    getSnapshot: () => storedSnapshot?.snapshot ?? null,
    listPendingActions: () => entries.map(entry => entry.action),
    appendAction(action) {
      const entry = { sequence: (entries.at(-1)?.sequence ?? acknowledgedSequence) + 1, action };
      entries.push(entry);
      writeChunk(getChunkName(entry));
    },
    acknowledgeActions(actionCount, snapshot) {
      acknowledgedSequence = entries[actionCount - 1]?.sequence ?? acknowledgedSequence;
      storedSnapshot = { version: FORMAT_VERSION, snapshot, acknowledgedSequence };
      storage.state.setItem(SNAPSHOT_NAME, storedSnapshot);
      removeAcknowledgedEntries();
    },
  };
}
