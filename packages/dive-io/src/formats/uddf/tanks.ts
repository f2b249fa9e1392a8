import type { Tank } from '@scuba-social/core/logbook';
import { roundTo } from '@scuba-social/core/units';
import type { Entry } from '../reading/entry.ts';
import { DECIMALS, LITRES_PER_CUBIC_METRE } from '../reading/measures.ts';
import type { Gas } from '../reading/tanks.ts';
import type { XmlElement } from '../xml/element.ts';
import { type Definitions, refsOf } from './definitions.ts';

const MAX_TANK_LITRES = 60;

const linksOf = (tankData: XmlElement): string[] => refsOf(tankData.all('link'));

function readMix(mix: XmlElement | undefined, entry: Entry): Pick<Tank, 'o2Pct' | 'hePct'> {
  return {
    o2Pct: entry.measure('oxygen share', mix?.value('o2'), 'fraction'),
    hePct: entry.measure('helium share', mix?.value('he'), 'fraction'),
  };
}

/** Some exporters write percentages where the standard has fractions. */
export function findGas(mix: XmlElement | undefined, entry: Entry): Gas | null {
  const { o2Pct, hePct } = readMix(mix, entry);
  if (!o2Pct) return null;
  const scale = o2Pct > 100 ? 100 : 1;
  return { o2Pct: roundTo(o2Pct / scale, 1), hePct: roundTo((hePct ?? 0) / scale, 1) };
}

/** The standard has cubic metres. Some exporters write litres, and Diving Log a value ten times too large. */
function plausibleLitres(volumeL: number): number {
  if (volumeL <= MAX_TANK_LITRES) return volumeL;
  return roundTo(volumeL >= LITRES_PER_CUBIC_METRE ? volumeL / LITRES_PER_CUBIC_METRE : volumeL / 10, DECIMALS);
}

export function readTank(tankData: XmlElement, definitions: Definitions, entry: Entry): Tank {
  const [mix] = definitions.resolve('mix', linksOf(tankData));
  const [cylinder] = definitions.resolve('tank', linksOf(tankData));
  const volumeL = entry.measure('tank size', tankData.value('tankvolume') ?? cylinder?.value('tankvolume'), 'm3');
  const tank: Tank = {
    name: cylinder?.child('name')?.text || null,
    volumeL,
    startBar: entry.nonZero('start pressure', tankData.value('tankpressurebegin'), 'Pa'),
    endBar: entry.measure('end pressure', tankData.value('tankpressureend'), 'Pa'),
    ...readMix(mix, entry),
  };
  if (definitions.isOwnExport) return tank;
  return {
    ...tank,
    name: tank.name?.trim() || null,
    volumeL: volumeL ? plausibleLitres(volumeL) : null,
    endBar: tank.endBar || null,
    ...(findGas(mix, entry) ?? { o2Pct: null, hePct: null }),
  };
}

/**
 * Finds the tank of a sample's pressure. The reference may be to the tank data, to something that it links to, or to
 * nothing in the file, like Shearwater's `T1`.
 */
export function tankIndexer(tankData: XmlElement[]): (ref: string) => number {
  const indexes = new Map<string, number>();
  tankData.forEach((data, index) => {
    for (const ref of [data.attribute('id'), ...linksOf(data)]) {
      if (ref && !indexes.has(ref)) indexes.set(ref, index);
    }
  });
  let unnamedCount = 0;
  return (ref) => {
    const known = indexes.get(ref);
    if (known !== undefined) return known;
    const numbered = /^T([1-9])$/.exec(ref)?.[1];
    const index = numbered ? Number(numbered) - 1 : unnamedCount++;
    indexes.set(ref, index);
    return index;
  };
}
