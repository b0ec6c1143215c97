import { countDaysBetween, type LocalDate } from '@faseela/domain';
import { format } from 'date-fns/format';
import { commonCopy } from '../i18n/common';
import { convertToDate, convertToLocalDate, type DateInput } from './deviceDate';

const PATTERNS = {
  /** 4:45 pm */
  time: 'h:mm aaa',
  /** 4:45 */
  shortTime: 'h:mm',
  /** Friday */
  weekday: 'EEEE',
  /** Fri */
  shortWeekday: 'EEE',
  /** F */
  weekdayInitial: 'EEEEE',
  /** 8 */
  day: 'd',
  /** 8 January */
  dayMonth: 'd MMMM',
  /** 8 Jan */
  shortDayMonth: 'd MMM',
  /** Fri 8 January */
  weekdayDayMonth: 'EEE d MMMM',
  /** Friday 8 January */
  longWeekdayDayMonth: 'EEEE d MMMM',
  /** January 2027 */
  monthYear: 'MMMM yyyy',
};

const NAME_BY_DAY_OFFSET: Record<number, string> = {
  [-1]: commonCopy.yesterday,
  0: commonCopy.today,
  1: commonCopy.tomorrow,
};

export function formatDate(input: DateInput, patternName: keyof typeof PATTERNS): string {
  return format(convertToDate(input), PATTERNS[patternName]);
}

/** Returns "Yesterday", "Today" or "Tomorrow", or else the date in `patternName`. */
export function formatRelativeDay(
  input: DateInput,
  today: LocalDate,
  patternName: keyof typeof PATTERNS = 'weekdayDayMonth',
): string {
  return (
    NAME_BY_DAY_OFFSET[countDaysBetween(today, convertToLocalDate(input))] ??
    formatDate(input, patternName)
  );
}
