import type { Tx } from '../../infra/index.ts';

/** Makes one user's changes take turns, so that a limit or a "once only" cannot be raced. */
export async function lockUser(tx: Tx, userId: string): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}
