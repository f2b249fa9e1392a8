import { api } from '../api/index.ts';
import { secureStorage } from '../platform/secure-storage/index.ts';

const KEY = 'scuba.ended-sessions';

async function readEnded(): Promise<string[]> {
  return (await secureStorage.get(KEY))?.split(' ') ?? [];
}

function writeEnded(sessionIds: string[]): Promise<void> {
  return sessionIds.length > 0 ? secureStorage.set(KEY, sessionIds.join(' ')) : secureStorage.remove(KEY);
}

/** Remembers a session that this device has left, until the server has heard of it. */
export async function rememberEnded(sessionId: string): Promise<void> {
  await writeEnded([...(await readEnded()), sessionId]);
}

export async function reportEnded(): Promise<void> {
  for (const sessionId of await readEnded()) {
    await api.POST('/api/auth/sign-out', { body: { sessionId } });
    await writeEnded((await readEnded()).filter((id) => id !== sessionId));
  }
}
