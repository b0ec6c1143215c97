import { listConsecutiveDates } from '@faseela/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { calculatePrayerTimes, findCurrentPrayer } from '../../src/utils/currentPrayer';
import { formatDate } from '../../src/utils/dateFormat';
import { getDefaultAsrSchool, getDefaultMethod } from '../../src/utils/prayerMethods';
import {
  calculateDayTimes,
  isOutsideDeviceTimezone,
  type PrayerTimeOptions,
} from '../../src/utils/prayerTimes';

const LONDON_OPTIONS: PrayerTimeOptions = {
  coordinates: { latitude: 51.5074, longitude: -0.1278 },
  method: 'MuslimWorldLeague',
  asrSchool: 'standard',
  adjustmentMinutes: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
};

function formatTimes(
  date: string,
  overrides: Partial<PrayerTimeOptions> = {},
): Record<string, string> {
  const times = calculatePrayerTimes(date, { ...LONDON_OPTIONS, ...overrides });
  return Object.fromEntries(times.map(({ prayer, time }) => [prayer, formatDate(time, 'time')]));
}

describe('calculatePrayerTimes', () => {
  it('returns the five times for London on 2027-01-08', () => {
    expect(formatTimes('2027-01-08')).toEqual({
      fajr: '6:02 am',
      dhuhr: '12:08 pm',
      asr: '1:53 pm',
      maghrib: '4:10 pm',
      isha: '6:06 pm',
    });
  });

  it('separates Fajr from Isha in London on 2027-06-21', () => {
    expect(formatTimes('2027-06-21')).toMatchObject({ fajr: '3:40 am', isha: '10:25 pm' });
  });

  it('returns a later Asr for the Hanafi school', () => {
    expect(formatTimes('2027-01-08', { asrSchool: 'hanafi' }).asr).toBe('2:24 pm');
  });

  it('applies adjustmentMinutes', () => {
    const adjustmentMinutes = { ...LONDON_OPTIONS.adjustmentMinutes, maghrib: 3 };

    expect(formatTimes('2027-01-08', { adjustmentMinutes }).maghrib).toBe('4:13 pm');
  });

  it.each([
    ['2027-01-20', 90],
    ['2027-02-20', 120],
  ])('on %s puts the Umm al-Qura Isha %d minutes after Maghrib', (date, expected) => {
    const { maghrib, isha } = calculateDayTimes(date, { ...LONDON_OPTIONS, method: 'UmmAlQura' });

    expect(differenceInMinutes(isha, maghrib)).toBe(expected);
  });

  it.each([
    ['Tromsø', 'MuslimWorldLeague', 69.65, 18.96],
    ['Tromsø', 'UmmAlQura', 69.65, 18.96],
    ['Longyearbyen', 'MoonsightingCommittee', 78.22, 15.64],
    ['Troll Station', 'MuslimWorldLeague', -72.01, 2.53],
  ] as const)(
    'returns valid, ordered times all year in %s with %s',
    (_name, method, latitude, longitude) => {
      const options = { ...LONDON_OPTIONS, method, coordinates: { latitude, longitude } };

      const invalidDates = listConsecutiveDates('2027-01-01', 365).filter(date => {
        const timestamps = calculatePrayerTimes(date, options).map(({ time }) => time.getTime());
        return !timestamps.every((timestamp, index) => timestamp > (timestamps[index - 1] ?? 0));
      });

      expect(invalidDates).toEqual([]);
    },
  );
});

describe('findCurrentPrayer', () => {
  it.each([
    ['00:30', 'isha', '2027-01-07', true],
    ['06:01', 'isha', '2027-01-07', true],
    ['06:02', 'fajr', '2027-01-08', true],
    ['10:00', 'fajr', '2027-01-08', false],
    ['16:41', 'maghrib', '2027-01-08', true],
  ])('at %s in London returns %s of %s', (time, prayer, date, isInProgress) => {
    const now = new Date(`2027-01-08T${time}Z`);

    expect(findCurrentPrayer(now, LONDON_OPTIONS)).toMatchObject({ prayer, date, isInProgress });
  });

  it.each([
    ['03:59', 'isha', '2027-01-07'],
    ['04:00', 'fajr', '2027-01-08'],
    ['23:59', 'isha', '2027-01-08'],
  ])('at %s without a location returns %s of %s', (time, prayer, date) => {
    expect(findCurrentPrayer(new Date(`2027-01-08T${time}Z`), null)).toMatchObject({
      prayer,
      date,
    });
  });

  it('returns the next date’s Fajr as the next prayer after Isha', () => {
    expect(findCurrentPrayer(new Date('2027-01-07T22:00Z'), LONDON_OPTIONS).next).toEqual({
      prayer: 'fajr',
      time: new Date('2027-01-08T06:02Z'),
    });
  });
});

describe('country defaults', () => {
  it.each([
    ['GB', 'MoonsightingCommittee', 'standard'],
    ['PK', 'Karachi', 'hanafi'],
    ['FR', 'MuslimWorldLeague', 'standard'],
  ])('for %s are %s and %s', (countryCode, method, asrSchool) => {
    expect([getDefaultMethod(countryCode), getDefaultAsrSchool(countryCode)]).toEqual([
      method,
      asrSchool,
    ]);
  });
});

describe('isOutsideDeviceTimezone', () => {
  it.each([
    ['Belfast', 54.6, -5.93, false],
    ['New York', 40.71, -74.01, true],
  ])('compares %s with a phone in London', (_name, latitude, longitude, expected) => {
    expect(isOutsideDeviceTimezone('2027-01-08', { latitude, longitude })).toBe(expected);
  });
});
