import { foldText, searchWords } from '@scuba-social/core/common';
import { COUNTRY_NAMES, type Difficulty, SITE_ENTRIES, SITE_KINDS, type SiteKind } from '@scuba-social/core/sites';
import { roundTo } from '@scuba-social/core/units';
import { plainCell } from '../spreadsheet/cells.ts';
import { parseMetric, splitPair } from '../spreadsheet/measures.ts';
import type { Unit } from '../spreadsheet/units.ts';

// Each reader gives undefined for a blank, and for what it cannot make out a value that no site accepts.

/** Metres of `30`, `30 m`, `100 ft`, `>50` or `-40`. */
export function readDepth(text: string, unit: Unit = 'm'): number | undefined {
  const plain = plainCell(text);
  if (plain === '') return undefined;
  return roundTo(Math.abs(parseMetric(plain.replace(/^[<>] ?/, ''), unit) ?? Number.NaN), 2);
}

/** A depth that is not called least or greatest: one value, or a range such as `5-30`. */
export function readDepthRange(
  text: string,
  unit: Unit = 'm',
): { typicalDepthM?: number; minDepthM?: number; maxDepthM?: number } {
  const range = splitPair(plainCell(text).replace(';', '-'));
  if (!range) return { typicalDepthM: readDepth(text, unit) };
  return { minDepthM: readDepth(range[0], unit), maxDepthM: readDepth(range[1], unit) };
}

const DIFFICULTY_WORDS: [Difficulty, RegExp][] = [
  ['hard', /^([345]|hard|difficult|advanced|expert|technical)$/],
  ['moderate', /^(2|moderate|medium|intermediate)$/],
  ['easy', /^(1|easy|beginner|novice)$/],
];

/** Of several grades, the hardest. */
export function readDifficulty(text: string): string | undefined {
  const words = searchWords(plainCell(text));
  return DIFFICULTY_WORDS.find(([, pattern]) => words.some((word) => pattern.test(word)))?.[0] ?? words[0];
}

/** Shore, where both will do. */
export function readEntry(text: string): string | undefined {
  const words = searchWords(plainCell(text)).map((word) => word.replace(/^(beach|steps|ladder|both)$/, 'shore'));
  return SITE_ENTRIES.find((entry) => words.includes(entry)) ?? words[0];
}

export function readKinds(text: string): SiteKind[] {
  const words = searchWords(text).map((word) => word.replace(/^cavern$/, 'cave'));
  return SITE_KINDS.filter((kind) => words.includes(kind));
}

const COUNTRY_CODES = new Map(
  Object.entries(COUNTRY_NAMES).flatMap(([code, name]) => [code, name].map((text) => [foldText(text), code] as const)),
)
  .set('usa', 'US')
  .set('uk', 'GB');

/** From a two-letter code or an English name. */
export function readCountry(text: string): string | undefined {
  // NA is Namibia here, and not a blank.
  return COUNTRY_CODES.get(foldText(text.trim())) ?? (plainCell(text) || undefined);
}
