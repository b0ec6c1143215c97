import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import type { Content, SurahSummary, Week } from '../api/generated';

export interface ScheduledSurah extends SurahSummary {
  /** The first week that uses the surah. */
  weekNumber: number;
}

function listWeekSurahIds({ surahIds, practices }: Week): number[] {
  const referencedIds = practices
    .filter(({ type, refId }) => (type === 'quran' || type === 'recite') && refId !== null)
    .map(practice => Number(practice.refId));
  return [...surahIds, ...referencedIds];
}

/** Each surah that a week up to `lastWeekNumber` sets or refers to, once, in programme order. */
export function listScheduledSurahs(
  content: Content,
  lastWeekNumber: number = PROGRAMME_WEEK_COUNT,
): ScheduledSurah[] {
  const surahsById = new Map<number, ScheduledSurah>();
  for (const week of content.weeks.filter(({ number }) => number <= lastWeekNumber)) {
    for (const surahId of listWeekSurahIds(week)) {
      const summary = content.surahs.find(surah => surah.id === surahId);
      if (summary && !surahsById.has(surahId)) {
        surahsById.set(surahId, { ...summary, weekNumber: week.number });
      }
    }
  }
  return [...surahsById.values()];
}
