import type { Prayer } from '@faseela/domain';
import type { Coordinates } from '../utils/coordinates';
import type { AsrSchool, PrayerMethod } from '../utils/prayerMethods';
import { defineAccountStore } from './accountStore';

export interface SavedLocation extends Coordinates {
  /** A `device` location follows the phone's position; a `city` one stays until she changes it. */
  source: 'device' | 'city';
  /** Null for a device position that is far from every listed city. */
  cityName: string | null;
  countryCode: string;
}

interface PrayerSettings {
  location: SavedLocation | null;
  /** Null selects the default of the location's country, here and in `asrSchool`. */
  method: PrayerMethod | null;
  asrSchool: AsrSchool | null;
  adjustmentMinutes: Record<Prayer, number>;
}

/** `location` must never be sent to the server, a geocoder or the crash reporter. */
export const prayerSettingsStore = defineAccountStore<PrayerSettings>({
  name: 'prayerSettings',
  version: 1,
  area: 'state',
  initialState: {
    location: null,
    method: null,
    asrSchool: null,
    adjustmentMinutes: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  },
});
