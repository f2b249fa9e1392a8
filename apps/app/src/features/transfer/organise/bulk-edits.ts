import { foldText, shiftWallClock } from '@scuba-social/core/common';
import type { Dive } from '@scuba-social/core/logbook';

export const DAY_S = 86_400;

export type SiteChoice = Pick<Dive, 'siteId' | 'siteName' | 'position'>;
export type BulkEdit = (dive: Dive) => Dive;

/** A dive that has only a date moves by the whole days of the shift. */
export function shiftBy(seconds: number): BulkEdit {
  return (dive) => ({
    ...dive,
    startAt: shiftWallClock(dive.startAt, dive.timeKnown ? seconds : Math.trunc(seconds / DAY_S) * DAY_S),
  });
}

/** A site with no position leaves each dive the one that its computer recorded. */
export function setSite({ siteId, siteName, position }: SiteChoice): BulkEdit {
  return (dive) => ({ ...dive, siteId, siteName, position: position ?? (dive.siteId ? null : dive.position) });
}

export function changeTags(add: readonly string[], remove: readonly string[]): BulkEdit {
  return (dive) => {
    const kept = dive.tags.filter((tag) => !remove.includes(tag));
    const known = new Set(kept.map(foldText));
    return { ...dive, tags: [...kept, ...add.filter((tag) => !known.has(foldText(tag)))] };
  };
}
