import { type MePatch, mePatchSchema } from '@scuba-social/core/accounts';
import { AppError } from '@scuba-social/core/errors';
import { apiFor, dataOf } from '../api/index.ts';
import { changeSession, findSession } from './store.ts';

/** Whether sending the same thing later may work. */
export function isTemporary(error: unknown): boolean {
  return error instanceof AppError && ['unavailable', 'unauthenticated', 'internal'].includes(error.code);
}

function withoutSent(unsent: MePatch, sent: MePatch): MePatch {
  return Object.fromEntries(Object.entries(unsent).filter(([field, value]) => value !== sent[field as keyof MePatch]));
}

export function hasUnsentProfileChanges(): boolean {
  return Object.keys(findSession()?.unsent ?? {}).length > 0;
}

async function sendUnsent(): Promise<void> {
  const session = findSession();
  if (!session || !hasUnsentProfileChanges()) return;
  const { sessionId, unsent: sent } = session;
  try {
    const me = await dataOf(apiFor(session.me.id).PATCH('/api/me', { body: sent }));
    await changeSession(sessionId, ({ unsent }) => ({ me, unsent: withoutSent(unsent, sent) }));
  } catch (error) {
    if (isTemporary(error)) return;
    await changeSession(sessionId, ({ unsent }) => ({ unsent: withoutSent(unsent, sent) }));
    throw error;
  }
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Runs profile requests one at a time, so an older reply never lands on top of a newer one. */
export function inTurn(request: () => Promise<void>): Promise<void> {
  const turn = lastTurn.then(request, request);
  lastTurn = turn;
  return turn;
}

export function sendProfileChanges(): Promise<void> {
  return inTurn(sendUnsent);
}

/**
 * Changes the profile on this device at once. With no connection the change is kept and sent later;
 * if the server refuses it, it is undone and the refusal is thrown.
 */
export async function updateMe(patch: MePatch): Promise<void> {
  const session = findSession();
  if (!session) throw new AppError('unauthenticated');
  const checked = mePatchSchema.safeParse(patch);
  if (!checked.success) throw new AppError('invalid_input', checked.error.issues[0]?.message);
  await changeSession(session.sessionId, ({ unsent }) => ({ unsent: { ...unsent, ...checked.data } }));
  await sendProfileChanges();
}
