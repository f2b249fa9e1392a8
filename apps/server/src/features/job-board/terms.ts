import { searchWords } from '@scuba-social/core/common';
import { JOB_CATEGORIES, JOB_TYPES, type JobFilters, type JobInput, listLanguages } from '@scuba-social/core/jobs';
import { shopPlace } from '@scuba-social/core/operators';

// A post is a set of terms, and all of a search's filters are one text query over them. So one index serves every
// filter, and the board and a saved search cannot disagree. A word holds only letters and digits, so it needs no
// escaping and is never mistaken for a marked term.

const EVERY_POST = '#job';
const PLACE_MARK = '@';
/** PostgreSQL refuses a term of 2 kB. */
const MAX_WORD_LENGTH = 40;

const wordsOf = (text = ''): string[] => searchWords(text).map((word) => [...word].slice(0, MAX_WORD_LENGTH).join(''));
const placeWordsOf = (text?: string): string[] => wordsOf(text).map((word) => PLACE_MARK + word);

function facetsOf({ type, category, operatorId }: JobFilters): string[] {
  return [type, category, operatorId].flatMap((value) => (value ? `#${value}` : []));
}

/** A `tsvector`. */
export function termsOf(job: JobInput, shop: { id: string; name: string }): string {
  const { title, description, type, category, languages } = job;
  const place = shopPlace(job);
  const texts = [
    title,
    description,
    shop.name,
    place,
    JOB_TYPES[type],
    JOB_CATEGORIES[category],
    listLanguages(languages),
  ];
  const facets = facetsOf({ type, category, operatorId: shop.id });
  const terms = new Set([EVERY_POST, ...facets, ...placeWordsOf(place), ...wordsOf(texts.join(' '))]);
  return [...terms].map((term) => `'${term}'`).join(' ');
}

/** A `tsquery`. Searches that mean the same give the same text. */
export function queryOf(filters: JobFilters): string {
  const prefixes = [...wordsOf(filters.q), ...placeWordsOf(filters.location)].map((word) => `'${word}':*`);
  const terms = new Set([...facetsOf(filters).map((facet) => `'${facet}'`), ...prefixes]);
  return [...terms].sort().join(' & ') || `'${EVERY_POST}'`;
}
