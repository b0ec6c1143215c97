import type { Geolocation } from '../../src/services/geolocation';

export function createFakeGeolocation(): Geolocation {
  return {};
}
