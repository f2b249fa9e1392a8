import { mePatchSchema, meSchema } from '@scuba-social/core/accounts';
import { signedIn } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import { type Db, HOUR_S, onSchedule } from '../../infra/index.ts';
import { addAuthRoutes } from './auth-routes.ts';
import { mailWorkers } from './email-accounts.ts';
import { personalData } from './personal-data.ts';
import { avatars, flaggableProfiles, requireMe, updateProfile } from './profile.ts';
import { migrations } from './tables.ts';

export { createAuthenticator } from './authenticator.ts';
export { signUpWithEmail } from './email-accounts.ts';
export { lockUser } from './lock.ts';
export { deleteUser, requireOwnSecret } from './personal-data.ts';
export { requireMe, updateProfile } from './profile.ts';
export { endAllSessions, hashToken } from './sessions.ts';
export { setModerator, setSuspended } from './standing.ts';

async function sweepExpired(db: Db, now: Date): Promise<void> {
  for (const table of ['sessions', 'phoneCodes', 'passwordResets'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}

export const accounts: Feature = {
  migrations,
  photoParents: [avatars],
  flaggables: [flaggableProfiles],
  personalData,
  routes(api, services) {
    addAuthRoutes(api, services);
    api.get('/me', { summary: 'Read your profile and settings', access: signedIn, response: meSchema }, ({ viewer }) =>
      requireMe(services.db, viewer.userId),
    );
    api.patch(
      '/me',
      { summary: 'Change your profile or settings', access: signedIn, body: mePatchSchema, response: meSchema },
      ({ viewer, body }) => updateProfile(services, viewer.userId, body),
    );
  },
  workers: (services) => [
    ...mailWorkers(services),
    onSchedule('accounts.sweep', HOUR_S, () => sweepExpired(services.db, services.clock.now())),
  ],
};
