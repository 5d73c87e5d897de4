import { createHash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Context } from './context';
import { Refusal } from './refusal';
import { rateLimits } from './tables';

/**
 * A limit that all server processes share through PostgreSQL. Spend it outside any transaction,
 * or a refusal that rolls back would refund it.
 */
export function defineRateLimit(
  name: string,
  { tries, minutes }: { tries: number; minutes: number },
) {
  const limiterOn = (ctx: Context) =>
    new RateLimiterPostgres({
      storeClient: ctx.db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: tries,
      duration: minutes * 60,
    });
  // Keys are email and network addresses, which have no need to be kept.
  const hashed = (key: string) => createHash('sha256').update(key).digest('base64url');

  return {
    async spend(ctx: Context, key: string): Promise<void> {
      try {
        await limiterOn(ctx).consume(hashed(key));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const retryAfterSeconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
        const params = { count: Math.ceil(retryAfterSeconds / 60) };
        throw new Refusal(429, 'refusals.too_many_requests', { params, retryAfterSeconds });
      }
    },
    async refund(ctx: Context, key: string): Promise<void> {
      await limiterOn(ctx).reward(hashed(key));
    },
  };
}
