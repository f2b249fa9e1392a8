import { fork, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, chown, cp, mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { tryLockFolder } from './folder-lock.ts';
import { reachEmbeddedDatabase, startEmbeddedDatabase } from './index.ts';
import { copyPackagedBinaries } from './packaged-binaries.ts';

const isRoot = process.getuid() === 0;
const NOBODY = { uid: 65534, gid: 65534 };
const PATIENTLY = { timeout: 45_000 };
const log = { debug() {}, warn() {}, error() {} };

/** Only its owner may enter it, like /root. */
async function privateFolder() {
  const folder = await mkdtemp('/tmp/scuba-test-');
  onTestFinished(() => rm(folder, { recursive: true, force: true, maxRetries: 10 }));
  return folder;
}

async function start(dataDir, options = {}, open = startEmbeddedDatabase) {
  const database = await open({ dataDir, log, throwaway: true, ...options });
  onTestFinished(database.stop);
  return database;
}

async function query(url, sql) {
  const client = new pg.Client(url);
  client.on('error', () => {});
  await client.connect();
  return client
    .query(sql)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

const logDive = (url) =>
  query(url, `set synchronous_commit = on; create table dive as select 'Île Maurice 🐠' as site`);
const expectDive = async (url) => expect(await query(url, 'table dive')).toEqual([{ site: 'Île Maurice 🐠' }]);
const clusterFile = (dataDir, name) => join(dataDir, 'database/cluster', name);
const postmasterPid = async (dataDir) =>
  Number.parseInt(await readFile(clusterFile(dataDir, 'postmaster.pid'), 'utf8'), 10);

/** A server in a process of its own, run by an ordinary user even when the tests run as root. */
async function startOrdinaryServer(dataDir) {
  const script = join(dataDir, 'server.mjs');
  const entry = join(import.meta.dirname, 'testing/hold-database.ts');
  await build({ entryPoints: [entry], outfile: script, bundle: true, platform: 'node', format: 'esm' });
  if (isRoot) await chown(dataDir, NOBODY.uid, NOBODY.gid);
  const server = fork(script, [dataDir], { ...(isRoot && NOBODY), cwd: dataDir, execArgv: [] });
  onTestFinished(() => server.kill());
  const [url] = await once(server, 'message');
  return { server, url };
}

test('keeps UTF-8 text across a restart, in a private folder whose path is too long for a socket', async () => {
  const dataDir = join(await privateFolder(), 'my dive data é', 'x'.repeat(120));
  const first = await start(dataDir);
  await logDive(first.url);
  await first.stop();
  await expect(query(first.url, 'select 1')).rejects.toThrow();

  const { url } = await start(dataDir);

  await expectDive(url);
  expect(await query(url, `select lower('ÎÉ'), length('🐠')`)).toEqual([{ lower: 'îé', length: 1 }]);
});

test('opens no port and lets no other user in', async () => {
  const dataDir = await privateFolder();
  await chmod(dataDir, 0o755);
  const { url } = await start(dataDir);

  expect(await query(url, 'show listen_addresses')).toEqual([{ listen_addresses: '' }]);
  expect((await stat(join(dataDir, 'database'))).mode & 0o777).toBe(0o700);
  expect((await stat(clusterFile(dataDir, '.s.PGSQL.5432'))).mode & 0o777).toBe(0o700);
});

test('refuses a second server, while a command may share the database', async () => {
  const dataDir = await privateFolder();
  const { url } = await start(dataDir);
  await logDive(url);

  await expect(start(dataDir)).rejects.toThrow(`Another server is already using ${dataDir}`);
  const command = await start(dataDir, {}, reachEmbeddedDatabase);
  await expectDive(command.url);
  await command.stop();

  await expectDive(url);
});

test('starts the database for a command when no server runs, and stops it afterwards', async () => {
  const command = await start(await privateFolder(), {}, reachEmbeddedDatabase);
  await logDive(command.url);
  await command.stop();

  await expect(query(command.url, 'select 1')).rejects.toThrow();
});

test('never gives the folder to two that start together', async () => {
  const folder = await privateFolder();

  const locks = (await Promise.all([1, 2, 3, 4].map(() => tryLockFolder(folder)))).filter(Boolean);

  expect(locks.length).toBeLessThanOrEqual(1);
  await locks[0]?.release();
  const next = await tryLockFolder(folder);
  expect(next).toBeDefined();
  await next.release();
});

test('restarts a PostgreSQL killed in the middle of a query, on the same address', async () => {
  const dataDir = await privateFolder();
  const { url } = await start(dataDir);
  await logDive(url);
  const killed = await postmasterPid(dataDir);
  const busy = query(url, 'select pg_sleep(600)').catch((error) => error);

  process.kill(killed, 'SIGKILL');

  expect(await busy).toBeInstanceOf(Error);
  await vi.waitFor(() => expectDive(url), PATIENTLY);
  expect(await postmasterPid(dataDir)).not.toBe(killed);
});

test("replaces the orphan of an ordinary user's killed server", async () => {
  const dataDir = await privateFolder();
  const { server, url } = await startOrdinaryServer(dataDir);
  await logDive(url);
  const orphan = await postmasterPid(dataDir);
  server.kill('SIGKILL');
  await once(server, 'exit');
  await expectDive(url);

  await expectDive((await start(dataDir)).url);

  expect(await postmasterPid(dataDir)).not.toBe(orphan);
});

test('recovers after both were killed, even when a stranger has taken the process id', async () => {
  const dataDir = await privateFolder();
  const { server, url } = await startOrdinaryServer(dataDir);
  await logDive(url);
  server.kill('SIGKILL');
  await once(server, 'exit');
  process.kill(await postmasterPid(dataDir), 'SIGKILL');
  await vi.waitFor(() => expect(query(url, 'select 1')).rejects.toThrow(), PATIENTLY);
  const pidFile = clusterFile(dataDir, 'postmaster.pid');
  await writeFile(pidFile, (await readFile(pidFile, 'utf8')).replace(/^\d+/, process.pid));

  await expectDive((await start(dataDir)).url);
});

test('opens a copy of the folder, and names the version that another one needs', async () => {
  const [original, copy] = [await privateFolder(), await privateFolder()];
  const database = await start(original);
  await logDive(database.url);
  await database.stop();
  await cp(original, copy, { recursive: true });
  await writeFile(clusterFile(original, 'PG_VERSION'), '11\n');

  await expectDive((await start(copy)).url);
  await expect(start(original)).rejects.toThrow(/made by PostgreSQL 11, but this machine has version \d+/);
});

test('falls back on the packaged PostgreSQL where none is installed', async ({ skip }) => {
  const packaged = await copyPackagedBinaries();
  const runsHere = packaged && spawnSync(join(packaged.binDir, 'postgres'), ['--version']).status === 0;
  await packaged?.release();
  skip(!runsHere, 'the optional package has no build for this system');

  const { url } = await start(await privateFolder(), { installedFolders: [] });

  expect(await query(url, 'show server_version')).toEqual([{ server_version: expect.stringMatching(/^18\./) }]);
});
