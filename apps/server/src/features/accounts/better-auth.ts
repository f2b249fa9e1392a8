import { AsyncLocalStorage } from 'node:async_hooks';
import { PASSWORD_LENGTH } from '@scuba-social/core/accounts';
import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { betterAuth } from 'better-auth';
import { createEmailVerificationToken, isAPIError } from 'better-auth/api';
import type { Services } from '../../infra/index.ts';
import { LINK_LIFE_S } from './mails.ts';

/** What better-auth does for us. Each function that finds a user returns the id. */
export interface Passwords {
  signUp(email: string, password: string): Promise<string>;
  verify(email: string, password: string): Promise<string>;
  /** Nothing for an unknown address. */
  issueResetToken(email: string): Promise<string | undefined>;
  reset(token: string, password: string): Promise<string>;
  issueConfirmToken(userId: string, email: string): Promise<string>;
  confirm(token: string): Promise<void>;
}

const WRONG_PASSWORD = 'Wrong e-mail or password.';
const ADDRESS_TAKEN = 'There is already an account with this address. Sign in instead.';
const DEAD_LINK = 'This link has expired or was already used. Ask for a new one.';

/** better-auth stores session tokens in clear, so those that it makes go nowhere. Ours are in `sessions.ts`. */
const NO_SESSION_STORE = {
  get: () => null,
  getAndDelete: () => null,
  increment: () => 0,
  set() {},
  delete() {},
};

/** Turns better-auth's refusal into ours. Its own faults pass through. */
function refuseWith(message: string): (error: unknown) => never {
  return (cause) => {
    throw isAPIError(cause) && cause.statusCode < 500 ? new AppError('invalid_input', message, { cause }) : cause;
  };
}

/** None of better-auth's HTTP handler is mounted: our routes call it, after our own validation and limits. */
export function createPasswords({ db, config, log }: Pick<Services, 'db' | 'config' | 'log'>): Passwords {
  // better-auth gives two results only to callbacks, and hides what those throw. This carries them to the caller.
  const callbackResult = new AsyncLocalStorage<{ value?: string }>();
  async function resultOf(call: () => Promise<unknown>): Promise<string | undefined> {
    const result: { value?: string } = {};
    await callbackResult.run(result, call);
    return result.value;
  }
  const report = async (value: string): Promise<void> => void Object.assign(callbackResult.getStore() ?? {}, { value });

  const { api } = betterAuth({
    baseURL: config.publicUrl,
    secret: config.secret,
    database: { db, type: 'postgres', transaction: true },
    secondaryStorage: NO_SESSION_STORE,
    user: { modelName: 'users', fields: { name: 'displayName', emailVerified: 'emailConfirmed' } },
    account: { modelName: 'passwords' },
    verification: { modelName: 'passwordResets', storeInDatabase: true, storeIdentifier: 'hashed' },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
      resetPasswordTokenExpiresIn: LINK_LIFE_S.reset,
      sendResetPassword: ({ token }) => report(token),
      onPasswordReset: ({ user }) => report(user.id),
    },
    advanced: { database: { generateId: () => newId(), validateSchema: false } },
    rateLimit: { enabled: false },
    telemetry: { enabled: false },
    logger: { level: 'error', log: (_level, message, err) => log.warn({ err }, message) },
  });

  async function refuseIfTaken(email: string): Promise<void> {
    const taken = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (taken) throw new AppError('conflict', ADDRESS_TAKEN, { fields: { email: ADDRESS_TAKEN } });
  }

  return {
    async signUp(email, password) {
      try {
        return (await api.signUpEmail({ body: { name: '', email, password } })).user.id;
      } catch (error) {
        // Asked of the table, because the loser of two simultaneous sign-ups gets only a general failure.
        await refuseIfTaken(email);
        throw error;
      }
    },
    async verify(email, password) {
      return (await api.signInEmail({ body: { email, password } }).catch(refuseWith(WRONG_PASSWORD))).user.id;
    },
    issueResetToken: (email) => resultOf(() => api.requestPasswordReset({ body: { email } })),
    async reset(token, newPassword) {
      const userId = await resultOf(() => api.resetPassword({ body: { token, newPassword } })).catch(
        refuseWith(DEAD_LINK),
      );
      if (!userId) throw new Error('better-auth did not say whose password it reset.');
      return userId;
    },
    issueConfirmToken: (userId, email) =>
      createEmailVerificationToken(config.secret, email, undefined, LINK_LIFE_S.confirm, { userId }),
    async confirm(token) {
      await api.verifyEmail({ query: { token } }).catch(refuseWith(DEAD_LINK));
    },
  };
}
