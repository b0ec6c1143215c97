import { useEffect } from 'react';
import { refreshActiveQueries } from '../account/queryClient';
import { useUserRefresh } from './api/useUserAccount';
import { useAccount, useAccountEvent } from './useAccount';
import { useIsForeground, useRuntime } from './useRuntime';

/** Holds the socket open in the foreground, and emits `refresh` whenever data may have been missed. */
export function useAccountLifecycle(): void {
  const { services, deviceStatusStore } = useRuntime();
  const { token, events, queryClient } = useAccount();
  const isForeground = useIsForeground();

  useUserRefresh();
  useAccountEvent('refresh', () => refreshActiveQueries(queryClient));
  useAccountEvent('connect', () => events.emitEvent('refresh'));

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    events.emitEvent('refresh');
    return services.realtime.connectSocket(services.apiUrl, token, events.emitEvent);
  }, [services, token, events, isForeground]);

  useEffect(
    () =>
      deviceStatusStore.subscribe((status, previousStatus) => {
        if (status.isConnected && !previousStatus.isConnected) {
          events.emitEvent('refresh');
        }
      }),
    [deviceStatusStore, events],
  );
}
