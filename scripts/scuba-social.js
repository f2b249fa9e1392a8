#!/usr/bin/env node
import { existsSync } from 'node:fs';

// A checkout first brings its packages and build up to date. An installed package has only the build.
if (existsSync(new URL('build.ts', import.meta.url))) {
  const { installIfStale, prepare } = await import('./support/install.js');
  await installIfStale();
  const targets = process.argv[2] === 'serve' ? ['cli', 'web'] : ['cli'];
  await prepare(process.execPath, ['--import=tsx', 'scripts/build.ts', ...targets]);
}
await import(new URL('../dist/cli/main.js', import.meta.url).href);
