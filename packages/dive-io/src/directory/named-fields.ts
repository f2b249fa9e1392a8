import { searchWords } from '@scuba-social/core/common';
import { plainCell, textCell } from '../spreadsheet/cells.ts';
import { parseCoordinate, parseCoordinates } from '../spreadsheet/coordinates.ts';
import { readNames } from '../spreadsheet/lists.ts';
import { findUnit, type Unit } from '../spreadsheet/units.ts';
import type { RawSite } from './reading.ts';
import { readCountry, readDepth, readDepthRange, readDifficulty, readEntry, readKinds } from './values.ts';

type ReadField = (cell: string, unit: Unit | undefined) => RawSite;

const optionalText = (cell: string): string | undefined => textCell(cell) || undefined;

/** By a column's name, with no spaces, punctuation or unit. */
const FIELDS = {
  name: [/^((dive)?(site|spot)(name)?|name|title)$/, (cell) => ({ name: textCell(cell) })],
  otherNames: [/^((other|alt|alternative)names?|aliases)$/, (cell) => ({ otherNames: readNames(textCell(cell)) })],
  lat: [/^(decimal)?(lat|latitude|y)$/, (cell) => ({ lat: parseCoordinate(plainCell(cell)) })],
  lng: [/^(decimal)?(lng|lon|long|longitude|x)$/, (cell) => ({ lng: parseCoordinate(plainCell(cell)) })],
  position: [
    /^(gps|position|coordinates|lat(lng|lon|long))$/,
    (cell) => {
      const [lat, lng] = parseCoordinates(plainCell(cell)) ?? [];
      return { lat, lng };
    },
  ],
  country: [/^country(code)?$/, (cell) => ({ country: readCountry(cell) })],
  region: [/^(region|area|state|province)$/, (cell) => ({ region: optionalText(cell) })],
  locality: [/^(locality|town|city)$/, (cell) => ({ locality: optionalText(cell) })],
  depth: [/^(typical)?depth(range)?$/, readDepthRange],
  minDepth: [/^(min(imum)?depth|depthmin)$/, (cell, unit) => ({ minDepthM: readDepth(cell, unit) })],
  maxDepth: [/^(max(imum)?depth|depthmax)$/, (cell, unit) => ({ maxDepthM: readDepth(cell, unit) })],
  difficulty: [/^(difficulty|level)$/, (cell) => ({ difficulty: readDifficulty(cell) })],
  kinds: [/^(kinds?|types?)$/, (cell) => ({ kinds: readKinds(cell) })],
  entry: [/^(entry|access)$/, (cell) => ({ entry: readEntry(cell) })],
  description: [/^(description|notes)$/, (cell) => ({ description: textCell(cell) })],
  safetyNotes: [/^(safety(notes)?|hazards|dangers)$/, (cell) => ({ safetyNotes: textCell(cell) })],
  species: [/^species$/, (cell) => ({ species: readNames(textCell(cell)) })],
} satisfies Record<string, [RegExp, ReadField]>;

export interface SiteColumn {
  field: keyof typeof FIELDS;
  unit: Unit | undefined;
}

/** What a column or property such as `Max depth (ft)` or `maxDepthM` holds. */
export function findSiteColumn(header: string): SiteColumn | undefined {
  const words = searchWords(header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  const unit = words.map((word) => findUnit(word, 'length')).find(Boolean);
  const key = words.filter((word) => !findUnit(word, 'length') && word !== 'in').join('');
  const field = (Object.keys(FIELDS) as SiteColumn['field'][]).find((name) => FIELDS[name][0].test(key));
  return field && { field, unit };
}

/** Where two columns mean the same, the first that holds a value counts. */
export function readSiteCells(columns: (SiteColumn | undefined)[], cells: string[]): RawSite {
  const entries = columns.flatMap((column, index) => {
    const cell = cells[index] ?? '';
    return column && cell.trim() ? Object.entries((FIELDS[column.field][1] as ReadField)(cell, column.unit)) : [];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined).reverse());
}
