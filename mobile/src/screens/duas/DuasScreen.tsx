import { useState, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import type { Dua } from '../../api/generated';
import { Header } from '../../components/Header';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { useContent } from '../../hooks/api/useContent';
import { usePracticeState } from '../../hooks/api/usePracticeState';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { commonCopy } from '../../i18n/common';
import { duaCopy } from '../../i18n/duas';
import type { ScreenProps } from '../../navigation/types';
import {
  isDuaMemorized,
  listDuaSections,
  type DuaFilter,
  type DuaSection,
} from '../../utils/duaFilter';
import { DuaFilterChips } from './components/DuaFilterChips';
import { DuaRow } from './components/DuaRow';
import { DuasEmptyState } from './components/DuasEmptyState';
import { styles } from './DuasScreen.styles';

export function DuasScreen({ navigation, route }: ScreenProps<'Duas'>): ReactNode {
  const { practiceItemId } = route.params;
  const contentQuery = useContent();
  const duaStates = usePracticeState(state => state.duaStates);
  const refreshControl = useRefreshControl(contentQuery.refetch);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<DuaFilter>('all');

  // A search covers every category, so a query and a filter each clear the other.
  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setFilter('all');
  }

  function changeFilter(nextFilter: DuaFilter): void {
    setQuery('');
    setFilter(nextFilter);
  }

  return (
    <QueryScreen
      title={commonCopy.toolNames.dua}
      query={contentQuery}
      skeletonBlocks={[52, 44, 68, 68, 68]}
    >
      {({ duas }) => (
        <Screen header={<Header title={commonCopy.toolNames.dua} />} isScrollable={false}>
          <View style={styles.search}>
            <SearchField label={duaCopy.search} value={query} onChangeText={changeQuery} />
          </View>
          <DuaFilterChips value={filter} onChange={changeFilter} />
          <SectionList<Dua, DuaSection>
            // Each new result starts at scroll offset 0.
            key={`${filter}:${query}`}
            sections={listDuaSections(duas, { filter, query, duaStates })}
            renderSectionHeader={({ section }) => (
              <View style={styles.cell}>
                <SectionHeader title={duaCopy.filterNames[section.category]} />
              </View>
            )}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <DuaRow
                  dua={item}
                  isMemorized={isDuaMemorized(duaStates, item.id)}
                  onPress={() => navigation.navigate('Dua', { duaId: item.id, practiceItemId })}
                />
              </View>
            )}
            ListEmptyComponent={
              <DuasEmptyState filter={filter} onShowAll={() => changeFilter('all')} />
            }
            initialNumToRender={14}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
