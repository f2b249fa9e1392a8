import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { StartupError, writeFileDurably } from '../../infra/index.ts';

const nameSchema = z.string().regex(/^\w+$/);

const manifestSchema = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  /** They give the tables their shape, so a backup holds rows alone. */
  migrations: z.array(z.string()),
  tables: z.array(z.object({ name: nameSchema, columns: z.array(nameSchema) })),
  photoCount: z.int(),
  /** Of photos that were in the database and not in the storage, as when one is deleted during the backup. */
  missingFileIds: z.array(z.uuid()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Where each part of a backup lies in its folder. */
export const backupPaths = {
  manifest: (folder: string): string => join(folder, 'manifest.json'),
  table: (folder: string, name: string): string => join(folder, `table-${name}.tsv.gz`),
  jobs: (folder: string): string => join(folder, 'jobs.tsv.gz'),
  photoList: (folder: string): string => join(folder, 'photos.tsv.gz'),
  media: (folder: string): string => join(folder, 'media'),
};

export const columnList = (columns: string[]): string => columns.map((column) => `"${column}"`).join(', ');

/** Written last: a folder without it is a backup that did not finish. */
export function writeManifest(folder: string, manifest: Manifest): Promise<void> {
  return writeFileDurably(backupPaths.manifest(folder), JSON.stringify(manifest), { replace: false });
}

export async function readManifest(folder: string): Promise<Manifest> {
  const path = backupPaths.manifest(folder);
  const text = await readFile(path, 'utf8').catch((cause) => {
    throw new StartupError(`${folder} is not a finished backup: ${path} cannot be read.`, { cause });
  });
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new StartupError(`${path} is damaged, or was written by a newer version.`, { cause });
  }
}
