import { describe, expect, it } from 'vitest';
import { calculateStreak } from './streak';

describe('calculateStreak', () => {
  it('counts dates across a daylight saving change', () => {
    expect(calculateStreak(['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29')).toBe(3);
  });

  it('counts a sequence that ends yesterday', () => {
    expect(calculateStreak(['2026-12-31', '2027-01-01'], '2027-01-02')).toBe(2);
  });

  it('returns 0 when the last activity was two days ago', () => {
    expect(calculateStreak(['2027-01-01'], '2027-01-03')).toBe(0);
  });

  it('stops at the first date without activity', () => {
    expect(calculateStreak(['2027-01-04', '2027-01-01', '2027-01-03'], '2027-01-04')).toBe(2);
  });

  it('ignores dates after today', () => {
    expect(calculateStreak(['2027-01-01', '2027-01-02'], '2027-01-01')).toBe(1);
  });
});
