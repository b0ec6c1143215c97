import type { Database } from '../../db/database';
import { ApiError } from '../../http/apiError';
import { getPeopleQueries } from './queries';
import type { RosterPage, Trainer, TrainerPage } from './schemas';

const PAGE_SIZE = 30;

/** The extra row shows that another page exists. */
const READ_ROW_COUNT = PAGE_SIZE + 1;

function createPage<Row>(rows: Row[], offset: number): { items: Row[]; nextOffset: number | null } {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** Trainers who have not signed in come last. */
export function listTrainers(database: Database, offset: number): TrainerPage {
  const rows = getPeopleQueries(database).listTrainers.all({ offset, rowCount: READ_ROW_COUNT });
  return createPage(rows, offset);
}

export function getTrainer(database: Database, trainerId: string): Trainer {
  const trainer = getPeopleQueries(database).findTrainer.get({ trainerId });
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
  const queries = getPeopleQueries(database);
  const pageQuery = trainerId ? queries.listAssignedStudents : queries.listWaitingStudents;
  return createPage(pageQuery.all({ trainerId, offset, rowCount: READ_ROW_COUNT }), offset);
}
