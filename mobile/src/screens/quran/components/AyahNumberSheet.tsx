import { useState, type ReactNode } from 'react';
import type { SurahSummary } from '../../../api/generated';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { quranCopy } from '../../../i18n/quran';
import { parseInteger, validateInteger } from '../../../utils/editorValidation';

interface AyahNumberSheetProps {
  surah: SurahSummary;
  onSelect: (ayahNumber: number) => void;
  onClose: () => void;
}

export function AyahNumberSheet({ surah, onSelect, onClose }: AyahNumberSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const ayahNumber = parseInteger(text);
  const error = validateInteger(text, surah.ayahCount);

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (ayahNumber !== null && !error) {
      onClose();
      onSelect(ayahNumber);
    }
  }

  return (
    <BottomSheet
      title={quranCopy.goToAyah}
      onClose={onClose}
      footer={<Button label={quranCopy.showAyah} onPress={handleSubmit} />}
    >
      <TextField
        label={quranCopy.ayahNumber}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        submitBehavior="submit"
        inputMode="numeric"
        autoFocus
        hint={quranCopy.formatAyahCount(surah.name, surah.ayahCount)}
        error={hasSubmitted ? error : null}
      />
    </BottomSheet>
  );
}
