import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { ImportedDive } from '@scuba-social/core/logbook';
import { makePace, type Watch } from '../pacing/index.ts';
import { type SheetChoices, type SheetMapping, type SheetQuestion, spreadsheetSteps } from '../spreadsheet/index.ts';
import { isFit, readFit } from './fit.ts';
import { Log, type Steps, type UnreadableEntry, unreadable } from './reading/log.ts';
import { type LogbookFormat, recogniseText } from './recognise.ts';
import { decodeText } from './text.ts';
import { isZip, unzipFiles } from './zip.ts';

/** Garmin's account export has zips within its zip. */
const MAX_ZIP_DEPTH = 3;
/** A fixed-width export can leave a NUL after a text. Binary files have many from the start. */
const MAX_STRAY_NULS = 4;
const BINARY_PROBE = 1024;
const MB = 1024 * 1024;

export interface LogbookFile {
  name: string;
  bytes: Uint8Array;
}

/** A file's text, from which it can be read again with other choices. Only a spreadsheet's mapping has columns. */
export interface Sheet {
  text: string;
  mapping: SheetMapping;
}

export interface ReadLogbook {
  status: 'read';
  name: string;
  format: LogbookFormat;
  dives: ImportedDive[];
  unreadable: UnreadableEntry[];
  warnings: string[];
  /** The kinds of data that the file holds and the logbook has no place for. */
  notKept: string[];
  sheet: Sheet | null;
}

/** What became of one file. A file in a zip is named `zip name/path`; the zip itself appears only with something to say. */
export type LogbookResult =
  | ReadLogbook
  | { status: 'question'; name: string; questions: SheetQuestion[]; sheet: Sheet }
  | { status: 'failed'; name: string; cause: string };

export interface ReadOptions extends Watch {
  /** What the diver has settled about a file, by its name in the results. */
  choicesFor?: (name: string) => SheetChoices | undefined;
}

/** The files of one import, which share its limits. */
class Import {
  readonly results: LogbookResult[] = [];
  private bytesLeft: number = LIMITS.importBytes;
  private divesLeft: number = LIMITS.importDives;
  private readonly choicesFor: ReadOptions['choicesFor'];

  constructor(choicesFor: ReadOptions['choicesFor']) {
    this.choicesFor = choicesFor;
  }

  /** Whatever goes wrong becomes the file's result, and costs no other file. */
  *read(file: LogbookFile, zipDepth = 0): Steps {
    const log = new Log(this.divesLeft);
    try {
      if (zipDepth === 0) this.claimBytes(file.bytes.length);
      if (isZip(file.bytes)) yield* this.readZip(file, zipDepth + 1, log);
      else yield* this.readSingle(file, log);
    } catch (error) {
      const cause = error instanceof AppError ? error.message : `The file could not be read (${error}).`;
      this.results.push({ status: 'failed', name: file.name, cause });
    }
  }

  private claimBytes(count: number): void {
    if (count > this.bytesLeft) {
      throw new AppError(
        'too_large',
        `An import can be at most ${LIMITS.importBytes / MB} MB, unpacked. Import it in parts.`,
      );
    }
    this.bytesLeft -= count;
  }

  private *readZip({ name, bytes }: LogbookFile, zipDepth: number, log: Log): Steps {
    if (zipDepth > MAX_ZIP_DEPTH) throw new AppError('too_large', `Zips can be nested at most ${MAX_ZIP_DEPTH} deep.`);
    const resultsBefore = this.results.length;
    // The outermost zip counts only for what it unpacks to.
    if (zipDepth === 1) this.bytesLeft += bytes.length;
    for (const { done, files } of unzipFiles(bytes, (count) => this.claimBytes(count), log)) {
      for (const file of files) {
        for (const _ of this.read({ name: `${name}/${file.name}`, bytes: file.bytes }, zipDepth)) yield done;
      }
      yield done;
    }
    if (this.results.length === resultsBefore) {
      throw unreadable(
        log.warnings.size > 0 ? 'The zip is cut short, damaged or locked.' : 'The zip holds no logbook.',
      );
    }
    if (log.warnings.size > 0 || log.notKept.size > 0) this.keep(name, 'zip', log);
  }

  private *readSingle({ name, bytes }: LogbookFile, log: Log): Steps {
    if (isFit(bytes)) {
      readFit(bytes, log);
      this.keep(name, 'fit', log);
      yield 1;
      return;
    }
    const text = decodeText(bytes);
    if (!/\S/.test(text)) throw unreadable('The file is empty.');
    const choices = this.choicesFor?.(name);
    const recognised = recogniseText(text, { fileName: name, dateOrder: choices?.dateOrder }, log);
    if (recognised) {
      yield* recognised.steps;
      const sheet = { text, mapping: { columns: [], dateOrder: null } };
      if (log.question) this.results.push({ status: 'question', name, questions: [log.question], sheet });
      else this.keep(name, recognised.format, log);
    } else {
      yield* this.readSheet(name, text, choices, log);
    }
    yield 1;
  }

  private *readSheet(name: string, text: string, choices: SheetChoices | undefined, log: Log): Steps {
    if (text.slice(0, BINARY_PROBE).split('\0').length > MAX_STRAY_NULS)
      throw unreadable('This is not a logbook format that can be read. Try exporting as UDDF.');
    const { dives, warnings, notKept, questions, mapping } = yield* spreadsheetSteps(text, choices);
    const sheet = { text, mapping };
    log.requireRoomFor(dives.length);
    this.divesLeft -= dives.length;
    this.results.push(
      questions.length > 0
        ? { status: 'question', name, questions, sheet }
        : { status: 'read', name, format: 'spreadsheet', dives, unreadable: [], warnings, notKept, sheet },
    );
  }

  private keep(name: string, format: LogbookFormat, log: Log): void {
    const { dives } = log;
    if (dives.length === 0 && format !== 'zip') {
      const [first] = log.unreadable;
      if (first) throw unreadable(`No dive could be read. ${first.entry}: ${first.cause}`);
      if (log.warnings.size > 0) throw unreadable('The file is cut short or damaged, and no dive could be read.');
    }
    this.divesLeft -= dives.length;
    this.results.push({
      status: 'read',
      name,
      format,
      dives,
      unreadable: log.unreadable,
      warnings: [...log.warnings],
      notKept: [...log.notKept].sort(),
      sheet: null,
    });
  }
}

/** Reads files of any supported format, recognised by content, and leaves the thread free between slices of the work. */
export async function readLogbooks(
  files: readonly LogbookFile[],
  { choicesFor, signal, onProgress }: ReadOptions = {},
): Promise<LogbookResult[]> {
  const reading = new Import(choicesFor);
  const totalBytes = files.reduce((sum, file) => sum + file.bytes.length, 0);
  let bytesDone = 0;
  const pace = makePace({ signal, onProgress });
  for (const file of files) {
    await pace(bytesDone / totalBytes);
    for (const done of reading.read(file)) await pace((bytesDone + done * file.bytes.length) / totalBytes);
    bytesDone += file.bytes.length;
  }
  onProgress?.(1);
  return reading.results;
}
