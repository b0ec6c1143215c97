import { describe, expect, it } from 'vitest';
import { canJoinSession, hasBookingNotice } from './sessionTimes';

const startsAt = new Date('2027-01-08T17:00:00Z');

describe('canJoinSession', () => {
  it.each([
    ['16:49:59', false],
    ['16:50:00', true],
    ['17:59:59', true],
    ['18:00:00', false],
  ])('at %s returns %s for a 17:00 session', (time, expectedResult) => {
    expect(canJoinSession(startsAt, new Date(`2027-01-08T${time}Z`))).toBe(expectedResult);
  });
});

describe('hasBookingNotice', () => {
  it.each([
    ['15:00:00', true],
    ['15:00:01', false],
  ])('at %s returns %s for a 17:00 session', (time, expectedResult) => {
    expect(hasBookingNotice(startsAt, new Date(`2027-01-08T${time}Z`))).toBe(expectedResult);
  });
});
