import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { ImportedDive } from '@scuba-social/core/logbook';
import { plainCell } from './cells.ts';
import { findDateOrder, parseDate, type SheetDate } from './dates.ts';
import { FIELDS } from './fields.ts';
import { mapFields } from './map-fields.ts';
import { mapUnits } from './map-units.ts';
import { askDateOrder, type Column, type SheetChoices, type SheetMapping, type SheetQuestion } from './mapping.ts';
import { readDive, VITAL_FIELDS } from './read-dive.ts';
import { RowReader, type Sheet } from './row-reader.ts';
import { tooManyDives } from './rows.ts';
import { readTable, type Table } from './table.ts';
import { isOwnExport } from './write-csv.ts';

export interface SheetReading {
  /** Empty while there are questions. */
  dives: ImportedDive[];
  warnings: string[];
  /** The headers of the columns that hold something and are not imported. */
  notKept: string[];
  questions: SheetQuestion[];
  mapping: SheetMapping;
}

const MAX_LISTED_ROWS = 20;
const TOTALS = /^(totals?|totale|sum|summe|gesamt|somme|totaal|average|avg|mean|durchschnitt|moyenne)\b/;
const DIVING = /div|scuba|apn|ccr|tauch|plong|buce|i[mn]mers|duik|mergulh|dyk/;

function askAboutColumns(columns: Column[]): SheetQuestion[] {
  const fields = new Set(columns.map(({ field }) => field));
  if (!fields.has('date')) return [{ option: 'columns', message: 'Which column holds the date of each dive?' }];
  if (fields.has('maxDepth') || fields.has('duration')) return [];
  return [{ option: 'columns', message: 'Which columns hold the depth and the duration of each dive?' }];
}

function settleDateOrder(
  columns: Column[],
  choices: SheetChoices,
): Pick<SheetMapping, 'dateOrder'> & { questions: SheetQuestion[] } {
  const column = columns.find(({ field }) => field === 'date');
  const finding = findDateOrder(column?.values ?? []);
  if (finding.kind === 'settled')
    return { dateOrder: finding.order && (choices.dateOrder ?? finding.order), questions: [] };
  if (choices.dateOrder) return { dateOrder: choices.dateOrder, questions: [] };
  return { dateOrder: null, questions: [askDateOrder(finding.example, finding.readings)] };
}

function sheetOf(table: Table, mapping: SheetMapping): Sheet {
  const byField: Sheet['byField'] = new Map();
  mapping.columns.forEach((column, index) => {
    if (column.field) byField.set(column.field, [...(byField.get(column.field) ?? []), { ...column, index }]);
  });
  return { byField, verbatim: isOwnExport(table.headers) };
}

function* readDives(table: Table, mapping: SheetMapping): Generator<number, Pick<SheetReading, 'dives' | 'warnings'>> {
  const sheet = sheetOf(table, mapping);
  const tankCount = Math.max(
    0,
    ...mapping.columns.map(({ field, tank }) => (field && FIELDS[field].perTank ? tank + 1 : 0)),
  );
  const dives: ImportedDive[] = [];
  const leftOut: string[] = [];
  const inNotes = new Set<string>();
  let otherActivities = 0;
  let dateAbove: SheetDate | undefined;

  for (const [index, row] of table.rows.entries()) {
    yield index / table.rows.length;
    const cells = new RowReader(sheet, row);
    const hasDepth = cells.value('maxDepth', (plain) => /[1-9]/.test(plain));
    if (!hasDepth && cells.value('activity', (plain) => !DIVING.test(plain))) {
      otherActivities += 1;
      continue;
    }
    const stated = cells.value('date', (plain) => parseDate(plain, mapping.dateOrder ?? 'dmy'));
    const unreadDate = cells.unread[0]?.text;
    // People write the date once for all the dives of a day.
    const continuesDay =
      !stated && !/\d/.test(unreadDate ?? '') && hasDepth && !row.cells.some((cell) => TOTALS.test(plainCell(cell)));
    const date = stated ?? (continuesDay ? dateAbove : undefined);
    if (!date) {
      const reason = unreadDate ? `"${unreadDate.slice(0, 40)}" is not a date` : 'it has no date';
      leftOut.push(row.fault ?? `Row ${row.number} was left out: ${reason}.`);
      continue;
    }
    cells.unread.length = 0;
    const dive = readDive(cells, date, tankCount);
    if (!stated) dive.problems.push(`Row ${row.number} has no date, so it was given that of the dive above.`);
    if (row.fault) dive.problems.push(row.fault);
    for (const { field, header } of cells.unread) if (!VITAL_FIELDS.includes(field)) inNotes.add(header);
    dateAbove = { ...date, timeS: undefined };
    if (dives.push(dive) > LIMITS.importDives) throw tooManyDives();
  }

  const warnings = leftOut.slice(0, MAX_LISTED_ROWS);
  if (leftOut.length > MAX_LISTED_ROWS)
    warnings.push(`${leftOut.length - MAX_LISTED_ROWS} more rows without a date were left out.`);
  if (table.rows.length === 0) warnings.push('The sheet has a header and no dives.');
  if (otherActivities > 0) warnings.push(`Activities other than dives were left out: ${otherActivities}.`);
  for (const header of inNotes)
    warnings.push(`Some values in "${header}" are not figures. They were kept in the notes.`);
  return { dives, warnings };
}

/** `readSpreadsheet` in steps. It pauses by yielding the share of the rows that it has read. */
export function* spreadsheetSteps(text: string, choices: SheetChoices = {}): Generator<number, SheetReading> {
  const table = readTable(text);
  yield 0;
  if (table.headers.some((header) => /^sample (time|depth)/i.test(header))) {
    throw new AppError(
      'invalid_input',
      'This table has a row for each sample. Export the dive list, or the log as XML.',
    );
  }
  const columns = mapFields(table, choices);
  yield 0;
  const units = mapUnits(columns, choices);
  const { dateOrder, questions: aboutDates } = settleDateOrder(columns, choices);
  const questions = [...askAboutColumns(columns), ...aboutDates, ...units.questions];
  const mapping = { dateOrder, columns: columns.map(({ values, unitWords, ...column }) => column) };
  const notKept = columns.filter(({ field, values }) => !field && values.length > 0).map(({ header }) => header);
  const { dives, warnings } = questions.length > 0 ? { dives: [], warnings: [] } : yield* readDives(table, mapping);
  return { dives, warnings: [...units.warnings, ...warnings], notKept, questions, mapping };
}

/** Reads a table of dives, one to a row. What it cannot settle it asks, and `choices` holds the answers. */
export function readSpreadsheet(text: string, choices?: SheetChoices): SheetReading {
  const steps = spreadsheetSteps(text, choices);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
