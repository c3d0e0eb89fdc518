import { isEditor } from '@nearhand/shared/core';
import type { Instruction } from '@nearhand/shared/instructions';
import type { MediaPolicy } from '../offline/media-policy.types';
import { getInstructionReference } from './instruction-store';

export const instructionsMediaPolicy: MediaPolicy = {
  async canRead(caller, { recordId }, db) {
    if (isEditor(caller.role)) return true;
    const instruction = (await getInstructionReference(db, recordId).get()).data() as Instruction | undefined;
    return instruction?.orgId === caller.orgId && instruction.state !== 'draft';
  },
  canWrite: (caller) => isEditor(caller.role),
  // A published version is immutable and may reference any file in the directory.
  canRemove: () => false,
};
