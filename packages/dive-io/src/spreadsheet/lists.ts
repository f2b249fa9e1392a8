import type { ImportedDive } from '@scuba-social/core/logbook';
import Papa from 'papaparse';

type Sighting = ImportedDive['sightings'][number];

// Our export keeps a list in one cell as a small table of its own, so that any text survives.
const NESTED = { delimiter: ';', newline: '\n' } as const;

const readNested = (cell: string): string[][] => (cell === '' ? [] : Papa.parse<string[]>(cell, NESTED).data);

export const writeNames = (names: string[]): string => Papa.unparse([names], NESTED);
export const readExportedNames = (cell: string): string[] => readNested(cell).flat();

/** Names as people list them. MySSI parts them with runs of tabs. */
export function readNames(cell: string): string[] {
  return cell
    .split(/[,;\n\t|]| [&/+] /)
    .map((name) => name.trim())
    .filter((name) => name !== '');
}

export function writeSightings(sightings: Sighting[]): string {
  return Papa.unparse(
    sightings.map(({ count, commonName, scientificName, speciesKey }) => [
      count,
      commonName,
      scientificName,
      speciesKey,
    ]),
    NESTED,
  );
}

/** `Turtle, 3 x manta ray`. */
export function readSightings(cell: string): Sighting[] {
  return readNames(cell).map((entry) => {
    const [, count = '1', commonName = entry] = /^([1-9]\d{0,3}) ?[x×]? (.+)$/.exec(entry) ?? [];
    return { speciesKey: null, scientificName: null, commonName, count: Number(count) };
  });
}

export function readExportedSightings(cell: string): Sighting[] {
  // Someone may have typed over the cell since.
  if (!/^\d+;/.test(cell)) return readSightings(cell);
  return readNested(cell).map(([count, commonName, scientificName, speciesKey]) => ({
    speciesKey: Number(speciesKey) || null,
    scientificName: scientificName || null,
    commonName: commonName || null,
    count: Number(count) || 1,
  }));
}
