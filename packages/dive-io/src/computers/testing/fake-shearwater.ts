import { makeShearwaterDevice } from '../simulator/shearwater-device.ts';
import { encodeShearwaterDive } from '../simulator/shearwater-dive.ts';
import type { FakeComputer } from './fake-computer.ts';

export const PERDIX_AI = { advertisedName: 'Perdix', modelCode: 6, serial: 'C0DB00A1' };

export const fakeShearwater: FakeComputer = {
  model: 'Shearwater Perdix AI',
  intervalS: 10,
  hasChecksums: false,
  load(plans) {
    const raws = plans.map((plan) => encodeShearwaterDive(plan, PERDIX_AI));
    return { raws, device: makeShearwaterDevice(PERDIX_AI, raws) };
  },
};
