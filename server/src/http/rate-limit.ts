import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Context } from '../context.js'
import { hashText } from '../lib/tokens.js'
import { ApiError } from './errors.js'

export type RateLimit = { name: string; maxCount: number; windowSeconds: number }

function createLimiter(context: Context, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  })
}

/**
 * Counts one use of `limit` by `subject` and refuses with 429 past the maximum.
 * It takes a connection of its own, so call it outside a transaction.
 */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashText(subject))
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error
    const retryAfterMinutes = Math.max(1, Math.ceil(error.msBeforeNext / 60_000))
    const message = `Too many requests. Try again in ${retryAfterMinutes} min.`
    throw new ApiError(429, 'rate_limited', message, { retryAfterMinutes })
  }
}

/** Takes back one use that `consumeRateLimit` counted. */
export async function refundRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashText(subject))
}
