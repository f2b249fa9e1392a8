import { foldText } from '../common/index.ts';
import { displayValue, type Units } from '../units/index.ts';
import type { Dive } from './dive.ts';
import { durationMin, sacLitresPerMin } from './figures.ts';
import { isLogged } from './rules.ts';
import { speciesIdentity, speciesNameOf } from './sightings.ts';

/** The widths that a histogram's bars may have, in the user's depth unit. */
const BAR_WIDTHS: Record<Units, number[]> = { metric: [5, 10, 20, 50], imperial: [20, 40, 100, 200] };
const MAX_BARS = 10;

export interface LifeListEntry {
  name: string;
  scientificName: string | null;
  diveCount: number;
  firstSeenAt: string;
}

export interface LogStatistics {
  diveCount: number;
  bottomTimeMin: number;
  siteCount: number;
  deepest: Dive | null;
  longest: Dive | null;
  /** Twelve counts for each year with a dive, by wall clock. */
  divesPerMonth: Map<number, number[]>;
  /** Bounds are in the user's units; a bar holds depths from `from` up to but not including `to`. */
  depthHistogram: { from: number; to: number; diveCount: number }[];
  sacTrend: { startAt: string; litresPerMin: number }[];
  lifeList: LifeListEntry[];
}

function greatest(dives: Dive[], field: 'maxDepthM' | 'durationS'): Dive | null {
  return dives.reduce<Dive | null>(
    (best, dive) => (!best || (dive[field] ?? 0) > (best[field] ?? 0) ? dive : best),
    null,
  );
}

function countByMonth(dives: Dive[]): LogStatistics['divesPerMonth'] {
  const years = new Map<number, number[]>();
  for (const { startAt } of dives) {
    const [year, month] = [Number(startAt.slice(0, 4)), Number(startAt.slice(5, 7)) - 1];
    const months = years.get(year) ?? Array<number>(12).fill(0);
    months[month] = (months[month] ?? 0) + 1;
    years.set(year, months);
  }
  return years;
}

function depthHistogram(dives: Dive[], units: Units): LogStatistics['depthHistogram'] {
  if (dives.length === 0) return [];
  const depths = dives.map((dive) => displayValue('depth', dive.maxDepthM ?? 0, units));
  const deepest = depths.reduce((a, b) => Math.max(a, b));
  const width = BAR_WIDTHS[units].find((candidate) => deepest < candidate * MAX_BARS) ?? deepest;
  return Array.from({ length: Math.floor(deepest / width) + 1 }, (_, bar) => ({
    from: bar * width,
    to: (bar + 1) * width,
    diveCount: depths.filter((depth) => Math.floor(depth / width) === bar).length,
  }));
}

function lifeList(dives: Dive[]): LifeListEntry[] {
  const entries = new Map<string, LifeListEntry>();
  for (const { sightings, startAt } of dives) {
    for (const [identity, sighting] of new Map(sightings.map((seen) => [speciesIdentity(seen), seen]))) {
      const { scientificName } = sighting;
      const entry = entries.get(identity) ?? {
        name: speciesNameOf(sighting),
        scientificName,
        diveCount: 0,
        firstSeenAt: startAt,
      };
      entry.diveCount += 1;
      entries.set(identity, entry);
    }
  }
  return [...entries.values()].sort((a, b) => b.diveCount - a.diveCount || a.name.localeCompare(b.name));
}

/** `log` runs from the oldest dive to the newest. Drafts and binned dives are left out. */
export function computeStatistics(log: readonly Dive[], units: Units): LogStatistics {
  const dives = log.filter(isLogged);
  return {
    diveCount: dives.length,
    bottomTimeMin: dives.reduce((total, dive) => total + durationMin(dive.durationS ?? 0), 0),
    siteCount: new Set(dives.map((dive) => foldText(dive.siteName)).filter(Boolean)).size,
    deepest: greatest(dives, 'maxDepthM'),
    longest: greatest(dives, 'durationS'),
    divesPerMonth: countByMonth(dives),
    depthHistogram: depthHistogram(dives, units),
    sacTrend: dives.flatMap((dive) => {
      const litresPerMin = sacLitresPerMin(dive);
      return litresPerMin === null ? [] : [{ startAt: dive.startAt, litresPerMin }];
    }),
    lifeList: lifeList(dives),
  };
}
