import { calculateDistanceKm, type Coordinates } from './coordinates';

/** A larger city is preferred to the nearest one, often its district, within this extra distance. */
const DISTRICT_RADIUS_KM = 5;

export interface City extends Coordinates {
  name: string;
  countryCode: string;
  countryName: string;
  /** A US state, the coordinates of a city that shares a larger one's name, or empty. */
  region: string;
  /** The results of normalizeSearchText for its name and its alternative names. */
  searchKeys: string[];
}

/** Written by `npm run generate:cities`. */
interface CityData {
  countryNames: Record<string, string>;
  /**
   * `name|countryCode|latitude|longitude|searchKeys|region` rows, separated by `;`. Coordinates are
   * hundredths of a degree in base 36. The text is percent-encoded, because Hermes stores a string
   * with any non-ASCII character as UTF-16.
   */
  rows: string;
}

let cachedCities: City[] | undefined;

function parseCities({ countryNames, rows }: CityData): City[] {
  return decodeURIComponent(rows)
    .split(';')
    .map(row => {
      const [name = '', countryCode = '', latitude = '', longitude = '', searchKeys, region = ''] =
        row.split('|');
      return {
        name,
        countryCode,
        countryName: countryNames[countryCode] ?? countryCode,
        region,
        latitude: parseInt(latitude, 36) / 100,
        longitude: parseInt(longitude, 36) / 100,
        searchKeys: searchKeys ? searchKeys.split(' ') : [name.toLowerCase()],
      };
    });
}

/** Largest first. The inline require keeps the data off the launch path. */
export function loadCities(): readonly City[] {
  cachedCities ??= parseCities(require('../data/cities.json') as CityData);
  return cachedCities;
}

/** Names a position on the phone; the platform's reverse geocoder would send it to a server. */
export function findNearestCity(coordinates: Coordinates): City | undefined {
  const cities = loadCities();
  const distancesKm = cities.map(city => calculateDistanceKm(coordinates, city));
  const minDistanceKm = distancesKm.reduce((first, second) => Math.min(first, second));
  return cities[
    distancesKm.findIndex(distanceKm => distanceKm <= minDistanceKm + DISTRICT_RADIUS_KM)
  ];
}
