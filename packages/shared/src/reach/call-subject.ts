import { z } from 'zod';
import type { Translate } from '../i18n';

export const MAX_SUBJECT_TEXT_LENGTH = 200;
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

export function pickCallSubject({ assetId, assetTag, runId, job }: CallSubject): CallSubject {
  return { assetId, assetTag, runId, job };
}

/** "PMP-014 · Bearing check, step 2 · 85 °C", or an empty string for `EMPTY_SUBJECT`. */
export function describeSubject({ assetTag, job }: CallSubject, t: Translate): string {
  const step = job && t('reach.subject.step', { title: job.title, step: job.step });
  return [assetTag, step, job?.answer].filter(Boolean).join(' · ');
}
