import { findFastAscents, type Sample } from '@scuba-social/core/logbook';
import { type Units, unitOf } from '@scuba-social/core/units';

export const PLOT_MARGIN = { left: 28, right: 4, top: 8, bottom: 22 };
const STEPS = [1, 2, 5, 10, 20, 30, 60, 120, 240, 480];
const MAX_DEPTH_TICKS = 5;
const TIME_TICK_PX = 56;

export interface Tick {
  at: number;
  label: string;
}

/** Where a profile's samples fall in a box of a given size. */
export interface Plot {
  x(tSec: number): number;
  y(depthM: number): number;
  timeAt(x: number): number;
  line: string;
  fastAscentLines: string[];
  depthTicks: Tick[];
  timeTicks: Tick[];
}

function ticksUpTo(max: number, atMost: number): number[] {
  const step = STEPS.find((candidate) => max / candidate <= atMost) ?? max;
  return Array.from({ length: Math.floor(max / step) + 1 }, (_, index) => index * step);
}

/** Of the samples in one column of pixels, only the shallowest and the deepest can show. */
function thin(samples: readonly Sample[], columnOf: (sample: Sample) => number): Sample[] {
  const columns = new Map<number, { shallowest: Sample; deepest: Sample }>();
  for (const sample of samples) {
    const column = columns.get(columnOf(sample)) ?? { shallowest: sample, deepest: sample };
    if (sample.depthM < column.shallowest.depthM) column.shallowest = sample;
    if (sample.depthM > column.deepest.depthM) column.deepest = sample;
    columns.set(columnOf(sample), column);
  }
  return [...columns.values()].flatMap(({ shallowest, deepest }) =>
    [...new Set([shallowest, deepest])].sort((a, b) => a.tSec - b.tSec),
  );
}

export function plotProfile(samples: readonly Sample[], size: { width: number; height: number }, units: Units): Plot {
  const { left, right, top, bottom } = PLOT_MARGIN;
  const [width, height] = [size.width - left - right, size.height - top - bottom];
  const endS = Math.max(samples.at(-1)?.tSec ?? 0, 1);
  const floorM = samples.reduce((deepest, sample) => Math.max(deepest, sample.depthM), 1) * 1.04;
  const x = (tSec: number): number => left + (tSec / endS) * width;
  const y = (depthM: number): number => top + (Math.max(depthM, 0) / floorM) * height;
  const pointsOf = (part: readonly Sample[]): string =>
    thin(part, (sample) => Math.round(x(sample.tSec)))
      .map((sample) => `${x(sample.tSec).toFixed(1)} ${y(sample.depthM).toFixed(1)}`)
      .join('L');
  const depth = unitOf('depth', units);

  return {
    x,
    y,
    timeAt: (px) => ((px - left) / width) * endS,
    line: `M${x(samples[0]?.tSec ?? 0)} ${top}L${pointsOf(samples)}L${x(endS)} ${top}`,
    fastAscentLines: findFastAscents(samples).map(
      ({ firstIndex, lastIndex }) => `M${pointsOf(samples.slice(firstIndex, lastIndex + 1))}`,
    ),
    depthTicks: ticksUpTo(depth.fromMetric(floorM), MAX_DEPTH_TICKS).map((value) => ({
      at: y(depth.toMetric(value)),
      label: String(value),
    })),
    timeTicks: ticksUpTo(endS / 60, width / TIME_TICK_PX)
      .slice(1)
      .map((minutes) => ({ at: x(minutes * 60), label: `${minutes}′` })),
  };
}
