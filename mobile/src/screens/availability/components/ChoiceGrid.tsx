import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

interface ChoiceGridProps {
  label: string;
  role: 'radio' | 'checkbox';
  options: { value: number; label: string; accessibilityLabel?: string }[];
  selectedValues: number[];
  onPress: (value: number) => void;
  /** Shown between the label and the chips. */
  children?: ReactNode;
}

/** Chips in four columns, or fewer with large text. */
export function ChoiceGrid({
  label,
  role,
  options,
  selectedValues,
  onPress,
  children,
}: ChoiceGridProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
        {options.map(({ value, ...labels }) => (
          <View key={value} style={styles.cell}>
            <ChoiceChip
              {...labels}
              role={role}
              isSelected={selectedValues.includes(value)}
              onPress={() => onPress(value)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { minWidth: '25%', padding: CELL_PADDING },
});
