import { psiToBar, roundTo, tankLitres } from '@scuba-social/core/units';
import { parseMetric, parseNumber } from './measures.ts';
import { type Unit, USUAL_WORKING_PSI } from './units.ts';

export interface Mix {
  o2Pct: number;
  hePct: number | null;
}

const AIR = /^(air|(press|druck)?luft|aire|aria|(pers)?lucht|ar|powietrze)$/;
const OXYGEN = /^(o2|oxygen|sauerstoff|oxygene)$/;
const BLEND =
  /^(?:air|nitrox|trimix|eanx?|nx|tmx|tx)?[ (-]*(\d[\d.,]*) ?%?(?: ?\/ ?(\d[\d.,]*) ?%?)?\)?(?: ?(?:o2|nitrox|eanx?|nx))?$/;

/** `32`, `32%` or the fraction `0.32`. */
export function parsePercent(plain: string): number | undefined {
  const value = parseNumber(plain.replace(/ ?%$/, ''));
  return value !== undefined && value < 1 && !plain.endsWith('%') ? roundTo(value * 100, 2) : value;
}

/** `Air`, `EAN32`, `Nitrox (32)`, `Trimix 18/45` or a percentage. A bare "Nitrox" names no mix. */
export function parseMix(cell: string): Mix | undefined {
  const plain = cell.replace(/\.$/, '');
  if (AIR.test(plain)) return { o2Pct: 21, hePct: null };
  if (OXYGEN.test(plain)) return { o2Pct: 100, hePct: null };
  const [, oxygen = '', helium] = BLEND.exec(plain) ?? [];
  const o2Pct = parsePercent(oxygen);
  return o2Pct ? { o2Pct, hePct: helium === undefined ? null : (parseNumber(helium) ?? null) } : undefined;
}

const WORKING_PSI: Record<string, number> = { hp: 3442, lp: 2640 };
const MATERIAL = /\b(alu(minium|minum)?|steel|stahl|acier|acero|acciaio|staal)\b/;

/** Litres of `12`, `12 l steel`, `2x12`, `80 cu ft` or `AL80`. */
export function parseTankSize(plain: string, unit: Unit): number | undefined {
  const [, kind, capacity] = /^(al|s|hp|lp|alu(?:minium|minum)?)[ -]?(\d{2,3})$/.exec(plain) ?? [];
  // A metric tank of that name would be too large to carry.
  if (kind !== undefined && (Number(capacity) > 18 || unit === 'cuft')) {
    return roundTo(tankLitres(Number(capacity), psiToBar(WORKING_PSI[kind] ?? USUAL_WORKING_PSI)), 1);
  }
  const [, twin, size = ''] = /^(2 ?[x×] ?|d(?=\d)|twin )?(.*)$/.exec(plain.replace(MATERIAL, '').trim()) ?? [];
  const litres = parseMetric(size, unit);
  return litres !== undefined && twin ? litres * 2 : litres;
}
