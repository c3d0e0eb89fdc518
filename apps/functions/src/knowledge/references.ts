import { buildChunkId, type KnowledgeItem } from '@nearhand/shared/knowledge';
import type { CollectionReference, DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

export function getItemRef(db: Firestore, itemId: string): DocumentReference {
  return db.doc(`knowledgeItems/${itemId}`);
}

export function getChunkRef(db: Firestore, itemId: string, index: number): DocumentReference {
  return db.doc(`knowledgeChunks/${buildChunkId(itemId, index)}`);
}

export function getSuggestionRef(db: Firestore, suggestionId: string): DocumentReference {
  return db.doc(`knowledgeSuggestions/${suggestionId}`);
}

export function buildSuggestionsQuery(db: Firestore, itemId: string): Query {
  return db.collection('knowledgeSuggestions').where('itemId', '==', itemId);
}

/** One collection per organisation and state, so that a search needs no filter and no composite index. */
export function getIndexCollection(
  db: Firestore,
  { orgId, state }: Pick<KnowledgeItem, 'orgId' | 'state'>,
): CollectionReference {
  return db.collection(`knowledgeIndexes/${orgId}:${state}/knowledgeIndexEntries`);
}
