export function useSurahPrefetch(): void {
  return;
}
