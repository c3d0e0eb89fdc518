import { createPermissionDeniedError, type User } from '@nearhand/shared/core';
import {
  buildTitleFromFileName,
  canRetryItem,
  createEditConflictError,
  createKnowledgeItem,
  deleteKnowledgeItem,
  retryKnowledgeItem,
  setKnowledgeState,
  type KnowledgeItem,
  type Suggestion,
} from '@nearhand/shared/knowledge';
import { parseStorageKey } from '@nearhand/shared/offline';
import { writeAuditEntry } from '../core/audit';
import type { CoreDependencies } from '../core/dependencies';
import { defineHandler } from '../core/handler';
import { requireOrgRecord } from '../core/records';
import { removeFiles } from '../offline/remove-files';
import { listItemKeys, listSuggestionKeys } from './item-files';
import {
  buildNewItem,
  readChunks,
  requireProcessedItem,
  writeIndexedItem,
  type NewItemFields,
} from './item-records';
import { createJob, enqueueJob } from './job-state';
import { buildSuggestionsQuery, getChunkRef, getIndexCollection, getItemRef } from './references';

/** Creates an item and queues its job. Does nothing if the item exists, so that a repeated request is harmless. */
export async function createItemOnce(
  context: CoreDependencies & { member: User },
  fields: NewItemFields,
): Promise<void> {
  const { db, member, now } = context;
  const job = createJob(now());
  const isCreated = await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getItemRef(db, fields.id));
    if (snapshot.exists) requireOrgRecord(snapshot, member.orgId);
    else transaction.create(snapshot.ref, buildNewItem({ ...fields, job }, member, now()));
    return !snapshot.exists;
  });
  if (isCreated) await enqueueJob(context, { itemId: fields.id, jobId: job.id });
}

export const createItemHandler = defineHandler(
  createKnowledgeItem,
  async ({ itemId, storageKey, fileName }, context) => {
    const key = parseStorageKey(storageKey);
    if (key?.orgId !== context.member.orgId || key.directory !== 'knowledge' || key.recordId !== itemId) {
      throw createPermissionDeniedError();
    }
    await createItemOnce(context, {
      id: itemId,
      title: buildTitleFromFileName(fileName),
      fileName,
      storageKey,
    });
  },
);

export const retryItemHandler = defineHandler(retryKnowledgeItem, async ({ itemId }, context) => {
  const { db, member, now } = context;
  const job = createJob(now());
  const isRestarted = await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getItemRef(db, itemId));
    const canRetry = canRetryItem(requireOrgRecord<KnowledgeItem>(snapshot, member.orgId), now());
    if (canRetry)
      transaction.update(snapshot.ref, { state: 'processing', failure: null, job, updatedAt: now() });
    return canRetry;
  });
  if (isRestarted) await enqueueJob(context, { itemId, jobId: job.id });
});

export const setStateHandler = defineHandler(
  setKnowledgeState,
  async ({ itemId, state, revision }, context) => {
    const { db, member, now } = context;
    await db.runTransaction(async (transaction) => {
      const item = requireProcessedItem(await transaction.get(getItemRef(db, itemId)), member.orgId);
      if (item.state === state) return;
      if (item.revision !== revision) throw createEditConflictError();
      const chunks = await readChunks(db, itemId, item.chunkStarts.keys(), transaction);
      transaction.delete(getIndexCollection(db, item).doc(itemId));
      writeIndexedItem(transaction, db, { ...item, state, updatedAt: now() }, chunks);
      writeAuditEntry(transaction, context, `knowledge.audit.${state}`, { title: item.title });
    });
  },
);

export const deleteItemHandler = defineHandler(deleteKnowledgeItem, async ({ itemId }, context) => {
  const { db, files, member } = context;
  const storageKeys = await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getItemRef(db, itemId));
    const item = requireOrgRecord<KnowledgeItem>(snapshot, member.orgId);
    const { docs: suggestions } = await transaction.get(buildSuggestionsQuery(db, itemId));
    transaction.delete(snapshot.ref);
    transaction.delete(getIndexCollection(db, item).doc(itemId));
    for (const index of item.chunkStarts.keys()) transaction.delete(getChunkRef(db, itemId, index));
    for (const suggestion of suggestions) transaction.delete(suggestion.ref);
    writeAuditEntry(transaction, context, 'knowledge.audit.deleted', { title: item.title });
    return [
      ...listItemKeys(item),
      ...suggestions.flatMap((suggestion) => listSuggestionKeys(suggestion.data() as Suggestion)),
    ];
  });
  await removeFiles(files, storageKeys);
});
