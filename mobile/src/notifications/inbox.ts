import type { Account } from '../account/account';
import type { Notification } from '../api/generated';
import type { Services } from '../services/types';
import { getAccountKeyPrefix } from '../store/storageKeys';
import { matchesShape } from '../store/storedShape';
import { canFormatNotification } from './notificationText';
import { createTaskQueue } from './taskQueue';

// The inbox is not a zustand store: the background task writes it too, with or without a running
// app, so the device storage is its only copy.

export interface InboxEntry extends Notification {
  /**
   * - `pending`: not shown anywhere yet.
   * - `unread`: announced by a toast only.
   * - `read`: displayed by the system, or seen on the Inbox screen.
   */
  status: 'pending' | 'unread' | 'read';
}

type InboxOwner = Pick<Account, 'userId' | 'token'>;

/** At least the server's page size, so that every unacknowledged id is still recognised. */
const RECENT_ENTRY_COUNT = 50;

const ENTRY_TEMPLATE = { id: '', status: '', content: { type: '' } };

const enqueueUpdate = createTaskQueue();

const getInboxKey = (userId: string): string => `${getAccountKeyPrefix(userId, 'state')}inbox.v1`;

export async function isSignedIn(services: Services, { token }: InboxOwner): Promise<boolean> {
  return (await services.tokenStorage.readToken()) === token;
}

/** Newest first. An absent or corrupt inbox is empty, and a malformed entry is skipped. */
export async function readInbox(services: Services, { userId }: InboxOwner): Promise<InboxEntry[]> {
  const text = await services.storage.getItem(getInboxKey(userId));
  try {
    return (JSON.parse(text ?? '[]') as InboxEntry[]).filter(
      entry => matchesShape(entry, ENTRY_TEMPLATE) && canFormatNotification(entry.content),
    );
  } catch {
    return [];
  }
}

function updateInbox(
  services: Services,
  owner: InboxOwner,
  updateEntries: (entries: InboxEntry[]) => InboxEntry[],
): Promise<void> {
  return enqueueUpdate(async () => {
    const entries = updateEntries(await readInbox(services, owner)).filter(
      (entry, index) => index < RECENT_ENTRY_COUNT || entry.status !== 'read',
    );
    if (await isSignedIn(services, owner)) {
      await services.storage.setItem(getInboxKey(owner.userId), JSON.stringify(entries));
    }
  });
}

export function addInboxEntry(
  services: Services,
  owner: InboxOwner,
  entry: InboxEntry,
): Promise<void> {
  return updateInbox(services, owner, entries => [entry, ...entries]);
}

export function updateInboxStatus(
  services: Services,
  owner: InboxOwner,
  changedEntries: InboxEntry[],
  status: InboxEntry['status'],
): Promise<void> {
  const changedIds = new Set(changedEntries.map(entry => entry.id));
  return updateInbox(services, owner, entries =>
    entries.map(entry => (changedIds.has(entry.id) ? { ...entry, status } : entry)),
  );
}
