import { PRACTICE_TYPES } from '@faseela/domain';
import { describe, expect, it } from 'vitest';
import { readContentFiles } from './contentFiles';

const content = readContentFiles();
const days = content.weeks.flatMap(week => week.days);

describe('the curriculum files', () => {
  it.each([
    ['weeks', 24],
    ['hadith', 24],
    ['seerahChapters', 24],
    ['duas', 48],
    ['adhkar', 10],
  ] as const)('hold the expected number of %s', (collectionName, expectedCount) => {
    expect(content[collectionName]).toHaveLength(expectedCount);
  });

  it('give every day 3 to 5 practices', () => {
    expect(days.filter(day => day.practices.length < 3 || day.practices.length > 5)).toEqual([]);
  });

  it('use every practice type', () => {
    expect(new Set(days.flatMap(day => day.practices.map(practice => practice.type)))).toEqual(
      new Set(PRACTICE_TYPES),
    );
  });

  it('keep every seerah chapter between 350 and 550 words', () => {
    const wordCounts = content.seerahChapters.map(
      chapter => chapter.paragraphs.join(' ').split(/\s+/).length,
    );

    expect(wordCounts.filter(wordCount => wordCount < 350 || wordCount > 550)).toEqual([]);
  });
});
