/** Option ids by question id. Stored check-ins refer to these ids, so none may be renamed. */
export const CHECK_IN_OPTIONS = {
  ageGroup: ['under_13', '13_to_14', '15_to_16', '17_or_over'],
  prayersPerDay: ['beginning', 'one_or_two', 'three_or_four', 'all_five'],
  arabicReading: ['not_yet', 'letters', 'slowly', 'fluently'],
  surahsKnown: ['none', 'one_to_three', 'four_to_ten', 'more_than_ten'],
  duaHabit: ['not_yet', 'sometimes', 'most_days', 'every_day'],
  bestTime: ['morning', 'afternoon', 'evening', 'varies'],
} as const;

export type CheckInChoiceQuestionId = keyof typeof CHECK_IN_OPTIONS;

/** In display order. A question that has no entry in CHECK_IN_OPTIONS takes a short text. */
export const CHECK_IN_QUESTION_IDS = [
  'ageGroup',
  'prayersPerDay',
  'arabicReading',
  'surahsKnown',
  'duaHabit',
  'bestTime',
  'goal',
  'difficulty',
] as const;

export type CheckInQuestionId = (typeof CHECK_IN_QUESTION_IDS)[number];

export function isChoiceQuestion(
  questionId: CheckInQuestionId,
): questionId is CheckInChoiceQuestionId {
  return questionId in CHECK_IN_OPTIONS;
}
