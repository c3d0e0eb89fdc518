import { z } from 'zod';
import { idSchema } from '../core';
import { boardSchema, isBoardFile } from '../marks';
import { storageKeySchema } from '../offline/storage-key';
import { INSTRUCTION_LIMITS as LIMITS } from './limits';

export const INPUT_KINDS = ['none', 'yesno', 'number', 'photo', 'reading'] as const;
export type InputKind = (typeof INPUT_KINDS)[number];

export const httpsLinkSchema = z
  .url({ protocol: /^https$/ })
  .regex(/^https:\/\/\S+$/i)
  .max(LIMITS.linkLength);

const stepMediaSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.enum(['photo', 'video', 'model']), storageKey: storageKeySchema }),
  // The server never fetches a link, so it does not work offline.
  z.strictObject({ kind: z.literal('link'), url: httpsLinkSchema }),
]);

const stepInputSchema = z.strictObject({
  kind: z.enum(INPUT_KINDS),
  unit: z.string().max(LIMITS.unitLength).nullable(),
  min: z.number().nullable(),
  max: z.number().nullable(),
});

const branchSchema = z.strictObject({
  condition: z.string().max(LIMITS.conditionLength),
  /** Null finishes the run. */
  gotoStepId: idSchema.nullable(),
});

/** The page of a document, or the chapter of a video, that a step comes from. */
const stepSourceSchema = z.strictObject({
  itemId: idSchema,
  title: z.string().max(400),
  page: z.int().positive().nullable(),
  startSec: z.number().nonnegative().nullable(),
});

/** A draft may hold unfinished steps. `checkSteps` says whether they can be published. */
const stepSchema = z.strictObject({
  id: idSchema,
  /** The step's number as people see it, from 1. */
  order: z.int().positive(),
  title: z.string().max(LIMITS.titleLength),
  body: z.string().max(LIMITS.bodyLength),
  media: z.array(stepMediaSchema).max(LIMITS.mediaPerStep),
  input: stepInputSchema,
  branches: z.array(branchSchema).max(LIMITS.rulesPerStep),
  /** Used when no branch is true. Null finishes the run. */
  defaultNext: idSchema.nullable(),
  source: stepSourceSchema.nullable(),
  board: boardSchema,
});

export const stepsSchema = z
  .array(stepSchema)
  .max(LIMITS.steps)
  .refine((steps) => new Set(steps.map((step) => step.id)).size === steps.length);

export type Step = z.infer<typeof stepSchema>;
export type StepMedia = z.infer<typeof stepMediaSchema>;
export type StepInput = z.infer<typeof stepInputSchema>;
export type Branch = z.infer<typeof branchSchema>;

export const NO_INPUT: StepInput = { kind: 'none', unit: null, min: null, max: null };

/** Creates a step from `fields`, with empty defaults. */
export function createStep(fields: Pick<Step, 'id'> & Partial<Step>): Step {
  return {
    order: 1,
    title: '',
    body: '',
    media: [],
    input: NO_INPUT,
    branches: [],
    defaultNext: null,
    source: null,
    board: [],
    ...fields,
  };
}

export function isNumericInput(kind: InputKind): boolean {
  return kind === 'number' || kind === 'reading';
}

/** Only an answer that can be compared can choose a branch. */
export function canBranch(kind: InputKind): boolean {
  return kind === 'yesno' || isNumericInput(kind);
}

/** The storage keys that a device must cache to run `steps` offline. */
export function getStorageKeys(steps: readonly Step[]): string[] {
  const keys = steps.flatMap((step) => [
    ...step.media.flatMap((media) => (media.kind === 'link' ? [] : [media.storageKey])),
    ...step.board.filter(isBoardFile).map((item) => item.data.storageKey),
  ]);
  return [...new Set(keys)];
}
