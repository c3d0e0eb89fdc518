import {
  importedAssetSchema,
  MAX_GROUP_COUNT,
  NAMEPLATE_FIELDS,
  parseDegrees,
  toTagKey,
  type AssetFields,
  type ImportedAsset,
  type TagPreview,
} from '../assets';
import { AppError } from '../core';
import type { MessageKey, MessageValues } from '../i18n/message.types';
import type { TableRow } from '../tables';

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Header aliases per column. An export writes the first; the others are common in maintenance systems. */
const COLUMNS = {
  tag: ['Tag', 'Asset tag', 'Tag number', 'Tag no', 'Asset ID', 'Asset number', 'Equipment ID', 'الوسم'],
  name: ['Name', 'Asset name', 'Equipment name', 'Description', 'الاسم'],
  type: ['Type', 'Asset type', 'Equipment type', 'Category', 'النوع'],
  site: ['Site', 'Plant', 'Location', 'الموقع'],
  iotDeviceId: ['Device ID', 'IoT device ID', 'Sensor device ID', 'Device', 'معرّف الجهاز'],
  lat: ['Latitude', 'Lat'],
  lng: ['Longitude', 'Lng', 'Lon', 'Long'],
  manufacturer: ['Manufacturer', 'Make'],
  model: ['Model', 'Model number', 'Model no'],
  serial: ['Serial', 'Serial number', 'Serial no', 'S/N'],
  power: ['Power'],
  voltage: ['Voltage'],
  speed: ['Speed'],
} as const;
type Column = keyof typeof COLUMNS;

export interface AssetRow {
  row: number;
  asset: ImportedAsset;
}

export interface RowError {
  row: number;
  /** The header of the invalid cell. Absent when the error concerns the whole row. */
  column?: string;
  messageKey: MessageKey;
  values?: MessageValues;
}

export interface AssetSheet {
  rows: AssetRow[];
  errors: RowError[];
}

/** A long number that a spreadsheet program saved with lost precision, such as 4.79911E+11. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;
/** The apostrophe that an export inserts before text that would run as a formula. */
const FORMULA_ESCAPE = /^'(?=\s*[=+\-@＝＋－＠])/;
const IDENTIFIER_COLUMNS = ['tag', 'serial', 'iotDeviceId'] as const;

function pickNonEmptyCells(
  cells: Record<Column, string>,
  columns: readonly Column[],
): Record<string, string> {
  return Object.fromEntries(
    columns
      .filter((column) => cells[column])
      .map((column) => [column, cells[column].replace(FORMULA_ESCAPE, '')]),
  );
}

function parseRow({ row, cells, shifted }: TableRow<Column>): { asset?: ImportedAsset; errors: RowError[] } {
  if (shifted) return { errors: [{ row, messageKey: 'assets.import.shifted' }] };
  const roundedColumn = IDENTIFIER_COLUMNS.find((column) => SCIENTIFIC_NOTATION.test(cells[column]));
  if (roundedColumn)
    return { errors: [{ row, column: COLUMNS[roundedColumn][0], messageKey: 'assets.import.rounded' }] };

  const { data, error } = importedAssetSchema.safeParse({
    tag: '',
    name: '',
    ...pickNonEmptyCells(cells, ['tag', 'name', 'type', 'site', 'iotDeviceId']),
    ...((cells.lat || cells.lng) && {
      location: { lat: parseDegrees(cells.lat), lng: parseDegrees(cells.lng) },
    }),
    nameplate: pickNonEmptyCells(cells, NAMEPLATE_FIELDS),
  });
  const errors = (error?.issues ?? []).map(({ path, message }) => ({
    row,
    column: COLUMNS[path.at(-1) as Column][0],
    messageKey: message as MessageKey,
  }));
  return { asset: data, errors };
}

function assertGroupCounts(rows: readonly AssetRow[]): void {
  for (const field of ['site', 'type'] as const) {
    const names = new Set(rows.flatMap(({ asset }) => asset[field]?.toLowerCase() ?? []));
    if (names.size > MAX_GROUP_COUNT)
      throw new AppError('invalid-argument', 'assets.errors.tooManyGroups', { max: MAX_GROUP_COUNT });
  }
}

/** Returns the valid rows and the row errors. Rejects with an `AppError` for a file-level error. */
export async function readAssetSheet(bytes: Uint8Array): Promise<AssetSheet> {
  // The table parsers are loaded on demand, which keeps them out of the app's startup bundle.
  const { readTable } = await import('../tables');
  const table = readTable<Column>(bytes, {
    columns: COLUMNS,
    required: ['tag', 'name'],
    maxRows: MAX_IMPORT_ROWS,
    maxBytes: MAX_IMPORT_BYTES,
  });
  const rowsByTagKey = new Map<string, AssetRow>();
  const errors: RowError[] = [];
  for (const tableRow of table.rows) {
    const { row } = tableRow;
    const { asset, errors: rowErrors } = parseRow(tableRow);
    errors.push(...rowErrors);
    if (!asset) continue;
    const firstRow = rowsByTagKey.get(toTagKey(asset.tag))?.row;
    if (firstRow)
      errors.push({ row, messageKey: 'assets.import.duplicateTag', values: { tag: asset.tag, firstRow } });
    else rowsByTagKey.set(toTagKey(asset.tag), { row, asset });
  }
  const rows = [...rowsByTagKey.values()];
  assertGroupCounts(rows);
  return { rows, errors };
}

/** A spreadsheet program converts `007` to `7` when it opens a CSV. Importing that row would duplicate the asset. */
export function findStrippedTagErrors(
  rows: readonly AssetRow[],
  strippedTags: TagPreview['strippedTags'],
): RowError[] {
  const rowNumbers = new Map(rows.map(({ row, asset }) => [toTagKey(asset.tag), row]));
  return strippedTags
    .filter(({ storedTag }) => !rowNumbers.has(toTagKey(storedTag)))
    .map((values) => ({
      row: rowNumbers.get(toTagKey(values.tag)) ?? 0,
      messageKey: 'assets.import.strippedZeros',
      values,
    }));
}

/** With no assets, the result is the import template. */
export async function buildAssetCsv(assets: readonly AssetFields[]): Promise<string> {
  const { toCsv } = await import('../tables');
  const columns = Object.keys(COLUMNS) as Column[];
  const rows = assets.map((asset) => {
    const cells = { ...asset, ...asset.nameplate, lat: asset.location?.lat, lng: asset.location?.lng };
    return columns.map((column) => cells[column] ?? null);
  });
  return toCsv([columns.map((column) => COLUMNS[column][0]), ...rows]);
}
