import type { Prayer } from '@faseela/domain';
import type { AsrSchool, PrayerMethod } from '../utils/prayerMethods';
import { defineAccountStore } from './accountStore';

export const NO_ADJUSTMENTS: Record<Prayer, number> = {
  fajr: 0,
  dhuhr: 0,
  asr: 0,
  maghrib: 0,
  isha: 0,
};

interface PrayerSettings {
  /** Null selects the default of the location's country, here and in `asrSchool`. */
  method: PrayerMethod | null;
  asrSchool: AsrSchool | null;
  adjustmentMinutes: Record<Prayer, number>;
}

/** Retained: the server has no copy, and a reset would change the prayer times without notice. */
export const prayerSettingsStore = defineAccountStore<PrayerSettings>({
  name: 'prayerSettings',
  version: 1,
  area: 'retained',
  initialState: { method: null, asrSchool: null, adjustmentMinutes: NO_ADJUSTMENTS },
});
