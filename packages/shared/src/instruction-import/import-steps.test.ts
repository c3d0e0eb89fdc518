import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES, createTranslator } from '../i18n';
import { isBlockingFinding, checkSteps, stepsSchema } from '../instructions';
import { importSteps, buildTemplateCsv } from '.';

const t = createTranslator('en');
const HEADING = '\ufeffStep;Title;InputType;Min;Max;Condition;GoTo;MediaURL';
const fromText = (text: string) => importSteps(new TextEncoder().encode(text));
const fromRows = (...rows: string[]) => fromText([HEADING, ...rows].join('\r\n'));
const errorsOf = (...rows: string[]) =>
  fromRows(...rows).errors.map(({ row, messageKey, values }) => `${row}: ${t(messageKey, values)}`);

describe('importSteps', () => {
  it.each(LANGUAGES)('imports its own %s template with nothing to point out', (language) => {
    const { steps, errors } = fromText(buildTemplateCsv(createTranslator(language)));
    expect(errors).toEqual([]);
    expect(steps).toHaveLength(4);
    expect(checkSteps(steps)).toEqual([]);
  });

  it('reads a byte-order mark, semicolons, decimal commas, units and rule rows', () => {
    const { steps, rows, errors } = fromRows(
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
    (row) => {
      expect(errorsOf(row)).toEqual([expect.stringMatching(/^2: "1\.000" in \w+ is ambiguous/)]);
    },
  );

  it('takes three decimals when the rest of the file shows its decimal mark', () => {
    expect(fromRows('1;A;number;0,5;1,125').steps[0]?.input.max).toBe(1.125);
    expect(fromText('Step,Title,InputType,Max\n1,A,number,1.125').steps[0]?.input.max).toBe(1.125);
  });

  it('lists every bad row by its number', () => {
    const errors = errorsOf(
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

  it('takes 500 rows and refuses 501', () => {
    const rows = Array.from({ length: 501 }, (_, index) => `${index + 1};Check`);
    expect(fromRows(...rows.slice(1)).steps).toHaveLength(500);
    expect(errorsOf(...rows)).toEqual([expect.stringContaining('over 500 rows')]);
  });

  it('accepts only what the server would accept', () => {
    const cell = (...values: string[]) => fc.constantFrom('', '', ...values);
    const row = fc.tuple(
      cell('number', 'yesno'),
      cell('1', '9,5'),
      cell('5 bar'),
      cell('answer > 2', 'answer = no'),
      cell('1', '2', 'END'),
    );
    let accepted = 0;
    fc.assert(
      fc.property(fc.array(row, { minLength: 1, maxLength: 3 }), (rows) => {
        const { steps, errors } = fromRows(
          ...rows.map((cells, index) => [index + 1, 'Title', ...cells].join(';')),
        );
        if (errors.length > 0) return;
        accepted += 1;
        expect(checkSteps(stepsSchema.parse(steps)).filter(isBlockingFinding)).toEqual([]);
      }),
      { seed: 7, numRuns: 500 },
    );
    expect(accepted).toBeGreaterThan(10);
  });
});
