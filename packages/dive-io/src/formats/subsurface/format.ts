import type { ImportedDive } from '@scuba-social/core/logbook';
import { roundTo } from '@scuba-social/core/units';
import { completeDive } from '../reading/complete.ts';
import type { Entry } from '../reading/entry.ts';
import type { Log } from '../reading/log.ts';
import { DECIMALS } from '../reading/measures.ts';
import { NOT_KEPT } from '../reading/not-kept.ts';
import { requireStart } from '../reading/start.ts';
import type { XmlElement } from '../xml/element.ts';
import type { XmlFormat } from '../xml/tree-builder.ts';
import { readSeconds } from './clock.ts';
import { NOT_KEPT_FIELDS } from './not-kept.ts';
import { readProfile, SAMPLE_RUN } from './samples.ts';
import { readTanks } from './tanks.ts';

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
  const profile = readProfile(computer, entry, log);
  return completeDive(
    {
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
      // Last, because V8 builds a literal many times more slowly after a spread.
      ...requireStart(`${dive.attribute('date') ?? ''} ${dive.attribute('time') ?? ''}`),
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
    run: SAMPLE_RUN,
    readDive(dive, entry): void {
      log.add(() => {
        definitions ??= new Definitions(dive);
        return readDive(dive, definitions, entry, log);
      }, entry);
    },
  };
}
