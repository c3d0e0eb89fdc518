import type { Asset } from '@nearhand/shared/assets';
import { AppError } from '@nearhand/shared/core';
import {
  assertPublishable,
  pickDetails,
  publishDraft,
  setArchived,
  type InstructionDetails,
} from '@nearhand/shared/instructions';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../core/audit';
import { defineHandler } from '../core/handler';
import { buildListingFields, type EditorContext } from './create-draft';
import { getInstructionReference, writeVersion } from './instruction-store';
import { assertDraftRevision, loadDraft, loadInstruction } from './load-draft';

/** Checks that the linked asset still exists, and replaces the client's copy of its tag with the stored one. */
async function resolveLinkedAsset(
  transaction: Transaction,
  { db, member }: EditorContext,
  details: InstructionDetails,
): Promise<InstructionDetails> {
  if (!details.assetId) return details;
  const asset = (await transaction.get(db.doc(`assets/${details.assetId}`))).data() as Asset | undefined;
  if (asset?.orgId !== member.orgId)
    throw new AppError('failed-precondition', 'instructions.errors.assetMissing');
  return { ...details, assetTag: asset.tag };
}

/**
 * Allocates the next `catalogSequence`. Unlike timestamps, these commit in order, so a device's cursor never
 * skips a change. It reads and then writes, so call it after the transaction's other reads.
 */
async function allocateCatalogSequence(
  transaction: Transaction,
  { db, member }: EditorContext,
): Promise<number> {
  const reference = db.doc(`instructionCatalogs/${member.orgId}`);
  const counter = (await transaction.get(reference)).data() as { sequence: number } | undefined;
  const sequence = (counter?.sequence ?? 0) + 1;
  transaction.set(reference, { orgId: member.orgId, sequence });
  return sequence;
}

const publishDraftHandler = defineHandler(publishDraft, ({ instructionId, ...expected }, context) =>
  context.db.runTransaction(async (transaction) => {
    const { db, member, now } = context;
    const { draft } = await loadDraft(transaction, context, instructionId);
    assertDraftRevision(draft, expected);
    assertPublishable(draft.steps);
    const details = await resolveLinkedAsset(transaction, context, pickDetails(draft.version));
    const catalogSequence = await allocateCatalogSequence(transaction, context);

    const version = {
      ...draft.version,
      ...details,
      published: true,
      publishedByName: member.name,
      publishedAt: now(),
    };
    writeVersion(transaction, db, version, draft.steps, draft.chunks);
    transaction.update(getInstructionReference(db, instructionId), {
      ...buildListingFields({ details, steps: draft.steps }),
      version: version.version,
      state: 'published',
      catalogSequence,
      draftVersion: null,
      hasDraft: false,
      updatedAt: version.publishedAt,
    });
    writeAuditEntry(transaction, context, 'instructions.audit.published', {
      title: details.title,
      version: version.version,
    });
  }),
);

const setArchivedHandler = defineHandler(setArchived, ({ instructionId, archived }, context) =>
  context.db.runTransaction(async (transaction) => {
    const instruction = await loadInstruction(transaction, context, instructionId);
    if (instruction.state === 'draft')
      throw new AppError('failed-precondition', 'instructions.errors.notPublished');
    const state = archived ? 'archived' : 'published';
    if (instruction.state === state) return;
    const catalogSequence = await allocateCatalogSequence(transaction, context);

    transaction.update(getInstructionReference(context.db, instructionId), {
      state,
      catalogSequence,
      updatedAt: context.now(),
    });
    const messageKey = archived ? 'instructions.audit.archived' : 'instructions.audit.restored';
    writeAuditEntry(transaction, context, messageKey, { title: instruction.title });
  }),
);

export const publishHandlers = [publishDraftHandler, setArchivedHandler];
