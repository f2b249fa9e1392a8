import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { LIMITS } from '@scuba-social/core/common';
import type { ImportedDive } from '@scuba-social/core/logbook';
import type { Units } from '@scuba-social/core/units';
import {
  inStartOrder,
  type LogbookFile,
  type LogbookResult,
  type ReadLogbook,
  readLogbooks,
  summariseDives,
  writeUddf,
} from '@scuba-social/dive-io/formats';
import {
  type DateOrder,
  FIELD_NAMES,
  type Field,
  type SheetChoices,
  type SheetQuestion,
  writeCsv,
} from '@scuba-social/dive-io/spreadsheet';

export interface ConvertOptions {
  to: keyof typeof WRITERS;
  dateOrder?: DateOrder;
  units?: Units;
  /** Each as `Header=field`. */
  column?: string[];
  /** The model whose raw dives the files are. */
  computer?: string;
}

function* writeJson(dives: ImportedDive[]): Iterable<string> {
  yield '{"dives":[';
  for (const [index, dive] of summariseDives(dives).entries()) yield `${index > 0 ? ',' : ''}\n${JSON.stringify(dive)}`;
  yield '\n]}\n';
}

const WRITERS = {
  json: writeJson,
  uddf: writeUddf,
  csv: (dives) => [writeCsv(dives)],
} satisfies Record<string, (dives: ImportedDive[]) => Iterable<string>>;

const FLAGS: Record<SheetQuestion['option'], string> = {
  dateOrder: '--date-order dmy|mdy|ymd',
  units: '--units metric|imperial',
  columns: '--column "Header=field"',
};
const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name the files in it, or zip it.',
  EACCES: 'The file may not be read.',
};

function parseColumn(choice: string): [header: string, field: Field | null] {
  const at = choice.lastIndexOf('=');
  const name = choice.slice(at + 1);
  const field = name === 'ignore' ? null : FIELD_NAMES.find((known) => known === name);
  if (at < 0 || field === undefined)
    throw new Error(`--column takes Header=field, where the field is one of: ignore, ${FIELD_NAMES.join(', ')}`);
  return [choice.slice(0, at), field];
}

/** Reads one byte past the limit at most, which is enough for the reader to refuse the file. */
async function load(path: string): Promise<LogbookFile> {
  try {
    return {
      name: path,
      bytes: await buffer(createReadStream(path, { end: LIMITS.importBytes, highWaterMark: 1024 * 1024 })),
    };
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new Error(`${path}: ${FILE_FAULTS[code] ?? message}`, { cause: error });
  }
}

/** A raw dive belongs to no logbook format. */
type ReadFile = Omit<ReadLogbook, 'format' | 'sheet'> & Partial<Pick<ReadLogbook, 'format'>>;
type Refusal = Exclude<LogbookResult, ReadLogbook>;

async function readRawDives(files: LogbookFile[], computer: string): Promise<(ReadFile | Refusal)[]> {
  const { ComputerError, parseRawDive, requireModel } = await import('@scuba-social/dive-io/computers');
  const { model } = requireModel(computer);
  return files.map(({ name, bytes }) => {
    try {
      return {
        status: 'read',
        name,
        dives: [parseRawDive(bytes, { model })],
        unreadable: [],
        warnings: [],
        notKept: [],
      };
    } catch (error) {
      if (!(error instanceof ComputerError)) throw error;
      return { status: 'failed', name, cause: `This cannot be read as a dive of the ${model}. ${error.message}` };
    }
  });
}

function refusalOf(result: Refusal): string {
  if (result.status === 'failed') return result.cause;
  return result.questions.map(({ message, option }) => `${message} Use ${FLAGS[option]}.`).join(' ');
}

function warningsOf({ dives, unreadable, warnings, notKept, format }: ReadFile): string[] {
  return [
    ...warnings,
    ...(dives.length === 0 && format !== 'zip' ? ['The file holds no dives.'] : []),
    ...unreadable.map(({ entry, cause }) => `${entry} was left out. ${cause}`),
    ...dives.flatMap(({ startAt, problems }) => problems.map((problem) => `Dive of ${startAt}: ${problem}`)),
    ...(notKept.length > 0 ? [`Not kept: ${notKept.join('; ')}.`] : []),
  ];
}

const line = (name: string, message: string): string => `${name}: ${message}`.replace(/[\s\p{Cc}]+/gu, ' ');

async function print(chunks: Iterable<string>): Promise<void> {
  try {
    await pipeline(Readable.from(chunks), process.stdout, { end: false });
  } catch (error) {
    // A reader such as `head` has seen enough.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  }
}

/** Prints the dives of all the files as one log. A file that cannot be read makes the exit code 1 and costs no other. */
export async function convert(paths: string[], options: ConvertOptions): Promise<void> {
  const { to, dateOrder, units, column = [], computer } = options;
  const choices: SheetChoices = { dateOrder, units, columnsByName: Object.fromEntries(column.map(parseColumn)) };
  const files = await Promise.all(paths.map(load));
  const results: (ReadFile | Refusal)[] =
    computer === undefined
      ? await readLogbooks(files, { choicesFor: () => choices })
      : await readRawDives(files, computer);
  for (const result of results) {
    if (result.status === 'read') {
      for (const warning of warningsOf(result)) console.error(`warning: ${line(result.name, warning)}`);
    } else {
      console.error(`error: ${line(result.name, refusalOf(result))}`);
      process.exitCode = 1;
    }
  }
  const logbooks = results.filter((result) => result.status === 'read');
  if (logbooks.length > 0) await print(WRITERS[to](inStartOrder(logbooks.flatMap(({ dives }) => dives))));
}
