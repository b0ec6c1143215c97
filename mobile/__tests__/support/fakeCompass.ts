import type { Compass, CompassListener } from '../../src/services/compass';

export interface FakeCompass extends Compass {
  emitReading: CompassListener;
  countListeners(): number;
}

export function createFakeCompass(): FakeCompass {
  const listeners = new Set<CompassListener>();
  return {
    watchHeading(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitReading: reading => listeners.forEach(listener => listener(reading)),
    countListeners: () => listeners.size,
  };
}
