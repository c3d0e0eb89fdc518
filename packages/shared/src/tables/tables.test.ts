import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readTable, toCsv } from '.';

const SPEC = {
  columns: { tag: ['Tag'], name: ['Name', 'Label'] },
  required: ['tag'],
  maxRows: 5,
  maxBytes: 1024 * 1024,
} as const;
const readContent = (content: string | Uint8Array) =>
  readTable(typeof content === 'string' ? strToU8(content) : content, SPEC);
const readRows = (content: string | Uint8Array) =>
  readContent(content).rows.map(({ row, cells }) => [row, cells.tag, cells.name]);

const buildTextCell = (reference: string, value: string) =>
  `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
const HEADER_ROW = `<row r="1">${buildTextCell('A1', 'Tag')}${buildTextCell('B1', 'Name')}</row>`;

function buildWorkbook(sheets: string[], parts: Record<string, string> = {}) {
  const files = {
    'xl/workbook.xml': `<workbook><sheets>${sheets.map((_, n) => `<sheet name="S${n}" r:id="r${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${sheets.map((_, n) => `<Relationship Id="r${n}" Target="worksheets/s${n}.xml"/>`).join('')}</Relationships>`,
    ...Object.fromEntries(
      sheets.map((rows, n) => [
        `xl/worksheets/s${n}.xml`,
        `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
      ]),
    ),
    ...parts,
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])), {
    level: 1,
  });
}

describe('text files', () => {
  it.each([
    ['a byte-order mark', '\ufeffTag,Name\r\nP1,"20 °C, dry"\r\n'],
    ['semicolons and a sep line', 'sep=;\nTag;Name\nP1;20 °C, dry\n;\n'],
    ['old Mac line ends and spaces', ' TAG , label\rP1, "20 °C, dry" '],
    ['Windows-1252', Buffer.from('Tag;Name\nP1;20 °C, dry', 'latin1')],
    ['UTF-16 with tabs', Buffer.from('\ufeffName\tTag\n20\u00a0°C, dry\tP1', 'utf16le')],
  ])('reads %s', (_, content) => expect(readRows(content)).toEqual([[2, 'P1', '20 °C, dry']]));

  it('numbers rows as a spreadsheet program does', () => {
    expect(readRows('Pumps\n\nTag,Name\nP1,"two\nlines"\n\nP2,x')).toEqual([
      [4, 'P1', 'two\nlines'],
      [6, 'P2', 'x'],
    ]);
  });

  it('marks a row that an unquoted comma has shifted', () => {
    expect(readContent('Tag,Name\nP1,1,5\nP2,x').rows.map(({ shifted }) => shifted)).toEqual([true, false]);
  });

  it.each([
    ['empty', ''],
    ['noRows', 'Tag,Name\n'],
    ['columnMissing', 'Name\nx'],
    ['columnTwice', 'Tag,tag\n1,2'],
    ['quote', 'Tag,Name\nP1,"open\nP2,x'],
    ['tooManyRows', `Tag\n${'x\n'.repeat(6)}`],
    ['tooLarge', new Uint8Array(SPEC.maxBytes + 1)],
    ['encoding', Buffer.from('Tag\n\xcd\xe0\xf1\xee\xf1', 'latin1')],
    ['oldOrLocked', Buffer.from('d0cf11e0', 'hex')],
    ['format', '%PDF-1.7'],
  ])('reports the error %s', (errorCode, content) =>
    expect(() => readContent(content)).toThrow(`instructions.table.${errorCode}`),
  );
});

describe('workbooks', () => {
  it('finds the table on a later sheet, and reads cells as they are shown', () => {
    const rows = `${HEADER_ROW}
      <row r="3"><c r="A3" s="1"><v>14</v></c><c r="B3" t="s"><v>0</v></c></row>
      <row r="4"><c r="A4"><v>0.30000000000000004</v></c><c r="B4" s="2"><v>0.8</v></c></row>
      <row r="5"><c r="A5" s="3"><v>45778</v></c><c r="B5"><f>A1</f></c></row>`;
    const file = buildWorkbook([`<row>${buildTextCell('A1', 'Notes')}</row>`, rows], {
      'xl/sharedStrings.xml':
        '<sst><si><r><t>Oil &amp;</t></r><r><t> air</t></r><rPh><t>hint</t></rPh></si></sst>',
      'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0000"/></numFmts>
        <cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="9"/><xf numFmtId="16"/></cellXfs></styleSheet>`,
    });
    expect(readRows(file)).toEqual([
      [3, '0014', 'Oil & air'],
      [4, '0.3', '80%'],
      [5, '2025-05-01', '=A1'],
    ]);
    expect(readContent(file).rows.map(({ numeric }) => numeric)).toEqual([[], ['tag'], []]);
  });

  it('does not choose between two tables', () => {
    const sheet = `${HEADER_ROW}<row>${buildTextCell('A2', 'P1')}</row>`;
    expect(() => readContent(buildWorkbook([sheet, sheet]))).toThrow('severalSheets');
  });

  it('refuses a small file that unpacks huge', () => {
    const file = buildWorkbook([' '.repeat(41 * 1024 * 1024)]);
    expect(file.length).toBeLessThan(SPEC.maxBytes);
    expect(() => readContent(file)).toThrow('unpacksHuge');
  });

  it('refuses a sheet that is cut short', () => {
    expect(() => readContent(buildWorkbook([`${HEADER_ROW}<row>${buildTextCell('A2', 'P1')}`]))).toThrow(
      'damaged',
    );
  });
});

describe('toCsv', () => {
  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=A1\nmore', '  =A1', '\t=A1', '＝A1'])(
    'escapes the formula %j',
    (cell) => {
      expect(toCsv([[cell]])).toBe(`\ufeff"'${cell}"\r\n`);
    },
  );

  it('leaves numbers as numbers, and quotes what another separator would split', () => {
    expect(toCsv([[-3, null, 'a;=1']])).toBe('\ufeff-3,,"a;=1"\r\n');
  });

  it('writes what the reader reads back', () => {
    const cell = fc
      .string({ unit: fc.constantFrom('a', ' ', ',', ';', '"', '\n', '\t', 'ض') })
      .map((middle) => `x${middle}x`);
    fc.assert(
      fc.property(cell, cell, (tag, name) => {
        expect(
          readRows(
            toCsv([
              ['Tag', 'Name'],
              [tag, name],
            ]),
          ),
        ).toEqual([[2, tag, name]]);
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});
