import type { DecimalMark } from '../instructions/typed-number';

/** A number is one that the workbook itself stored as a number. */
export type Cell = string | number;

/** A row that is not blank. `row` is the number that a spreadsheet program shows beside it. */
export interface SheetRow {
  row: number;
  cells: Cell[];
}

export interface TableSpec<Column extends string> {
  /** The headings of each column. Case, spaces and punctuation do not matter, and messages use the first. */
  columns: Record<Column, readonly string[]>;
  required: readonly NoInfer<Column>[];
  mostRows: number;
  mostBytes: number;
}

export interface TableRow<Column extends string> {
  row: number;
  /** Trimmed text. A column that the file lacks is empty. */
  cells: Record<Column, string>;
  /** The cells that were stored as numbers. Their text has a decimal point, whatever the writer's language. */
  numeric: Column[];
  /** An unquoted separator inside a value has pushed the later cells along, so none can be trusted. */
  shifted: boolean;
}

export interface Table<Column extends string> {
  rows: TableRow<Column>[];
  /** The columns that the file has. */
  columns: Column[];
  /** The decimal mark of numbers written as text, where the format implies one. */
  decimalMark: DecimalMark | null;
}
