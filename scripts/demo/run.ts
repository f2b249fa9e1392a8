import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { StartupError, startServer } from '@scuba-social/server';
import { runUntilSignalled } from '../../apps/cli/src/signals.ts';
import { outputFolder } from '../support/builds.ts';
import { prepare, ROOT } from '../support/install.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './cast.ts';
import { seedDemo } from './seed.ts';
import { demoSettings } from './settings.ts';

const { DATA_DIR } = process.env;
const demoDir = DATA_DIR ? resolve(DATA_DIR, 'demo') : join(ROOT, 'data-demo');
const worldDir = join(demoDir, 'world');
const env = demoSettings(process.env);

/** Made aside and renamed, so that an interrupted run is started afresh. */
async function createWorld(signal: AbortSignal): Promise<void> {
  console.log('Making the demo world…');
  await mkdir(demoDir, { recursive: true });
  const draft = await mkdtemp(join(demoDir, 'draft-'));
  try {
    await seedDemo({ ...env, DATA_DIR: draft }, signal);
    await rename(draft, worldDir);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

function describeDemo(url: string): string {
  return [
    `\nThe demo is running at ${url}\n`,
    ...DEMO_ACCOUNTS.map(({ description, email }) => `  ${description.padEnd(14)} ${email}`),
    `  ${'Password'.padEnd(14)} ${DEMO_PASSWORD}\n`,
    `Everyone and everything in it is made up. To start afresh, stop it and delete ${demoDir}`,
  ].join('\n');
}

await prepare(process.execPath, ['--import=tsx', 'scripts/build.ts', 'web']);
await runUntilSignalled(async (signal) => {
  if (!existsSync(worldDir)) await createWorld(signal);
  const server = await startServer({ ...env, DATA_DIR: worldDir, WEB_DIR: outputFolder('web') });
  console.log(describeDemo(server.services.config.publicUrl));
  return server;
}).catch((error: Error) => {
  if (error.name !== 'AbortError') console.error(error instanceof StartupError ? `error: ${error.message}` : error);
  process.exit(1);
});
