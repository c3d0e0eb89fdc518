import { basename } from 'node:path/posix';
import { AppError } from '@nearhand/shared/core';
import { createStep, type Step } from '@nearhand/shared/instructions';
import {
  acceptSuggestion,
  discardSuggestion,
  generateSuggestions,
  type KnowledgeItem,
  type Suggestion,
} from '@nearhand/shared/knowledge';
import { buildStorageKey } from '@nearhand/shared/offline';
import type { Firestore } from 'firebase-admin/firestore';
import { defineHandler } from '../core/handler';
import { enforceRateLimit } from '../core/rate-limit';
import { requireOrgRecord } from '../core/records';
import { createDraft } from '../instructions/create-draft';
import { getInstructionReference } from '../instructions/instruction-store';
import { removeFiles } from '../offline/remove-files';
import { listSuggestionKeys } from './item-files';
import { readChunks, requireProcessedItem } from './item-records';
import { buildSuggestionsQuery, getItemRef, getSuggestionRef } from './references';

const GENERATION_RATE_LIMIT = { maxCount: 20, windowMs: 60_000 };

/** Returns the suggestions that were replaced. */
function replaceSuggestions(
  db: Firestore,
  item: KnowledgeItem,
  suggestions: readonly Suggestion[],
): Promise<Suggestion[]> {
  return db.runTransaction(async (transaction) => {
    requireProcessedItem(await transaction.get(getItemRef(db, item.id)), item.orgId);
    const { docs: previous } = await transaction.get(buildSuggestionsQuery(db, item.id));
    for (const snapshot of previous) transaction.delete(snapshot.ref);
    for (const suggestion of suggestions) transaction.create(getSuggestionRef(db, suggestion.id), suggestion);
    return previous.map((snapshot) => snapshot.data() as Suggestion);
  });
}

export const generateSuggestionsHandler = defineHandler(generateSuggestions, async ({ itemId }, context) => {
  const { db, files, member } = context;
  const item = requireProcessedItem(await getItemRef(db, itemId).get(), member.orgId);
  await enforceRateLimit(context, `suggestions:${member.id}`, GENERATION_RATE_LIMIT);
  const chunks = await readChunks(db, itemId, item.chunkStarts.keys());
  const { buildSuggestions } = await import('./analysis/build-suggestions');
  const suggestions = await buildSuggestions(files, item, chunks.flat(), member.language);

  try {
    const replacedSuggestions = await replaceSuggestions(db, item, suggestions);
    await removeFiles(files, replacedSuggestions.flatMap(listSuggestionKeys));
  } catch (error) {
    // An `AppError` means that the item was deleted in the meantime, so nothing refers to the new stills.
    if (error instanceof AppError) await removeFiles(files, suggestions.flatMap(listSuggestionKeys));
    throw error;
  }
  return { suggestionCount: suggestions.length };
});

/** The draft reuses the suggestion's id and gets its own copy of each still, so that it outlives the item. */
function buildDraftStillKey({ id, orgId }: Suggestion, stillKey: string): string {
  return buildStorageKey({ orgId, directory: 'instructions', recordId: id, fileName: basename(stillKey) });
}

function toStepId(stepNumber: number): string {
  return `step-${stepNumber}`;
}

function toDraftSteps(suggestion: Suggestion, item: KnowledgeItem): Step[] {
  return suggestion.steps.map(({ title, body, input, branches, next, page, startSec, stillKey }, index) =>
    createStep({
      id: toStepId(index + 1),
      order: index + 1,
      title,
      body,
      input,
      media: stillKey ? [{ kind: 'photo', storageKey: buildDraftStillKey(suggestion, stillKey) }] : [],
      branches: branches.map(({ condition, goto }) => ({
        condition,
        gotoStepId: goto === null ? null : toStepId(goto),
      })),
      defaultNext: next === null ? null : toStepId(next),
      source: { itemId: item.id, title: item.title, page, startSec },
    }),
  );
}

export const acceptSuggestionHandler = defineHandler(acceptSuggestion, async ({ suggestionId }, context) => {
  const { db, files, member } = context;
  const reference = getSuggestionRef(db, suggestionId);
  const suggestion = requireOrgRecord<Suggestion>(await reference.get(), member.orgId);
  const instructionId = suggestion.id;
  // `suggestion.instructionId` stays set after the draft is discarded, so the instruction itself is checked.
  const instructionRef = getInstructionReference(db, instructionId);
  if ((await instructionRef.get()).exists) return { instructionId };

  const item = requireProcessedItem(await getItemRef(db, suggestion.itemId).get(), member.orgId);
  await Promise.all(
    [...new Set(listSuggestionKeys(suggestion))].map(async (stillKey) =>
      files.write(buildDraftStillKey(suggestion, stillKey), await files.read(stillKey)),
    ),
  );

  const asset = item.assets.length === 1 ? item.assets[0] : undefined;
  const details = {
    title: suggestion.title,
    assetId: asset?.id ?? null,
    assetTag: asset?.tag ?? null,
    assetType: null,
  };
  await db.runTransaction(async (transaction) => {
    requireOrgRecord(await transaction.get(reference), member.orgId);
    if ((await transaction.get(instructionRef)).exists) return;
    createDraft(transaction, context, {
      instructionId,
      details,
      steps: toDraftSteps(suggestion, item),
      source: 'generated',
    });
    transaction.update(reference, { instructionId });
  });
  return { instructionId };
});

export const discardSuggestionHandler = defineHandler(
  discardSuggestion,
  async ({ suggestionId }, { db, files, member }) => {
    const reference = getSuggestionRef(db, suggestionId);
    const suggestion = requireOrgRecord<Suggestion>(await reference.get(), member.orgId);
    await reference.delete();
    await removeFiles(files, listSuggestionKeys(suggestion));
  },
);
