import { describe, expect, it } from 'vitest';
import { readContentFiles } from '../src/features/content/contentFiles';

const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five'];

const { weeks } = readContentFiles();
const practices = weeks.flatMap(week => week.days).flatMap(day => day.practices);

function listRequiredMinutesByDay(weekNumber: number): number[] {
  const days = weeks.find(week => week.number === weekNumber)?.days ?? [];
  return days.map(day =>
    day.practices
      .filter(practice => practice.required)
      .reduce((totalMinutes, practice) => totalMinutes + practice.minutes, 0),
  );
}

describe('the lesson plans', () => {
  it('state the targetCount of each tasbih practice in its label', () => {
    const mismatches = practices
      .filter(practice => practice.type === 'tasbih')
      .filter(
        ({ label, targetCount }) =>
          !label.endsWith(targetCount === 1 ? ', once' : `, ${targetCount} times`),
      );

    expect(mismatches).toEqual([]);
  });

  it('state the targetCount of each prayer practice in its label', () => {
    const mismatches = practices
      .filter(practice => practice.type === 'prayer')
      .filter(
        ({ label, targetCount }) =>
          targetCount && !label.includes(` ${COUNT_WORDS[targetCount - 1]} `),
      );

    expect(mismatches).toEqual([]);
  });

  it('use a label only once in a day', () => {
    const daysWithDuplicates = weeks
      .flatMap(week => week.days)
      .filter(day => new Set(day.practices.map(({ label }) => label)).size < day.practices.length);

    expect(daysWithDuplicates).toEqual([]);
  });

  it.each([
    [1, [5, 5, 5, 5, 4, 5, 5]],
    [24, [20, 20, 20, 20, 20, 20, 20]],
  ])('require the expected minutes on each day of week %i', (weekNumber, expectedMinutes) => {
    expect(listRequiredMinutesByDay(weekNumber)).toEqual(expectedMinutes);
  });
});
