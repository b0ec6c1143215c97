import { MAX_INTENTION_LENGTH } from '@faseela/domain';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PrayerLog } from '../../../api/generated';
import { TextField } from '../../../components/TextField';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { prayerCopy } from '../../../i18n/prayer';
import { useIntentionDraft } from '../useIntentionDraft';

export function IntentionField({ log }: { log: PrayerLog }): ReactNode {
  const { draft, setDraft, saveDraft } = useIntentionDraft(log);
  const isScreenActive = useIsScreenActive();
  const isSaved = draft === undefined && log.intention !== '';

  // A focused field gets no blur event when it unmounts or the app enters the background.
  useEffect(() => (isScreenActive ? saveDraft : undefined), [isScreenActive, saveDraft]);

  return (
    <TextField
      label={prayerCopy.formatIntentionLabel(log.prayer)}
      isLabelHidden
      placeholder={prayerCopy.intentionPlaceholder}
      hint={isSaved ? prayerCopy.intentionSaved : prayerCopy.intentionPrivacy}
      maxCharacters={MAX_INTENTION_LENGTH}
      value={draft ?? log.intention}
      onChangeText={setDraft}
      onBlur={saveDraft}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 50 },
});
