import { filterBySearch } from '../../src/utils/searchText';

describe('filterBySearch', () => {
  it.each([
    ['اعوذ', 'أَعُوذُ بِاللَّهِ'],
    ['audhu', 'A‘udhu billahi'],
    ['sao paulo', 'São Paulo'],
    ['tromso', 'Tromsø'],
    [' al falaq ', 'Al-Falaq'],
    ['', 'Amina'],
  ])('matches %j to %j', (query, text) => {
    expect(filterBySearch([text], query, item => [item])).toEqual([text]);
  });

  it('requires every word of the query', () => {
    expect(
      filterBySearch(['Before sleep', 'Before eating'], 'sleep before', item => [item]),
    ).toEqual(['Before sleep']);
  });
});
