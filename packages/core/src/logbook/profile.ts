import { newId } from '../common/index.ts';
import { roundTo } from '../units/index.ts';
import type { ProfileSummary } from './dive.ts';
import { MAX_DEPTH_M } from './rules.ts';
import type { Sample } from './sample.ts';
import { packSamples } from './sample-packing.ts';

const SPARKLINE_POINTS = 48;
const SPARKLINE_LEVELS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const DEEPEST_LEVEL = SPARKLINE_LEVELS.length - 1;
/** A sensor at the surface may read slightly above it. */
const SHALLOWEST_READING_M = -2;

/** The fastest ascent that training agencies allow. */
export const FAST_ASCENT_M_PER_MIN = 18;
/** Rates are taken over at least this long, so that a swell or a raised arm is no fast ascent. */
const ASCENT_WINDOW_S = 10;

export interface PackedProfile {
  id: string;
  bytes: Uint8Array;
}

export function hasPossibleDepth(sample: Sample): boolean {
  return sample.depthM >= SHALLOWEST_READING_M && sample.depthM <= MAX_DEPTH_M;
}

/** Weighted by time, and without the minutes at the surface that computers record after the dive. */
function meanDepthM(samples: readonly Sample[], durationS: number | null): number | null {
  let metreSeconds = 0;
  let previous: Pick<Sample, 'tSec' | 'depthM'> = { tSec: 0, depthM: 0 };
  for (const sample of samples) {
    if (durationS !== null && previous.tSec >= durationS) break;
    metreSeconds += ((previous.depthM + sample.depthM) / 2) * (sample.tSec - previous.tSec);
    previous = sample;
  }
  return previous.tSec > 0 && metreSeconds > 0 ? roundTo(metreSeconds / previous.tSec, 2) : null;
}

/** The index of the last sample at or before a time, or 0. */
export function sampleIndexAt(samples: readonly Sample[], tSec: number): number {
  let [low, high] = [0, samples.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((samples[middle]?.tSec ?? 0) <= tSec) low = middle;
    else high = middle - 1;
  }
  return low;
}

function depthAt(samples: readonly Sample[], tSec: number): number {
  const index = sampleIndexAt(samples, tSec);
  const [before, after] = [samples[index], samples[index + 1]];
  if (!before || !after || tSec <= before.tSec) return before?.depthM ?? 0;
  return before.depthM + ((after.depthM - before.depthM) * (tSec - before.tSec)) / (after.tSec - before.tSec);
}

/** The shape of a dive in 48 characters: depths at even times, as levels of its greatest depth. */
export function sparklineOf(samples: readonly Sample[]): string {
  const endS = samples.at(-1)?.tSec ?? 0;
  const depths = Array.from({ length: SPARKLINE_POINTS }, (_, point) =>
    Math.max(0, depthAt(samples, (endS * point) / (SPARKLINE_POINTS - 1))),
  );
  const deepestM = Math.max(...depths);
  if (endS <= 0 || deepestM <= 0) return '';
  return depths.map((depthM) => SPARKLINE_LEVELS[Math.round((depthM / deepestM) * DEEPEST_LEVEL)]).join('');
}

/** From 0 at the surface to 1 at the deepest point. */
export function sparklineDepths(sparkline: string): number[] {
  return [...sparkline].map((level) => SPARKLINE_LEVELS.indexOf(level) / DEEPEST_LEVEL);
}

/** Packs every sample, and summarises those with a possible depth. */
export function makeProfile(
  samples: readonly Sample[],
  durationS: number | null,
): { summary: ProfileSummary; packed: PackedProfile } | null {
  if (samples.length === 0) return null;
  const id = newId();
  const possible = samples.filter(hasPossibleDepth);
  const avgDepthM = meanDepthM(possible, durationS);
  return {
    summary: { id, sampleCount: samples.length, avgDepthM, sparkline: sparklineOf(possible) },
    packed: { id, bytes: packSamples(samples) },
  };
}

export interface FastAscent {
  firstIndex: number;
  lastIndex: number;
}

export function findFastAscents(samples: readonly Sample[]): FastAscent[] {
  const ascents: FastAscent[] = [];
  for (const [lastIndex, to] of samples.entries()) {
    const firstIndex = sampleIndexAt(samples, to.tSec - ASCENT_WINDOW_S);
    const from = samples[firstIndex];
    if (!from || to.tSec - from.tSec < ASCENT_WINDOW_S) continue;
    if (((from.depthM - to.depthM) * 60) / (to.tSec - from.tSec) <= FAST_ASCENT_M_PER_MIN) continue;
    const current = ascents.at(-1);
    if (current && current.lastIndex >= firstIndex) current.lastIndex = lastIndex;
    else ascents.push({ firstIndex, lastIndex });
  }
  return ascents;
}
