import { useEffect } from 'react';
import { refreshActiveQueries } from '../account/queryClient';
import { getUser } from '../api/generated';
import { useUserRefresh } from './api/useUserAccount';
import { useAccount, useAccountEvent } from './useAccount';
import { useIsForeground, useRuntime } from './useRuntime';

const PROBE_INTERVAL_MS = 15_000;

/** Ends the offline state after a timeout, when neither the network nor the socket reconnects. */
function useServerProbe(): void {
  const { deviceStatusStore } = useRuntime();
  const { client, events } = useAccount();

  useEffect(() => {
    const interval = setInterval(() => {
      const { isForeground, isConnected, isServerReachable } = deviceStatusStore.getState();
      if (isForeground && isConnected && !isServerReachable) {
        void Promise.allSettled([getUser({ client }).then(() => events.emitEvent('refresh'))]);
      }
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deviceStatusStore, client, events]);
}

/** Holds the socket open in the foreground, and emits `refresh` whenever data may have been missed. */
export function useAccountLifecycle(): void {
  const { services, deviceStatusStore } = useRuntime();
  const { token, events, queryClient } = useAccount();
  const isForeground = useIsForeground();

  useUserRefresh();
  useServerProbe();
  useAccountEvent('refresh', () => {
    // GET /path opens a newly published week, whose days must not start in the background.
    if (isForeground) {
      refreshActiveQueries(queryClient);
    }
  });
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
