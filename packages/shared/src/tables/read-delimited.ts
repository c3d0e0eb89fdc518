import Papa from 'papaparse';
import { AppError } from '../core';
import type { SheetRow } from './table.types';

export const DELIMITERS = [',', ';', '\t', '|'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

interface Delimited {
  rows: SheetRow[];
  /** The first row with a quotation mark that is opened and not properly closed. */
  badQuoteRow: number | null;
}

/** People type `a, "b, c"`. To a CSV parser, a quotation mark after a space is only a letter. */
function closeUpQuotes(text: string, delimiter: Delimiter): string {
  const edge = `[${delimiter}\\n]`;
  return text.replace(new RegExp(`(^|${edge}) *("[^"]*(?:""[^"]*)*") *(?=${edge}|$)`, 'g'), '$1$2');
}

/** The first `mostRows` rows that are not blank. */
export function readDelimited(text: string, delimiter: Delimiter, mostRows: number): Delimited {
  // Excel hides its `sep=` line, so it takes no row number.
  const lines = text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const result: Delimited = { rows: [], badQuoteRow: null };
  let row = 0;
  Papa.parse<string[]>(closeUpQuotes(lines, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      row += 1;
      if (errors.some((error) => error.type === 'Quotes')) result.badQuoteRow ??= row;
      const isCodeFence = cells.length === 1 && cells[0]?.startsWith('```');
      if (!isCodeFence && cells.some((cell) => cell.trim())) result.rows.push({ row, cells });
      if (result.rows.length >= mostRows) parser.abort();
    },
  });
  return result;
}

export function refuseBadQuotes({ badQuoteRow }: Delimited): void {
  if (badQuoteRow) throw new AppError('invalid-argument', 'instructions.table.quote', { row: badQuoteRow });
}
