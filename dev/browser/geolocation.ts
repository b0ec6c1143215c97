import type { Geolocation } from '@faseela/mobile/src/services/geolocation';

export function createBrowserGeolocation(): Geolocation {
  return {};
}
