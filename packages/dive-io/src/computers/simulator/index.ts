import type { GattConnection } from '../transport/index.ts';
import { planDives } from './dive-plan.ts';
import { makeShearwaterDevice } from './shearwater-device.ts';
import { encodeShearwaterDive, type ShearwaterUnit } from './shearwater-dive.ts';
import { connectVirtualDevice } from './virtual-device.ts';

export const SIMULATED_COMPUTER: ShearwaterUnit = { advertisedName: 'Perdix 2', modelCode: 11, serial: '51AD0001' };

const DIVE_COUNT = 5;
/** Slow enough for the progress to be seen. */
const LATENCY_MS = 12;

/** A computer with generated dives, which speaks Shearwater's protocol and so needs no special case in a download. */
export function connectSimulatedComputer(): GattConnection {
  const dives = planDives(DIVE_COUNT).map((plan) => encodeShearwaterDive(plan, SIMULATED_COMPUTER));
  return connectVirtualDevice(makeShearwaterDevice(SIMULATED_COMPUTER, dives), LATENCY_MS);
}
