import { z } from 'zod';
import { defineOperation, EDITOR_ROLES, idSchema, ROLES } from '../core';
import { LANGUAGES } from '../i18n/message.types';
import { draftPatchSchema } from './draft-patch';
import { instructionDetailsSchema, type InstructionContent } from './instruction.types';
import { stepsSchema } from './step.schema';

/** A draft's content together with the revision that it belongs to, read in one transaction. */
export interface Draft {
  version: number;
  revision: number;
  editedByName: string;
  editedAt: number;
  content: InstructionContent;
}

const instructionReferenceSchema = z.strictObject({ instructionId: idSchema });
const draftRevisionSchema = instructionReferenceSchema.extend({
  version: z.int().positive(),
  revision: z.int().positive(),
});

/** Idempotent: the client generates `instructionId`. */
export const createInstruction = defineOperation()({
  name: 'instructions.create',
  access: EDITOR_ROLES,
  input: instructionReferenceSchema.extend({
    details: instructionDetailsSchema,
    steps: stepsSchema,
    source: z.enum(['manual', 'import']),
  }),
});

/** Copies the version in use into the next draft, unless a draft is open already. */
export const startDraft = defineOperation()({
  name: 'instructions.startDraft',
  access: EDITOR_ROLES,
  input: instructionReferenceSchema,
});

export const readDraft = defineOperation<{ draft: Draft | null }>()({
  name: 'instructions.readDraft',
  access: EDITOR_ROLES,
  input: instructionReferenceSchema,
});

/** Fails with `aborted` if `revision` is stale. Idempotent for the latest `saveId`. */
export const saveDraft = defineOperation<{ revision: number; editedAt: number }>()({
  name: 'instructions.saveDraft',
  access: EDITOR_ROLES,
  input: draftRevisionSchema.extend({ saveId: idSchema, patch: draftPatchSchema }),
});

export const publishDraft = defineOperation()({
  name: 'instructions.publishDraft',
  access: EDITOR_ROLES,
  input: draftRevisionSchema,
});

/** Discarding a first draft deletes the instruction. */
export const discardDraft = defineOperation()({
  name: 'instructions.discardDraft',
  access: EDITOR_ROLES,
  input: draftRevisionSchema,
});

export const setArchived = defineOperation()({
  name: 'instructions.setArchived',
  access: EDITOR_ROLES,
  input: instructionReferenceSchema.extend({ archived: z.boolean() }),
});

/** Rendered on the server from the stored run, not from a device's local copy. */
export const createRunReport = defineOperation<{ pdfBase64: string }>()({
  name: 'instructions.createRunReport',
  access: ROLES,
  heavy: true,
  input: z.strictObject({
    runId: idSchema,
    /** The caller's revision of the run. The operation fails while the server's is older. */
    revision: z.int().positive(),
    language: z.enum(LANGUAGES),
    utcOffsetMinutes: z.int().min(-840).max(840),
  }),
});
