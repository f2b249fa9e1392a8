import { sql } from 'kysely';
import type { Authenticator } from '../../access/index.ts';
import type { Services } from '../../infra/index.ts';
import { findCookieToken } from './session-cookies.ts';
import { hashToken } from './sessions.ts';

export function createAuthenticator({ db, clock }: Pick<Services, 'db' | 'clock'>): Authenticator {
  return async ({ authorization, cookie }) => {
    const token = authorization === undefined ? findCookieToken(cookie) : authorization.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) return null;
    const viewer = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id as sessionId', 'sessions.userId', 'users.isModerator'])
      .select(sql<boolean>`users.suspended_at is not null`.as('isSuspended'))
      .where('sessions.tokenHash', '=', hashToken(token))
      .where('sessions.expiresAt', '>', clock.now())
      .executeTakeFirst();
    return viewer ?? null;
  };
}
