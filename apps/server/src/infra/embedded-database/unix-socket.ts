import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';

/** A socket's path holds about 100 bytes, and the names below the folder take up to 30 of them. */
const MAX_FOLDER_BYTES = 70;

export interface ShortPath {
  path: string;
  release(): Promise<void>;
}

/** A name for the folder that is short enough to address sockets inside it. */
export async function shortPathTo(folder: string): Promise<ShortPath> {
  if (Buffer.byteLength(folder) <= MAX_FOLDER_BYTES) return { path: folder, release: async () => {} };
  // Not os.tmpdir(), which can itself be too long.
  const holder = await mkdtemp('/tmp/scuba-db-');
  const path = join(holder, 'link');
  await symlink(folder, path);
  return { path, release: () => rm(holder, { recursive: true, force: true }) };
}

/** Unlike a process id, a listening socket is neither reused by a stranger nor kept by a zombie. */
export function isListening(socketPath: string): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(socketPath, () => {
      socket.destroy();
      resolve(true);
    });
    // EAGAIN is a full backlog: somebody is there.
    socket.on('error', (error: NodeJS.ErrnoException) => resolve(error.code === 'EAGAIN'));
  });
}
