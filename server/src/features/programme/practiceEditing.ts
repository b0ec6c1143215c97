import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { adhkar, duas, practiceItems } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { hasValidReference } from '../content/practiceReferences';
import type { PracticeItem } from '../content/schemas';
import type { EditableWeek, PracticeInput } from './schemas';
import { editWeek } from './weekEditing';

/** What a required practice asks of a student, as opposed to the text that describes it. */
const REQUIREMENT_FIELDS = ['required', 'dayIndex', 'type', 'refId', 'targetCount'] as const;

function getPractice(week: EditableWeek, practiceId: number): PracticeItem {
  const practice = week.practices.find(({ id }) => id === practiceId);
  if (!practice) {
    throw new ApiError('not_found', `practiceId ${practiceId} is not in weekNumber ${week.number}`);
  }
  return practice;
}

function assertValidReference(database: Database, weekNumber: number, input: PracticeInput): void {
  const duaIds = database
    .select({ id: duas.id })
    .from(duas)
    .all()
    .map(dua => dua.id);
  const dhikrIds = database
    .select({ id: adhkar.id })
    .from(adhkar)
    .all()
    .map(dhikr => dhikr.id);
  if (!hasValidReference(input, { weekNumber, duaIds, dhikrIds })) {
    throw new ApiError(
      'validation_failed',
      `refId: must identify an item of the type ${input.type}`,
    );
  }
}

function assertNotOpened(week: EditableWeek, refusedChange: string): void {
  if (week.isOpened) {
    throw new ApiError(
      'week_in_use',
      `Cannot ${refusedChange}: a student has opened weekNumber ${week.number}`,
    );
  }
}

function renumberDay(
  database: Database,
  week: EditableWeek,
  practiceId: number,
  { dayIndex, position }: PracticeInput,
): void {
  const orderedIds = week.practices
    .filter(practice => practice.dayIndex === dayIndex && practice.id !== practiceId)
    .map(practice => practice.id)
    .toSpliced(position, 0, practiceId);
  orderedIds.forEach((id, index) => {
    database.update(practiceItems).set({ position: index }).where(eq(practiceItems.id, id)).run();
  });
}

export function createPractice(
  dependencies: Dependencies,
  weekNumber: number,
  input: PracticeInput,
): EditableWeek {
  const { database } = dependencies;
  return editWeek(dependencies, weekNumber, week => {
    assertValidReference(database, weekNumber, input);
    if (input.required) {
      assertNotOpened(week, 'add a required practice');
    }
    const { id } = database
      .insert(practiceItems)
      .values({ ...input, weekNumber })
      .returning()
      .get();
    renumberDay(database, week, id, input);
  });
}

/** Updates the row in place, so that its id and the completions that refer to it stay. */
export function updatePractice(
  dependencies: Dependencies,
  weekNumber: number,
  practiceId: number,
  input: PracticeInput,
): EditableWeek {
  const { database } = dependencies;
  return editWeek(dependencies, weekNumber, week => {
    const practice = getPractice(week, practiceId);
    assertValidReference(database, weekNumber, input);
    const changedField = REQUIREMENT_FIELDS.find(field => practice[field] !== input[field]);
    if (changedField && (practice.required || input.required)) {
      assertNotOpened(week, `change ${changedField} of practiceId ${practiceId}`);
    }
    database.update(practiceItems).set(input).where(eq(practiceItems.id, practiceId)).run();
    renumberDay(database, week, practiceId, input);
  });
}

export function deletePractice(
  dependencies: Dependencies,
  weekNumber: number,
  practiceId: number,
): EditableWeek {
  return editWeek(dependencies, weekNumber, week => {
    const { id } = getPractice(week, practiceId);
    // Also refused for an optional practice: a completion of it may be in a phone's offline queue.
    assertNotOpened(week, `delete practiceId ${id}`);
    dependencies.database.delete(practiceItems).where(eq(practiceItems.id, id)).run();
  });
}
