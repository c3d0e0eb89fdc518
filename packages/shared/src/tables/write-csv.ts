import Papa from 'papaparse';

// Papa's own pattern misses text with a line break in it, and a sign after spaces or in full width.
const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/**
 * CSV that a spreadsheet program opens as written. Text that would run as a formula gets a leading
 * apostrophe, so pass numbers as numbers: `-3` then stays a number. The byte-order mark makes Excel read UTF-8.
 */
export function toCsv(rows: readonly (readonly (string | number | null)[])[]): string {
  const csv = Papa.unparse([...rows], {
    escapeFormulae: FORMULA_PREFIX,
    quotes: (value: unknown) => typeof value === 'string' && /[;\t]/.test(value),
  });
  return `\ufeff${csv}\r\n`;
}
