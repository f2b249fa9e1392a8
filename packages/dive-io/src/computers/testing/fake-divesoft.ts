import { crc16Modbus, join, littleEndian, split, textBytes, zeros } from '../binary/index.ts';
import { REPLY, REQUEST } from '../families/divesoft/driver.ts';
import { divesoft } from '../families/divesoft/index.ts';
import { decodeFrame, encodeFrame, FLAG } from '../families/divesoft/link.ts';
import { type DivePlan, planSamples } from '../simulator/dive-plan.ts';
import type { VirtualDevice } from '../simulator/virtual-device.ts';
import { block, type FakeComputer, le, profileOf, secondsSince2000, unexpected } from './fake-computer.ts';
import { listenForHdlc } from './hdlc-listener.ts';

export function divesoftRecord(kind: number, subtype: number, tSec: number, content: number[]): Uint8Array {
  return block(16, { 0: le(kind + tSec * 2 ** 4 + subtype * 2 ** 21, 4), 4: content });
}

function planRecords(plan: DivePlan): Uint8Array[] {
  const samples = planSamples(plan, 10).map(({ tSec, depthM, tempC }) =>
    divesoftRecord(0, 0, tSec, [...le(depthM * 100, 4), ...le(tempC * 10 * 2 ** 20, 4)]),
  );
  return [divesoftRecord(1, 0, 0, [5, 0, plan.o2Pct, 0]), ...samples];
}

export function encodeDivesoftDive(plan: DivePlan, version: 1 | 2, records = planRecords(plan)): Uint8Array {
  const [startS, depthCm] = [secondsSince2000(plan), le(plan.maxDepthM * 100)];
  const header =
    version === 1
      ? block(32, { 8: le(startS, 4), 12: le(plan.durationS, 4), 16: le(records.length, 4), 20: depthCm })
      : block(64, {
          8: le(startS - 3600, 4),
          12: le(plan.durationS, 4),
          20: le(records.length, 4),
          28: depthCm,
          40: le(60),
        });
  header.set([...textBytes(version === 1 ? 'DivE' : 'DiVE'), ...le(crc16Modbus(header.subarray(6)))]);
  return join([header, ...records]);
}

function makeDevice(raws: Uint8Array[], version: 1 | 2): VirtualDevice {
  const entries = raws.map((raw, handle) =>
    join([le(handle, 4), block(20, { 0: raw.subarray(8, 12) }), raw.subarray(0, 32 * version)]),
  );
  function answer(type: number, payload: Uint8Array): [type: number, data: ArrayLike<number>] {
    if (type === REQUEST.connect) return [REPLY.connect, zeros(36)];
    if (type === REQUEST.version) return [REPLY.version, block(26, { 0: [10], 10: textBytes('7026-00000777') })];
    const handle = littleEndian(payload).u32(0);
    if (type === REQUEST.dive) return [REPLY.dive, raws[handle] ?? unexpected(type)];
    if (type !== REQUEST.list) unexpected(type);
    return [version === 1 ? REPLY.listV1 : REPLY.listV2, join(entries.slice(0, handle).reverse().slice(0, payload[5]))];
  }
  return {
    advertisedName: 'Liberty 777',
    profile: profileOf(divesoft, 2 - version),
    start: (notify) =>
      listenForHdlc((bytes) => {
        const { request, type: requestType, payload: args } = decodeFrame(bytes);
        const [type, data] = answer(requestType, args);
        const pieces = data.length > 0 ? split(Uint8Array.from(data), 256) : [new Uint8Array()];
        const frames = pieces.map((payload, index) =>
          encodeFrame({ request, index, type, payload, flags: index === pieces.length - 1 ? FLAG.last : 0 }),
        );
        split(join(frames), 244).forEach(notify);
      }),
  };
}

export function fakeDivesoft(version: 1 | 2): FakeComputer {
  return {
    model: 'Divesoft Liberty',
    variant: `header version ${version}`,
    intervalS: 10,
    hasChecksums: true,
    load(plans) {
      const raws = plans.map((plan) => encodeDivesoftDive(plan, version));
      return { raws, device: makeDevice(raws, version) };
    },
  };
}
