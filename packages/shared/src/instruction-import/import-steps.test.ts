import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../i18n';
import { createTranslator } from '../translator';
import { isBlockingFinding, checkSteps, stepsSchema } from '../instructions';
import { readTable, toCsv } from '../tables';
import { buildTemplateRows, importSteps } from '.';

const t = createTranslator('en');
const HEADER = '\ufeffStep;Title;InputType;Min;Max;Condition;GoTo;MediaURL';
const importText = (text: string) =>
  importSteps(async (spec) => readTable(new TextEncoder().encode(text), spec));
const importRows = (...rows: string[]) => importText([HEADER, ...rows].join('\r\n'));
const getErrorMessages = async (...rows: string[]) =>
  (await importRows(...rows)).errors.map(({ row, messageKey, values }) => `${row}: ${t(messageKey, values)}`);

describe('importSteps', async () => {
  it.each(LANGUAGES)('imports its own %s template with nothing to point out', async (language) => {
    const { steps, errors } = await importText(toCsv(buildTemplateRows(createTranslator(language))));
    expect(errors).toEqual([]);
    expect(steps).toHaveLength(4);
    expect(checkSteps(steps)).toEqual([]);
  });

  it('reads a byte-order mark, semicolons, decimal commas, units and rule rows', async () => {
    const { steps, rows, errors } = await importRows(
      '10;Measure; Number ;1,5;80 °C;Answer>=2,5;30',
      '10;;;;;answer < 0;end',
      '20;Grease;;;;;END',
      '30.0;Open',
    );
    expect(errors).toEqual([]);
    expect(rows).toEqual([[2, 3], [4], [5]]);
    expect(steps).toMatchObject([
      {
        input: { kind: 'number', min: 1.5, max: 80, unit: '°C' },
        branches: [
          { condition: 'answer ≥ 2.5', gotoStepId: 'step-3' },
          { condition: 'answer < 0', gotoStepId: null },
        ],
        defaultNext: 'step-2',
      },
      { defaultNext: null },
      { title: 'Open', defaultNext: null },
    ]);
  });

  it.each(['1;A;number;0;1.000', '1;A;number;0,5;1.000', '1;A;number;;;answer > 1.000;END'])(
    'does not guess at %s',
    async (row) => {
      expect(await getErrorMessages(row)).toEqual([
        expect.stringMatching(/^2: "1\.000" in \w+ is ambiguous/),
      ]);
    },
  );

  it.each([
    ['another number in the file', 'Step;Title;InputType;Min;Max\n1;A;number;0,5;1,125'],
    ['the delimiter', 'Step,Title,InputType,Max\n1,A,number,1.125'],
  ])('reads three decimals when %s implies the decimal mark', async (_, text) => {
    expect((await importText(text)).steps[0]?.input.max).toBe(1.125);
  });

  it('lists every bad row by its number', async () => {
    const errors = await getErrorMessages(
      '1;A;yesno;;;answer is;2',
      '2;B;number;90;80',
      '3;C;smell',
      '4;;',
      '',
      '5;E;;;;;99',
      '5;Again',
      '6;F;number;8O',
      '7;G;photo;;;answer > 1;1',
      '8;H;;;;;;javascript:alert(1)',
      '9;I;;1;2',
      '10;J;;;;;10',
      ';K',
    );
    const expected = [
      /^2: condition/,
      /^3: Min is greater/,
      /^4: unknown input/,
      /^5: Title is empty/,
      /^7: target not found$/,
      /^8: .*already on row 7/,
      /^9: .*not a number/,
      /^10: .*does not fit/,
      /^11: MediaURL/,
      /^12: Min and Max need/,
      /^13: .*loop/,
      /^14: Step is empty/,
    ];
    expect(errors).toEqual(expected.map((pattern) => expect.stringMatching(pattern)));
  });

  const buildRows = (rowCount: number) =>
    Array.from({ length: rowCount }, (_, index) => `${index + 1};Check`);

  it('accepts 500 rows', async () => {
    expect((await importRows(...buildRows(500))).steps).toHaveLength(500);
  });

  it('rejects 501 rows', async () => {
    expect(await getErrorMessages(...buildRows(501))).toEqual([expect.stringContaining('over 500 rows')]);
  });

  it('rejects a file over 5 MB', async () => {
    const { errors } = await importText('x'.repeat(5 * 1024 * 1024 + 1));
    expect(errors).toMatchObject([{ row: null, messageKey: 'instructions.table.tooLarge' }]);
  });

  it('accepts only what the server would accept', async () => {
    const createCellArbitrary = (...values: string[]) => fc.constantFrom('', '', ...values);
    const row = fc.tuple(
      createCellArbitrary('number', 'yesno'),
      createCellArbitrary('1', '9,5'),
      createCellArbitrary('5 bar'),
      createCellArbitrary('answer > 2', 'answer = no'),
      createCellArbitrary('1', '2', 'END'),
    );
    let acceptedCount = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 3 }), async (rows) => {
        const { steps, errors } = await importRows(
          ...rows.map((cells, index) => [index + 1, 'Title', ...cells].join(';')),
        );
        if (errors.length > 0) return;
        acceptedCount += 1;
        expect(checkSteps(stepsSchema.parse(steps)).filter(isBlockingFinding)).toEqual([]);
      }),
      { seed: 7, numRuns: 500 },
    );
    expect(acceptedCount).toBeGreaterThan(10);
  });
});
