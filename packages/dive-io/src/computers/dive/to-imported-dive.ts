import { LIMITS, positionSchema, toStorableText } from '@scuba-social/core/common';
import {
  diveFieldsSchema,
  type ImportedDive,
  MAX_TANKS,
  makeImportedDive,
  type Sample,
  type Tank,
} from '@scuba-social/core/logbook';
import { roundTo } from '@scuba-social/core/units';
import type { ComputerDive, ComputerTank, Gas, GasUse } from './computer-dive.ts';
import type { PressureReading } from './profile.ts';

const TANK_NAMES: Record<GasUse, string | null> = { oc: null, diluent: 'Diluent', oxygen: 'Oxygen' };

interface Cylinder {
  tank: Tank;
  readings: readonly PressureReading[];
}

const rounded = (value: number | null | undefined, decimals: number): number | null =>
  value == null || !Number.isFinite(value) ? null : roundTo(value, decimals);

function toCylinder(dive: ComputerDive, gas: Gas | undefined, known: ComputerTank | undefined): Cylinder {
  // A transmitter that is out of reach reads zero, which is no pressure to end a dive on.
  const readings = known ? dive.profile.readingsOf(known.id).filter(({ bar }) => bar > 0) : [];
  const tank = {
    name: known?.name ?? TANK_NAMES[gas?.use ?? 'oc'],
    volumeL: rounded(known?.volumeL || null, 2),
    startBar: rounded(known?.startBar || readings[0]?.bar, 2),
    endBar: rounded(known?.endBar || readings.at(-1)?.bar, 2),
    o2Pct: gas?.o2Pct ?? null,
    hePct: gas?.hePct ?? null,
  };
  return { tank, readings };
}

/** One for each gas, the one that the dive began on first, then those whose gas the computer does not name. */
function listCylinders(dive: ComputerDive): Cylinder[] {
  const { startGas, gases, tanks } = dive;
  const ordered = startGas ? [startGas, ...gases.filter((gas) => gas !== startGas)] : gases;
  const tankOf = (gas: Gas): ComputerTank | undefined => tanks.find((tank) => tank.gas === gas);
  return [
    ...ordered.map((gas) => toCylinder(dive, gas, tankOf(gas))),
    ...tanks.filter(({ gas }) => !gas).map((tank) => toCylinder(dive, undefined, tank)),
  ];
}

/** Each reading goes to the latest sample that is not after it. */
function withPressures(samples: Sample[], cylinders: Cylinder[]): Sample[] {
  cylinders.forEach(({ readings }, tankIndex) => {
    let index = 0;
    for (const { tSec, bar } of readings) {
      while ((samples[index + 1]?.tSec ?? Number.POSITIVE_INFINITY) <= tSec) index++;
      const sample = samples[index];
      if (!sample) return;
      sample.pressuresBar ??= cylinders.map(() => null);
      sample.pressuresBar[tankIndex] = roundTo(bar, 2);
    }
  });
  return samples;
}

function lowestTempC(samples: readonly Sample[]): number | null {
  return samples.reduce<number | null>(
    (low, { tempC }) => (tempC === null ? low : Math.min(low ?? tempC, tempC)),
    null,
  );
}

export function toImportedDive(dive: ComputerDive, computer: { model: string; serial?: string }): ImportedDive {
  const allCylinders = listCylinders(dive);
  const cylinders = allCylinders.slice(0, MAX_TANKS);
  const problems = [...(dive.problems ?? [])];
  if (cylinders.length < allCylinders.length) problems.push(`Only the first ${MAX_TANKS} gases were kept.`);
  const samples = dive.profile.samples.map(({ tSec, depthM, tempC }) => ({
    tSec,
    depthM: roundTo(depthM, 3),
    tempC: rounded(tempC, 2),
  }));
  return makeImportedDive({
    startAt: dive.startAt,
    utcOffsetMin: diveFieldsSchema.shape.utcOffsetMin.safeParse(dive.utcOffsetMin).data ?? null,
    durationS: dive.durationS,
    maxDepthM: rounded(dive.maxDepthM, 3),
    avgDepthM: rounded(dive.avgDepthM || null, 3),
    waterTempC: rounded(dive.minTempC, 2) ?? lowestTempC(samples),
    position: positionSchema.safeParse(dive.position).data ?? null,
    tanks: cylinders.map(({ tank }) => tank),
    number: dive.number || null,
    computerSerial: toStorableText(dive.serial || computer.serial || '', LIMITS.nameLength) || null,
    computerModel: computer.model,
    samples: withPressures(samples, cylinders),
    problems,
  });
}
