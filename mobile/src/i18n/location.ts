import type { LocationFailure } from '../utils/deviceLocation';

export const locationCopy = {
  pickerTitle: 'Choose your city',
  useMyLocation: 'Use my location',
  locating: 'Finding you',
  chooseCity: 'Choose a city',
  change: 'Change',
  changeLocation: 'Change location',
  search: 'Search for a city',
  privacy: 'Your location stays on this phone',
  noResultsTitle: 'No city by that name',
  noResultsMessage: 'Check the spelling, or try the nearest big town.',
  credit: 'City list from GeoNames, CC BY 4.0',
  sources: { device: 'From your phone’s location', city: 'The city you chose' },
  failures: {
    denied: 'Location isn’t allowed. Choosing a city works too.',
    services_off: 'Location is switched off on your phone. Turn it on, or choose a city.',
    no_fix: 'Your phone couldn’t find where you are. Try again, or choose a city.',
  } satisfies Record<LocationFailure, string>,
  formatName: (cityName: string | null): string => cityName ?? 'Where you are',
  formatChangeLabel: (locationName: string): string => `${locationName}, change location`,
};
