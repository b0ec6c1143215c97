import { convertToLocalDate, normalizeTimezone } from '../../src/utils/deviceDate';

describe('convertToLocalDate', () => {
  it('uses the time zone of the device', () => {
    expect(convertToLocalDate('2027-06-21T23:30:00Z')).toBe('2027-06-22');
  });
});

describe('normalizeTimezone', () => {
  it.each([
    ['Europe/London', 'Europe/London'],
    ['GMT+05:00', 'Etc/GMT-5'],
    ['GMT-3', 'Etc/GMT+3'],
  ])('converts %s to %s', (timezone, expectedTimezone) => {
    expect(normalizeTimezone(timezone)).toBe(expectedTimezone);
  });
});
