import { createHmac } from 'node:crypto';
import { AppError } from '@scuba-social/core/errors';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { type Clock, secondsFromNow } from './clock.ts';
import { type Db, type Migrations, precompile } from './database/index.ts';

declare module './database/tables.ts' {
  interface Database {
    rateLimits: { key: string; uses: number; resetsAt: Date };
  }
}

export const rateLimitMigrations: Migrations = {
  '0001-rate-limits': `
    create unlogged table rate_limits (
      key text primary key,
      uses integer not null,
      resets_at timestamptz not null
    )`,
};

/** At most `max` uses for each key, in a window that opens with the first. */
export interface RateLimit {
  name: string;
  max: number;
  windowS: number;
  message?: string;
}

/** Counts in the database, so all servers share a limit. Call it outside a transaction: a failed attempt counts too. */
export interface RateLimiter {
  /** Counts a use by `key` (a user, an address, a phone number), and throws `rate_limited` past the limit. */
  consume(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
  sweep(): Promise<void>;
}

const countUse = precompile<{ key: string; now: Date; resetsAt: Date }, { uses: number }>((arg) => {
  const open = sql`rate_limits.resets_at > ${arg('now', 'timestamptz')}`;
  return sql`
    insert into rate_limits (key, uses, resets_at) values (${arg('key', 'text')}, 1, ${arg('resetsAt', 'timestamptz')})
    on conflict (key) do update set
      uses = case when ${open} then rate_limits.uses + 1 else 1 end,
      resets_at = case when ${open} then rate_limits.resets_at else excluded.resets_at end
    returning uses`;
});

export function createRateLimiter(db: Db, clock: Clock, secret: string): RateLimiter {
  // Keys are personal data, and of any length.
  const hash = (limit: RateLimit, key: string): string =>
    createHmac('sha256', secret).update(`rate-limit:${limit.name}:${key}`).digest('base64url');

  return {
    async consume(limit, key) {
      const use = { key: hash(limit, key), now: clock.now(), resetsAt: secondsFromNow(clock, limit.windowS) };
      const [count] = await countUse(db, use);
      if (!count || count.uses > limit.max) throw new AppError('rate_limited', limit.message);
    },
    async reset(limit, key) {
      await db.deleteFrom('rateLimits').where('key', '=', hash(limit, key)).execute();
    },
    async sweep() {
      await db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute();
    },
  };
}

/** The key for a limit by address. One IPv6 customer holds a whole /64, so that is what is counted. */
export function peerKey(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
