import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_S, type Db, type Services, secondsFromNow } from '../../infra/index.ts';

/** Counted from the last time that the app opened with a connection, so that it outlasts any trip. */
const SESSION_LIFE_S = 90 * DAY_S;

/** Only this is stored, so nothing in the table signs anyone in. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function startSession(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
): Promise<{ sessionId: string; token: string }> {
  // The id is enough to end the session, so it is wholly random, unlike the ids of other records.
  const sessionId = randomUUID();
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: sessionId, userId, tokenHash: hashToken(token), expiresAt: secondsFromNow(clock, SESSION_LIFE_S) })
    .execute();
  return { sessionId, token };
}

/** Writes at most once a day. */
export async function renewSession({ db, clock }: Pick<Services, 'db' | 'clock'>, sessionId: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ expiresAt: secondsFromNow(clock, SESSION_LIFE_S) })
    .where('id', '=', sessionId)
    .where('expiresAt', '<', secondsFromNow(clock, SESSION_LIFE_S - DAY_S))
    .execute();
}

export async function endSession({ db, live }: Pick<Services, 'db' | 'live'>, sessionId: string): Promise<void> {
  const ended = await db.deleteFrom('sessions').where('id', '=', sessionId).returning('userId').executeTakeFirst();
  if (ended) live.disconnect(db, { userId: ended.userId, sessionId });
}

/** Signs the user out on every device. */
export async function endAllSessions(db: Db, live: Services['live'], userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  live.disconnect(db, { userId });
}
