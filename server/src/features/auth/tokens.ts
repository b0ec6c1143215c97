import { randomBytes } from 'node:crypto';
import { addHours, differenceInHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { authTokens, type UserRow } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { hashText } from '../../utils/hash';
import { getAuthQueries } from './queries';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_IDLE_LIFETIME_HOURS = 90 * 24;

export function issueToken({ database, clock }: Dependencies, userId: string): string {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addHours(clock.now(), TOKEN_IDLE_LIFETIME_HOURS);
  database
    .insert(authTokens)
    .values({ tokenHash: hashText(token), userId, expiresAt })
    .run();
  return token;
}

export function authenticateToken(
  { database, clock, logger }: Dependencies,
  token: string,
): { user: UserRow; tokenHash: string } {
  const now = clock.now();
  const tokenHash = hashText(token);
  const row = getAuthQueries(database).findToken.get({ tokenHash });
  if (!row || row.expiresAt <= now) {
    throw new ApiError('unauthorized', 'The bearer token is missing, revoked or expired');
  }
  if (!row.user) {
    throw new ApiError('account_deleted', 'The account of this bearer token was deleted');
  }

  // The expiry moves at most once an hour, so that most requests perform no write.
  const expiresAt = addHours(now, TOKEN_IDLE_LIFETIME_HOURS);
  if (differenceInHours(expiresAt, row.expiresAt) >= 1) {
    try {
      database
        .update(authTokens)
        .set({ expiresAt })
        .where(eq(authTokens.tokenHash, tokenHash))
        .run();
    } catch (error) {
      // A full disk must not fail a read. The next request tries again.
      logger.warn(error, 'token renewal failed');
    }
  }
  return { user: row.user, tokenHash };
}

export function revokeToken({ database, realtime }: Dependencies, tokenHash: string): void {
  database.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash)).run();
  realtime.disconnectToken(tokenHash);
}
