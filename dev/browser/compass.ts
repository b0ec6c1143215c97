import type { Compass } from '@faseela/mobile/src/services/compass';

export function createBrowserCompass(): Compass {
  return {};
}
