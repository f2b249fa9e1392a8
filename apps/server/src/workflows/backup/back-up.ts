import { mkdir, readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import {
  appliedMigrations,
  createDiskStorage,
  type Db,
  type Services,
  StartupError,
  saveJobs,
  transactWithCopy,
} from '../../infra/index.ts';
import { copyPhotos, PHOTO_LIST_QUERY } from './copy-photos.ts';
import { backupPaths, columnList, type Manifest, writeManifest } from './manifest.ts';

/** Read from the catalogue, so that no feature's table can be forgotten. Unlogged ones are not worth keeping. */
async function listTables(db: Db): Promise<Manifest['tables']> {
  const { rows } = await sql<Manifest['tables'][number]>`
    select relname as name, array_agg(attname::text order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relpersistence = 'p'
      and relname <> 'migrations' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

/** Writes the database as it is at one instant, and its photos, into a new folder. Servers may keep running. */
export async function backUp({ config, log, clock, providers }: Services, folder: string): Promise<Manifest> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new StartupError(`${folder} is not empty. Name a new folder.`);

  const takenAt = clock.now().toISOString();
  const database = await transactWithCopy(config.databaseUrl, log, async (tx, copy) => {
    await sql`set transaction isolation level repeatable read, read only`.execute(tx);
    const tables = await listTables(tx);
    if (tables.length === 0) {
      throw new StartupError('This database is empty. Set DATA_DIR or DATABASE_URL as they are set for the server.');
    }
    for (const { name, columns } of tables) {
      await copy.toFile(`select ${columnList(columns)} from "${name}"`, backupPaths.table(folder, name));
    }
    await saveJobs(copy, backupPaths.jobs(folder));
    await copy.toFile(PHOTO_LIST_QUERY, backupPaths.photoList(folder));
    return { tables, migrations: await appliedMigrations(tx) };
  });

  // A photo's files are stored before its row and never change, so they need no snapshot.
  const copies = createDiskStorage(backupPaths.media(folder));
  const photos = await copyPhotos(backupPaths.photoList(folder), providers.storage, copies);
  const manifest: Manifest = { format: 1, takenAt, ...database, ...photos };
  await writeManifest(folder, manifest);
  return manifest;
}
