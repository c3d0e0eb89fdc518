import { openAsset } from '../../dev/harness/assets';
import { renderNameplate, renderQrCode } from '../../dev/harness/tag-images';
import { installVirtualCamera, showToCamera } from '../../dev/harness/virtual-camera';
import { createAsset } from '../../dev/seed/assets';
import { checkScreen, expect, test } from './fixtures';

test('a printed label opens its asset through the camera @assets @a11y', async ({ plant, openApp }) => {
  const pump = await createAsset(plant);
  const fan = await createAsset(plant, { tag: 'FAN-031', name: 'Extraction fan' });
  const { page, context } = await openApp('author', {
    path: `/assets/${pump.id}`,
    beforeLoad: installVirtualCamera,
  });
  const goBack = () => page.getByRole('button', { name: 'Go back' }).click();

  const label = await test.step('print the label', async () => {
    await page.getByTestId('asset-menu').click();
    await page.getByRole('button', { name: 'Print label' }).click();
    await expect(page.getByTestId('label-preview')).toContainText('PMP-014');
    await checkScreen(page, 'assets-labels');
    await page.getByTestId('print-labels-1').click();
    const html = await page.locator('#print-frame').getAttribute('srcdoc');
    const printedPage = await context.newPage();
    await printedPage.setContent(html!);
    const image = await printedPage.locator('.label').screenshot();
    await printedPage.close();
    return image;
  });

  await test.step('scan it', async () => {
    await goBack();
    await goBack();
    await page.getByTestId('open-scanner').click();
    await expect(page.getByTestId('read-text')).toBeEnabled();
    await checkScreen(page, 'assets-scan');
    await showToCamera(page, label);
    await expect(page).toHaveURL(`/assets/${pump.id}`);
  });

  await test.step('go back and scan another code', async () => {
    await showToCamera(page, await renderQrCode('fan-031'));
    await goBack();
    await expect(page).toHaveURL(`/assets/${fan.id}`);
  });

  await test.step('a near miss is offered, not opened', async () => {
    await showToCamera(page, await renderQrCode('PMP-O14'));
    await goBack();
    await expect(page.getByTestId('scan-candidate-PMP-014')).toBeVisible();
    await expect(page).toHaveURL('/scan');
  });

  await test.step('an unknown nameplate fills in a new asset', async () => {
    await showToCamera(page, await renderNameplate({ TAG: 'MTR-850', MODEL: 'HD72-381', POWER: '18.5 kW' }));
    await page.getByRole('button', { name: 'Scan again' }).click();
    await page.getByTestId('read-text').click();
    await expect(page.getByText('Unknown asset, create?')).toBeVisible({ timeout: 60_000 });
    await checkScreen(page, 'assets-scan-unknown');
    await page.getByTestId('scan-create').click();
    await page.getByTestId('asset-form-name').fill('Mixer motor');
    await page.getByTestId('asset-form-save').click();
    await expect(page.getByTestId('asset-fields')).toContainText(/MTR-850.*HD72-381.*18\.5 kW/);
  });
});

test('with the camera denied, the banner shows and manual tag entry works @acceptance @assets @a11y', async ({
  plant,
  openApp,
}) => {
  const pump = await createAsset(plant);
  const { page } = await openApp('technician', { context: { permissions: [] } });
  await page.getByTestId('open-scanner').click();
  await expect(page.getByTestId('permission-banner')).toBeVisible();
  await checkScreen(page, 'assets-scan-denied');

  await page.getByTestId('scan-tag').fill(' pmp - 014');
  await page.getByTestId('scan-find').click();
  await expect(page).toHaveURL(`/assets/${pump.id}`);
});

test('saved assets can be found offline @assets', async ({ plant, openApp }) => {
  await createAsset(plant);
  await createAsset(plant, { tag: 'BLR-001', name: 'Steam boiler', site: 'Boiler house' });
  await createAsset(plant, { tag: 'VLV-900', name: 'Relief valve', site: 'Packing hall' });
  // These fill Home's first page, which is cached too.
  for (let index = 0; index < 25; index++)
    await createAsset(plant, { tag: `AHU-${index}`, name: 'Air handler', iotDeviceId: null });
  const device = await openApp('author', { beforeLoad: installVirtualCamera });
  const { page } = device;
  const goBack = () => page.getByRole('button', { name: 'Go back' }).click();

  await test.step('view one asset and save the site of another', async () => {
    await openAsset(page, 'PMP-014');
    await goBack();
    await page.getByTestId('asset-search').clear();
    await page.getByRole('checkbox', { name: 'Boiler house' }).click();
    await page.getByTestId('save-site').click();
    await expect(page.getByTestId('asset-BLR-001')).toContainText('Saved offline');
    await page.waitForFunction('navigator.serviceWorker.controller');
    await device.goOffline();
    await page.reload();
  });

  await test.step('search the cache', async () => {
    await expect(page.getByTestId('asset-BLR-001')).toBeVisible();
    await page.getByTestId('asset-search').fill('cooling');
    await expect(page.getByTestId('asset-BLR-001')).toBeHidden();
    await expect(page.getByTestId('asset-PMP-014')).toBeVisible();
  });

  await test.step('scan a saved asset', async () => {
    await showToCamera(page, await renderQrCode('BLR-001'));
    await page.getByTestId('open-scanner').click();
    await expect(page.getByTestId('asset-fields')).toContainText('BLR-001');
  });

  await test.step('an uncached tag cannot be checked or created', async () => {
    await showToCamera(page, await renderQrCode('VLV-900'));
    await goBack();
    await expect(page.getByText('Cannot check this tag')).toBeVisible();
    await expect(page.getByTestId('scan-create')).toBeHidden();
  });
});

test('labels are prepared for every asset on request @assets', async ({ plant, openApp }) => {
  await createAsset(plant);
  await createAsset(plant, { tag: 'FAN-031', name: 'Extraction fan' });
  const { page } = await openApp('author', { path: '/asset-labels' });
  await page.getByTestId('prepare-labels').click();
  await expect(page.getByTestId('label-summary')).toHaveText('Labels: 2 · Sheets: 1');
});
