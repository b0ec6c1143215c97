/** In degrees; north and east are positive. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

function calculateHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceKm(start: Coordinates, end: Coordinates): number {
  const haversine =
    calculateHaversine(end.latitude - start.latitude) +
    Math.cos(start.latitude * RADIANS_PER_DEGREE) *
      Math.cos(end.latitude * RADIANS_PER_DEGREE) *
      calculateHaversine(end.longitude - start.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
