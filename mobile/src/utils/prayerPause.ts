import type { LocalDate } from '@faseela/domain';
import { listEditablePrayerDates } from './prayerLog';

export interface PrayerPause {
  /** The first date of the pause that is on, or null. */
  startDate: LocalDate | null;
  /** The dates of pauses that have ended. */
  pastDates: LocalDate[];
}

export function isDatePaused({ startDate, pastDates }: PrayerPause, date: LocalDate): boolean {
  return pastDates.includes(date) || (startDate !== null && date >= startDate);
}

/** `today` becomes an ordinary date. Dates that the grid no longer shows are discarded. */
export function endPrayerPause(pause: PrayerPause, today: LocalDate): PrayerPause {
  const pastDates = listEditablePrayerDates(today).filter(
    date => date < today && isDatePaused(pause, date),
  );
  return { startDate: null, pastDates };
}
