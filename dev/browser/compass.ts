import type { Compass } from '@faseela/mobile/src/services/compass';

/**
 * Reports no compass until a `deviceorientationabsolute` event arrives. An event whose `absolute`
 * is false simulates a compass that needs calibration.
 */
export const browserCompass: Compass = {
  watchHeading(listener) {
    // alpha increases anticlockwise.
    const handleOrientation = ({ alpha, absolute }: DeviceOrientationEvent): void => {
      if (alpha !== null) {
        listener({ magneticHeading: (360 - alpha) % 360, needsCalibration: !absolute });
      }
    };
    listener(null);
    window.addEventListener('deviceorientationabsolute', handleOrientation);
    return () => window.removeEventListener('deviceorientationabsolute', handleOrientation);
  },
};
