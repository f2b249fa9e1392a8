import { AIR_O2_PCT, MAX_TANKS, type Tank } from '@scuba-social/core/logbook';
import type { Entry } from '../reading/entry.ts';
import type { Log } from '../reading/log.ts';
import { NOT_KEPT } from '../reading/not-kept.ts';
import type { Profile } from '../reading/profile.ts';
import { FIRST_GAS_WITHIN_S, type Gas, makeTank } from '../reading/tanks.ts';
import type { XmlElement } from '../xml/element.ts';
import { readSeconds } from './clock.ts';

function readCylinder(cylinder: XmlElement, entry: Entry): Tank {
  return {
    name: cylinder.attribute('description')?.trim() || null,
    volumeL: entry.nonZero('tank size', cylinder.attribute('size'), 'l'),
    startBar: entry.nonZero('start pressure', cylinder.attribute('start'), 'bar'),
    endBar: entry.nonZero('end pressure', cylinder.attribute('end'), 'bar'),
    o2Pct: entry.nonZero('oxygen share', cylinder.attribute('o2'), '%') ?? AIR_O2_PCT,
    hePct: entry.measure('helium share', cylinder.attribute('he'), '%') ?? 0,
  };
}

/** Older files name no cylinder, only whole percentages: oxygen in the low 16 bits and helium in the high. */
function packedGas(change: XmlElement): Gas {
  const value = Number(change.attribute('value'));
  return { o2Pct: value & 0xffff || AIR_O2_PCT, hePct: value >> 16 };
}

function indexOfGas(tanks: Tank[], gas: Gas): number {
  return tanks
    .slice(0, MAX_TANKS)
    .findIndex((tank) => Math.abs((tank.o2Pct ?? 0) - gas.o2Pct) <= 1 && Math.abs((tank.hePct ?? 0) - gas.hePct) <= 1);
}

/** Computers list every gas they have been set up with. Those that the dive shows were not used come back as null. */
export function readTanks(
  dive: XmlElement,
  computer: XmlElement,
  profile: Profile,
  entry: Entry,
  log: Log,
): (Tank | null)[] {
  const tanks = dive.all('cylinder').map((cylinder) => readCylinder(cylinder, entry));
  const changes = computer.all('event').filter((event) => event.attribute('name') === 'gaschange');
  const used = new Set<number>();
  for (const change of changes) {
    const index = Number(change.attribute('cylinder') ?? indexOfGas(tanks, packedGas(change)));
    used.add(index < 0 ? tanks.push(makeTank(packedGas(change))) - 1 : index);
  }
  const firstChangeS = readSeconds('event time', changes[0]?.attribute('time'), entry);
  if (firstChangeS === null || firstChangeS > FIRST_GAS_WITHIN_S) used.add(0);
  const showsUse = changes.length > 0 && computer.attribute('dctype') !== 'CCR';
  return tanks.map((tank, index) => {
    if (used.has(index) || tank.startBar || tank.endBar || profile.pressureSpans[index]) return tank;
    const isDescribed = tank.name !== null || tank.volumeL !== null;
    if (isDescribed && !showsUse) return tank;
    if (isDescribed || tank.o2Pct !== AIR_O2_PCT) log.notKept.add(NOT_KEPT.unusedTanks);
    return null;
  });
}
