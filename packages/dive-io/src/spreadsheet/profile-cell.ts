import type { Sample } from '@scuba-social/core/logbook';
import { UNITS, type Unit } from './units.ts';

/** Excel breaks the row at a cell of more than 32,767 characters, so a long profile runs on into further columns. */
const MAX_CELL_LENGTH = 32_000;

/** JSON rows of seconds, depth, temperature and, where there are any, the pressures by tank. */
export function writeProfile(samples: Sample[]): string[] {
  const cells: string[] = [];
  let rows = '';
  for (const { tSec, depthM, tempC, pressuresBar } of samples) {
    const row = JSON.stringify(pressuresBar ? [tSec, depthM, tempC, pressuresBar] : [tSec, depthM, tempC]);
    if (rows.length + row.length > MAX_CELL_LENGTH) {
      cells.push(`[${rows}]`);
      rows = '';
    }
    rows += rows === '' ? row : `,${row}`;
  }
  return rows === '' ? cells : [...cells, `[${rows}]`];
}

export interface ProfileUnits {
  depth: Unit;
  temperature: Unit;
  pressure: Unit;
}

function parseRows(cell: string): unknown[] | undefined {
  try {
    const rows: unknown = JSON.parse(cell);
    return Array.isArray(rows) ? rows : undefined;
  } catch {
    return undefined;
  }
}

/** Reads our rows, and Diviac's, which have alarms in the fourth place and one pressure in the fifth. */
export function readProfile(cell: string, units: ProfileUnits): Sample[] | undefined {
  const metric = (value: unknown, unit: Unit): number | null =>
    typeof value === 'number' ? UNITS[unit].toMetric(value) : null;
  return parseRows(cell)?.flatMap((row): Sample[] => {
    const [tSec, depth, temperature, ...rest]: unknown[] = Array.isArray(row) ? row : [];
    const depthM = metric(depth, units.depth);
    if (typeof tSec !== 'number' || depthM === null) return [];
    const sample = { tSec: Math.round(tSec), depthM, tempC: metric(temperature, units.temperature) };
    const readings: unknown = rest.length > 1 ? rest.slice(1) : rest[0];
    const pressuresBar = Array.isArray(readings) ? readings.map((reading) => metric(reading, units.pressure)) : [];
    return [pressuresBar.some((bar) => bar !== null) ? { ...sample, pressuresBar } : sample];
  });
}
