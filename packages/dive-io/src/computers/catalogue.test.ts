import { wallClockSchema } from '@scuba-social/core/common';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findAdvertisedModel, parseRawDive, requireModel } from './catalogue.ts';
import { ComputerError } from './computer-error.ts';
import { planSamples } from './simulator/dive-plan.ts';
import { describeFake, FAKE_VARIANTS, planDives } from './testing/index.ts';

test.each([
  ['Perdix', 'Shearwater Perdix'],
  ['PERDIX 2', 'Shearwater Perdix 2'],
  ['EON Steel Black 1234', 'Suunto EON Steel Black'],
  ['OSTC+ 12345', 'Heinrichs Weikamp OSTC'],
  ['OSTC4-123', 'Heinrichs Weikamp OSTC 4'],
  ['Mares bluelink pro', 'Mares BlueLink Pro'],
  ['Puck Pro U', 'Mares Puck Pro Ultra'],
  ['G2', 'Scubapro G2'],
  ['FQ001124', 'Aqualung i770R'],
  ['GA000042', 'Apeks DSX'],
  ['a_9cbb', 'Cressi Nepto'],
  ['GOA_1234', 'Cressi Goa'],
  ['Perdix 3', undefined],
  ['G2 headphones', undefined],
  ['Galaxy Buds', undefined],
  ['Fitbit', undefined],
  ['2_way speaker', undefined],
  ['', undefined],
])('the advertised name "%s" means %s', (name, model) => {
  expect(findAdvertisedModel(name)?.model).toBe(model);
});

test('a model is found whatever its case and spacing, and a near miss gets a suggestion', () => {
  expect(requireModel('shearwater  nerd2').model).toBe('Shearwater NERD 2');
  expect(requireModel('Mares Puck Pro +').model).toBe('Mares Puck Pro +');
  expect(() => requireModel('Teric')).toThrow('Did you mean Shearwater Teric?');
});

describe.each(FAKE_VARIANTS.map((fake) => [describeFake(fake), fake] as const))('a dive of the %s', (_name, fake) => {
  const plans = planDives(30).slice(-1);
  const [raw = new Uint8Array()] = fake.load(plans).raws;

  test.each(plans)("reads as it was dived, at the computer's own interval", (plan) => {
    const dive = parseRawDive(raw, { model: fake.model, serial: '777' });
    expect(dive).toMatchObject({
      startAt: plan.startAt,
      durationS: plan.durationS,
      computerModel: fake.model,
      problems: [],
    });
    expect(dive.maxDepthM).toBeCloseTo(plan.maxDepthM, 1);
    expect(dive.tanks[0]?.o2Pct).toBe(plan.o2Pct);
    expect(dive.computerSerial).not.toBeNull();
    const samples = new Map(dive.samples.map((sample) => [sample.tSec, sample]));
    const misread = planSamples(plan, fake.intervalS).filter(({ tSec, depthM, tempC }) => {
      const sample = samples.get(tSec);
      return !sample || Math.abs(sample.depthM - depthM) > 0.02 || Math.abs((sample.tempC ?? 0) - tempC) > 0.3;
    });
    expect(misread).toEqual([]);
  });

  const [short = new Uint8Array()] = fake.load(plans.map((plan) => ({ ...plan, durationS: 60 }))).raws;

  /** Null for a clear refusal. Any other error fails the test. */
  function read(bytes: Uint8Array) {
    try {
      return parseRawDive(bytes, { model: fake.model });
    } catch (error) {
      if (error instanceof ComputerError) return null;
      throw error;
    }
  }

  test('cut short anywhere never passes part of a profile off as the whole', () => {
    const whole = read(short);
    const silentLosses = Array.from(short.keys()).filter((length) => {
      const dive = read(short.subarray(0, length));
      return dive?.problems.length === 0 && ![0, whole?.samples.length].includes(dive.samples.length);
    });
    expect(silentLosses).toEqual([]);
  });

  test('with bytes changed is refused or gives a well-formed dive', () => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 0xff, 0xaa, 0xbb, 0xfb));
    const changes = fc.array(fc.tuple(fc.nat(short.length - 1), byte), { minLength: 1, maxLength: 10 });
    const isWellFormed = fc.property(changes, (edits) => {
      const bytes = short.slice();
      for (const [offset, value] of edits) bytes[offset] = value;
      const dive = read(bytes);
      if (!dive) return true;
      const numbers = [dive.durationS, ...dive.samples.flatMap(({ tSec, depthM }) => [tSec, depthM])];
      return wallClockSchema.safeParse(dive.startAt).success && numbers.every(Number.isFinite);
    });
    fc.assert(isWellFormed, { seed: 4, numRuns: 250 });
  });
});
