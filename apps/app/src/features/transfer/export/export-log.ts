import { type Dive, type ImportedDive, packSamples, type Sample, unpackSamples } from '@scuba-social/core/logbook';
import { writeArchive } from '@scuba-social/dive-io/archive';
import { writeUddf } from '@scuba-social/dive-io/formats';
import { makePace, stageOf, type Watch } from '@scuba-social/dive-io/pacing';
import { csvChunks } from '@scuba-social/dive-io/spreadsheet';
import type { CreateExport, ExportedFile } from '../../../platform/file-export/types.ts';
import type { Device } from '../device.ts';
import { entryOf } from '../file-entry.ts';

export type ExportFormat = 'archive' | 'uddf' | 'csv';

export interface ExportRequest {
  format: ExportFormat;
  /** Without an extension. */
  fileName: string;
  divesBeforeLog: number;
  createFile: CreateExport;
  /** For a photo that only the server has. Undefined where it cannot be had. */
  downloadPhoto(id: string): Promise<Uint8Array | undefined>;
}

export interface ExportOutcome {
  diveCount: number;
  fileNames: string[];
  /** What is neither on this device nor within its reach, and so is not in the file. */
  missing: { profiles: number; photos: number };
}

const TEXT_FORMATS = {
  uddf: { mimeType: 'application/xml', chunks: writeUddf, chunksPerDive: 1 },
  csv: { mimeType: 'text/csv', chunks: csvChunks, chunksPerDive: 2 },
};
const PROFILES_PER_READ = 25;

type SampleReader = (dive: Dive) => Promise<Sample[]>;

/** Reads profiles a few dives ahead, in the order of `dives`, and syncs once if one has yet to be downloaded. */
function sampleReader(dives: readonly Dive[], { account, logbook }: Device, onMissing: () => void): SampleReader {
  const ids = dives.flatMap(({ profile }) => profile?.id ?? []);
  let ahead = new Map<string, Sample[]>();
  let [next, hasSynced] = [0, false];
  return async ({ profile }) => {
    if (!profile) return [];
    const readAhead = (): Promise<Map<string, Sample[]>> =>
      logbook.readSamples(ids.slice(next, next + PROFILES_PER_READ));
    if (!ahead.has(profile.id)) ahead = await readAhead();
    if (!ahead.has(profile.id) && !hasSynced) {
      hasSynced = true;
      await account.sync();
      ahead = await readAhead();
    }
    next += 1;
    if (!ahead.has(profile.id)) onMissing();
    return ahead.get(profile.id) ?? [];
  };
}

/** Each keeps its samples packed until a writer asks for them: unpacked, a large log's would not fit in memory. */
async function numberedEntries(
  dives: readonly Dive[],
  divesBeforeLog: number,
  samplesOf: SampleReader,
  watch: Watch,
): Promise<ImportedDive[]> {
  const pace = makePace(watch);
  const entries: ImportedDive[] = [];
  let number = divesBeforeLog;
  for (const dive of dives) {
    const packed = packSamples(await samplesOf(dive));
    const entry = entryOf(dive, dive.draft ? null : ++number);
    entries.push(Object.defineProperty(entry, 'samples', { get: () => unpackSamples(packed) }));
    await pace(entries.length / dives.length);
  }
  return entries;
}

/** Writes every dive outside the bin, drafts too, and hands the file to the diver. */
export async function exportLog(request: ExportRequest, device: Device, watch: Watch): Promise<ExportOutcome> {
  const { format, fileName, divesBeforeLog } = request;
  const dives = (await device.logbook.readAll()).filter(({ binned }) => !binned);
  const outcome: ExportOutcome = { diveCount: dives.length, fileNames: [], missing: { profiles: 0, photos: 0 } };
  const samplesOf = sampleReader(dives, device, () => {
    outcome.missing.profiles += 1;
  });
  const files: ExportedFile[] = [];
  function open(name: string, mimeType: string): ExportedFile {
    const file = request.createFile(name, mimeType);
    files.push(file);
    outcome.fileNames.push(name);
    return file;
  }

  async function photoBytes(id: string): Promise<Uint8Array | undefined> {
    const bytes = (await device.account.photos.findBytes(id)) ?? (await request.downloadPhoto(id));
    if (!bytes) outcome.missing.photos += 1;
    return bytes;
  }

  let steps = 0;
  try {
    if (format === 'archive') {
      const pace = makePace(watch);
      const openPart = (part: number): ExportedFile =>
        open(`${fileName}${part > 1 ? `-part-${part}` : ''}.zip`, 'application/zip');
      for await (const _ of writeArchive({ dives, divesBeforeLog, samplesOf, photoBytes }, openPart))
        await pace(++steps / dives.length);
    } else {
      const { mimeType, chunks, chunksPerDive } = TEXT_FORMATS[format];
      const entries = await numberedEntries(dives, divesBeforeLog, samplesOf, stageOf(watch, 0, 0.3));
      const [file, pace, encoder] = [
        open(`${fileName}.${format}`, mimeType),
        makePace(stageOf(watch, 0.3, 1)),
        new TextEncoder(),
      ];
      for (const chunk of chunks(entries)) {
        if (chunk !== '') file.write(encoder.encode(chunk));
        await pace(Math.min(1, ++steps / (dives.length * chunksPerDive)));
      }
      await file.close();
    }
  } finally {
    for (const file of files) file.discard();
  }
  return outcome;
}
