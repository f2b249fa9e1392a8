import { foldText, type Position, shiftWallClock } from '@scuba-social/core/common';
import { type Dive, recordedPosition } from '@scuba-social/core/logbook';

export const DAY_S = 86_400;

export type DiveSite = Pick<Dive, 'siteId' | 'siteName' | 'position'>;
export type BulkEdit = (dive: Dive) => Dive;

/** A dive that has only a date moves by the whole days of the shift. */
export function shiftBy(seconds: number): BulkEdit {
  return (dive) => ({
    ...dive,
    startAt: shiftWallClock(dive.startAt, dive.timeKnown ? seconds : Math.trunc(seconds / DAY_S) * DAY_S),
  });
}

export function setSite(site: DiveSite, findSite: (id: string) => Position | undefined): BulkEdit {
  return (dive) => {
    const recorded = recordedPosition(dive.position, dive.siteId === null ? undefined : findSite(dive.siteId));
    return { ...dive, ...site, position: recorded ?? site.position };
  };
}

export function changeTags(add: readonly string[], remove: readonly string[]): BulkEdit {
  return (dive) => {
    const kept = dive.tags.filter((tag) => !remove.includes(tag));
    const known = new Set(kept.map(foldText));
    return { ...dive, tags: [...kept, ...add.filter((tag) => !known.has(foldText(tag)))] };
  };
}
