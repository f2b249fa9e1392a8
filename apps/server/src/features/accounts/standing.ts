import { AppError } from '@scuba-social/core/errors';
import type { Db, Tx } from '../../infra/index.ts';

export async function setSuspended(tx: Tx, userId: string, suspendedAt: Date | null): Promise<void> {
  const user = await tx
    .selectFrom('users')
    .select(['isModerator', 'suspendedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new AppError('not_found');
  if (suspendedAt && user.isModerator) throw new AppError('not_allowed', 'A moderator cannot be suspended.');
  if (Boolean(user.suspendedAt) === Boolean(suspendedAt))
    throw new AppError('conflict', 'This has already been decided.');
  await tx.updateTable('users').set({ suspendedAt }).where('id', '=', userId).execute();
}

export async function setModerator(db: Db, address: string, isModerator: boolean): Promise<void> {
  const email = address.trim().toLowerCase();
  const user = await db.selectFrom('users').select(['id', 'suspendedAt']).where('email', '=', email).executeTakeFirst();
  if (!user)
    throw new AppError('not_found', `No account has the address ${email}. Create the account in the app first.`);
  if (isModerator && user.suspendedAt) throw new AppError('conflict', `The account of ${email} is suspended.`);
  await db.updateTable('users').set({ isModerator }).where('id', '=', user.id).execute();
}
