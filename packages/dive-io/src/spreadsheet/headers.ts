import { searchWords } from '@scuba-social/core/common';
import { MAX_TANKS } from '@scuba-social/core/logbook';
import { findUnit, isUnitWord } from './units.ts';
import { type Meaning, VOCABULARY } from './vocabulary.ts';

export interface HeaderReading {
  meaning: Meaning;
  /** Lower wins where two columns mean the same. */
  rank: number;
  /** The index of the tank that the header names. */
  tank: number;
  unitWords: string[];
}

const MAX_HEADER_LENGTH = 80;

const ABBREVIATIONS: [RegExp, string][] = [
  [/^(maxim(um|al[ea]?|[ao])|maxi|massima|maks(ymalna)?|grosste)$/, 'max'],
  [/^maximal(?=tiefe)/, 'max'],
  [/^(minim(um|al[ea]?|[ao]))$/, 'min'],
  [/^(average|mean|ave|av|moy(enne)?|media|promedio|mittlere|durchschn(ittliche|itt)?|gem(iddelde)?|srednia)$/, 'avg'],
  [/^durchschnitts/, 'avg'],
  [/temperat[a-z]*$/, 'temp'],
  [/^(number|num|nr|n|nummer|numero)$/, 'no'],
  [/^(cylinder|cyl|bottle)/, 'tank'],
  [/^(starting|beginning)$/, 'start'],
  [/^ending$/, 'end'],
  [/^press$/, 'pressure'],
];
const FILLERS = new Set(['of', 'the', 'de', 'du', 'd', 'la', 'del', 'dell', 'di', 'da', 'do', 'der', 'des', 'en']);
/** Words that a name can gain without changing its meaning. */
const NOISE = new Set([
  'dive',
  'diving',
  'plongee',
  'inmersion',
  'immersione',
  'my',
  'local',
  'used',
  'reached',
  'in',
  'percent',
  'percentage',
]);

function wordsOf(text: string): string[] {
  const spaced = text
    .replace(/#/g, ' no ')
    .replace(/\bT[°º]/g, ' temp ')
    .replace(/Ø/g, ' avg ')
    .replace(/\bl['’]/gi, ' ')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/(\p{L}{3})(\d)/gu, '$1 $2');
  return searchWords(spaced)
    .filter((word) => !FILLERS.has(word))
    .map((word) => ABBREVIATIONS.reduce((short, [pattern, to]) => short.replace(pattern, to), word));
}

const keysOf = (words: string[]): string[] => [words.join(''), [...words].sort().join(' ')];

type Entry = Pick<HeaderReading, 'meaning' | 'rank'>;

function indexVocabulary(): Map<string, Entry> {
  const index = new Map<string, Entry>();
  for (const [meaning, names] of Object.entries(VOCABULARY) as [Meaning, string][]) {
    for (const name of names.split(',')) {
      const entry = { meaning, rank: index.size };
      for (const key of keysOf(wordsOf(name))) if (!index.has(key)) index.set(key, entry);
    }
  }
  return index;
}

const INDEX = indexVocabulary();

function lookUp(words: string[]): Entry | undefined {
  return [...keysOf(words), ...keysOf(words.filter((word) => !NOISE.has(word)))]
    .map((key) => INDEX.get(key))
    .find((entry) => entry !== undefined);
}

const BRACKETED = /[([{][^)\]}]*[)\]}]/g;

/** What a column name such as `startpressure (2) [bar]` or `Max. Tiefe in m` says. */
export function readHeader(header: string): HeaderReading | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const text = header.normalize('NFKC').replace(/\b(h?h|m?m):(mm|ss)\b/i, '$1$2');
  const all = wordsOf(text);
  const tankNumber = all.map(Number).find((value) => value >= 1 && value <= MAX_TANKS) ?? 1;
  const named = (words: string[]): string[] => words.filter((word) => !/^\d+$/.test(word));
  const unitless = (words: string[]): string[] => words.filter((word) => !isUnitWord(word));
  const inside = named(all);
  const outside = named(wordsOf(text.replace(BRACKETED, ' ')));
  // "PSI in" and "Start (bar)" are pressures, though their words alone are not.
  const asPressure = inside.map((word) => (word.length > 1 && findUnit(word, 'pressure') ? 'pressure' : word));
  // "Dive site / Location" offers two names for one thing.
  const firstName = unitless(named(wordsOf(text.split('/')[0] ?? '')));
  const attempts = [asPressure, inside, unitless(inside), outside, unitless(outside), firstName];
  const entry = attempts.map(lookUp).find((found) => found !== undefined);
  if (!entry) return undefined;
  const bracketed = wordsOf(text.match(BRACKETED)?.join(' ') ?? '');
  return { ...entry, tank: tankNumber - 1, unitWords: [...bracketed, ...all].filter(isUnitWord) };
}
