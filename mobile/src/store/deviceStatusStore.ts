import type { LocalDate } from '@faseela/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DeviceStatus {
  isConnected: boolean;
  /** False from a request that got no response until the next response. */
  isServerReachable: boolean;
  isForeground: boolean;
  isMotionReduced: boolean;
  today: LocalDate;
}

export function createDeviceStatusStore(today: LocalDate): StoreApi<DeviceStatus> {
  return createStore<DeviceStatus>(() => ({
    isConnected: true,
    isServerReachable: true,
    isForeground: true,
    isMotionReduced: false,
    today,
  }));
}

export function selectIsOffline(status: DeviceStatus): boolean {
  return !status.isConnected || !status.isServerReachable;
}
