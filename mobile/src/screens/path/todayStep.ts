import { commonCopy } from '../../i18n/common';
import { pathCopy } from '../../i18n/path';
import { listDayPractices, type OpenWeek } from '../../utils/programme';

interface TodayStep {
  overline: string;
  summary: string;
  buttonLabel: string;
  routeName: 'Week' | 'Review';
  /** The completed share of today's required practices. */
  fraction: number;
  remainingMinutes: number;
}

export function getTodayStep(
  { week, dayIndex, canSubmitReview }: OpenWeek,
  completedPracticeIds: ReadonlySet<number>,
): TodayStep {
  const requiredPractices = listDayPractices(week, dayIndex).filter(practice => practice.required);
  const remainingPractices = requiredPractices.filter(({ id }) => !completedPracticeIds.has(id));
  const progress = {
    overline: pathCopy.formatToday(dayIndex),
    fraction: 1 - remainingPractices.length / requiredPractices.length,
    remainingMinutes: remainingPractices.reduce((sum, practice) => sum + practice.minutes, 0),
  };

  if (remainingPractices.length > 0) {
    return {
      ...progress,
      overline: canSubmitReview ? pathCopy.reviewOpen : progress.overline,
      summary: pathCopy.formatRemaining(remainingPractices.length),
      buttonLabel: commonCopy.continue,
      routeName: 'Week',
    };
  }
  return canSubmitReview
    ? {
        ...progress,
        summary: pathCopy.reviewReady,
        buttonLabel: pathCopy.writeReview,
        routeName: 'Review',
      }
    : {
        ...progress,
        summary: pathCopy.dayFinished,
        buttonLabel: pathCopy.viewWeek,
        routeName: 'Week',
      };
}
