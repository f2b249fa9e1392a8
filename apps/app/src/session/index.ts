export { beginSession, endSession, refreshSession, refreshSessionInBackground, startSession } from './lifecycle.ts';
export { hasUnsentProfileChanges, updateMe } from './profile-changes.ts';
export { type SessionState, type SessionStatus, useMe, useSession, useUnits } from './store.ts';
