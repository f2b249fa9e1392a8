import { createHash } from 'node:crypto';
import type { Authenticator } from '../../access/index.ts';
import type { Services } from '../../infra/index.ts';

export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export function createAuthenticator({ db }: Services): Authenticator {
  return async (headers) => {
    const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) return null;
    const viewer = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id as sessionId', 'sessions.userId', 'users.isModerator'])
      .where('sessions.tokenHash', '=', hashToken(token))
      .executeTakeFirst();
    return viewer ?? null;
  };
}
