import type { Dive } from './dive.ts';

type Stamped = Pick<Dive, 'startAt' | 'siteId' | 'siteName' | 'stamp'>;

/** `after` with the stamp of `before`, if that had one and the day and site that the shop vouched for still stand. */
export function carryStamp<Next extends Stamped>(before: Stamped | undefined, after: Next): Next {
  const stands =
    before?.startAt.slice(0, 10) === after.startAt.slice(0, 10) &&
    before.siteId === after.siteId &&
    before.siteName === after.siteName;
  return { ...after, stamp: stands ? before.stamp : null };
}
