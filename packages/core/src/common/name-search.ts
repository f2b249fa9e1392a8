import { searchWords } from './text.ts';

const EXACT = 0;
const WHOLE_WORDS = 1;
const PREFIXES = 2;
const INSIDE_WORDS = 3;
const NO_MATCH = 4;

/** A name as ` word word `, so that a word's start and end can be found with `includes`. */
export const wordKey = (name: string): string => ` ${searchWords(name.replace(/['’]/g, '')).join(' ')} `;

function rankName(name: string, query: string, words: string[]): number {
  if (!words.every((word) => name.includes(word))) return NO_MATCH;
  if (name === query) return EXACT;
  if (words.every((word) => name.includes(` ${word} `))) return WHOLE_WORDS;
  return words.every((word) => name.includes(` ${word}`)) ? PREFIXES : INSIDE_WORDS;
}

export type NameSearch<Item> = (list: readonly Item[], text: string, limit?: number) => Item[];

/**
 * Makes a search over the names of a list's items that ignores case and accents. The best matches come first, and the
 * list's own order breaks ties. Folded names are kept for as long as the list is, so do not change a list in place.
 */
export function nameSearch<Item>(namesOf: (item: Item) => string[]): NameSearch<Item> {
  const indexes = new WeakMap<readonly Item[], { item: Item; names: string[] }[]>();
  return (list, text, limit = Number.POSITIVE_INFINITY) => {
    const query = wordKey(text);
    const words = query.split(' ').filter(Boolean);
    if (words.length === 0) return [];
    const index = indexes.get(list) ?? list.map((item) => ({ item, names: namesOf(item).map(wordKey) }));
    indexes.set(list, index);
    return index
      .map(({ item, names }) => ({ item, rank: Math.min(...names.map((name) => rankName(name, query, words))) }))
      .filter(({ rank }) => rank < NO_MATCH)
      .sort((a, b) => a.rank - b.rank)
      .slice(0, limit)
      .map(({ item }) => item);
  };
}
