import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { idSchema } from '../core';
import { instructionDetailsSchema, type InstructionContent } from './instruction.types';
import { INSTRUCTION_LIMITS } from './limits';
import { stepsSchema } from './step.schema';

/** A save carries only the steps that changed, so typing in a long instruction sends little. */
export const draftPatchSchema = z.strictObject({
  details: instructionDetailsSchema,
  stepIds: z
    .array(idSchema)
    .max(INSTRUCTION_LIMITS.steps)
    .refine((ids) => new Set(ids).size === ids.length),
  changedSteps: stepsSchema,
});
export type DraftPatch = z.infer<typeof draftPatchSchema>;

export function createPatch(before: InstructionContent, after: InstructionContent): DraftPatch {
  const stepsById = new Map(before.steps.map((step) => [step.id, step]));
  return {
    details: after.details,
    stepIds: after.steps.map((step) => step.id),
    changedSteps: after.steps.filter((step) => {
      const previous = stepsById.get(step.id);
      return previous !== step && !isEqual({ ...previous, order: step.order }, step);
    }),
  };
}

/** Ids in `patch.stepIds` with no matching step are skipped. */
export function applyPatch(content: InstructionContent, patch: DraftPatch): InstructionContent {
  const stepsById = new Map([...content.steps, ...patch.changedSteps].map((step) => [step.id, step]));
  const steps = patch.stepIds.flatMap((id) => stepsById.get(id) ?? []);
  return { details: patch.details, steps: steps.map((step, index) => ({ ...step, order: index + 1 })) };
}
