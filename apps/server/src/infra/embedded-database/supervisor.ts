import { setTimeout as delay } from 'node:timers/promises';
import type { Cluster } from './cluster.ts';
import { type Postmaster, startPostmaster } from './postmaster.ts';

const RETRY_MS = 1000;

export type DatabaseLog = Record<'debug' | 'warn' | 'error', (message: string) => void>;

/** Runs PostgreSQL, starting it again whenever it dies, until the returned function is called. */
export async function supervise(cluster: Cluster, log: DatabaseLog): Promise<() => Promise<void>> {
  const start = (): Promise<Postmaster> =>
    startPostmaster(cluster, (line) => log[line.startsWith('PANIC') ? 'error' : 'debug'](`PostgreSQL ${line}`));
  let postmaster = await start();
  let stopping = false;

  async function keepRunning(): Promise<void> {
    for (await postmaster.exited; !stopping; await postmaster.exited) {
      log.warn('PostgreSQL stopped unexpectedly; starting it again');
      try {
        postmaster = await start();
        if (stopping) await postmaster.stop();
      } catch (error) {
        log.error(String(error));
        await delay(RETRY_MS);
      }
    }
  }

  const running = keepRunning();
  return async () => {
    stopping = true;
    await postmaster.stop();
    await running;
  };
}
