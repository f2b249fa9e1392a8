import { plainCell, textCell, verbatimCell } from './cells.ts';
import { FIELDS, type Field } from './fields.ts';
import type { ColumnMapping } from './mapping.ts';
import type { Row } from './rows.ts';
import type { Unit } from './units.ts';

export interface Sheet {
  /** The columns of each field, each with its index. */
  byField: Map<Field, (ColumnMapping & { index: number })[]>;
  /** True for our own export, whose cells mean exactly what they say. */
  verbatim: boolean;
}

export interface UnreadCell {
  field: Field;
  header: string;
  text: string;
}

/** Reads one row's cells by field, and remembers those that made no sense so that none is lost silently. */
export class RowReader {
  readonly unread: UnreadCell[] = [];
  readonly sheet: Sheet;
  readonly row: Row;

  constructor(sheet: Sheet, row: Row) {
    this.sheet = sheet;
    this.row = row;
  }

  /** The texts of all the field's columns. */
  texts(field: Field, tank = 0): string[] {
    return this.columnsOf(field, tank)
      .map(({ index }) => (this.sheet.verbatim ? verbatimCell : textCell)(this.row.cells[index] ?? ''))
      .filter((text) => text !== '');
  }

  text(field: Field, tank = 0): string | null {
    return this.texts(field, tank)[0] ?? null;
  }

  /** Null for a blank, and for a cell that `parse` cannot read. */
  value<T>(field: Field, parse: (plain: string, unit: Unit) => T | undefined, tank = 0): T | null {
    const [column] = this.columnsOf(field, tank);
    const cell = column && this.row.cells[column.index];
    const plain = cell ? plainCell(cell) : '';
    if (!column || !cell || plain === '') return null;
    const value = parse(plain, column.unit ?? 'm');
    if (value === undefined) this.unread.push({ field, header: column.header, text: textCell(cell) });
    return value ?? null;
  }

  unitOf(field: Field): Unit | undefined {
    return this.sheet.byField.get(field)?.[0]?.unit ?? undefined;
  }

  private columnsOf(field: Field, tank: number): (ColumnMapping & { index: number })[] {
    const columns = this.sheet.byField.get(field) ?? [];
    return FIELDS[field].perTank ? columns.filter((column) => column.tank === tank) : columns;
  }
}
