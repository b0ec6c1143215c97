import { REVIEW_ANSWER_COUNT } from '@faseela/domain';
import { draftStore } from '../../store/draftStore';

const EMPTY_ANSWERS = Array<string>(REVIEW_ANSWER_COUNT).fill('');

interface ReviewDraft {
  answers: string[];
  saveAnswer: (promptIndex: number, answer: string) => void;
  clearDraft: () => void;
}

export function useReviewDraft(weekNumber: number): ReviewDraft {
  const answers = draftStore.useSelector(({ review }) =>
    review?.weekNumber === weekNumber ? review.answers : EMPTY_ANSWERS,
  );
  const setDrafts = draftStore.useSetState();
  return {
    answers,
    saveAnswer: (promptIndex, answer) =>
      setDrafts({
        review: {
          weekNumber,
          answers: answers.map((stored, index) => (index === promptIndex ? answer : stored)),
        },
      }),
    clearDraft: () => setDrafts({ review: null }),
  };
}
