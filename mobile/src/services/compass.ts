export type Compass = object;

export function createNativeCompass(): Compass {
  return {};
}
