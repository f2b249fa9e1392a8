import type { Dive, Sample } from '@scuba-social/core/logbook';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { ARCHIVE_VERSION, type ArchiveEntry, divesPath, MANIFEST_PATH, type Manifest, photoPath } from './layout.ts';

/** Where the bytes of one file go as they are made. */
export interface ByteSink {
  write(bytes: Uint8Array): void;
  close(): Promise<void>;
}

export interface ArchiveSource {
  dives: readonly Dive[];
  divesBeforeLog: number;
  samplesOf(dive: Dive): Promise<Sample[]>;
  /** Undefined for a photo that cannot be had. The dive is then archived without it. */
  photoBytes(id: string): Promise<Uint8Array | undefined>;
}

/** A zip without its 64-bit extension ends at 4 GB and 65,535 files, so a larger log goes into several. */
const PART_LIMITS = { bytes: 2 * 1024 ** 3, files: 60_000 };
const DIVES_FILE_LENGTH = 512 * 1024;

class ArchivePart {
  size = 0;
  fileCount = 0;
  readonly #sink: ByteSink;
  readonly #zip: Zip;
  #entries: string[] = [];
  #entriesLength = 0;
  #divesFiles = 0;

  constructor(sink: ByteSink, manifest: Manifest) {
    this.#sink = sink;
    this.#zip = new Zip((error, bytes) => {
      if (error) throw error;
      this.size += bytes.length;
      sink.write(bytes);
    });
    this.#add(new ZipDeflate(MANIFEST_PATH), strToU8(JSON.stringify(manifest)));
  }

  addPhoto(id: string, bytes: Uint8Array): void {
    this.#add(new ZipPassThrough(photoPath(id)), bytes);
  }

  addEntry(entry: ArchiveEntry): void {
    const json = JSON.stringify(entry);
    this.#entries.push(json);
    this.#entriesLength += json.length;
    if (this.#entriesLength >= DIVES_FILE_LENGTH) this.#flushEntries();
  }

  close(): Promise<void> {
    if (this.#entries.length > 0) this.#flushEntries();
    this.#zip.end();
    return this.#sink.close();
  }

  #flushEntries(): void {
    this.#divesFiles += 1;
    this.#add(new ZipDeflate(divesPath(this.#divesFiles)), strToU8(`[\n${this.#entries.join(',\n')}\n]\n`));
    this.#entries = [];
    this.#entriesLength = 0;
  }

  #add(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    this.fileCount += 1;
    this.#zip.add(file);
    file.push(bytes, true);
  }
}

/**
 * Writes a log with its samples and photos, holding one photo at a time, and yields after each dive. Every part is a
 * whole archive of its own dives.
 */
export async function* writeArchive(
  source: ArchiveSource,
  openPart: (number: number) => ByteSink,
  partLimits = PART_LIMITS,
): AsyncGenerator<void> {
  const manifest = { version: ARCHIVE_VERSION, divesBeforeLog: source.divesBeforeLog };
  let partNumber = 1;
  let part = new ArchivePart(openPart(partNumber), manifest);
  let written = new Set<string>();
  for (const dive of source.dives) {
    if (part.size >= partLimits.bytes || part.fileCount >= partLimits.files) {
      await part.close();
      partNumber += 1;
      part = new ArchivePart(openPart(partNumber), manifest);
      written = new Set();
    }
    for (const { id } of dive.photos) {
      const bytes = written.has(id) ? undefined : await source.photoBytes(id);
      if (!bytes) continue;
      part.addPhoto(id, bytes);
      written.add(id);
    }
    const photos = dive.photos.filter(({ id }) => written.has(id));
    part.addEntry({ dive: { ...dive, photos }, samples: await source.samplesOf(dive) });
    yield;
  }
  await part.close();
}
