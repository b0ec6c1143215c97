import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Account } from '../../account/account';
import {
  getUser,
  updateAccountSettings,
  updateProfile,
  type AccountSettings,
  type Profile,
  type User,
} from '../../api/generated';
import { pendingSettingsStore } from '../../store/pendingSettingsStore';
import { useAccount, useAccountEvent, useUser } from '../useAccount';
import { useRuntime, useServices } from '../useRuntime';
import { useSubmission, type Submission } from './useSubmission';

const USER_QUERY_KEY = ['user'];

/** Sends the pending settings, if there are any; either response is the current user. */
async function fetchUser(account: Account): Promise<User> {
  const { client } = account;
  const pendingStore = pendingSettingsStore.getStore(account);
  const { settings } = pendingStore.getState();
  if (!settings) {
    return (await getUser({ client })).data;
  }
  const { data: user } = await updateAccountSettings({ client, body: settings });
  if (pendingStore.getState().settings !== settings) {
    return fetchUser(account);
  }
  pendingStore.setState({ settings: null });
  return user;
}

/** Copies the server's user into the auth store, which useUser reads. */
export function useUserRefresh(): void {
  const { authStore } = useRuntime();
  const account = useAccount();
  const { signal } = account;
  const { data: user, refetch } = useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: () => fetchUser(account),
    meta: { isMemoryOnly: true },
  });

  // The server closes the socket when it revokes a token; this request then receives the 401.
  useAccountEvent('disconnect', () => void refetch());

  useEffect(() => {
    if (user && !signal.aborted) {
      authStore.setState(state => ({ user: replaceEqualDeep(state.user, user) }));
    }
  }, [authStore, signal, user]);
}

/** Returns a function that stores a changed user and discards any older response in flight. */
export function useStoreUser(): (user: User) => void {
  const { authStore } = useRuntime();
  const { queryClient } = useAccount();
  return user => {
    void queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
    queryClient.setQueryData(USER_QUERY_KEY, user);
    authStore.setState({ user });
  };
}

export function useUpdateProfile(): Submission<Omit<Profile, 'timezone'>> {
  const { clock } = useServices();
  const { client } = useAccount();
  const storeUser = useStoreUser();
  return useSubmission(async (profile: Omit<Profile, 'timezone'>) => {
    storeUser(
      (await updateProfile({ client, body: { ...profile, timezone: clock.getTimezone() } })).data,
    );
  });
}

export function useUpdateAccountSettings(): Submission<AccountSettings> {
  const { client } = useAccount();
  const storeUser = useStoreUser();
  return useSubmission(async (body: AccountSettings) => {
    storeUser((await updateAccountSettings({ client, body })).data);
  });
}

/** The offset takes effect at once, also offline, and reaches the account with the next refresh. */
export function useSetHijriOffset(): (hijriOffset: number) => void {
  const { queryClient } = useAccount();
  const user = useUser();
  const storeUser = useStoreUser();
  const setPendingSettings = pendingSettingsStore.useSetState();
  return hijriOffset => {
    setPendingSettings({ settings: { hijriOffset } });
    storeUser({ ...user, hijriOffset });
    void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
  };
}
