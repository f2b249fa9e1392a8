export { DATE_ORDERS, type DateOrder } from './dates.ts';
export { FIELD_NAMES, FIELDS, type Field } from './fields.ts';
export type { ColumnMapping, SheetChoices, SheetMapping, SheetQuestion } from './mapping.ts';
export { readSpreadsheet, type SheetReading } from './read-spreadsheet.ts';
export { UNITS, type Unit, unitsOf } from './units.ts';
export { writeCsv } from './write-csv.ts';
