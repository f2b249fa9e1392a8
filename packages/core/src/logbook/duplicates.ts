import { foldText, toStorableText, wallClockSeconds } from '../common/index.ts';
import type { Dive, Origin } from './dive.ts';
import { durationMin } from './figures.ts';

export const DUPLICATE_WINDOW_S = 60;
const KEY_SITE_LENGTH = 100;

export type EntryIdentity = Pick<Origin, 'entryKey' | 'startAt' | 'timeKnown' | 'computerSerial'>;
type Entry = Pick<Dive, 'startAt' | 'timeKnown' | 'durationS' | 'maxDepthM' | 'siteName'>;

/** Gives the entries of one file their keys. Entries that look alike are told apart by their order. */
export function entryKeyMaker(): (entry: Entry) => string {
  const seen = new Map<string, number>();
  return ({ startAt, timeKnown, durationS, maxDepthM, siteName }) => {
    const site = timeKnown ? '' : toStorableText(foldText(siteName), KEY_SITE_LENGTH);
    const likeness = [startAt, durationS && durationMin(durationS), maxDepthM?.toFixed(1), site].join('|');
    const occurrence = (seen.get(likeness) ?? 0) + 1;
    seen.set(likeness, occurrence);
    return `${likeness}|${occurrence}`;
  };
}

function isSameEntry(a: EntryIdentity, b: EntryIdentity): boolean {
  if (!a.computerSerial || !b.computerSerial || !a.timeKnown || !b.timeKnown) return a.entryKey === b.entryKey;
  return (
    a.computerSerial.toLowerCase() === b.computerSerial.toLowerCase() &&
    Math.abs(wallClockSeconds(a.startAt) - wallClockSeconds(b.startAt)) <= DUPLICATE_WINDOW_S
  );
}

/** Finds the dive that an entry was already read into, in constant time. */
export class DuplicateIndex {
  readonly #byKey = new Map<string, { entry: EntryIdentity; diveId: string }[]>();

  add(diveId: string, entry: EntryIdentity): void {
    for (const key of this.#keys(entry, [0])) {
      this.#byKey.set(key, [...(this.#byKey.get(key) ?? []), { entry, diveId }]);
    }
  }

  /** `counts` lets the caller pass over dives that were binned since they were added. */
  findDiveId(entry: EntryIdentity, counts: (diveId: string) => boolean = () => true): string | undefined {
    return this.#keys(entry, [0, -1, 1])
      .flatMap((key) => this.#byKey.get(key) ?? [])
      .find((known) => isSameEntry(known.entry, entry) && counts(known.diveId))?.diveId;
  }

  #keys(entry: EntryIdentity, neighbours: number[]): string[] {
    if (!entry.computerSerial || !entry.timeKnown) return [entry.entryKey];
    const window = Math.floor(wallClockSeconds(entry.startAt) / DUPLICATE_WINDOW_S);
    return [entry.entryKey, ...neighbours.map((step) => String(window + step))];
  }
}
