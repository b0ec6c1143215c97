import { findPracticesToComplete, type ToolResult } from '../../src/utils/practiceMatching';
import { createPractice } from '../support/fixtures';

const practices = [
  createPractice({ id: 1, type: 'quran', refId: '113' }),
  createPractice({ id: 2, type: 'quran', refId: '113', dayIndex: 2 }),
  createPractice({ id: 3, type: 'prayer', refId: 'asr' }),
  createPractice({ id: 4, type: 'prayer', targetCount: 2 }),
  createPractice({ id: 5, type: 'tasbih', refId: 'tahlil-daily', targetCount: 10 }),
  createPractice({ id: 6, type: 'sunnah' }),
  createPractice({ id: 7, type: 'sunnah' }),
  createPractice({ id: 8, type: 'hadith' }),
];

function findIds(
  result: ToolResult,
  sourcePracticeId?: number,
  completedIds: number[] = [],
  dayIndex = 1,
): number[] {
  const week = { number: 3, title: '', introduction: '', surahIds: [113], practices };
  return findPracticesToComplete(result, {
    openWeek: { week, openedOn: '2027-03-01', dayIndex },
    completedPracticeIds: new Set(completedIds),
    sourcePracticeId,
  }).map(practice => practice.id);
}

describe('findPracticesToComplete', () => {
  it.each<[ToolResult, number[]]>([
    [{ type: 'quran', surahId: 113 }, [1]],
    [{ type: 'quran', surahId: 1 }, []],
    [{ type: 'hadith', weekNumber: 3 }, [8]],
    [{ type: 'hadith', weekNumber: 2 }, []],
    [{ type: 'prayer', prayer: 'fajr', prayedCount: 1 }, []],
    [{ type: 'prayer', prayer: 'asr', prayedCount: 2 }, [3, 4]],
    [{ type: 'tasbih', dhikrId: 'tahlil-daily', count: 9, target: 100 }, []],
    [{ type: 'tasbih', dhikrId: 'tahlil-daily', count: 10, target: 100 }, [5]],
    [{ type: 'sunnah' }, [6]],
  ])('matches %j to the practices %j of today', (result, expectedIds) => {
    expect(findIds(result)).toEqual(expectedIds);
  });

  it('prefers the source practice to the match of today', () => {
    expect(findIds({ type: 'quran', surahId: 113 }, 2)).toEqual([2]);
  });

  it('returns nothing when the source practice is already complete', () => {
    expect(findIds({ type: 'quran', surahId: 113 }, 2, [2])).toEqual([]);
  });

  it('completes a source prayer practice with its dhikr alternative', () => {
    expect(findIds({ type: 'tasbih', dhikrId: 'subhanallah', count: 33, target: 33 }, 4)).toEqual([
      4,
    ]);
  });

  it.each([
    ['2027-03-01', [3]],
    ['2027-03-02', []],
    ['2027-02-28', []],
  ])('matches a prayer of the past date %s to the practices %j', (pastDate, expectedIds) => {
    const result: ToolResult = { type: 'prayer', prayer: 'asr', prayedCount: 1, pastDate };

    expect(findIds(result, undefined, [], 3)).toEqual(expectedIds);
  });
});
