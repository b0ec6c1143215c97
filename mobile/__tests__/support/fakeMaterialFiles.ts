import type { MaterialFiles } from '../../src/services/materialFiles';

export function createFakeMaterialFiles(): MaterialFiles {
  return {};
}
