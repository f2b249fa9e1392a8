import { foldText, newId, type Position, type Visibility } from '@scuba-social/core/common';
import {
  type Buddy,
  type Dive,
  type DiveProblem,
  diveSchema,
  durationMin,
  findDiveProblems,
  type RuleContext,
  type Sighting,
  type Tank,
} from '@scuba-social/core/logbook';
import { parseTypedNumber, type Quantity, roundTo, type Units, unitOf } from '@scuba-social/core/units';

const MEASURES = {
  maxDepthM: 'depth',
  avgDepthM: 'depth',
  waterTempC: 'temperature',
  visibilityM: 'depth',
  weightsKg: 'weight',
} as const;
const TANK_MEASURES = {
  volumeL: 'tankSize',
  startBar: 'pressure',
  endBar: 'pressure',
  o2Pct: null,
  hePct: null,
} as const;

type Typed<Measures> = Record<keyof Measures, string>;

export interface TankForm extends Typed<typeof TANK_MEASURES> {
  /** The tank as it was, or as its preset has it. */
  stored: Tank;
}

/** A dive as the editor holds it: numbers are what was typed, in the diver's units, under the names of the fields that they fill. */
export interface DiveForm extends Typed<typeof MEASURES> {
  date: string;
  time: string;
  durationS: string;
  site: { siteId: string | null; siteName: string; position: Position | null };
  tanks: TankForm[];
  notes: string;
  trip: string;
  tags: string[];
  buddies: Buddy[];
  sightings: Sighting[];
  photos: string[];
  visibility: Visibility;
  favourite: boolean;
  /** Typed into a list's box and not yet added to it. Saving adds it. */
  tagText: string;
  buddyText: string;
  sightingText: string;
}

export function toText(quantity: Quantity | null, metricValue: number | null, units: Units): string {
  if (metricValue === null) return '';
  if (!quantity) return String(roundTo(metricValue, 1));
  const unit = unitOf(quantity, units);
  return String(roundTo(unit.fromMetric(metricValue), unit.decimals + 1));
}

/** Text that was not touched gives back the stored value, so that opening a dive in feet never rounds its metres. */
function fromText(quantity: Quantity | null, text: string, stored: number | null, units: Units): number | null {
  if (text === toText(quantity, stored, units)) return stored;
  const typed = parseTypedNumber(text, { thousands: quantity === 'pressure' && units === 'imperial' });
  return typed === null || !quantity ? typed : roundTo(unitOf(quantity, units).toMetric(typed), 6);
}

function mapMeasures<Field extends string, Value>(
  measures: Record<Field, Quantity | null>,
  convert: (field: Field, quantity: Quantity | null) => Value,
): Record<Field, Value> {
  const fields = Object.keys(measures) as Field[];
  return Object.fromEntries(fields.map((field) => [field, convert(field, measures[field])])) as Record<Field, Value>;
}

export function toTankForm(tank: Tank, units: Units): TankForm {
  return { ...mapMeasures(TANK_MEASURES, (field, quantity) => toText(quantity, tank[field], units)), stored: tank };
}

function fromTankForm(form: TankForm, units: Units): Tank {
  const tank = mapMeasures(TANK_MEASURES, (field, quantity) =>
    fromText(quantity, form[field], form.stored[field], units),
  );
  return { name: tank.volumeL === form.stored.volumeL ? form.stored.name : null, ...tank };
}

export function toDiveForm(dive: Dive, units: Units): DiveForm {
  const { siteId, siteName, position, notes, tags, buddies, sightings, visibility, favourite } = dive;
  return {
    ...mapMeasures(MEASURES, (field, quantity) => toText(quantity, dive[field], units)),
    ...{ notes, tags, buddies, sightings, visibility, favourite },
    date: dive.startAt.slice(0, 10),
    time: dive.timeKnown ? dive.startAt.slice(11, 16) : '',
    durationS: dive.durationS === null ? '' : String(durationMin(dive.durationS)),
    site: { siteId, siteName, position },
    tanks: dive.tanks.map((tank) => toTankForm(tank, units)),
    trip: dive.trip ?? '',
    photos: dive.photos.map((photo) => photo.id),
    tagText: '',
    buddyText: '',
    sightingText: '',
  };
}

/** The names in a comma-separated text that the list does not have yet. */
export function newNames(text: string, taken: readonly string[]): string[] {
  const names = new Map(text.split(',').map((name) => [foldText(name.trim()), name.trim()]));
  for (const name of ['', ...taken]) names.delete(foldText(name));
  return [...names.values()];
}

export function buddyNamed(name: string): Buddy {
  return { id: newId(), name, userId: null };
}

export function freeTextSighting(commonName: string): Sighting {
  return { id: newId(), speciesKey: null, scientificName: null, commonName, count: 1 };
}

function timingOf(form: DiveForm, opened: DiveForm, base: Dive): Pick<Dive, 'startAt' | 'timeKnown' | 'durationS'> {
  const minutes = parseTypedNumber(form.durationS, { thousands: true });
  const time = form.time === opened.time ? base.startAt.slice(11) : `${form.time || '00:00'}:00`;
  const typedS = minutes === null ? null : Math.round(minutes * 60);
  return {
    startAt: `${form.date}T${time}`,
    timeKnown: form.time !== '',
    durationS: form.durationS === opened.durationS ? base.durationS : typedS,
  };
}

/** An unreadable number comes out as NaN, which `findFormProblems` names. Saving also confirms a draft. */
export function fromDiveForm(form: DiveForm, base: Dive, units: Units): Dive {
  const opened = toDiveForm(base, units);
  const samePhotos = form.photos.join() === opened.photos.join();
  const seenText = form.sightingText.trim();
  return {
    ...base,
    ...mapMeasures(MEASURES, (field, quantity) => fromText(quantity, form[field], base[field], units)),
    ...timingOf(form, opened, base),
    ...form.site,
    siteName: form.site.siteName.trim(),
    tanks: form.tanks.map((tank) => fromTankForm(tank, units)),
    notes: form.notes,
    trip: form.trip.trim() || null,
    tags: [...form.tags, ...newNames(form.tagText, form.tags)],
    buddies: [
      ...form.buddies,
      ...newNames(
        form.buddyText,
        form.buddies.map(({ name }) => name),
      ).map(buddyNamed),
    ],
    sightings: seenText ? [...form.sightings, freeTextSighting(seenText)] : form.sightings,
    photos: samePhotos ? base.photos : form.photos.map((id, order) => ({ id, order })),
    visibility: form.visibility,
    favourite: form.favourite,
    draft: false,
  };
}

/** Where a problem is shown, for those of a dive's fields that the form holds under another name. */
const FORM_FIELDS: Record<string, string> = {
  startAt: 'date',
  siteName: 'site',
  tags: 'tagText',
  buddies: 'buddyText',
  sightings: 'sightingText',
};

/** The first problem with each field, by its path in the form. */
export function findFormProblems(dive: Dive, context: RuleContext): DiveProblem[] {
  const unstorable = (diveSchema.safeParse(dive).error?.issues ?? []).map((issue) => ({
    field: issue.path.join('.'),
    message: issue.code === 'invalid_type' ? 'Enter a number.' : issue.message,
    unreadable: issue.code === 'invalid_type' || issue.code === 'invalid_format',
  }));
  const problems = [
    ...unstorable.filter(({ unreadable }) => unreadable),
    ...findDiveProblems(dive, context),
    ...unstorable,
  ];
  const byField = new Map<string, string>();
  for (const { field, message } of problems) {
    const path = FORM_FIELDS[field.split('.')[0] ?? ''] ?? field;
    if (!byField.has(path)) byField.set(path, message);
  }
  return [...byField].map(([field, message]) => ({ field, message }));
}
