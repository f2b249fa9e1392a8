import type { ImportedDive, Sample, Tank } from '@scuba-social/core/logbook';
import { celsiusToKelvin, roundTo } from '@scuba-social/core/units';
import { DECIMALS, LITRES_PER_CUBIC_METRE, PASCALS_PER_BAR } from '../reading/measures.ts';
import { escapeXml } from '../xml/escaping.ts';
import { GENERATOR_NAME, REMARKS } from './own-export.ts';

// Elements are written in the order that the UDDF 3.2 schema demands.

const group = (name: string, content: string): string => content && `<${name}>${content}</${name}>`;
const text = (name: string, value: string | null): string =>
  value === null ? '' : `<${name}>${escapeXml(value)}</${name}>`;
const link = (id: string | null, name = 'link'): string => (id === null ? '' : `<${name} ref="${id}"/>`);
const notes = (paragraphs: string[]): string => group('notes', paragraphs.map((line) => text('para', line)).join(''));

/** Room for the decimals of a value that is divided on its way to SI units. */
const SI_DECIMALS = DECIMALS + 3;
const number = (name: string, value: number | null, scale = 1): string =>
  value === null ? '' : `<${name}>${roundTo(value * scale, scale > 1 ? 1 : SI_DECIMALS)}</${name}>`;
const kelvin = (name: string, tempC: number | null): string =>
  number(name, tempC === null ? null : celsiusToKelvin(tempC));

/** The elements of one kind that dives link to, each written once however many dives share it. */
class Shared {
  private readonly idsByContent = new Map<string, string>();
  private readonly name: string;

  constructor(name: string) {
    this.name = name;
  }

  /** `variant` keeps apart elements that read the same, such as the two tanks of a sidemount dive. */
  idOf(content: string, variant = 0): string {
    const key = `${variant} ${content}`;
    const id = this.idsByContent.get(key) ?? `${this.name}-${this.idsByContent.size + 1}`;
    this.idsByContent.set(key, id);
    return id;
  }

  toXml(): string {
    return [...this.idsByContent]
      .map(([key, id]) => `\n<${this.name} id="${id}">${key.slice(key.indexOf(' ') + 1)}</${this.name}>`)
      .join('');
  }
}

interface Links {
  site: string | null;
  trip: string | null;
  computer: string | null;
  buddies: string[];
  tanks: { cylinder: string; mix: string | null }[];
}

function mixContent({ o2Pct, hePct }: Tank): string {
  const name = hePct ? `${o2Pct ?? '?'}/${hePct}` : `${o2Pct ?? '?'}%`;
  return text('name', name) + number('o2', o2Pct, 0.01) + number('he', hePct, 0.01);
}

function siteContent({ siteName, position }: ImportedDive): string {
  const coordinates =
    position && text('location', '') + number('latitude', position.lat) + number('longitude', position.lng);
  return text('name', siteName ?? '') + group('geography', coordinates ?? '');
}

class Head {
  private readonly sites = new Shared('site');
  private readonly trips = new Shared('trip');
  private readonly computers = new Shared('divecomputer');
  private readonly buddies = new Shared('buddy');
  private readonly cylinders = new Shared('tank');
  private readonly mixes = new Shared('mix');

  define(dive: ImportedDive): Links {
    const { computerModel: model, computerSerial: serial, trip } = dive;
    return {
      site: dive.siteName || dive.position ? this.sites.idOf(siteContent(dive)) : null,
      trip: trip ? this.trips.idOf(text('name', trip) + group('trippart', text('name', trip))) : null,
      computer:
        model || serial
          ? this.computers.idOf(text('name', model ?? '') + text('model', model) + text('serialnumber', serial))
          : null,
      buddies: dive.buddies.map((name) =>
        this.buddies.idOf(group('personal', text('firstname', name) + text('lastname', ''))),
      ),
      tanks: dive.tanks.map((tank, index) => ({
        cylinder: this.cylinders.idOf(text('name', tank.name ?? ''), index),
        mix: tank.o2Pct === null && tank.hePct === null ? null : this.mixes.idOf(mixContent(tank)),
      })),
    };
  }

  toXml(): string {
    const equipment = group('equipment', this.computers.toXml() + this.cylinders.toXml());
    return [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.2">',
      group('generator', text('name', GENERATOR_NAME) + text('type', 'logbook')),
      group(
        'diver',
        `<owner id="owner"><personal><firstname/><lastname/></personal>${equipment}</owner>${this.buddies.toXml()}`,
      ),
      group('divesite', this.sites.toXml()),
      group('divetrip', this.trips.toXml()),
      group('gasdefinitions', this.mixes.toXml()),
    ]
      .filter(Boolean)
      .join('\n');
  }
}

function timestamp({ startAt, utcOffsetMin }: ImportedDive): string {
  if (utcOffsetMin === null) return startAt;
  const minutes = Math.abs(utcOffsetMin);
  const clock = [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
  return `${startAt}${utcOffsetMin < 0 ? '-' : '+'}${clock}`;
}

function beforeDive(dive: ImportedDive, links: Links): string {
  return [
    ...[links.site, ...links.buddies].map((id) => link(id)),
    number('divenumber', dive.number !== null && dive.number > 0 ? dive.number : null),
    text('datetime', timestamp(dive)),
    group('equipmentused', number('leadquantity', dive.weightsKg) + link(links.computer)),
    link(links.trip, 'tripmembership'),
  ].join('');
}

function tankData(tank: Tank, links: Links['tanks'][number] | undefined): string {
  return [
    link(links?.mix ?? null),
    link(links?.cylinder ?? null),
    number('tankvolume', tank.volumeL, 1 / LITRES_PER_CUBIC_METRE),
    number('tankpressurebegin', tank.startBar ?? 0, PASCALS_PER_BAR),
    number('tankpressureend', tank.endBar, PASCALS_PER_BAR),
  ].join('');
}

function waypoint(sample: Sample, mix: string | null, links: Links): string {
  const pressures = links.tanks.map(({ cylinder }, index) => {
    const bar = sample.pressuresBar?.[index];
    return bar == null ? '' : `<tankpressure ref="${cylinder}">${roundTo(bar * PASCALS_PER_BAR, 1)}</tankpressure>`;
  });
  const content = number('depth', sample.depthM) + number('divetime', sample.tSec) + link(mix, 'switchmix');
  return `\n${group('waypoint', content + pressures.join('') + kelvin('temperature', sample.tempC))}`;
}

function observations(dive: ImportedDive, diveId: string): string {
  const species = dive.sightings.map(({ commonName, scientificName, count, speciesKey }, index) => {
    const names = text('trivialname', commonName) + text('scientificname', scientificName);
    const key = notes(speciesKey === null ? [] : [REMARKS.speciesKey + speciesKey]);
    return `<species id="${diveId}-species-${index + 1}">${names}${number('abundance', count)}${key}</species>`;
  });
  const remarks = dive.tags.map((tag) => REMARKS.tag + tag);
  if (dive.favourite) remarks.push(REMARKS.favourite);
  if (!dive.timeKnown) remarks.push(REMARKS.timeUnknown);
  // The schema has no place for a species of unstated class, and a sighting does not carry one.
  return group('fauna', group('vertebrata', group('vertebratavarious', species.join('')))) + notes(remarks);
}

function afterDive(dive: ImportedDive, diveId: string): string {
  return [
    kelvin('lowesttemperature', dive.waterTempC),
    number('greatestdepth', dive.maxDepthM ?? 0),
    number('visibility', dive.visibilityM),
    notes(dive.notes === '' ? [] : dive.notes.split('\n')),
    number('diveduration', dive.durationS ?? 0),
    group('observations', observations(dive, diveId)),
    number('averagedepth', dive.avgDepthM),
  ].join('');
}

function diveXml(dive: ImportedDive, position: number, links: Links): string {
  const id = `dive-${position}`;
  const firstMix = links.tanks[0]?.mix ?? null;
  return [
    `\n<repetitiongroup id="group-${position}"><dive id="${id}">`,
    group('informationbeforedive', beforeDive(dive, links)),
    ...dive.tanks.map((tank, index) => group('tankdata', tankData(tank, links.tanks[index]))),
    group(
      'samples',
      dive.samples.map((sample, index) => waypoint(sample, index === 0 ? firstMix : null, links)).join(''),
    ),
    group('informationafterdive', afterDive(dive, id)),
    '</dive></repetitiongroup>',
  ]
    .filter(Boolean)
    .join('\n');
}

/** UDDF 3.2, a dive to a chunk. The chunks, joined and encoded as UTF-8, are the file. */
export function* writeUddf(dives: readonly ImportedDive[]): Generator<string, void, void> {
  const head = new Head();
  const linked = dives.map((dive) => ({ dive, links: head.define(dive) }));
  yield head.toXml();
  if (dives.length > 0) yield '\n<profiledata>';
  for (const [index, { dive, links }] of linked.entries()) yield diveXml(dive, index + 1, links);
  yield `${dives.length > 0 ? '\n</profiledata>' : ''}\n</uddf>\n`;
}
