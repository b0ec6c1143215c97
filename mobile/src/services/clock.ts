import type { LocalDate } from '@faseela/domain';
import { getCalendars } from 'expo-localization';
import { convertToLocalDate, normalizeTimezone } from '../utils/deviceDate';

export interface Clock {
  getNow(): Date;
  /** The date of getNow() in the device's time zone. */
  getToday(): LocalDate;
  /** An IANA name. */
  getTimezone(): string;
}

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getToday: () => convertToLocalDate(new Date()),
  getTimezone: () => normalizeTimezone(getCalendars()[0].timeZone ?? 'UTC'),
};
