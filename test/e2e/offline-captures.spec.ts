import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { APP_URL, signIn, skewClock, type Device, type DeviceOptions } from '../../dev/harness/device';
import {
  drawGauge,
  hashQueuedFiles,
  hashUploadedFiles,
  openCamera,
  takePhoto,
  waitForServiceWorker,
} from '../../dev/harness/offline';
import { createAsset } from '../../dev/seed/assets';
import { getFileStore, listCaptures, setFileStoreMode } from '../../dev/seed/offline';
import { test as baseTest, checkScreen, expect } from './fixtures';

const QUOTA_BYTES = 1_000_000;
const GEOLOCATION = { permissions: ['geolocation'], geolocation: { latitude: 48.8577, longitude: 2.295 } };

const test = baseTest.extend<{ openAssetDetail: (options?: DeviceOptions) => Promise<Device> }>({
  openAssetDetail: ({ plant, openApp }, provide) =>
    provide(async (options) => {
      const device = await openApp('technician', {
        ...options,
        path: `/assets/${(await createAsset(plant)).id}`,
      });
      await device.page.getByTestId('add-photo').waitFor();
      return device;
    }),
});

async function queuePhotos(page: Page, photoCount: number) {
  for (let index = 0; index < photoCount; index += 1) {
    await takePhoto(page, await drawGauge(index * 5, 400, 300).toBuffer());
    await page.getByTestId('capture-queued').nth(index).waitFor();
  }
}

test.describe('captures', { tag: '@offline' }, () => {
  test('20 queued photos arrive once with the same hashes after a restart mid-upload', async ({
    plant,
    openAssetDetail,
  }) => {
    const { page, goOffline, goOnline } = await openAssetDetail();
    await goOffline();
    await queuePhotos(page, 20);
    const queuedHashes = await hashQueuedFiles(page);
    expect(queuedHashes).toHaveLength(20);

    await setFileStoreMode(plant, 'slow');
    await Promise.all([page.waitForRequest((request) => request.method() === 'PUT'), goOnline()]);
    await page.reload();
    await setFileStoreMode(plant, 'working');

    await expect(page.getByTestId('capture-done')).toHaveCount(20, { timeout: 90_000 });
    expect(await hashUploadedFiles(plant)).toEqual(queuedHashes);
  });

  test(
    'a photo is turned upright, shrunk and stripped of its location',
    { tag: '@a11y' },
    async ({ plant, openAssetDetail }) => {
      const { page } = await openAssetDetail({ context: GEOLOCATION });
      const sidewaysPhoto = drawGauge(70, 2400, 1800)
        .rotate(270)
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 28/1' } })
        .withMetadata({ orientation: 6 });
      await takePhoto(page, await sidewaysPhoto.toBuffer());
      await page.getByTestId('capture-done').click();
      await expect(page.getByTestId('viewer-photo').locator('img')).toHaveJSProperty('naturalWidth', 1920);
      await checkScreen(page, 'offline-viewer');

      const [capture] = await listCaptures(plant);
      const { width, height, exif } = await sharp(
        await getFileStore(plant).read(capture!.storageKey),
      ).metadata();
      expect({ width, height, exif, lat: capture!.lat }).toEqual({
        width: 1920,
        height: 1440,
        exif: undefined,
        lat: null,
      });
    },
  );

  test('a video gets a thumbnail and is stripped of its location', async ({
    plant,
    openAssetDetail,
  }, testInfo) => {
    const path = testInfo.outputPath('video.mp4');
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-f',
      'lavfi',
      '-i',
      'testsrc=size=160x120:rate=5:duration=2',
      '-pix_fmt',
      'yuv420p',
      '-c:v',
      'libvpx-vp9',
      '-metadata',
      'location=+48.8577+002.2950/',
      '-movflags',
      'use_metadata_tags',
      path,
    ]);
    expect(readFileSync(path).includes('48.8577')).toBe(true);
    const { page } = await openAssetDetail();

    const returnFromCamera = await openCamera(page, 'video');
    await returnFromCamera(readFileSync(path));
    await page.getByTestId('capture-done').click();

    await expect(page.getByTestId('stored-video').locator('video')).toHaveJSProperty('videoWidth', 160);
    const [capture] = await listCaptures(plant);
    expect(capture).toMatchObject({
      type: 'video',
      durationSec: 2,
      thumbnail: expect.stringMatching(/^data:image\/jpeg/),
    });
    expect(Buffer.from(await getFileStore(plant).read(capture!.storageKey)).includes('48.8577')).toBe(false);
  });

  test('a capture carries the position while location sharing is on', async ({ plant, openAssetDetail }) => {
    const { page } = await openAssetDetail({ context: GEOLOCATION });
    await page.goto('/settings');
    await page.getByTestId('setting-location').click();
    await page.goBack();
    await takePhoto(page, await drawGauge(70).toBuffer());
    await expect.poll(() => listCaptures(plant)).toMatchObject([{ lat: 48.8577, lng: 2.295 }]);
  });

  test("a capture gets the server's time when the device clock is 15 minutes ahead", async ({
    plant,
    openAssetDetail,
  }) => {
    const { page } = await openAssetDetail({
      beforeLoad: skewClock(15),
    });
    await takePhoto(page, await drawGauge(70).toBuffer());
    await page.getByTestId('capture-done').waitFor();
    const [capture] = await listCaptures(plant);
    expect(Math.abs(capture!.takenAt - Date.now())).toBeLessThan(5 * 60_000);
  });

  test('"No connection" shows when the network is up but the server does not answer', async ({ openApp }) => {
    const { page, goOffline, goOnline } = await openApp('technician');
    await page.getByTestId('open-outbox').waitFor();
    await goOffline('drop');
    await expect(page.getByTestId('connection-banner')).toContainText('No connection');
    await goOnline();
    await expect(page.getByTestId('connection-banner')).toBeHidden();
  });

  test(
    'queued work is hidden from the next user and uploads when its owner returns',
    { tag: '@a11y' },
    async ({ plant, openAssetDetail }) => {
      const { technician, technician2 } = plant.people;
      const { page, goOffline, goOnline } = await openAssetDetail();

      await test.step('signing out warns of the unsent photo', async () => {
        await waitForServiceWorker(page);
        await goOffline();
        await queuePhotos(page, 1);
        await page.getByTestId('connection-banner').filter({ visible: true }).click();
        await expect(page.getByTestId('outbox-capture')).toContainText('Queued');
        await checkScreen(page, 'offline-outbox');
        await page.goto('/settings');
        await page.getByTestId('sign-out').click();
        await expect(page.getByTestId('unsent-warning')).toBeVisible();
        await page.getByTestId('confirm').click();
        await page.getByTestId('sign-in-email').waitFor();
      });

      await test.step('the next user sees and sends nothing', async () => {
        await goOnline();
        await signIn(page, technician2.email);
        await page.goto('/outbox');
        await expect(page.getByTestId('outbox-empty')).toBeVisible();
        expect(await listCaptures(plant)).toEqual([]);
      });

      await test.step("the photo uploads as its owner's", async () => {
        await page.goto('/settings');
        await page.getByTestId('sign-out').click();
        await page.getByTestId('confirm').click();
        await signIn(page, technician.email);
        await expect
          .poll(() => listCaptures(plant))
          .toMatchObject([{ takerId: technician.id, uploadState: 'done' }]);
      });
    },
  );

  test('full storage shows a warning and never evicts unsent work', async ({ plant, openAssetDetail }) => {
    const { page, goOffline, goOnline } = await openAssetDetail({
      beforeLoad: ({ cdp }) =>
        cdp.send('Storage.overrideQuotaForOrigin', { origin: APP_URL, quotaSize: QUOTA_BYTES }),
      context: { serviceWorkers: 'block' },
    });
    await goOffline();
    await queuePhotos(page, 1);
    const [queuedHash] = await hashQueuedFiles(page);

    await takePhoto(page, Buffer.concat([await drawGauge(70).toBuffer(), Buffer.alloc(2 * QUOTA_BYTES)]));

    await expect(page.getByTestId('storage-banner').filter({ visible: true })).toContainText('full');
    await goOnline();
    await expect.poll(() => hashUploadedFiles(plant)).toContain(queuedHash);
  });

  test('a second tab sends the work of a tab that was closed', async ({ plant, openAssetDetail }) => {
    await setFileStoreMode(plant, 'failing');
    const { page, context } = await openAssetDetail();
    const secondPage = await context.newPage();
    await secondPage.goto('/outbox');
    await secondPage.getByTestId('outbox-empty').waitFor();
    await takePhoto(page, await drawGauge(70).toBuffer());
    await expect(secondPage.getByTestId('outbox-capture')).toContainText('The file store reported an error.');

    await page.close();
    await secondPage.getByTestId('retry-all').click();
    await setFileStoreMode(plant, 'working');

    await expect(secondPage.getByTestId('outbox-empty')).toBeVisible();
    expect(await listCaptures(plant)).toMatchObject([{ uploadState: 'done' }]);
  });
});
