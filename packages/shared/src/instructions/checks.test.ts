import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isBlockingFinding, checkSteps, createStep, NO_INPUT, type InputKind, type Step } from '.';

function step(
  id: string,
  defaultNext: string | null,
  kind: InputKind = 'none',
  rules: [string, string | null][] = [],
) {
  const branches = rules.map(([condition, gotoStepId]) => ({ condition, gotoStepId }));
  return createStep({ id, title: id, defaultNext, input: { ...NO_INPUT, kind }, branches });
}

const found = (...steps: Step[]) =>
  checkSteps(steps).map(
    (finding) => `${finding.stepId} ${finding.code}${isBlockingFinding(finding) ? '!' : ''}`,
  );

describe('checkSteps', () => {
  it('accepts a loop that an input can leave', () => {
    expect(found(step('a', null, 'number', [['answer > 5', 'b']]), step('b', 'a'))).toEqual([]);
  });

  it('blocks what could not be run', () => {
    expect(found()).toEqual(['null noSteps!']);
    expect(found(step('a', 'gone'))).toEqual(['a targetMissing!']);
    expect(found(step('a', null, 'yesno', [['answer = no', 'gone']]))).toEqual(['a targetMissing!']);
    expect(found(step('a', null, 'yesno', [['answer > 3', null]]))).toEqual(['a conditionMismatch!']);
    expect(found(step('a', null, 'number', [['answer > ?', null]]))).toEqual(['a conditionUnreadable!']);
    expect(found({ ...step('a', null), title: ' ' })).toEqual(['a titleMissing!']);
    expect(found({ ...step('a', null), input: { kind: 'number', unit: null, min: 9, max: 1 } })).toEqual([
      'a minAboveMax!',
    ]);
  });

  it('points out a rule that earlier rules cover, and the step that only it leads to', () => {
    const shadowed = step('a', null, 'number', [
      ['answer > 50', null],
      ['answer > 80', 'b'],
    ]);
    expect(found(shadowed, step('b', null))).toEqual(['a ruleNeverWins', 'b unreachable']);
    expect(found(step('a', null, 'number', [['answer < 2 and answer > 6', null]]))).toEqual([
      'a ruleNeverWins',
    ]);
    expect(found(step('a', null, 'number', [['answer > 1 and answer < 1.1', null]]))).toEqual([]);
  });

  it('points out a loop that no answer leaves', () => {
    expect(
      found(
        step('a', null, 'yesno', [
          ['answer = yes', 'a'],
          ['answer = no', 'a'],
        ]),
      ),
    ).toEqual(['a neverFinishes']);
  });

  it('finds exactly the steps that lead back to themselves without an input', () => {
    const plans = fc.array(fc.record({ asks: fc.boolean(), next: fc.nat(7) }), {
      minLength: 7,
      maxLength: 7,
    });
    fc.assert(
      fc.property(plans, (plan) => {
        const returns = (start: number, at = start, left = 7): boolean => {
          const here = plan[at];
          return (
            !!here && !here.asks && left > 0 && (here.next === start || returns(start, here.next, left - 1))
          );
        };
        const steps = plan.map(({ asks, next }, index) =>
          step(`s${index}`, next === 7 ? null : `s${next}`, asks ? 'photo' : 'none'),
        );
        const looping = checkSteps(steps).filter(({ code }) => code === 'loopWithoutInput');
        expect(looping.map(({ stepId }) => stepId)).toEqual(
          steps.filter((_, index) => returns(index)).map(({ id }) => id),
        );
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
