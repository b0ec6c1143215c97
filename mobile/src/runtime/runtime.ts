import type { StoreApi } from 'zustand';
import { createApiClient, type ApiClient } from '../api/client';
import { commonCopy } from '../i18n/common';
import type { Services } from '../services/types';
import { createAppearanceStore, type AppearanceState } from '../store/appearanceStore';
import { createAuthStore } from '../store/authStore';
import { createDeviceStatusStore } from '../store/deviceStatusStore';
import { openJsonStorage } from '../store/jsonStorage';
import { DEVICE_KEY_PREFIX } from '../store/storageKeys';
import { createToastStore } from '../store/toastStore';
import {
  createAuthentication,
  type Authentication,
  type AuthenticationDependencies,
} from './authentication';

/** The state that lasts from launch to exit, whoever is signed in. */
export interface Runtime extends AuthenticationDependencies {
  appearanceStore: StoreApi<AppearanceState>;
  authentication: Authentication;
  anonymousClient: ApiClient;
}

/** Reads only the phone's storage, so a launch never waits for the network. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const toastStore = createToastStore();
  const deviceStorage = await openJsonStorage(services.storage, DEVICE_KEY_PREFIX, () =>
    toastStore.getState().showToast(commonCopy.storageFailed, 'error'),
  );
  const dependencies = {
    services,
    toastStore,
    authStore: createAuthStore(deviceStorage),
    deviceStatusStore: createDeviceStatusStore(services.clock.getToday()),
  };
  const authentication = createAuthentication(dependencies);
  await authentication.restoreSignIn();
  return {
    ...dependencies,
    authentication,
    appearanceStore: createAppearanceStore(deviceStorage),
    anonymousClient: createApiClient(services),
  };
}
