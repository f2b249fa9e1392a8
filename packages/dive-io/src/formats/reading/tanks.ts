import type { Sample, Tank } from '@scuba-social/core/logbook';
import type { Profile } from './profile.ts';

/** A gas switch this early names the gas that the dive began on. */
export const FIRST_GAS_WITHIN_S = 60;

export interface Gas {
  o2Pct: number;
  hePct: number;
}

export function makeTank(values: Partial<Tank> = {}): Tank {
  return { name: null, volumeL: null, startBar: null, endBar: null, o2Pct: null, hePct: null, ...values };
}

const holdsGas = (tank: Tank, gas: Gas): boolean => tank.o2Pct === gas.o2Pct && tank.hePct === gas.hePct;

const isBlank = (tank: Tank): boolean => Object.values(tank).every((value) => value === null);

/** Fills in from the samples the pressures that are not stated, and adds a tank for each transmitter that has none. */
function withPressures(stated: (Tank | null)[], profile: Profile): (Tank | null)[] {
  return Array.from({ length: Math.max(stated.length, profile.pressureSpans.length) }, (_, index) => {
    const tank = stated[index] ?? null;
    const span = profile.pressureSpans[index];
    if (!span) return tank && !isBlank(tank) ? tank : null;
    return makeTank({ ...tank, startBar: tank?.startBar ?? span.firstBar, endBar: tank?.endBar ?? span.lastBar });
  });
}

/**
 * Computers list gases and transmitters apart. The first gas is taken to be in the first tank. Which
 * tank held a later one is not known, so it gets its own.
 */
function withGases(tanks: Tank[], breathed: Gas[]): Tank[] {
  const gases = [...new Map(breathed.map((gas) => [`${gas.o2Pct}/${gas.hePct}`, gas])).values()];
  const filled = tanks.map((tank, index) => (tank.o2Pct === null && index === 0 ? { ...tank, ...gases[0] } : tank));
  return [...filled, ...gases.filter((gas) => !filled.some((tank) => holdsGas(tank, gas))).map(makeTank)];
}

function renumberPressures(samples: Sample[], keptIndexes: number[]): void {
  if (keptIndexes.every((kept, index) => kept === index)) return;
  for (const sample of samples) {
    const readings = sample.pressuresBar;
    if (readings)
      sample.pressuresBar = keptIndexes.filter((kept) => kept < readings.length).map((kept) => readings[kept] ?? null);
  }
}

/** A dive's tanks without the empty slots, which may be given as null. The profile's pressures move with their tanks. */
export function settleTanks(stated: (Tank | null)[], breathed: Gas[], profile: Profile): Tank[] {
  const slots = withPressures(stated, profile);
  renumberPressures(
    profile.samples,
    slots.flatMap((tank, index) => (tank ? [index] : [])),
  );
  return withGases(
    slots.filter((tank) => tank !== null),
    breathed,
  );
}
