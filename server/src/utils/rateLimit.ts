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

/** Counts one request for `subject`, which is stored hashed, and throws past the limit. */
export async function consumeRateLimit(
  database: Database,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterSQLite({
    storeClient: database.$client,
    storeType: 'better-sqlite3',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxRequestsPerHour,
    duration: 3600,
  });
  try {
    await limiter.consume(hashText(subject));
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
