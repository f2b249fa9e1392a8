import { celsiusToFahrenheit, METRES_PER_FOOT, PSI_PER_BAR } from '@scuba-social/core/units';
import { join } from '../binary/index.ts';
import { HIGH_MEMORY, M1, M2 } from '../families/pelagic/memory-maps.ts';
import type { DateForm, PelagicModel, SampleForm } from '../families/pelagic/models.ts';
import { type DivePlan, planSamples } from '../simulator/dive-plan.ts';
import { wrapInRing } from '../transport/index.ts';
import { block, dateOf, le } from './fake-computer.ts';

type Fields = Record<number, number[]>;

export const PELAGIC_INTERVAL_S = 15;

const bcd = (value: number): number => Math.floor(value / 10) * 16 + (value % 10);
const feet = (metres: number): number => metres / METRES_PER_FOOT;

function dateFields(plan: DivePlan, form: DateForm): Fields {
  const { month, day, hour, minute } = dateOf(plan);
  const year = dateOf(plan).year - 2000;
  const time = { 0: [bcd(minute)], 1: [bcd(hour % 12 || 12) + (hour >= 12 ? 0x80 : 0)] };
  return {
    D1: { ...time, 3: [day + ((year >> 4) << 5)], 4: [(year & 15) + (month << 4)] },
    D2: {
      ...time,
      0: [bcd(minute) + ((day >> 4) << 7)],
      3: [month + ((day & 15) << 4)],
      5: [(year & 7) << 5],
      7: [(year >> 3) << 5],
    },
    D3: { ...time, 8: [month, day, year] },
    D4: { 3: [hour, minute, day, month, year] },
  }[form];
}

function placeFields({ kind, memory }: PelagicModel, start: number, bytes: number): Fields {
  if (kind) return { 8: [...le(start, 4), ...le(wrapInRing(memory.profiles, start + bytes), 4)] };
  const last = wrapInRing(memory.profiles, start + bytes - 1);
  if (memory === M1 || memory === M2) return { 5: le((start >> 4) + ((last >> 4) << 12), 3) };
  if (start < HIGH_MEMORY.start) return { 4: [...le(start >> 4), ...le(last >> 4)] };
  const page = (address: number): number[] => le((address - HIGH_MEMORY.start) >> 8);
  return { 4: [...page(start), ...page(last)], 12: le(bytes / 16 - 1) };
}

function sampleRows(plan: DivePlan, model: PelagicModel): Uint8Array[] {
  let last = 82;
  return planSamples(plan, PELAGIC_INTERVAL_S).map(({ tSec, depthM, tempC, bar }) => {
    const [depth, psi] = [le(feet(depthM) * 16), Math.round(bar * PSI_PER_BAR)];
    const fahrenheit = Math.round(celsiusToFahrenheit(tempC));
    const change = Math.max(-3, Math.min(3, fahrenheit - last));
    last += change;
    const fields: Record<SampleForm, Fields> = {
      S1: { 3: [fahrenheit], 4: depth },
      S2: {
        0: [bcd(Math.floor(tSec / 60) % 60), Math.floor(tSec / 3600), bcd(tSec % 60), fahrenheit],
        4: depth,
        10: le(psi),
      },
      S3: { 0: le(psi / 5).reverse(), 2: depth, 5: [change > 0 ? 4 : 0], 7: [Math.abs(change) << 2] },
      S4: { 2: depth, 4: le(psi), 11: [fahrenheit] },
      S5: { 0: [0x10], 2: le(feet(depthM) * 10), 10: le(fahrenheit * 10), 14: le(psi) },
    };
    return block(model.sampleBytes, fields[model.sampleForm]);
  });
}

/** The entry and the profile of a dive whose profile is stored from `start`. */
export function encodePelagicDive(
  plan: DivePlan,
  model: PelagicModel,
  options: { start?: number; rows?: ArrayLike<number>[]; header?: Fields } = {},
): Uint8Array {
  const { kind, headerBytes, footerBytes, memory } = model;
  const { start = memory.profiles.start, rows = sampleRows(plan, model) } = options;
  const samples = join(rows);
  const padding = new Uint8Array(samples.length % 16 ? 16 - (samples.length % 16) : 0).fill(0xff);
  const profileBytes = headerBytes - memory.entryBytes + samples.length + padding.length + footerBytes;
  const settings: Record<string, Fields> = {
    classic: { [model.date === 'D3' ? 31 : 23]: [1], [model.oxygen[0] ?? 0]: [plan.o2Pct], [headerBytes - 1]: [82] },
    i330R: { 80: [plan.o2Pct], 100: [PELAGIC_INTERVAL_S] },
    DSX: { 45: [1], 548: [PELAGIC_INTERVAL_S], 665: [plan.o2Pct] },
  };
  // The date and the place share bytes.
  const place = block(headerBytes, placeFields(model, start, profileBytes));
  const header = block(headerBytes, {
    ...dateFields(plan, model.date),
    ...settings[kind ?? 'classic'],
    ...options.header,
  });
  const footer = block(
    footerBytes,
    kind ? { 10: le(feet(plan.maxDepthM) * 10) } : { 4: le(feet(plan.maxDepthM) * 16) },
  );
  return join([header.map((byte, index) => byte | (place[index] ?? 0)), samples, padding, footer]);
}
