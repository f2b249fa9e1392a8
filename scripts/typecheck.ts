import { spawnSync } from 'node:child_process';
import { ROOT } from './support/install.js';

/** The root project holds scripts, benchmarks and the browser tests' support code. */
const PROJECTS = ['packages/core', 'packages/dive-io', 'apps/server', 'apps/cli', 'apps/app', '.'];

for (const project of PROJECTS) {
  const args = ['node_modules/typescript-native/bin/tsc', '--project', project];
  if (spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit' }).status !== 0) process.exitCode = 1;
}
