import { createHmac } from 'node:crypto';
import { ApiError } from '@workout/core/api/errors';
import { getTableName } from 'drizzle-orm';
import pLimit from 'p-limit';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimits } from '../db/account-tables';
import type { Database } from '../db/database';

/** Each process counts these in memory, because a shared counter would cost more than the requests that it limits. */
const PER_PROCESS_LIMITS = { pollsPerMember: 10_000, likesPerMember: 3000, syncRequestsPerMember: 10_000 };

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
  ...PER_PROCESS_LIMITS,
};
export type HourlyLimits = typeof HOURLY_LIMITS;

/** Counts one request for `key`, and throws `rate_limited` past the limit. */
export type ConsumeRateLimit = (limitName: keyof HourlyLimits, key: string) => Promise<void>;

export function createRateLimiter(database: Database, hourlyLimits: HourlyLimits, secret: string): ConsumeRateLimit {
  const counterOptions = { points: Number.MAX_SAFE_INTEGER, duration: 3600 };
  const processLimiter = new RateLimiterMemory(counterOptions);
  const sharedLimiter = new RateLimiterPostgres({
    ...counterOptions,
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  });
  // Requests from one address wait for one row, so a burst of them would otherwise occupy every connection.
  const limitConcurrency = pLimit(2);
  // Keys are hashed, so that the table holds no address or user id.
  const hashKey = (key: string): string => createHmac('sha256', secret).update(key).digest('base64url');

  return async function consumeRateLimit(limitName, key) {
    const counterKey = `${limitName}:${key}`;
    const { consumedPoints, msBeforeNext } = await (limitName in PER_PROCESS_LIMITS
      ? processLimiter.consume(counterKey)
      : limitConcurrency(() => sharedLimiter.consume(hashKey(counterKey))));
    if (consumedPoints > hourlyLimits[limitName]) {
      throw new ApiError('rate_limited', `Limit ${limitName} exceeded; retry in ${Math.ceil(msBeforeNext / 1000)} s`);
    }
  };
}
