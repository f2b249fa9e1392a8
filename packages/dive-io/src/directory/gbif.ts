import { CREDITS } from '@scuba-social/core/sites';
import { speciesSchema } from '@scuba-social/core/species';
import { textCell } from '../spreadsheet/cells.ts';
import { parseNumber } from '../spreadsheet/measures.ts';
import type { Row } from '../spreadsheet/rows.ts';
import type { DirectoryReading } from './reading.ts';

const columnKey = (header: string): string => header.toLowerCase().replace(/[^a-z]/g, '');

export function isGbifHeader(cells: string[]): boolean {
  const keys = cells.map(columnKey);
  return keys.includes('species') && keys.includes('specieskey');
}

/**
 * GBIF's "species list" download. A row is a name of any rank, accepted or not, and its `species` and `speciesKey` give
 * the accepted species that it belongs to.
 */
export function readGbifRows(reading: DirectoryReading, header: string[], rows: Row[]): void {
  const keys = header.map(columnKey);
  reading.credit(CREDITS.gbif);
  for (const { number, cells } of rows) {
    const cell = (name: string): string => textCell(cells[keys.indexOf(columnKey(name))] ?? '');
    const canonicalName = cell('species');
    const keyOf = (name: string): number | undefined => parseNumber(cell(name).replace(/[.,'\s](?=\d{3})/g, ''));
    const usageKey = keyOf('speciesKey');
    let scientificName = '';
    if (keyOf('taxonKey') === usageKey) scientificName = cell('scientificName');
    else if (keyOf('acceptedTaxonKey') === usageKey) scientificName = cell('acceptedScientificName');
    const { data } = speciesSchema.safeParse({
      usageKey,
      scientificName: scientificName || canonicalName,
      canonicalName,
      rank: 'SPECIES',
      commonName: cell('vernacularName') || null,
      otherNames: [],
    });
    if (data) reading.species.push(data);
    else reading.problems.push(`Row ${number} was left out: it names no species with a key.`);
  }
}
