import { eq } from 'drizzle-orm';
import { hadith, seerahChapters, weeks } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import type { Dependencies } from '../../dependencies';
import { renewContentVersion } from '../content/contentVersion';
import { assertPublishable } from './publishing';
import type { EditableWeek, HadithInput, SeerahChapterInput, WeekOverviewInput } from './schemas';
import { getEditableWeek } from './service';

/**
 * The transaction of every admin edit. `applyChange` receives the week as it was before the edit.
 * The edit is rolled back when it leaves a published week unpublishable.
 */
export function editWeek(
  { database, clock }: Dependencies,
  weekNumber: number,
  applyChange: (week: EditableWeek) => void,
): EditableWeek {
  return runTransaction(database, () => {
    applyChange(getEditableWeek(database, weekNumber));
    database.update(weeks).set({ editedAt: clock.now() }).where(eq(weeks.number, weekNumber)).run();
    renewContentVersion(database);
    const editedWeek = getEditableWeek(database, weekNumber);
    if (editedWeek.published) {
      assertPublishable(editedWeek);
    }
    return editedWeek;
  });
}

export function saveWeekOverview(
  dependencies: Dependencies,
  weekNumber: number,
  input: WeekOverviewInput,
): EditableWeek {
  return editWeek(dependencies, weekNumber, () => {
    dependencies.database.update(weeks).set(input).where(eq(weeks.number, weekNumber)).run();
  });
}

export function saveWeekHadith(
  dependencies: Dependencies,
  weekNumber: number,
  input: HadithInput,
): EditableWeek {
  return editWeek(dependencies, weekNumber, () => {
    dependencies.database
      .insert(hadith)
      .values({ ...input, weekNumber })
      .onConflictDoUpdate({ target: hadith.weekNumber, set: input })
      .run();
  });
}

export function saveSeerahChapter(
  dependencies: Dependencies,
  weekNumber: number,
  input: SeerahChapterInput,
): EditableWeek {
  return editWeek(dependencies, weekNumber, () => {
    dependencies.database
      .insert(seerahChapters)
      .values({ ...input, weekNumber })
      .onConflictDoUpdate({ target: seerahChapters.weekNumber, set: input })
      .run();
  });
}
