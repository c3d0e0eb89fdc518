import { randomUUID } from 'node:crypto';
import {
  deleteAsset,
  importAssets,
  previewTags,
  requestBrokerAccess,
  readBrokerSetup,
  setAssetFile,
  setBrokerAccount,
  updateAsset,
  writeOffRun,
  type Asset,
  type AssetFields,
} from '@nearhand/shared/assets';
import { beforeAll, describe, expect, test } from 'vitest';
import { attachAssetFile, createAsset } from '../../dev/seed/assets';
import { DEMO_PUMP } from '../../dev/seed/demo-assets';
import { publishInstruction, seedRun } from '../../dev/seed/instructions';
import { getFileStore } from '../../dev/seed/offline';
import { createPlant, type Plant } from '../../dev/seed/plant';
import { buildPumpModel } from '../../dev/seed/pump-model';

let plant: Plant;
let otherPlant: Plant;
beforeAll(async () => {
  [plant, otherPlant] = await Promise.all([createPlant(), createPlant()]);
});

const generateTag = () => `PMP-${randomUUID().slice(0, 8).toUpperCase()}`;
const createPump = (tag = generateTag()) => createAsset(plant, { tag });
const readDocument = async (path: string) => (await plant.db.doc(path).get()).data();
const editAsset = ({ id, tag, revision }: Asset, fields: Partial<AssetFields>) =>
  plant.invokeAs('author', updateAsset, { assetId: id, revision, fields: { ...DEMO_PUMP, tag, ...fields } });

describe('tags', () => {
  test('one of two concurrent creations of a tag succeeds', async () => {
    const tag = generateTag();
    const outcomes = await Promise.all(
      [tag, ` ${tag.toLowerCase()}`].map((spelling) =>
        createPump(spelling).then(
          () => 'created',
          ({ kind }) => kind,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['already-exists', 'created']);
  });

  test('another organisation can use the same tag', async () => {
    const { tag } = await createPump();
    expect(await createAsset(otherPlant, { tag })).toMatchObject({ tag, orgId: otherPlant.orgId });
  });

  test('a retried creation is idempotent', async () => {
    const pump = await createPump();
    expect(await createAsset(plant, { tag: pump.tag }, pump.id)).toEqual(pump);
  });

  test("changing a tag to another asset's is refused", async () => {
    const [first, second] = [await createPump(), await createPump()];
    await expect(editAsset(second, { tag: first.tag })).rejects.toMatchObject({
      kind: 'already-exists',
      values: { tag: first.tag },
    });
  });

  test('changing a tag releases the previous one', async () => {
    const pump = await createPump();
    await editAsset(pump, { tag: generateTag() });
    expect((await createPump(pump.tag)).id).not.toBe(pump.id);
  });
});

test('an update based on an outdated revision is refused', async () => {
  const pump = await createPump();
  await editAsset(pump, { name: 'First edit' });
  await expect(editAsset(pump, { name: 'Second edit' })).rejects.toMatchObject({ kind: 'aborted' });
});

describe('deletion', () => {
  async function createPumpWithRun() {
    const asset = await createPump();
    return {
      assetId: asset.id,
      run: await seedRun(plant, { asset, instruction: await publishInstruction(plant) }),
    };
  }

  test('is blocked by a run in progress, which the error names', async () => {
    const { assetId } = await createPumpWithRun();
    await expect(plant.invokeAs('admin', deleteAsset, { assetId })).rejects.toMatchObject({
      values: { runs: 'Bearing check (Demo Technician)' },
    });
  });

  test('succeeds after the run is written off', async () => {
    const { assetId, run } = await createPumpWithRun();
    await plant.invokeAs('admin', writeOffRun, { runId: run.id });
    await plant.invokeAs('admin', deleteAsset, { assetId });
    expect(await readDocument(`assets/${assetId}`)).toBeUndefined();
  });

  test('a write-off leaves the run open for late answers', async () => {
    const { run } = await createPumpWithRun();
    await plant.invokeAs('admin', writeOffRun, { runId: run.id });
    expect(await readDocument(`runs/${run.id}`)).toEqual(run);
  });

  test('leaves a tombstone', async () => {
    const { id, tag } = await createPump();
    await plant.invokeAs('admin', deleteAsset, { assetId: id });
    expect(await readDocument(`deletedAssets/${id}`)).toMatchObject({
      tag,
      deletedBy: plant.people.admin.id,
    });
  });

  test('releases the tag', async () => {
    const { id, tag } = await createPump();
    await plant.invokeAs('admin', deleteAsset, { assetId: id });
    expect((await createPump(tag)).tag).toBe(tag);
  });
});

describe('import', () => {
  test('updates by tag and keeps omitted fields', async () => {
    const pump = await createPump();
    await plant.invokeAs('author', importAssets, {
      assets: [{ tag: pump.tag.toLowerCase(), name: 'Renamed', nameplate: { power: '11 kW' } }],
    });
    expect(await readDocument(`assets/${pump.id}`)).toMatchObject({
      tag: pump.tag,
      name: 'Renamed',
      site: pump.site,
      nameplate: { ...pump.nameplate, power: '11 kW' },
    });
  });

  test('a repeated chunk changes nothing', async () => {
    const assets = [{ tag: generateTag(), name: 'Pump', nameplate: {} }];
    await plant.invokeAs('author', importAssets, { assets });
    expect(await plant.invokeAs('author', importAssets, { assets })).toEqual({
      created: 0,
      updated: 0,
      unchanged: 1,
    });
  });

  test('the preview distinguishes existing tags from tags with stripped zeros', async () => {
    await createPump('007');
    expect(await plant.invokeAs('author', previewTags, { tags: ['007', '7', '8'] })).toEqual({
      existingTags: ['007'],
      strippedTags: [{ tag: '7', storedTag: '007' }],
    });
  });
});

describe('files', () => {
  test('replacing a model removes the previous file', async () => {
    const { id } = await createPump();
    const previousKey = await attachAssetFile(plant, id, 'model', buildPumpModel());
    await attachAssetFile(plant, id, 'model', buildPumpModel());
    expect(await getFileStore(plant).getSize(previousKey)).toBeNull();
  });

  test("another asset's file cannot be attached", async () => {
    const storageKey = await attachAssetFile(plant, (await createPump()).id, 'model', buildPumpModel());
    const { id: assetId } = await createPump();
    await expect(
      plant.invokeAs('author', setAssetFile, { assetId, kind: 'model', storageKey }),
    ).rejects.toMatchObject({ kind: 'permission-denied' });
  });
});

describe('broker access', () => {
  const ACCOUNT = { url: 'ws://127.0.0.1:9001', username: 'reader', password: 'shared-secret' };
  beforeAll(async () => {
    await otherPlant.invokeAs('admin', setBrokerAccount, { account: ACCOUNT });
  });

  test("a token names the member's organisation and expires", async () => {
    const { password, expiresAt } = await plant.invokeAs('technician', requestBrokerAccess, {});
    const claims = JSON.parse(Buffer.from(password.split('.')[1]!, 'base64url').toString());
    expect(claims).toMatchObject({
      sub: plant.people.technician.id,
      client_attrs: { org: plant.orgId },
      exp: Math.floor(expiresAt! / 1000),
    });
  });

  test("an organisation's login replaces the token for its members", async () => {
    expect(await otherPlant.invokeAs('technician', requestBrokerAccess, {})).toEqual({
      ...ACCOUNT,
      expiresAt: null,
    });
  });

  test('the setup shown to an admin omits the password', async () => {
    const { account } = await otherPlant.invokeAs('admin', readBrokerSetup, {});
    expect(account).toEqual({ username: 'reader', updatedAt: expect.any(Number) });
  });

  test('a login on a host other than that of MQTT_URL is refused', async () => {
    await expect(
      plant.invokeAs('admin', setBrokerAccount, { account: { ...ACCOUNT, url: 'ws://localhost:9001' } }),
    ).rejects.toMatchObject({ messageKey: 'assets.errors.otherBroker' });
  });
});
