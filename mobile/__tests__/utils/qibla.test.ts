import {
  calculateMagneticHeading,
  calculateShortestTurn,
  isPlausibleEarthField,
} from '../../src/utils/compassHeading';
import { calculateDeclination } from '../../src/utils/magneticDeclination';
import { calculateKaabaDistanceKm, calculateQiblaBearing } from '../../src/utils/qiblaBearing';
import { getQiblaGuidance } from '../../src/utils/qiblaGuidance';

describe('calculateQiblaBearing', () => {
  // The expected values are those of adhan-js, test/qibla.test.ts.
  it.each([
    ['Washington DC', 38.9072, -77.0369, 56.56],
    ['New York', 40.7128, -74.0059, 58.4817],
    ['San Francisco', 37.7749, -122.4194, 18.8438],
    ['Anchorage', 61.2181, -149.9003, 350.883],
    ['Sydney', -33.8688, 151.2093, 277.4996],
    ['Auckland', -36.8485, 174.7633, 261.197],
    ['London', 51.5074, -0.1278, 118.987],
    ['Paris', 48.8566, 2.3522, 119.163],
    ['Oslo', 59.9139, 10.7522, 139.0278],
    ['Islamabad', 33.7294, 73.0931, 255.882],
    ['Tokyo', 35.6895, 139.6917, 293.021],
  ])('returns the bearing from %s', (_name, latitude, longitude, expected) => {
    expect(calculateQiblaBearing({ latitude, longitude })).toBeCloseTo(expected, 2);
  });
});

describe('calculateKaabaDistanceKm', () => {
  it('returns 4,794 km from London', () => {
    expect(calculateKaabaDistanceKm({ latitude: 51.5074, longitude: -0.1278 })).toBeCloseTo(
      4794,
      0,
    );
  });
});

describe('getQiblaGuidance', () => {
  it('is aligned in Seattle on 2027-01-01 at a magnetic heading of 2.7', () => {
    const seattle = { latitude: 47.6062, longitude: -122.3321 };
    const trueHeading = 2.7 + calculateDeclination(seattle, new Date('2027-01-01'));

    expect(getQiblaGuidance(trueHeading, calculateQiblaBearing(seattle), false)).toBe('aligned');
  });

  it.each([
    [95, 119, 'slight_right'],
    [125, 119, 'slight_left'],
    [20, 119, 'right'],
    [60, 350, 'left'],
    [359, 1, 'aligned'],
  ])('for heading %d and bearing %d returns %s', (heading, bearing, expected) => {
    expect(getQiblaGuidance(heading, bearing, false)).toBe(expected);
  });

  it('stays aligned through 6 degrees of drift', () => {
    expect(getQiblaGuidance(125, 119, true)).toBe('aligned');
  });
});

describe('calculateShortestTurn', () => {
  it.each([
    [359, 1, 2],
    [1, 359, -2],
    [-725, 0, 5],
  ])('from %d to %d returns %d', (fromDegrees, toDegrees, expected) => {
    expect(calculateShortestTurn(fromDegrees, toDegrees)).toBe(expected);
  });
});

describe('calculateMagneticHeading', () => {
  // The field is 20 microtesla towards north and 45 downwards.
  it.each([
    ['a flat Android phone', { x: -20, y: 0, z: -45 }, { x: 0, y: 0, z: 1 }, 90],
    ['a flat iPhone', { x: 20, y: 0, z: -45 }, { x: 0, y: 0, z: -1 }, 270],
    [
      'a phone pitched by 30 degrees',
      { x: -20, y: -22.5, z: -38.97 },
      { x: 0, y: 0.5, z: 0.866 },
      90,
    ],
  ])('returns the heading of %s', (_name, magneticField, acceleration, expected) => {
    expect(calculateMagneticHeading(magneticField, acceleration)).toBeCloseTo(expected, 1);
  });
});

describe('isPlausibleEarthField', () => {
  it.each([
    [0, false],
    [49, true],
    [120, false],
  ])('for %d microtesla returns %s', (z, expected) => {
    expect(isPlausibleEarthField({ x: 0, y: 0, z })).toBe(expected);
  });
});
