import type { Haptics } from '@faseela/mobile/src/services/haptics';
import { logDeviceEffect } from './deviceLog';

export const browserHaptics: Haptics = {
  playTap: () => logDeviceEffect('haptic tap'),
  playSuccess: () => logDeviceEffect('haptic success'),
  playWarning: () => logDeviceEffect('haptic warning'),
};
