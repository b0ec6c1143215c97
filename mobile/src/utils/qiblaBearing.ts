import { Coordinates as AdhanCoordinates, Qibla } from 'adhan';
import { calculateDistanceKm, type Coordinates } from './coordinates';

const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };

/** The great-circle initial bearing to the Kaaba, in degrees clockwise from true north. */
export function calculateQiblaBearing({ latitude, longitude }: Coordinates): number {
  return Qibla(new AdhanCoordinates(latitude, longitude));
}

export function calculateKaabaDistanceKm(coordinates: Coordinates): number {
  return calculateDistanceKm(coordinates, KAABA);
}
