import type { Compass } from '../../src/services/compass';

export function createFakeCompass(): Compass {
  return {};
}
