import type { Position } from '../common/index.ts';
import type { Difficulty, Site } from './site.ts';

export interface SiteFilters {
  /** Words that begin words of a site's names, region, town or country. */
  text?: string;
  /** Results are ordered by their distance from here. */
  near?: Position;
  /** Around `near`. */
  radiusKm?: number;
  /** A site matches if some of it lies between these depths. */
  minDepthM?: number;
  maxDepthM?: number;
  difficulties?: readonly Difficulty[];
  /** Canonical names, of which a site needs one. */
  species?: readonly string[];
  /** Sites where one of `species` was seen or recorded, although it is not listed as typical. */
  sightedAt?: ReadonlySet<string>;
  /** Keeps the sites whose depth or difficulty is too little known to judge. */
  includeUnknown?: boolean;
}

export type Verdict = 'yes' | 'no' | 'unknown';

function judgeDepth(site: Site, { minDepthM: from, maxDepthM: to }: SiteFilters): Verdict {
  if (from === undefined && to === undefined) return 'yes';
  const shallowest = site.minDepthM ?? site.typicalDepthM ?? site.maxDepthM;
  const deepest = site.maxDepthM ?? site.typicalDepthM ?? site.minDepthM;
  if (shallowest === null || deepest === null) return 'unknown';
  if (to !== undefined && shallowest > to) return site.minDepthM === null ? 'unknown' : 'no';
  if (from !== undefined && deepest < from) return site.maxDepthM === null ? 'unknown' : 'no';
  return 'yes';
}

function judgeDifficulty({ difficulty }: Site, { difficulties }: SiteFilters): Verdict {
  if (!difficulties?.length) return 'yes';
  if (difficulty === null) return 'unknown';
  return difficulties.includes(difficulty) ? 'yes' : 'no';
}

function hasSpecies(site: Site, { species, sightedAt }: SiteFilters): boolean {
  return !species?.length || sightedAt?.has(site.id) === true || site.species.some((name) => species.includes(name));
}

/** Whether a site has the wanted depth, difficulty and species. */
export function judgeSite(site: Site, filters: SiteFilters): Verdict {
  if (!hasSpecies(site, filters)) return 'no';
  const depth = judgeDepth(site, filters);
  const difficulty = judgeDifficulty(site, filters);
  if (depth === 'no' || difficulty === 'no') return 'no';
  return depth === 'unknown' ? depth : difficulty;
}
