import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import type { SeerahChapter, WeeklyEntry } from '../api/generated';
import { findUnlockedItem } from './weeklyItems';

const WORDS_PER_MINUTE = 160;

export type TimelineEntry =
  | { weekNumber: number; status: 'read' | 'current' | 'unread'; chapter: SeerahChapter }
  | { weekNumber: number; status: 'locked'; chapter: null };

export function calculateReadingMinutes({ paragraphs }: SeerahChapter): number {
  return Math.ceil(paragraphs.join(' ').split(/\s+/).length / WORDS_PER_MINUTE);
}

/** One entry per programme week, published or not. */
export function buildSeerahTimeline(
  chapters: readonly SeerahChapter[],
  seerahReads: readonly WeeklyEntry[],
  currentWeekNumber: number,
): TimelineEntry[] {
  return Array.from({ length: PROGRAMME_WEEK_COUNT }, (_, index): TimelineEntry => {
    const weekNumber = index + 1;
    const chapter = findUnlockedItem(chapters, weekNumber, currentWeekNumber);
    if (!chapter) {
      return { weekNumber, chapter: null, status: 'locked' };
    }
    if (seerahReads.some(entry => entry.weekNumber === weekNumber)) {
      return { weekNumber, chapter, status: 'read' };
    }
    return { weekNumber, chapter, status: weekNumber === currentWeekNumber ? 'current' : 'unread' };
  });
}
