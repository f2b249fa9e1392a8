import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { StartupError } from '../startup-error.ts';
import { isListening } from './unix-socket.ts';

const ATTEMPTS = 5;

export class DataFolderInUseError extends StartupError {
  constructor(dataDir: string) {
    super(`Another server is already using ${dataDir}. Stop it, or set DATA_DIR to another folder.`);
  }
}

export interface FolderLock {
  release(): Promise<void>;
}

/**
 * Each contender listens on a socket of its own and only then looks for others, so two can never both win.
 * A killed holder stops listening, which frees the lock.
 */
export async function tryLockFolder(folder: string): Promise<FolderLock | undefined> {
  const locks = join(folder, 'locks');
  await mkdir(locks, { recursive: true });
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const name = randomBytes(6).toString('hex');
    const server = createServer((socket) => socket.destroy()).unref();
    await once(server.listen(join(locks, name)), 'listening');
    const release = async (): Promise<void> => void (await once(server.close(), 'close'));
    if (!(await hasRival(locks, name))) return { release };
    await release();
    // Two that start together both step back; a random pause lets one through.
    await delay(randomInt(10, 100));
  }
  return undefined;
}

async function hasRival(locks: string, ownName: string): Promise<boolean> {
  for (const name of await readdir(locks)) {
    if (name === ownName) continue;
    if (await isListening(join(locks, name))) return true;
    await rm(join(locks, name), { force: true });
  }
  return false;
}
