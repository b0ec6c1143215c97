import type { ReactNode } from 'react';
import { ChoiceGrid } from '../../../components/ChoiceGrid';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly Value[];
  formatOption: (option: Value) => string;
  columnCount?: number;
  value: Value;
  /** Not called for the option that is already selected. */
  onChange: (value: Value) => void;
}

/** A ChoiceGrid with exactly one selected option. */
export function ChoiceField<Value extends string | number>({
  label,
  options,
  formatOption,
  columnCount,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactNode {
  function handlePress(option: Value): void {
    if (option !== value) {
      onChange(option);
    }
  }

  return (
    <ChoiceGrid
      label={label}
      role="radio"
      options={options.map(option => ({ value: option, label: formatOption(option) }))}
      columnCount={columnCount}
      selectedValues={[value]}
      onPress={handlePress}
    />
  );
}
