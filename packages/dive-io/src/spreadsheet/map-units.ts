import type { Units } from '@scuba-social/core/units';
import { median } from './cells.ts';
import { FIELDS, type Field } from './fields.ts';
import type { Column, SheetChoices, SheetQuestion } from './mapping.ts';
import { parseMeasure, splitPair } from './measures.ts';
import { COLON_DURATION } from './times.ts';
import { findUnit, type Quantity, UNITS, type Unit } from './units.ts';

/** Typical values beyond which only one unit makes sense. */
const MAX_BAR = 350;
const MAX_WATER_C = 40;
const MIN_WATER_F = 32;
const MAX_TANK_L = 36;
const MAX_MINUTES = 600;
const MAX_HOURS = 3;
const MAX_DAYS = 0.2;
/** A log whose typical dive is deeper than this in metres is rare, and one that is shallower in feet is too. */
const USUAL_DEPTH = 35;
const MAX_USUAL_DEPTH_M = 60;

const IMPERIAL: Unit[] = ['ft', 'f', 'psi', 'lb', 'cuft'];

function quantityOf(column: Column): Quantity | undefined {
  return column.field ? FIELDS[column.field].quantity : undefined;
}

interface Figures {
  /** The numbers of the cells that name no unit. */
  bare: number[];
  /** The unit that the header names, else the one that most cells do. */
  stated: Unit | undefined;
}

function figuresOf(column: Column, quantity: Quantity): Figures {
  const bare: number[] = [];
  const counts = new Map<Unit, number>();
  for (const value of column.values) {
    const measure = parseMeasure(splitPair(value)?.[0] ?? value, quantity);
    if (measure?.unit) counts.set(measure.unit, (counts.get(measure.unit) ?? 0) + 1);
    else if (measure?.value) bare.push(measure.value);
  }
  const inHeader = column.unitWords.map((word) => findUnit(word, quantity)).find((unit) => unit !== undefined);
  return { bare, stated: inHeader ?? [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] };
}

function durationUnit(column: Column, bare: number[]): Unit {
  const leading = column.values.flatMap((value) => COLON_DURATION.exec(value)?.[1] ?? []).map(Number);
  if (leading.length > bare.length) return leading.every((figure) => figure <= MAX_HOURS) ? 'h' : 'min';
  const typical = median(bare) ?? 1;
  if (typical < MAX_DAYS) return 'day';
  return typical > MAX_MINUTES ? 's' : 'min';
}

/** The unit that the size of the numbers proves. */
function evidentUnit(column: Column, quantity: Quantity, bare: number[]): Unit | undefined {
  if (quantity === 'duration') return durationUnit(column, bare);
  const typical = median(bare);
  if (typical === undefined) return undefined;
  if (quantity === 'pressure' && typical > MAX_BAR) return 'psi';
  if (quantity === 'pressure' && column.field !== 'endPressure') return 'bar';
  if (quantity === 'temperature' && typical > MAX_WATER_C) return 'f';
  if (quantity === 'temperature' && typical < MIN_WATER_F) return 'c';
  if (quantity === 'volume') return typical > MAX_TANK_L ? 'cuft' : 'l';
  return undefined;
}

/** Metres or feet, from the depths and the sheet's other units. Undefined where it could well be either. */
function depthSystem(depths: number[], others: Unit[]): Units | undefined {
  const typical = median(depths) ?? 0;
  const imperial = others.filter((unit) => IMPERIAL.includes(unit));
  // Many who dive in metres read their gauge in psi and rent an 80 cubic foot tank.
  if (imperial.length > 0 && imperial.length === others.length) return typical > USUAL_DEPTH ? 'imperial' : undefined;
  if (imperial.length === 0 && others.length > 0) return typical <= MAX_USUAL_DEPTH_M ? 'metric' : undefined;
  const isUsual =
    typical <= USUAL_DEPTH && depths.filter((depth) => depth > MAX_USUAL_DEPTH_M).length <= depths.length / 10;
  return isUsual ? 'metric' : undefined;
}

const IN_SYSTEM: Record<Units, Record<Quantity, Unit>> = {
  metric: { length: 'm', temperature: 'c', pressure: 'bar', weight: 'kg', volume: 'l', duration: 'min' },
  imperial: { length: 'ft', temperature: 'f', pressure: 'psi', weight: 'lb', volume: 'cuft', duration: 'min' },
};

/** Gives each measured column its unit, and says what had to be inferred or cannot be. */
export function mapUnits(columns: Column[], choices: SheetChoices): { warnings: string[]; questions: SheetQuestion[] } {
  const measured = columns.flatMap((column, index) => {
    const quantity = quantityOf(column);
    if (!quantity) return [];
    const { bare, stated } = figuresOf(column, quantity);
    const choice = choices.columns?.[index]?.unit;
    const chosen = choice && UNITS[choice].quantity === quantity ? choice : undefined;
    column.unit = chosen ?? stated ?? evidentUnit(column, quantity, bare) ?? null;
    return [{ column, quantity, bare }];
  });
  const known = measured.filter(({ column, quantity }) => column.unit && quantity !== 'duration');
  const unitOfField = (...fields: Field[]): Unit | undefined =>
    known.find(({ column }) => column.field && fields.includes(column.field))?.column.unit ?? undefined;

  const warnings: string[] = [];
  const depth = measured.find(({ column }) => column.field === 'maxDepth');
  const length = unitOfField('maxDepth') ?? unitOfField('avgDepth', 'visibility');
  let system = choices.units ?? (length && (length === 'ft' ? 'imperial' : 'metric'));
  if (!system) {
    system = depthSystem(
      depth?.bare ?? [],
      known.flatMap(({ column }) => column.unit ?? []),
    );
    if (depth && depth.bare.length > 0) {
      const { header, examples } = depth.column;
      if (!system) {
        const message = `Is "${header}" in metres or in feet? It has values such as ${examples.join(', ')} and no unit.`;
        return { warnings, questions: [{ option: 'units', message }] };
      }
      warnings.push(`"${header}" names no unit and was read in ${system === 'metric' ? 'metres' : 'feet'}.`);
    }
  }
  const startUnit = unitOfField('startPressure');
  for (const { column, quantity } of measured) {
    column.unit ??= (quantity === 'pressure' && startUnit) || IN_SYSTEM[system ?? 'metric'][quantity];
  }
  return { warnings, questions: [] };
}
