import type { MePatch } from '@scuba-social/core/accounts';
import { newId } from '@scuba-social/core/common';
import { nameWordsOf } from '@scuba-social/core/people';
import type { Services } from '../../../infra/index.ts';
import { startSession } from '../sessions.ts';

export interface TestAccountOptions extends Omit<MePatch, 'onboarded'> {
  onboarded?: boolean;
  isModerator?: boolean;
  email?: string;
  emailConfirmed?: boolean;
}

/** A signed-in user, written straight to the database, since hashing a password for each would slow every test. */
export async function createTestAccount(services: Services, options: TestAccountOptions) {
  const id = newId();
  const user = {
    id,
    displayName: 'Test Diver',
    email: `${id}@example.com`,
    emailConfirmed: true,
    onboarded: true,
    ...options,
  };
  await services.db
    .insertInto('users')
    .values({ ...user, nameWords: nameWordsOf(user.displayName), createdAt: services.clock.now() })
    .execute();
  return { id, email: user.email, ...(await startSession(services, id)) };
}
