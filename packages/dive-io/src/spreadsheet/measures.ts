import { findUnit, type Quantity, UNITS, type Unit } from './units.ts';

export interface Measure {
  value: number;
  /** The unit written beside the number. */
  unit: Unit | undefined;
}

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/;
const GROUPED = /^(\d{1,3})([.,' ])(\d{3})(?:(?!\2)[.,](\d+))?$/;

/**
 * Reads a number with a point or a comma for decimals. `3,000` and `3.000` could be three or three thousand, which the
 * quantity settles: no dive is 18,500 m deep, and no tank is filled to 3 psi.
 */
export function parseNumber(text: string, runsToThousands = false): number | undefined {
  const [, head = '', mark = '', group, fraction] = GROUPED.exec(text) ?? [];
  const isGrouped = fraction !== undefined || /[' ]/.test(mark) || (runsToThousands && /^[1-9]$/.test(head));
  if (group !== undefined && isGrouped) return Number(`${head}${group}.${fraction ?? 0}`);
  const value = DECIMAL.test(text) ? Number(text.replace(',', '.')) : Number.NaN;
  return Number.isFinite(value) ? value : undefined;
}

const APPROXIMATELY = /^(~|≈|ca\.?|approx\.?|about|env\.?) ?/;
/** A number and its unit, then perhaps the same in other units: `8.0 m / 26 ft`, `25.5 m (84 ft)`. */
const MEASURE =
  /^([+-]?[\d.,](?:[\d.,]|[' ](?=\d{3}))*(?:e[+-]?\d+)?) ?°? ?([a-z]+3?(?:\.? ?ft)?|['’′])?[°.+]? ?([/(@].*)?$/;

export function parseMeasure(plain: string, quantity: Quantity, columnUnit?: Unit | null): Measure | undefined {
  const [, digits, word, rest] = MEASURE.exec(plain.replace(APPROXIMATELY, '')) ?? [];
  if (digits === undefined || (word === undefined && rest !== undefined)) return undefined;
  const unit = word === undefined ? undefined : findUnit(word.replace(/[. ]/g, ''), quantity);
  if (word !== undefined && !unit) return undefined;
  const applied = unit ?? columnUnit;
  const value = parseNumber(digits, applied === 'psi' || applied === 's' || (!applied && quantity === 'pressure'));
  return value === undefined ? undefined : { value, unit };
}

/** A cell's value in metric units. Its own unit counts before its column's. */
export function parseMetric(plain: string, columnUnit: Unit): number | undefined {
  const measure = parseMeasure(plain, UNITS[columnUnit].quantity, columnUnit);
  return measure && UNITS[measure.unit ?? columnUnit].toMetric(measure.value);
}

/** The two ends of `200 - 50 bar`, `200/50` or `24-26`, each with the unit. */
export function splitPair(plain: string): [string, string] | undefined {
  const [, first, firstUnit, second, unit] =
    /^(\d[\d.,]*) ?([a-z°]*) ?(?:->|[-/>→]|to) ?(\d[\d.,]*) ?([a-z°]*)$/.exec(plain) ?? [];
  if (first === undefined || (firstUnit && firstUnit !== unit)) return undefined;
  return [`${first}${unit}`, `${second}${unit}`];
}
