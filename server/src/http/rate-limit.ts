import { createHmac } from 'node:crypto';
import { ApiError } from '@workout/core/api/errors';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimits } from '../db/account-tables';
import type { Database } from '../db/database';

/** Requests per hour. The limits per IP address are high, because the members of a gym share one. */
export const HOURLY_LIMITS = {
  signUpsPerIp: 60,
  signInsPerIp: 300,
  signInsPerEmail: 25,
  codesPerIp: 60,
  codesPerEmail: 5,
  uploadsPerMember: 60,
  commentsPerMember: 120,
  reportsPerMember: 30,
  supportMessagesPerMember: 60,
  nearbyPagesPerMember: 200,
  archivesPerMember: 5,
  cheersPerIpAndMember: 5,
  shareCardsPerIp: 600,
};
export type HourlyLimits = typeof HOURLY_LIMITS;

/** Counts one request for `key`, and throws `rate_limited` past the limit. */
export type ConsumeRateLimit = (limitName: keyof HourlyLimits, key: string) => Promise<void>;

export function createRateLimiter(database: Database, hourlyLimits: HourlyLimits, secret: string): ConsumeRateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    points: Number.MAX_SAFE_INTEGER,
    duration: 3600,
  });
  return async function consumeRateLimit(limitName, key) {
    // Keys are hashed, so that the table holds no address or user id.
    const keyHash = createHmac('sha256', secret).update(`${limitName}:${key}`).digest('base64url');
    const { consumedPoints, msBeforeNext } = await limiter.consume(keyHash);
    if (consumedPoints > hourlyLimits[limitName]) {
      throw new ApiError('rate_limited', `Limit ${limitName} exceeded; retry in ${Math.ceil(msBeforeNext / 1000)} s`);
    }
  };
}
