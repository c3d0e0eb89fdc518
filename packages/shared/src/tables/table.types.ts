import type { DecimalMark } from '../instructions/typed-number';

/** A number is one that the workbook itself stored as a number. */
export type Cell = string | number;

/** A row that is not blank. `row` is the number that a spreadsheet program shows beside it. */
export interface SheetRow {
  row: number;
  cells: Cell[];
}

export interface TableSpec<Column extends string> {
  /** Header aliases per column, matched ignoring case, spaces and punctuation. Messages use the first. */
  columns: Record<Column, readonly string[]>;
  required: readonly NoInfer<Column>[];
  maxRows: number;
  maxBytes: number;
}

export interface TableRow<Column extends string> {
  row: number;
  /** Trimmed text. A column that the file lacks is empty. */
  cells: Record<Column, string>;
  /** The cells that were stored as numbers. Their text has a decimal point, whatever the writer's language. */
  numeric: Column[];
  /** The row has more cells than the header, so an unquoted delimiter has shifted its values. */
  shifted: boolean;
}

export interface Table<Column extends string> {
  rows: TableRow<Column>[];
  /** The columns that the file has. */
  columns: Column[];
  /** The decimal mark of numbers written as text, where the format implies one. */
  decimalMark: DecimalMark | null;
}
