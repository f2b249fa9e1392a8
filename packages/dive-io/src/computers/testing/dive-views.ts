import type { ImportedDive } from '@scuba-social/core/logbook';
import type { DivePlan } from '../simulator/dive-plan.ts';

export const PLAN: DivePlan = { number: 7, startAt: '2024-02-29T23:45:00', durationS: 60, maxDepthM: 12, o2Pct: 32 };

export const depthsOf = ({ samples }: ImportedDive): number[][] => samples.map(({ tSec, depthM }) => [tSec, depthM]);

export const mixesOf = ({ tanks }: ImportedDive): string[] =>
  tanks.map(({ name, o2Pct, hePct }) => [name, o2Pct !== null && `${o2Pct}/${hePct}`].filter(Boolean).join(' '));
