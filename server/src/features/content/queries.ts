import { definePreparedQueries } from '../../db/preparedQueries';
import { contentVersions } from '../../db/schema';

export const getContentQueries = definePreparedQueries(database => ({
  findVersion: database.select().from(contentVersions).prepare(),
}));
