import { type Position, positionSchema, wallClockFromSeconds } from '@scuba-social/core/common';
import type { ImportedDive, Sample, Tank } from '@scuba-social/core/logbook';
import { parseCoordinate, parseCoordinates } from './coordinates.ts';
import type { SheetDate } from './dates.ts';
import type { Field } from './fields.ts';
import { readExportedNames, readExportedSightings, readNames, readSightings } from './lists.ts';
import { parseMetric, parseNumber, splitPair } from './measures.ts';
import { readProfile } from './profile-cell.ts';
import type { RowReader } from './row-reader.ts';
import { parseMix, parsePercent, parseTankSize } from './tanks.ts';
import { DAY_S, parseDuration, parseTimeOfDay, parseUtcOffset } from './times.ts';
import type { Unit } from './units.ts';

/** A dive is wrong without these, so an unreadable one makes it a draft. Any other goes into the notes. */
export const VITAL_FIELDS: Field[] = ['time', 'maxDepth', 'duration', 'profile'];

const YES = /^(yes|y|true|x|1|ja|oui|si|sim|wahr|vrai|\*|★|✓)$/;

function parseRange(plain: string, unit: Unit): [number, number] | undefined {
  const [start, end] = splitPair(plain)?.map((part) => parseMetric(part, unit)) ?? [];
  return start === undefined || end === undefined ? undefined : [start, end];
}

/** A dive keeps the lowest temperature, so that is what a range gives. */
function parseLowest(plain: string, unit: Unit): number | undefined {
  const range = parseRange(plain, unit);
  return range ? Math.min(...range) : parseMetric(plain, unit);
}

function readTank(cells: RowReader, tank: number): Tank {
  // Other programs write 0 for what they do not know.
  const known = (value: number | null | undefined): number | null =>
    cells.sheet.verbatim ? (value ?? null) : value || null;
  const percent = cells.sheet.verbatim ? parseNumber : parsePercent;
  const pair = cells.value('pressures', parseRange, tank);
  const mix = cells.value('gas', parseMix, tank);
  const oxygen = cells.value('oxygen', (plain) => percent(plain) ?? parseMix(plain)?.o2Pct, tank);
  return {
    name: cells.text('tankName', tank),
    volumeL: known(cells.value('tankSize', parseTankSize, tank)),
    startBar: known(cells.value('startPressure', parseMetric, tank) ?? pair?.[0]),
    endBar: known(cells.value('endPressure', parseMetric, tank) ?? pair?.[1]),
    o2Pct: known(oxygen) ?? mix?.o2Pct ?? null,
    hePct: cells.value('helium', (plain) => percent(plain), tank) ?? mix?.hePct ?? null,
  };
}

function readTanks(cells: RowReader, tankCount: number): Tank[] {
  const tanks = Array.from({ length: tankCount }, (_, index) => readTank(cells, index));
  // An empty tank before a filled one keeps its place, because samples name tanks by index.
  const filled = tanks.map((tank) => Object.values(tank).some((value) => value !== null));
  return tanks.slice(0, filled.lastIndexOf(true) + 1);
}

function readPosition(cells: RowReader): Position | null {
  const within =
    (limit: number) =>
    (plain: string): number | undefined => {
      const degrees = parseCoordinate(plain);
      return degrees !== undefined && Math.abs(degrees) <= limit ? degrees : undefined;
    };
  const [lat, lng] = cells.value('position', parseCoordinates) ?? [
    cells.value('latitude', within(90)),
    cells.value('longitude', within(180)),
  ];
  if (lat === 0 && lng === 0 && !cells.sheet.verbatim) return null;
  return positionSchema.safeParse({ lat, lng }).data ?? null;
}

function readSamples(cells: RowReader): Sample[] {
  const depth = cells.unitOf('maxDepth') ?? 'm';
  const temperature = cells.unitOf('waterTemp') ?? 'c';
  const pressure = cells.unitOf('startPressure') ?? 'bar';
  return cells.texts('profile').flatMap((text) => {
    const samples = readProfile(text, { depth, temperature, pressure });
    if (!samples) cells.unread.push({ field: 'profile', header: 'Profile', text });
    return samples ?? [];
  });
}

/** `12`, `#12` or `12H`. */
function parseDiveNumber(plain: string): number | null {
  const number = parseNumber(/^(?:#|no\.? ?)?(\d[\d.,]*) ?[a-z]?$/.exec(plain)?.[1] ?? '', true);
  return number !== undefined && Number.isInteger(number) && number < 1e6 ? number : null;
}

export function readDive(cells: RowReader, date: SheetDate, tankCount: number): ImportedDive {
  const { verbatim } = cells.sheet;
  const names = (field: Field): string[] => cells.texts(field).flatMap(verbatim ? readExportedNames : readNames);
  const timeS = cells.value('time', parseTimeOfDay) ?? date.timeS;
  const readElapsed = (): number | null => {
    const endS = cells.value('endTime', parseTimeOfDay);
    return timeS === undefined || endS === null ? null : (endS - timeS + DAY_S) % DAY_S;
  };
  const dive: ImportedDive = {
    startAt: wallClockFromSeconds(date.dayS + (timeS ?? 0)),
    timeKnown: timeS !== undefined,
    utcOffsetMin: cells.value('utcOffset', parseUtcOffset) ?? date.utcOffsetMin ?? null,
    durationS: cells.value('duration', parseDuration) ?? readElapsed(),
    maxDepthM: cells.value('maxDepth', parseMetric),
    avgDepthM: cells.value('avgDepth', parseMetric),
    waterTempC: cells.value('waterTemp', parseLowest),
    visibilityM: cells.value('visibility', parseMetric),
    siteName: cells.text('site'),
    position: readPosition(cells),
    tanks: readTanks(cells, tankCount),
    weightsKg: cells.value('weights', parseMetric),
    buddies: names('buddies'),
    sightings: cells.texts('sightings').flatMap(verbatim ? readExportedSightings : readSightings),
    notes: '',
    tags: names('tags'),
    trip: cells.text('trip'),
    favourite: cells.value('favourite', (plain) => YES.test(plain)) ?? false,
    number: cells.value('number', parseDiveNumber),
    computerSerial: cells.text('computerSerial'),
    computerModel: cells.text('computerModel'),
    samples: readSamples(cells),
    problems: [],
  };
  const notes = cells.texts('notes');
  for (const { field, header, text } of cells.unread) {
    if (VITAL_FIELDS.includes(field))
      dive.problems.push(`Row ${cells.row.number}: "${text.slice(0, 40)}" in "${header}" could not be read.`);
    else notes.push(`${header}: ${text}`);
  }
  dive.notes = notes.join('\n');
  return dive;
}
