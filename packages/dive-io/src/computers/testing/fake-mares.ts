import { crc16Xmodem, join, littleEndian, split, textBytes, zeros } from '../binary/index.ts';
import { VERSION } from '../families/mares/driver.ts';
import { mares } from '../families/mares/index.ts';
import { COMMAND, REPLY } from '../families/mares/link.ts';
import { ADDRESS } from '../families/mares/memory-driver.ts';
import type { MemoryModel } from '../families/mares/memory-layouts.ts';
import { MARES_MODELS } from '../families/mares/models.ts';
import { OBJECT, OPEN, SEGMENT_BYTES } from '../families/mares/object-driver.ts';
import { type DivePlan, planSamples } from '../simulator/dive-plan.ts';
import type { VirtualDevice } from '../simulator/virtual-device.ts';
import { block, dateOf, type FakeComputer, FakeMemory, le, profileOf, unexpected } from './fake-computer.ts';

type Answer = (command: number, args: Uint8Array) => ArrayLike<number>;

const SURFACE_WAIT_S = 180;

/** The samples of a dive, and of the wait at the surface that follows it. */
const recordedSamples = (plan: DivePlan, intervalS: number): { depthM: number; tempC: number }[] => [
  ...planSamples(plan, intervalS),
  ...zeros(SURFACE_WAIT_S / intervalS).map((depthM) => ({ depthM, tempC: 28 })),
];

function makeDevice(advertisedName: string, product: string, begin: () => Answer): VirtualDevice {
  const packetBytes = advertisedName.startsWith('Mares') ? 20 : 244;
  const version = block(VERSION.bytes, { [VERSION.product]: textBytes(product) });
  return {
    advertisedName,
    profile: profileOf(mares),
    start(notify) {
      const answer = begin();
      const reply = (lead: number[], data: ArrayLike<number>): void =>
        split(join([lead, data, [REPLY.end]]), packetBytes).forEach(notify);
      let command = 0;
      return (packet) => {
        if (packet.length > 2) return reply([], answer(command, packet));
        command = packet[0] ?? 0;
        if (command === COMMAND.open || command === COMMAND.read) return notify([REPLY.start]);
        reply([REPLY.start], command === COMMAND.version ? version : answer(command, packet));
      };
    },
  };
}

export function maresRecord(tag: string, body: Uint8Array): Uint8Array {
  return join([textBytes(tag), body, le(crc16Xmodem(body)), textBytes(tag)]);
}

export function encodeObjectDive(plan: DivePlan, isHorizon = false): Record<'header' | 'profile', Uint8Array> {
  const { year, month, day, hour, minute } = dateOf(plan);
  const samples = recordedSamples(plan, 5);
  const shift = isHorizon ? 8 : 0;
  const header = block(0xb8 + shift, {
    0: [1, 0, 0, 0, ...le(plan.number, 4), ...le(hour + (minute << 5) + (day << 11) + (month << 16) + (year << 20), 4)],
    16: [Number(isHorizon)],
    [0x20 + shift]: [...le(samples.length), ...le(plan.maxDepthM * 10)],
    [0x54 + shift]: le(plan.o2Pct + (1 << 21), 4),
  });
  const records = samples.map(({ depthM, tempC }) =>
    isHorizon
      ? maresRecord('SDPT', block(68, { 2: le(depthM * 10), 6: le(tempC * 10) }))
      : maresRecord('DPRS', block(24, { 0: le(depthM * 10), 4: le(tempC * 10) })),
  );
  return { header, profile: join([[Number(isHorizon), 0, 0, 0], maresRecord('DSTR', block(48)), ...records]) };
}

export function fakeMaresObjects(product: string, advertisedName: string): FakeComputer {
  const segmentBytes = advertisedName.startsWith('Mares') ? SEGMENT_BYTES.stream : SEGMENT_BYTES.packet;
  return {
    model: `Mares ${product}`,
    intervalS: 5,
    hasChecksums: false,
    load(plans) {
      const dives = plans.map((plan) => encodeObjectDive(plan, product === 'Horizon'));
      const objects = new Map<string, ArrayLike<number>>([
        [String(OBJECT.model), le(0x2f, 4)],
        [String(OBJECT.serial), textBytes('9771000000050777')],
        [String(OBJECT.diveCount), le(dives.length)],
      ]);
      [...dives].reverse().forEach(({ header, profile }, index) => {
        objects.set(String(OBJECT.header(index)), header).set(String(OBJECT.profile(index)), profile);
      });
      function begin(): Answer {
        let segments: Uint8Array[] = [];
        let position = 0;
        return (command, args) => {
          if (command === COMMAND.open) {
            const object = objects.get(String([littleEndian(args).u16(1), args[3]])) ?? unexpected(command);
            segments = split(Uint8Array.from(object), segmentBytes);
            position = 0;
            const isWhole = object.length <= 12;
            const content = isWhole ? object : le(object.length, 4);
            return block(16, { 0: [isWhole ? OPEN.whole : OPEN.segmented], 1: args.subarray(1, 4), 4: content });
          }
          const parity = [COMMAND.evenSegment, COMMAND.oddSegment].indexOf(command);
          // Asking with the same parity again repeats the segment.
          if (parity !== position % 2) position++;
          return join([[parity < 0 ? unexpected(command) : parity << 4], segments[position] ?? []]);
        };
      }
      return {
        raws: dives.map(({ header, profile }) => join([header, profile])),
        device: makeDevice(advertisedName, product, begin),
      };
    },
  };
}

export function maresDate(plan: DivePlan): number[] {
  const { year, month, day, hour, minute } = dateOf(plan);
  return [hour, minute, day, month - 1, year - 1900].flatMap((value) => le(value));
}

export function withLength(samples: ArrayLike<number>, trailer: Uint8Array): Uint8Array {
  return join([le(4 + samples.length + trailer.length, 4), samples, trailer]);
}

function encodeMemoryDive(plan: DivePlan, { usual, kindFromEnd, countFromEnd }: MemoryModel): Uint8Array {
  const samples = recordedSamples(plan, 10).map(({ depthM, tempC }, index) =>
    block(usual.sampleBytes + (usual.tanks && index % 4 === 3 ? 8 : 0), { 0: [...le(depthM * 10), ...le(tempC * 10)] }),
  );
  const trailer = block(usual.trailerBytes, {
    [usual.trailerBytes - kindFromEnd]: le(2),
    [usual.trailerBytes - countFromEnd]: le(samples.length),
    [usual.fields]: [
      ...le(plan.maxDepthM * 10),
      ...maresDate(plan),
      ...le(2 << 10),
      0,
      0,
      plan.o2Pct,
      0,
      0,
      0,
      0,
      0x80,
    ],
  });
  return withLength(join(samples), trailer);
}

export function makeBlueLinkDevice(product: string, memory: FakeMemory): VirtualDevice {
  return makeDevice('Mares bluelink pro', product, () => (command, args) => {
    if (command === COMMAND.memorySize) return le(0x100000, 4);
    if (command !== COMMAND.read) unexpected(command);
    return memory.read(littleEndian(args).u32(0), littleEndian(args).u32(4));
  });
}

/** Its first dive wraps round the end of the ring. */
export function fakeMaresMemory(product: string): FakeComputer {
  const model = MARES_MODELS.find((each) => each.product === product)?.memory ?? unexpected(0);
  const ring = model.largerRing ?? model.ring;
  return {
    model: `Mares ${product}`,
    intervalS: 10,
    hasChecksums: false,
    load(plans) {
      const raws = plans.map((plan) => encodeMemoryDive(plan, model));
      const memory = new FakeMemory();
      memory.write(ADDRESS.serial, le(50_777, 4));
      const end = memory.write(ring.end - 100, join(raws), ring);
      if (raws.length > 0) memory.write(model.largerRing ? ADDRESS.otherEndOfNewest : ADDRESS.endOfNewest, le(end, 4));
      return { raws, device: makeBlueLinkDevice(product, memory) };
    },
  };
}
