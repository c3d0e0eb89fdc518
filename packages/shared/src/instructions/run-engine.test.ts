import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  abortRun,
  getVisitCaptures,
  confirmStep,
  EMPTY_ENTRY,
  linkSequentially,
  validateEntry,
  createStep,
  NO_INPUT,
  getActiveAnswers,
  startRun,
  undoLastStep,
  computeStepStatistics,
  countStoredBytes,
  type Entry,
  type Run,
  type Step,
} from '.';

const NUMBER = { kind: 'number', unit: '°C', min: 20, max: 80 } as const;

function start(steps: Step[], id = 'run') {
  const instruction = { id: 'check', orgId: 'org', title: 'Check', version: 1 };
  return startRun({
    id,
    instruction,
    steps,
    asset: null,
    technician: { id: 'tech', name: 'Technician' },
    now: 0,
  });
}

function answer(
  run: Run,
  steps: Step[],
  entry: Partial<Entry>,
  captureIds: string[] = [],
  now = run.stepShownAt + 1000,
) {
  const step = steps.find(({ id }) => id === run.currentStepId);
  const verdict = validateEntry(step?.input ?? NO_INPUT, { ...EMPTY_ENTRY, ...entry }, captureIds);
  if (!verdict.ready) throw new Error(`Missing ${verdict.missing}`);
  return confirmStep(run, steps, verdict.confirmation, now);
}

describe('the run engine', () => {
  it('follows the same path as a plain stack machine, through branches, loops and Back', () => {
    const SIZE = 6;
    const place = fc.nat(SIZE);
    const rule = fc.record({ above: fc.boolean(), limit: fc.nat(100), to: place });
    const plans = fc.array(fc.record({ rules: fc.array(rule, { maxLength: 3 }), otherwise: place }), {
      minLength: SIZE,
      maxLength: SIZE,
    });
    const moves = fc.array(fc.oneof(fc.nat(100), fc.nat(100), fc.constant('back' as const)), {
      maxLength: 40,
      size: 'max',
    });
    const idOf = (index: number) => (index === SIZE ? null : `s${index}`);

    fc.assert(
      fc.property(plans, moves, (plan, script) => {
        const steps = plan.map(({ rules, otherwise }, index) =>
          createStep({
            id: `s${index}`,
            order: index + 1,
            input: NUMBER,
            branches: rules.map(({ above, limit, to }) => ({
              condition: `answer ${above ? '>' : '<='} ${limit}`,
              gotoStepId: idOf(to),
            })),
            defaultNext: idOf(otherwise),
          }),
        );
        let run = start(steps);
        let at = 0;
        const stack: { at: number; value: number }[] = [];
        const everEntered: number[] = [];
        for (const move of script) {
          const here = plan[at];
          if (!here) break;
          if (move === 'back') {
            at = stack.pop()?.at ?? at;
            run = undoLastStep(run, steps, run.stepShownAt);
          } else {
            stack.push({ at, value: move });
            everEntered.push(move);
            at = here.rules.find(({ above, limit }) => move > limit === above)?.to ?? here.otherwise;
            run = answer(run, steps, { text: String(move), note: 'seen' });
          }
          // A restart reads the run back from storage.
          run = JSON.parse(JSON.stringify(run)) as Run;
          expect(run.currentStepId).toBe(idOf(at));
        }
        expect(run.state).toBe(at === SIZE ? 'completed' : 'in_progress');
        expect(getActiveAnswers(run).map(({ stepId, value }) => [stepId, value])).toEqual(
          stack.map((visit) => [idOf(visit.at), visit.value]),
        );
        expect(run.answers.map(({ value }) => value)).toEqual(everEntered);
        expect(run.outOfRange).toBe(everEntered.some((value) => value < 20 || value > 80));
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  it.each([
    [{ ...NO_INPUT, kind: 'yesno' }, {}, 'choice'],
    [{ ...NO_INPUT, kind: 'photo' }, {}, 'photo'],
    [NUMBER, {}, 'number'],
    [NUMBER, { text: 'hot' }, 'validNumber'],
    [NUMBER, { text: '1,475' }, 'clearNumber'],
    [NUMBER, { text: '80,1', note: '  ' }, 'note'],
    [{ ...NUMBER, kind: 'reading' }, { text: '-3' }, 'note'],
  ] as const)('does not let %j pass with %j', (input, entry, missing) => {
    expect(validateEntry(input, { ...EMPTY_ENTRY, ...entry }, [])).toMatchObject({ ready: false, missing });
  });

  it.each(['20', '80'])('counts the limit %s as in range', (text) => {
    expect(validateEntry(NUMBER, { ...EMPTY_ENTRY, text }, [])).toMatchObject({
      ready: true,
      range: 'within',
    });
  });

  const pair = linkSequentially([createStep({ id: 'a', input: NUMBER }), createStep({ id: 'b' })]);

  it('fills the earlier answer in again after Back', () => {
    const run = undoLastStep(answer(start(pair), pair, { text: '85,5', note: 'Hot' }), pair, 5000, ',');
    expect(run.entry).toEqual({ ...EMPTY_ENTRY, text: '85,5', note: 'Hot' });
  });

  it('needs a reason to abort, and then refuses every change', () => {
    expect(() => abortRun(start(pair), ' ', 1)).toThrow('reasonNeeded');
    const run = abortRun(answer(start(pair), pair, { text: '50' }), 'Pump restarted', 9000);
    expect(run).toMatchObject({
      state: 'aborted',
      abortReason: 'Pump restarted',
      currentStepId: 'b',
      finishedAt: 9000,
    });
    expect(() => answer(run, pair, {})).toThrow('runFinished');
    expect(() => undoLastStep(run, pair, 9001)).toThrow('runFinished');
  });

  it('asks for a new photo on each lap of a loop, and gives the old one back after Back', () => {
    const loop = [createStep({ id: 'a', input: { ...NO_INPUT, kind: 'photo' }, defaultNext: 'a' })];
    const captures = [{ id: 'first', stepId: 'a' }];
    const secondLap = answer(start(loop), loop, {}, ['first']);
    expect(getVisitCaptures(secondLap, captures)).toEqual([]);
    expect(getVisitCaptures(undoLastStep(secondLap, loop, 2000), captures)).toEqual(captures);
  });

  it('stops before the record outgrows a document, and can still be aborted', () => {
    const loop = [createStep({ id: 'a', input: NUMBER, defaultNext: 'a' })];
    const entry = { text: '90', note: 'ح'.repeat(500) };
    let run = answer(start(loop), loop, entry);
    run = { ...run, answers: Array.from({ length: 820 }, () => run.answers).flat() };
    expect(() => {
      for (let lap = 0; lap < 100; lap++) run = answer(run, loop, entry);
    }).toThrow('runFull');
    expect(countStoredBytes(abortRun(run, entry.note, 0))).toBeLessThan(1024 * 1024);
  });

  it('gives each step its median time and its count of runs out of range', () => {
    const runs = [10, 20, 3600].map((seconds, index) =>
      answer(
        start(pair, `run-${index}`),
        pair,
        { text: index ? '50' : '90', note: 'Seen' },
        [],
        seconds * 1000,
      ),
    );
    expect(computeStepStatistics(pair, runs)).toMatchObject([
      { runs: 3, medianMs: 20_000, outOfRange: 1 },
      { runs: 0, medianMs: 0, outOfRange: 0 },
    ]);
  });
});
