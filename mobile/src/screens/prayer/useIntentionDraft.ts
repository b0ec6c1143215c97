import { countCharacters, MAX_INTENTION_LENGTH } from '@faseela/domain';
import { useCallback } from 'react';
import type { PrayerLog } from '../../api/generated';
import { useEnqueueAction } from '../../hooks/api/usePracticeState';
import { useAccount } from '../../hooks/useAccount';
import { intentionDraftStore } from '../../store/intentionDraftStore';

interface IntentionDraft {
  /** Undefined when the logged intention has no unsaved edit. */
  draft: string | undefined;
  setDraft: (text: string) => void;
  /** Queues one action for the whole edit. A draft that is too long stays a draft. */
  saveDraft: () => void;
}

export function useIntentionDraft({ date, prayer }: PrayerLog): IntentionDraft {
  const store = intentionDraftStore.getStore(useAccount());
  const enqueueAction = useEnqueueAction();
  const draftKey = `${date}:${prayer}`;
  const draft = intentionDraftStore.useSelector(state => state.drafts[draftKey]);

  const saveDraft = useCallback(() => {
    const { [draftKey]: text, ...otherDrafts } = store.getState().drafts;
    if (text !== undefined && countCharacters(text) <= MAX_INTENTION_LENGTH) {
      enqueueAction({ type: 'prayer_intention', prayerDate: date, prayer, intention: text.trim() });
      store.setState({ drafts: otherDrafts });
    }
  }, [store, enqueueAction, draftKey, date, prayer]);

  return {
    draft,
    setDraft: text => store.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: text } })),
    saveDraft,
  };
}
