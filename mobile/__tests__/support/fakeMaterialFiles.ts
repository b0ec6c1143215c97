import type { MaterialFiles } from '../../src/services/materialFiles';

export function createFakeMaterialFiles(): MaterialFiles {
  return {
    pickFile: jest.fn(() => Promise.resolve(null)),
    downloadFile: jest.fn(() => Promise.resolve()),
    openFile: jest.fn(() => Promise.resolve()),
    deleteAccountFiles: jest.fn(() => Promise.resolve()),
  };
}
