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

  it('reports a write that keeps failing once', async () => {
    const storage = createFakeStorage();
    const onWriteError = jest.fn();
    const jsonStorage = await openJsonStorage(storage, 'device:', onWriteError);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    jsonStorage.setItem('auth', {});
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onWriteError).toHaveBeenCalledTimes(1);
  });

  it('repeats a failed write until the storage accepts it', async () => {
    const storage = createFakeStorage();
    const jsonStorage = await openJsonStorage(storage, 'device:', jest.fn());
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    jsonStorage.setItem('auth', {});
    await jest.advanceTimersByTimeAsync(12_000);

    setItem.mockRestore();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await storage.getItem('device:auth')).toBe('{}');
  });

  it('repeats a failed write when it is closed', async () => {
    const storage = createFakeStorage();
    const jsonStorage = await openJsonStorage(storage, 'device:', jest.fn());
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    jsonStorage.setItem('auth', {});
    await jsonStorage.waitForWrites();

    setItem.mockRestore();
    await jsonStorage.closeStorage();

    expect(await storage.getItem('device:auth')).toBe('{}');
  });
});
