import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkSteps, createStep, isBlockingFinding, NO_INPUT, type InputKind, type Step } from '.';

function buildStep(
  id: string,
  defaultNext: string | null,
  kind: InputKind = 'none',
  rules: Record<string, string | null> = {},
) {
  const branches = Object.entries(rules).map(([condition, gotoStepId]) => ({ condition, gotoStepId }));
  return createStep({ id, title: id, defaultNext, input: { ...NO_INPUT, kind }, branches });
}

describe('checkSteps', () => {
  it.each<[string, Step[]]>([
    [
      'a cycle that an input can exit',
      [buildStep('a', null, 'number', { 'answer > 5': 'b' }), buildStep('b', 'a')],
    ],
    [
      'a rule that matches a narrow interval',
      [buildStep('a', null, 'number', { 'answer > 1 and answer < 1.1': null })],
    ],
  ])('accepts %s', (_, steps) => {
    expect(checkSteps(steps)).toEqual([]);
  });

  it.each<[string, string, Step[]]>([
    ['an empty instruction', 'noSteps', []],
    ['a missing default target', 'targetMissing', [buildStep('a', 'deleted')]],
    [
      'a missing branch target',
      'targetMissing',
      [buildStep('a', null, 'yesno', { 'answer = no': 'deleted' })],
    ],
    [
      'a numeric rule on a yes/no step',
      'conditionMismatch',
      [buildStep('a', null, 'yesno', { 'answer > 3': null })],
    ],
    ['an incomplete rule', 'conditionUnreadable', [buildStep('a', null, 'number', { 'answer > ?': null })]],
    ['a blank title', 'titleMissing', [createStep({ id: 'a', title: ' ' })]],
    [
      'inverted limits',
      'minAboveMax',
      [createStep({ id: 'a', title: 'A', input: { kind: 'number', unit: null, min: 9, max: 1 } })],
    ],
  ])('blocks %s with %s', (_, expectedCode, steps) => {
    expect(checkSteps(steps).filter(isBlockingFinding)).toMatchObject([{ code: expectedCode }]);
  });

  it.each<[string, string[], Step[]]>([
    [
      'a shadowed rule and its unreachable target',
      ['ruleNeverWins', 'unreachable'],
      [buildStep('a', null, 'number', { 'answer > 50': null, 'answer > 80': 'b' }), buildStep('b', null)],
    ],
    [
      'an unsatisfiable rule',
      ['ruleNeverWins'],
      [buildStep('a', null, 'number', { 'answer < 2 and answer > 6': null })],
    ],
    [
      'a cycle that no answer exits',
      ['neverFinishes'],
      [buildStep('a', null, 'yesno', { 'answer = yes': 'a', 'answer = no': 'a' })],
    ],
    [
      'a web link',
      ['linkNeedsConnection'],
      [createStep({ id: 'a', title: 'A', media: [{ kind: 'link', url: 'https://example.com' }] })],
    ],
  ])('warns about %s', (_, expectedCodes, steps) => {
    const warnings = checkSteps(steps).filter((finding) => !isBlockingFinding(finding));
    expect(warnings.map(({ code }) => code)).toEqual(expectedCodes);
  });

  it('reports exactly the steps on a cycle without an input', () => {
    const STEP_COUNT = 7;
    const graphs = fc.array(fc.record({ hasInput: fc.boolean(), next: fc.nat(STEP_COUNT) }), {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });
    fc.assert(
      fc.property(graphs, (nodes) => {
        function isOnCycle(startIndex: number, index = startIndex, remainingHops = STEP_COUNT): boolean {
          const node = nodes[index];
          if (!node || node.hasInput || remainingHops === 0) return false;
          return node.next === startIndex || isOnCycle(startIndex, node.next, remainingHops - 1);
        }
        const steps = nodes.map(({ hasInput, next }, index) =>
          buildStep(`s${index}`, next === STEP_COUNT ? null : `s${next}`, hasInput ? 'photo' : 'none'),
        );
        const findings = checkSteps(steps).filter(({ code }) => code === 'loopWithoutInput');
        expect(findings.map(({ stepId }) => stepId)).toEqual(
          steps.filter((_, index) => isOnCycle(index)).map(({ id }) => id),
        );
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
