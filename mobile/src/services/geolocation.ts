export type Geolocation = object;

export function createNativeGeolocation(): Geolocation {
  return {};
}
