import type { LocalDate } from '@faseela/domain';
import { useMemo } from 'react';
import { locationStore } from '../store/locationStore';
import { prayerPauseStore } from '../store/prayerPauseStore';
import { prayerSettingsStore } from '../store/prayerSettingsStore';
import { calculatePrayerTimes, type PrayerTime } from '../utils/currentPrayer';
import { getDefaultAsrSchool, getDefaultMethod } from '../utils/prayerMethods';
import type { PrayerTimeOptions } from '../utils/prayerTimes';

export interface PrayerSchedule {
  hasLocation: boolean;
  /** True while "Not praying today" is on. */
  isPaused: boolean;
  /** The five start times in order, or none without a location. */
  listPrayerTimes: (date: LocalDate) => PrayerTime[];
}

/** The settings with the country's defaults applied, or null without a location. */
export function usePrayerTimeOptions(): PrayerTimeOptions | null {
  const location = locationStore.useSelector(state => state.location);
  const { method, asrSchool, adjustmentMinutes } = prayerSettingsStore.useSelector(
    settings => settings,
  );
  return useMemo(
    () =>
      location && {
        coordinates: location,
        method: method ?? getDefaultMethod(location.countryCode),
        asrSchool: asrSchool ?? getDefaultAsrSchool(location.countryCode),
        adjustmentMinutes,
      },
    [location, method, asrSchool, adjustmentMinutes],
  );
}

/** The result keeps its identity until a setting changes. It needs no navigation context. */
export function usePrayerSchedule(): PrayerSchedule {
  const options = usePrayerTimeOptions();
  const isPaused = prayerPauseStore.useSelector(pause => pause.startDate !== null);
  return useMemo(
    () => ({
      hasLocation: options !== null,
      isPaused,
      listPrayerTimes: date => (options ? calculatePrayerTimes(date, options) : []),
    }),
    [options, isPaused],
  );
}
