import { tzOffset } from '@date-fns/tz';
import type { LocalDate } from '@faseela/domain';

// Holds lower-cased names, so its size is bounded by the number of IANA zones.
const validTimezones = new Set<string>();

export function isValidTimezone(timezone: string): boolean {
  const key = timezone.toLowerCase();
  if (!validTimezones.has(key)) {
    try {
      new Intl.DateTimeFormat('en', { timeZone: timezone });
    } catch {
      return false;
    }
    validTimezones.add(key);
  }
  return true;
}

/** Returns the calendar date of `instant` in the IANA zone `timezone`. */
export function getLocalDate(instant: Date, timezone: string): LocalDate {
  const offsetMs = tzOffset(timezone, instant) * 60_000;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 10);
}
