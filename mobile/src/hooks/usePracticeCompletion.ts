import type { PracticeItem } from '../api/generated';
import { weekCopy } from '../i18n/week';
import { findPracticesToComplete, type ToolResult } from '../utils/practiceMatching';
import { isDayFinishedBy } from '../utils/programme';
import { useEnqueueAction } from './api/usePracticeState';
import { useProgramme } from './api/useProgramme';
import { useAccount } from './useAccount';
import { useShowToast } from './useRuntime';

/** Returns a function that lists the incomplete practices that `result` would complete. */
export function usePracticeMatcher(
  sourcePracticeId?: number,
): (result: ToolResult) => PracticeItem[] {
  const { syncEngine } = useAccount();
  const openWeek = useProgramme().data?.openWeek;

  return result => {
    // Read from the store, because several taps can arrive before the next render.
    const completedPracticeIds = new Set(
      syncEngine.store.getState().practiceState.completedPracticeIds,
    );
    return openWeek
      ? findPracticesToComplete(result, { openWeek, sourcePracticeId, completedPracticeIds })
      : [];
  };
}

/**
 * Returns the function that a tool calls with a finished item. It completes the practice
 * `sourcePracticeId`, or else today's matching one, and shows a toast.
 */
export function usePracticeCompletion(
  sourcePracticeId?: number,
): (result: ToolResult) => PracticeItem[] {
  const week = useProgramme().data?.currentWeek;
  const listMatchingPractices = usePracticeMatcher(sourcePracticeId);
  const enqueueAction = useEnqueueAction();
  const showToast = useShowToast();

  return result => {
    const practices = listMatchingPractices(result);
    for (const practice of practices) {
      const { completedPracticeIds } = enqueueAction({
        type: 'practice_completion',
        practiceItemId: practice.id,
        completed: true,
      });
      showToast(
        week && isDayFinishedBy(practice, week, completedPracticeIds)
          ? weekCopy.formatDayFinishedToast(practice.dayIndex)
          : weekCopy.formatPracticeTicked(practice.label),
      );
    }
    return practices;
  };
}
