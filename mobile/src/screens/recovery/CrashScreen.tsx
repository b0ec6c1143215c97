import type { ReactNode } from 'react';
import { useAuthState, useRuntime } from '../../hooks/useRuntime';
import { RecoveryScreen } from './RecoveryScreen';

/** Offers sign-out, which clears cached data that fails on every retry and keeps unsynced work. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { authentication } = useRuntime();
  const isSignedIn = useAuthState(state => state.account !== null);
  return (
    <RecoveryScreen
      failure="render"
      onRetry={onRetry}
      onSignOut={isSignedIn ? () => void authentication.signOut().finally(onRetry) : undefined}
    />
  );
}
