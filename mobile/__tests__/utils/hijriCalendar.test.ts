import { listConsecutiveDates } from '@faseela/domain';
import { convertToHijri, formatHijriMonthRange } from '../../src/utils/hijriCalendar';
import {
  findNextKeyDay,
  listKeyDayOccurrences,
  listNextKeyDays,
} from '../../src/utils/keyDayDates';

describe('convertToHijri', () => {
  it.each([
    [-1, 7, 29],
    [0, 7, 30],
    [1, 8, 1],
  ])('converts 2027-01-08 with offset %i to month %i, day %i', (hijriOffset, month, day) => {
    expect(convertToHijri('2027-01-08', hijriOffset)).toEqual({ year: 1448, month, day });
  });
});

describe('formatHijriMonthRange', () => {
  it.each([
    ['2027-03-01', '2027-03-31', 'Ramadan – Shawwal 1448'],
    ['2027-06-01', '2027-06-30', 'Dhul-Hijjah 1448 – Muharram 1449'],
  ])('formats %s to %s', (firstDate, lastDate, expectedText) => {
    expect(formatHijriMonthRange(firstDate, lastDate, 0)).toBe(expectedText);
  });
});

describe('findNextKeyDay', () => {
  it.each([
    [1, '2027-03-08'],
    [0, '2027-03-09'],
    [-1, '2027-03-10'],
  ])('dates Eid al-Fitr 1448 with offset %i on %s', (hijriOffset, startDate) => {
    expect(findNextKeyDay('2027-03-05', hijriOffset)).toMatchObject({
      keyDay: { name: 'Eid al-Fitr' },
      startDate,
    });
  });

  it('spans the longest gap between key days', () => {
    expect(findNextKeyDay('2026-08-26', 0)?.keyDay.name).toBe('Isra and Mi‘raj');
  });
});

describe('listKeyDayOccurrences', () => {
  it('ends a period with a month of 29 days', () => {
    expect(listKeyDayOccurrences('2027-03-01', '2027-03-31', 0)[0]).toMatchObject({
      keyDay: { name: 'Ramadan' },
      startDate: '2027-02-08',
      endDate: '2027-03-08',
    });
  });
});

describe('listNextKeyDays', () => {
  it('returns 12 distinct key days from every date of a year', () => {
    const distinctCounts = listConsecutiveDates('2027-01-01', 365).map(
      date => new Set(listNextKeyDays(date, 0).map(({ keyDay }) => keyDay)).size,
    );

    expect(new Set(distinctCounts)).toEqual(new Set([12]));
  });
});
