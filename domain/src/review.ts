import { DAYS_PER_WEEK } from './limits';
import { addDaysToDate, type LocalDate } from './localDate';

/** Returns the date of day 7 of a week whose day 1 is `openedOn`. */
export function getReviewDate(openedOn: LocalDate): LocalDate {
  return addDaysToDate(openedOn, DAYS_PER_WEEK - 1);
}

export function canSubmitReview(
  week: { openedOn: LocalDate; daysFinished: number },
  today: LocalDate,
): boolean {
  return week.daysFinished === DAYS_PER_WEEK || today >= getReviewDate(week.openedOn);
}
