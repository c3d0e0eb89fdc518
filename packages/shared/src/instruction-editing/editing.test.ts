import { expect, it } from 'vitest';
import { createTranslator } from '../translator';
import { linkSequentially, insertStep, createStep, moveStep, removeStep } from '../instructions';
import { parseClauses, serializeClauses, summarizeCondition, computeFlowLayout, diffSteps } from '.';

const steps = linkSequentially(['a', 'b', 'c', 'd', 'e'].map((id) => createStep({ id, title: id })));

it('lists what the author changed, and not the steps that were only renumbered', () => {
  const edited = moveStep(insertStep(removeStep(steps, 'b'), 0, createStep({ id: 'x' })), 4, 1).map((step) =>
    step.id === 'c' ? { ...step, body: 'New' } : step,
  );
  expect(diffSteps(steps, edited)).toMatchObject([
    { kind: 'added', step: { id: 'x' } },
    { kind: 'changed', step: { id: 'e' }, moved: true, fields: [] },
    { kind: 'changed', step: { id: 'c' }, moved: false, fields: ['body'] },
    { kind: 'removed', step: { id: 'b' } },
  ]);
});

it('round-trips an incomplete rule through the rule builder', () => {
  const unfinished = 'answer > 80 or answer ≤ ? and answer ≠ 0';
  expect(parseClauses(unfinished).map(({ value }) => value)).toEqual([80, null, 0]);
  expect(serializeClauses(parseClauses(unfinished))).toBe(unfinished);
});

it('summarises a negated yes as No', () => {
  expect(summarizeCondition(createTranslator('en'), 'answer != yes')).toBe('No');
});

it('draws jumps that pass the same row in different lanes', () => {
  const targets: Record<string, string | null> = { a: null, b: 'b', d: 'c' };
  const flow = computeFlowLayout(
    steps.map((step) => (step.id in targets ? { ...step, defaultNext: targets[step.id] ?? null } : step)),
  );
  expect(flow.fallsThrough).toEqual([false, false, true, false, true]);
  expect(flow.jumps).toMatchObject([
    { from: 1, to: 1, lane: 0 },
    { from: 3, to: 2, lane: 0 },
    { from: 0, to: 5, lane: 1 },
  ]);
});

it('writes operators as words in Arabic, where bidi mirrors < and >', () => {
  expect(summarizeCondition(createTranslator('ar'), 'answer > 80 or answer ≤ -3')).not.toMatch(/[<>≤≥]/);
});
