import { type Environment, startServer } from '@scuba-social/server';
import { createTestClock } from '@scuba-social/server/testing';
import { createRandom } from './random.ts';
import { SEED_STEPS } from './steps/index.ts';
import type { World } from './world.ts';

const DISCARD = { send: async (): Promise<void> => {} };

/** Fills an empty data folder through a private server, which nobody else can see half-filled. */
export async function seedDemo(env: Environment, signal?: AbortSignal): Promise<void> {
  const clock = createTestClock();
  const { url, services, close } = await startServer(
    { ...env, HOST: '127.0.0.1', PORT: '0', PUBLIC_URL: undefined, LOG_LEVEL: 'error' },
    { clock, providers: { mail: DISCARD, sms: DISCARD } },
  );
  try {
    const people = {} as World['people'];
    for (const [name, step] of Object.entries(SEED_STEPS)) {
      signal?.throwIfAborted();
      clock.set(new Date());
      await step({ url, services, people, clock, random: createRandom(name) });
    }
  } finally {
    await close();
  }
}
