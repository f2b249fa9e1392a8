import { join, split } from '../binary/index.ts';
import { COMMAND, PROMPT } from '../families/ostc/driver.ts';
import { ostc } from '../families/ostc/index.ts';
import { type DivePlan, planSamples } from '../simulator/dive-plan.ts';
import type { VirtualDevice } from '../simulator/virtual-device.ts';
import { block, dateOf, type FakeComputer, le, profileOf, unexpected } from './fake-computer.ts';

interface DiveOptions {
  isOstc4?: boolean;
  header?: Record<number, number[]>;
  /** Kind, size and divisor of each. */
  channels?: number[][];
  samples?: number[][];
}

export function encodeOstcDive(plan: DivePlan, options: DiveOptions = {}): Uint8Array {
  const {
    channels = [[0, 2, 1]],
    samples = planSamples(plan, 10).map(({ depthM, tempC }) => [...le(depthM * 100), 2, ...le(tempC * 10)]),
  } = options;
  const body = [10, channels.length, ...channels.flat(), ...samples.flat(), 0xfd, 0xfd];
  const length = body.length + 6;
  const { year, month, day, hour, minute } = dateOf(plan);
  const header = block(256, {
    0: [0xfa, 0xfa, 1, 2, 3, 4, 5, 6, 0x24, ...le(length, 3), year - 2000, month, day, hour, minute],
    17: [...le(plan.maxDepthM * 100), ...le(Math.floor(plan.durationS / 60)), plan.durationS % 60, ...le(250)],
    28: [plan.o2Pct, 0, 0, 1, 50, 0, 21, 0],
    48: [3, 20],
    80: le(plan.number),
    254: [0xfb, 0xfb],
    ...options.header,
  });
  return join([header, le(options.isOstc4 ? length - 3 : length, 3), body]);
}

interface Unit {
  model: string;
  advertisedName: string;
  variant: string;
  /** Which radio module. */
  profileIndex: number;
  firstSlot: number;
  /** Without them, the firmware lacks that command and the short index. */
  hardware?: number[];
}

function makeDevice(unit: Unit, raws: Uint8Array[]): VirtualDevice {
  const slots = new Map(raws.map((raw, index) => [(unit.firstSlot + index) % 256, raw]));
  const index = (size: number, describe: (raw: Uint8Array) => Uint8Array): Uint8Array => {
    const rows = new Uint8Array(256 * size).fill(0xff);
    for (const [slot, raw] of slots) rows.set(describe(raw), slot * size);
    return rows;
  };
  const replies: Record<number, ArrayLike<number> | undefined> = {
    [COMMAND.start]: [],
    [COMMAND.hardware]: unit.hardware,
    [COMMAND.olderHardware]: [0x0a],
    [COMMAND.identity]: block(64, { 0: le(4321) }),
    [COMMAND.shortIndex]:
      unit.hardware && index(16, (raw) => join([raw.subarray(9, 22), raw.subarray(80, 82), [0x24]])),
    [COMMAND.fullIndex]: index(256, (raw) => raw.subarray(0, 256)),
  };
  const profile = profileOf(ostc, unit.profileIndex);
  return {
    advertisedName: unit.advertisedName,
    profile,
    start(notify) {
      const unsent: Uint8Array[] = [];
      let credits = 0;
      let awaitsSlot = false;

      function answer(byte: number): ArrayLike<number>[] {
        const isSlot = awaitsSlot;
        awaitsSlot = !isSlot && byte === COMMAND.dive;
        if (isSlot) return [slots.get(byte) ?? unexpected(byte), [PROMPT]];
        if (byte === COMMAND.dive || byte === COMMAND.leave) return [[byte]];
        const data = byte in replies ? replies[byte] : unexpected(byte);
        return data ? [[byte], data, [PROMPT]] : [[PROMPT]];
      }

      return ([byte = 0], uuid) => {
        if (uuid === profile.credits?.write) credits += byte;
        else unsent.push(...split(join(answer(byte)), unit.hardware ? 20 : 244));
        for (const packet of unsent.splice(0, credits)) {
          credits--;
          notify(packet);
        }
      };
    },
  };
}

function fakeOstc(unit: Unit): FakeComputer {
  return {
    ...unit,
    intervalS: 10,
    hasChecksums: false,
    load(plans) {
      const raws = plans.map((plan) => encodeOstcDive(plan, { isOstc4: unit.hardware?.[1] === 0x3b }));
      return { raws, device: makeDevice(unit, raws) };
    },
  };
}

export const fakeOstcSport = fakeOstc({
  model: 'Heinrichs Weikamp OSTC Sport',
  advertisedName: 'OSTCs 4321',
  variant: 'Telit radio, slots wrapping round',
  profileIndex: 0,
  firstSlot: 254,
  hardware: [0, 0x12, 0, 0, 0],
});
export const fakeOstc5 = fakeOstc({
  model: 'Heinrichs Weikamp OSTC 5',
  advertisedName: 'OSTC4-4321',
  variant: 'u-blox radio',
  profileIndex: 1,
  firstSlot: 0,
  hardware: [0, 0x3b, 0, 0, 0x44],
});
export const fakeOldOstc = fakeOstc({
  model: 'Heinrichs Weikamp OSTC 3',
  advertisedName: 'OSTC3 4321',
  variant: 'old firmware',
  profileIndex: 0,
  firstSlot: 7,
});
