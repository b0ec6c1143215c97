import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { refreshActiveQueries } from '../account/queryClient';
import { SignedInContext } from '../hooks/useAccount';
import { useAuthState } from '../hooks/useRuntime';
import { useTheme } from '../theme';
import { getFlowName, SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Tabs stay mounted, so showing one refetches older data. A pushed screen fetches on mount. */
const FOCUS_REFRESH_AGE_MS = 10_000;

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const user = useAuthState(state => state.user);
  const account = useAuthState(state => state.account);
  const signedInState = useMemo(() => account && user && { account, user }, [account, user]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  if (!signedInState) {
    return (
      <NavigationContainer theme={navigationTheme}>
        <SignedOutNavigator />
      </NavigationContainer>
    );
  }
  return (
    // The key discards the navigation state when the account or its flow changes.
    <SignedInContext
      key={`${signedInState.user.id}:${getFlowName(signedInState.user)}`}
      value={signedInState}
    >
      <NavigationContainer
        theme={navigationTheme}
        onStateChange={stackState => {
          if (stackState?.index === 0) {
            refreshActiveQueries(signedInState.account.queryClient, FOCUS_REFRESH_AGE_MS);
          }
        }}
      >
        <QueryClientProvider client={signedInState.account.queryClient}>
          <SignedInNavigator />
        </QueryClientProvider>
      </NavigationContainer>
    </SignedInContext>
  );
}
