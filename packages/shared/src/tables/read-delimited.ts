import Papa from 'papaparse';
import { AppError } from '../core';
import type { SheetRow } from './table.types';

export const DELIMITERS = [',', ';', '\t', '|'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

interface DelimitedRows {
  rows: SheetRow[];
  /** The first row with a quotation mark that is opened and not properly closed. */
  badQuoteRow: number | null;
}

/** Accepts `a, "b, c"`: a CSV parser treats a quote after a space as a literal character. */
function trimSpacesAroundQuotes(text: string, delimiter: Delimiter): string {
  const boundary = `[${delimiter}\\n]`;
  return text.replace(new RegExp(`(^|${boundary}) *("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)`, 'g'), '$1$2');
}

/** Parses the first `maxRows` non-blank rows. */
export function readDelimited(text: string, delimiter: Delimiter, maxRows: number): DelimitedRows {
  // Excel hides its `sep=` line, so it takes no row number.
  const lines = text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const result: DelimitedRows = { rows: [], badQuoteRow: null };
  let row = 0;
  Papa.parse<string[]>(trimSpacesAroundQuotes(lines, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      row += 1;
      if (errors.some((error) => error.type === 'Quotes')) result.badQuoteRow ??= row;
      const isCodeFence = cells.length === 1 && cells[0]?.startsWith('```');
      if (!isCodeFence && cells.some((cell) => cell.trim())) result.rows.push({ row, cells });
      if (result.rows.length >= maxRows) parser.abort();
    },
  });
  return result;
}

export function assertBalancedQuotes({ badQuoteRow }: DelimitedRows): void {
  if (badQuoteRow) throw new AppError('invalid-argument', 'instructions.table.quote', { row: badQuoteRow });
}
