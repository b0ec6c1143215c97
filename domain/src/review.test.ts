import { describe, expect, it } from 'vitest';
import { canSubmitReview } from './review';

describe('canSubmitReview', () => {
  it('returns false on day 6 with six finished days', () => {
    expect(canSubmitReview({ openedOn: '2027-01-04', daysFinished: 6 }, '2027-01-09')).toBe(false);
  });

  it('returns true on day 7 with no finished day', () => {
    expect(canSubmitReview({ openedOn: '2027-01-04', daysFinished: 0 }, '2027-01-10')).toBe(true);
  });

  it('returns true on day 1 with seven finished days', () => {
    expect(canSubmitReview({ openedOn: '2027-01-04', daysFinished: 7 }, '2027-01-04')).toBe(true);
  });
});
