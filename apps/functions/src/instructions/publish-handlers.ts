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

const publishDraftHandler = defineHandler(publishDraft, ({ instructionId, ...expected }, context) =>
  context.db.runTransaction(async (transaction) => {
    const { db, member, now } = context;
    const { draft } = await loadDraft(transaction, context, instructionId);
    assertDraftRevision(draft, expected);
    assertPublishable(draft.steps);
    const details = await resolveLinkedAsset(transaction, context, pickDetails(draft.version));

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

    transaction.update(getInstructionReference(context.db, instructionId), {
      state,
      updatedAt: context.now(),
    });
    const messageKey = archived ? 'instructions.audit.archived' : 'instructions.audit.restored';
    writeAuditEntry(transaction, context, messageKey, { title: instruction.title });
  }),
);

export const publishHandlers = [publishDraftHandler, setArchivedHandler];
