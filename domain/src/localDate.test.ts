import { describe, expect, it } from 'vitest';
import { addDaysToDate, getIsoWeekStart } from './localDate';

describe('addDaysToDate', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
    expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
  });
});

describe('getIsoWeekStart', () => {
  it.each([
    ['2027-01-03', '2026-12-28'],
    ['2027-01-04', '2027-01-04'],
  ])('maps %s to Monday %s', (date, expectedDate) => {
    expect(getIsoWeekStart(date)).toBe(expectedDate);
  });
});
