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

const anInstruction = z.strictObject({ instructionId: idSchema });
const aDraftAsSeen = anInstruction.extend({ version: z.int().positive(), revision: z.int().positive() });

/** The app makes the id, so a request that is sent twice creates one instruction. */
export const createInstruction = defineOperation()({
  name: 'instructions.create',
  access: EDITOR_ROLES,
  input: anInstruction.extend({
    details: instructionDetailsSchema,
    steps: stepsSchema,
    source: z.enum(['manual', 'import']),
  }),
});

/** Copies the version in use into the next draft, unless a draft is open already. */
export const startDraft = defineOperation()({
  name: 'instructions.startDraft',
  access: EDITOR_ROLES,
  input: anInstruction,
});

export const readDraft = defineOperation<{ draft: Draft | null }>()({
  name: 'instructions.readDraft',
  access: EDITOR_ROLES,
  input: anInstruction,
});

/** Refused as `aborted` if someone else saved first. Repeating the last `saveId` is harmless. */
export const saveDraft = defineOperation<{ revision: number; editedAt: number }>()({
  name: 'instructions.saveDraft',
  access: EDITOR_ROLES,
  input: aDraftAsSeen.extend({ saveId: idSchema, patch: draftPatchSchema }),
});

export const publishDraft = defineOperation()({
  name: 'instructions.publishDraft',
  access: EDITOR_ROLES,
  input: aDraftAsSeen,
});

/** Discarding a first draft deletes the instruction. */
export const discardDraft = defineOperation()({
  name: 'instructions.discardDraft',
  access: EDITOR_ROLES,
  input: aDraftAsSeen,
});

export const setArchived = defineOperation()({
  name: 'instructions.setArchived',
  access: EDITOR_ROLES,
  input: anInstruction.extend({ archived: z.boolean() }),
});

/** Made on the server from the stored record, so it shows what the organisation holds and not one device's copy. */
export const makeRunReport = defineOperation<{ pdfBase64: string }>()({
  name: 'instructions.makeRunReport',
  access: ROLES,
  heavy: true,
  input: z.strictObject({
    runId: idSchema,
    /** The revision on the caller's screen. The report waits until the server has it. */
    revision: z.int().positive(),
    language: z.enum(LANGUAGES),
    utcOffsetMinutes: z.int().min(-840).max(840),
  }),
});
