import type { CheckInQuestionId } from '@faseela/domain';
import { defineAccountStore } from './accountStore';

interface DraftState {
  checkInAnswers: Partial<Record<CheckInQuestionId, string>>;
  /** The answers by prompt index. Only the open week can have a draft. */
  review: { weekNumber: number; answers: string[] } | null;
}

export const draftStore = defineAccountStore<DraftState>({
  name: 'drafts',
  version: 1,
  area: 'retained',
  initialState: { checkInAnswers: {}, review: null },
});
