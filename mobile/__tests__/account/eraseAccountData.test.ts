import { eraseAccountData } from '../../src/account/eraseAccountData';
import { createFakeServices } from '../support/fakeServices';

describe('eraseAccountData', () => {
  it('cancels the notifications at sign-out', async () => {
    const services = createFakeServices();

    await eraseAccountData(services, 'user-1', false);

    expect(services.notifications.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });

  it('deletes the downloaded materials at sign-out', async () => {
    const services = createFakeServices();

    await eraseAccountData(services, 'user-1', false);

    expect(services.materialFiles.deleteAccountFiles).toHaveBeenCalledWith('user-1');
  });

  it.each([
    [false, []],
    [true, [['user-1']]],
  ])('with isDeleted %s deletes the recordings of %j', async (isDeleted, expectedCalls) => {
    const services = createFakeServices();

    await eraseAccountData(services, 'user-1', isDeleted);

    expect(jest.mocked(services.recordingFiles.deleteAccountFiles).mock.calls).toEqual(
      expectedCalls,
    );
  });

  it('keeps the unsynced work of another account', async () => {
    const services = createFakeServices();
    await services.storage.setItem('account:user-1:retained:actions:0', '[]');
    await services.storage.setItem('account:user-12:retained:actions:0', '[]');

    await eraseAccountData(services, 'user-1', true);

    expect(await services.storage.getAllKeys()).toEqual(['account:user-12:retained:actions:0']);
  });

  it('clears the storage when another removal fails', async () => {
    const services = createFakeServices();
    await services.storage.setItem('account:user-1:cache:queries', '{}');
    jest.mocked(services.materialFiles.deleteAccountFiles).mockRejectedValue(new Error('EBUSY'));

    await eraseAccountData(services, 'user-1', false);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});
