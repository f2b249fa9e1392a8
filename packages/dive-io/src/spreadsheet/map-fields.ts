import { foldText } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { median, plainCell } from './cells.ts';
import { looksLikeDate } from './dates.ts';
import { FIELDS, type Field } from './fields.ts';
import { type HeaderReading, readHeader } from './headers.ts';
import type { Column, SheetChoices } from './mapping.ts';
import type { Table } from './table.ts';
import { parseTimeOfDay } from './times.ts';

const EXAMPLES = 3;
const EXAMPLE_LENGTH = 40;
/** A column of clock readings that are typically below this is one of durations. */
const EARLIEST_USUAL_DIVE_S = 4 * 3600;

function most(values: string[], test: (value: string) => boolean): boolean {
  return values.filter(test).length > values.length / 2;
}

function holdsTimesOfDay({ values, unitWords }: Column): boolean {
  if (unitWords.some((word) => !word.startsWith('h'))) return false;
  const times = values.map(parseTimeOfDay).filter((time) => time !== undefined);
  return times.length >= values.length * 0.8 && (median(times) ?? 0) >= EARLIEST_USUAL_DIVE_S;
}

/** The field that the header names, where the values bear it out. */
function fieldOf(column: Column, { meaning }: HeaderReading): Field | null {
  const { values, unitWords, header } = column;
  const isTime = meaning === 'time' || meaning === 'timeOrDuration';
  if (isTime && most(values.slice(0, 20), looksLikeDate)) return 'date';
  // "Time in min" is a duration, whatever its first words say.
  if (meaning === 'time' && unitWords.includes('min')) return 'duration';
  if (meaning === 'timeOrDuration') {
    if (holdsTimesOfDay(column)) return 'time';
    return /^(start|entry|einstieg|beginn|d.but|ini[cz]io)/i.test(header) ? null : 'duration';
  }
  // Subsurface and others rate visibility with stars.
  if (meaning === 'visibility' && unitWords.length === 0 && values.every((value) => /^[0-5]([.,]0+)?$/.test(value)))
    return null;
  if (meaning === 'date' && most(values, (value) => /^\d\d?$/.test(value))) return null;
  if (meaning === 'profile' && !most(values, (value) => value.startsWith('['))) return null;
  // "Water" can be its temperature or "Salt", and "Day" a date or "Monday".
  if (
    (meaning === 'waterTemp' || meaning === 'date') &&
    values.length > 0 &&
    !most(values, (value) => /\d/.test(value))
  )
    return null;
  // Aqua DiveLog's "tank#" counts tanks, and Diving Log's "Tank type" is a code.
  if (
    meaning === 'tankName' &&
    unitWords.length === 0 &&
    /type/i.test(header) &&
    most(values, (value) => /^\d$/.test(value))
  )
    return null;
  return meaning;
}

function chosenFields(headers: string[], choices: SheetChoices): Map<number, Field | null> {
  const chosen = new Map<number, Field | null>();
  for (const [name, field] of Object.entries(choices.columnsByName ?? {})) {
    const index = headers.findIndex((header) => foldText(header) === foldText(name.trim()));
    if (index < 0) throw new AppError('invalid_input', `The sheet has no column named "${name}".`);
    chosen.set(index, field);
  }
  for (const [index, { field }] of Object.entries(choices.columns ?? {})) {
    if (field !== undefined) chosen.set(Number(index), field);
  }
  return chosen;
}

function describeColumn(table: Table, index: number, reading: HeaderReading | undefined): Column {
  const values: string[] = [];
  const examples = new Set<string>();
  for (const { cells } of table.rows) {
    const cell = cells[index] ?? '';
    const value = cell && plainCell(cell);
    if (value === '') continue;
    values.push(value);
    if (examples.size < EXAMPLES) examples.add(cell.replace(/\s+/g, ' ').trim().slice(0, EXAMPLE_LENGTH));
  }
  return {
    header: table.headers[index] ?? '',
    field: null,
    tank: reading?.tank ?? 0,
    unit: null,
    examples: [...examples],
    values,
    unitWords: reading?.unitWords ?? [],
  };
}

/** Gives each column its field: the diver's choices first, then the columns that hold anything, best name first. */
export function mapFields(table: Table, choices: SheetChoices): Column[] {
  const chosen = chosenFields(table.headers, choices);
  const candidates = table.headers.map((header, index) => {
    const reading = readHeader(header);
    const column = describeColumn(table, index, reading);
    const choice = chosen.get(index);
    if (choice !== undefined) return { column, field: choice, rank: -1 };
    const rank = (reading?.rank ?? 0) + (column.values.length === 0 ? 1e6 : 0);
    return { column, field: reading ? fieldOf(column, reading) : null, rank };
  });

  const taken = new Set<string>();
  for (const { column, field } of [...candidates].sort((a, b) => a.rank - b.rank)) {
    if (field === null) continue;
    const place = FIELDS[field].perTank ? `${field} ${column.tank}` : field;
    if (!taken.has(place) || FIELDS[field].repeats) column.field = field;
    taken.add(place);
  }

  const columns = candidates.map(({ column }) => column);
  if (!taken.has('date')) {
    const dated = columns.find(
      ({ field, values }, index) => !field && !chosen.has(index) && most(values.slice(0, 20), looksLikeDate),
    );
    if (dated) dated.field = 'date';
  }
  return columns;
}
