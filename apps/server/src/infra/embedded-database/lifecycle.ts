import { chmod, mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { StartupError } from '../startup-error.ts';
import { chooseAccount, handOver } from './account.ts';
import { listInstalledFolders, requireBinaries } from './binaries.ts';
import { type Cluster, createCluster, findClusterMajor, SUPERUSER } from './cluster.ts';
import { DataFolderInUseError, tryLockFolder } from './folder-lock.ts';
import { waitUntilReady } from './postmaster.ts';
import { type DatabaseLog, supervise } from './supervisor.ts';
import { type ShortPath, shortPathTo } from './unix-socket.ts';

const OWNER_ONLY = 0o700;

export interface EmbeddedDatabaseOptions {
  dataDir: string;
  log: DatabaseLog;
  /** Never waits for the disk, so a power cut can corrupt the data. For tests. */
  throwaway?: boolean;
  /** Where to look for an installed PostgreSQL, in place of the usual folders. */
  installedFolders?: string[];
}

export interface EmbeddedDatabase {
  /** A superuser's connection over a Unix socket. It stays valid when PostgreSQL is restarted. */
  url: string;
  stop(): Promise<void>;
}

/** Runs a private PostgreSQL on `dataDir`, creating it on first use. Refuses a folder that another server holds. */
export async function startEmbeddedDatabase(options: EmbeddedDatabaseOptions): Promise<EmbeddedDatabase> {
  const { dataDir, log, throwaway = false, installedFolders = listInstalledFolders(process.env) } = options;
  const cleanUps: (() => Promise<void>)[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };

  try {
    const folder = await openFolder(dataDir);
    cleanUps.push(folder.release);
    const lock = await tryLockFolder(folder.path);
    if (!lock) throw new DataFolderInUseError(resolve(dataDir));
    cleanUps.push(lock.release);

    const path = clusterPath(folder);
    const major = await findClusterMajor(path);
    const account = await chooseAccount(path);
    const { binDir, release } = await requireBinaries({ major, account, installedFolders });
    cleanUps.push(release);

    const cluster: Cluster = { path, binDir, account, throwaway };
    if (major === undefined) await createCluster(cluster);
    await handOver(path, account);
    await chmod(path, OWNER_ONLY);
    cleanUps.push(await supervise(cluster, log));
    return { url: connectionUrl(folder), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** For commands: joins the database of a running server, or starts it if none runs. `stop` ends only what it started. */
export async function reachEmbeddedDatabase(options: EmbeddedDatabaseOptions): Promise<EmbeddedDatabase> {
  try {
    return await startEmbeddedDatabase(options);
  } catch (error) {
    if (!(error instanceof DataFolderInUseError)) throw error;
  }
  const folder = await openFolder(options.dataDir);
  try {
    await waitUntilReady(clusterPath(folder));
  } catch (error) {
    await folder.release();
    throw error;
  }
  return { url: connectionUrl(folder), stop: folder.release };
}

async function openFolder(dataDir: string): Promise<ShortPath> {
  if (process.platform === 'win32') {
    throw new StartupError('The built-in database needs Linux, macOS or WSL. On Windows itself, set DATABASE_URL.');
  }
  const folder = resolve(dataDir, 'database');
  await mkdir(folder, { recursive: true, mode: OWNER_ONLY });
  await chmod(folder, OWNER_ONLY);
  return shortPathTo(folder);
}

function clusterPath(folder: ShortPath): string {
  return join(folder.path, 'cluster');
}

function connectionUrl(folder: ShortPath): string {
  return `postgresql://${SUPERUSER}@localhost:5432/postgres?host=${encodeURIComponent(clusterPath(folder))}`;
}
