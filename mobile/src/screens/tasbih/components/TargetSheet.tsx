import { MAX_DHIKR_TARGET, normalizeDigits } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { TextField } from '../../../components/TextField';
import { commonCopy } from '../../../i18n/common';
import { tasbihCopy } from '../../../i18n/tasbih';
import { spacing } from '../../../theme';

const PRESET_TARGETS = [3, 10, 33, 100];

interface TargetSheetProps {
  target: number;
  onSave: (target: number) => void;
  onClose: () => void;
}

export function TargetSheet({ target, onSave, onClose }: TargetSheetProps): ReactNode {
  const [text, setText] = useState(String(target));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const typedTarget = Number(normalizeDigits(text).replace(/[\s,.](?=\d{3}\b)/, ''));
  const isValid =
    Number.isInteger(typedTarget) && typedTarget >= 1 && typedTarget <= MAX_DHIKR_TARGET;

  function handleSave(): void {
    setHasSubmitted(true);
    if (isValid) {
      onSave(typedTarget);
    }
  }

  return (
    <BottomSheet
      title={tasbihCopy.targetTitle}
      onClose={onClose}
      footer={<Button label={commonCopy.save} onPress={handleSave} />}
    >
      <View role="radiogroup" style={styles.presets}>
        {PRESET_TARGETS.map(preset => (
          <ChoiceChip
            key={preset}
            label={String(preset)}
            isSelected={preset === typedTarget}
            onPress={() => setText(String(preset))}
            style={styles.preset}
          />
        ))}
      </View>
      <TextField
        label={tasbihCopy.customTargetLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSave}
        inputMode="numeric"
        selectTextOnFocus
        error={hasSubmitted && !isValid ? tasbihCopy.targetInvalid : null}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  preset: { flex: 1 },
});
