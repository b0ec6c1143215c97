import type { StoreApi } from 'zustand';
import { openAccount } from '../account/account';
import { eraseAccountData } from '../account/eraseAccountData';
import type { ApiError } from '../api/apiError';
import { createApiClient } from '../api/client';
import { revokeToken, type Credentials } from '../api/generated';
import { getErrorMessage } from '../i18n/errors';
import type { Services } from '../services/types';
import type { AuthState } from '../store/authStore';
import type { DeviceStatus } from '../store/deviceStatusStore';
import type { ToastState } from '../store/toastStore';

export interface AuthenticationDependencies {
  services: Services;
  authStore: StoreApi<AuthState>;
  deviceStatusStore: StoreApi<DeviceStatus>;
  toastStore: StoreApi<ToastState>;
}

export interface Authentication {
  restoreSignIn: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Works offline: the token is discarded whether or not the server can revoke it. */
  signOut: () => Promise<void>;
  /** Signs out and erases everything of an account that the server has deleted. */
  discardDeletedAccount: () => Promise<void>;
}

export function createAuthentication({
  services,
  authStore,
  deviceStatusStore,
  toastStore,
}: AuthenticationDependencies): Authentication {
  const { showToast } = toastStore.getState();

  async function deactivateAccount(isDeleted: boolean): Promise<void> {
    const { account } = authStore.getState();
    if (account) {
      authStore.setState({ user: null, account: null });
      await account.closeAccount();
      await eraseAccountData(services, account.userId, isDeleted);
    }
  }

  function handleSettledRequest(error: ApiError | null): void {
    if (error?.code === 'cancelled') {
      return;
    }
    deviceStatusStore.setState({ isServerReachable: error?.status !== null });
    if (error?.status === 401) {
      showToast(getErrorMessage(error), 'info');
      void deactivateAccount(error.code === 'account_deleted');
    }
  }

  async function activateAccount({ token, user }: Credentials): Promise<void> {
    const account = await openAccount(services, {
      userId: user.id,
      token,
      onRequestSettled: handleSettledRequest,
      showError: message => showToast(message, 'error'),
    });
    authStore.setState({ user, account });
  }

  return {
    restoreSignIn: async () => {
      const { user } = authStore.getState();
      const { tokenStorage, crashReporter } = services;
      if (!user) {
        // The iOS keychain survives a reinstall, so a token without a stored user is obsolete.
        await tokenStorage.deleteToken().catch(crashReporter.reportError);
        return;
      }
      // Once Android's keystore has lost its key, every read fails until a new token is written.
      const token = await tokenStorage.readToken().catch(crashReporter.reportError);
      if (token) {
        await activateAccount({ user, token });
      } else {
        await eraseAccountData(services, user.id, false);
        authStore.setState({ user: null });
      }
    },
    signIn: async credentials => {
      await services.tokenStorage.writeToken(credentials.token);
      await activateAccount(credentials);
    },
    signOut: async () => {
      const client = createApiClient(services, { token: authStore.getState().account?.token });
      await deactivateAccount(false);
      void Promise.allSettled([revokeToken({ client })]);
    },
    discardDeletedAccount: () => deactivateAccount(true),
  };
}
