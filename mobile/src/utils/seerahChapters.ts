import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import type { SeerahChapter, WeeklyEntry } from '../api/generated';

const WORDS_PER_MINUTE = 160;

export interface TimelineEntry {
  weekNumber: number;
  status: 'read' | 'current' | 'unread' | 'locked';
  /** Undefined for an unpublished week. */
  chapter: SeerahChapter | undefined;
}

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
    const chapter = chapters.find(entry => entry.weekNumber === weekNumber);
    if (!chapter || weekNumber > currentWeekNumber) {
      return { weekNumber, chapter, status: 'locked' };
    }
    if (seerahReads.some(entry => entry.weekNumber === weekNumber)) {
      return { weekNumber, chapter, status: 'read' };
    }
    return { weekNumber, chapter, status: weekNumber === currentWeekNumber ? 'current' : 'unread' };
  });
}
