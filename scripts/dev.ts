import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { runUntilSignalled } from '../apps/cli/src/signals.ts';
import { buildSideFiles } from './build-web.ts';
import { createDevProxy, findFreePort } from './support/dev-proxy.ts';
import { ROOT } from './support/install.js';
import { LOCAL_PROVIDERS } from './support/local-providers.ts';

const host = process.env.HOST || '127.0.0.1';
const port = Number(process.env.PORT || 8080);
const publicUrl = process.env.PUBLIC_URL || `http://localhost:${port}`;

await buildSideFiles();
await runUntilSignalled(async () => {
  const [serverPort, metroPort] = await Promise.all([findFreePort(), findFreePort()]);
  const proxy = createDevProxy({ server: `http://127.0.0.1:${serverPort}`, metro: `http://localhost:${metroPort}` });
  await once(proxy.listen(port, host), 'listening');

  const bin = (name: string): string => join(ROOT, 'node_modules/.bin', name);
  const children = [
    spawn(bin('tsx'), ['watch', '--clear-screen=false', 'apps/cli/src/main.ts', 'serve'], {
      cwd: ROOT,
      env: { ...LOCAL_PROVIDERS, ...process.env, HOST: '127.0.0.1', PORT: String(serverPort), PUBLIC_URL: publicUrl },
      stdio: ['ignore', 'inherit', 'inherit'],
      // A second signal would make the watcher kill the server instead of letting it close.
      detached: true,
    }),
    spawn(bin('expo'), ['start', '--port', String(metroPort)], {
      cwd: join(ROOT, 'apps/app'),
      // With no terminal there is no debugger to open, and headless Expo does not download one.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: process.stdin.isTTY ? '0' : '1',
        ...process.env,
      },
      stdio: 'inherit',
    }),
  ];
  // Expo reads Ctrl-C from the keyboard itself, so its end must end the rest.
  const exits = children.map((child) => once(child, 'exit'));
  void Promise.race(exits).then(() => process.kill(process.pid, 'SIGTERM'));

  return {
    async close() {
      for (const child of children) child.kill();
      await Promise.all(exits);
    },
  };
});
