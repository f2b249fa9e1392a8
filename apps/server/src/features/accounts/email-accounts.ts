import { idSchema } from '@scuba-social/core/common';
import { z } from 'zod';
import { defineJob, onJob, requireProvider, type Services, transact, type Worker } from '../../infra/index.ts';
import type { Passwords } from './better-auth.ts';
import { SIGN_IN_LIMITS } from './limits.ts';
import { confirmationMail, resetMail } from './mails.ts';
import { requireMe } from './profile.ts';
import { endAllSessions } from './sessions.ts';

// A job makes its own token, so that none waits in the queue's table.
const confirmationJob = defineJob('accounts.send-confirmation', z.object({ userId: idSchema }));
const resetJob = defineJob('accounts.send-reset', z.object({ email: z.string() }));

const loaded = new WeakMap<Services, Promise<Passwords>>();

/** better-auth is large, and most starts of the server and the command never check a password. */
function loadPasswords(services: Services): Promise<Passwords> {
  const passwords =
    loaded.get(services) ?? import('./better-auth.ts').then(({ createPasswords }) => createPasswords(services));
  loaded.set(services, passwords);
  return passwords;
}

/** Returns the new user's id. The account works at once; confirming the address can wait. */
export async function signUpWithEmail(services: Services, email: string, password: string): Promise<string> {
  const userId = await (await loadPasswords(services)).signUp(email, password);
  if (services.providers.mail)
    await transact(services.db, (tx) => services.jobs.enqueue(tx, confirmationJob, { userId }));
  return userId;
}

export async function verifyPassword(services: Services, email: string, password: string): Promise<string> {
  await services.limiter.consume(SIGN_IN_LIMITS.attemptsByEmail, email);
  const userId = await (await loadPasswords(services)).verify(email, password);
  await services.limiter.reset(SIGN_IN_LIMITS.attemptsByEmail, email);
  return userId;
}

async function admitMail({ providers, limiter }: Services, email: string): Promise<void> {
  requireProvider(providers.mail, 'E-mail');
  await limiter.consume(SIGN_IN_LIMITS.mailsByEmail, email);
}

/** Does the same work whether or not the address has an account. */
export async function requestReset(services: Services, email: string): Promise<void> {
  await admitMail(services, email);
  await transact(services.db, (tx) => services.jobs.enqueue(tx, resetJob, { email }));
}

/** Signs out every device and ends the user's other reset links. Having the link also confirms the address. */
export async function resetPassword(services: Services, token: string, password: string): Promise<string> {
  const { db, live, limiter } = services;
  const userId = await (await loadPasswords(services)).reset(token, password);
  const { email } = await transact(db, async (tx) => {
    await endAllSessions(tx, live, userId);
    await tx.deleteFrom('passwordResets').where('value', '=', userId).execute();
    return tx
      .updateTable('users')
      .set({ emailConfirmed: true })
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirstOrThrow();
  });
  if (email) await limiter.reset(SIGN_IN_LIMITS.attemptsByEmail, email);
  return userId;
}

export async function requestConfirmation(services: Services, userId: string): Promise<void> {
  const { email, emailConfirmed } = await requireMe(services.db, userId);
  if (!email || emailConfirmed) return;
  await admitMail(services, email);
  await transact(services.db, (tx) => services.jobs.enqueue(tx, confirmationJob, { userId }));
}

export async function confirmEmail(services: Services, token: string): Promise<void> {
  await (await loadPasswords(services)).confirm(token);
}

export function mailWorkers(services: Services): Worker[] {
  const { db, config, providers } = services;
  return [
    onJob(confirmationJob, async ({ userId }) => {
      const user = await db
        .selectFrom('users')
        .select(['email', 'emailConfirmed'])
        .where('id', '=', userId)
        .executeTakeFirst();
      if (!user?.email || user.emailConfirmed) return;
      const token = await (await loadPasswords(services)).issueConfirmToken(userId, user.email);
      await providers.mail?.send(confirmationMail(config.publicUrl, user.email, token));
    }),
    onJob(resetJob, async ({ email }) => {
      const token = await (await loadPasswords(services)).issueResetToken(email);
      if (token) await providers.mail?.send(resetMail(config.publicUrl, email, token));
    }),
  ];
}
