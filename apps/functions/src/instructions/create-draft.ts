import { AppError, buildSearchTokens, type User } from '@nearhand/shared/core';
import {
  buildVersionId,
  getInstructionScope,
  getStorageKeys,
  type Instruction,
  type InstructionContent,
  type InstructionDetails,
  type InstructionSource,
  type Step,
} from '@nearhand/shared/instructions';
import { parseStorageKey } from '@nearhand/shared/offline';
import type { Transaction } from 'firebase-admin/firestore';
import type { CoreDependencies } from '../core/dependencies';
import { getInstructionReference, writeVersion } from './instruction-store';

export type EditorContext = Pick<CoreDependencies, 'db' | 'now'> & { member: User };

interface NewInstruction extends InstructionContent {
  instructionId: string;
  source: InstructionSource;
}

interface NewDraftVersion extends InstructionContent {
  instructionId: string;
  version: number;
  revision: number;
}

export function assertMediaInOrganisation(steps: readonly Step[], orgId: string): void {
  if (getStorageKeys(steps).some((key) => parseStorageKey(key)?.orgId !== orgId)) {
    throw new AppError('invalid-argument', 'instructions.errors.foreignMedia');
  }
}

/** The fields of an instruction document that are derived from a version's content. */
export function buildListingFields({
  details,
  steps,
}: InstructionContent): InstructionDetails & Pick<Instruction, 'stepCount' | 'scope' | 'searchTokens'> {
  return {
    ...details,
    stepCount: steps.length,
    scope: getInstructionScope(details),
    searchTokens: buildSearchTokens(details.title, details.assetTag ?? '', details.assetType ?? ''),
  };
}

export function writeNewDraftVersion(
  transaction: Transaction,
  { db, now, member }: EditorContext,
  { instructionId, version, revision, details, steps }: NewDraftVersion,
): void {
  const draft = {
    ...details,
    id: buildVersionId(instructionId, version),
    orgId: member.orgId,
    instructionId,
    version,
    published: false,
    revision,
    lastSaveId: null,
    editedByName: member.name,
    editedAt: now(),
    publishedByName: null,
    publishedAt: null,
  };
  writeVersion(transaction, db, draft, steps);
}

/** Writes a new instruction with its version 1 draft. It performs no reads; the commit fails if the id exists. */
export function createDraft(
  transaction: Transaction,
  context: EditorContext,
  { instructionId, details, steps, source }: NewInstruction,
): void {
  const { db, now, member } = context;
  assertMediaInOrganisation(steps, member.orgId);
  const content = { details, steps: steps.map((step, index) => ({ ...step, order: index + 1 })) };
  const instruction: Instruction = {
    ...buildListingFields(content),
    id: instructionId,
    orgId: member.orgId,
    version: 1,
    state: 'draft',
    source,
    draftVersion: 1,
    hasDraft: true,
    discardedRevision: 0,
    catalogSequence: 0,
    updatedAt: now(),
  };
  transaction.create(getInstructionReference(db, instructionId), instruction);
  writeNewDraftVersion(transaction, context, { instructionId, version: 1, revision: 1, ...content });
}
