import type { Geolocation } from '../../src/services/geolocation';

/** A phone in London that has not been asked for the permission, and grants it on request. */
export function createFakeGeolocation(overrides: Partial<Geolocation> = {}): Geolocation {
  return {
    getPermission: () => Promise.resolve('undetermined'),
    requestPermission: () => Promise.resolve('granted'),
    hasServicesEnabled: () => Promise.resolve(true),
    getPosition: () => Promise.resolve({ latitude: 51.5074, longitude: -0.1278 }),
    ...overrides,
  };
}
