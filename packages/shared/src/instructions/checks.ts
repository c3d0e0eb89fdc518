import { AppError } from '../core';
import { isCompatibleWithInput, evaluateCondition, parseCondition, type Condition } from './condition';
import type { AnswerValue } from './run.types';
import { isNumericInput, type Step } from './step.schema';

const BLOCKING_CODES = [
  'noSteps',
  'titleMissing',
  'minAboveMax',
  'conditionUnreadable',
  'conditionMismatch',
  'targetMissing',
  'loopWithoutInput',
] as const;
type WarningCode = 'unreachable' | 'ruleNeverWins' | 'neverFinishes' | 'linkNeedsConnection';

export interface Finding {
  code: (typeof BLOCKING_CODES)[number] | WarningCode;
  /** Null for the instruction as a whole. */
  stepId: string | null;
  /** The index in `step.branches`, or null for a finding about the step. */
  branchIndex: number | null;
}

export function isBlockingFinding({ code }: Finding): boolean {
  return BLOCKING_CODES.some((blocking) => blocking === code);
}

/** One sample answer from each interval on which all `conditions` are constant. */
function getRepresentativeAnswers(step: Step, conditions: Condition[]): AnswerValue[] {
  if (step.input.kind === 'yesno') return [true, false];
  if (!isNumericInput(step.input.kind)) return [null];
  const boundaries = [...new Set(conditions.flat(2).map(({ value }) => Number(value)))].sort((a, b) => a - b);
  const midpoints = boundaries.map((edge, index) => (edge + (boundaries[index + 1] ?? Infinity)) / 2);
  return [-Infinity, ...boundaries, ...midpoints];
}

interface StepAnalysis {
  findings: Finding[];
  /** The targets that some answer can reach. Null finishes the run. */
  successorIds: (string | null)[];
}

function analyzeStep(step: Step): StepAnalysis {
  const findings: Finding[] = [];
  const report = (code: Finding['code'], branchIndex: number | null = null): void => {
    findings.push({ code, stepId: step.id, branchIndex });
  };
  const { kind, min, max } = step.input;
  if (!step.title.trim()) report('titleMissing');
  if (isNumericInput(kind) && min !== null && max !== null && min > max) report('minAboveMax');
  if (step.media.some((media) => media.kind === 'link')) report('linkNeedsConnection');

  const conditions = step.branches.map(({ condition }, index): Condition => {
    const parsed = parseCondition(condition);
    if (parsed.ok && isCompatibleWithInput(parsed.condition, kind)) return parsed.condition;
    report(parsed.ok ? 'conditionMismatch' : 'conditionUnreadable', index);
    return [];
  });
  const matchedBranchIndexes = new Set(
    getRepresentativeAnswers(step, conditions).map((answer) =>
      conditions.findIndex((condition) => evaluateCondition(condition, answer)),
    ),
  );
  const successorIds = matchedBranchIndexes.has(-1) ? [step.defaultNext] : [];
  step.branches.forEach(({ gotoStepId }, index) => {
    // An invalid condition is already reported; treating its edge as reachable avoids follow-on findings.
    if (matchedBranchIndexes.has(index) || conditions[index]?.length === 0) successorIds.push(gotoStepId);
    else report('ruleNeverWins', index);
  });
  return { findings, successorIds };
}

// Steps are immutable, so a keystroke re-analyses only the edited step.
const analysisCache = new WeakMap<Step, StepAnalysis>();

function getStepAnalysis(step: Step): StepAnalysis {
  const report = analysisCache.get(step) ?? analyzeStep(step);
  analysisCache.set(step, report);
  return report;
}

function findReachableNodes<Node>(start: Node, adjacency: Map<Node, Node[]>): Set<Node> {
  const reached = new Set([start]);
  for (const node of reached) adjacency.get(node)?.forEach((next) => reached.add(next));
  return reached;
}

/** Finds steps on a cycle with no input. Such steps have no branches, so only `defaultNext` is followed. */
function findInputlessCycles(steps: readonly Step[]): Set<string> {
  const next = new Map(
    steps.filter((step) => step.input.kind === 'none').map((step) => [step.id, step.defaultNext]),
  );
  const cyclicStepIds = new Set<string>();
  const visited = new Set<string>();
  for (const start of next.keys()) {
    const path: string[] = [];
    let stepId: string | null | undefined = start;
    for (; stepId && next.has(stepId) && !visited.has(stepId); stepId = next.get(stepId)) {
      visited.add(stepId);
      path.push(stepId);
    }
    if (stepId && path.includes(stepId))
      path.slice(path.indexOf(stepId)).forEach((id) => cyclicStepIds.add(id));
  }
  return cyclicStepIds;
}

/** Returns publishing errors and warnings in step order. The editor and the server both call it. */
export function checkSteps(steps: readonly Step[]): Finding[] {
  const [first] = steps;
  if (!first) return [{ code: 'noSteps', stepId: null, branchIndex: null }];
  const ids = new Set(steps.map((step) => step.id));
  const isMissing = (id: string | null): boolean => id !== null && !ids.has(id);

  const successors = new Map<string | null, (string | null)[]>();
  const predecessors = new Map<string | null, (string | null)[]>();
  for (const step of steps) {
    const successorIds = getStepAnalysis(step).successorIds.map((id) => (isMissing(id) ? null : id));
    successors.set(step.id, successorIds);
    for (const successorId of successorIds) {
      if (!predecessors.get(successorId)?.push(step.id)) predecessors.set(successorId, [step.id]);
    }
  }
  const reachable = findReachableNodes(first.id, successors);
  const finishing = findReachableNodes(null, predecessors);
  const cyclicStepIds = findInputlessCycles(steps);

  const findings: Finding[] = [];
  for (const step of steps) {
    const report = (code: Finding['code'], branchIndex: number | null = null): void => {
      findings.push({ code, stepId: step.id, branchIndex });
    };
    findings.push(...getStepAnalysis(step).findings);
    step.branches.forEach(({ gotoStepId }, index) => isMissing(gotoStepId) && report('targetMissing', index));
    if (isMissing(step.defaultNext)) report('targetMissing');
    if (cyclicStepIds.has(step.id)) report('loopWithoutInput');
    else if (!reachable.has(step.id)) report('unreachable');
    else if (!finishing.has(step.id)) report('neverFinishes');
  }
  return findings;
}

/** Throws for the first finding that blocks publishing. */
export function assertPublishable(steps: readonly Step[]): void {
  const finding = checkSteps(steps).find(isBlockingFinding);
  if (!finding) return;
  if (finding.code === 'noSteps') throw new AppError('failed-precondition', 'instructions.finding.noSteps');
  const step = steps.findIndex(({ id }) => id === finding.stepId) + 1;
  throw new AppError('failed-precondition', 'instructions.errors.notPublishable', {
    step,
    code: finding.code,
  });
}
