import type { Sample, Tank } from '@scuba-social/core/logbook';
import { roundTo } from '@scuba-social/core/units';
import type { Random } from '../random.ts';

const INTERVAL_S = 10;
const DESCENT_M_PER_S = 0.25;
const SAFETY_STOP = { depthM: 5, durationS: 180, surfacingS: 60 };

export interface DivePlan {
  maxDepthM: number;
  durationS: number;
  surfaceTempC: number;
  sacLitresPerMin: number;
  tank: Tank & { volumeL: number; startBar: number };
}

/** A recreational dive: down to the deepest point, up the reef in stages, a safety stop and out. */
export function drawSamples(random: Random, plan: DivePlan): Sample[] {
  const { maxDepthM, durationS, tank } = plan;
  const bottomS = maxDepthM / DESCENT_M_PER_S;
  const stopS = durationS - SAFETY_STOP.surfacingS - SAFETY_STOP.durationS;
  const stopM = Math.min(SAFETY_STOP.depthM, maxDepthM / 2);
  const stage = (share: number, depthShare: number): [number, number] => [
    bottomS + (stopS - bottomS) * (share + random.between(-0.05, 0.05)),
    stopM + (maxDepthM - stopM) * depthShare,
  ];
  const stages: [tSec: number, depthM: number][] = [
    [0, 0],
    [bottomS, maxDepthM * 0.9],
    stage(0.12, 1),
    stage(0.3, random.between(0.7, 0.95)),
    stage(0.48, random.between(0.45, 0.7)),
    stage(0.68, random.between(0.35, 0.6)),
    stage(0.86, random.between(0.15, 0.3)),
    [stopS, stopM],
    [stopS + SAFETY_STOP.durationS, stopM],
    [durationS, 0],
  ];
  const [slowS, quickS] = [random.between(35, 70), random.between(11, 19)];

  let bar = tank.startBar;
  return Array.from({ length: durationS / INTERVAL_S + 1 }, (_, index) => {
    const tSec = index * INTERVAL_S;
    const next = stages.findIndex(([atS]) => atS > tSec);
    const [[fromS, fromM], [toS, toM]] = [stages[next - 1] ?? [0, 0], stages[next] ?? [1, 0]];
    const levelM = fromM + ((toM - fromM) * (tSec - fromS)) / (toS - fromS);
    const depthM = levelM * (1 - 0.025 * (1 + Math.sin(tSec / slowS)) - 0.008 * (1 + Math.sin(tSec / quickS)));
    bar -= (plan.sacLitresPerMin * (depthM / 10 + 1) * INTERVAL_S) / 60 / tank.volumeL;
    const tempC = roundTo(plan.surfaceTempC - depthM / 12, 1);
    return { tSec, depthM: roundTo(depthM, 1), tempC, pressuresBar: [Math.round(bar)] };
  });
}
