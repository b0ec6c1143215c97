import { eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { enrollments, trainerProfiles, users } from '../../db/schema';
import { ApiError } from '../../http/apiError';
import type { RosterPage, Trainer, TrainerPage } from './schemas';

const PAGE_SIZE = 30;

const nameOrder = sql`${users.displayName} collate nocase`;

/** `rows` was read with the limit PAGE_SIZE + 1; the extra row shows that another page exists. */
function createPage<Row>(rows: Row[], offset: number): { items: Row[]; nextOffset: number | null } {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

const selectTrainers = (database: Database) =>
  database
    .select({
      id: users.id,
      email: users.email,
      displayName: users.displayName,
      isAdmin: users.isAdmin,
      acceptingStudents: trainerProfiles.acceptingStudents,
      activeStudentCount: trainerProfiles.activeStudentCount,
    })
    .from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.trainerId));

/** Trainers who have not signed in come last. */
export function listTrainers(database: Database, offset: number): TrainerPage {
  const rows = selectTrainers(database)
    .where(eq(users.role, 'trainer'))
    .orderBy(sql`${users.displayName} = ''`, nameOrder, users.email)
    .limit(PAGE_SIZE + 1)
    .offset(offset)
    .all();
  return createPage(rows, offset);
}

export function getTrainer(database: Database, trainerId: string): Trainer {
  const trainer = selectTrainers(database).where(eq(users.id, trainerId)).get();
  if (!trainer) {
    throw new ApiError('not_found', `trainerId ${trainerId} is not a trainer`);
  }
  return trainer;
}

/** Without `trainerId` it lists the waiting list, longest wait first. */
export function listRoster(
  database: Database,
  trainerId: string | undefined,
  offset: number,
): RosterPage {
  const rows = database
    .select({ id: users.id, displayName: users.displayName, currentWeek: enrollments.currentWeek })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.studentId))
    .where(trainerId ? eq(enrollments.trainerId, trainerId) : isNull(enrollments.trainerId))
    .orderBy(trainerId ? nameOrder : enrollments.startDate, users.displayName, users.id)
    .limit(PAGE_SIZE + 1)
    .offset(offset)
    .all();
  return createPage(rows, offset);
}
