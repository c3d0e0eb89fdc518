import { toTagKey, removeSearchIndex, type Asset, type StoredAsset } from '@nearhand/shared/assets';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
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

export async function findAssetByTag(db: Firestore, orgId: string, tag: string): Promise<Asset | null> {
  const entry = (await getTagIndexRef(db, orgId, tag).get()).data() as TagIndexEntry | undefined;
  return entry ? requireOrgAsset(await getAssetRef(db, entry.assetId).get(), orgId) : null;
}
