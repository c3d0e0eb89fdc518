import { importedAssetSchema, MAX_GROUP_COUNT, NAMEPLATE_FIELDS, toTagKey, type Asset, type ImportedAsset, type TagPreview } from '../assets';
import { AppError } from '../core';
import type { MessageKey, MessageValues } from '../i18n/message.types';
import { parseTypedNumber } from '../instructions/typed-number';
import { readTable, toCsv, type TableRow } from '../tables';

export const MOST_SHEET_ROWS = 50_000;
export const MOST_SHEET_BYTES = 10 * 1024 * 1024;

/** The first heading is the one that an export writes. The others are what maintenance systems write. */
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

export interface SheetAsset {
  row: number;
  asset: ImportedAsset;
}

export interface RowProblem {
  row: number;
  messageKey: MessageKey;
  values?: MessageValues;
}

export interface AssetSheet {
  assets: SheetAsset[];
  problems: RowProblem[];
}

/** What a spreadsheet program leaves of a long number, such as 4.79911E+11. Its last digits are gone. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;
/** The apostrophe that an export puts before text that would run as a formula. */
const FORMULA_GUARD = /^'(?=\s*[=+\-@＝＋－＠])/;

function degreesIn(cell: string): number | null {
  const typed = parseTypedNumber(cell.replace(/°$/, ''), null);
  // No place lies at 52,520 degrees, so a mark before three digits is a decimal mark.
  return typed.ok ? typed.value : typed.reason === 'ambiguous' ? typed.asDecimal : null;
}

function readRow({ cells, shifted }: TableRow<Column>): ImportedAsset | MessageKey[] {
  if (shifted) return ['assets.import.shifted'];
  if ([cells.tag, cells.serial, cells.iotDeviceId].some((cell) => ROUNDED_NUMBER.test(cell))) {
    return ['assets.import.rounded'];
  }
  const filled = (columns: readonly Column[]): Record<string, string> =>
    Object.fromEntries(columns.filter((name) => cells[name]).map((name) => [name, cells[name].replace(FORMULA_GUARD, '')]));
  const { data, error } = importedAssetSchema.safeParse({
    tag: '',
    name: '',
    ...filled(['tag', 'name', 'type', 'site', 'iotDeviceId']),
    ...((cells.lat || cells.lng) && { location: { lat: degreesIn(cells.lat), lng: degreesIn(cells.lng) } }),
    nameplate: filled(NAMEPLATE_FIELDS),
  });
  return data ?? error.issues.map(({ message }) => message as MessageKey);
}

/** Throws an `AppError` for a fault of the whole file, and lists the faults of single rows. */
export function readAssetSheet(bytes: Uint8Array): AssetSheet {
  const { rows } = readTable<Column>(bytes, {
    columns: COLUMNS,
    required: ['tag', 'name'],
    mostRows: MOST_SHEET_ROWS,
    mostBytes: MOST_SHEET_BYTES,
  });
  const byTag = new Map<string, SheetAsset>();
  const problems: RowProblem[] = [];
  for (const tableRow of rows) {
    const { row } = tableRow;
    const asset = readRow(tableRow);
    if (Array.isArray(asset)) {
      problems.push(...[...new Set(asset)].map((messageKey) => ({ row, messageKey })));
      continue;
    }
    const first = byTag.get(toTagKey(asset.tag));
    if (first) problems.push({ row, messageKey: 'assets.import.repeated', values: { tag: asset.tag, first: first.row } });
    else byTag.set(toTagKey(asset.tag), { row, asset });
  }

  const assets = [...byTag.values()];
  for (const group of ['site', 'type'] as const) {
    if (new Set(assets.flatMap(({ asset }) => asset[group]?.toLowerCase() ?? [])).size > MAX_GROUP_COUNT) {
      throw new AppError('invalid-argument', 'assets.errors.tooManyGroups', { most: MAX_GROUP_COUNT });
    }
  }
  return { assets, problems };
}

/** A spreadsheet program turns `007` into `7` on opening a CSV. Importing that would give the machine a twin. */
export function lostZeroProblems(assets: readonly SheetAsset[], lostZeros: TagPreview['lostZeros']): RowProblem[] {
  const rowOf = new Map(assets.map(({ row, asset }) => [toTagKey(asset.tag), row]));
  return lostZeros
    .filter(({ stored }) => !rowOf.has(toTagKey(stored)))
    .map((values) => ({ row: rowOf.get(toTagKey(values.tag)) ?? 0, messageKey: 'assets.import.lostZeros', values }));
}

/** With no assets it is the template for an import. */
export function assetsToCsv(assets: readonly Asset[]): string {
  const columns = Object.keys(COLUMNS) as Column[];
  const rows = assets.map((asset) => {
    const cells = { ...asset, ...asset.nameplate, lat: asset.location?.lat, lng: asset.location?.lng };
    return columns.map((column) => cells[column] ?? null);
  });
  return toCsv([columns.map((column) => COLUMNS[column][0]), ...rows]);
}
