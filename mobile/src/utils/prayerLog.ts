import {
  addDaysToDate,
  EDITABLE_PRAYER_DAY_COUNT,
  listConsecutiveDates,
  type LocalDate,
  type Prayer,
  type PrayerStatus,
} from '@faseela/domain';
import type { PrayerLog } from '../api/generated';

/** Oldest first; the last one is `today`. */
export function listEditablePrayerDates(today: LocalDate): LocalDate[] {
  const startDate = addDaysToDate(today, 1 - EDITABLE_PRAYER_DAY_COUNT);
  return listConsecutiveDates(startDate, EDITABLE_PRAYER_DAY_COUNT);
}

/** An unlogged prayer has a null status and an empty intention. */
export function getPrayerLog(
  logs: readonly PrayerLog[],
  date: LocalDate,
  prayer: Prayer,
): PrayerLog {
  const storedLog = logs.find(log => log.date === date && log.prayer === prayer);
  return storedLog ?? { date, prayer, status: null, intention: '' };
}

export function countPrayerLogs(
  logs: readonly PrayerLog[],
  dates: readonly LocalDate[],
  statuses: readonly PrayerStatus[],
): number {
  return logs.filter(
    ({ date, status }) => dates.includes(date) && status !== null && statuses.includes(status),
  ).length;
}
