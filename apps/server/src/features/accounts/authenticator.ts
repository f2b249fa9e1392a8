import { sql } from 'kysely';
import type { Authenticator, Viewer } from '../../access/index.ts';
import { precompile, type Services } from '../../infra/index.ts';
import { findCookieToken } from './session-cookies.ts';
import { hashToken } from './sessions.ts';

const findViewer = precompile<{ tokenHash: string; now: Date }, Viewer>(
  (arg) => sql`
    select sessions.id as session_id, user_id, is_moderator, suspended_at is not null as is_suspended
    from sessions join users on users.id = sessions.user_id
    where token_hash = ${arg('tokenHash', 'text')} and expires_at > ${arg('now', 'timestamptz')}`,
);

export function createAuthenticator({ db, clock }: Pick<Services, 'db' | 'clock'>): Authenticator {
  return async ({ authorization, cookie }) => {
    const token = authorization === undefined ? findCookieToken(cookie) : authorization.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) return null;
    const [viewer] = await findViewer(db, { tokenHash: hashToken(token), now: clock.now() });
    return viewer ?? null;
  };
}
