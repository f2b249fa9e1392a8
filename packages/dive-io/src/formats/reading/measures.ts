import {
  fahrenheitToCelsius,
  feetToMetres,
  kelvinToCelsius,
  poundsToKg,
  psiToBar,
  roundTo,
} from '@scuba-social/core/units';

export const PASCALS_PER_BAR = 100_000;
export const LITRES_PER_CUBIC_METRE = 1000;
/** Finer than any instrument, and coarse enough to hide the noise of floating-point conversion. */
export const DECIMALS = 6;
const LARGEST_MEASURE = 1e12;

const UNITS = {
  '': { kind: 'number' },
  '%': { kind: 'share' },
  fraction: { kind: 'share', toMetric: (fraction) => fraction * 100 },
  m: { kind: 'length' },
  ft: { kind: 'length', toMetric: feetToMetres },
  C: { kind: 'temperature' },
  F: { kind: 'temperature', toMetric: fahrenheitToCelsius },
  K: { kind: 'temperature', toMetric: kelvinToCelsius },
  bar: { kind: 'pressure' },
  psi: { kind: 'pressure', toMetric: psiToBar },
  Pa: { kind: 'pressure', toMetric: (pascals) => pascals / PASCALS_PER_BAR },
  kg: { kind: 'weight' },
  lb: { kind: 'weight', toMetric: poundsToKg },
  l: { kind: 'volume' },
  m3: { kind: 'volume', toMetric: (cubicMetres) => cubicMetres * LITRES_PER_CUBIC_METRE },
} satisfies Record<string, UnitRule>;

interface UnitRule {
  kind: string;
  toMetric?: (value: number) => number;
}
export type FileUnit = keyof typeof UNITS;

const BY_SPELLING = new Map<string, FileUnit>([
  ...(Object.keys(UNITS) as FileUnit[]).map((unit) => [unit.toLowerCase(), unit] as const),
  ['lbs', 'lb'],
  ['feet', 'ft'],
]);
const NUMBER_AND_UNIT = /^([-+]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[-+]?\d+)?)\s*°?([a-z%]*)$/i;

export function toMetric(value: number, unit: FileUnit): number {
  const rule: UnitRule = UNITS[unit];
  return rule.toMetric ? roundTo(rule.toMetric(value), DECIMALS) : value;
}

function parseSpelledOut(text: string, assumed: FileUnit): number {
  const [, digits, spelling] = NUMBER_AND_UNIT.exec(text.trim()) ?? [];
  const unit = spelling ? BY_SPELLING.get(spelling.toLowerCase()) : assumed;
  if (digits === undefined || unit === undefined || UNITS[unit].kind !== UNITS[assumed].kind) return Number.NaN;
  return toMetric(Number(digits.replace(',', '.')), unit);
}

/** The metric value of `18.3`, `18,3` or `60 ft`, in `assumed` unless it names a unit. Null if blank, NaN if unreadable. */
export function parseMeasure(text: string | null | undefined, assumed: FileUnit): number | null {
  if (!text) return null;
  // Millions of samples come through here, nearly all of them plain enough to skip the pattern.
  const plain = Number(text.endsWith(assumed) ? text.slice(0, text.length - assumed.length) : text);
  if (plain === 0 && text.trim() === '') return null;
  const value = plain ? toMetric(plain, assumed) : parseSpelledOut(text, assumed);
  return Math.abs(value) <= LARGEST_MEASURE ? value : Number.NaN;
}

/** For fields in which words such as "AI is off" or "good" are no fault. */
export function findMeasure(text: string | null | undefined, assumed: FileUnit): number | null {
  const value = parseMeasure(text, assumed);
  return Number.isNaN(value) ? null : value;
}
