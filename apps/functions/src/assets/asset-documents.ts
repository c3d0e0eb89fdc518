import {
  tagSchema,
  toTagKey,
  removeSearchIndex,
  type Asset,
  type StoredAsset,
} from '@nearhand/shared/assets';
import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { requireOrgRecord } from '../core/records';

/** `assetTags/{orgId}:{key}`. The document id enforces tag uniqueness within an organisation. */
export interface TagIndexEntry {
  orgId: string;
  assetId: string;
  tag: string;
}

export function buildTagIndexId(orgId: string, tag: string): string {
  return `${orgId}:${encodeURIComponent(toTagKey(tag))}`;
}

export function getTagIndexRef(db: Firestore, orgId: string, tag: string): DocumentReference {
  return db.collection('assetTags').doc(buildTagIndexId(orgId, tag));
}

export function getAssetRef(db: Firestore, assetId: string): DocumentReference {
  return db.collection('assets').doc(assetId);
}

export function requireOrgAsset(snapshot: DocumentSnapshot, orgId: string): Asset {
  return removeSearchIndex(requireOrgRecord<StoredAsset>(snapshot, orgId));
}

/** Returns the assets whose tag equals one of `texts`, ignoring case and spaces. */
export async function findAssetsByTags(
  db: Firestore,
  orgId: string,
  texts: readonly string[],
  reader: Transaction | Firestore = db,
): Promise<Asset[]> {
  const tagKeys = new Set(texts.filter((text) => tagSchema.safeParse(text).success).map(toTagKey));
  if (tagKeys.size === 0) return [];
  const entries = await reader.getAll(...[...tagKeys].map((tagKey) => getTagIndexRef(db, orgId, tagKey)));
  const assetRefs = entries
    .filter(({ exists }) => exists)
    .map((entry) => getAssetRef(db, (entry.data() as TagIndexEntry).assetId));
  if (assetRefs.length === 0) return [];
  const snapshots = await reader.getAll(...assetRefs);
  return snapshots.filter(({ exists }) => exists).map((snapshot) => requireOrgAsset(snapshot, orgId));
}
