import { SaxesParser } from 'saxes';
import { AppError } from '../core';
import type { Cell, SheetRow } from './table.types';
import { unpackWorkbook } from './unpack-workbook';

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

type Attributes = Partial<Record<string, string>>;
type OnElement = (name: string, attributes: Attributes, text: string) => void;

const XML_CHUNK_LENGTH = 65_536;
const MAX_XML_DEPTH = 64;
const MAX_COLUMNS = 1024;
const DAYS_FROM_1900_TO_1970 = 25_569;

/** Streams `xml` and calls `onElement` at each closing tag. Phonetic runs (`rPh`) are skipped. */
function walkXml(xml: string | undefined, onElement: OnElement, isDone = (): boolean => false): void {
  if (!xml) return;
  const parser = new SaxesParser();
  const openTags: string[] = [];
  let text = '';
  parser.on('opentag', (tag) => {
    if (openTags.push(tag.name.replace(/^.*:/, '')) > MAX_XML_DEPTH) parser.fail('nested too deeply');
    text = '';
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('closetag', (tag) => {
    const name = openTags.pop() ?? '';
    if (openTags.at(-1) !== 'rPh') onElement(name, tag.attributes, text);
  });
  for (let start = 0; start < xml.length && !isDone(); start += XML_CHUNK_LENGTH) {
    parser.write(xml.slice(start, start + XML_CHUNK_LENGTH));
  }
  if (!isDone()) parser.close();
}

/** Excel writes a character that XML cannot hold, such as a carriage return, as `_x000D_`. */
function unescapeText(text: string): string {
  return text.replace(/_x([0-9a-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function readSharedStrings(xml: string | undefined): string[] {
  const strings: string[] = [];
  let runs = '';
  walkXml(xml, (name, _, text) => {
    if (name === 't') runs += text;
    if (name !== 'si') return;
    strings.push(unescapeText(runs));
    runs = '';
  });
  return strings;
}

/** The number format of each cell style, without its quoted text and bracketed colours. */
function readNumberFormats(xml: string | undefined): string[] {
  const custom = new Map<number, string>();
  let pending: number[] = [];
  let formatIds: number[] = [];
  walkXml(xml, (name, { numFmtId, formatCode = '' }) => {
    if (name === 'numFmt')
      custom.set(Number(numFmtId), formatCode.replace(/"[^"]*"|\[[^[\]]*\]|[\\_*]./g, ''));
    if (name === 'xf') pending.push(Number(numFmtId));
    if (name === 'cellXfs') formatIds = pending;
    if (name.endsWith('Xfs')) pending = [];
  });
  const isBuiltInDate = (id: number): boolean => (id >= 14 && id <= 22) || (id >= 45 && id <= 47);
  return formatIds.map(
    (id) => custom.get(id) ?? (id === 9 || id === 10 ? '%' : isBuiltInDate(id) ? 'd' : ''),
  );
}

/** A percentage, a date or a zero-padded code shows as something other than its stored number. */
function toDisplayedValue(stored: number, format: string): Cell {
  // Excel keeps 17 digits and shows 15.
  const roundToDisplayPrecision = (value: number): number => Number(value.toPrecision(15));
  if (format.includes('%')) return `${roundToDisplayPrecision(stored * 100)}%`;
  if (/[dmyhs]/i.test(format)) {
    return new Date((stored - DAYS_FROM_1900_TO_1970) * 86_400_000).toISOString().slice(0, 10);
  }
  if (/^00+$/.test(format) && /^\d+$/.test(String(stored)))
    return String(stored).padStart(format.length, '0');
  return roundToDisplayPrecision(stored);
}

function parseColumnIndex(reference: string): number {
  const letters = [...reference.toUpperCase().replace(/[^A-Z]/g, '')];
  return letters.reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

function readRows(xml: string, strings: string[], formats: string[], maxRows: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let [row, column] = [0, -1];
  let cells: Cell[] = [];
  let [content, formula] = ['', ''];

  const readCellValue = ({ t: type = 'n', s: style = '0' }: Attributes): Cell => {
    if (type === 's') return (content && strings[Number(content)]) ?? '';
    if (type === 'b') return content === '1' ? 'TRUE' : 'FALSE';
    if (type !== 'n') return unescapeText(content);
    // An uncalculated formula has no cached value and must not be read as an empty cell.
    return content
      ? toDisplayedValue(Number(content), formats[Number(style)] ?? '')
      : formula && `=${formula}`;
  };

  const onElement: OnElement = (name, attributes, text) => {
    if (name === 'v' || name === 't') content += text;
    if (name === 'f') formula = text;
    if (name === 'c') {
      column = attributes.r ? parseColumnIndex(attributes.r) : column + 1;
      const value = readCellValue(attributes);
      if (column < MAX_COLUMNS && String(value).trim()) cells[column] = value;
      [content, formula] = ['', ''];
    }
    if (name === 'row') {
      row = attributes.r ? Number(attributes.r) : row + 1;
      if (cells.length > 0)
        rows.push({ row, cells: Array.from(cells, (cell: Cell | undefined) => cell ?? '') });
      [cells, column] = [[], -1];
    }
  };
  walkXml(xml, onElement, () => rows.length >= maxRows);
  return rows;
}

function readSheets(parts: Map<string, string>, maxRows: number): Sheet[] {
  const paths = new Map<string | undefined, string>();
  walkXml(parts.get('_rels/workbook.xml.rels'), (_, { Id, Target = '' }) =>
    paths.set(Id, Target.toLowerCase().replace(/^\/?xl\//, '')),
  );
  const strings = readSharedStrings(parts.get('sharedstrings.xml'));
  const formats = readNumberFormats(parts.get('styles.xml'));
  const sheets = new Map<string, Sheet>();
  walkXml(parts.get('workbook.xml'), (element, { name = '', state = 'visible', ...attributes }) => {
    if (element !== 'sheet' || state !== 'visible') return;
    const path = paths.get(Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1]) ?? '';
    const xml = parts.get(path);
    if (xml && !sheets.has(path)) sheets.set(path, { name, rows: readRows(xml, strings, formats, maxRows) });
  });
  return [...sheets.values()];
}

/** Reads the visible sheets of an XLSX file, stopping each after about `maxRows` non-blank rows. */
export function readWorkbook(bytes: Uint8Array, maxRows: number): Sheet[] {
  let sheets: Sheet[];
  try {
    sheets = readSheets(unpackWorkbook(bytes), maxRows);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('invalid-argument', 'instructions.table.damaged', {}, { cause });
  }
  if (sheets.length === 0) throw new AppError('invalid-argument', 'instructions.table.format');
  return sheets;
}
