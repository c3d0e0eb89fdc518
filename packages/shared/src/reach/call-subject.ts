import { z } from 'zod';
import type { Translate } from '../i18n';

export const LONGEST_SUBJECT_TEXT = 200;
const subjectText = z.string().max(LONGEST_SUBJECT_TEXT);

export const jobSchema = z.strictObject({
  title: subjectText,
  step: z.int().min(1).max(10_000),
  /** The latest measurement with its unit, such as "85 °C". */
  answer: subjectText.nullable(),
});
export type CallJob = z.infer<typeof jobSchema>;

/** What a call or a request is about. It is copied onto the record, so that ringing needs no look-up. */
export interface CallSubject {
  assetId: string | null;
  assetTag: string | null;
  runId: string | null;
  job: CallJob | null;
}

export const NO_SUBJECT: CallSubject = { assetId: null, assetTag: null, runId: null, job: null };

export function subjectOf({ assetId, assetTag, runId, job }: CallSubject): CallSubject {
  return { assetId, assetTag, runId, job };
}

/** "PMP-014 · Bearing check, step 2 · 85 °C", or empty for a call about nothing in particular. */
export function describeSubject({ assetTag, job }: CallSubject, t: Translate): string {
  const step = job && t('reach.subject.step', { title: job.title, step: job.step });
  return [assetTag, step, job?.answer].filter(Boolean).join(' · ');
}
