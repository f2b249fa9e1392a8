import { LIMITS, newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { type Dive, type PackedProfile, packSamples } from '@scuba-social/core/logbook';
import { type Archive, openArchive } from '@scuba-social/dive-io/archive';
import { type LogbookFile, type LogbookResult, readLogbooks, type Sheet } from '@scuba-social/dive-io/formats';
import { makePace, stageOf, type Watch } from '@scuba-social/dive-io/pacing';
import type { SheetChoices } from '@scuba-social/dive-io/spreadsheet';
import type { PickedFile } from '../../../platform/file-picker/types.ts';

const MB = 1024 * 1024;

export interface ArchivedDive {
  dive: Dive;
  /** Under a new id. */
  profile: PackedProfile | null;
}

export interface ReadArchive {
  status: 'archive';
  name: string;
  archive: Archive;
  dives: ArchivedDive[];
  warnings: string[];
}

/** What became of one picked file, or of one file in a picked zip. */
export type FileResult = LogbookResult | ReadArchive;

export type SheetResult = Exclude<LogbookResult, { status: 'failed' }> & { sheet: Sheet };

export function hasSheet(result: FileResult): result is SheetResult {
  return 'sheet' in result && result.sheet !== null;
}

async function readArchive(name: string, archive: Archive, watch: Watch): Promise<ReadArchive> {
  const pace = makePace(watch);
  const result: ReadArchive = { status: 'archive', name, archive, dives: [], warnings: [] };
  for await (const { entries, warnings, progress } of archive.batches()) {
    for (const { dive, samples } of entries) {
      result.dives.push({
        dive,
        profile: dive.profile && samples.length > 0 ? { id: newId(), bytes: packSamples(samples) } : null,
      });
    }
    result.warnings.push(...warnings);
    await pace(progress);
  }
  return result;
}

/** A file that cannot be read costs no other. Our own archives may be of any size, since they are never held whole. */
export async function readFiles(files: readonly PickedFile[], watch: Watch): Promise<FileResult[]> {
  const totalBytes = Math.max(
    1,
    files.reduce((total, { size }) => total + size, 0),
  );
  const results: FileResult[] = [];
  const logbooks: LogbookFile[] = [];
  let [archivesShare, logbookBytes] = [0, 0];
  for (const file of files) {
    const { name, size } = file;
    try {
      const archive = await openArchive(file);
      if (archive) {
        results.push(
          await readArchive(name, archive, stageOf(watch, archivesShare, archivesShare + size / totalBytes)),
        );
        archivesShare += size / totalBytes;
      } else if (logbookBytes + size > LIMITS.importBytes) {
        throw new AppError('too_large', `An import can be at most ${LIMITS.importBytes / MB} MB. Import it in parts.`);
      } else {
        logbooks.push({ name, bytes: await file.read(0, size) });
        logbookBytes += size;
      }
    } catch (error) {
      if (watch.signal?.aborted) throw error;
      results.push({
        status: 'failed',
        name,
        cause: error instanceof AppError ? error.message : 'The file could not be opened.',
      });
    }
  }
  return [...results, ...(await readLogbooks(logbooks, stageOf(watch, archivesShare, 1)))];
}

/** Reads files that had questions again, with one set of answers, and gives their results in the same order. */
export function readAgain(
  results: readonly SheetResult[],
  choices: SheetChoices,
  watch: Watch,
): Promise<LogbookResult[]> {
  const encoder = new TextEncoder();
  const files = results.map(({ name, sheet }) => ({ name, bytes: encoder.encode(sheet.text) }));
  return readLogbooks(files, { ...watch, choicesFor: () => choices });
}

/** Its one question is the order of its dates: Shearwater Cloud writes a file like this for each dive. */
export function asksOnlyDateOrder(result: FileResult): result is SheetResult {
  return result.status === 'question' && result.sheet.mapping.columns.length === 0;
}
