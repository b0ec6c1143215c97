import type { Services } from '../services/types';
import { clearAccountStorage } from './accountStorage';

/** Removes a closed account's data from the phone. Its unsynced work stays unless `isDeleted`. */
export async function eraseAccountData(
  services: Services,
  userId: string,
  isDeleted: boolean,
): Promise<void> {
  await Promise.all([
    services.tokenStorage.deleteToken(),
    clearAccountStorage(services.storage, userId, { keepRetained: !isDeleted }),
  ]);
}
