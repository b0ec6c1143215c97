import { DUA_CATEGORIES } from '@faseela/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { duaCopy } from '../../../i18n/duas';
import { spacing } from '../../../theme';
import type { DuaFilter } from '../../../utils/duaFilter';

const FILTERS: DuaFilter[] = ['all', 'memorized', ...DUA_CATEGORIES];

interface DuaFilterChipsProps {
  value: DuaFilter;
  onChange: (filter: DuaFilter) => void;
}

export function DuaFilterChips({ value, onChange }: DuaFilterChipsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={duaCopy.categories}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {FILTERS.map(filter => (
          <ChoiceChip
            key={filter}
            label={duaCopy.filterNames[filter]}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
