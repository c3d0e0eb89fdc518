import { deleteAsset, updateAsset, type Asset } from '@nearhand/shared/assets';
import { searchKnowledge, type KnowledgeItem } from '@nearhand/shared/knowledge';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAsset } from '../../dev/seed/assets';
import { DEMO_PUMP } from '../../dev/seed/demo-assets';
import { publishKnowledge } from '../../dev/seed/knowledge';
import { createPlant, type Plant } from '../../dev/seed/plant';
import { createReviewItem } from './knowledge-helpers';

const TRIGGER_TIMEOUT = { timeout: 30_000 };

let plant: Plant;
beforeAll(async () => {
  plant = await createPlant();
});

/** A published item that is linked to a new asset, and that mentions its tag. */
async function createLinkedItem(tag: string): Promise<{ asset: Asset; itemId: string }> {
  const asset = await createAsset(plant, { tag });
  const { id: itemId } = await createReviewItem(plant, `Grease ${tag} every month.`);
  await publishKnowledge(plant, itemId, [asset.id]);
  return { asset, itemId };
}

function pollItemField(itemId: string, field: keyof KnowledgeItem) {
  return expect.poll(
    async () => (await plant.db.doc(`knowledgeItems/${itemId}`).get()).get(field),
    TRIGGER_TIMEOUT,
  );
}

describe('a renamed asset', () => {
  const renamedFields = { tag: 'BST-200', name: 'Booster set' };
  let asset: Asset;
  let itemId: string;
  beforeAll(async () => {
    ({ asset, itemId } = await createLinkedItem('PMP-100'));
    await plant.invokeAs('author', updateAsset, {
      assetId: asset.id,
      revision: asset.revision,
      fields: { ...DEMO_PUMP, ...renamedFields },
    });
  });

  test.each(['assets', 'suggestedAssets'] as const)('has its new tag and name in %s', async (field) => {
    await pollItemField(itemId, field).toEqual([{ id: asset.id, ...renamedFields }]);
  });

  test('makes its items searchable by the new name', async () => {
    await expect
      .poll(() => plant.invokeAs('technician', searchKnowledge, { query: 'booster' }), TRIGGER_TIMEOUT)
      .toMatchObject({ hits: [{ id: itemId }] });
  });
});

describe('a deleted asset', () => {
  let itemId: string;
  beforeAll(async () => {
    const linkedItem = await createLinkedItem('PMP-101');
    itemId = linkedItem.itemId;
    await plant.invokeAs('admin', deleteAsset, { assetId: linkedItem.asset.id });
  });

  test.each(['assets', 'assetIds', 'suggestedAssets'] as const)('is removed from %s', async (field) => {
    await pollItemField(itemId, field).toEqual([]);
  });
});
