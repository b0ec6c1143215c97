import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { Coordinates } from '../utils/coordinates';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_CACHED_POSITION_AGE_MS = 10 * 60_000;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Geolocation {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system dialog if the system still allows it. */
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Needs the permission. Without a fix it resolves to null or rejects. */
  getPosition(): Promise<Coordinates | null>;
}

/** getCurrentPositionAsync has no timeout option. */
function getCurrentPositionWithTimeout(): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    // Android's settings dialog would otherwise appear at each silent refresh.
    void getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}

export const nativeGeolocation: Geolocation = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  hasServicesEnabled: hasServicesEnabledAsync,
  async getPosition() {
    const position =
      (await getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await getCurrentPositionWithTimeout());
    return position?.coords ?? null;
  },
};
