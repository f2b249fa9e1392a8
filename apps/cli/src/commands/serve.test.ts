import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { buildCli } from '../../../../scripts/build-cli.ts';
import { ROOT } from '../../../../scripts/support/install.js';

async function temporaryFolder(prefix) {
  const folder = await mkdtemp(prefix);
  onTestFinished(() => rm(folder, { recursive: true, force: true, maxRetries: 10 }));
  return folder;
}

test.each(['checkout', 'package'])(
  'the %s bundle serves, refuses a taken port or folder, and stops cleanly',
  async (destination) => {
    // Inside the checkout, where the bundle finds its packages.
    await mkdir(join(ROOT, 'dist'), { recursive: true });
    const bundle = await temporaryFolder(join(ROOT, 'dist/test-'));
    await buildCli(bundle, destination);
    const dataDir = await temporaryFolder(join(tmpdir(), 'scuba-serve-'));
    function serve(PORT) {
      const child = spawn(process.execPath, [join(bundle, 'main.js'), 'serve'], {
        env: { PATH: process.env.PATH, PORT, DATA_DIR: dataDir },
      });
      const run = { child, stdout: '', stderr: '', closed: once(child, 'close') };
      for (const stream of ['stdout', 'stderr']) child[stream].on('data', (chunk) => (run[stream] += chunk));
      onTestFinished(async () => {
        child.kill();
        await run.closed;
      });
      return run;
    }

    const first = serve('0');
    await expect.poll(() => first.stdout + first.stderr).toContain('is running at');
    const url = new URL(/running at (\S+)/.exec(first.stdout)[1]);
    expect((await fetch(new URL('/api/health', url))).status).toBe(200);

    const [samePort, sameFolder] = [serve(url.port), serve('0')];
    expect(await samePort.closed).toEqual([1, null]);
    expect(samePort.stderr).toMatch(new RegExp(`^error: .*${url.port}.*\n$`));
    expect(await sameFolder.closed).toEqual([1, null]);
    expect(sameFolder.stderr).toMatch(/^error: Another server is already using .*\n$/);

    first.child.kill('SIGTERM');
    expect(await first.closed).toEqual([0, null]);
    expect(existsSync(join(dataDir, 'database/cluster/postmaster.pid'))).toBe(false);
  },
);
