import { PELAGIC_MODELS } from '../families/pelagic/models.ts';
import type { FakeComputer } from './fake-computer.ts';
import { fakeCressi } from './fake-cressi.ts';
import { fakeDivesoft } from './fake-divesoft.ts';
import { fakeMaresMemory, fakeMaresObjects } from './fake-mares.ts';
import { fakeOldOstc, fakeOstc5, fakeOstcSport } from './fake-ostc.ts';
import { fakePelagic } from './fake-pelagic.ts';
import { fakeScubapro } from './fake-scubapro.ts';
import { fakeShearwater } from './fake-shearwater.ts';
import { fakeSuunto } from './fake-suunto.ts';

export { fromHex, toHex } from '../binary/index.ts';
export { planDives } from '../simulator/dive-plan.ts';
export { connectVirtualDevice, type VirtualDevice } from '../simulator/virtual-device.ts';
export * from './download-rig.ts';
export { type FakeComputer, FakeMemory, profileOf } from './fake-computer.ts';
export { makeBlueLinkDevice } from './fake-mares.ts';
export { FAKE_PIN, fakePelagic, makeClassicDevice, makeNewDevice, requirePelagicModel } from './fake-pelagic.ts';

export { fakeShearwater } from './fake-shearwater.ts';

/** One for each protocol. */
export const FAKE_PROTOCOLS: FakeComputer[] = [
  fakeShearwater,
  fakeSuunto,
  fakeOstcSport,
  fakeScubapro,
  fakeMaresObjects('Sirius', 'Sirius'),
  fakeMaresObjects('Genius', 'Mares Genius'),
  fakeMaresMemory('Quad Air'),
  fakePelagic('Aqualung i770R'),
  fakePelagic('Aqualung i330R'),
  fakeCressi(5),
  fakeDivesoft(2),
];

/** Those, and one for each other layout of memory or dive. */
export const FAKE_VARIANTS: FakeComputer[] = [
  ...FAKE_PROTOCOLS,
  fakeOstc5,
  fakeOldOstc,
  fakeMaresObjects('Horizon', 'Mares Genius'),
  ...['Puck Pro', 'Quad', 'Smart', 'Smart Air'].map(fakeMaresMemory),
  ...PELAGIC_MODELS.map(({ name }) => name)
    .filter((name) => !FAKE_PROTOCOLS.some(({ model }) => model === name))
    .map(fakePelagic),
  ...[0, 1, 2, 3, 4].map(fakeCressi),
  fakeDivesoft(1),
];

export const describeFake = ({ model, variant }: FakeComputer): string => (variant ? `${model}, ${variant}` : model);
