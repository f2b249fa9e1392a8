import { AppError } from '@scuba-social/core/errors';
import { type Db, HOUR_S, type RateLimit, type RateLimiter } from '../infra/index.ts';
import type { Viewer } from './viewer.ts';

export interface Caller {
  findViewer(): Promise<Viewer | null>;
  /** As the client sent them: access is decided before any input is read or validated. */
  params: unknown;
  db: Db;
  limiter: RateLimiter;
}

/** Who may call a route. What `admit` returns is the handler's `viewer`; to refuse, it throws. */
export interface Access<Admitted> {
  name: string;
  admit(caller: Caller): Promise<Admitted>;
}

/** Open to all, and the same for all: no sign-in is looked up. */
export const anyone: Access<null> = { name: 'public', admit: async () => null };

/** Open to all, but the answer depends on who asks. */
export const anyoneOrSignedIn: Access<Viewer | null> = { name: 'public', admit: (caller) => caller.findViewer() };

export const signedIn: Access<Viewer> = {
  name: 'signed-in',
  async admit(caller) {
    const viewer = await caller.findViewer();
    if (!viewer) throw new AppError('unauthenticated');
    return viewer;
  },
};

/** A rule for signed-in users who hold a role. `find` returns the viewer with whatever it learnt, or null to refuse. */
export function role<Admitted extends Viewer>(
  name: string,
  find: (viewer: Viewer, caller: Caller) => Promise<Admitted | null>,
): Access<Admitted> {
  return {
    name,
    async admit(caller) {
      const admitted = await find(await signedIn.admit(caller), caller);
      if (!admitted) throw new AppError('not_allowed');
      return admitted;
    },
  };
}

export const moderator: Access<Viewer> = role('moderator', async (viewer) => (viewer.isModerator ? viewer : null));

/**
 * For writing what others will see, at most as often as `limit` allows. A suspended user keeps their own logbook and
 * data, and reaches nobody else.
 */
export function writer(limit: RateLimit): Access<Viewer> {
  return {
    name: 'not-suspended',
    async admit(caller) {
      const viewer = await signedIn.admit(caller);
      if (viewer.isSuspended) throw new AppError('not_allowed', 'Your account is suspended.');
      await caller.limiter.consume(limit, viewer.userId);
      return viewer;
    },
  };
}

export const WRITING: RateLimit = {
  name: 'writing',
  max: 600,
  windowS: HOUR_S,
  message: 'You have written a lot in the last hour. Try again later.',
};

/** The usual rule for such a write. All the routes that have it share one limit. */
export const notSuspended: Access<Viewer> = writer(WRITING);
