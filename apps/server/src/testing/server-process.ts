import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../infra/index.ts';

/** Another server on the same data, in a process of its own. It goes by the real clock and runs no jobs. */
export async function startServerProcess(env: Environment): Promise<{ url: string; close(): Promise<unknown> }> {
  const child = fork(fileURLToPath(new URL('./serve-for-parent.ts', import.meta.url)), {
    execArgv: ['--import', 'tsx'],
    env: { PATH: process.env.PATH, ...env },
  });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([
    once(child, 'message'),
    exit.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);
  return {
    url,
    close() {
      child.disconnect();
      return exit;
    },
  };
}
