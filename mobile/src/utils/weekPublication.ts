import type { EditableWeek, WeekSummary } from '../api/generated';
import { weekEditorCopy } from '../i18n/programme';

export function listMissingNames({ missingParts, incompleteDayIndexes }: WeekSummary): string[] {
  const names = missingParts.map(part => weekEditorCopy.missingParts[part]);
  return incompleteDayIndexes.length > 0
    ? [...names, weekEditorCopy.formatIncompleteDays(incompleteDayIndexes)]
    : names;
}

/** Returns why the draft `week` cannot be published, or null when it can. */
export function findPublicationBlocker(
  week: WeekSummary & Pick<EditableWeek, 'lastPublishedWeek'>,
): string | null {
  const missingNames = listMissingNames(week);
  if (missingNames.length > 0) {
    return weekEditorCopy.formatMissing(missingNames);
  }
  const nextWeekNumber = week.lastPublishedWeek + 1;
  return week.number > nextWeekNumber ? weekEditorCopy.formatOutOfOrder(nextWeekNumber) : null;
}

/** Week 1 stays published because the check-in opens it. */
export function canUnpublishWeek(week: EditableWeek): boolean {
  return week.number > 1 && week.number === week.lastPublishedWeek && !week.isOpened;
}
