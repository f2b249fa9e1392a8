import { wallClockSeconds } from '@scuba-social/core/common';
import { join, littleEndian, split, textBytes, zeros } from '../binary/index.ts';
import { suunto } from '../families/suunto/index.ts';
import { COMMAND, decodeMessage, encodeMessage } from '../families/suunto/link.ts';
import { type DivePlan, planSamples } from '../simulator/dive-plan.ts';
import type { VirtualDevice } from '../simulator/virtual-device.ts';
import { block, type FakeComputer, le, profileOf, unexpected } from './fake-computer.ts';
import { listenForHdlc } from './hdlc-listener.ts';

const NAMES_PER_PAGE = 40;

export function item(id: number, value: ArrayLike<number>): Uint8Array {
  const length = value.length < 255 ? [value.length] : [0xff, ...le(value.length, 4)];
  return join([id < 255 ? [id] : [0xff, ...le(id)], length, value]);
}

const define = (id: number, text: string): Uint8Array => item(0, join([le(id), textBytes(text), [0]]));

export const field = (id: number, path: string, format: string): Uint8Array =>
  define(id, `<PTH>sml.DeviceLog.${path}\n<FRM>${format}`);

export function encodeSuuntoDive(plan: DivePlan, more: Uint8Array[] = []): Uint8Array {
  return join([
    le(wallClockSeconds(plan.startAt), 4),
    textBytes('SBEM\0\0\0\0'),
    field(2, 'Samples+Sample.Time', 'duint16,precision=3'),
    field(3, 'Samples.Sample.Depth', 'uint16,precision=2,nillable=65535'),
    field(4, 'Samples.Sample.Temperature', 'int16,precision=2,nillable=-3000'),
    define(1, '<GRP>2,3,4'),
    ...planSamples(plan, 10).map(({ depthM, tempC }) =>
      item(1, [...le(10_000), ...le(depthM * 100), ...le(tempC * 10)]),
    ),
    field(300, 'Header.Depth.Max', 'float32,precision=2'),
    item(300, new Uint8Array(Float32Array.of(plan.maxDepthM).buffer)),
    field(301, 'Header.Diving.Gases+Gas.State', 'enum:0=Off,1=Primary,3=Diluent,4=Oxygen'),
    field(302, 'Header.Diving.Gases.Gas.Oxygen', 'uint8'),
    item(301, [1]),
    item(302, [plan.o2Pct]),
    ...more,
  ]);
}

function makeDevice(raws: Uint8Array[]): VirtualDevice {
  const files = new Map(
    raws.map((raw) => [`${littleEndian(raw).u32(0).toString(16).toUpperCase()}.LOG`, raw.subarray(4)]),
  );
  const entry = (kind: number, name: string): Uint8Array =>
    join([le(kind, 4), le(name.length, 4), textBytes(name), [0]]);
  return {
    advertisedName: 'EON Core 1234',
    profile: profileOf(suunto),
    start(notify) {
      const unlisted = [entry(2, 'ABCD.LOG'), ...[...files.keys()].map((name) => entry(1, name))];
      let unread: Uint8Array = new Uint8Array();

      function answer(command: number, payload: Uint8Array): ArrayLike<number> {
        switch (command) {
          case COMMAND.greet:
            return block(48, { 16: textBytes('2105001234') });
          case COMMAND.listFolder: {
            const page = unlisted.splice(0, NAMES_PER_PAGE);
            return join([le(page.length, 4), le(Number(unlisted.length === 0), 4), ...page]);
          }
          case COMMAND.openFile:
            unread = files.get(littleEndian(payload).text(4).replace('0:/dives/', '')) ?? unexpected(command);
            return zeros(4);
          case COMMAND.fileSize:
            return join([zeros(4), le(unread.length, 4)]);
          case COMMAND.read: {
            const piece = unread.subarray(0, littleEndian(payload).u32(4));
            unread = unread.subarray(piece.length);
            return join([payload.subarray(0, 4), le(piece.length, 4), piece]);
          }
          default:
            return Object.values(COMMAND).includes(command) ? zeros(4) : unexpected(command);
        }
      }

      return listenForHdlc((bytes) => {
        const request = decodeMessage(bytes);
        const token = request.command === COMMAND.greet ? 0xfe7d0001 : request.token + 5;
        const payload = Uint8Array.from(answer(request.command, request.payload));
        split(encodeMessage({ ...request, token, payload }), 20).forEach(notify);
      });
    },
  };
}

export const fakeSuunto: FakeComputer = {
  model: 'Suunto EON Core',
  intervalS: 10,
  hasChecksums: true,
  load(plans) {
    const raws = plans.map((plan) => encodeSuuntoDive(plan));
    return { raws, device: makeDevice(raws) };
  },
};
