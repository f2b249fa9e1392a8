import type { Position, WallClock } from '@scuba-social/core/common';
import type { Profile } from './profile.ts';

export type GasUse = 'oc' | 'diluent' | 'oxygen';

export interface Gas {
  o2Pct: number;
  hePct: number;
  use: GasUse;
}

export const makeGas = (o2Pct: number, hePct = 0, use: GasUse = 'oc'): Gas => ({ o2Pct, hePct, use });

export const AIR_O2_PCT = 21;

export function isSameGas(a: Gas, b: Gas): boolean {
  return a.o2Pct === b.o2Pct && a.hePct === b.hePct && a.use === b.use;
}

/** Appends the gas unless the list has it, and returns the one in the list. */
export function listGas(gases: Gas[], gas: Gas): Gas {
  const listed = gases.find((each) => isSameGas(each, gas));
  if (!listed) gases.push(gas);
  return listed ?? gas;
}

/** A cylinder of which the computer knows more than the mix. */
export interface ComputerTank {
  /** What the profile's pressure readings call it. */
  id: number;
  /** One of the dive's gases, where the computer ties the two together. */
  gas?: Gas;
  name?: string;
  volumeL?: number;
  startBar?: number;
  endBar?: number;
}

/** A dive in metric units, with gases and tanks apart, as computers keep them. */
export interface ComputerDive {
  startAt: WallClock;
  utcOffsetMin?: number;
  durationS: number;
  maxDepthM: number;
  avgDepthM?: number;
  minTempC?: number;
  position?: Position;
  number?: number;
  serial?: string;
  gases: Gas[];
  /** One of `gases`. */
  startGas?: Gas;
  tanks: ComputerTank[];
  profile: Profile;
  problems?: string[];
}
