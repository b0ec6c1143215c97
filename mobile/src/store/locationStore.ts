import type { Coordinates } from '../utils/coordinates';
import { defineAccountStore } from './accountStore';

export interface SavedLocation extends Coordinates {
  /** A `device` location follows the phone's position; a `city` location is fixed. */
  source: 'device' | 'city';
  /** Null for a device position that is far from every listed city. */
  cityName: string | null;
  countryCode: string;
}

/**
 * `location` must never be sent to the server, a geocoder or the crash reporter. It can be a
 * child's home, so sign-out removes it.
 */
export const locationStore = defineAccountStore<{ location: SavedLocation | null }>({
  name: 'location',
  version: 1,
  area: 'state',
  initialState: { location: null },
});
