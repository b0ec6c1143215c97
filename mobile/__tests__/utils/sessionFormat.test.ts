import {
  formatFileSize,
  formatNextSession,
  formatSessionCountdown,
  formatTimeRange,
  formatTimezoneName,
  formatWeekRange,
} from '../../src/utils/sessionFormat';

it.each([
  ['2027-01-08T16:45:00Z', '4:45 – 5:45 pm'],
  ['2027-01-10T11:00:00Z', '11:00 am – 12:00'],
  ['2027-03-28T16:00:00Z', '5:00 – 6:00 pm'],
])('formatTimeRange(%s) in London is %s', (startsAt, expectedText) => {
  expect(formatTimeRange(startsAt)).toBe(expectedText);
});

it.each([
  ['2027-01-04', '4–10 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('formatWeekRange(%s) is %s', (weekStart, expectedText) => {
  expect(formatWeekRange(weekStart)).toBe(expectedText);
});

it.each([
  [1, '1 KB'],
  [430_000, '420 KB'],
  [26_214_400, '25.0 MB'],
])('formatFileSize(%i) is %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Etc/GMT-5', 'GMT+5 time'],
])('formatTimezoneName(%s) is %s', (timezone, expectedText) => {
  expect(formatTimezoneName(timezone)).toBe(expectedText);
});

it.each([
  ['2027-01-08T16:45:00Z', 'Today, 4:45 pm'],
  ['2027-01-09T10:00:00Z', 'Tomorrow, 10:00 am'],
  ['2027-01-14T17:00:00Z', 'Thu, 5:00 pm'],
  ['2027-01-15T17:00:00Z', '15 Jan, 5:00 pm'],
])('formatNextSession(%s) on 2027-01-08 is %s', (startsAt, expectedText) => {
  expect(formatNextSession(startsAt, '2027-01-08')).toBe(expectedText);
});

it.each([
  ['2027-01-08T16:30:00Z', 'Happening now'],
  ['2027-01-08T16:45:00Z', 'Starts in 4 minutes'],
  ['2027-01-08T19:00:00Z', 'Today'],
  ['2027-01-09T10:00:00Z', 'Tomorrow'],
  ['2027-01-10T10:00:00Z', 'In 2 days'],
])('formatSessionCountdown(%s) at 2027-01-08T16:41Z is %s', (startsAt, expectedText) => {
  expect(formatSessionCountdown(startsAt, new Date('2027-01-08T16:41:00Z'))).toBe(expectedText);
});
