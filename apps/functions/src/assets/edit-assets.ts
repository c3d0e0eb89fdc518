import { createAsset, updateAsset } from '@nearhand/shared/assets';
import { AppError, createNotFoundError } from '@nearhand/shared/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../core/audit';
import { defineHandler } from '../core/handler';
import { getAssetRef, getTagIndexRef, requireOrgAsset, type TagIndexEntry } from './asset-documents';
import { runAssetTransaction } from './asset-transaction';

/** Throws, naming the other asset, when `tag` belongs to an asset other than `assetId`. */
async function assertTagAvailable(
  transaction: Transaction,
  db: Firestore,
  { orgId, assetId, tag }: TagIndexEntry,
): Promise<void> {
  const entry = (await transaction.get(getTagIndexRef(db, orgId, tag))).data() as TagIndexEntry | undefined;
  if (!entry || entry.assetId === assetId) return;
  const owner = requireOrgAsset(await transaction.get(getAssetRef(db, entry.assetId)), orgId);
  throw new AppError('already-exists', 'assets.errors.tagTaken', { tag: owner.tag, name: owner.name });
}

export const handleCreateAsset = defineHandler(createAsset, ({ assetId, fields }, context) =>
  runAssetTransaction(context, async (writer, transaction) => {
    const { db, member } = context;
    const [snapshot, tombstone] = await transaction.getAll(
      getAssetRef(db, assetId),
      db.doc(`deletedAssets/${assetId}`),
    );
    if (tombstone?.exists) throw createNotFoundError();
    // The asset exists when the response to an earlier attempt was lost. The retry then updates it.
    const existing = snapshot?.exists ? requireOrgAsset(snapshot, member.orgId) : null;
    if (existing && (existing.createdBy !== member.id || existing.revision > 1)) {
      throw new AppError('aborted', 'assets.errors.revisionConflict');
    }
    await assertTagAvailable(transaction, db, { orgId: member.orgId, assetId, tag: fields.tag });
    if (existing) writer.updateAsset(existing, fields);
    else writer.createAsset(assetId, fields);
  }),
);

export const handleUpdateAsset = defineHandler(updateAsset, ({ assetId, fields, revision }, context) =>
  runAssetTransaction(context, async (writer, transaction) => {
    const { db, member } = context;
    const existing = requireOrgAsset(await transaction.get(getAssetRef(db, assetId)), member.orgId);
    if (existing.revision !== revision) throw new AppError('aborted', 'assets.errors.revisionConflict');
    await assertTagAvailable(transaction, db, { orgId: member.orgId, assetId, tag: fields.tag });
    writer.updateAsset(existing, fields);
    if (existing.tag !== fields.tag) {
      writeAuditEntry(transaction, context, 'assets.audit.retagged', { from: existing.tag, to: fields.tag });
    }
  }),
);
