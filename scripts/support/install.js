// Plain JavaScript with no dependency: this runs before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = resolve(fileURLToPath(import.meta.url), '../../..');

/** @typedef {Record<string, { version?: string, optional?: boolean, os?: string[] }>} LockedPackages */

/**
 * @param {string} path
 * @returns {LockedPackages}
 */
function readLockedPackages(path) {
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/**
 * Compares the lockfile with npm's own record of what it installed.
 * @param {string} root
 * @returns {boolean}
 */
export function isInstalled(root) {
  const installed = readLockedPackages(join(root, 'node_modules/.package-lock.json'));
  return Object.entries(readLockedPackages(join(root, 'package-lock.json')))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional, os }]) => {
      const present = installed[path];
      return present ? present.version === version : Boolean(optional || os);
    });
}

/**
 * Runs a step that must precede the command, keeping standard output clean, and exits if it fails.
 * It gets a process group of its own, so that a signal to us ends the step and all that it started.
 * @param {string} command
 * @param {string[]} args
 * @returns {Promise<void>}
 */
export async function prepare(command, args) {
  const child = spawn(command, args, { cwd: ROOT, stdio: ['ignore', process.stderr, process.stderr], detached: true });
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  let interrupted = false;
  const interrupt = () => {
    interrupted = true;
    if (child.pid) process.kill(-child.pid, 'SIGTERM');
  };
  for (const signal of signals) process.on(signal, interrupt);
  const [code] = await once(child, 'exit');
  for (const signal of signals) process.off(signal, interrupt);
  if (code !== 0 || interrupted) process.exit(code || 1);
}

/** @returns {Promise<void>} */
export async function installIfStale() {
  if (process.versions.node.localeCompare('20.20', 'en', { numeric: true }) < 0) {
    console.error(`Node 20.20 or later is needed; this is ${process.versions.node}.`);
    process.exit(1);
  }
  if (isInstalled(ROOT)) return;
  console.error('Installing packages…');
  await prepare('npm', ['ci', '--include=dev', '--include=optional', '--no-dry-run', '--loglevel=error']);
}
