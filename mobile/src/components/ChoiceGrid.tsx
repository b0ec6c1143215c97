import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ChoiceChip } from './ChoiceChip';
import { FieldGroup } from './FieldGroup';

interface ChoiceGridProps<Value> {
  label: string;
  role: 'radio' | 'checkbox';
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  /** The maximum; large text gives fewer. Without it, the chips grow to fill each row. */
  columnCount?: number;
  selectedValues: Value[];
  onPress: (value: Value) => void;
  /** Shown between the label and the chips. */
  children?: ReactNode;
}

export function ChoiceGrid<Value extends string | number>({
  label,
  role,
  options,
  columnCount,
  selectedValues,
  onPress,
  children,
}: ChoiceGridProps<Value>): ReactNode {
  const cellWidth: ViewStyle = columnCount
    ? { minWidth: `${100 / columnCount - ROUNDING_MARGIN_PERCENT}%` }
    : { flexGrow: 1 };
  return (
    <FieldGroup label={label}>
      {children}
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
        {options.map(({ value, ...labels }) => (
          <View key={value} style={[styles.cell, cellWidth]}>
            <ChoiceChip
              {...labels}
              role={role}
              hasNarrowPadding={columnCount !== undefined}
              isSelected={selectedValues.includes(value)}
              onPress={() => onPress(value)}
            />
          </View>
        ))}
      </View>
    </FieldGroup>
  );
}

/** Widths that add up to exactly 100% can exceed the row after rounding, which wraps a cell. */
const ROUNDING_MARGIN_PERCENT = 0.01;
const CELL_PADDING = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
