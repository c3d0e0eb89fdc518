import type { Asset, AssetRef } from '@nearhand/shared/assets';
import {
  applyChapterEdit,
  applyFieldEdit,
  applyPassageEdit,
  assertMaxCount,
  createEditConflictError,
  editKnowledgeItem,
  KNOWLEDGE_LIMITS,
  type KnowledgeEdit,
  type KnowledgeItem,
} from '@nearhand/shared/knowledge';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getAssetRef } from '../assets/asset-documents';
import { defineHandler } from '../core/handler';
import { requireOrgRecord } from '../core/records';
import { removeFiles } from '../offline/remove-files';
import { toAssetLink } from './asset-links';
import { listItemKeys } from './item-files';
import { readChunks, requireProcessedItem, writeChunk, writeIndexedItem } from './item-records';
import { getItemRef } from './references';

async function applyAssetEdit(
  transaction: Transaction,
  db: Firestore,
  item: KnowledgeItem,
  { assetId, isLinked }: Extract<KnowledgeEdit, { kind: 'asset' }>,
): Promise<AssetRef[]> {
  const assets = item.assets.filter(({ id }) => id !== assetId);
  if (isLinked) {
    const asset = requireOrgRecord<Asset>(await transaction.get(getAssetRef(db, assetId)), item.orgId);
    assets.push(toAssetLink(asset));
  }
  assertMaxCount(assets, KNOWLEDGE_LIMITS.assetCount);
  return assets;
}

async function computeItemChanges(
  transaction: Transaction,
  db: Firestore,
  item: KnowledgeItem,
  edit: KnowledgeEdit,
): Promise<Partial<KnowledgeItem>> {
  switch (edit.kind) {
    case 'title':
      if (item.title !== edit.previous) throw createEditConflictError();
      return { title: edit.next };
    case 'field':
      return { extracted: { ...item.extracted, fields: applyFieldEdit(item.extracted.fields, edit) } };
    case 'chapter':
      return { chapters: applyChapterEdit(item.chapters, edit, item.durationSec ?? 0) };
    case 'asset':
      return { assets: await applyAssetEdit(transaction, db, item, edit) };
    case 'passage':
      return {};
  }
}

export const editItemHandler = defineHandler(
  editKnowledgeItem,
  async ({ itemId, edit }, { db, files, member, now }) => {
    const unusedKeys = await db.runTransaction(async (transaction) => {
      const item = requireProcessedItem(await transaction.get(getItemRef(db, itemId)), member.orgId);
      const chunks = await readChunks(db, itemId, item.chunkStarts.keys(), transaction);
      const changes = await computeItemChanges(transaction, db, item, edit);
      if (edit.kind === 'passage') {
        const passages = applyPassageEdit(chunks[edit.chunkIndex] ?? [], edit);
        chunks[edit.chunkIndex] = passages;
        writeChunk(transaction, db, item, edit.chunkIndex, passages);
      }
      const editedItem = { ...item, ...changes, revision: item.revision + 1, updatedAt: now() };
      writeIndexedItem(transaction, db, editedItem, chunks);
      const usedKeys = listItemKeys(editedItem);
      return listItemKeys(item).filter((key) => !usedKeys.includes(key));
    });
    await removeFiles(files, unusedKeys);
  },
);
