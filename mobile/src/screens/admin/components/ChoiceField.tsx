import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { spacing } from '../../../theme';
import { FieldGroup } from './FieldGroup';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly Value[];
  formatOption: (option: Value) => string;
  hasThreeColumns?: boolean;
  value: Value;
  /** Not called for the option that is already selected. */
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string | number>({
  label,
  options,
  formatOption,
  hasThreeColumns = false,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactNode {
  function handlePress(option: Value): void {
    if (option !== value) {
      onChange(option);
    }
  }

  return (
    <FieldGroup label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => (
          <ChoiceChip
            key={option}
            label={formatOption(option)}
            isSelected={option === value}
            onPress={() => handlePress(option)}
            style={[styles.option, hasThreeColumns && styles.columnOption]}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
  columnOption: { minWidth: '30%' },
});
