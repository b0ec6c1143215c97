import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { Account } from '../account/account';
import type { AccountEventName } from '../account/accountEvents';
import type { User } from '../api/generated';

interface SignedInState {
  account: Account;
  user: User;
}

export const SignedInContext = createContext<SignedInState | null>(null);

function useSignedInState(): SignedInState {
  const state = use(SignedInContext);
  if (!state) {
    throw new Error('useAccount and useUser require a SignedInContext provider');
  }
  return state;
}

export function useAccount(): Account {
  return useSignedInState().account;
}

export function useUser(): User {
  return useSignedInState().user;
}

export function useAccountEvent(eventName: AccountEventName, listener: () => void): void {
  const { events } = useAccount();
  const handleEvent = useEffectEvent((emittedName: AccountEventName) => {
    if (emittedName === eventName) {
      listener();
    }
  });
  useEffect(() => events.addListener(emittedName => handleEvent(emittedName)), [events]);
}
