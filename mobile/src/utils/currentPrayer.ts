import { addDaysToDate, PRAYERS, type LocalDate, type Prayer } from '@faseela/domain';
import { convertToLocalDate } from './deviceDate';
import { calculateDayTimes, type PrayerTimeOptions } from './prayerTimes';

/** The hours of the device's clock from which each prayer is current without a location. */
const FALLBACK_START_HOURS: Record<Prayer, number> = {
  fajr: 4,
  dhuhr: 12,
  asr: 15,
  maghrib: 18,
  isha: 20,
};

export interface PrayerTime {
  prayer: Prayer;
  time: Date;
}

export interface CurrentPrayer {
  /** The prayer that started last. */
  prayer: Prayer;
  /** The previous date between midnight and Fajr. */
  date: LocalDate;
  /** False between sunrise and Dhuhr, and always without a location. */
  isInProgress: boolean;
  next: PrayerTime | null;
}

export function calculatePrayerTimes(date: LocalDate, options: PrayerTimeOptions): PrayerTime[] {
  const times = calculateDayTimes(date, options);
  return PRAYERS.map(prayer => ({ prayer, time: times[prayer] }));
}

function estimateCurrentPrayer(now: Date): CurrentPrayer {
  const today = convertToLocalDate(now);
  const startedPrayer = PRAYERS.filter(prayer => FALLBACK_START_HOURS[prayer] <= now.getHours()).at(
    -1,
  );
  return {
    prayer: startedPrayer ?? 'isha',
    date: startedPrayer ? today : addDaysToDate(today, -1),
    isInProgress: false,
    next: null,
  };
}

/** `options` is null without a location. */
export function findCurrentPrayer(now: Date, options: PrayerTimeOptions | null): CurrentPrayer {
  if (!options) {
    return estimateCurrentPrayer(now);
  }
  const today = convertToLocalDate(now);
  const date = now < calculateDayTimes(today, options).fajr ? addDaysToDate(today, -1) : today;
  const times = calculateDayTimes(date, options);
  const startedPrayer = PRAYERS.filter(prayer => times[prayer] <= now).at(-1) ?? 'fajr';
  const next = [date, addDaysToDate(date, 1)]
    .flatMap(candidateDate => calculatePrayerTimes(candidateDate, options))
    .find(({ time }) => time > now);
  return {
    prayer: startedPrayer,
    date,
    isInProgress: startedPrayer !== 'fajr' || now < times.sunrise,
    next: next ?? null,
  };
}
