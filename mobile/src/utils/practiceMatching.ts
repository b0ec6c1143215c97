import { calculateDayIndex, type LocalDate, type PracticeType, type Prayer } from '@faseela/domain';
import type { PracticeItem, Week } from '../api/generated';
import { listDayPractices, type OpenWeek } from './programme';

/** An item that was just finished in a tool. */
export type ToolResult =
  | { type: 'quran' | 'recite'; surahId: number }
  | { type: 'hadith' | 'seerah'; weekNumber: number }
  | { type: 'dua'; duaId: string }
  | { type: 'tasbih'; dhikrId: string; count: number; target: number }
  /** `prayedCount` counts the prayers that are on time or late on `pastDate`, or else today. */
  | { type: 'prayer'; prayer: Prayer; prayedCount: number; pastDate?: LocalDate }
  | { type: 'sunnah' };

export type PracticeGoal = Pick<PracticeItem, 'type' | 'refId' | 'targetCount'>;

/** Always available. An alternative writes an ordinary completion, so its use is not recorded. */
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
  openWeek: Pick<OpenWeek, 'week' | 'openedOn' | 'dayIndex'>;
  completedPracticeIds: ReadonlySet<number>;
  /** The practice from which the tool was opened. */
  sourcePracticeId?: number;
}

/**
 * Returns the source practice if `result` completes it, or else today's matching practices.
 * A prayer with a `pastDate`, such as an Isha after midnight, matches only that date's practices.
 */
export function findPracticesToComplete(
  result: ToolResult,
  {
    openWeek: { week, openedOn, dayIndex },
    completedPracticeIds,
    sourcePracticeId,
  }: MatchingContext,
): PracticeItem[] {
  const isIncomplete = (practice: PracticeItem): boolean => !completedPracticeIds.has(practice.id);
  const listDayMatches = (matchDayIndex: number): PracticeItem[] =>
    listDayPractices(week, matchDayIndex).filter(practice => isGoalReached(practice, result, week));

  if (result.type === 'prayer' && result.pastDate) {
    return result.pastDate < openedOn
      ? []
      : listDayMatches(calculateDayIndex(openedOn, result.pastDate)).filter(isIncomplete);
  }

  const todayMatches = listDayMatches(dayIndex);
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
