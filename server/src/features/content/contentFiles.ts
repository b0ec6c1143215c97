import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAYS_PER_WEEK } from '@faseela/domain';
import { z } from 'zod';
import { hasValidReference } from './practiceReferences';
import {
  dhikrSchema,
  duaSchema,
  hadithSchema,
  practiceItemSchema,
  seerahChapterSchema,
  weekSchema,
} from './schemas';

/** Relative to the working directory, which the npm scripts set to `server/`. */
const CONTENT_DIRECTORY = 'content';

const practiceFileSchema = practiceItemSchema.omit({ id: true, dayIndex: true }).extend({
  refId: practiceItemSchema.shape.refId.default(null),
  targetCount: practiceItemSchema.shape.targetCount.default(null),
});

const dayFileSchema = z.object({
  practices: z
    .array(practiceFileSchema.strict())
    .refine(
      practices => practices.some(practice => practice.required),
      'must include a required practice',
    ),
});

const weekFileSchema = weekSchema
  .omit({ practices: true })
  .extend({ days: z.array(dayFileSchema).length(DAYS_PER_WEEK) });
const duaFileSchema = duaSchema.omit({ position: true }).extend({
  feminine: duaSchema.shape.feminine.default(null),
  note: duaSchema.shape.note.default(null),
});
const dhikrFileSchema = dhikrSchema.omit({ position: true });

export type WeekFile = z.infer<typeof weekFileSchema>;

export interface ContentFiles {
  weeks: WeekFile[];
  hadith: z.infer<typeof hadithSchema>[];
  seerahChapters: z.infer<typeof seerahChapterSchema>[];
  duas: z.infer<typeof duaFileSchema>[];
  adhkar: z.infer<typeof dhikrFileSchema>[];
}

function parseFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`Content file ${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function parseDirectory<Value>(directory: string, schema: z.ZodType<Value>): Value[] {
  const fileNames = readdirSync(directory).filter(fileName => fileName.endsWith('.json'));
  return fileNames.sort().map(fileName => parseFile(join(directory, fileName), schema));
}

function assertValidReferences(content: ContentFiles): void {
  const duaIds = content.duas.map(dua => dua.id);
  const dhikrIds = content.adhkar.map(dhikr => dhikr.id);
  for (const week of content.weeks) {
    for (const practice of week.days.flatMap(day => day.practices)) {
      if (!hasValidReference(practice, { weekNumber: week.number, duaIds, dhikrIds })) {
        throw new Error(
          `Week ${week.number} has a ${practice.type} practice with the invalid refId ${JSON.stringify(practice.refId)}`,
        );
      }
    }
  }
}

export function readContentFiles(contentDirectory = CONTENT_DIRECTORY): ContentFiles {
  const content = {
    weeks: parseDirectory(join(contentDirectory, 'weeks'), weekFileSchema),
    hadith: parseFile(join(contentDirectory, 'hadith.json'), z.array(hadithSchema)),
    seerahChapters: parseDirectory(join(contentDirectory, 'seerah'), seerahChapterSchema),
    duas: parseFile(join(contentDirectory, 'duas.json'), z.array(duaFileSchema)),
    adhkar: parseFile(join(contentDirectory, 'adhkar.json'), z.array(dhikrFileSchema)),
  };
  assertValidReferences(content);
  return content;
}
