import { z } from 'zod';
import { ADMIN_ROLES, defineOperation, EDITOR_ROLES, idSchema, ROLES } from '../core';
import { storageKeySchema } from '../offline/storage-key';
import { assetFieldsSchema, importedAssetSchema, tagSchema } from './asset.schema';
import type { BlockingRun, PlateReading } from './asset.types';

export const IMPORT_CHUNK_ROWS = 500;
export const PREVIEW_CHUNK_TAGS = 2500;
const MAX_PHOTO_BASE64_LENGTH = 4_000_000;

const assetIdInputSchema = z.strictObject({ assetId: idSchema });

/** The client generates `assetId`, which makes a retry idempotent. */
export const createAsset = defineOperation()({
  name: 'assets.create',
  access: EDITOR_ROLES,
  input: assetIdInputSchema.extend({ fields: assetFieldsSchema }),
});

export const updateAsset = defineOperation()({
  name: 'assets.update',
  access: EDITOR_ROLES,
  input: assetIdInputSchema.extend({ fields: assetFieldsSchema, revision: z.int() }),
});

export const ASSET_FILE_FIELDS = { photo: 'photoKey', model: 'modelUrl' } as const;
export type AssetFileKind = keyof typeof ASSET_FILE_FIELDS;

export const setAssetFile = defineOperation()({
  name: 'assets.setFile',
  access: EDITOR_ROLES,
  input: assetIdInputSchema.extend({
    kind: z.enum(['photo', 'model']),
    storageKey: storageKeySchema.nullable(),
  }),
});

export const listBlockingRuns = defineOperation<BlockingRun[]>()({
  name: 'assets.listBlockingRuns',
  access: ADMIN_ROLES,
  input: assetIdInputSchema,
});

export const writeOffRun = defineOperation()({
  name: 'assets.writeOffRun',
  access: ADMIN_ROLES,
  input: z.strictObject({ runId: idSchema }),
});

export const deleteAsset = defineOperation()({
  name: 'assets.delete',
  access: ADMIN_ROLES,
  input: assetIdInputSchema,
});

export interface TagPreview {
  /** The input tags that already belong to an asset. */
  existingTags: string[];
  /** New tags (`7`) that equal a stored tag (`007`) without its leading zeros. */
  strippedTags: { tag: string; storedTag: string }[];
}

export const previewTags = defineOperation<TagPreview>()({
  name: 'assets.previewTags',
  access: EDITOR_ROLES,
  input: z.strictObject({ tags: z.array(tagSchema).min(1).max(PREVIEW_CHUNK_TAGS) }),
});

export interface ImportTotals {
  created: number;
  updated: number;
  unchanged: number;
}

/** Upserts by tag, which makes the retry of a chunk idempotent. */
export const importAssets = defineOperation<ImportTotals>()({
  name: 'assets.import',
  access: EDITOR_ROLES,
  input: z.strictObject({ assets: z.array(importedAssetSchema).min(1).max(IMPORT_CHUNK_ROWS) }),
});

export const readPlate = defineOperation<PlateReading>()({
  name: 'assets.readPlate',
  access: ROLES,
  input: z.strictObject({ photoBase64: z.string().min(1).max(MAX_PHOTO_BASE64_LENGTH) }),
  heavy: true,
});
