import { AppError, normalizeText } from '../core';
import { decodeText } from './decode-text';
import { DELIMITERS, readDelimited, assertBalancedQuotes } from './read-delimited';
import { readWorkbook } from './read-workbook';
import type { Cell, SheetRow, Table, TableRow, TableSpec } from './table.types';

/** Title and metadata rows may precede the header. */
const MAX_PREAMBLE_ROWS = 30;
const HEADER_SEARCH_LENGTH = 100_000;

interface Header<Column extends string> {
  index: number;
  /** The column under each cell of the row. */
  columns: (Column | undefined)[];
  found: Column[];
}

function normalizeHeader(cell: Cell): string {
  return normalizeText(String(cell).slice(0, 100)).replace(/\(.*\)|\[.*\]|[^\p{L}\p{N}]/gu, '');
}

/** The header is the first row that matches the most columns. */
function findHeader<Column extends string>(rows: SheetRow[], spec: TableSpec<Column>): Header<Column> {
  const names = Object.keys(spec.columns) as Column[];
  let best: Header<Column> = { index: 0, columns: [], found: [] };
  rows.slice(0, MAX_PREAMBLE_ROWS).forEach(({ cells }, index) => {
    const keys = cells.map(normalizeHeader);
    // Only a column's first matching alias is used: `Title` takes precedence over an extra `Name`.
    const byKey = new Map(
      names.map((name) => [spec.columns[name].map(normalizeHeader).find((key) => keys.includes(key)), name]),
    );
    const columns = keys.map((key) => byKey.get(key));
    const found = names.filter((name) => columns.includes(name));
    if (found.length > best.found.length) best = { index, columns, found };
  });
  return best;
}

function getMissingColumns<Column extends string>(
  { found }: Header<Column>,
  spec: TableSpec<Column>,
): Column[] {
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
  const header = findHeader(sheetRows, spec);
  const { columns, found } = header;
  const formatColumnNames = (names: Column[]): string =>
    names.map((name) => spec.columns[name][0]).join(', ');
  const missing = getMissingColumns(header, spec);
  if (missing.length > 0) {
    throw new AppError('invalid-argument', 'instructions.table.columnMissing', {
      columns: formatColumnNames(missing),
    });
  }
  const duplicates = found.filter((name) => columns.indexOf(name) !== columns.lastIndexOf(name));
  if (duplicates.length > 0) {
    throw new AppError('invalid-argument', 'instructions.table.columnTwice', {
      columns: formatColumnNames(duplicates),
    });
  }
  const data = sheetRows.slice(header.index + 1);
  if (data.length > spec.maxRows) {
    throw new AppError('invalid-argument', 'instructions.table.tooManyRows', { max: spec.maxRows });
  }

  // Some programs end every row but the heading with a separator.
  const allEndInSeparator = data.length > 1 && data.every(({ cells }) => cells[columns.length] === '');
  const width = columns.length + (allEndInSeparator ? 1 : 0);
  const columnIndexes = (Object.keys(spec.columns) as Column[]).map(
    (name) => [name, columns.indexOf(name)] as const,
  );
  const rows = data
    .map(({ row, cells }): TableRow<Column> => {
      const texts = columnIndexes.map(([name, columnIndex]) => [name, cleanText(cells[columnIndex])]);
      return {
        row,
        cells: Object.fromEntries(texts) as Record<Column, string>,
        numeric: columnIndexes
          .filter(([, columnIndex]) => typeof cells[columnIndex] === 'number')
          .map(([name]) => name),
        shifted: canShift && cells.length > width,
      };
    })
    .filter(({ cells }) => Object.values(cells).some(Boolean));
  if (rows.length === 0) throw new AppError('invalid-argument', 'instructions.table.noRows');
  return { rows, columns: found };
}

function readTextTable<Column extends string>(text: string, spec: TableSpec<Column>): Table<Column> {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const scores = DELIMITERS.map(
    (candidate) => findHeader(readDelimited(prefix, candidate, MAX_PREAMBLE_ROWS).rows, spec).found.length,
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
  const delimited = readDelimited(text, delimiter, spec.maxRows + MAX_PREAMBLE_ROWS + 1);
  assertBalancedQuotes(delimited);
  // Spreadsheet programs separate with commas only where the decimal mark is a point.
  return { ...mapRows(delimited.rows, spec, true), decimalMark: delimiter === ',' ? '.' : null };
}

function readWorkbookTable<Column extends string>(bytes: Uint8Array, spec: TableSpec<Column>): Table<Column> {
  const sheets = readWorkbook(bytes, spec.maxRows + MAX_PREAMBLE_ROWS + 1).map((sheet) => {
    const header = findHeader(sheet.rows, spec);
    const isTable = getMissingColumns(header, spec).length === 0 && sheet.rows.length > header.index + 1;
    return { ...sheet, isTable, score: header.found.length };
  });
  const [best] = [...sheets].sort((a, b) => Number(b.isTable) - Number(a.isTable) || b.score - a.score);
  const candidates = sheets.filter(({ isTable, score }) => isTable && score === best?.score);
  if (candidates.length > 1) {
    const names = candidates.map((sheet) => sheet.name).join(', ');
    throw new AppError('invalid-argument', 'instructions.table.severalSheets', { names });
  }
  return { ...mapRows(best?.rows ?? [], spec, false), decimalMark: null };
}

export function checkTableSize(size: number, maxBytes: number): void {
  if (size <= maxBytes) return;
  const megabytes = Math.round(maxBytes / 1024 / 1024);
  throw new AppError('invalid-argument', 'instructions.table.tooLarge', { megabytes });
}

/** Reads XLSX, CSV or TSV, detected by content. Throws an `AppError` for a file-level error. */
export function readTable<Column extends string>(bytes: Uint8Array, spec: TableSpec<Column>): Table<Column> {
  checkTableSize(bytes.length, spec.maxBytes);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === 'PK\x03\x04') return readWorkbookTable(bytes, spec);
  if (signature === '\xd0\xcf\x11\xe0')
    throw new AppError('invalid-argument', 'instructions.table.oldOrLocked');
  if (/^(%PDF|\x89PNG|\xff\xd8\xff)/.test(signature)) {
    throw new AppError('invalid-argument', 'instructions.table.format');
  }
  return readTextTable(decodeText(bytes), spec);
}
