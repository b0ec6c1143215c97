import { eq, sql } from 'drizzle-orm';
import { definePreparedQueries } from '../../db/preparedQueries';
import { authTokens, users } from '../../db/schema';

export const getAuthQueries = definePreparedQueries(database => ({
  findToken: database
    .select({ expiresAt: authTokens.expiresAt, user: users })
    .from(authTokens)
    .leftJoin(users, eq(users.id, authTokens.userId))
    .where(eq(authTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare(),
}));
