import { getTableName } from 'drizzle-orm';
import { RateLimiterRes, RateLimiterSQLite } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema';
import { ApiError, type ErrorCode } from '../http/apiError';
import { hashText } from './hash';

export interface RateLimit {
  name: string;
  maxRequestsPerHour: number;
  errorCode: ErrorCode;
}

function createLimiter(database: Database, rateLimit: RateLimit): RateLimiterSQLite {
  return new RateLimiterSQLite({
    storeClient: database.$client,
    storeType: 'better-sqlite3',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxRequestsPerHour,
    duration: 3600,
  });
}

/** Counts one request for `subject`, which is stored hashed, and throws past the limit. */
export async function consumeRateLimit(
  database: Database,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(database, rateLimit).consume(hashText(subject));
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new ApiError(
        rateLimit.errorCode,
        `${rateLimit.name} exceeds ${rateLimit.maxRequestsPerHour} requests an hour`,
      );
    }
    throw rejection;
  }
}

/** Runs `operation` within the limit. An operation that fails does not count against it. */
export async function runWithRateLimit(
  database: Database,
  rateLimit: RateLimit,
  subject: string,
  operation: () => Promise<void>,
): Promise<void> {
  await consumeRateLimit(database, rateLimit, subject);
  try {
    await operation();
  } catch (error) {
    await createLimiter(database, rateLimit).reward(hashText(subject));
    throw error;
  }
}
