import type { Units } from '@scuba-social/core/units';
import type { DateOrder } from './dates.ts';
import type { Field } from './fields.ts';
import type { Unit } from './units.ts';

export interface ColumnMapping {
  header: string;
  /** Null for a column that is not imported. */
  field: Field | null;
  /** The index of the tank, for a tank's fields. */
  tank: number;
  /** Applies to the cells that name no unit of their own. Null where the field has none, or it is still a question. */
  unit: Unit | null;
  /** The first few different values. */
  examples: string[];
}

/** How a sheet was understood. */
export interface SheetMapping {
  columns: ColumnMapping[];
  /** Null where the dates spell their order out, or it is still a question. */
  dateOrder: DateOrder | null;
}

/** What the diver has settled or corrected. */
export interface SheetChoices {
  dateOrder?: DateOrder;
  /** For the columns whose unit the sheet does not show. */
  units?: Units;
  /** By the column's index. */
  columns?: Record<number, { field?: Field | null; unit?: Unit }>;
  /** By the column's header, in any letter case. */
  columnsByName?: Record<string, Field | null>;
}

/** Something that the sheet leaves open, and the choice that settles it. */
export interface SheetQuestion {
  option: 'dateOrder' | 'units' | 'columns';
  message: string;
}

/** A column while its mapping is worked out. */
export interface Column extends ColumnMapping {
  /** Its non-blank cells, as `plainCell` gives them. */
  values: string[];
  /** The words of its header that may be a unit. */
  unitWords: string[];
}

const ORDER_NAMES = { dmy: 'day first', mdy: 'month first', ymd: 'year first' };

/** `readings` are the `YYYY-MM-DD` that the example would be in each order. */
export function askDateOrder(example: string, readings: { order: DateOrder; date: string }[]): SheetQuestion {
  const ways = readings.map(({ order, date }) => `${ORDER_NAMES[order]} (${date})`).join(' or ');
  return { option: 'dateOrder', message: `The dates can be read in more than one way. Is ${example} ${ways}?` };
}
