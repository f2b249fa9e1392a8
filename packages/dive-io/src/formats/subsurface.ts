import type { ImportedDive, Tank } from '@scuba-social/core/logbook';
import { roundTo } from '@scuba-social/core/units';
import { completeDive } from './reading/complete.ts';
import type { Entry } from './reading/entry.ts';
import type { Log } from './reading/log.ts';
import { DECIMALS } from './reading/measures.ts';
import { NOT_KEPT, notKeptByField } from './reading/not-kept.ts';
import { Profile } from './reading/profile.ts';
import { requireStart } from './reading/start.ts';
import { AIR_O2_PCT, type Gas, makeTank } from './reading/tanks.ts';
import type { XmlElement } from './xml/element.ts';
import type { XmlFormat } from './xml/tree-builder.ts';

const NOT_KEPT_FIELDS = notKeptByField({
  airTemperature: 'air',
  altitude: 'surface salinity watersalinity airpressure',
  conditions: 'current wavesize surge chill',
  deco: 'ndl tts stopdepth cns otu',
  equipment: 'suit',
  events: 'event',
  guides: 'divemaster diveguide',
  heading: 'bearing',
  heartRate: 'heartbeat',
  photos: 'picture',
  rating: 'rating',
  rebreather: 'po2 sensor1 o2pressure dc_supplied_ppo2',
  siteDetails: 'geo',
  visibility: 'visibility',
});
const CLOCK = /^\s*(?:(\d+):)?(\d+)(?::(\d+)|[.,](\d+))?\s*(?:min)?\s*$/;
const PRESSURE = 'pressure';
/** A gas change this early names the gas that the dive began on. */
const FIRST_GAS_WITHIN_S = 60;

/** `52:30 min`, `1:02:30` or a bare number of minutes. */
function readSeconds(subject: string, text: string | undefined, entry: Entry): number | null {
  if (!text) return null;
  const colon = text.indexOf(':');
  if (colon > 0 && text.endsWith(' min')) {
    const seconds = Number(text.slice(0, colon)) * 60 + Number(text.slice(colon + 1, -4));
    if (seconds >= 0) return seconds;
  }
  const [, first, second, third, decimals] = CLOCK.exec(text) ?? [];
  if (second === undefined) return entry.flagUnreadable(subject, text);
  if (first === undefined) return Number(`${second}.${decimals ?? 0}`) * 60;
  const lead = Number(first) * 60 + Number(second);
  return third === undefined ? lead : lead * 60 + Number(third);
}

function readProfile(computer: XmlElement, entry: Entry): Profile {
  const profile = new Profile(entry);
  const tankOfSensor = new Map(
    computer
      .all('tanksensormapping')
      .map(({ attributes }) => [Number(attributes.sensorid), Number(attributes.cylinderindex)]),
  );
  // A bare `pressure` belongs to the sensor last named.
  let currentSensor = 0;
  for (const { name, attributes } of computer.children) {
    if (name !== 'sample') continue;
    currentSensor = Number(attributes.sensor ?? attributes.cylinderindex ?? currentSensor);
    for (const key in attributes) {
      if (!key.startsWith(PRESSURE)) continue;
      const sensor = key === PRESSURE ? currentSensor : Number(key.slice(PRESSURE.length));
      profile.addPressure(tankOfSensor.get(sensor) ?? sensor, entry.measure('sample pressure', attributes[key], 'bar'));
    }
    profile.addTemperature(entry.measure('sample temperature', attributes.temp, 'C'));
    profile.addDepth(
      readSeconds('sample time', attributes.time, entry),
      entry.measure('sample depth', attributes.depth, 'm'),
    );
  }
  return profile;
}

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
  return tanks.findIndex(
    (tank) => Math.abs((tank.o2Pct ?? 0) - gas.o2Pct) <= 1 && Math.abs((tank.hePct ?? 0) - gas.hePct) <= 1,
  );
}

/** Computers list every gas they have been set up with. Those that the dive shows were not used come back as null. */
function readTanks(dive: XmlElement, computer: XmlElement, profile: Profile, entry: Entry, log: Log): (Tank | null)[] {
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

function readWeights(dive: XmlElement, entry: Entry): number | null {
  const weights = dive
    .all('weightsystem')
    .flatMap((system) => entry.measure('weight', system.attribute('weight'), 'kg') ?? []);
  const totalKg = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.length > 0 ? roundTo(totalKg, DECIMALS) : null;
}

/** The sites and computers that the head of the file defines. */
class Definitions {
  readonly sites: Map<string | undefined, XmlElement>;
  readonly computers: Map<string | undefined, XmlElement>;

  constructor(dive: XmlElement) {
    let root = dive;
    while (root.parent) root = root.parent;
    const byId = (elements: XmlElement[], key: string): Map<string, XmlElement> =>
      new Map(elements.map((element) => [element.attribute(key)?.trim() ?? '', element]));
    this.sites = byId(root.all('divesites', 'site'), 'uuid');
    this.computers = byId(root.all('settings', 'divecomputerid'), 'deviceid');
  }
}

function readDive(dive: XmlElement, definitions: Definitions, entry: Entry, log: Log): ImportedDive {
  const computers = dive.all('divecomputer');
  // Format 1 has no computer level.
  const computer = computers[0] ?? dive;
  if (computers.length > 1) log.notKept.add(NOT_KEPT.otherComputers);
  if (dive.attribute('invalid') === '1') entry.flag('The dive is marked as invalid in Subsurface.');
  const stated = (element: string, attribute: string): string | undefined =>
    [dive, ...computers].map((source) => source.child(element)?.attribute(attribute)).find(Boolean);
  const extra = (key: string): string | undefined =>
    computer
      .all('extradata')
      .find((data) => data.attribute('key') === key)
      ?.attribute('value');
  const site = definitions.sites.get(dive.attribute('divesiteid')?.trim());
  if (site?.value('notes') || site?.attribute('description') || dive.parent?.value('notes'))
    log.notKept.add(NOT_KEPT.siteDetails);
  const gps = site?.attribute('gps') ?? stated('location', 'gps') ?? dive.value('gps') ?? extra('GPS1');
  const [lat, lng] = gps?.trim().split(/,?\s+/) ?? [];
  const model = computer.attribute('model');
  const trip = dive.parent?.name === 'trip' ? dive.parent : null;
  const profile = readProfile(computer, entry);
  return completeDive(
    {
      ...requireStart(`${dive.attribute('date') ?? ''} ${dive.attribute('time') ?? ''}`),
      durationS: readSeconds('duration', dive.attribute('duration') ?? computer.attribute('duration'), entry) || null,
      maxDepthM: entry.nonZero('maximum depth', stated('depth', 'max'), 'm'),
      avgDepthM: entry.nonZero('average depth', stated('depth', 'mean'), 'm'),
      waterTempC: entry.measure(
        'water temperature',
        stated('divetemperature', 'water') ?? stated('temperature', 'water'),
        'C',
      ),
      siteName: site?.attribute('name') ?? dive.value('location') ?? stated('location', 'name') ?? null,
      position: entry.position(lat, lng),
      tanks: readTanks(dive, computer, profile, entry, log),
      weightsKg: readWeights(dive, entry),
      buddies: dive.value('buddy')?.split(',') ?? [],
      notes: dive.value('notes') ?? '',
      tags: dive.attribute('tags')?.split(',') ?? [],
      trip: trip?.attribute('location') ?? trip?.value('location') ?? null,
      number: entry.measure('dive number', dive.attribute('number')),
      computerSerial:
        extra('Serial') ??
        definitions.computers.get(computer.attribute('deviceid')?.trim())?.attribute('serial') ??
        null,
      computerModel: model && model !== 'manually added dive' ? model : null,
    },
    profile,
    log,
  );
}

/** Subsurface's own XML, formats 1 to 3. */
export function subsurfaceFormat(log: Log): XmlFormat {
  let definitions: Definitions | undefined;
  return {
    notKept: NOT_KEPT_FIELDS,
    readDive(dive, entry): void {
      log.add(() => {
        definitions ??= new Definitions(dive);
        return readDive(dive, definitions, entry, log);
      }, entry);
    },
  };
}
