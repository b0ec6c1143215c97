import type { PrayerPause } from '../utils/prayerPause';
import { defineAccountStore } from './accountStore';

/** "Not praying today". It must never be sent to the server or to the crash reporter. */
export const prayerPauseStore = defineAccountStore<PrayerPause>({
  name: 'prayerPause',
  version: 1,
  area: 'retained',
  initialState: { startDate: null, pastDates: [] },
});
