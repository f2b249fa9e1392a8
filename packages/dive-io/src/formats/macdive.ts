import type { ImportedDive, Tank } from '@scuba-social/core/logbook';
import { psiToBar, roundTo, tankLitres } from '@scuba-social/core/units';
import { completeDive } from './reading/complete.ts';
import { type Entry, quote } from './reading/entry.ts';
import { type Log, unreadable } from './reading/log.ts';
import { type FileUnit, findMeasure } from './reading/measures.ts';
import { NOT_KEPT, notKeptByField } from './reading/not-kept.ts';
import { Profile } from './reading/profile.ts';
import { requireStart } from './reading/start.ts';
import type { XmlElement } from './xml/element.ts';
import type { XmlFormat } from './xml/tree-builder.ts';

type UnitSystem = Record<'length' | 'temperature' | 'pressure' | 'weight', FileUnit>;

const UNIT_SYSTEMS = new Map<string, UnitSystem>([
  ['metric', { length: 'm', temperature: 'C', pressure: 'bar', weight: 'kg' }],
  ['imperial', { length: 'ft', temperature: 'F', pressure: 'psi', weight: 'lb' }],
  ['canadian', { length: 'ft', temperature: 'C', pressure: 'psi', weight: 'kg' }],
]);
const NOT_KEPT_FIELDS = notKeptByField({
  airTemperature: 'tempAir',
  altitude: 'altitude waterType',
  conditions: 'weather current surfaceConditions entryType',
  deco: 'cns decoModel ndt',
  equipment: 'gear',
  events: 'events',
  guides: 'diveMaster diveOperator skipper boat',
  heartRate: 'heartrate',
  photos: 'photos',
  rating: 'rating',
  rebreather: 'ppo2',
  siteDetails: 'country location bodyOfWater difficulty',
});
// A tank keeps the figures it was entered with, whatever the file's units. These sizes tell them apart.
const MAX_WORKING_BAR = 450;
const MAX_TANK_LITRES = 40;

function readVolume(gas: XmlElement, units: UnitSystem, entry: Entry): number | null {
  const size = entry.nonZero('tank size', gas.value('tankSize'));
  if (size === null) return null;
  const working = entry.nonZero('working pressure', gas.value('workingPressure'));
  const count = gas.value('double') === '1' ? 2 : 1;
  const isPsi = working === null ? units.pressure === 'psi' : working > MAX_WORKING_BAR;
  if (size <= MAX_TANK_LITRES && !(isPsi && units.pressure === 'psi')) return size * count;
  return working && roundTo(tankLitres(size, isPsi ? psiToBar(working) : working) * count, 1);
}

function readTank(gas: XmlElement, units: UnitSystem, entry: Entry): Tank {
  const o2Pct = entry.nonZero('oxygen share', gas.value('oxygen'), '%');
  return {
    name: gas.value('tankName'),
    volumeL: readVolume(gas, units, entry),
    startBar: entry.nonZero('start pressure', gas.value('pressureStart'), units.pressure),
    endBar: entry.nonZero('end pressure', gas.value('pressureEnd'), units.pressure),
    o2Pct,
    hePct: o2Pct && (entry.measure('helium share', gas.value('helium'), '%') ?? 0),
  };
}

function readProfile(dive: XmlElement, units: UnitSystem, entry: Entry): Profile {
  const profile = new Profile(entry);
  for (const sample of dive.all('samples', 'sample')) {
    profile.addTemperature(entry.nonZero('sample temperature', sample.value('temperature'), units.temperature));
    profile.addPressure(0, entry.measure('sample pressure', sample.value('pressure'), units.pressure));
    profile.addDepth(
      entry.measure('sample time', sample.value('time')),
      entry.measure('sample depth', sample.value('depth'), units.length),
    );
  }
  return profile;
}

function readDive(dive: XmlElement, unitsName: string, entry: Entry, log: Log): ImportedDive {
  const units = UNIT_SYSTEMS.get(unitsName.toLowerCase());
  if (!units) throw unreadable(`The file's units, ${quote(unitsName)}, are not Metric, Imperial or Canadian.`);
  const site = dive.child('site');
  const computer = dive.value('computer');
  const texts = (list: string, item: string): string[] => dive.all(list, item).map(({ text }) => text);
  // These two are free text in MacDive.
  const visibilityM = findMeasure(dive.value('visibility'), units.length);
  const weightsKg = findMeasure(dive.value('weight'), units.weight);
  if (visibilityM === null && dive.value('visibility')) log.notKept.add(NOT_KEPT.visibility);
  if (weightsKg === null && dive.value('weight')) log.notKept.add('Weights in words');
  return completeDive(
    {
      ...requireStart(dive.value('date')),
      durationS: entry.nonZero('duration', dive.value('duration')),
      maxDepthM: entry.nonZero('maximum depth', dive.value('maxDepth'), units.length),
      avgDepthM: entry.nonZero('average depth', dive.value('averageDepth'), units.length),
      waterTempC: entry.nonZero('water temperature', dive.value('tempLow'), units.temperature),
      visibilityM,
      siteName: site?.value('name') ?? null,
      position: entry.position(site?.value('lat'), site?.value('lon')),
      tanks: dive.all('gases', 'gas').map((gas) => readTank(gas, units, entry)),
      weightsKg,
      buddies: texts('buddies', 'buddy'),
      notes: dive.value('notes') ?? '',
      tags: [...texts('tags', 'tag'), ...texts('types', 'type')],
      number: entry.measure('dive number', dive.value('diveNumber')),
      computerSerial: dive.value('serial'),
      computerModel: computer === 'No Computer' ? null : computer,
    },
    readProfile(dive, units, entry),
    log,
  );
}

/** MacDive's XML export, in which one `units` element governs bare numbers and 0 means unknown. */
export function macDiveFormat(log: Log): XmlFormat {
  return {
    notKept: NOT_KEPT_FIELDS,
    readDive: (dive, entry) => log.add(() => readDive(dive, dive.parent?.value('units') ?? '', entry, log), entry),
  };
}
