import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Authenticator, Viewer } from '../../access/index.ts';
import { precompile, type Services } from '../../infra/index.ts';
import { findCookieToken } from './session-cookies.ts';
import { hashToken } from './sessions.ts';

const findSessions = precompile<{ hashes: readonly string[]; now: Date }, Viewer & { tokenHash: string }>(
  (arg) => sql`
    select token_hash, sessions.id as session_id, user_id, is_moderator, suspended_at is not null as is_suspended
    from sessions join users on users.id = sessions.user_id
    where token_hash = any(${arg('hashes', 'text[]')}::text[]) and expires_at > ${arg('now', 'timestamptz')}`,
);

export function createAuthenticator({ db, clock }: Pick<Services, 'db' | 'clock'>): Authenticator {
  // Requests that arrive together share one query. Nothing is kept, so a sign-out holds from the next request.
  const viewers = new DataLoader<string, Viewer | null>(
    async (hashes) => {
      const sessions = await findSessions(db, { hashes, now: clock.now() });
      const byHash = new Map(sessions.map(({ tokenHash, ...viewer }) => [tokenHash, viewer]));
      return hashes.map((hash) => byHash.get(hash) ?? null);
    },
    { cache: false, batchScheduleFn: (run) => setImmediate(run) },
  );

  return async ({ authorization, cookie }) => {
    const token = authorization === undefined ? findCookieToken(cookie) : authorization.match(/^Bearer (\S+)$/i)?.[1];
    return token ? viewers.load(hashToken(token)) : null;
  };
}
