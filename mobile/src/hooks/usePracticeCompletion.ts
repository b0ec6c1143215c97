import { isDayFinished } from '@faseela/domain';
import type { PracticeItem } from '../api/generated';
import { weekCopy } from '../i18n/week';
import { findPracticesToComplete, type ToolResult } from '../utils/practiceMatching';
import { useProgramme } from './api/useProgramme';
import { useAccount } from './useAccount';
import { useShowToast } from './useRuntime';

/**
 * Returns the function that a tool calls when she finishes something in it. That ticks the
 * practice `sourcePracticeId`, or else today's matching one, and says so in a toast.
 */
export function usePracticeCompletion(
  sourcePracticeId?: number,
): (result: ToolResult) => PracticeItem[] {
  const { syncEngine } = useAccount();
  const openWeek = useProgramme().data?.openWeek;
  const showToast = useShowToast();

  // Read from the store, because several taps can arrive before the next render.
  const getCompletedIds = (): Set<number> =>
    new Set(syncEngine.store.getState().practiceState.completedPracticeIds);

  return result => {
    if (!openWeek) {
      return [];
    }
    const practices = findPracticesToComplete(result, {
      openWeek,
      sourcePracticeId,
      completedPracticeIds: getCompletedIds(),
    });
    for (const { id, label, dayIndex } of practices) {
      syncEngine.enqueueAction({
        type: 'practice_completion',
        practiceItemId: id,
        completed: true,
      });
      const finishesDay = isDayFinished(openWeek.week.practices, getCompletedIds(), dayIndex);
      showToast(
        finishesDay
          ? weekCopy.formatDayFinishedToast(dayIndex)
          : weekCopy.formatPracticeTicked(label),
      );
    }
    return practices;
  };
}
