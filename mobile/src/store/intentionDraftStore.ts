import { defineAccountStore } from './accountStore';

interface IntentionDraftState {
  /** Text that is still being typed, or is too long to queue, by `<date>:<prayer>`. */
  drafts: Partial<Record<string, string>>;
}

export const intentionDraftStore = defineAccountStore<IntentionDraftState>({
  name: 'intentionDrafts',
  version: 1,
  area: 'retained',
  initialState: { drafts: {} },
});
