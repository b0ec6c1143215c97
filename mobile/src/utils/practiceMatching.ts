import type { PracticeType, Prayer } from '@faseela/domain';
import type { PracticeItem, Week } from '../api/generated';
import { listDayPractices, type OpenWeek } from './programme';

/** What she has just finished in a tool. */
export type ToolResult =
  | { type: 'quran' | 'recite'; surahId: number }
  | { type: 'hadith' | 'seerah'; weekNumber: number }
  | { type: 'dua'; duaId: string }
  | { type: 'tasbih'; dhikrId: string; count: number; target: number }
  /** `prayedCount` is the number of prayers that are on time or late on that date. */
  | { type: 'prayer'; prayer: Prayer; prayedCount: number }
  | { type: 'sunnah' };

export type PracticeGoal = Pick<PracticeItem, 'type' | 'refId' | 'targetCount'>;

/** Always on offer. Finishing one writes an ordinary completion, so nobody can tell it was used. */
export const PRACTICE_ALTERNATIVES: Partial<Record<PracticeType, PracticeGoal>> = {
  prayer: { type: 'tasbih', refId: 'subhanallah', targetCount: 33 },
  quran: { type: 'dua', refId: 'steady-heart', targetCount: null },
  recite: { type: 'tasbih', refId: 'alhamdulillah', targetCount: 33 },
};

function isGoalReached(
  { type, refId, targetCount }: PracticeGoal,
  result: ToolResult,
  week: Week,
): boolean {
  if (type !== result.type) {
    return false;
  }
  switch (result.type) {
    case 'quran':
    case 'recite':
      return refId === null
        ? week.surahIds.includes(result.surahId)
        : Number(refId) === result.surahId;
    case 'hadith':
    case 'seerah':
      return Number(refId ?? week.number) === result.weekNumber;
    case 'dua':
      return refId === null || refId === result.duaId;
    case 'tasbih':
      return (
        (refId === null || refId === result.dhikrId) &&
        result.count >= (targetCount ?? result.target)
      );
    case 'prayer':
      return refId === null ? result.prayedCount >= (targetCount ?? 1) : refId === result.prayer;
    case 'sunnah':
      return true;
  }
}

interface MatchingContext {
  openWeek: Pick<OpenWeek, 'week' | 'dayIndex'>;
  completedPracticeIds: ReadonlySet<number>;
  /** The practice from which she opened the tool. */
  sourcePracticeId?: number;
}

/** Returns the source practice if `result` completes it, or else today's matching practices. */
export function findPracticesToComplete(
  result: ToolResult,
  { openWeek: { week, dayIndex }, completedPracticeIds, sourcePracticeId }: MatchingContext,
): PracticeItem[] {
  const isIncomplete = (practice: PracticeItem): boolean => !completedPracticeIds.has(practice.id);
  const todayMatches = listDayPractices(week, dayIndex).filter(practice =>
    isGoalReached(practice, result, week),
  );
  const sourcePractice = week.practices.find(practice => practice.id === sourcePracticeId);
  const sourceGoals = sourcePractice
    ? [sourcePractice, PRACTICE_ALTERNATIVES[sourcePractice.type]]
    : [];
  const isSourceReached = sourceGoals.some(goal => goal && isGoalReached(goal, result, week));

  // One sunnah is one deed, but one prayer can finish both a named prayer and a prayer count.
  if (result.type === 'sunnah') {
    return (sourcePractice && isSourceReached ? [sourcePractice] : todayMatches)
      .filter(isIncomplete)
      .slice(0, 1);
  }
  const isOnlySource = sourcePractice && isSourceReached && !todayMatches.includes(sourcePractice);
  return (isOnlySource ? [sourcePractice] : todayMatches).filter(isIncomplete);
}
