import { bigEndianBytes, join, littleEndian, split } from '../binary/index.ts';
import { COMMAND } from '../families/scubapro/driver.ts';
import { scubapro } from '../families/scubapro/index.ts';
import { type DivePlan, planSamples } from '../simulator/dive-plan.ts';
import type { VirtualDevice } from '../simulator/virtual-device.ts';
import { block, type FakeComputer, le, profileOf, secondsSince2000, unexpected } from './fake-computer.ts';

const UTC_OFFSET_QUARTERS = -20;

function encodeSamples(plan: DivePlan): number[] {
  const samples = planSamples(plan, 4).flatMap(({ depthM, tempC }) => [
    ...[0xf3, ...bigEndianBytes(Math.round(tempC / 0.4), 2)],
    ...[0xf1, ...bigEndianBytes(500 + Math.round(depthM * 50), 2)],
  ]);
  return [0xf1, ...bigEndianBytes(500, 2), ...samples, 0xfb, 10, 32, ...le(plan.o2Pct), ...le(0, 2), ...le(0, 4)];
}

export function encodeScubaproDive(plan: DivePlan, stream = encodeSamples(plan), settings = 0): Uint8Array {
  const header = block(84, {
    0: [0xa5, 0xa5, 0x5a, 0x5a, ...le(84 + stream.length, 4)],
    8: le((secondsSince2000(plan) - UTC_OFFSET_QUARTERS * 900) * 2, 4),
    16: le(UTC_OFFSET_QUARTERS, 1),
    22: le(plan.maxDepthM * 100),
    26: le(plan.durationS / 60),
    30: le(250),
    68: le(settings, 4),
  });
  return join([header, stream]);
}

function makeDevice(raws: Uint8Array[]): VirtualDevice {
  const facts: Record<number, number[]> = {
    [COMMAND.model]: [0x50],
    [COMMAND.hardware]: [0],
    [COMMAND.firmware]: [0x21],
    [COMMAND.serial]: le(63_000_777, 4),
    [COMMAND.clock]: le(0, 4),
  };
  function answer(request: Uint8Array): ArrayLike<number>[] {
    const [, command = 0] = request;
    if (command !== COMMAND.size && command !== COMMAND.dives) return [facts[command] ?? unexpected(command)];
    const dives = join(raws.filter((raw) => littleEndian(raw).u32(8) > littleEndian(request).u32(2)));
    return command === COMMAND.size ? [le(dives.length, 4)] : [le(dives.length + 4, 4), ...split(dives, 19)];
  }
  return {
    advertisedName: 'Luna 2.0',
    profile: profileOf(scubapro),
    start: (notify) => (request) => {
      for (const [index, piece] of answer(request).entries()) notify(join([[index * 19], piece]));
    },
  };
}

export const fakeScubapro: FakeComputer = {
  model: 'Scubapro Luna 2.0 AI',
  intervalS: 4,
  hasChecksums: false,
  load(plans) {
    const raws = plans.map((plan) => encodeScubaproDive(plan));
    return { raws, device: makeDevice(raws) };
  },
};
