export { beginSession, endSession, refreshSession, startSession } from './lifecycle.ts';
export { updateMe } from './profile-changes.ts';
export { type SessionState, type SessionStatus, useMe, useSession, useUnits } from './store.ts';
