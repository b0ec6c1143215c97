import { describe, expect, it } from 'vitest';
import {
  calculateDayIndex,
  calculateOverallPercent,
  countFinishedDays,
  getStageNumber,
} from './progress';

describe('countFinishedDays', () => {
  const practices = [
    { id: 1, dayIndex: 1, required: true },
    { id: 2, dayIndex: 1, required: true },
    { id: 3, dayIndex: 1, required: false },
    { id: 4, dayIndex: 2, required: true },
  ];

  it('counts a day whose optional practice is incomplete', () => {
    expect(countFinishedDays(practices, new Set([1, 2]))).toBe(1);
  });

  it('does not count a day with an incomplete required practice', () => {
    expect(countFinishedDays(practices, new Set([1, 3]))).toBe(0);
  });
});

describe('calculateOverallPercent', () => {
  it.each([
    [0, 0, 0],
    [2, 7, 12.5],
    [3, 0, 12.5],
    [24, 0, 100],
  ])(
    'converts %i closed weeks and %i finished days to %f',
    (closedWeekCount, daysFinished, expectedPercent) => {
      expect(calculateOverallPercent(closedWeekCount, daysFinished)).toBe(expectedPercent);
    },
  );
});

describe('calculateDayIndex', () => {
  it.each([
    ['2027-01-03', 1],
    ['2027-01-04', 1],
    ['2027-01-07', 4],
    ['2027-02-01', 7],
  ])('maps %s to day %i of a week opened on 2027-01-04', (today, expectedDayIndex) => {
    expect(calculateDayIndex('2027-01-04', today)).toBe(expectedDayIndex);
  });
});

describe('getStageNumber', () => {
  it.each([
    [1, 1],
    [6, 1],
    [7, 2],
    [24, 4],
  ])('maps week %i to stage %i', (weekNumber, expectedStageNumber) => {
    expect(getStageNumber(weekNumber)).toBe(expectedStageNumber);
  });
});
