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

function startTestRun(steps: Step[], id = 'run') {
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

function submitEntry(
  run: Run,
  steps: Step[],
  entry: Partial<Entry>,
  captureIds: string[] = [],
  now = run.stepShownAt + 1000,
) {
  const step = steps.find(({ id }) => id === run.currentStepId);
  const validation = validateEntry(step?.input ?? NO_INPUT, { ...EMPTY_ENTRY, ...entry }, captureIds);
  if (!validation.ready) throw new Error(`Missing ${validation.missing}`);
  return confirmStep(run, steps, validation.confirmation, now);
}

describe('the run engine', () => {
  it('follows the same path as a plain stack machine, through branches, loops and Back', () => {
    const STEP_COUNT = 6;
    const targetIndex = fc.nat(STEP_COUNT);
    const rule = fc.record({ above: fc.boolean(), limit: fc.nat(100), to: targetIndex });
    const graphs = fc.array(fc.record({ rules: fc.array(rule, { maxLength: 3 }), otherwise: targetIndex }), {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });
    const actionSequences = fc.array(fc.oneof(fc.nat(100), fc.nat(100), fc.constant('back' as const)), {
      maxLength: 40,
      size: 'max',
    });
    const getStepId = (index: number) => (index === STEP_COUNT ? null : `s${index}`);

    fc.assert(
      fc.property(graphs, actionSequences, (graph, actions) => {
        const steps = graph.map(({ rules, otherwise }, index) =>
          createStep({
            id: `s${index}`,
            order: index + 1,
            input: NUMBER,
            branches: rules.map(({ above, limit, to }) => ({
              condition: `answer ${above ? '>' : '<='} ${limit}`,
              gotoStepId: getStepId(to),
            })),
            defaultNext: getStepId(otherwise),
          }),
        );
        let run = startTestRun(steps);
        let index = 0;
        const stack: { index: number; value: number }[] = [];
        const enteredValues: number[] = [];
        for (const action of actions) {
          const node = graph[index];
          if (!node) break;
          if (action === 'back') {
            index = stack.pop()?.index ?? index;
            run = undoLastStep(run, steps, run.stepShownAt);
          } else {
            stack.push({ index, value: action });
            enteredValues.push(action);
            index = node.rules.find(({ above, limit }) => action > limit === above)?.to ?? node.otherwise;
            run = submitEntry(run, steps, { text: String(action), note: 'seen' });
          }
          // A restart reads the run back from storage.
          run = JSON.parse(JSON.stringify(run)) as Run;
          expect(run.currentStepId).toBe(getStepId(index));
        }
        expect(run.state).toBe(index === STEP_COUNT ? 'completed' : 'in_progress');
        expect(getActiveAnswers(run).map(({ stepId, value }) => [stepId, value])).toEqual(
          stack.map((visit) => [getStepId(visit.index), visit.value]),
        );
        expect(run.answers.map(({ value }) => value)).toEqual(enteredValues);
        expect(run.outOfRange).toBe(enteredValues.some((value) => value < 20 || value > 80));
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

  const twoSteps = linkSequentially([createStep({ id: 'a', input: NUMBER }), createStep({ id: 'b' })]);

  it('fills the earlier answer in again after Back', () => {
    const run = undoLastStep(
      submitEntry(startTestRun(twoSteps), twoSteps, { text: '85,5', note: 'Hot' }),
      twoSteps,
      5000,
      ',',
    );
    expect(run.entry).toEqual({ ...EMPTY_ENTRY, text: '85,5', note: 'Hot' });
  });

  it('requires a reason to abort', () => {
    expect(() => abortRun(startTestRun(twoSteps), ' ', 1)).toThrow('reasonNeeded');
  });

  it('records the reason, step and time of an abort', () => {
    const run = abortRun(
      submitEntry(startTestRun(twoSteps), twoSteps, { text: '50' }),
      'Pump restarted',
      9000,
    );
    expect(run).toMatchObject({
      state: 'aborted',
      abortReason: 'Pump restarted',
      currentStepId: 'b',
      finishedAt: 9000,
    });
  });

  it('rejects changes to a finished run', () => {
    const run = abortRun(submitEntry(startTestRun(twoSteps), twoSteps, { text: '50' }), 'Stopped', 9000);
    expect(() => submitEntry(run, twoSteps, {})).toThrow('runFinished');
    expect(() => undoLastStep(run, twoSteps, 9001)).toThrow('runFinished');
  });

  describe('a photo step in a loop', () => {
    const loop = [createStep({ id: 'a', input: { ...NO_INPUT, kind: 'photo' }, defaultNext: 'a' })];
    const captures = [{ id: 'first', stepId: 'a' }];
    const secondIteration = submitEntry(startTestRun(loop), loop, {}, ['first']);

    it('requires a new photo on each iteration', () => {
      expect(getVisitCaptures(secondIteration, captures)).toEqual([]);
    });

    it('restores the previous photo after Back', () => {
      expect(getVisitCaptures(undoLastStep(secondIteration, loop, 2000), captures)).toEqual(captures);
    });
  });

  it('leaves room for an abort when a run reaches its size limit', () => {
    const loop = [createStep({ id: 'a', input: NUMBER, defaultNext: 'a' })];
    const entry = { text: '90', note: 'ح'.repeat(500) };
    let run = submitEntry(startTestRun(loop), loop, entry);
    run = { ...run, answers: Array.from({ length: 820 }, () => run.answers).flat() };
    expect(() => {
      for (let iteration = 0; iteration < 100; iteration++) run = submitEntry(run, loop, entry);
    }).toThrow('runFull');
    expect(countStoredBytes(abortRun(run, entry.note, 0))).toBeLessThan(1024 * 1024);
  });

  it('gives each step its median time and its count of runs out of range', () => {
    const runs = [10, 20, 3600].map((seconds, index) =>
      submitEntry(
        startTestRun(twoSteps, `run-${index}`),
        twoSteps,
        { text: index ? '50' : '90', note: 'Seen' },
        [],
        seconds * 1000,
      ),
    );
    expect(computeStepStatistics(twoSteps, runs)).toMatchObject([
      { runCount: 3, medianMs: 20_000, outOfRangeCount: 1 },
      { runCount: 0, medianMs: 0, outOfRangeCount: 0 },
    ]);
  });
});
