import { isDeepStrictEqual } from 'node:util';

/** What an import did with the records of one kind. */
export interface Tally {
  added: number;
  updated: number;
  unchanged: number;
  /** Records about something that is not in the directory. */
  unmatched: number;
}

export const emptyTally = (): Tally => ({ added: 0, updated: 0, unchanged: 0, unmatched: 0 });

export function outcomeOf<Row>(before: Row | undefined, after: Row): keyof Tally {
  if (before === undefined) return 'added';
  return isDeepStrictEqual(before, after) ? 'unchanged' : 'updated';
}
