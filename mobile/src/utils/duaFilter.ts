import { DUA_CATEGORIES, type DuaCategory } from '@faseela/domain';
import type { Dua, DuaState } from '../api/generated';
import { duaCopy } from '../i18n/duas';
import { filterBySearch } from './searchText';

export type DuaFilter = DuaCategory | 'all' | 'memorized';

export interface DuaSection {
  category: DuaCategory;
  data: Dua[];
}

interface DuaCriteria {
  filter: DuaFilter;
  query: string;
  duaStates: readonly DuaState[];
}

export function isDuaMemorized(duaStates: readonly DuaState[], duaId: string): boolean {
  return duaStates.some(state => state.duaId === duaId && state.memorizedOn !== null);
}

function listSearchFields({
  title,
  meaning,
  arabic,
  transliteration,
  feminine,
  category,
}: Dua): string[] {
  const feminineFields = feminine ? [feminine.arabic, feminine.transliteration] : [];
  return [
    title,
    meaning,
    arabic,
    transliteration,
    duaCopy.filterNames[category],
    ...feminineFields,
  ];
}

/** The duas that match both `filter` and `query`, grouped by category, without empty groups. */
export function listDuaSections(
  duas: readonly Dua[],
  { filter, query, duaStates }: DuaCriteria,
): DuaSection[] {
  const matchesFilter = (dua: Dua): boolean =>
    filter === 'memorized'
      ? isDuaMemorized(duaStates, dua.id)
      : filter === 'all' || filter === dua.category;
  const matchingDuas = filterBySearch(duas.filter(matchesFilter), query, listSearchFields);
  return DUA_CATEGORIES.map(category => ({
    category,
    data: matchingDuas.filter(dua => dua.category === category),
  })).filter(section => section.data.length > 0);
}
