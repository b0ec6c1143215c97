import type { Services } from '../services/types';
import { clearAccountStorage } from './accountStorage';

/** Removes a closed account's data from the phone. Its unsynced work stays unless `isDeleted`. */
export async function eraseAccountData(
  services: Services,
  userId: string,
  isDeleted: boolean,
): Promise<void> {
  const removals = [
    services.tokenStorage.deleteToken(),
    clearAccountStorage(services.storage, userId, { keepRetained: !isDeleted }),
    services.notifications.cancelAllNotifications(),
    services.materialFiles.deleteAccountFiles(userId),
  ];
  if (isDeleted) {
    removals.push(services.recordingFiles.deleteAccountFiles(userId));
  }
  // The account's screens are already unmounted, so a failure can only be reported.
  await Promise.all(removals.map(removal => removal.catch(services.crashReporter.reportError)));
}
