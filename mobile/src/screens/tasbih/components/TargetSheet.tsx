import { MAX_DHIKR_TARGET, normalizeDigits } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { ChoiceGrid } from '../../../components/ChoiceGrid';
import { EditorSheet } from '../../../components/EditorSheet';
import { TextField } from '../../../components/TextField';
import { tasbihCopy } from '../../../i18n/tasbih';

const PRESET_OPTIONS = [3, 10, 33, 100].map(value => ({ value, label: String(value) }));
const THOUSANDS_SEPARATOR = /[\s,.](?=\d{3}\b)/;

/** Returns null unless `text` is an integer from 1 to MAX_DHIKR_TARGET. */
function parseTarget(text: string): number | null {
  const target = Number(normalizeDigits(text).trim().replace(THOUSANDS_SEPARATOR, ''));
  return Number.isInteger(target) && target >= 1 && target <= MAX_DHIKR_TARGET ? target : null;
}

interface TargetSheetProps {
  target: number;
  onSave: (target: number) => void;
  onClose: () => void;
}

export function TargetSheet({ target, onSave, onClose }: TargetSheetProps): ReactNode {
  const [text, setText] = useState(String(target));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const typedTarget = parseTarget(text);

  function handleSave(): void {
    setHasSubmitted(true);
    if (typedTarget !== null) {
      onSave(typedTarget);
    }
  }

  return (
    <EditorSheet
      title={tasbihCopy.targetTitle}
      hasUnsavedChanges={typedTarget !== target}
      isSaving={false}
      error={null}
      onSave={handleSave}
      onClose={onClose}
    >
      <ChoiceGrid
        label={tasbihCopy.presetTargetsLabel}
        role="radio"
        options={PRESET_OPTIONS}
        columnCount={PRESET_OPTIONS.length}
        selectedValues={typedTarget === null ? [] : [typedTarget]}
        onPress={preset => setText(String(preset))}
      />
      <TextField
        label={tasbihCopy.customTargetLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSave}
        inputMode="numeric"
        selectTextOnFocus
        error={hasSubmitted && typedTarget === null ? tasbihCopy.targetInvalid : null}
      />
    </EditorSheet>
  );
}
