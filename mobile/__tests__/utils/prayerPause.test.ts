import { endPrayerPause, isDatePaused } from '../../src/utils/prayerPause';

describe('isDatePaused', () => {
  it.each([
    ['2027-01-04', false],
    ['2027-01-05', true],
    ['2027-01-30', true],
  ])('for %s returns %s when the pause started on 2027-01-05', (date, expected) => {
    expect(isDatePaused({ startDate: '2027-01-05', pastDates: [] }, date)).toBe(expected);
  });
});

describe('endPrayerPause', () => {
  it('keeps the paused dates before today', () => {
    expect(endPrayerPause({ startDate: '2027-01-06', pastDates: [] }, '2027-01-08')).toEqual({
      startDate: null,
      pastDates: ['2027-01-06', '2027-01-07'],
    });
  });

  it('discards dates that are older than the grid', () => {
    const pause = { startDate: '2027-01-08', pastDates: ['2026-12-10', '2027-01-02'] };

    expect(endPrayerPause(pause, '2027-01-08').pastDates).toEqual(['2027-01-02']);
  });
});
