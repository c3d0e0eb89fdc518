import { AppError } from '@nearhand/shared/core';
import type { Instruction } from '@nearhand/shared/instructions';
import type { Transaction } from 'firebase-admin/firestore';
import { requireOrgRecord } from '../core/records';
import type { EditorContext } from './create-draft';
import { getInstructionReference, readVersion, type LoadedVersion } from './instruction-store';

export async function loadInstruction(
  transaction: Transaction,
  { db, member }: EditorContext,
  instructionId: string,
): Promise<Instruction> {
  return requireOrgRecord<Instruction>(
    await transaction.get(getInstructionReference(db, instructionId)),
    member.orgId,
  );
}

/** `draft` is null if the instruction has no open draft. */
export async function loadDraft(
  transaction: Transaction,
  context: EditorContext,
  instructionId: string,
): Promise<{ instruction: Instruction; draft: LoadedVersion | null }> {
  const instruction = await loadInstruction(transaction, context, instructionId);
  if (instruction.draftVersion === null) return { instruction, draft: null };
  return {
    instruction,
    draft: await readVersion(transaction, context.db, instructionId, instruction.draftVersion),
  };
}

/** The optimistic concurrency check: `draft` must be at the version and revision that the caller saw. */
export function assertDraftRevision(
  draft: LoadedVersion | null,
  expected: { version: number; revision: number },
): asserts draft is LoadedVersion {
  if (draft?.version.version !== expected.version || draft.version.revision !== expected.revision) {
    throw new AppError('aborted', 'instructions.errors.draftChanged');
  }
}
