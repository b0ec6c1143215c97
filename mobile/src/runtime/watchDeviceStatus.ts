import { watchMinutes } from '../utils/minuteTimer';
import type { Runtime } from './runtime';

/** Keeps the device status store current. Returns the function that stops it. */
export function watchDeviceStatus({ services, deviceStatusStore }: Runtime): () => void {
  const { clock, device, network } = services;
  const { setState } = deviceStatusStore;
  const stopFunctions = [
    network.watchConnection(isConnected =>
      setState({ isConnected, isServerReachable: isConnected }),
    ),
    device.watchForeground(isForeground => setState({ isForeground, today: clock.getToday() })),
    device.watchReducedMotion(isMotionReduced => setState({ isMotionReduced })),
    watchMinutes(clock, () => setState({ today: clock.getToday() })),
  ];
  return () => stopFunctions.forEach(stopWatching => stopWatching());
}
