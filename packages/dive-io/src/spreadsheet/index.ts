export { DATE_ORDERS, type DateOrder } from './dates.ts';
export { FIELD_NAMES, FIELDS, type Field } from './fields.ts';
export {
  askDateOrder,
  type ColumnMapping,
  type SheetChoices,
  type SheetMapping,
  type SheetQuestion,
} from './mapping.ts';
export { readSpreadsheet, type SheetReading, spreadsheetSteps } from './read-spreadsheet.ts';
export { UNITS, type Unit, unitsOf } from './units.ts';
export { csvChunks, writeCsv } from './write-csv.ts';
