import { addDaysToDate, type LocalDate, type Prayer } from '@faseela/domain';
import {
  Coordinates as AdhanCoordinates,
  CalculationMethod,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
} from 'adhan';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Coordinates } from './coordinates';
import { convertToDate } from './deviceDate';
import { convertToHijri } from './hijriCalendar';
import type { AsrSchool, PrayerMethod } from './prayerMethods';

const LATITUDE_STEP_DEGREES = 0.5;
/** Below this latitude every method has ordered times on every date. */
const MIN_FALLBACK_LATITUDE = 45;
const RAMADAN_MONTH = 9;
/** Umm al-Qura's interval from Maghrib to Isha, which is 90 minutes in the other months. */
const RAMADAN_ISHA_INTERVAL_MINUTES = 120;
/** No time zone is further than about 3.5 hours from the solar time of a place that uses it. */
const MAX_SOLAR_OFFSET_HOURS = 3.75;

export interface PrayerTimeOptions {
  coordinates: Coordinates;
  method: PrayerMethod;
  asrSchool: AsrSchool;
  adjustmentMinutes: Record<Prayer, number>;
}

export type DayTimes = Record<Prayer | 'sunrise', Date>;

/** The hours by which the device's clock is ahead of mean solar time at `longitude`. */
function calculateSolarOffsetHours(date: LocalDate, { longitude }: Coordinates): number {
  return -convertToDate(date).getTimezoneOffset() / 60 - longitude / 15;
}

export function isOutsideDeviceTimezone(date: LocalDate, coordinates: Coordinates): boolean {
  const offsetHours = Math.abs(calculateSolarOffsetHours(date, coordinates));
  return Math.min(offsetHours, Math.abs(24 - offsetHours)) > MAX_SOLAR_OFFSET_HOURS;
}

function calculateAtLatitude(
  date: LocalDate,
  latitude: number,
  { coordinates: { longitude }, method, asrSchool }: PrayerTimeOptions,
): PrayerTimes {
  const parameters = CalculationMethod[method]();
  parameters.madhab = asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  // HighLatitudeRule.recommended tests only northern latitudes.
  parameters.highLatitudeRule = HighLatitudeRule.recommended(
    new AdhanCoordinates(Math.abs(latitude), longitude),
  );
  if (method === 'UmmAlQura' && convertToHijri(date, 0).month === RAMADAN_MONTH) {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  }
  return new PrayerTimes(
    new AdhanCoordinates(latitude, longitude),
    convertToDate(date),
    parameters,
  );
}

/** False for an Invalid Date, with which every comparison is false. */
function hasOrderedTimes({ fajr, sunrise, dhuhr, asr, maghrib, isha }: DayTimes): boolean {
  return (
    fajr < sunrise &&
    sunrise < dhuhr &&
    dhuhr < asr &&
    asr < maghrib &&
    maghrib < isha &&
    isha < addHours(fajr, 24)
  );
}

/**
 * Near the poles this uses the nearest latitude that has ordered times on `date`. adhan's own
 * PolarCircleResolution can put Asr after Maghrib.
 */
export function calculateDayTimes(date: LocalDate, options: PrayerTimeOptions): DayTimes {
  const { coordinates, adjustmentMinutes } = options;
  // In Samoa, Tonga and Kiribati the civil date is one day ahead of the solar date.
  const dayOffset = Math.round(calculateSolarOffsetHours(date, coordinates) / 24);
  const solarDate = addDaysToDate(date, -dayOffset);

  let { latitude } = coordinates;
  let times = calculateAtLatitude(solarDate, latitude, options);
  while (!hasOrderedTimes(times) && Math.abs(latitude) > MIN_FALLBACK_LATITUDE) {
    latitude -= Math.sign(latitude) * LATITUDE_STEP_DEGREES;
    times = calculateAtLatitude(solarDate, latitude, options);
  }

  return {
    fajr: addMinutes(times.fajr, adjustmentMinutes.fajr),
    sunrise: times.sunrise,
    dhuhr: addMinutes(times.dhuhr, adjustmentMinutes.dhuhr),
    asr: addMinutes(times.asr, adjustmentMinutes.asr),
    maghrib: addMinutes(times.maghrib, adjustmentMinutes.maghrib),
    isha: addMinutes(times.isha, adjustmentMinutes.isha),
  };
}
