import { fitsInput, holds, parseCondition, type Condition } from './condition';
import type { AnswerValue } from './run.types';
import { takesNumber, type Step } from './step.schema';

const BLOCKING = [
  'noSteps',
  'titleMissing',
  'minAboveMax',
  'conditionUnreadable',
  'conditionMismatch',
  'targetMissing',
  'loopWithoutInput',
] as const;
type Warning = 'unreachable' | 'ruleNeverWins' | 'neverFinishes' | 'linkNeedsConnection';

export interface Finding {
  code: (typeof BLOCKING)[number] | Warning;
  /** Null for the instruction as a whole. */
  stepId: string | null;
  /** The index of the branch that it is about, if any. */
  branch: number | null;
}

export function blocksPublishing({ code }: Finding): boolean {
  return BLOCKING.some((blocking) => blocking === code);
}

/** One answer from every stretch on which the conditions cannot change their minds. */
function tellingAnswers(step: Step, conditions: Condition[]): AnswerValue[] {
  if (step.input.kind === 'yesno') return [true, false];
  if (!takesNumber(step.input.kind)) return [null];
  const edges = [...new Set(conditions.flat(2).map(({ value }) => Number(value)))].sort((a, b) => a - b);
  const between = edges.map((edge, index) => (edge + (edges[index + 1] ?? Infinity)) / 2);
  return [-Infinity, ...edges, ...between];
}

interface StepReport {
  findings: Finding[];
  /** Where some answer really leads. Null finishes. */
  exits: (string | null)[];
}

function inspectStep(step: Step): StepReport {
  const findings: Finding[] = [];
  const report = (code: Finding['code'], branch: number | null = null): void => {
    findings.push({ code, stepId: step.id, branch });
  };
  const { kind, min, max } = step.input;
  if (!step.title.trim()) report('titleMissing');
  if (takesNumber(kind) && min !== null && max !== null && min > max) report('minAboveMax');
  if (step.media.some((media) => media.kind === 'link')) report('linkNeedsConnection');

  const conditions = step.branches.map(({ condition }, index): Condition => {
    const parsed = parseCondition(condition);
    if (parsed.ok && fitsInput(parsed.condition, kind)) return parsed.condition;
    report(parsed.ok ? 'conditionMismatch' : 'conditionUnreadable', index);
    return [];
  });
  const winners = new Set(
    tellingAnswers(step, conditions).map((answer) =>
      conditions.findIndex((condition) => holds(condition, answer)),
    ),
  );
  const exits = winners.has(-1) ? [step.defaultNext] : [];
  step.branches.forEach(({ gotoStepId }, index) => {
    // A broken rule is already reported. Counting it as open keeps one fault from showing as many.
    if (winners.has(index) || conditions[index]?.length === 0) exits.push(gotoStepId);
    else report('ruleNeverWins', index);
  });
  return { findings, exits };
}

// Steps are never changed in place, so while an author types only the edited one is inspected again.
const reports = new WeakMap<Step, StepReport>();

function reportOf(step: Step): StepReport {
  const report = reports.get(step) ?? inspectStep(step);
  reports.set(step, report);
  return report;
}

function reachedFrom<Node>(start: Node, links: Map<Node, Node[]>): Set<Node> {
  const reached = new Set([start]);
  for (const node of reached) links.get(node)?.forEach((next) => reached.add(next));
  return reached;
}

/** The steps on a cycle that has no input. Such a step has one way on, so following it is enough. */
function inLoopsWithoutInput(steps: readonly Step[]): Set<string> {
  const next = new Map(
    steps.filter((step) => step.input.kind === 'none').map((step) => [step.id, step.defaultNext]),
  );
  const looping = new Set<string>();
  const seen = new Set<string>();
  for (const start of next.keys()) {
    const walk: string[] = [];
    let at: string | null | undefined = start;
    for (; at && next.has(at) && !seen.has(at); at = next.get(at)) {
      seen.add(at);
      walk.push(at);
    }
    if (at && walk.includes(at)) walk.slice(walk.indexOf(at)).forEach((id) => looping.add(id));
  }
  return looping;
}

/** Everything that blocks publishing or deserves a second look, in step order. The editor and the server both run it. */
export function checkSteps(steps: readonly Step[]): Finding[] {
  const [first] = steps;
  if (!first) return [{ code: 'noSteps', stepId: null, branch: null }];
  const ids = new Set(steps.map((step) => step.id));
  const isMissing = (id: string | null): boolean => id !== null && !ids.has(id);

  const forwards = new Map<string | null, (string | null)[]>();
  const backwards = new Map<string | null, (string | null)[]>();
  for (const step of steps) {
    const exits = reportOf(step).exits.map((id) => (isMissing(id) ? null : id));
    forwards.set(step.id, exits);
    for (const exit of exits) {
      if (!backwards.get(exit)?.push(step.id)) backwards.set(exit, [step.id]);
    }
  }
  const reachable = reachedFrom(first.id, forwards);
  const finishing = reachedFrom(null, backwards);
  const looping = inLoopsWithoutInput(steps);

  const findings: Finding[] = [];
  for (const step of steps) {
    const report = (code: Finding['code'], branch: number | null = null): void => {
      findings.push({ code, stepId: step.id, branch });
    };
    findings.push(...reportOf(step).findings);
    step.branches.forEach(({ gotoStepId }, index) => isMissing(gotoStepId) && report('targetMissing', index));
    if (isMissing(step.defaultNext)) report('targetMissing');
    if (looping.has(step.id)) report('loopWithoutInput');
    else if (!reachable.has(step.id)) report('unreachable');
    else if (!finishing.has(step.id)) report('neverFinishes');
  }
  return findings;
}
