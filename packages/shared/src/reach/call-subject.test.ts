import { expect, test } from 'vitest';
import { buildCallJob } from '.';
import { createStep, type Run } from '../instructions';

const steps = [
  createStep({ id: 'temperature', input: { kind: 'number', unit: '°C', min: null, max: null } }),
  createStep({ id: 'pressure', input: { kind: 'number', unit: 'bar', min: null, max: null } }),
];
const confirmedAnswer = { stepId: 'temperature', value: 85, superseded: false };

test.each([
  ['the value typed on the current step', '4.2', [confirmedAnswer], '4.2 bar'],
  ['a value typed in Arabic digits as Western digits', '٤٫٢', [], '4.2 bar'],
  ['the latest confirmed number', '', [confirmedAnswer, { stepId: 'guard', value: true }], '85 °C'],
  ['no superseded answer', '', [{ ...confirmedAnswer, superseded: true }], null],
])('the call job reports %s', (_title, text, answers, expected) => {
  const run = {
    instructionTitle: 'Bearing check',
    currentStepId: 'pressure',
    currentStepOrder: 3,
    entry: { text },
    answers,
  } as Run;
  expect(buildCallJob(run, steps)).toEqual({ title: 'Bearing check', step: 3, answer: expected });
});
