import { randomUUID } from 'node:crypto';
import {
  EMPTY_ASSET_FIELDS,
  importAssets,
  previewTags,
  toTagKey,
  type ImportTotals,
  type TagPreview,
} from '@nearhand/shared/assets';
import { AppError } from '@nearhand/shared/core';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../core/audit';
import { defineHandler } from '../core/handler';
import { findAssetsByTags, buildTagIndexId, getTagIndexRef, type TagIndexEntry } from './asset-documents';
import { runAssetTransaction } from './asset-transaction';

export const handleImportAssets = defineHandler(importAssets, async ({ assets }, context) => {
  const tags = assets.map(({ tag }) => tag);
  if (new Set(tags.map(toTagKey)).size < tags.length)
    throw new AppError('invalid-argument', 'assets.errors.duplicateTag');

  return runAssetTransaction(context, async (writer, transaction) => {
    const existingAssets = await findAssetsByTags(context.db, context.member.orgId, tags, transaction);
    const assetsByTagKey = new Map(existingAssets.map((asset) => [toTagKey(asset.tag), asset]));
    const totals: ImportTotals = { created: 0, updated: 0, unchanged: 0 };
    for (const imported of assets) {
      const existing = assetsByTagKey.get(toTagKey(imported.tag));
      const nameplate = { ...(existing ?? EMPTY_ASSET_FIELDS).nameplate, ...imported.nameplate };
      if (existing) {
        // Keeps the stored spelling of the tag, which is the one on the printed label.
        const changed = writer.updateAsset(existing, { ...imported, tag: existing.tag, nameplate });
        totals[changed ? 'updated' : 'unchanged'] += 1;
      } else {
        writer.createAsset(randomUUID(), { ...EMPTY_ASSET_FIELDS, ...imported, nameplate });
        totals.created += 1;
      }
    }
    if (totals.unchanged < assets.length)
      writeAuditEntry(transaction, context, 'assets.audit.imported', { ...totals });
    return totals;
  });
});

async function findStrippedTags(
  db: Firestore,
  orgId: string,
  newTags: string[],
): Promise<TagPreview['strippedTags']> {
  const numericTags = new Set(newTags.filter((tag) => /^[1-9]\d*$/.test(tag)));
  if (numericTags.size === 0) return [];
  const zeroPrefixedEntries = await db
    .collection('assetTags')
    .where(FieldPath.documentId(), '>=', buildTagIndexId(orgId, '0'))
    .where(FieldPath.documentId(), '<', buildTagIndexId(orgId, '1'))
    .get();
  return zeroPrefixedEntries.docs
    .map((entry) => (entry.data() as TagIndexEntry).tag)
    .map((storedTag) => ({ storedTag, tag: storedTag.replace(/^0+/, '') }))
    .filter(({ tag }) => numericTags.has(tag));
}

export const handlePreviewTags = defineHandler(previewTags, async ({ tags }, { db, member }) => {
  const entries = await db.getAll(...tags.map((tag) => getTagIndexRef(db, member.orgId, tag)));
  return {
    existingTags: tags.filter((_, index) => entries[index]?.exists),
    strippedTags: await findStrippedTags(
      db,
      member.orgId,
      tags.filter((_, index) => !entries[index]?.exists),
    ),
  };
});
