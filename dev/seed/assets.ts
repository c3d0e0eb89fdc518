import { randomUUID } from 'node:crypto';
import {
  createAsset as createAssetOperation,
  EMPTY_ASSET_FIELDS,
  removeSearchIndex,
  type Asset,
  type AssetFields,
  type StoredAsset,
} from '@nearhand/shared/assets';
import { DEMO_ASSETS, DEMO_PUMP } from './demo-assets';
import type { Plant } from './plant';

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

export async function seedAssets(plant: Plant): Promise<void> {
  for (const fields of DEMO_ASSETS) {
    await createAsset(plant, { ...EMPTY_ASSET_FIELDS, ...fields }, getDemoAssetId(plant, fields.tag));
  }
}
