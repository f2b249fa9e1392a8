import { newId, newToken } from '@scuba-social/core/common';
import type { Services } from '../../../infra/index.ts';
import { hashToken } from '../authenticator.ts';

export interface TestAccountOptions {
  displayName?: string;
  isModerator?: boolean;
}

/** A signed-in user, written straight to the database, since hashing a password for each would slow every test. */
export async function createTestAccount(
  { db }: Services,
  { displayName = 'Test Diver', isModerator = false }: TestAccountOptions,
) {
  const account = { id: newId(), sessionId: newId(), token: newToken() };
  await db.insertInto('users').values({ id: account.id, displayName, isModerator }).execute();
  await db
    .insertInto('sessions')
    .values({ id: account.sessionId, userId: account.id, tokenHash: hashToken(account.token) })
    .execute();
  return account;
}
