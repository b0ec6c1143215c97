import { getUser } from '../../src/api/generated';
import { startRuntime } from '../../src/runtime/runtime';
import type { Services } from '../../src/services/types';
import { createFakeServices } from '../support/fakeServices';
import { createSyncHandler, createUser } from '../support/fixtures';
import { startSignedInRuntime } from '../support/signedInRuntime';

async function listAccountKeys({ storage }: Services): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(0);
  return (await storage.getAllKeys()).filter(key => key.startsWith('account:'));
}

describe('launch', () => {
  it('stays signed in without a network', async () => {
    const services = createFakeServices();
    await startSignedInRuntime(services);

    const { authStore } = await startRuntime(services);

    expect(authStore.getState().account?.userId).toBe('user-1');
  });

  it('deletes a keychain token that survived a reinstall', async () => {
    const services = createFakeServices();
    await services.tokenStorage.writeToken('obsolete-token');

    await startRuntime(services);

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('signs out when the keychain cannot be read', async () => {
    const services = createFakeServices();
    await startSignedInRuntime(services);
    jest.spyOn(services.tokenStorage, 'readToken').mockRejectedValue(new Error('E_CRYPTO_FAILED'));

    const { authStore } = await startRuntime(services);

    expect(authStore.getState().user).toBeNull();
  });

  it('keeps only unsynced work when the token is missing', async () => {
    const services = createFakeServices();
    const { account } = await startSignedInRuntime(services);
    await account.storage.cache.setItem('surah:1', '{}');
    account.syncEngine.enqueueAction({ type: 'sunnah_tap' });
    await account.closeAccount();
    await services.tokenStorage.deleteToken();

    await startRuntime(services);

    expect(await listAccountKeys(services)).toEqual(['account:user-1:retained:actions:0']);
  });
});

describe('signOut', () => {
  it('discards the token without a network', async () => {
    const services = createFakeServices();
    const { runtime } = await startSignedInRuntime(services);

    await runtime.authentication.signOut();

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('clears the cache and keeps unsynced actions', async () => {
    const services = createFakeServices({ 'POST /sync': createSyncHandler() });
    const { runtime, account } = await startSignedInRuntime(services);
    account.queryClient.setQueryData(['reviews'], []);
    await account.syncEngine.flushQueue();
    account.syncEngine.enqueueAction({ type: 'sunnah_tap' });

    await runtime.authentication.signOut();

    expect(await listAccountKeys(services)).toEqual(['account:user-1:retained:actions:0']);
  });

  it('stores the write of a close task', async () => {
    const services = createFakeServices();
    const { runtime, account } = await startSignedInRuntime(services);
    account.addCloseTask(async () => {
      await services.recordingFiles.storeFile('user-1', 'a', 'file:///output.m4a');
      account.storage.retained.setItem('draft', 'a');
    });

    await runtime.authentication.signOut();

    expect(await listAccountKeys(services)).toEqual(['account:user-1:retained:draft']);
  });

  it('drops a response that arrives afterwards', async () => {
    const services = createFakeServices({
      'GET /me': () =>
        new Promise(resolve => setTimeout(() => resolve({ data: createUser() }), 1000)),
    });
    const { runtime, account } = await startSignedInRuntime(services);
    const results = Promise.allSettled([getUser({ client: account.client })]);
    await jest.advanceTimersByTimeAsync(500);

    await runtime.authentication.signOut();
    await jest.advanceTimersByTimeAsync(500);

    expect(await results).toMatchObject([{ reason: { code: 'cancelled' } }]);
  });

  it('sends nothing of the first account under the token of the second', async () => {
    const services = createFakeServices({ 'POST /sync': createSyncHandler() });
    const first = await startSignedInRuntime(services);
    first.account.syncEngine.enqueueAction({ type: 'sunnah_tap' });
    await first.runtime.authentication.signOut();

    const second = await startSignedInRuntime(services, createUser({ id: 'user-2' }));
    await second.account.syncEngine.flushQueue();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.api.requests.filter(({ route }) => route === 'POST /sync')).toMatchObject([
      { body: { actions: [] } },
    ]);
  });
});

describe('a failed response', () => {
  it.each([
    [401, false],
    [403, true],
    [500, true],
  ])('with status %i leaves the signed-in state %s', async (status, expectedState) => {
    const { runtime, account } = await startSignedInRuntime(
      createFakeServices({ 'GET /me': () => ({ status }) }),
    );

    await Promise.allSettled([getUser({ client: account.client })]);

    expect(runtime.authStore.getState().user !== null).toBe(expectedState);
  });

  it.each([
    ['unauthorized', ['account:user-1:retained:actions:0']],
    ['account_deleted', []],
  ])('with 401 %s leaves the keys %j', async (code, expectedKeys) => {
    const services = createFakeServices({ 'POST /sync': () => ({ status: 401, data: { code } }) });
    const { account } = await startSignedInRuntime(services);
    account.syncEngine.enqueueAction({ type: 'sunnah_tap' });

    account.syncEngine.requestFlush();

    expect(await listAccountKeys(services)).toEqual(expectedKeys);
  });
});
