import type { Position } from '../common/index.ts';
import type { Dive, Tank } from './dive.ts';

const METRES_PER_BAR = 10;
export const AIR_O2_PCT = 21;

export function durationMin(durationS: number): number {
  return Math.round(durationS / 60);
}

/** The stated average, else that of the samples. It is never estimated from the maximum. */
export function averageDepthM(dive: Pick<Dive, 'avgDepthM' | 'profile'>): number | null {
  return dive.avgDepthM ?? dive.profile?.avgDepthM ?? null;
}

/** Surface air consumption in litres a minute over all tanks, or null where a figure that it needs is unknown. */
export function sacLitresPerMin(dive: Pick<Dive, 'tanks' | 'durationS' | 'avgDepthM' | 'profile'>): number | null {
  let litres = 0;
  for (const { volumeL, startBar, endBar } of dive.tanks) {
    if (startBar === null || endBar === null || startBar === endBar) continue;
    // Leaving out a tank that was breathed from would flatter the rate.
    if (volumeL === null) return null;
    litres += (startBar - endBar) * volumeL;
  }
  const depthM = averageDepthM(dive);
  if (litres <= 0 || depthM === null || !dive.durationS) return null;
  return litres / (dive.durationS / 60) / (depthM / METRES_PER_BAR + 1);
}

/** "Air", "Nitrox 32", "Trimix 18/45" or "Oxygen"; null for an unknown gas. */
export function gasName({ o2Pct, hePct }: Pick<Tank, 'o2Pct' | 'hePct'>): string | null {
  if (o2Pct === null) return null;
  const [o2, he] = [Math.round(o2Pct), Math.round(hePct ?? 0)];
  if (he > 0) return `Trimix ${o2}/${he}`;
  if (o2 === AIR_O2_PCT) return 'Air';
  return o2 === 100 ? 'Oxygen' : `Nitrox ${o2}`;
}

/** The distinct gases of a dive, in the order of its tanks. */
export function diveGas(dive: Pick<Dive, 'tanks'>): string {
  return [...new Set(dive.tanks.flatMap((tank) => gasName(tank) ?? []))].join(', ');
}

export const TANK_PRESETS = [
  { name: 'AL80', volumeL: 11.1 },
  { name: 'AL63', volumeL: 9 },
  { name: 'AL100', volumeL: 13.2 },
  { name: 'AL40', volumeL: 5.7 },
  { name: 'HP100', volumeL: 12.9 },
  { name: 'HP120', volumeL: 15.3 },
  { name: 'Steel 10 L', volumeL: 10 },
  { name: 'Steel 12 L', volumeL: 12 },
  { name: 'Steel 15 L', volumeL: 15 },
  { name: 'Twin 12 L', volumeL: 24 },
] as const;

/** The position that a computer recorded, which outlives a change of site. One that came from the dive's site does not. */
export function recordedPosition(position: Position | null, linkedSite: Position | undefined): Position | null {
  return linkedSite && linkedSite.lat === position?.lat && linkedSite.lng === position.lng ? null : position;
}
