import { loadCities, type City } from './cityList';
import { normalizeSearchText } from './searchText';

const MAX_RESULT_COUNT = 40;

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['uae'],
  GB: ['uk', 'england', 'scotland', 'wales'],
  PS: ['palestine'],
  SA: ['ksa'],
  TR: ['turkey'],
  US: ['usa', 'america'],
};

const searchKeysByCountryCode = new Map<string, string[]>();

function getCountrySearchKeys({ countryCode, countryName }: City): string[] {
  const searchKeys = searchKeysByCountryCode.get(countryCode) ?? [
    normalizeSearchText(countryName),
    ...(COUNTRY_ALIASES[countryCode] ?? []),
  ];
  searchKeysByCountryCode.set(countryCode, searchKeys);
  return searchKeys;
}

/** Matches a name that is followed by its country or state, as in "londoncanada". */
function isQualifiedMatch(city: City, searchText: string): boolean {
  return city.searchKeys.some(
    nameKey =>
      searchText.startsWith(nameKey) &&
      [city.region.toLowerCase(), ...getCountrySearchKeys(city)].some(qualifier =>
        qualifier.startsWith(searchText.slice(nameKey.length)),
      ),
  );
}

/** The tests for a match, from the best kind to the weakest. */
const MATCHERS: ((city: City, searchText: string) => boolean)[] = [
  (city, searchText) => city.searchKeys.includes(searchText),
  (city, searchText) => city.searchKeys.some(key => key.startsWith(searchText)),
  (city, searchText) => getCountrySearchKeys(city).includes(searchText),
  (city, searchText) => city.searchKeys.some(key => key.includes(searchText)),
  isQualifiedMatch,
];

/**
 * Among equally good matches, cities in `preferredCountryCode` come first, then larger cities.
 * An empty `query` matches every city.
 */
export function searchCities(query: string, preferredCountryCode: string | null): City[] {
  const searchText = normalizeSearchText(query);
  const results = new Set<City>();
  for (const isMatch of MATCHERS) {
    const matches = loadCities().filter(city => isMatch(city, searchText));
    const preferredMatches = matches.filter(city => city.countryCode === preferredCountryCode);
    for (const city of preferredMatches.concat(matches)) {
      results.add(city);
      if (results.size === MAX_RESULT_COUNT) {
        return [...results];
      }
    }
  }
  return [...results];
}
