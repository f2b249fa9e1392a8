import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hashSources } from './content-hash.ts';
import { ROOT } from './install.js';

const COMMON_INPUTS = ['package-lock.json', 'packages'];

/** Each builds into dist/ under its own name. */
const TARGETS = {
  cli: {
    title: 'the server and the command',
    inputs: ['apps/cli', 'apps/server', 'scripts/build-cli.ts'],
    build: async (): Promise<void> => (await import('../build-cli.ts')).buildCli(outputFolder('cli')),
  },
  web: {
    title: 'the web app',
    inputs: ['apps/app', 'scripts/build-web.ts', 'scripts/bundle-web.ts'],
    build: async (): Promise<void> => void (await (await import('../build-web.ts')).buildWeb()),
  },
};

export type BuildTarget = keyof typeof TARGETS;

export const BUILD_TARGETS = Object.keys(TARGETS) as BuildTarget[];

export function outputFolder(target: BuildTarget): string {
  return join(ROOT, 'dist', target);
}

/** Holds the hash of the sources from which the output was built. */
export function stampFile(target: BuildTarget): string {
  return `${outputFolder(target)}.hash`;
}

/** Builds the target unless its output was made from exactly today's sources. */
export async function buildIfStale(target: BuildTarget): Promise<void> {
  const { title, inputs, build } = TARGETS[target];
  const stamp = stampFile(target);
  const hash = hashSources(ROOT, [...COMMON_INPUTS, ...inputs]);
  if (existsSync(outputFolder(target)) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === hash) return;

  console.error(`Building ${title}…`);
  // Removed first, so that an interrupted build never passes for a finished one.
  await rm(stamp, { force: true });
  await build();
  await writeFile(stamp, hash);
}
