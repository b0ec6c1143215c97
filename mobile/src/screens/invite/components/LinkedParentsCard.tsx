export function LinkedParentsCard(): null {
  return null;
}
