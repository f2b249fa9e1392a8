import { shiftWallClock, type WallClock } from '@scuba-social/core/common';
import { roundTo } from '@scuba-social/core/units';

/** A made-up dive, before it is put into any computer's format. */
export interface DivePlan {
  number: number;
  startAt: WallClock;
  durationS: number;
  maxDepthM: number;
  o2Pct: number;
}

export interface PlannedSample {
  tSec: number;
  depthM: number;
  tempC: number;
  bar: number;
}

const FIRST_START = '2025-03-08T09:12:00';
const DEPTHS_M = [18.4, 14.2, 27.6, 16.8, 31.2, 12.5, 22.9];
const MINUTES = [48, 56, 41, 52, 38, 61, 45];
const SAFETY_STOP_M = 5;

/** Two dives a day, oldest first, and the same every time. */
export function planDives(count: number): DivePlan[] {
  return Array.from({ length: count }, (_, index) => ({
    number: index + 1,
    startAt: shiftWallClock(FIRST_START, Math.floor(index / 2) * 86_400 + (index % 2) * 14_400 + (index % 5) * 420),
    durationS: (MINUTES[index % MINUTES.length] ?? 0) * 60,
    maxDepthM: DEPTHS_M[index % DEPTHS_M.length] ?? 0,
    o2Pct: index % 3 === 2 ? 32 : 21,
  }));
}

/** A descent, a spell at depth, a slow climb along the reef, a safety stop. `part` runs from 0 to 1. */
function depthAt({ maxDepthM, number }: DivePlan, part: number): number {
  const bottomEnd = 0.2 + (number % 3) * 0.09;
  const between = (from: number, to: number): number => Math.min(1, Math.max(0, (part - from) / (to - from)));
  const climb = between(bottomEnd, 0.86);
  const terrain = Math.sin(climb * Math.PI) * Math.sin(part * (23 + number * 3)) * maxDepthM * 0.06;
  const levelM = Math.min(maxDepthM, maxDepthM - climb * (maxDepthM - SAFETY_STOP_M) + terrain);
  return levelM * between(0, 0.07) * (1 - between(0.96, 1));
}

/** The first sample is one interval after the start. */
export function planSamples(plan: DivePlan, intervalS: number): PlannedSample[] {
  return Array.from({ length: Math.floor(plan.durationS / intervalS) }, (_, index) => {
    const tSec = (index + 1) * intervalS;
    const part = tSec / plan.durationS;
    const depthM = roundTo(depthAt(plan, part), 1);
    return { tSec, depthM, tempC: Math.round(28 - depthM / 9), bar: Math.round(205 - 145 * part ** 0.85) };
  });
}
