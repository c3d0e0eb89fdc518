import { z } from 'zod';
import type { Translate } from '../i18n';
import { formatQuantity, getActiveAnswers, isolateLeftToRight, type Run, type Step } from '../instructions';
import { normalizeTypedDigits } from '../instructions/typed-number';

const MAX_SUBJECT_TEXT_LENGTH = 200;
const subjectTextSchema = z.string().max(MAX_SUBJECT_TEXT_LENGTH);

export const jobSchema = z.strictObject({
  title: subjectTextSchema,
  step: z.int().min(1).max(10_000),
  /** The latest measurement with its unit, such as "85 °C". */
  answer: subjectTextSchema.nullable(),
});
export type CallJob = z.infer<typeof jobSchema>;

/** The context of a call or request. It is denormalized, so that ringing needs no further read. */
export interface CallSubject {
  assetId: string | null;
  assetTag: string | null;
  runId: string | null;
  job: CallJob | null;
}

export const EMPTY_SUBJECT: CallSubject = { assetId: null, assetTag: null, runId: null, job: null };

/** The value typed on the current step, or else the latest confirmed number. */
function formatLatestMeasurement(run: Run, steps: readonly Step[]): string | null {
  const getUnit = (stepId: string | null): string | null =>
    steps.find(({ id }) => id === stepId)?.input.unit ?? null;
  const typedValue = normalizeTypedDigits(run.entry.text);
  if (typedValue) return formatQuantity(typedValue, getUnit(run.currentStepId));
  const answer = getActiveAnswers(run)
    .filter(({ value }) => typeof value === 'number')
    .at(-1);
  return answer ? formatQuantity(String(answer.value), getUnit(answer.stepId)) : null;
}

export function buildCallJob(run: Run, steps: readonly Step[]): CallJob {
  return {
    title: run.instructionTitle.slice(0, MAX_SUBJECT_TEXT_LENGTH),
    step: run.currentStepOrder,
    answer: formatLatestMeasurement(run, steps)?.slice(0, MAX_SUBJECT_TEXT_LENGTH) ?? null,
  };
}

export function pickCallSubject({ assetId, assetTag, runId, job }: CallSubject): CallSubject {
  return { assetId, assetTag, runId, job };
}

/** "PMP-014 · Bearing check, step 2 · 85 °C", or an empty string for `EMPTY_SUBJECT`. */
export function describeSubject({ assetTag, job }: CallSubject, t: Translate): string {
  const step = job && t('reach.subject.step', { title: job.title, step: job.step });
  const answer = job?.answer && isolateLeftToRight(t, job.answer);
  return [assetTag, step, answer].filter(Boolean).join(' · ');
}
