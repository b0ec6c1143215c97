import type { Account } from '../../src/account/account';
import { startRuntime } from '../../src/runtime/runtime';
import { EMPTY_SNAPSHOT } from '../../src/sync/reducer';
import { createFakeServices } from '../support/fakeServices';
import { createSyncHandler } from '../support/fixtures';
import { startSignedInRuntime } from '../support/signedInRuntime';

function enqueueTaps({ syncEngine }: Account, tapCount: number): void {
  for (let index = 0; index < tapCount; index += 1) {
    syncEngine.enqueueAction({ type: 'dhikr_tap', dhikrId: 'subhanallah' });
  }
}

const getDhikrCount = (account: Account | null): number | undefined =>
  account?.syncEngine.store.getState().practiceState.dhikrCounts[0]?.count;

describe('the sync engine', () => {
  it('sends a burst of actions in one request', async () => {
    const services = createFakeServices({ 'POST /sync': createSyncHandler() });
    const { account } = await startSignedInRuntime(services);

    enqueueTaps(account, 33);
    await jest.advanceTimersByTimeAsync(5000);

    expect(services.api.requests).toHaveLength(1);
  });

  it('splits a long queue into batches of 500', async () => {
    const services = createFakeServices({ 'POST /sync': createSyncHandler() });
    const { account } = await startSignedInRuntime(services);
    enqueueTaps(account, 1001);

    await account.syncEngine.flushQueue();

    expect(
      services.api.requests.map(({ body }) => (body as { actions: unknown[] }).actions.length),
    ).toEqual([500, 500, 1]);
  });

  it('keeps actions that are queued during a request', async () => {
    const { account } = await startSignedInRuntime(
      createFakeServices({ 'POST /sync': createSyncHandler() }),
    );
    enqueueTaps(account, 20);

    const flush = account.syncEngine.flushQueue();
    enqueueTaps(account, 13);
    await flush;

    expect(getDhikrCount(account)).toBe(33);
  });

  it('restores pending actions after a restart', async () => {
    const services = createFakeServices();
    const { account } = await startSignedInRuntime(services);
    enqueueTaps(account, 250);
    await account.closeAccount();

    const { authStore } = await startRuntime(services);

    expect(getDhikrCount(authStore.getState().account)).toBe(250);
  });

  it.each(['state:snapshot', 'cache:queries'])(
    'keeps the queue when the %s entry is corrupt',
    async keySuffix => {
      jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());
      jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
      const services = createFakeServices();
      const { account } = await startSignedInRuntime(services);
      enqueueTaps(account, 3);
      await account.closeAccount();
      await services.storage.setItem(`account:user-1:${keySuffix}`, '{"truncated');

      const { authStore } = await startRuntime(services);

      expect(getDhikrCount(authStore.getState().account)).toBe(3);
    },
  );

  it.each([429, 503])('retries status %i after 2 s, then 4 s', async status => {
    const services = createFakeServices({ 'POST /sync': () => ({ status }) });
    const { account } = await startSignedInRuntime(services);

    account.syncEngine.requestFlush();
    await jest.advanceTimersByTimeAsync(6500);

    expect(services.api.requests).toHaveLength(3);
  });

  it('removes a rejected action and reports its cause', async () => {
    const results = [{ clientId: null, status: 'rejected', reason: 'date_in_future' }];
    const { runtime, account } = await startSignedInRuntime(
      createFakeServices({ 'POST /sync': () => ({ data: { results, snapshot: EMPTY_SNAPSHOT } }) }),
    );
    enqueueTaps(account, 1);

    await account.syncEngine.flushQueue();

    expect(account.syncEngine.store.getState().pendingCount).toBe(0);
    expect(runtime.toastStore.getState().toast?.message).toBe(
      '1 change couldn’t be saved, because your phone’s date is ahead.',
    );
  });
});
