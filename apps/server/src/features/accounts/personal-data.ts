import { AppError } from '@scuba-social/core/errors';
import type { PersonalData } from '../../access/index.ts';
import type { Live, Services, Tx } from '../../infra/index.ts';
import { verifyPassword } from './email-accounts.ts';
import { spendCode } from './phone-accounts.ts';
import { requireMe } from './profile.ts';
import { endAllSessions } from './sessions.ts';

export const personalData: PersonalData = {
  exported: { users: 'id' },
  withheld: ['sessions', 'passwords', 'passwordResets', 'phoneCodes'],
};

/** Being signed in is not enough for what cannot be undone: it takes the password, or a code sent to the phone. */
export async function requireOwnSecret(services: Services, userId: string, secret: string): Promise<void> {
  const { email, phone } = await requireMe(services.db, userId);
  try {
    if (email === null) await spendCode(services, phone ?? '', secret.trim());
    else await verifyPassword(services, email, secret);
  } catch (cause) {
    if (!(cause instanceof AppError) || cause.code !== 'invalid_input') throw cause;
    const message = email === null ? cause.message : 'That is not your password.';
    throw new AppError('invalid_input', message, { fields: { secret: message }, cause });
  }
}

export async function deleteUser(tx: Tx, live: Live, userId: string): Promise<void> {
  await endAllSessions(tx, live, userId);
  await tx.deleteFrom('passwordResets').where('value', '=', userId).execute();
  await tx
    .deleteFrom('phoneCodes')
    .where('phone', '=', tx.selectFrom('users').select('phone').where('id', '=', userId))
    .execute();
  await tx.deleteFrom('users').where('id', '=', userId).execute();
}
