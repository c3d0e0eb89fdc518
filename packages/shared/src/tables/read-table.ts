import { AppError, normalizeText } from '../core';
import { decodeText } from './decode-text';
import { DELIMITERS, readDelimited, refuseBadQuotes } from './read-delimited';
import { readWorkbook } from './read-workbook';
import type { Cell, SheetRow, Table, TableRow, TableSpec } from './table.types';

/** Titles and export details may stand above the headings. */
const MOST_ROWS_ABOVE_DATA = 30;
const HEADING_SEARCH_LENGTH = 100_000;

interface Heading<Column extends string> {
  index: number;
  /** The column under each cell of the row. */
  columns: (Column | undefined)[];
  found: Column[];
}

function headingKey(cell: Cell): string {
  return normalizeText(String(cell).slice(0, 100)).replace(/\(.*\)|\[.*\]|[^\p{L}\p{N}]/gu, '');
}

/** The first row that names the most columns. */
function findHeading<Column extends string>(rows: SheetRow[], spec: TableSpec<Column>): Heading<Column> {
  const names = Object.keys(spec.columns) as Column[];
  let best: Heading<Column> = { index: 0, columns: [], found: [] };
  rows.slice(0, MOST_ROWS_ABOVE_DATA).forEach(({ cells }, index) => {
    const keys = cells.map(headingKey);
    // Of a column's spellings only the first that is present counts: `Title` wins over an extra `Name`.
    const byKey = new Map(
      names.map((name) => [spec.columns[name].map(headingKey).find((key) => keys.includes(key)), name]),
    );
    const columns = keys.map((key) => byKey.get(key));
    const found = names.filter((name) => columns.includes(name));
    if (found.length > best.found.length) best = { index, columns, found };
  });
  return best;
}

function missingFrom<Column extends string>({ found }: Heading<Column>, spec: TableSpec<Column>): Column[] {
  return spec.required.filter((name) => !found.includes(name));
}

function cleanText(cell: Cell | undefined): string {
  return String(cell ?? '')
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/(?![\n\t])\p{Cc}(\[[\d;]*m)?|[\u200b\ufeff]/gu, '')
    .trim();
}

function mapRows<Column extends string>(
  sheetRows: SheetRow[],
  spec: TableSpec<Column>,
  canShift: boolean,
): Omit<Table<Column>, 'decimalMark'> {
  if (sheetRows.length === 0) throw new AppError('invalid-argument', 'instructions.table.empty');
  const heading = findHeading(sheetRows, spec);
  const { columns, found } = heading;
  const label = (names: Column[]): string => names.map((name) => spec.columns[name][0]).join(', ');
  const missing = missingFrom(heading, spec);
  if (missing.length > 0) {
    throw new AppError('invalid-argument', 'instructions.table.columnMissing', { columns: label(missing) });
  }
  const twice = found.filter((name) => columns.indexOf(name) !== columns.lastIndexOf(name));
  if (twice.length > 0) {
    throw new AppError('invalid-argument', 'instructions.table.columnTwice', { columns: label(twice) });
  }
  const data = sheetRows.slice(heading.index + 1);
  if (data.length > spec.mostRows) {
    throw new AppError('invalid-argument', 'instructions.table.tooManyRows', { most: spec.mostRows });
  }

  // Some programs end every row but the heading with a separator.
  const allEndInSeparator = data.length > 1 && data.every(({ cells }) => cells[columns.length] === '');
  const width = columns.length + (allEndInSeparator ? 1 : 0);
  const places = (Object.keys(spec.columns) as Column[]).map(
    (name) => [name, columns.indexOf(name)] as const,
  );
  const rows = data
    .map(({ row, cells }): TableRow<Column> => {
      const texts = places.map(([name, place]) => [name, cleanText(cells[place])]);
      return {
        row,
        cells: Object.fromEntries(texts) as Record<Column, string>,
        numeric: places.filter(([, place]) => typeof cells[place] === 'number').map(([name]) => name),
        shifted: canShift && cells.length > width,
      };
    })
    .filter(({ cells }) => Object.values(cells).some(Boolean));
  if (rows.length === 0) throw new AppError('invalid-argument', 'instructions.table.noRows');
  return { rows, columns: found };
}

function tableFromText<Column extends string>(text: string, spec: TableSpec<Column>): Table<Column> {
  const top = text.slice(0, HEADING_SEARCH_LENGTH);
  const scores = DELIMITERS.map(
    (candidate) => findHeading(readDelimited(top, candidate, MOST_ROWS_ABOVE_DATA).rows, spec).found.length,
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
  const delimited = readDelimited(text, delimiter, spec.mostRows + MOST_ROWS_ABOVE_DATA + 1);
  refuseBadQuotes(delimited);
  // Spreadsheet programs separate with commas only where the decimal mark is a point.
  return { ...mapRows(delimited.rows, spec, true), decimalMark: delimiter === ',' ? '.' : null };
}

function tableFromWorkbook<Column extends string>(bytes: Uint8Array, spec: TableSpec<Column>): Table<Column> {
  const sheets = readWorkbook(bytes, spec.mostRows + MOST_ROWS_ABOVE_DATA + 1).map((sheet) => {
    const heading = findHeading(sheet.rows, spec);
    const isTable = missingFrom(heading, spec).length === 0 && sheet.rows.length > heading.index + 1;
    return { ...sheet, isTable, score: heading.found.length };
  });
  const [best] = [...sheets].sort((a, b) => Number(b.isTable) - Number(a.isTable) || b.score - a.score);
  const rivals = sheets.filter(({ isTable, score }) => isTable && score === best?.score);
  if (rivals.length > 1) {
    const names = rivals.map((sheet) => sheet.name).join(', ');
    throw new AppError('invalid-argument', 'instructions.table.severalSheets', { names });
  }
  return { ...mapRows(best?.rows ?? [], spec, false), decimalMark: null };
}

export function checkTableSize(size: number, mostBytes: number): void {
  if (size <= mostBytes) return;
  const megabytes = Math.round(mostBytes / 1024 / 1024);
  throw new AppError('invalid-argument', 'instructions.table.tooLarge', { megabytes });
}

/** Reads XLSX, CSV or TSV, told apart by content and not by name. Throws an `AppError` that names any fault of the whole file. */
export function readTable<Column extends string>(bytes: Uint8Array, spec: TableSpec<Column>): Table<Column> {
  checkTableSize(bytes.length, spec.mostBytes);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === 'PK\x03\x04') return tableFromWorkbook(bytes, spec);
  if (signature === '\xd0\xcf\x11\xe0')
    throw new AppError('invalid-argument', 'instructions.table.oldOrLocked');
  if (/^(%PDF|\x89PNG|\xff\xd8\xff)/.test(signature)) {
    throw new AppError('invalid-argument', 'instructions.table.format');
  }
  return tableFromText(decodeText(bytes), spec);
}
