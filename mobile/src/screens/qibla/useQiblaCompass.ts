import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Animated } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices, useToday } from '../../hooks/useRuntime';
import type { CompassReading } from '../../services/compass';
import type { Coordinates } from '../../utils/coordinates';
import { convertToDate } from '../../utils/deviceDate';
import { calculateDeclination } from '../../utils/magneticDeclination';
import { getQiblaGuidance, type QiblaGuidance } from '../../utils/qiblaGuidance';
import { useAnimatedHeading } from './useAnimatedHeading';

/** A compass that sends no reading within this time is treated as missing until it sends one. */
const FIRST_READING_TIMEOUT_MS = 4000;

export type CompassStatus = QiblaGuidance | 'starting' | 'unavailable';

interface QiblaCompass {
  /** Degrees from true north. */
  heading: Animated.Value;
  status: CompassStatus;
  needsCalibration: boolean;
}

/** Runs the sensor while the screen is active. A reading causes a render only if the status changes. */
export function useQiblaCompass(coordinates: Coordinates, bearing: number): QiblaCompass {
  const { compass, haptics } = useServices();
  const isScreenActive = useIsScreenActive();
  const today = useToday();
  const declination = useMemo(
    () => calculateDeclination(coordinates, convertToDate(today)),
    [coordinates, today],
  );
  const { heading, setHeading } = useAnimatedHeading();
  const [status, setStatus] = useState<CompassStatus>('starting');
  const [needsCalibration, setNeedsCalibration] = useState(false);

  const handleReading = useEffectEvent((reading: CompassReading | null) => {
    const trueHeading = reading ? reading.magneticHeading + declination : 0;
    setHeading(trueHeading);
    setNeedsCalibration(reading?.needsCalibration ?? false);
    setStatus(
      reading ? getQiblaGuidance(trueHeading, bearing, status === 'aligned') : 'unavailable',
    );
  });

  // A new bearing restarts the sensor, because a phone that is held still sends no reading.
  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    const timeout = setTimeout(() => handleReading(null), FIRST_READING_TIMEOUT_MS);
    const stopWatching = compass.watchHeading(reading => {
      clearTimeout(timeout);
      handleReading(reading);
    });
    return () => {
      clearTimeout(timeout);
      stopWatching();
    };
  }, [compass, isScreenActive, bearing]);

  useEffect(() => {
    if (status === 'aligned') {
      haptics.playSuccess();
    }
  }, [haptics, status]);

  return { heading, status, needsCalibration };
}
