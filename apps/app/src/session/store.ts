import type { Me } from '@scuba-social/core/accounts';
import type { Units } from '@scuba-social/core/units';
import { useRef } from 'react';
import { create } from 'zustand';
import { setIdentity } from '../api/index.ts';
import { readSavedSession, type SavedSession, writeSavedSession } from './saved-session.ts';

export type SessionStatus = 'loading' | 'signedOut' | 'onboarding' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  /** The profile, with changes not yet sent. */
  me: Me | null;
  /** The server refused the sign-in. The account stays open on this device, and sync waits for a new one. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ status: 'loading', me: null, expired: false }));

let current: SavedSession | null = null;

export function findSession(): SavedSession | null {
  return current;
}

function stateOf(session: SavedSession | null): SessionState {
  if (!session) return { status: 'signedOut', me: null, expired: false };
  const me = { ...session.me, ...session.unsent };
  return { status: me.onboarded ? 'signedIn' : 'onboarding', me, expired: session.expired };
}

/** Puts a session to use in this window. */
export function showSession(session: SavedSession | null): void {
  current = session;
  setIdentity(
    session && {
      accountId: session.me.id,
      token: session.token,
      onRefused: () => void changeSession(session.sessionId, () => ({ expired: true })),
    },
  );
  useSession.setState(stateOf(session));
}

export function saveSession(session: SavedSession | null): Promise<void> {
  showSession(session);
  return writeSavedSession(session);
}

/** Does nothing once the session has been replaced, so a late reply cannot touch the next account. */
export async function changeSession(
  sessionId: string,
  change: (session: SavedSession) => Partial<SavedSession>,
): Promise<void> {
  if (current?.sessionId !== sessionId) return;
  showSession({ ...current, ...change(current) });
  // Another tab may have signed out without this one having heard yet, and writing would undo that.
  const saved = await readSavedSession();
  if (saved?.sessionId === sessionId && current?.sessionId === sessionId) await writeSavedSession(current);
}

/** For screens behind the sign-in. One that is closing after a sign-out keeps the profile that it last showed. */
export function useMe(): Me {
  const me = useSession((state) => state.me);
  const lastShown = useRef(me);
  lastShown.current = me ?? lastShown.current;
  if (!lastShown.current) throw new Error('useMe is for screens behind the sign-in.');
  return lastShown.current;
}

export function useUnits(): Units {
  return useSession((state) => state.me?.units ?? 'metric');
}
