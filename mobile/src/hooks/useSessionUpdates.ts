import { useSessions } from './api/useSessions';
import { useAccountEvent } from './useAccount';

/** Keeps the student's sessions cached for offline use, whichever screen is open. */
export function useSessionUpdates(): void {
  const { refetch } = useSessions();
  useAccountEvent('session:changed', () => void refetch());
}
