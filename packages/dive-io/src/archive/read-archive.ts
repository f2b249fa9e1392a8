import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { strFromU8 } from 'fflate';
import type * as z from 'zod';
import {
  ARCHIVE_VERSION,
  type ArchiveEntry,
  DIVES_PATH,
  entryListSchema,
  entrySchema,
  MANIFEST_PATH,
  manifestSchema,
  photoPath,
} from './layout.ts';
import { type ByteSource, findZipEntries, readZipEntry, type ZipEntry } from './zip-directory.ts';

export interface ArchiveBatch {
  entries: ArchiveEntry[];
  warnings: string[];
  /** From 0 to 1. */
  progress: number;
}

export interface Archive {
  divesBeforeLog: number;
  /** The dives, one file of them at a time. A damaged file or entry costs no other. */
  batches(): AsyncGenerator<ArchiveBatch>;
  /** Throws an AppError for a photo that is missing, damaged or too large. */
  readPhoto(id: string): Promise<Uint8Array>;
}

const MB = 1024 * 1024;
const MAX_MANIFEST_BYTES = MB;
/** Real dives pack about tenfold. An archive that unpacks to far more is built to exhaust the device. */
const MAX_EXPANSION = 200;
const FIRST_PATH_OFFSET = 30;

function readWithin(source: ByteSource, entry: ZipEntry, maxBytes: number): Promise<Uint8Array> {
  if (entry.size > maxBytes) throw new AppError('too_large', `${entry.path} is larger than ${maxBytes / MB} MB.`);
  return readZipEntry(source, entry);
}

async function readJson<T>(source: ByteSource, entry: ZipEntry, maxBytes: number, schema: z.ZodType<T>): Promise<T> {
  const text = strFromU8(await readWithin(source, entry, maxBytes));
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new AppError('invalid_input', `${entry.path} is damaged.`, { cause });
  }
}

async function readBatch(source: ByteSource, file: ZipEntry): Promise<Omit<ArchiveBatch, 'progress'>> {
  try {
    const list = await readJson(source, file, LIMITS.importBytes, entryListSchema);
    const entries = list.flatMap((item) => entrySchema.safeParse(item).data ?? []);
    const lost = list.length - entries.length;
    return { entries, warnings: lost > 0 ? [`${lost} of the dives in ${file.path} could not be read.`] : [] };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { entries: [], warnings: [`${error.message} Its dives were left out.`] };
  }
}

/** Undefined for a file that is not one of our archives. Only the directory and the manifest are read at first. */
export async function openArchive(source: ByteSource): Promise<Archive | undefined> {
  const start = strFromU8(await source.read(0, Math.min(source.size, FIRST_PATH_OFFSET + MANIFEST_PATH.length)), true);
  if (!start.startsWith('PK')) return undefined;
  const entries = await findZipEntries(source);
  if (!entries && start.endsWith(MANIFEST_PATH)) {
    throw new AppError('invalid_input', 'This archive is cut short. Copy or download it again.');
  }
  // Unpacked and packed again, an archive has its files in a folder.
  const manifestEntry = entries?.find(({ path }) => path.split('/').at(-1) === MANIFEST_PATH);
  if (!entries || !manifestEntry) return undefined;
  const folder = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const byPath = new Map(
    entries.filter(({ path }) => path.startsWith(folder)).map((entry) => [entry.path.slice(folder.length), entry]),
  );

  const { version, divesBeforeLog } = await readJson(source, manifestEntry, MAX_MANIFEST_BYTES, manifestSchema);
  if (version > ARCHIVE_VERSION) throw new AppError('invalid_input', 'This archive needs a newer version of the app.');
  const unpackedSize = entries.reduce((total, { size }) => total + size, 0);
  if (unpackedSize > Math.max(source.size * MAX_EXPANSION, LIMITS.importBytes)) {
    throw new AppError('too_large', 'This archive unpacks to far more than a logbook does.');
  }

  const files = [...byPath].filter(([path]) => DIVES_PATH.test(path)).map(([, entry]) => entry);
  return {
    divesBeforeLog,
    async *batches() {
      for (const [index, file] of files.entries()) {
        yield { ...(await readBatch(source, file)), progress: (index + 1) / files.length };
      }
    },
    async readPhoto(id) {
      const entry = byPath.get(photoPath(id));
      if (!entry) throw new AppError('not_found', `${photoPath(id)} is missing.`);
      return readWithin(source, entry, LIMITS.photoBytes);
    },
  };
}
