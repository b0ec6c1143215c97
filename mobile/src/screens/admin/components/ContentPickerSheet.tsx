import { normalizeDigits } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { EmptyState } from '../../../components/EmptyState';
import { OptionCard } from '../../../components/OptionCard';
import { SearchField } from '../../../components/SearchField';
import { contentPickerCopy } from '../../../i18n/programme';
import { spacing } from '../../../theme';
import type { ContentOption } from '../../../utils/contentOptions';
import { filterBySearch } from '../../../utils/searchText';

interface ContentPickerSheetProps<Value> {
  title: string;
  options: ContentOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  /** Also called after onSelect. */
  onClose: () => void;
}

export function ContentPickerSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: ContentPickerSheetProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(options, normalizeDigits(searchText), option => [
    option.title,
    option.subtitle ?? '',
    option.searchText ?? '',
  ]);

  function handleSelect(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <SearchField
        label={contentPickerCopy.search}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => (
          <OptionCard
            title={item.title}
            subtitle={item.subtitle}
            isSelected={item.value === selectedValue}
            onPress={() => handleSelect(item.value)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            title={contentPickerCopy.noMatchTitle}
            message={contentPickerCopy.noMatchMessage}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 1, gap: spacing.sm },
});
