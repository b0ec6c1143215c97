import type { LocalDate } from '@faseela/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** An ISO timestamp, a LocalDate (read as midnight in the device's time zone) or a Date. */
export type DateInput = Date | string;

export function convertToDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : input;
}

/** Returns the date of `input` in the device's time zone. */
export function convertToLocalDate(input: DateInput): LocalDate {
  return lightFormat(convertToDate(input), 'yyyy-MM-dd');
}

/** A phone with a manual offset reports a name such as "GMT+05:00", which is not an IANA zone. */
export function normalizeTimezone(timezone: string): string {
  const [, sign, hours] = /^GMT([+-])(\d{1,2})/.exec(timezone) ?? [];
  // The Etc zones have whole-hour offsets and the opposite sign.
  return sign ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}` : timezone;
}
