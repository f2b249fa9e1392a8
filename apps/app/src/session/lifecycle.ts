import type { NewSession } from '@scuba-social/core/accounts';
import { AppState } from 'react-native';
import { api, connection, dataOf } from '../api/index.ts';
import { onOnlineChange } from '../platform/network/index.ts';
import { rememberEnded, reportEnded } from './ended-sessions.ts';
import { inTurn, isTemporary, sendProfileChanges } from './profile-changes.ts';
import { readSavedSession, watchSavedSession } from './saved-session.ts';
import { changeSession, findSession, saveSession, showSession } from './store.ts';

/** Takes up the session that a sign-in returned. Signing in again keeps the account's unsent profile changes. */
export async function beginSession(session: NewSession): Promise<void> {
  const previous = findSession();
  await saveSession({ ...session, unsent: previous?.me.id === session.me.id ? previous.unsent : {}, expired: false });
  if (!previous) return;
  if (previous.sessionId !== session.sessionId) await rememberEnded(previous.sessionId);
  refreshSessionInBackground();
}

/** Drops the token from this device at once. The server is told now, or when it can next be reached. */
export async function endSession(): Promise<void> {
  const session = findSession();
  if (session) await rememberEnded(session.sessionId);
  connection.dropCookie();
  await saveSession(null);
  refreshSessionInBackground();
}

async function fetchProfile(): Promise<void> {
  const session = findSession();
  if (!session) return;
  const { me } = await dataOf(api.GET('/api/auth/session'));
  await changeSession(session.sessionId, () => ({ me, expired: false }));
}

/** Catches up with the server in both directions, which also renews the sign-in. Throws if it cannot be reached. */
export async function refreshSession(): Promise<void> {
  await reportEnded();
  await sendProfileChanges();
  await inTurn(fetchProfile);
}

export function refreshSessionInBackground(): void {
  refreshSession().catch((error: unknown) => {
    if (!isTemporary(error)) throw error;
  });
}

async function restoreSession(): Promise<void> {
  // An unreadable record is as good as none: signing in again writes a new one, and the account's dives are untouched.
  const saved = await readSavedSession().catch(() => null);
  if (saved || !connection.hasCookie()) return showSession(saved);
  // The browser has kept its cookies and lost its storage.
  await dataOf(api.GET('/api/auth/session')).then(beginSession, () => showSession(null));
}

/** Opens the cached session without waiting for the network, then keeps it current. Returns the way to stop. */
export function startSession(): () => void {
  const restored = restoreSession();
  const refresh = (): void => void restored.then(refreshSessionInBackground);
  refresh();

  const stopWatching = watchSavedSession(() => void readSavedSession().then(showSession));
  const stopListening = onOnlineChange((online) => {
    if (online) refresh();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') refresh();
  });
  return () => {
    stopWatching();
    stopListening();
    foreground.remove();
  };
}
