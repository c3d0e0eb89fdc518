import { AppError } from '../core';
import type { BoardItem } from '../marks';
import { holds, parseCondition } from './condition';
import { EMPTY_ENTRY, entryOf, type Confirmation } from './entry';
import type { Instruction } from './instruction.types';
import { RUN_LIMITS, storedBytes } from './limits';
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

function change(run: Run, fields: Partial<Run>): Run {
  if (run.state !== 'in_progress')
    throw new AppError('failed-precondition', 'instructions.errors.runFinished');
  return { ...run, ...fields, revision: run.revision + 1 };
}

/** Refusing here, while the technician can still abort, is better than a record that can never upload. */
function withinLimits(run: Run): Run {
  if (run.answers.length > RUN_LIMITS.answers || storedBytes(run) > RUN_LIMITS.bytes) {
    throw new AppError('resource-exhausted', 'instructions.errors.runFull');
  }
  return run;
}

function standingAt(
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
    ...standingAt(requireStep(steps, steps[0]?.id), now),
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
export function nextStepId(step: Step, value: AnswerValue): string | null {
  const winner = step.branches.find((branch) => {
    const parsed = parseCondition(branch.condition);
    return parsed.ok && holds(parsed.condition, value);
  });
  return winner ? winner.gotoStepId : step.defaultNext;
}

/** The answers that still count, in the order given. */
export function pathTaken(run: Pick<Run, 'answers'>): Answer[] {
  return run.answers.filter((answer) => !answer.superseded);
}

/** Records what `judgeEntry` accepted, and moves on. */
export function confirmStep(run: Run, steps: readonly Step[], confirmation: Confirmation, now: number): Run {
  const step = requireStep(steps, run.currentStepId);
  // A clock that is put right mid-step must not give a step a negative length.
  const at = Math.max(now, run.stepShownAt);
  const answer: Answer = {
    ...confirmation,
    stepId: step.id,
    superseded: false,
    shownAt: run.stepShownAt,
    at,
  };
  const nextId = nextStepId(step, confirmation.value);
  return withinLimits(
    change(run, {
      answers: [...run.answers, answer],
      outOfRange: run.outOfRange || answer.outOfRange,
      entry: EMPTY_ENTRY,
      ...(nextId === null
        ? { state: 'completed', currentStepId: null, finishedAt: at }
        : standingAt(requireStep(steps, nextId), at)),
    }),
  );
}

/** Returns to the step answered last, with that answer filled in again and marked superseded. */
export function stepBack(run: Run, steps: readonly Step[], now: number, decimalMark: DecimalMark = '.'): Run {
  const last = pathTaken(run).at(-1);
  if (!last) return run;
  return change(run, {
    answers: run.answers.map((answer) => (answer === last ? { ...answer, superseded: true } : answer)),
    entry: entryOf(last, decimalMark),
    ...standingAt(requireStep(steps, last.stepId), Math.max(now, run.stepShownAt)),
  });
}

export function abortRun(run: Run, reason: string, now: number): Run {
  const abortReason = reason.trim().slice(0, RUN_LIMITS.noteLength);
  if (!abortReason) throw new AppError('invalid-argument', 'instructions.errors.reasonNeeded');
  return change(run, { state: 'aborted', abortReason, finishedAt: Math.max(now, run.stepShownAt) });
}

/** Keeps what is typed but not confirmed, so that it is there after a restart. */
export function keepEntry(run: Run, entry: Entry): Run {
  return change(run, { entry });
}

export function keepBoard(run: Run, stepId: string, items: BoardItem[]): Run {
  return withinLimits(change(run, { boards: { ...run.boards, [stepId]: items } }));
}

/** The captures of this visit to the current step: those that no earlier lap of a loop has claimed. */
export function capturesOfVisit<Taken extends { id: string; stepId: string | null }>(
  run: Run,
  captures: readonly Taken[],
): Taken[] {
  const claimed = new Set(pathTaken(run).flatMap((answer) => answer.captureIds));
  return captures.filter((capture) => capture.stepId === run.currentStepId && !claimed.has(capture.id));
}

export interface Visit {
  step: Step;
  answer: Answer;
}

/** Every answer of a run beside its step, superseded ones included. */
export function visitsOf(run: Run, steps: readonly Step[]): Visit[] {
  const byId = new Map(steps.map((step) => [step.id, step]));
  return run.answers.flatMap((answer) => {
    const step = byId.get(answer.stepId);
    return step ? [{ step, answer }] : [];
  });
}
