import { AppError, createNotFoundError } from '@nearhand/shared/core';
import {
  applyPatch,
  assertPublishable,
  createInstruction,
  discardDraft,
  pickDetails,
  readDraft,
  saveDraft,
  startDraft,
  type InstructionContent,
} from '@nearhand/shared/instructions';
import { writeAuditEntry } from '../core/audit';
import { defineHandler } from '../core/handler';
import { requireOrgRecord } from '../core/records';
import {
  assertMediaInOrganisation,
  buildListingFields,
  createDraft,
  writeNewDraftVersion,
} from './create-draft';
import {
  deleteVersion,
  getInstructionReference,
  readVersion,
  writeVersion,
  type LoadedVersion,
} from './instruction-store';
import { assertDraftRevision, loadDraft, loadInstruction } from './load-draft';

function toContent({ version, steps }: LoadedVersion): InstructionContent {
  return { details: pickDetails(version), steps };
}

const createInstructionHandler = defineHandler(createInstruction, async (input, context) => {
  // An import with a bad row must not create a draft, so the client's checks are repeated here.
  if (input.source === 'import') assertPublishable(input.steps);
  await context.db.runTransaction(async (transaction) => {
    const existing = await transaction.get(getInstructionReference(context.db, input.instructionId));
    if (existing.exists) requireOrgRecord(existing, context.member.orgId);
    else createDraft(transaction, context, input);
  });
});

const startDraftHandler = defineHandler(startDraft, ({ instructionId }, context) =>
  context.db.runTransaction(async (transaction) => {
    const instruction = await loadInstruction(transaction, context, instructionId);
    if (instruction.hasDraft) return;
    const current = await readVersion(transaction, context.db, instructionId, instruction.version);
    if (!current) throw createNotFoundError();

    const version = instruction.version + 1;
    const revision = instruction.discardedRevision + 1;
    writeNewDraftVersion(transaction, context, { instructionId, version, revision, ...toContent(current) });
    transaction.update(getInstructionReference(context.db, instructionId), {
      draftVersion: version,
      hasDraft: true,
      updatedAt: context.now(),
    });
  }),
);

const readDraftHandler = defineHandler(readDraft, async ({ instructionId }, context) => {
  const { draft } = await context.db.runTransaction(
    (transaction) => loadDraft(transaction, context, instructionId),
    { readOnly: true },
  );
  if (!draft) return { draft: null };
  const { version, revision, editedByName, editedAt } = draft.version;
  return { draft: { version, revision, editedByName, editedAt, content: toContent(draft) } };
});

const saveDraftHandler = defineHandler(saveDraft, ({ instructionId, saveId, patch, ...expected }, context) =>
  context.db.runTransaction(async (transaction) => {
    const { db, member, now } = context;
    const { instruction, draft } = await loadDraft(transaction, context, instructionId);
    if (draft?.version.lastSaveId === saveId) {
      return { revision: draft.version.revision, editedAt: draft.version.editedAt };
    }
    assertDraftRevision(draft, expected);
    assertMediaInOrganisation(patch.changedSteps, member.orgId);
    const content = applyPatch(toContent(draft), patch);
    if (content.steps.length !== patch.stepIds.length) {
      throw new AppError('invalid-argument', 'instructions.errors.stepMissing');
    }

    const result = { revision: draft.version.revision + 1, editedAt: now() };
    const version = {
      ...draft.version,
      ...content.details,
      ...result,
      editedByName: member.name,
      lastSaveId: saveId,
    };
    writeVersion(transaction, db, version, content.steps, draft.chunks);
    // Once published, the instruction document describes the published version and ignores draft edits.
    if (instruction.state === 'draft') {
      transaction.update(getInstructionReference(db, instructionId), {
        ...buildListingFields(content),
        updatedAt: result.editedAt,
      });
    }
    return result;
  }),
);

const discardDraftHandler = defineHandler(discardDraft, ({ instructionId, ...expected }, context) =>
  context.db.runTransaction(async (transaction) => {
    const { instruction, draft } = await loadDraft(transaction, context, instructionId);
    assertDraftRevision(draft, expected);

    deleteVersion(transaction, context.db, draft);
    const reference = getInstructionReference(context.db, instructionId);
    if (instruction.state === 'draft') transaction.delete(reference);
    else {
      transaction.update(reference, {
        draftVersion: null,
        hasDraft: false,
        discardedRevision: expected.revision,
        updatedAt: context.now(),
      });
    }
    writeAuditEntry(transaction, context, 'instructions.audit.discarded', {
      title: draft.version.title,
      version: expected.version,
    });
  }),
);

export const draftHandlers = [
  createInstructionHandler,
  startDraftHandler,
  readDraftHandler,
  saveDraftHandler,
  discardDraftHandler,
];
