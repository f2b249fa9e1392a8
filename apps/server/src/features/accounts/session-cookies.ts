import { SESSION_COOKIES } from '@scuba-social/core/accounts';
import { parse, serialize } from 'cookie';
import { DAY_S } from '../../infra/index.ts';

/** The most that browsers allow. The session's own expiry, which use renews, is what counts. */
const COOKIE_LIFE_S = 400 * DAY_S;

/** The `Set-Cookie` headers that hand a browser its token. */
export function sessionCookies(token: string, publicUrl: string): string[] {
  const half = Math.ceil(token.length / 2);
  const options = {
    path: '/',
    sameSite: 'lax',
    maxAge: COOKIE_LIFE_S,
    secure: publicUrl.startsWith('https:'),
  } as const;
  return [
    serialize(SESSION_COOKIES.hidden, token.slice(0, half), { ...options, httpOnly: true }),
    serialize(SESSION_COOKIES.removable, token.slice(half), options),
  ];
}

export function findCookieToken(cookieHeader = ''): string | undefined {
  const { [SESSION_COOKIES.hidden]: hidden, [SESSION_COOKIES.removable]: removable } = parse(cookieHeader);
  return hidden && removable ? hidden + removable : undefined;
}
