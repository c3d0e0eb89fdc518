import { AppError } from '../core';
import type { BoardItem } from '../marks';
import { evaluateCondition, parseCondition } from './condition';
import { EMPTY_ENTRY, toEntry, type Confirmation } from './entry';
import type { Instruction } from './instruction.types';
import { RUN_LIMITS, countStoredBytes } from './limits';
import type { Answer, AnswerValue, Entry, Run } from './run.types';
import type { Step } from './step.schema';
import type { DecimalMark } from './typed-number';

export interface RunAsset {
  id: string;
  tag: string;
  name: string;
}

interface RunStart {
  id: string;
  instruction: Pick<Instruction, 'id' | 'orgId' | 'title' | 'version'>;
  steps: readonly Step[];
  asset: RunAsset | null;
  technician: { id: string; name: string };
  now: number;
}

function requireStep(steps: readonly Step[], id: string | null | undefined): Step {
  const step = steps.find((candidate) => candidate.id === id);
  if (!step) throw new AppError('failed-precondition', 'instructions.errors.stepMissing');
  return step;
}

/** The step that `run` is on, or the last one visited if it has finished. */
export function getCurrentStep(run: Run, steps: readonly Step[]): Step {
  return requireStep(steps, run.currentStepId ?? run.answers.at(-1)?.stepId);
}

/** Identifies one visit to a step. It changes on every transition, including a loop back to the same step. */
export function getVisitKey(run: Run): string {
  return `${run.id}:${run.answers.length}:${getActiveAnswers(run).length}`;
}

function updateRun(run: Run, fields: Partial<Run>): Run {
  if (run.state !== 'in_progress')
    throw new AppError('failed-precondition', 'instructions.errors.runFinished');
  return { ...run, ...fields, revision: run.revision + 1 };
}

/** Throws while the run can still be aborted, before it outgrows a Firestore document. */
function enforceRunLimits(run: Run): Run {
  if (run.answers.length > RUN_LIMITS.answers || countStoredBytes(run) > RUN_LIMITS.bytes) {
    throw new AppError('resource-exhausted', 'instructions.errors.runFull');
  }
  return run;
}

function buildCursor(
  step: Step,
  now: number,
): Pick<Run, 'currentStepId' | 'currentStepOrder' | 'stepShownAt'> {
  return { currentStepId: step.id, currentStepOrder: step.order, stepShownAt: now };
}

export function startRun({ id, instruction, steps, asset, technician, now }: RunStart): Run {
  return {
    id,
    orgId: instruction.orgId,
    instructionId: instruction.id,
    instructionTitle: instruction.title,
    version: instruction.version,
    stepCount: steps.length,
    assetId: asset?.id ?? null,
    assetTag: asset?.tag ?? null,
    assetName: asset?.name ?? null,
    technicianId: technician.id,
    technicianName: technician.name,
    state: 'in_progress',
    ...buildCursor(requireStep(steps, steps[0]?.id), now),
    entry: EMPTY_ENTRY,
    answers: [],
    boards: {},
    outOfRange: false,
    abortReason: null,
    revision: 1,
    startedAt: now,
    finishedAt: null,
  };
}

/** The first true branch wins, and otherwise the default. Null finishes. */
export function getNextStepId(step: Step, value: AnswerValue): string | null {
  const matchedBranch = step.branches.find((branch) => {
    const parsed = parseCondition(branch.condition);
    return parsed.ok && evaluateCondition(parsed.condition, value);
  });
  return matchedBranch ? matchedBranch.gotoStepId : step.defaultNext;
}

/** The answers that are not superseded, in order: the path taken. */
export function getActiveAnswers(run: Pick<Run, 'answers'>): Answer[] {
  return run.answers.filter((answer) => !answer.superseded);
}

/** Appends a `confirmation` from `validateEntry` and advances to the next step. */
export function confirmStep(run: Run, steps: readonly Step[], confirmation: Confirmation, now: number): Run {
  const step = requireStep(steps, run.currentStepId);
  // A clock correction during the step must not produce a negative duration.
  const at = Math.max(now, run.stepShownAt);
  const answer: Answer = {
    ...confirmation,
    stepId: step.id,
    superseded: false,
    shownAt: run.stepShownAt,
    at,
  };
  const nextId = getNextStepId(step, confirmation.value);
  return enforceRunLimits(
    updateRun(run, {
      answers: [...run.answers, answer],
      outOfRange: run.outOfRange || answer.outOfRange,
      entry: EMPTY_ENTRY,
      ...(nextId === null
        ? { state: 'completed', currentStepId: null, finishedAt: at }
        : buildCursor(requireStep(steps, nextId), at)),
    }),
  );
}

/** Returns to the step answered last, with that answer filled in again and marked superseded. */
export function undoLastStep(
  run: Run,
  steps: readonly Step[],
  now: number,
  decimalMark: DecimalMark = '.',
): Run {
  const last = getActiveAnswers(run).at(-1);
  if (!last) return run;
  return updateRun(run, {
    answers: run.answers.map((answer) => (answer === last ? { ...answer, superseded: true } : answer)),
    entry: toEntry(last, decimalMark),
    ...buildCursor(requireStep(steps, last.stepId), Math.max(now, run.stepShownAt)),
  });
}

export function abortRun(run: Run, reason: string, now: number): Run {
  const abortReason = reason.trim().slice(0, RUN_LIMITS.noteLength);
  if (!abortReason) throw new AppError('invalid-argument', 'instructions.errors.reasonNeeded');
  return updateRun(run, { state: 'aborted', abortReason, finishedAt: Math.max(now, run.stepShownAt) });
}

/** Stores unconfirmed input on the run, so that it survives a restart. */
export function setRunEntry(run: Run, entry: Entry): Run {
  return updateRun(run, { entry });
}

export function setRunBoard(run: Run, stepId: string, items: BoardItem[]): Run {
  return enforceRunLimits(updateRun(run, { boards: { ...run.boards, [stepId]: items } }));
}

/** The current step's captures, excluding those recorded by an earlier iteration of a loop. */
export function getVisitCaptures<StepCapture extends { id: string; stepId: string | null }>(
  run: Run,
  captures: readonly StepCapture[],
): StepCapture[] {
  const claimed = new Set(getActiveAnswers(run).flatMap((answer) => answer.captureIds));
  return captures.filter((capture) => capture.stepId === run.currentStepId && !claimed.has(capture.id));
}

/** The captures that no answer references, such as those taken on the step where the run was aborted. */
export function getUnrecordedCaptures<RunCapture extends { id: string }>(
  run: Run,
  captures: readonly RunCapture[],
): RunCapture[] {
  const recordedIds = new Set(run.answers.flatMap((answer) => answer.captureIds));
  return captures.filter((capture) => !recordedIds.has(capture.id));
}

export interface RunRecord {
  run: Run;
  steps: readonly Step[];
}

export interface Visit {
  step: Step;
  answer: Answer;
}

/** Pairs each answer with its step, including superseded answers. */
export function getVisits(run: Run, steps: readonly Step[]): Visit[] {
  const byId = new Map(steps.map((step) => [step.id, step]));
  return run.answers.flatMap((answer) => {
    const step = byId.get(answer.stepId);
    return step ? [{ step, answer }] : [];
  });
}
