import { dequal } from 'dequal';
import * as z from 'zod';
import { narrowerVisibility } from '../common/index.ts';
import {
  buddySchema,
  type Displaced,
  type Dive,
  type DiveFields,
  type DiveRows,
  displacedSchema,
  diveFieldsSchema,
  MAX_ROWS,
  originSchema,
  photoSchema,
  sightingSchema,
} from './dive.ts';
import { carryStamp } from './stamp.ts';

/** Fields that only make sense together travel, and conflict, together. */
export const FIELD_GROUPS = {
  timing: ['startAt', 'timeKnown', 'utcOffsetMin', 'durationS'],
  depths: ['maxDepthM', 'avgDepthM'],
  site: ['siteId', 'siteName', 'position'],
  waterTemp: ['waterTempC'],
  waterVisibility: ['visibilityM'],
  tanks: ['tanks'],
  weights: ['weightsKg'],
  notes: ['notes'],
  trip: ['trip'],
  tags: ['tags'],
  favourite: ['favourite'],
  visibility: ['visibility'],
  profile: ['profile', 'source'],
  draft: ['draft'],
  binned: ['binned'],
} as const satisfies Record<string, readonly (keyof DiveFields)[]>;
export type FieldGroup = keyof typeof FIELD_GROUPS;

const GROUPS = Object.keys(FIELD_GROUPS) as FieldGroup[];
const ROW_KINDS = ['photos', 'sightings', 'buddies', 'origins', 'displaced'] as const satisfies (keyof DiveRows)[];

function rowChangeSchema<Row extends z.ZodType>(row: Row) {
  return z.object({ put: z.array(row).max(MAX_ROWS), remove: z.array(z.string()).max(MAX_ROWS) }).optional();
}

/** The old and new values of each changed group, and the rows put or removed. */
export const diveEditSchema = z.object({
  from: diveFieldsSchema.partial(),
  to: diveFieldsSchema.partial(),
  rows: z.object({
    photos: rowChangeSchema(photoSchema),
    sightings: rowChangeSchema(sightingSchema),
    buddies: rowChangeSchema(buddySchema),
    origins: rowChangeSchema(originSchema),
    displaced: rowChangeSchema(displacedSchema),
  }),
});
export type DiveEdit = z.infer<typeof diveEditSchema>;

interface Row {
  id: string;
  order?: number;
}
interface RowChange {
  put: Row[];
  remove: string[];
}

function groupValues(values: Partial<DiveFields>, group: FieldGroup): Partial<DiveFields> {
  const fields: readonly (keyof DiveFields)[] = FIELD_GROUPS[group];
  return Object.fromEntries(fields.filter((field) => field in values).map((field) => [field, values[field]]));
}

export function groupsIn(values: Partial<DiveFields>): FieldGroup[] {
  return GROUPS.filter((group) => FIELD_GROUPS[group].some((field) => field in values));
}

function diffRows(before: Row[], after: Row[]): RowChange | undefined {
  const put = after.filter((row) => !before.some((old) => dequal(old, row)));
  const remove = before.filter((old) => !after.some((row) => row.id === old.id)).map((old) => old.id);
  return put.length + remove.length > 0 ? { put, remove } : undefined;
}

/** Puts rows in the one order that every device agrees on. */
function changeRows(rows: Row[], change: RowChange = { put: [], remove: [] }): Row[] {
  const byId = new Map([...rows, ...change.put].map((row) => [row.id, row]));
  for (const id of change.remove) byId.delete(id);
  return [...byId.values()].sort((a, b) => (a.order ?? 0) - (b.order ?? 0) || (a.id < b.id ? -1 : 1));
}

function withRowChanges(dive: Dive, rows: DiveEdit['rows']): Dive {
  return { ...dive, ...Object.fromEntries(ROW_KINDS.map((kind) => [kind, changeRows(dive[kind], rows[kind])])) };
}

export function withOrderedRows(dive: Dive): Dive {
  return withRowChanges(dive, {});
}

/** Null where nothing changed. */
export function diffDives(before: Dive, after: Dive): DiveEdit | null {
  const edit: DiveEdit = { from: {}, to: {}, rows: {} };
  for (const group of GROUPS) {
    const [from, to] = [groupValues(before, group), groupValues(after, group)];
    if (dequal(from, to)) continue;
    Object.assign(edit.from, from);
    Object.assign(edit.to, to);
  }
  for (const kind of ROW_KINDS) {
    const change = diffRows(before[kind], after[kind]);
    if (change) Object.assign(edit.rows, { [kind]: change });
  }
  return Object.keys(edit.to).length + Object.keys(edit.rows).length > 0 ? edit : null;
}

/**
 * Where a group changed since the edit was made, the edit wins and the dive keeps the value that it displaced, under an
 * id derived from `editId`. Visibility is the exception: the narrower of the two wins.
 */
export function applyEdit(dive: Dive, edit: DiveEdit, editId: string): Dive {
  const next = { ...dive };
  const displaced: Displaced[] = [];
  for (const group of groupsIn(edit.to)) {
    const [current, to] = [groupValues(dive, group), groupValues(edit.to, group)];
    Object.assign(next, to);
    if (dequal(current, groupValues(edit.from, group)) || dequal(current, to)) continue;
    if (group === 'visibility') next.visibility = narrowerVisibility(dive.visibility, next.visibility);
    else displaced.push({ id: `${editId}:${group}`, values: current });
  }
  next.displaced = [...dive.displaced, ...displaced].slice(-MAX_ROWS);
  return withRowChanges(carryStamp(dive, next), edit.rows);
}

/** One edit with the effect of `first` and then `second`. */
export function combineEdits(first: DiveEdit, second: DiveEdit): DiveEdit {
  const combined: DiveEdit = { from: { ...second.from, ...first.from }, to: { ...first.to, ...second.to }, rows: {} };
  for (const kind of ROW_KINDS) {
    const [earlier, later]: (RowChange | undefined)[] = [first.rows[kind], second.rows[kind]];
    if (!earlier && !later) continue;
    const put = changeRows(earlier?.put ?? [], later);
    const removed = new Set([...(earlier?.remove ?? []), ...(later?.remove ?? [])]);
    for (const row of put) removed.delete(row.id);
    Object.assign(combined.rows, { [kind]: { put, remove: [...removed] } });
  }
  return combined;
}

/** Settles a conflict by taking the displaced values back, or by letting them go. */
export function settleDisplaced(dive: Dive, displaced: Displaced, choice: 'restore' | 'dismiss'): Dive {
  const values = choice === 'restore' ? displaced.values : {};
  return { ...dive, ...values, displaced: dive.displaced.filter((other) => other.id !== displaced.id) };
}
