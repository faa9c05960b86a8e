import { ApiError } from '@workout/core/api/errors';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimits } from '../db/account-tables';
import type { Database } from '../db/database';

/** Requests per hour. The limits per IP address are high, because the members of a gym share one. */
export const HOURLY_LIMITS = { signUpsPerIp: 60, signInsPerIp: 300, signInsPerEmail: 25 };
export type HourlyLimits = typeof HOURLY_LIMITS;

/** Counts one request for `key`, and throws `rate_limited` past the limit. */
export type ConsumeRateLimit = (limitName: keyof HourlyLimits, key: string) => Promise<void>;

export function createRateLimiter(database: Database, hourlyLimits: HourlyLimits): ConsumeRateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    points: Number.MAX_SAFE_INTEGER,
    duration: 3600,
  });
  return async function consumeRateLimit(limitName, key) {
    const { consumedPoints, msBeforeNext } = await limiter.consume(`${limitName}:${key}`);
    if (consumedPoints > hourlyLimits[limitName]) {
      throw new ApiError('rate_limited', `Limit ${limitName} exceeded; retry in ${Math.ceil(msBeforeNext / 1000)} s`);
    }
  };
}
