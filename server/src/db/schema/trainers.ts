import { TRAINER_NOTE_STATUSES } from '@faseela/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createOwnerColumn } from './accounts';
import { createBooleanColumn, createTimestampColumn } from './columns';

/** Exactly the users with the role `trainer` have a row. */
export const trainerProfiles = sqliteTable(
  'trainer_profiles',
  {
    trainerId: createOwnerColumn().primaryKey(),
    acceptingStudents: createBooleanColumn(),
    defaultJoinUrl: text(),
    /** The number of the trainer's active enrollments, derived by each change to them. */
    activeStudentCount: integer().notNull().default(0),
  },
  table => [index('trainer_profiles_load').on(table.acceptingStudents, table.activeStudentCount)],
);

export const trainerNotes = sqliteTable(
  'trainer_notes',
  {
    studentId: createOwnerColumn().primaryKey(),
    trainerId: createOwnerColumn(),
    status: text({ enum: TRAINER_NOTE_STATUSES }).notNull(),
    note: text().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [index('trainer_notes_trainer').on(table.trainerId)],
);
