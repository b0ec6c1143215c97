/** Device axes: x points to the right edge, y to the top edge and z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The Earth's field is between 22 and 67 microtesla everywhere. */
const MIN_FIELD_MICROTESLA = 20;
const MAX_FIELD_MICROTESLA = 70;

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The signed angle along the shorter arc; clockwise is positive. From 359 to 1 it is 2. */
export function calculateShortestTurn(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

const calculateMagnitude = ({ x, y, z }: Vector): number => Math.hypot(x, y, z);

function calculateCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/**
 * The tilt-compensated heading of the phone's top edge, in degrees from magnetic north. iOS and
 * Android give `acceleration` opposite signs, so the screen is taken to face upwards.
 */
export function calculateMagneticHeading(magneticField: Vector, acceleration: Vector): number {
  const scale = (acceleration.z < 0 ? -1 : 1) / (calculateMagnitude(acceleration) || 1);
  const up = { x: acceleration.x * scale, y: acceleration.y * scale, z: acceleration.z * scale };
  const east = calculateCrossProduct(magneticField, up);
  const north = calculateCrossProduct(up, east);
  return normalizeDegrees((Math.atan2(east.y, north.y) * 180) / Math.PI);
}

/** False for an uncalibrated magnetometer, or one that is beside a magnet. */
export function isPlausibleEarthField(magneticField: Vector): boolean {
  const magnitude = calculateMagnitude(magneticField);
  return magnitude >= MIN_FIELD_MICROTESLA && magnitude <= MAX_FIELD_MICROTESLA;
}
