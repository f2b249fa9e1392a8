import { NEEDS_TEXT_MARK } from '@scuba-social/core/common';
import type { ImportedDive, Tank } from '@scuba-social/core/logbook';
import Papa from 'papaparse';
import { writeNames, writeSightings } from './lists.ts';
import { writeProfile } from './profile-cell.ts';

type Cell = string | number | null | undefined;

const pad = (value: number): string => String(value).padStart(2, '0');

function formatOffset(offsetMin: number): string {
  const size = Math.abs(offsetMin);
  return `UTC${offsetMin < 0 ? '-' : '+'}${pad(Math.floor(size / 60))}:${pad(size % 60)}`;
}

const DIVE_COLUMNS: Record<string, (dive: ImportedDive) => Cell> = {
  'Dive number': (dive) => dive.number,
  Date: (dive) => dive.startAt.slice(0, 10),
  'Time in': (dive) => (dive.timeKnown ? dive.startAt.slice(11) : null),
  'UTC offset': (dive) => (dive.utcOffsetMin === null ? null : formatOffset(dive.utcOffsetMin)),
  Site: (dive) => dive.siteName,
  'Duration [s]': (dive) => dive.durationS,
  'Max depth [m]': (dive) => dive.maxDepthM,
  'Average depth [m]': (dive) => dive.avgDepthM,
  'Water temperature [C]': (dive) => dive.waterTempC,
  'Visibility [m]': (dive) => dive.visibilityM,
  'Weights [kg]': (dive) => dive.weightsKg,
  Latitude: (dive) => dive.position?.lat,
  Longitude: (dive) => dive.position?.lng,
  Buddies: (dive) => writeNames(dive.buddies),
  'Marine life': (dive) => writeSightings(dive.sightings),
  Trip: (dive) => dive.trip,
  Tags: (dive) => writeNames(dive.tags),
  Favourite: (dive) => (dive.favourite ? 'yes' : null),
  Notes: (dive) => dive.notes,
  Computer: (dive) => dive.computerModel,
  'Computer serial': (dive) => dive.computerSerial,
};

const TANK_COLUMNS: Record<string, keyof Tank> = {
  name: 'name',
  'size [l]': 'volumeL',
  'start pressure [bar]': 'startBar',
  'end pressure [bar]': 'endBar',
  'O2 [%]': 'o2Pct',
  'He [%]': 'hePct',
};

export function isOwnExport(headers: string[]): boolean {
  return Object.keys(DIVE_COLUMNS).every((header) => headers.includes(header));
}

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

const line = (cells: Cell[]): string => `${Papa.unparse([cells], { escapeFormulae: NEEDS_TEXT_MARK })}\r\n`;

/**
 * One row for each dive, in metric units. Text that a spreadsheet program would run as a formula starts with an
 * apostrophe, which our import takes off again. The byte-order mark tells Excel that the file is UTF-8.
 *
 * The header depends on the longest profile, so an empty chunk for each dive comes first, as a place to pause.
 */
export function* csvChunks(dives: readonly ImportedDive[]): Generator<string, void, void> {
  const profiles: string[][] = [];
  for (const dive of dives) {
    profiles.push(writeProfile(dive.samples));
    yield '';
  }
  const tanks = upTo(dives.reduce((most, dive) => Math.max(most, dive.tanks.length), 1));
  const profileCells = upTo(profiles.reduce((most, cells) => Math.max(most, cells.length), 0));
  yield `\ufeff${line([
    ...Object.keys(DIVE_COLUMNS),
    ...tanks.flatMap((tank) => Object.keys(TANK_COLUMNS).map((name) => `Tank ${tank + 1} ${name}`)),
    ...profileCells.map((cell) => `Profile ${cell + 1}`),
  ])}`;
  for (const [index, dive] of dives.entries()) {
    yield line([
      ...Object.values(DIVE_COLUMNS).map((cellOf) => cellOf(dive)),
      ...tanks.flatMap((tank) => Object.values(TANK_COLUMNS).map((key) => dive.tanks[tank]?.[key])),
      ...profileCells.map((cell) => profiles[index]?.[cell]),
    ]);
  }
}

export function writeCsv(dives: readonly ImportedDive[]): string {
  return [...csvChunks(dives)].join('');
}
