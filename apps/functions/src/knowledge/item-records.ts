import { AppError, buildSearchTokens, type User } from '@nearhand/shared/core';
import {
  getFileFormat,
  getKnowledgeKind,
  isProcessed,
  type KnowledgeChunk,
  type KnowledgeItem,
  type Passage,
} from '@nearhand/shared/knowledge';
import { buildIndexEntry } from '@nearhand/shared/knowledge-search';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { requireOrgRecord } from '../core/records';
import { getChunkRef, getIndexCollection, getItemRef } from './references';

const EXCERPT_LENGTH = 300;

export type NewItemFields = Pick<KnowledgeItem, 'id' | 'title' | 'fileName' | 'storageKey'> &
  Partial<KnowledgeItem>;

export function buildNewItem(fields: NewItemFields, creator: User, now: number): KnowledgeItem {
  const format = getFileFormat(fields.storageKey);
  return {
    orgId: creator.orgId,
    schemaVersion: 1,
    kind: getKnowledgeKind(format),
    format,
    state: 'processing',
    revision: 0,
    playbackKey: null,
    thumbnailKey: null,
    pageCount: null,
    durationSec: null,
    assetIds: [],
    assets: [],
    suggestedAssets: [],
    extracted: { fields: [], text: '' },
    chapters: [],
    chunkStarts: [],
    origin: null,
    frames: [],
    job: null,
    failure: null,
    searchTokens: buildSearchTokens(fields.title),
    createdBy: creator.id,
    createdByName: creator.name,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

export function requireProcessedItem(snapshot: DocumentSnapshot, orgId: string): KnowledgeItem {
  const item = requireOrgRecord<KnowledgeItem>(snapshot, orgId);
  if (!isProcessed(item)) throw new AppError('failed-precondition', 'knowledge.errors.notProcessed');
  return item;
}

/** The passages of the chunks at `indexes`. A missing chunk yields no passages. */
export async function readChunks(
  db: Firestore,
  itemId: string,
  indexes: Iterable<number>,
  reader: Firestore | Transaction = db,
): Promise<Passage[][]> {
  const references = [...indexes].map((index) => getChunkRef(db, itemId, index));
  const snapshots = references.length > 0 ? await reader.getAll(...references) : [];
  return snapshots.map((snapshot) => (snapshot.data() as KnowledgeChunk | undefined)?.passages ?? []);
}

export function writeChunk(
  transaction: Transaction,
  db: Firestore,
  item: KnowledgeItem,
  index: number,
  passages: Passage[],
): void {
  const reference = getChunkRef(db, item.id, index);
  const chunk: KnowledgeChunk = { id: reference.id, orgId: item.orgId, itemId: item.id, index, passages };
  transaction.set(reference, chunk);
}

/** Writes a processed item together with everything derived from it, so that search never disagrees with it. */
export function writeIndexedItem(
  transaction: Transaction,
  db: Firestore,
  item: KnowledgeItem,
  chunks: Passage[][],
): void {
  const excerpt = (chunks[0] ?? []).map(({ text }) => text).join(' ');
  const storedItem: KnowledgeItem = {
    ...item,
    assetIds: item.assets.map(({ id }) => id),
    extracted: { ...item.extracted, text: [...excerpt].slice(0, EXCERPT_LENGTH).join('') },
    searchTokens: buildSearchTokens(
      item.title,
      ...item.assets.map(({ tag }) => tag),
      ...item.chapters.flatMap(({ keywords }) => keywords),
    ),
  };
  transaction.set(getItemRef(db, item.id), storedItem);
  transaction.set(getIndexCollection(db, item).doc(item.id), buildIndexEntry(item, chunks));
}
