import type { Passage } from '@nearhand/shared/knowledge';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { extractFields, extractSpokenProcedure, extractWrittenProcedures } from '.';

const toPassages = (texts: string[]): Passage[] =>
  texts.map((text) => ({
    text: text.replace('# ', ''),
    isHeading: text.startsWith('# '),
    page: 1,
    startSec: null,
  }));
const extractSteps = (...texts: string[]) => extractWrittenProcedures(toPassages(texts))[0]?.steps ?? [];
const extractFirstStep = (text: string) =>
  extractSteps(`1. ${text}`, '2. Remove the guard.', '3. Refit the guard.')[0]!;

describe('inputs', () => {
  test.each([
    ['Measure the temperature. It must be between 20 and 80 °C.', '°C', 20, 80],
    ['Record the pressure (4.5 ± 0.5 bar).', 'bar', 4, 5],
    ['Record the pressure (4,5 ± 0,5 bar).', 'bar', 4, 5],
    ['Measure the voltage: 400 V ± 10%.', 'V', 360, 440],
    ['Tighten the bolts to 40–45 Nm.', 'Nm', 40, 45],
    ['Measure the vibration. It must not exceed 4.5 mm/s.', 'mm/s', null, 4.5],
    ['Measure the pad. It must be at least 3 mm.', 'mm', 3, null],
    ['Measure the speed. It must be between 1,450 and 1,500 rpm.', 'rpm', 1450, 1500],
    ['Measure the brine. It must be between -10 and -5 °C.', '°C', -10, -5],
    ['Measure the speed. It mustn’t exceed 1500 rpm.', 'rpm', null, 1500],
    ['Measure the brine (–20 to 5 °C).', '°C', -20, 5],
    ['Tighten the bolts to 40\u201145 Nm.', 'Nm', 40, 45],
    ['Measure the vacuum. It must be between 5 and 10³ Pa.', null, null, null],
    ['Measure the current in A.', 'A', null, null],
  ])('"%s" is a number in %s from %s to %s', (text, unit, min, max) => {
    expect(extractFirstStep(text).input).toEqual({ kind: 'number', unit, min, max });
  });

  test.each([
    ['Wait at least 5 minutes.', 'none'],
    ['Replace the bearing with part 6205-2RS.', 'none'],
    ['Tighten bolt 3 to 25 Nm.', 'none'],
    ['Take a photo of the seal.', 'photo'],
    ['Is the guard in place?', 'yesno'],
  ])('"%s" has the input kind %s', (text, kind) => {
    expect(extractFirstStep(text).input.kind).toBe(kind);
  });

  test('an ambiguous number in a text with both decimal marks yields no limit', () => {
    const [step] = extractSteps(
      '1. Measure the load. It must be below 1.000 kg.',
      '2. Add 0,5 L of oil.',
      '3. Add 0.5 L of water.',
    );
    expect(step!.input.max).toBeNull();
  });

  test('every limit and branch value occurs in the source', () => {
    const numberArbitrary = fc.integer({ min: 1, max: 9999 }).map((value) => String(value / 10));
    const wordArbitrary = fc.constantFrom(
      'between',
      'and',
      'to',
      'below',
      'at least',
      'not',
      'bar',
      'mm',
      'bar. If it is',
      'mm, go to step 3.',
      'part A-',
      'max.',
    );
    fc.assert(
      fc.property(
        fc.array(fc.tuple(wordArbitrary, numberArbitrary, wordArbitrary), { minLength: 1, maxLength: 5 }),
        (phrases) => {
          const { input, branches } = extractFirstStep(`Measure the gap ${phrases.flat().join(' ')}`);
          const values = [
            input.min,
            input.max,
            ...branches.flatMap(({ condition }) => condition.match(/[\d.]+/g)),
          ];
          expect(phrases.flat()).toEqual(
            expect.arrayContaining(values.filter((value) => value !== null).map(String)),
          );
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('branches', () => {
  test.each([
    ['Measure the play. If it is below 0.3 mm, go to step 3.', 'answer < 0.3', 3],
    ['Measure the play. Skip to step 3 if it is no more than 2 mm.', 'answer ≤ 2', 3],
    ['Measure the gap (1–2 mm). If it is out of range, go to step 3.', 'answer < 1 or answer > 2', 3],
    ['Inspect the belt. If the belt is undamaged, go to the end.', 'answer = yes', null],
    ['Is the belt worn? If no, go to step 3.', 'answer = no', 3],
  ])('"%s" branches on "%s" to %s', (text, condition, goto) => {
    expect(extractFirstStep(text).branches).toEqual([{ condition, goto }]);
  });

  test('a jump to a step that does not exist yields no branch', () => {
    expect(extractFirstStep('Measure the play. If it is below 0.3 mm, go to step 9.').branches).toEqual([]);
  });

  test('"otherwise" sets the default next step', () => {
    expect(
      extractFirstStep('Measure the play. If it is above 1 mm, go to step 2, otherwise go to step 3.').next,
    ).toBe(3);
  });
});

describe('written procedures', () => {
  test('a warning is attached to the step that follows it', () => {
    const steps = extractSteps('1. Stop the pump.', 'CAUTION', 'The casing is hot.', '2. Open the casing.');
    expect(steps.map(({ body }) => body)).toEqual(['', 'CAUTION: The casing is hot.']);
  });

  test('the warnings of a safety section start every procedure', () => {
    const list = ['1. Stop the pump.', '2. Open the casing.'];
    const procedures = extractWrittenProcedures(
      toPassages(['# Safety', 'DANGER: High voltage.', '# Seal', ...list, '# Bearing', ...list]),
    );
    expect(procedures.map(({ steps }) => steps[0]!.body)).toEqual([
      'DANGER: High voltage.',
      'DANGER: High voltage.',
    ]);
  });

  test('a parts list is not a procedure', () => {
    expect(extractSteps('1. Housing', '2. Drain plug', '3. Check valve')).toEqual([]);
  });

  test('lettered sub-steps stay in the body of their step', () => {
    const steps = extractSteps(
      '1. Remove the cover.',
      'a) Loosen the screws.',
      'b) Lift the cover.',
      '2. Clean the filter.',
    );
    expect(steps.map(({ body }) => body)).toEqual(['a) Loosen the screws.\nb) Lift the cover.', '']);
  });

  test('imperative sentences in prose become steps', () => {
    const steps = extractSteps('Stop the pump. It takes a while. Then close the valve. Remove the cover.');
    expect(steps.map(({ title }) => title)).toEqual([
      'Stop the pump',
      'Then close the valve',
      'Remove the cover',
    ]);
  });
});

describe('spoken procedures', () => {
  const extractSpokenSteps = (...texts: string[]) =>
    extractSpokenProcedure(
      texts.map((text, index) => ({ text, isHeading: false, page: null, startSec: 5 * index })),
      [{ startSec: 0, title: 'Guard' }],
    ).steps;

  test('each instruction becomes a step at its time', () => {
    const steps = extractSpokenSteps('Okay, now remove the guard.', 'It is heavy.', 'Clean the shaft.');
    expect(steps.map(({ title, startSec }) => [title, startSec])).toEqual([
      ['Remove the guard', 0],
      ['Clean the shaft', 10],
    ]);
  });

  test('a spoken warning stays with its step', () => {
    expect(extractSpokenSteps('Fit the new seal.', 'Never touch the face.')).toMatchObject([
      { body: 'Never touch the face.' },
    ]);
  });

  test('a silent video yields one step per chapter', () => {
    const { steps } = extractSpokenProcedure(
      [],
      [
        { startSec: 0, title: 'Part 1' },
        { startSec: 9, title: 'Part 2' },
      ],
    );
    expect(steps.map(({ title }) => title)).toEqual(['Part 1', 'Part 2']);
  });
});

test.each([
  ['Manufacturer: Acme Pumps Model: NB 65-200', 'maker', 'Acme Pumps'],
  ['Manufacturer: Acme Pumps Model: NB 65-200', 'model', 'NB 65-200'],
  ['S/N 22-04118', 'serial', '22-04118'],
  ['Supply 230/400 V', 'voltage', '230/400 V'],
  ['Rated flow 45 m³/h', 'rating', '45 m³/h'],
  ['Order seal kit SK-2210.', 'partNumber', 'SK-2210'],
  ['The oil temperature must not exceed 90 °C.', 'limit', 'not exceed 90 °C'],
])('"%s" has the field %s = %s', (text, name, value) => {
  expect(extractFields(toPassages([text]))).toContainEqual(expect.objectContaining({ name, value }));
});

test('"step 3" refers to the item numbered 03', () => {
  const [step] = extractSteps(
    '01. Measure the gap. If it is below 2 mm, go to step 3.',
    '02. Add a shim.',
    '03. Refit the guard.',
  );
  expect(step!.branches).toEqual([{ condition: 'answer < 2', goto: 3 }]);
});

test.each([
  ['Kessler Motors GmbH', 'maker', 'Kessler Motors GmbH'],
  ['© 2021 Hale & Brook Ltd. All rights reserved.', 'maker', 'Hale & Brook Ltd'],
  ["It mustn't exceed 1500 rpm.", 'limit', "mustn't exceed 1500 rpm"],
])('"%s" yields the %s field "%s"', (text, name, value) => {
  expect(extractFields(toPassages([text]))).toMatchObject([{ name, value }]);
});
