import { sql } from 'kysely';
import { startNewEpochs } from '../../features/logbook/index.ts';
import {
  applyMigrations,
  createDiskStorage,
  type Db,
  loadJobs,
  type Migrations,
  type Services,
  StartupError,
  type Tx,
  transactWithCopy,
} from '../../infra/index.ts';
import { forgetPhotos } from '../../media/index.ts';
import { copyPhotos } from './copy-photos.ts';
import { loadTables } from './load-tables.ts';
import { backupPaths, type Manifest, readManifest } from './manifest.ts';

const DEADLOCK = '40P01';

async function hasAccounts(db: Db): Promise<boolean> {
  const { rows } = await sql`select from pg_class where oid = to_regclass('users')`.execute(db);
  return rows.length > 0 && (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}

async function restorePhotos({ providers }: Services, folder: string, manifest: Manifest): Promise<void> {
  const copies = createDiskStorage(backupPaths.media(folder));
  const { photoCount } = await copyPhotos(backupPaths.photoList(folder), copies, providers.storage);
  if (photoCount < manifest.photoCount) {
    throw new StartupError(
      `${backupPaths.media(folder)} holds ${photoCount} of the backup's ${manifest.photoCount} photos. The database is as it was.`,
    );
  }
}

/** Waits for the requests of running servers. One that takes its locks in another order makes this try again. */
async function dropEverything(tx: Tx): Promise<void> {
  await sql`savepoint dropping`.execute(tx);
  try {
    await sql`drop schema public cascade; create schema public`.execute(tx);
  } catch (error) {
    if ((error as { code?: string }).code !== DEADLOCK) throw error;
    await sql`rollback to dropping`.execute(tx);
    await dropEverything(tx);
  }
}

/** Replaces the database in one transaction, so a restore that fails changes nothing. Running servers wait for it. */
export async function restore(
  services: Services,
  migrations: Migrations,
  folder: string,
  { replace }: { replace: boolean },
): Promise<Manifest> {
  const { config, log, db, jobs } = services;
  const manifest = await readManifest(folder);
  if (manifest.migrations.some((name) => !Object.hasOwn(migrations, name))) {
    throw new StartupError('This backup was made by a newer version. Restore it with that version or a later one.');
  }
  if (!replace && (await hasAccounts(db))) {
    throw new StartupError(
      `This database has accounts. Add --replace to lose all that has happened since ${manifest.takenAt}.`,
    );
  }

  // First, so that no row ever names a file that is not there.
  await restorePhotos(services, folder, manifest);
  await jobs.open().finally(() => jobs.close());
  await transactWithCopy(config.databaseUrl, log, async (tx, copy) => {
    await dropEverything(tx);
    const ofBackup = Object.entries(migrations).filter(([name]) => manifest.migrations.includes(name));
    await applyMigrations(tx, Object.fromEntries(ofBackup));
    await loadTables(tx, copy, folder, manifest.tables);
    await loadJobs(tx, copy, backupPaths.jobs(folder));
    await applyMigrations(tx, migrations);
    await forgetPhotos(tx, manifest.missingFileIds);
    await startNewEpochs(tx);
  });
  return manifest;
}
