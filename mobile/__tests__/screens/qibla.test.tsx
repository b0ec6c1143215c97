import { act, screen } from '@testing-library/react-native';
import type { Geolocation } from '../../src/services/geolocation';
import type { Coordinates } from '../../src/utils/coordinates';
import { createFakeCompass, type FakeCompass } from '../support/fakeCompass';
import { createFakeGeolocation } from '../support/fakeGeolocation';
import type { FakeServices } from '../support/fakeServices';
import { openPrayerScreen } from '../support/prayerFlows';
import { advanceTime, pressControl } from '../support/renderApp';

async function requestQiblaLocation(
  overrides: Partial<Geolocation> = {},
): Promise<FakeServices & { compass: FakeCompass }> {
  const compass = createFakeCompass();
  const services = await openPrayerScreen({
    compass,
    geolocation: createFakeGeolocation(overrides),
  });
  await pressControl('button', /^Qibla/);
  await pressControl('button', 'Use my location');
  await advanceTime(0);
  return { ...services, compass };
}

function emitHeading(
  compass: FakeCompass,
  magneticHeading: number,
  needsCalibration = false,
): void {
  act(() => compass.emitReading({ magneticHeading, needsCalibration }));
}

describe('QiblaScreen', () => {
  it.each<[string, Partial<Geolocation>, RegExp]>([
    [
      'the permission is denied',
      { requestPermission: () => Promise.resolve('denied') },
      /isn’t allowed/,
    ],
    [
      'location services are off',
      { hasServicesEnabled: () => Promise.resolve(false) },
      /switched off/,
    ],
    ['there is no fix', { getPosition: () => Promise.resolve(null) }, /couldn’t find/],
    [
      'getPosition rejects',
      { getPosition: () => Promise.reject(new Error('Unavailable')) },
      /couldn’t find/,
    ],
  ])('opens the city picker with the reason when %s', async (_name, overrides, expected) => {
    await requestQiblaLocation(overrides);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps a city that was chosen while a fix was pending', async () => {
    let resolvePosition: (coordinates: Coordinates) => void = jest.fn();
    await requestQiblaLocation({
      getPosition: () => new Promise(resolve => (resolvePosition = resolve)),
    });
    await pressControl('button', 'Choose a city');
    await pressControl('button', /^Birmingham/);

    resolvePosition({ latitude: 40.71, longitude: -74.01 });
    await advanceTime(0);

    expect(screen.getByText(/^Birmingham ·/)).toBeOnTheScreen();
  });

  it('corrects the heading by the local declination', async () => {
    const { compass } = await requestQiblaLocation({
      getPosition: () => Promise.resolve({ latitude: 47.6062, longitude: -122.3321 }),
    });

    emitHeading(compass, 2.7);

    expect(screen.getByText('Facing the qibla')).toBeOnTheScreen();
  });

  it('plays one haptic while the heading jitters around the bearing', async () => {
    const { compass, haptics } = await requestQiblaLocation();

    [90, 115, 112, 116, 123].forEach(heading => emitHeading(compass, heading));

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('warns when the compass needs calibration', async () => {
    const { compass } = await requestQiblaLocation();

    emitHeading(compass, 90, true);

    expect(screen.getByText(/needs calibrating/)).toBeOnTheScreen();
  });

  it('shows the bearing alone when no reading arrives', async () => {
    await requestQiblaLocation();

    await advanceTime(4000);

    expect(screen.getByText(/Find north, then turn 119° clockwise/)).toBeOnTheScreen();
  });

  it('stops the compass when the screen closes', async () => {
    const { compass } = await requestQiblaLocation();
    expect(compass.countListeners()).toBe(1);

    await pressControl('button', 'Back');

    expect(compass.countListeners()).toBe(0);
  });
});
