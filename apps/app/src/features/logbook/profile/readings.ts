import { hasPossibleDepth, type Sample } from '@scuba-social/core/logbook';
import { formatQuantity, type Units } from '@scuba-social/core/units';

/** The samples to draw, each with the temperature and pressures last read: computers record those only as they change. */
export function withStandingReadings(samples: readonly Sample[]): Sample[] {
  let tempC: number | null = null;
  let pressuresBar: (number | null)[] = [];
  return samples.filter(hasPossibleDepth).map((sample) => {
    tempC = sample.tempC ?? tempC;
    pressuresBar = sample.pressuresBar?.map((bar, tank) => bar ?? pressuresBar[tank] ?? null) ?? pressuresBar;
    return { ...sample, tempC, pressuresBar };
  });
}

export function elapsedLabel(tSec: number): string {
  const seconds = Math.round(tSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Depth first, then time, temperature and each tank's pressure. */
export function describeSample(sample: Sample, units: Units): string[] {
  const pressures = (sample.pressuresBar ?? []).flatMap((bar) =>
    bar === null ? [] : formatQuantity('pressure', bar, units),
  );
  const temperature = sample.tempC === null ? [] : [formatQuantity('temperature', sample.tempC, units)];
  return [formatQuantity('depth', sample.depthM, units), elapsedLabel(sample.tSec), ...temperature, ...pressures];
}
