import { searchWords } from '@scuba-social/core/common';
import { unreadable } from '../formats/reading/log.ts';
import { firstRows, type Row, SEPARATORS, withoutEmptyEnd } from '../spreadsheet/rows.ts';
import { findUnit } from '../spreadsheet/units.ts';
import { isGbifHeader, readGbifRows } from './gbif.ts';
import { findSiteColumn, readSiteCells } from './named-fields.ts';
import { type DirectoryReading, MAX_DIRECTORY_RECORDS, requireFewEnough } from './reading.ts';

/** Titles may stand above the header. */
const HEADER_WITHIN_ROWS = 30;
const HEADER_WITHIN_CHARACTERS = 65_536;
const TOTAL = /^((grand |sub)?totals?|sum|average):?$/i;

function isSiteHeader(cells: string[]): boolean {
  const fields = new Set(cells.map((cell) => findSiteColumn(cell)?.field));
  return fields.has('name') && (fields.has('position') || (fields.has('lat') && fields.has('lng')));
}

function readSiteRows(reading: DirectoryReading, header: string[], rows: Row[], source: string): void {
  const unitsRow = rows[0]?.cells.some((cell) => /\d/.test(cell)) ? undefined : rows[0];
  const units = unitsRow?.cells.map((cell) => searchWords(cell).find((word) => findUnit(word, 'length'))) ?? [];
  const columns = header.map((name, index) => findSiteColumn(`${name} ${units[index] ?? ''}`));
  const unused = header.filter((name, index) => name.trim() !== '' && !columns[index]);
  if (unused.length > 0) reading.problems.push(`These columns were not used: ${unused.join(', ')}.`);
  for (const { number, cells } of rows.slice(units.some(Boolean) ? 1 : 0)) {
    if (TOTAL.test(cells[0]?.trim() ?? '')) {
      reading.problems.push(`Row ${number} was left out: it is a total.`);
    } else if (withoutEmptyEnd(cells).length > header.length) {
      reading.problems.push(
        `Row ${number} was left out: it has more cells than the header. Quote any text with a separator in it.`,
      );
    } else {
      reading.addSite(`Row ${number}`, source, null, readSiteCells(columns, cells));
    }
  }
}

/** A table of sites or GBIF's species list, with any of the usual separators. */
export function readDirectoryTable(reading: DirectoryReading, text: string, source: string): void {
  for (const separator of SEPARATORS) {
    const top = firstRows(text.slice(0, HEADER_WITHIN_CHARACTERS), separator, HEADER_WITHIN_ROWS);
    const headerAt = top.findIndex(({ cells }) => isGbifHeader(cells) || isSiteHeader(cells));
    const header = top[headerAt]?.cells;
    if (!header) continue;
    const rows = firstRows(text, separator, headerAt + MAX_DIRECTORY_RECORDS + 2).slice(headerAt + 1);
    requireFewEnough(rows);
    const records = rows.filter(({ cells }) => cells.join() !== header.join());
    if (isGbifHeader(header)) readGbifRows(reading, header, records);
    else readSiteRows(reading, withoutEmptyEnd(header), records, source);
    return;
  }
  throw unreadable(
    "No header was found. Sites need the columns name, latitude and longitude, and GBIF's list has species and speciesKey.",
  );
}
