import type { Credentials } from '@faseela/mobile/src/api/generated';
import { Button } from '@faseela/mobile/src/components/Button';
import { useAuthState, useRuntime, useShowToast } from '@faseela/mobile/src/hooks/useRuntime';
import { spacing } from '@faseela/mobile/src/theme';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DemoAccount {
  email: string;
  label: string;
}

async function fetchJson<Body>(url: string, method = 'GET'): Promise<Body> {
  return (await (await fetch(url, { method })).json()) as Body;
}

/** One button per demo account, above the sign-in screen. */
export function DemoSignIn(): ReactNode {
  const { services, authentication } = useRuntime();
  const showToast = useShowToast();
  const isSignedOut = useAuthState(state => state.user === null);
  const [accounts, setAccounts] = useState<DemoAccount[]>([]);
  const accountsUrl = `${services.apiUrl}/dev/demo-accounts`;

  useEffect(() => {
    if (isSignedOut) {
      fetchJson<DemoAccount[]>(accountsUrl).then(setAccounts, () => setAccounts([]));
    }
  }, [accountsUrl, isSignedOut]);

  function signIn(email: string): void {
    fetchJson<Credentials>(`${accountsUrl}/${email}/token`, 'POST')
      .then(authentication.signIn)
      .catch(() => showToast(`The dev server at ${services.apiUrl} did not answer`, 'error'));
  }

  return (
    isSignedOut &&
    accounts.length > 0 && (
      <View style={styles.accounts}>
        {accounts.map(({ email, label }) => (
          <Button
            key={email}
            size="small"
            variant="secondary"
            label={label}
            onPress={() => signIn(email)}
          />
        ))}
        <Button size="small" variant="accent" label="Hide" onPress={() => setAccounts([])} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  accounts: {
    position: 'absolute',
    top: 60,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
