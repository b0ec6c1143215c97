import { listDuaSections, type DuaFilter } from '../../src/utils/duaFilter';
import { createDua } from '../support/libraryFixtures';

const DUAS = [
  createDua({ id: 'knowledge' }),
  createDua({
    id: 'anger',
    category: 'worry-feelings',
    title: 'When you are angry',
    arabic: 'أَعُوذُ بِاللَّهِ',
    transliteration: 'A‘udhu billah',
  }),
  createDua({
    id: 'thanks',
    category: 'family-friends',
    feminine: { label: 'Said to a girl', arabic: 'جَزَاكِ', transliteration: 'Jazakillahu' },
  }),
];

const DUA_STATES = [
  { duaId: 'knowledge', memorizedOn: null, lastPractisedOn: '2027-01-08' },
  { duaId: 'anger', memorizedOn: '2027-01-02', lastPractisedOn: null },
];

function listDuaIds(filter: DuaFilter, query: string): string[] {
  const sections = listDuaSections(DUAS, { filter, query, duaStates: DUA_STATES });
  return sections.flatMap(section => section.data.map(dua => dua.id));
}

describe('listDuaSections', () => {
  it.each([
    ['اعوذ', 'anger'],
    ["a'udhu", 'anger'],
    [' ANGRY ', 'anger'],
    ['feelings', 'anger'],
    ['jazaki', 'thanks'],
  ])('matches the query "%s" to the dua %s', (query, expectedId) => {
    expect(listDuaIds('all', query)).toEqual([expectedId]);
  });

  it('filters by category', () => {
    expect(listDuaIds('study', '')).toEqual(['knowledge']);
  });

  it('does not count a practised dua as memorized', () => {
    expect(listDuaIds('memorized', '')).toEqual(['anger']);
  });

  it('returns no section when nothing matches', () => {
    expect(listDuaSections(DUAS, { filter: 'all', query: 'zebra', duaStates: [] })).toEqual([]);
  });
});
