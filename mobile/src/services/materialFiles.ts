export type MaterialFiles = object;

export function createNativeMaterialFiles(): MaterialFiles {
  return {};
}
