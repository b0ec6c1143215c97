import { openJsonStorage } from '../../src/store/jsonStorage';
import { createFakeStorage } from '../support/fakeStorage';

describe('openJsonStorage', () => {
  it('evicts the cache when the storage is full', async () => {
    const storage = createFakeStorage();
    await storage.setItem('account:user-1:cache:surah', '{}');
    const jsonStorage = await openJsonStorage(storage, 'account:user-1:retained:', jest.fn());
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    jsonStorage.setItem('actions:0', []);
    await jsonStorage.waitForWrites();

    expect(await storage.getAllKeys()).toEqual(['account:user-1:retained:actions:0']);
  });

  it('reports a write that still fails after the eviction', async () => {
    const storage = createFakeStorage();
    const onWriteError = jest.fn();
    const jsonStorage = await openJsonStorage(storage, 'device:', onWriteError);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    jsonStorage.setItem('auth', {});
    await jsonStorage.waitForWrites();

    expect(onWriteError).toHaveBeenCalledTimes(1);
  });
});
