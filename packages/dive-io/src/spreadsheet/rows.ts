import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import Papa from 'papaparse';

export interface Row {
  /** As a spreadsheet program numbers it. */
  number: number;
  cells: string[];
}

export const SEPARATORS = [',', ';', '\t', '|'] as const;
export type Separator = (typeof SEPARATORS)[number];

/** Room for titles, totals and section names beside the dives. */
const MAX_ROWS = LIMITS.importDives + 1000;
const MAX_COLUMNS = 1000;

/**
 * Brings hand-typed quoting and mixed line ends into the form of RFC 4180: no spaces around a quoted cell, and a cell
 * that merely starts with a quote, which would otherwise swallow the rows after it, quoted properly.
 */
function regularise(text: string, separator: Separator): string {
  const ends = `${separator}\\r\\n`;
  const pattern = new RegExp(
    `(?<=^|[${ends}]) *(?:("[^"]*(?:""[^"]*)*") *(?=[${ends}]|$)|("[^${ends}]*))|\\r\\n?`,
    'g',
  );
  return text.replace(pattern, (_, quoted?: string, stray?: string) => {
    return quoted ?? (stray === undefined ? '\n' : `"${stray.replaceAll('"', '""')}"`);
  });
}

export function withoutEmptyEnd(cells: string[]): string[] {
  let width = cells.length;
  while (width > 0 && cells[width - 1]?.trim() === '') width -= 1;
  return cells.slice(0, width);
}

/** The first `count` rows that hold anything. */
export function firstRows(text: string, separator: Separator, count: number): Row[] {
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(regularise(text, separator), {
    delimiter: separator,
    newline: '\n',
    fastMode: false,
    step: ({ data: cells }, parser) => {
      number += 1;
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) });
      if (rows.length >= count) parser.abort();
    },
  });
  return rows;
}

export function tooManyDives(): AppError {
  return new AppError('too_large', `An import can hold at most ${LIMITS.importDives.toLocaleString('en')} dives.`);
}

export function allRows(text: string, separator: Separator): Row[] {
  const rows = firstRows(text, separator, MAX_ROWS);
  if (rows.length === MAX_ROWS) throw tooManyDives();
  return rows;
}
