import { randomUUID } from 'node:crypto';
import {
  createAsset as createAssetOperation,
  EMPTY_ASSET_FIELDS,
  removeSearchIndex,
  setAssetFile,
  type AssetFileKind,
  type Asset,
  type AssetFields,
  type StoredAsset,
} from '@nearhand/shared/assets';
import { buildStorageKey } from '@nearhand/shared/offline';
import { DEMO_ASSETS, DEMO_PUMP } from './demo-assets';
import { getFileStore } from './offline';
import type { Plant } from './plant';
import { renderPumpDrawing } from './pump-drawing';
import { buildPumpModel } from './pump-model';

/** The id that `seedAssets` gives the demo asset with this tag. */
export function getDemoAssetId(plant: Plant, tag = DEMO_PUMP.tag): string {
  return `${plant.orgId}-${tag.toLowerCase()}`;
}

/** Creates an asset as the author. `fields` override those of the demo pump, PMP-014. */
export async function createAsset(
  plant: Plant,
  fields: Partial<AssetFields> = {},
  assetId: string = randomUUID(),
): Promise<Asset> {
  await plant.invokeAs('author', createAssetOperation, { assetId, fields: { ...DEMO_PUMP, ...fields } });
  return removeSearchIndex((await plant.db.doc(`assets/${assetId}`).get()).data() as StoredAsset);
}

/** Stores `bytes` as the asset's photo (JPEG) or model (GLB), and returns the storage key. */
export async function attachAssetFile(
  plant: Plant,
  assetId: string,
  kind: AssetFileKind,
  bytes: Uint8Array,
): Promise<string> {
  const fileName = `${randomUUID()}.${kind === 'photo' ? 'jpg' : 'glb'}`;
  const storageKey = buildStorageKey({
    orgId: plant.orgId,
    directory: 'assets',
    recordId: assetId,
    fileName,
  });
  await getFileStore(plant).write(storageKey, bytes);
  await plant.invokeAs('author', setAssetFile, { assetId, kind, storageKey });
  return storageKey;
}

export async function seedAssets(plant: Plant): Promise<void> {
  for (const fields of DEMO_ASSETS) {
    await createAsset(plant, { ...EMPTY_ASSET_FIELDS, ...fields }, getDemoAssetId(plant, fields.tag));
  }
  await attachAssetFile(plant, getDemoAssetId(plant), 'photo', await renderPumpDrawing());
  await attachAssetFile(plant, getDemoAssetId(plant), 'model', buildPumpModel());
}
