import { bigEndian, crc16Ccitt, join, littleEndian, split } from '../binary/index.ts';
import { BLOCK_BYTES, COMMAND, END_OF_TRANSFER, IDENTITY_CHARACTERISTICS } from '../families/cressi/driver.ts';
import { cressi } from '../families/cressi/index.ts';
import { entryLayout, findHeaderLayout, MODE } from '../families/cressi/layouts.ts';

import { type DivePlan, planSamples } from '../simulator/dive-plan.ts';
import { block, dateOf, type FakeComputer, le, profileOf, unexpected } from './fake-computer.ts';

const FIRMWARE_BY_LAYOUT = [161, 166, 170, 100, 200, 300];

interface DiveOptions {
  layout: number;
  mode?: number;
  rate?: number;
  words?: number[];
}

const identityOf = (layout: number): number[][] => [[...le(40_777, 4), 9], le(FIRMWARE_BY_LAYOUT[layout] ?? 0), [0, 0]];

export function encodeCressiDive(plan: DivePlan, options: DiveOptions): Record<'entry' | 'dive' | 'raw', Uint8Array> {
  const planned = planSamples(plan, 5).flatMap(({ depthM, tempC }) => [tempC * 40 + 3, Math.round(depthM * 10) * 4]);
  const { layout, mode = MODE.nitrox, rate = 4, words = planned } = options;
  const { year, month, day, hour, minute } = dateOf(plan);
  const date = [...le(year), month, day, hour, minute];
  const entry = block(entryLayout(layout).bytes, { 0: [...le(plan.number), mode], [entryLayout(layout).date]: date });
  const at = findHeaderLayout(layout, littleEndian(entry)) ?? unexpected(mode);
  const header = block(at.bytes - 2, {
    0: le(plan.number),
    [at.wordCount]: le(words.length),
    [at.date]: date,
    [at.duration]: le(plan.durationS),
    [at.maxDepth]: le(plan.maxDepthM * 10),
    ...(at.rate && { [at.rate]: [rate] }),
    ...(at.oxygen && { [at.oxygen[0] ?? 0]: [plan.o2Pct] }),
  });
  const dive = join([header, le(crc16Ccitt(header)), ...words.map((word) => le(word))]);
  return { entry, dive, raw: join([[9, entry.length], ...identityOf(layout), entry, dive]) };
}

export function fakeCressi(layout: number): FakeComputer {
  const { service } = profileOf(cressi);
  const identity = identityOf(layout).map((part) => Uint8Array.from(part));
  return {
    model: 'Cressi Neon',
    variant: `layout ${layout}`,
    intervalS: 5,
    hasChecksums: false,
    load(plans) {
      const dives = plans.map((plan) => encodeCressiDive(plan, { layout }));
      function answer(request: Uint8Array): Uint8Array {
        if (request[0] === COMMAND.logbook) return join(dives.map(({ entry }) => entry));
        const found = request[0] === COMMAND.dive && dives[bigEndian(request).u16(1) - 1];
        return found ? found.dive : unexpected(request[0]);
      }
      return {
        raws: dives.map(({ raw }) => raw),
        device: {
          advertisedName: '9_9f49',
          profile: { service, write: [service], notify: [service.replace('0001', '0002')] },
          readable: Object.fromEntries(
            IDENTITY_CHARACTERISTICS.map((uuid, index) => [uuid, identity[index] ?? unexpected(index)]),
          ),
          start: (notify) => (request) => {
            const content = answer(request);
            const size = Math.ceil((content.length + 2) / BLOCK_BYTES) * BLOCK_BYTES;
            [...split(block(size, { 0: le(content.length), 2: content }), 128), END_OF_TRANSFER].forEach(notify);
          },
        },
      };
    },
  };
}
