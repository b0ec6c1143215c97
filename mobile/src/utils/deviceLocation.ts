import type { Geolocation } from '../services/geolocation';
import type { SavedLocation } from '../store/locationStore';
import { findNearestCity } from './cityList';
import { calculateDistanceKm, type Coordinates } from './coordinates';

const MAX_CITY_NAME_DISTANCE_KM = 25;
/** A smaller move changes no prayer time, so it does not reschedule the reminders. */
const MIN_MOVE_DISTANCE_KM = 1;

export type LocationFailure = 'denied' | 'services_off' | 'no_fix';

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'not_asked' | LocationFailure };

/** Never rejects. With `canPrompt` false it shows no system dialog. */
export async function locateDevice(
  geolocation: Geolocation,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationResult> {
  try {
    const permission = await (canPrompt
      ? geolocation.requestPermission()
      : geolocation.getPermission());
    if (permission === 'undetermined' && !canPrompt) {
      return { status: 'not_asked' };
    }
    // iOS reports the permission as denied while location services are off.
    if (!(await geolocation.hasServicesEnabled())) {
      return { status: 'services_off' };
    }
    if (permission !== 'granted') {
      return { status: 'denied' };
    }
    const coordinates = await geolocation.getPosition();
    return coordinates ? { status: 'found', coordinates } : { status: 'no_fix' };
  } catch {
    return { status: 'no_fix' };
  }
}

/** Returns `savedLocation` itself if it already is the device's position. */
export function resolveDeviceLocation(
  coordinates: Coordinates,
  savedLocation: SavedLocation | null,
): SavedLocation {
  if (
    savedLocation?.source === 'device' &&
    calculateDistanceKm(coordinates, savedLocation) < MIN_MOVE_DISTANCE_KM
  ) {
    return savedLocation;
  }
  const city = findNearestCity(coordinates);
  const isInCity = city && calculateDistanceKm(coordinates, city) <= MAX_CITY_NAME_DISTANCE_KM;
  return {
    latitude: coordinates.latitude,
    longitude: coordinates.longitude,
    source: 'device',
    cityName: isInCity ? city.name : null,
    countryCode: city?.countryCode ?? '',
  };
}
