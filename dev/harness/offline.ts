import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getFileStore, listCaptures } from '../seed/offline';
import type { Plant } from '../seed/plant';

/** Draws a gauge whose needle shows `reading`, so that different readings give different files. */
export function drawGauge(reading: number, width = 800, height = 600): sharp.Sharp {
  const ticks = Array.from(
    { length: 11 },
    (_, index) => `<path d="M0-190v30" transform="rotate(${index * 27 - 135})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-400 -300 800 600">
    <rect x="-400" y="-300" width="800" height="600" fill="#56616b"/><rect x="-40" width="80" height="300" fill="#b08d3c"/>
    <circle r="220" fill="#f7f7f2" stroke="#22272b" stroke-width="24"/><g stroke="#22272b" stroke-width="8">${ticks.join('')}</g>
    <path d="M-10 30L0-170 10 30z" fill="#cf1322" transform="rotate(${reading * 2.7 - 135})"/><circle r="18" fill="#22272b"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg();
}

/** Presses "Add photo" or "Add video". The returned function supplies the camera's result. */
export async function openCamera(
  page: Page,
  type: 'photo' | 'video' = 'photo',
): Promise<(content: Buffer) => Promise<void>> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId(`add-${type}`).filter({ visible: true }).click(),
  ]);
  const file =
    type === 'photo'
      ? { name: 'IMG_0001.jpg', mimeType: 'image/jpeg' }
      : { name: 'VID_0001.mp4', mimeType: 'video/mp4' };
  return (buffer) => chooser.setFiles({ ...file, buffer });
}

export async function takePhoto(page: Page, content: Buffer): Promise<void> {
  const returnFromCamera = await openCamera(page);
  await returnFromCamera(content);
}

/** Resolves once the app can start without a network. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction('navigator.serviceWorker.controller !== null', null, { timeout: 120_000 });
}

/** Returns `storageKey=sha256` for every file in the outboxes of this browser profile. */
export function hashQueuedFiles(page: Page): Promise<string[]> {
  return page.evaluate(`(async () => {
    const waitForResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await waitForResult(indexedDB.open('nearhand'))).transaction('files').objectStore('files');
    const [paths, blobs] = await Promise.all([waitForResult(store.getAllKeys()), waitForResult(store.getAll())]);
    const hashes = [];
    for (const [index, path] of paths.entries()) {
      const storageKey = path.split('/outbox/')[1];
      if (!storageKey) continue;
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await blobs[index].arrayBuffer()));
      hashes.push(storageKey + '=' + btoa(String.fromCharCode(...digest)));
    }
    return hashes.sort();
  })()`);
}

/** Returns `storageKey=sha256` for the stored file of every capture that is `done`. */
export async function hashUploadedFiles(plant: Plant): Promise<string[]> {
  const captures = (await listCaptures(plant)).filter(({ uploadState }) => uploadState === 'done');
  const hashes = captures.map(async ({ storageKey }) => {
    const content = await getFileStore(plant).read(storageKey);
    return `${storageKey}=${createHash('sha256').update(content).digest('base64')}`;
  });
  return (await Promise.all(hashes)).sort();
}
