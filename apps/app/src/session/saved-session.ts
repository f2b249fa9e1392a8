import { mePatchSchema, newSessionSchema } from '@scuba-social/core/accounts';
import * as z from 'zod';
import { secureStorage } from '../platform/secure-storage/index.ts';

const KEY = 'scuba.session';

const savedSessionSchema = newSessionSchema.extend({
  /** Profile changes that the server has not yet acknowledged. */
  unsent: mePatchSchema,
  expired: z.boolean(),
});
export type SavedSession = z.infer<typeof savedSessionSchema>;

/** What this device remembers of the sign-in, so that the app opens with no connection. */
export async function readSavedSession(): Promise<SavedSession | null> {
  const text = await secureStorage.get(KEY);
  return text === null ? null : savedSessionSchema.parse(JSON.parse(text));
}

export function writeSavedSession(session: SavedSession | null): Promise<void> {
  return session ? secureStorage.set(KEY, JSON.stringify(session)) : secureStorage.remove(KEY);
}

export function watchSavedSession(onChange: () => void): () => void {
  return secureStorage.watch(KEY, onChange);
}
