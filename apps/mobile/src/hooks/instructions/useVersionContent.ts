import { createNotFoundError, type User } from '@nearhand/shared/core';
import {
  buildVersionId,
  pickDetails,
  readDraft,
  type InstructionContent,
  type InstructionVersion,
} from '@nearhand/shared/instructions';
import { useState } from 'react';
import { generateId } from '../../services/ids';
import { loadPublishedSteps, type VersionReference } from '../../services/instructions/steps.api';
import { invokeOperation } from '../../services/invoke-operation';
import { createAsyncSource, fetchDocument } from '../../services/sources';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

async function loadVersionContent(member: User, reference: VersionReference): Promise<InstructionContent> {
  const { instructionId } = reference;
  const version = await fetchDocument<InstructionVersion>(
    `instructionVersions/${buildVersionId(instructionId, reference.version)}`,
  );
  if (version?.published)
    return { details: pickDetails(version), steps: await loadPublishedSteps(member, reference) };
  const { draft } = await invokeOperation(readDraft, { instructionId });
  if (!draft) throw createNotFoundError();
  return draft.content;
}

/** Loads a published version or the open draft. A draft is mutable, so each mount loads it again. */
export function useVersionContent(reference: VersionReference | null): Live<InstructionContent> {
  const member = useMember();
  const [mountId] = useState(generateId);
  const key = `versionContent/${mountId}/${JSON.stringify(reference)}`;
  return useLive(reference && createAsyncSource(key, () => loadVersionContent(member, reference)));
}
