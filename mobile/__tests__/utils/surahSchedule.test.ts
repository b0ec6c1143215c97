import { listScheduledSurahs } from '../../src/utils/surahSchedule';
import { createContent, createPractice } from '../support/fixtures';
import { createSurahSummary } from '../support/libraryFixtures';

const PRACTICES = [
  createPractice({ id: 1, type: 'recite', refId: '1' }),
  createPractice({ id: 2, type: 'quran', refId: '67' }),
  createPractice({ id: 3, type: 'hadith', refId: '2' }),
];

const CONTENT = createContent({
  surahs: [1, 2, 67, 112].map(createSurahSummary),
  weeks: [
    { number: 1, title: '', introduction: '', surahIds: [1], practices: [] },
    { number: 2, title: '', introduction: '', surahIds: [112], practices: PRACTICES },
  ],
});

describe('listScheduledSurahs', () => {
  it('lists each surah of a week or a practice once', () => {
    expect(listScheduledSurahs(CONTENT)).toMatchObject([
      { id: 1, weekNumber: 1 },
      { id: 112, weekNumber: 2 },
      { id: 67, weekNumber: 2 },
    ]);
  });

  it('omits the weeks after lastWeekNumber', () => {
    expect(listScheduledSurahs(CONTENT, 1)).toMatchObject([{ id: 1 }]);
  });
});
