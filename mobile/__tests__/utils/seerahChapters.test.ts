import { buildSeerahTimeline } from '../../src/utils/seerahChapters';
import { createChapter } from '../support/libraryFixtures';

const CHAPTERS = [1, 2, 3, 4].map(createChapter);
const SEERAH_READS = [{ weekNumber: 1, date: '2027-01-01' }];

describe('buildSeerahTimeline', () => {
  it.each([
    [1, 'read'],
    [2, 'unread'],
    [3, 'current'],
    [4, 'locked'],
    [24, 'locked'],
  ])('gives chapter %i the status %s in week 3', (weekNumber, expectedStatus) => {
    const timeline = buildSeerahTimeline(CHAPTERS, SEERAH_READS, 3);

    expect(timeline[weekNumber - 1]?.status).toBe(expectedStatus);
  });
});
