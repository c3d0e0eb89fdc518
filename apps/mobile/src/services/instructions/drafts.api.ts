import type { User } from '@nearhand/shared/core';
import { DraftSession, type UnsavedEdits } from '@nearhand/shared/instruction-editing';
import { readDraft, saveDraft, type Draft } from '@nearhand/shared/instructions';
import { createStoredValue, type StoredValue } from '../../storage/stored-value';
import { toAppError } from '../errors';
import { generateId } from '../ids';
import { invokeOperation } from '../invoke-operation';

export interface LoadedDraft {
  /** Null if the instruction has no open draft. */
  draft: Draft | null;
  unsavedEdits: UnsavedEdits | null;
}

function getUnsavedEditsStore(member: User, instructionId: string): StoredValue<UnsavedEdits> {
  return createStoredValue(`draftEdits.${member.id}.${instructionId}`);
}

/** Resolves to null if the instruction does not exist. */
export async function loadDraft(member: User, instructionId: string): Promise<LoadedDraft | null> {
  try {
    const { draft } = await invokeOperation(readDraft, { instructionId });
    return { draft, unsavedEdits: await getUnsavedEditsStore(member, instructionId).read() };
  } catch (error) {
    if (toAppError(error).kind === 'not-found') return null;
    throw error;
  }
}

export function createDraftSession(
  member: User,
  instructionId: string,
  draft: Draft,
  unsavedEdits: UnsavedEdits | null,
): DraftSession {
  const store = getUnsavedEditsStore(member, instructionId);
  return new DraftSession(
    draft,
    {
      read: async () => (await loadDraft(member, instructionId))?.draft ?? null,
      save: (request) => invokeOperation(saveDraft, { instructionId, ...request }),
      persistUnsavedEdits: (edits) => void (edits ? store.write(edits) : store.clear()).catch(console.warn),
      generateId,
    },
    unsavedEdits,
  );
}
