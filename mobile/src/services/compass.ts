import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import {
  calculateMagneticHeading,
  isPlausibleEarthField,
  type Vector,
} from '../utils/compassHeading';

const SENSOR_INTERVAL_MS = 60;
/** expo-location grades a heading from 0 (unreliable) to 3 (high accuracy). */
const MIN_CALIBRATED_ACCURACY = 2;

export interface CompassReading {
  /** The direction of the phone's top edge, in degrees clockwise from magnetic north. */
  magneticHeading: number;
  needsCalibration: boolean;
}

/** `reading` is null when the phone has no working compass. */
export type CompassListener = (reading: CompassReading | null) => void;

export interface Compass {
  /** Returns the function that stops it. A phone that is held still may send no further reading. */
  watchHeading(listener: CompassListener): () => void;
}

interface Subscription {
  remove(): void;
}

function subscribeToRawSensors(listener: CompassListener): Subscription {
  let acceleration: Vector = { x: 0, y: 0, z: 1 };
  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener(measurement => (acceleration = measurement)),
    Magnetometer.addListener(magneticField =>
      listener({
        magneticHeading: calculateMagneticHeading(magneticField, acceleration),
        needsCalibration: !isPlausibleEarthField(magneticField),
      }),
    ),
  ];
  return { remove: () => subscriptions.forEach(subscription => subscription.remove()) };
}

async function subscribeToHeading(listener: CompassListener): Promise<Subscription> {
  if (!(await Magnetometer.isAvailableAsync())) {
    throw new Error('Magnetometer.isAvailableAsync returned false');
  }
  // Without the location permission, watchHeadingAsync throws on iOS and never emits on Android.
  if (!(await getForegroundPermissionsAsync()).granted) {
    return subscribeToRawSensors(listener);
  }
  return watchHeadingAsync(
    ({ magHeading, accuracy }) =>
      listener({
        magneticHeading: magHeading,
        needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY,
      }),
    () => listener(null),
  );
}

export const nativeCompass: Compass = {
  watchHeading(listener) {
    let isStopped = false;
    const notifyListener: CompassListener = reading => {
      if (!isStopped) {
        listener(reading);
      }
    };
    const pendingSubscription = subscribeToHeading(notifyListener).catch(() => {
      notifyListener(null);
      return null;
    });
    return () => {
      isStopped = true;
      void pendingSubscription.then(subscription => subscription?.remove());
    };
  },
};
