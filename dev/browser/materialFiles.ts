import type { MaterialFiles } from '@faseela/mobile/src/services/materialFiles';

export function createBrowserMaterialFiles(): MaterialFiles {
  return {};
}
