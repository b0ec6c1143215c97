/** The hadith or chapter of `weekNumber`; undefined if that week is unpublished or still locked. */
export function findUnlockedItem<Item extends { weekNumber: number }>(
  items: readonly Item[],
  weekNumber: number,
  currentWeekNumber: number,
): Item | undefined {
  return weekNumber <= currentWeekNumber
    ? items.find(item => item.weekNumber === weekNumber)
    : undefined;
}
