import { isDeepStrictEqual } from 'node:util';
import type { Asset, AssetRef } from '@nearhand/shared/assets';
import { isProcessed, type KnowledgeItem } from '@nearhand/shared/knowledge';
import type { Firestore } from 'firebase-admin/firestore';
import { getAssetRef } from '../assets/asset-documents';
import { readChunks, writeIndexedItem } from './item-records';
import { getItemRef } from './references';

export function toAssetLink({ id, tag, name }: AssetRef): AssetRef {
  return { id, tag, name };
}

/** Reads the asset inside the transaction, because triggers can repeat and arrive in any order. */
function refreshItemLinks(db: Firestore, itemId: string, assetId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const itemRef = getItemRef(db, itemId);
    const [itemSnapshot, assetSnapshot] = await transaction.getAll(itemRef, getAssetRef(db, assetId));
    const item = itemSnapshot?.data() as KnowledgeItem | undefined;
    const asset = assetSnapshot?.data() as Asset | undefined;
    if (!item) return;

    const currentLinks = asset ? [toAssetLink(asset)] : [];
    const refreshLinks = (links: AssetRef[]): AssetRef[] =>
      links.flatMap((link) => (link.id === assetId ? currentLinks : [link]));
    const assets = refreshLinks(item.assets);
    if (isProcessed(item)) {
      const chunks = await readChunks(db, itemId, item.chunkStarts.keys(), transaction);
      const suggestedAssets = refreshLinks(item.suggestedAssets);
      writeIndexedItem(transaction, db, { ...item, assets, suggestedAssets }, chunks);
    } else {
      transaction.update(itemRef, { assets, assetIds: assets.map(({ id }) => id) });
    }
  });
}

/** Updates the items that link or suggest an asset after it changed. `current` is null for a deleted asset. */
export async function syncAssetLinks(db: Firestore, previous: Asset, current: Asset | null): Promise<void> {
  const previousLink = toAssetLink(previous);
  if (current && isDeepStrictEqual(previousLink, toAssetLink(current))) return;
  const items = db.collection('knowledgeItems').select();
  const results = await Promise.all([
    items.where('assetIds', 'array-contains', previous.id).get(),
    items.where('suggestedAssets', 'array-contains', previousLink).get(),
  ]);
  for (const itemId of new Set(results.flatMap(({ docs }) => docs.map(({ id }) => id)))) {
    await refreshItemLinks(db, itemId, previous.id);
  }
}
