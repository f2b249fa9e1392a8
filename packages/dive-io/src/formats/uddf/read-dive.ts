import { type ImportedDive, MAX_TANKS, makeImportedDive, type Sample } from '@scuba-social/core/logbook';
import { completeDive } from '../reading/complete.ts';
import type { Entry } from '../reading/entry.ts';
import type { Log } from '../reading/log.ts';
import { findMeasure } from '../reading/measures.ts';
import { NOT_KEPT } from '../reading/not-kept.ts';
import { Profile } from '../reading/profile.ts';
import { requireStart, type Start } from '../reading/start.ts';
import type { XmlElement } from '../xml/element.ts';
import { type Definitions, refsOf } from './definitions.ts';
import { REMARKS } from './own-export.ts';
import { findGas, readTank, tankIndexer } from './tanks.ts';
import { readTemperature, type Waypoint } from './waypoints.ts';

export interface UddfDive {
  element: XmlElement;
  waypoints: Waypoint[];
  entry: Entry;
}

/** No zone is this few minutes from UTC: Oceanic+ writes the hours in the minutes' place. */
const MAX_MISPLACED_HOURS = 14;
/** Shearwater Cloud writes the headings of its notes form even when nothing stands under them. */
const EMPTY_HEADING = /^(Summary|Environment|Gas|Gear|Issues):\s*$/;

/** Version 2 has a dive's facts directly in it, and version 3 in two groups that exporters mix up. */
function factsOf(dive: XmlElement, name: string): XmlElement[] {
  return [...dive.all('informationbeforedive', name), ...dive.all('informationafterdive', name), ...dive.all(name)];
}

const factOf = (dive: XmlElement, name: string): string | null => factsOf(dive, name)[0]?.text.trim() || null;

function paragraphsOf(notes: XmlElement[]): string[] {
  return notes
    .flatMap((note) => (note.children.length > 0 ? [...note.all('para'), ...note.all('text')] : [note]))
    .map(({ text }) => text);
}

function remarksAfter(prefix: string, remarks: string[]): string[] {
  return remarks.filter((remark) => remark.startsWith(prefix)).map((remark) => remark.slice(prefix.length));
}

/** The timestamp, which version 2 has in parts. */
export function findTimestamp(dive: XmlElement): string | null {
  const [date] = factsOf(dive, 'date');
  if (!date) return factOf(dive, 'datetime');
  const [time] = factsOf(dive, 'time');
  const clock = time ? `${time.value('hour')}:${(time.value('minute') ?? '').padStart(2, '0')}` : '';
  return `${date.value('year')}-${date.value('month')}-${date.value('day')} ${clock}`;
}

function readSightings(dive: XmlElement): ImportedDive['sightings'] {
  return factsOf(dive, 'observations')
    .flatMap((observations) => observations.descendants())
    .filter(({ name }) => name === 'species')
    .map((species) => ({
      speciesKey: findMeasure(remarksAfter(REMARKS.speciesKey, paragraphsOf(species.all('notes')))[0], ''),
      scientificName: species.value('scientificname'),
      commonName: species.value('trivialname'),
      count: Math.max(1, Math.round(findMeasure(species.value('abundance'), '') ?? 1)),
    }))
    .filter((sighting) => sighting.scientificName ?? sighting.commonName ?? sighting.speciesKey);
}

function nameOf(person: XmlElement): string {
  const personal = person.child('personal');
  return ['firstname', 'middlename', 'lastname'].flatMap((part) => personal?.value(part) ?? []).join(' ');
}

function findComputer(refs: string[], definitions: Definitions): XmlElement | undefined {
  // A lone computer that nothing links to is only taken for the source in a computer maker's own export.
  const isMakers = /shearwater|divesight/i.test(definitions.generatorName);
  return definitions.resolve('divecomputer', refs)[0] ?? (isMakers ? definitions.findOnly('divecomputer') : undefined);
}

/** The dive as it is written, without its samples. */
function readFacts({ element: dive, entry }: UddfDive, definitions: Definitions, log: Log): ImportedDive {
  const equipment = factsOf(dive, 'equipmentused');
  const refs = refsOf([
    ...factsOf(dive, 'link'),
    ...factsOf(dive, 'tripmembership'),
    ...equipment.flatMap((used) => used.all('link')),
  ]);
  const [site] = definitions.resolve('site', refs);
  const geography = site?.child('geography');
  const siteName = site?.value('name') ?? geography?.value('location') ?? null;
  if (paragraphsOf(site?.all('notes') ?? []).some((text) => text.trim())) log.notKept.add(NOT_KEPT.siteDetails);
  const computer = findComputer(refs, definitions);
  const trip = definitions.resolve('trip', refs)[0] ?? definitions.findTripOf(dive);
  return makeImportedDive({
    ...requireStart(findTimestamp(dive)),
    // The schema requires these two, so 0 stands for unknown.
    durationS: entry.nonZero('duration', factOf(dive, 'diveduration')),
    maxDepthM: entry.nonZero('maximum depth', factOf(dive, 'greatestdepth'), 'm'),
    avgDepthM: entry.measure('average depth', factOf(dive, 'averagedepth'), 'm'),
    waterTempC: readTemperature('water temperature', factOf(dive, 'lowesttemperature'), entry),
    visibilityM: findMeasure(factOf(dive, 'visibility'), 'm'),
    // Oceanic+ names each site after its id.
    siteName: siteName?.startsWith('site_') && siteName === site?.attribute('id') ? null : siteName,
    position: entry.position(geography?.value('latitude'), geography?.value('longitude')),
    tanks: factsOf(dive, 'tankdata').map((data) => readTank(data, definitions, entry)),
    weightsKg: entry.measure('weight', equipment.map((used) => used.value('leadquantity')).find(Boolean), 'kg'),
    buddies: definitions.resolve('buddy', refs).map(nameOf),
    sightings: readSightings(dive),
    notes: paragraphsOf(factsOf(dive, 'notes'))
      .filter((text) => definitions.isOwnExport || !EMPTY_HEADING.test(text))
      .join('\n'),
    trip: trip?.value('name') ?? trip?.child('trippart')?.value('name') ?? null,
    number: entry.measure('dive number', factOf(dive, 'divenumber')),
    computerSerial: computer?.value('serialnumber') ?? null,
    computerModel: computer?.value('model') ?? computer?.value('name') ?? null,
  });
}

function toSample({ timeS, depthM, tempC, pressures }: Waypoint, tankIndexOf: (ref: string) => number): Sample[] {
  if (timeS === null || depthM === null) return [];
  if (!pressures) return [{ tSec: timeS, depthM, tempC }];
  const pressuresBar: (number | null)[] = [];
  for (const { ref, bar } of pressures) {
    if (tankIndexOf(ref) < MAX_TANKS) pressuresBar[tankIndexOf(ref)] = bar;
  }
  return [{ tSec: timeS, depthM, tempC, pressuresBar: Array.from(pressuresBar, (bar) => bar ?? null) }];
}

function restoreOwnDive(facts: ImportedDive, { element, waypoints }: UddfDive): ImportedDive {
  const remarks = paragraphsOf(element.all('informationafterdive', 'observations', 'notes'));
  const tankIndexOf = tankIndexer(factsOf(element, 'tankdata'));
  return {
    ...facts,
    timeKnown: !remarks.includes(REMARKS.timeUnknown),
    tags: remarksAfter(REMARKS.tag, remarks),
    favourite: remarks.includes(REMARKS.favourite),
    samples: waypoints.flatMap((waypoint) => toSample(waypoint, tankIndexOf)),
  };
}

function correctOffset({ utcOffsetMin }: Start): number | null {
  return utcOffsetMin && Math.abs(utcOffsetMin) <= MAX_MISPLACED_HOURS
    ? Math.max(-12, utcOffsetMin) * 60
    : utcOffsetMin;
}

/** Other apps write 0 for what they don't know, and 273.15 K for an unknown temperature. */
function completeForeignDive(
  facts: ImportedDive,
  { element, waypoints, entry }: UddfDive,
  definitions: Definitions,
  log: Log,
): ImportedDive {
  const tankIndexOf = tankIndexer(factsOf(element, 'tankdata'));
  // Water at exactly 0 °C is believed where other readings come close to it.
  const isIcy = waypoints.some(({ tempC }) => tempC && tempC < 2);
  const profile = new Profile(entry);
  for (const { timeS, depthM, tempC, pressures } of waypoints) {
    for (const { ref, bar } of pressures ?? []) profile.addPressure(tankIndexOf(ref), bar);
    if (tempC || isIcy) profile.addTemperature(tempC);
    profile.addDepth(timeS, depthM);
  }
  const mixRefs = [...waypoints.flatMap(({ mixRef }) => mixRef ?? []), ...refsOf(factsOf(element, 'link'))];
  return completeDive(
    {
      ...facts,
      utcOffsetMin: correctOffset(facts),
      avgDepthM: facts.avgDepthM || null,
      waterTempC: facts.waterTempC || null,
      visibilityM: facts.visibilityM || null,
      weightsKg: facts.weightsKg || null,
      gasesBreathed: definitions.resolve('mix', [...new Set(mixRefs)]).flatMap((mix) => findGas(mix, entry) ?? []),
    },
    profile,
    log,
  );
}

export function readUddfDive(dive: UddfDive, definitions: Definitions, log: Log): ImportedDive {
  const facts = readFacts(dive, definitions, log);
  return definitions.isOwnExport ? restoreOwnDive(facts, dive) : completeForeignDive(facts, dive, definitions, log);
}

/** AP DiveSight writes an empty stand-in for the dive before, to hang a surface interval on. */
export function isStub({ element, waypoints }: UddfDive): boolean {
  return waypoints.length === 0 && !findTimestamp(element) && !factOf(element, 'greatestdepth');
}
