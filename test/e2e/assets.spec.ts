import { readFile } from 'node:fs/promises';
import { STALE_AFTER_MS } from '@nearhand/shared/assets';
import type { Page } from '@playwright/test';
import { openAsset } from '../../dev/harness/assets';
import { getLaunchOptions } from '../../dev/harness/browser';
import { skewClock } from '../../dev/harness/device';
import { chooseFile } from '../../dev/harness/instructions';
import { connectSensor, getSensorUrl } from '../../dev/harness/sensors';
import { attachAssetFile, createAsset, seedAssets } from '../../dev/seed/assets';
import { buildSteps } from '../../dev/seed/demo-instructions';
import { publishInstruction, seedRun } from '../../dev/seed/instructions';
import { buildPumpModel } from '../../dev/seed/pump-model';
import { BROKER_LOGINS } from '../../dev/stand-ins/sensor-broker';
import { checkScreen, expect, test } from './fixtures';

// The 3D viewer needs WebGL, which SwiftShader provides without a GPU.
test.use({
  launchOptions: getLaunchOptions(['--use-angle=swiftshader-webgl', '--enable-unsafe-swiftshader']),
});

/** Phones often report no usable MIME type, so the app must detect the format from the content. */
function buildUntypedFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

async function selectMenuItem(page: Page, menuTestId: string, name: string) {
  await page.getByTestId(menuTestId).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a technician finds an asset and sees its readings, with a device clock 15 minutes ahead @assets @a11y', async ({
  plant,
  openApp,
}) => {
  await seedAssets(plant);
  const steps = buildSteps([
    { title: 'Read the flow', input: { kind: 'reading', unit: 'm³/h', min: null, max: null } },
  ]);
  await publishInstruction(plant, { assetType: 'Pump', title: 'Flow check', steps });
  const device = await openApp('technician', { beforeLoad: skewClock(15) });
  const { page } = device;

  await test.step('filter the list', async () => {
    await expect(page.getByTestId('asset-PMP-014')).toContainText('°C');
    await expect(page.getByTestId('asset-VLV-220')).toContainText('No live data');
    await expect(page.getByTestId('new-asset')).toBeHidden();
    await checkScreen(page, 'assets-list');
    await page.getByRole('checkbox', { name: 'North plant' }).click();
    await expect(page.getByTestId('asset-VLV-220')).toBeHidden();
  });

  await test.step('a matching row stays mounted while a search loads', async () => {
    const row = await page.getByTestId('asset-PMP-014').elementHandle();
    await page.getByTestId('asset-search').fill('cooling');
    await expect(page.getByTestId('asset-CMP-002')).toBeHidden();
    expect(await row?.evaluate((element) => element.isConnected)).toBe(true);
  });

  await test.step('open the detail', async () => {
    await openAsset(page, 'PMP-014');
    await expect(page.getByTestId('reading-bearing-temp')).toContainText('above normal');
    await expect(page.getByTestId('reading-vibration')).toContainText('stale');
    await checkScreen(page, 'assets-detail');
  });

  const sensor = await connectSensor(getSensorUrl(plant), 'pmp-014');
  await test.step('a reading turns stale without a reload', async () => {
    await sensor.publishReading('flow', { value: 41, unit: 'm3/h', at: Date.now() - STALE_AFTER_MS + 2000 });
    await expect(page.getByTestId('reading-flow')).toContainText(/41 m³\/h.*stale/);
  });

  await test.step('readings resume after a disconnection', async () => {
    await device.goOffline();
    await expect(page.getByTestId('readings-panel')).toContainText('Reconnecting');
    await sensor.publishReading('flow', { value: 42, unit: 'm3/h' });
    await device.goOnline();
    await expect(page.getByTestId('reading-flow')).toContainText('42 m³/h');
  });
  await sensor.disconnect();

  await test.step('a reading step records the sensor value and its source', async () => {
    await page.getByTestId('start-instruction').click();
    await page.getByTestId('use-sensor').click();
    await page.getByTestId('confirm-step').click();
    const runs = plant.db.collection('runs').where('orgId', '==', plant.orgId);
    await expect
      .poll(async () => (await runs.get()).docs[0]?.get('answers'))
      .toMatchObject([{ value: 42, sensor: { deviceId: 'pmp-014', metric: 'flow' } }]);
  });
});

test('an admin imports, edits and deletes assets @assets @a11y', async ({ plant, openApp }) => {
  const { page } = await openApp('admin', { size: 'wide' });
  const csv =
    'Tag;Name;Type;Site;Device ID\n007;Dosing pump;Pump;North plant;pmp-015\nFAN-031;Extraction fan;Fan;Packing hall;fan-031\n';

  await test.step('a row error blocks the import', async () => {
    await expect(page.getByText('Create first asset')).toBeVisible();
    await page.getByRole('button', { name: 'Import assets' }).click();
    await chooseFile(page, 'import-choose', buildUntypedFile('plant.csv', `${csv}VLV-220;;Valve;;\n`));
    await expect(page.getByTestId('import-errors')).toContainText('Row 4, Name: Enter a name');
    await expect(page.getByTestId('import-start')).toBeDisabled();
  });

  await test.step('import the corrected file', async () => {
    await chooseFile(page, 'import-choose', buildUntypedFile('plant.csv', csv));
    await expect(page.getByTestId('import-preview')).toContainText('New: 2');
    await checkScreen(page, 'assets-import');
    await page.getByTestId('import-start').click();
    await page.getByTestId('import-done').getByRole('button', { name: 'Show all assets' }).click();
    await expect(page.getByTestId('asset-FAN-031')).toContainText('rpm');
    await checkScreen(page, 'assets-list');
  });

  await test.step('export', async () => {
    const download = page.waitForEvent('download');
    await selectMenuItem(page, 'asset-list-menu', 'Export as CSV');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '007,Dosing pump,Pump,North plant',
    );
  });

  await test.step('set a shared broker login', async () => {
    await selectMenuItem(page, 'asset-list-menu', 'Sensor hub');
    await page.getByRole('button', { name: 'Set a shared login' }).click();
    await page.getByLabel('User name').fill(BROKER_LOGINS.reader.username);
    await page.getByLabel('Password').fill(BROKER_LOGINS.reader.password);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByTestId('broker-settings')).toContainText('reader, set on');
    await checkScreen(page, 'assets-sensor-hub');
    await page.getByRole('button', { name: 'Go back' }).click();
  });

  await openAsset(page, '007');
  const asset = { id: page.url().split('/').at(-1)!, tag: '007', name: 'Dosing pump' };
  await seedRun(plant, { instruction: await publishInstruction(plant, { assetType: 'Fan' }), asset });

  await test.step('a duplicate tag is refused', async () => {
    await selectMenuItem(page, 'asset-menu', 'Edit asset');
    await page.getByTestId('asset-form-tag').fill('fan - 031');
    await page.getByTestId('asset-form-save').click();
    await expect(page.getByText('Another asset has this tag')).toBeVisible();
    await checkScreen(page, 'assets-form');
  });

  await test.step('a new tag keeps the history, and a new range applies', async () => {
    await page.getByTestId('asset-form-tag').fill('PMP-007');
    await page.getByRole('button', { name: 'Range for Bearing temp' }).click();
    await page.getByLabel('Highest normal').fill('40,5');
    await page.getByTestId('asset-form-save').click();
    await expect(page.getByTestId('asset-form')).toBeHidden();
    await expect(page.getByTestId('asset-fields')).toContainText('PMP-007');
    await expect(page.getByTestId('asset-detail')).toContainText('Bearing check');
    await expect(page.getByTestId('reading-bearing-temp')).toContainText('above normal');
    await checkScreen(page, 'assets-detail');
  });

  await test.step('a run blocks deletion until it is written off', async () => {
    await selectMenuItem(page, 'asset-menu', 'Delete asset');
    await expect(page.getByTestId('delete-asset')).toContainText(/Bearing check.*Demo Technician/);
    await expect(page.getByTestId('confirm')).toBeDisabled();
    await checkScreen(page, 'assets-delete');
    await page.getByRole('button', { name: 'Write off' }).click();
    await page.getByTestId('confirm').click();
    await expect(page.getByTestId('no-matches')).toBeVisible();
  });
});

test('an author uploads a 3D model and views it @assets @a11y', async ({ plant, openApp }) => {
  const pump = await createAsset(plant, { iotDeviceId: null });
  const { page } = await openApp('author', { path: `/assets/${pump.id}` });

  await test.step('a damaged file is refused', async () => {
    await selectMenuItem(page, 'asset-menu', 'Photo and 3D model');
    await checkScreen(page, 'assets-files');
    await chooseFile(page, 'upload-model', buildUntypedFile('pump.glb', buildPumpModel().subarray(0, 500)));
    await expect(page.getByText('This file is damaged')).toBeVisible();
  });

  await test.step('a valid model loads and orbits', async () => {
    await chooseFile(page, 'upload-model', buildUntypedFile('pump.glb', buildPumpModel()));
    await expect(page.getByTestId('remove-model')).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByTestId('open-model').click();
    await expect(page.getByTestId('model-loaded')).toBeVisible({ timeout: 60_000 });
    await checkScreen(page, 'assets-model');

    const frame = page.frame({ url: /model-viewer/ })!;
    const readOrbit = () => frame.evaluate('String(document.querySelector("model-viewer").getCameraOrbit())');
    const initialOrbit = await readOrbit();
    await page.mouse.move(120, 400);
    await page.mouse.down();
    await page.mouse.move(260, 400);
    await page.mouse.up();
    await expect.poll(readOrbit).not.toBe(initialOrbit);
  });

  await test.step('a stored model that cannot be rendered gives a message', async () => {
    await attachAssetFile(plant, pump.id, 'model', Buffer.from('not a model'));
    await expect(page.getByTestId('model-error')).toContainText('cannot be shown', { timeout: 60_000 });
  });
});
