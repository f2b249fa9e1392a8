import { AppError } from '@scuba-social/core/errors';
import { plainCell } from './cells.ts';
import { looksLikeDate } from './dates.ts';
import { readHeader } from './headers.ts';
import { allRows, firstRows, type Row, SEPARATORS, type Separator, withoutEmptyEnd } from './rows.ts';

export interface TableRow extends Row {
  /** Why the cells may not stand under their headers. */
  fault?: string;
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

const SNIFFED_CHARACTERS = 65_536;
const SNIFFED_ROWS = 30;
/** One known name can be a line of a title block, such as "Date, 5 May". */
const MIN_KNOWN_NAMES = 2;

interface Layout {
  separator: Separator;
  /** The index of the header among the rows that hold anything; -1 where the sheet has none. */
  headerAt: number;
  score: number;
}

function countKnownNames(cells: string[]): number {
  return new Set(cells.map((cell) => readHeader(cell)?.meaning).filter(Boolean)).size;
}

function layoutWith(start: string, separator: Separator): Layout {
  const rows = firstRows(start, separator, SNIFFED_ROWS).map((row) => row.cells);
  const firstDive = rows.findIndex((cells) => cells.length > 2 && cells.some((cell) => looksLikeDate(plainCell(cell))));
  const counts = rows.map(countKnownNames);
  const best = Math.max(0, ...counts);
  if (best >= MIN_KNOWN_NAMES) return { separator, headerAt: counts.indexOf(best), score: best };
  // With names that we do not know, the header is the row above the first date, and the widest split is the right one.
  const width = rows[firstDive]?.length ?? 0;
  return { separator, headerAt: firstDive - 1, score: width / (width + 1) };
}

function findLayout(text: string): Layout {
  const start = text.slice(0, SNIFFED_CHARACTERS);
  const layout = SEPARATORS.map((separator) => layoutWith(start, separator)).reduce((a, b) =>
    b.score > a.score ? b : a,
  );
  if (layout.score === 0) {
    throw new AppError(
      'invalid_input',
      'This is not a logbook format that we know, nor a table with a date for each dive.',
    );
  }
  return layout;
}

const holdsNoFigures = (row: Row): boolean => !row.cells.some((cell) => /(?<![a-z])\d/i.test(cell));

/** "Depth" merged over "Max" and "Avg", or "Depth" over "m", as one name each. */
function joinHeaderRows(upper: string[], lower: string[], fallback: string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(fallback.length, withoutEmptyEnd(lower).length) }, (_, index) => {
    group = upper[index]?.trim() || group;
    const name = lower[index]?.trim() ?? '';
    const joined = `${group} ${name}`;
    return name !== '' && readHeader(joined) ? joined : (fallback[index] ?? '');
  });
}

/** Mends a row that an unquoted separator in a text has made too long. */
function fitRow(row: Row, headers: string[], separator: Separator): TableRow {
  const filled = withoutEmptyEnd(row.cells);
  if (filled.length <= headers.length) return row;
  // People type a space after a comma in a sentence, and programs write none after a separator.
  const rejoined: string[] = [];
  for (const cell of filled) {
    rejoined.push(/^ \S/.test(cell) && rejoined.length > 0 ? `${rejoined.pop()}${separator}${cell}` : cell);
  }
  if (rejoined.length === headers.length) return { ...row, cells: rejoined };
  const last = headers.length - 1;
  if (readHeader(headers[last] ?? '')?.meaning === 'notes') {
    return { ...row, cells: [...filled.slice(0, last), filled.slice(last).join(separator)] };
  }
  return { ...row, fault: `Row ${row.number} has more cells than the header, so its values may have shifted.` };
}

/** A last row with no line end that is shorter than all the others, or leaves a quote open, was cut. */
function endsMidRow(text: string, rows: Row[], width: number): boolean {
  const last = rows.at(-1);
  if (!last || /[\r\n]\s*$/.test(text.slice(-100))) return false;
  const isShort = last.cells.length < width && rows.every((row) => row === last || row.cells.length >= width);
  return isShort || last.cells.some((cell) => /^"[^"]*$/.test(cell));
}

/** Finds the table in a file: its separator, its header below any titles, and the rows under that. */
export function readTable(text: string): Table {
  const { separator, headerAt } = findLayout(text);
  const all = allRows(text, separator);
  const [above, header, below] = [all[headerAt - 1], all[headerAt], all[headerAt + 1]];
  let headers = withoutEmptyEnd(header?.cells ?? []);
  let rows = all.slice(headerAt + 1);
  if (header && above?.number === header.number - 1 && withoutEmptyEnd(above.cells).length > 1) {
    headers = joinHeaderRows(above.cells, headers, headers);
  }
  if (header && below && holdsNoFigures(below)) {
    headers = joinHeaderRows(headers, below.cells, headers);
    rows = rows.slice(1);
  }
  const headerLine = header?.cells.join();
  rows = rows.filter((row) => row.cells[0] !== header?.cells[0] || row.cells.join() !== headerLine);

  // Where most rows are longer than the header, it is the header that lacks names.
  const widths = rows.map((row) => withoutEmptyEnd(row.cells).length).sort((a, b) => b - a);
  const lastIsNotes = readHeader(headers.at(-1) ?? '')?.meaning === 'notes';
  const lacksNames = rows.length > 2 && (widths[rows.length >> 1] ?? 0) > headers.length && !lastIsNotes;
  const width = lacksNames || !header ? (widths[0] ?? 0) : headers.length;
  headers = Array.from({ length: width }, (_, index) => headers[index]?.trim() || `Column ${index + 1}`);

  const fitted = rows.map((row) => fitRow(row, headers, separator));
  const last = fitted.at(-1);
  if (last && endsMidRow(text, rows, width)) last.fault = `The file ends in the middle of row ${last.number}.`;
  return { headers, rows: fitted };
}
