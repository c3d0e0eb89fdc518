import { isDeepStrictEqual } from 'node:util';
import {
  addSearchIndex,
  CatalogBuilder,
  toTagKey,
  type Asset,
  type AssetCatalog,
  type AssetFields,
} from '@nearhand/shared/assets';
import type { User } from '@nearhand/shared/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { CoreDependencies } from '../core/dependencies';
import { getAssetRef, getTagIndexRef, type TagIndexEntry } from './asset-documents';

/** All asset writes of an organisation contend for its catalog document. */
const MAX_TRANSACTION_ATTEMPTS = 10;

type WriteContext = Pick<CoreDependencies, 'db' | 'now'> & { member: User };

/** Keeps an asset, its tag index entry and the catalog consistent. The caller checks that a tag is available. */
interface AssetWriter {
  createAsset(assetId: string, fields: AssetFields): void;
  /** Returns false, and writes nothing, when `fields` equal the stored values. */
  updateAsset(existing: Asset, fields: Partial<AssetFields>): boolean;
  deleteAsset(asset: Asset): void;
}

function createAssetWriter(
  { db, now, member }: WriteContext,
  transaction: Transaction,
  catalog: CatalogBuilder,
): AssetWriter {
  const { orgId } = member;

  function createTagIndexEntry({ id, tag }: Asset): void {
    transaction.create(getTagIndexRef(db, orgId, tag), { orgId, assetId: id, tag } satisfies TagIndexEntry);
  }

  return {
    createAsset(id, fields): void {
      const asset = catalog.addAsset({
        ...fields,
        id,
        orgId,
        modelUrl: null,
        photoKey: null,
        revision: 1,
        createdBy: member.id,
        updatedAt: now(),
      });
      transaction.create(getAssetRef(db, id), addSearchIndex(asset));
      createTagIndexEntry(asset);
    },
    updateAsset(existing, fields): boolean {
      catalog.removeAsset(existing);
      const updated = catalog.addAsset({ ...existing, ...fields });
      if (isDeepStrictEqual(existing, updated)) return false;
      transaction.set(
        getAssetRef(db, existing.id),
        addSearchIndex({ ...updated, revision: existing.revision + 1, updatedAt: now() }),
      );
      if (toTagKey(existing.tag) !== toTagKey(updated.tag)) {
        transaction.delete(getTagIndexRef(db, orgId, existing.tag));
        createTagIndexEntry(updated);
      }
      return true;
    },
    deleteAsset(asset): void {
      catalog.removeAsset(asset);
      transaction.delete(getAssetRef(db, asset.id));
      transaction.delete(getTagIndexRef(db, orgId, asset.tag));
      transaction.set(db.doc(`deletedAssets/${asset.id}`), {
        ...asset,
        deletedBy: member.id,
        deletedAt: now(),
      });
    },
  };
}

export function runAssetTransaction<Result>(
  context: WriteContext,
  applyChanges: (writer: AssetWriter, transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { db, member } = context;
  const catalogRef = db.doc(`assetCatalogs/${member.orgId}`);
  return db.runTransaction(
    async (transaction) => {
      const storedCatalog = (await transaction.get(catalogRef)).data() as AssetCatalog | undefined;
      const catalog = new CatalogBuilder(member.orgId, storedCatalog);
      const result = await applyChanges(createAssetWriter(context, transaction, catalog), transaction);
      transaction.set(catalogRef, catalog.buildCatalog());
      return result;
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}
