import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../infra/index.ts';

export interface ServerProcess {
  url: string;
  close(): Promise<unknown>;
  /** Ends it at once, with no chance to finish anything. */
  kill(): Promise<unknown>;
}

/** Another server on the same data, in a process of its own. It goes by the real clock and runs no jobs. */
export async function startServerProcess(env: Environment): Promise<ServerProcess> {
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
      if (child.connected) child.disconnect();
      return exit;
    },
    kill() {
      child.kill('SIGKILL');
      return exit;
    },
  };
}
