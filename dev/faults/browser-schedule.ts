import type { Instruction } from '@nearhand/shared/instructions';
import type { Browser } from '@playwright/test';
import sharp from 'sharp';
import { openSignedIn, type Device } from '../harness/device';
import { waitForStep } from '../harness/instructions';
import { drawGauge, openCamera, waitForServiceWorker } from '../harness/offline';
import { publishInstruction, seedRun } from '../seed/instructions';
import { getFileStore, listCaptures, listRuns } from '../seed/offline';
import { createPlant, type Plant } from '../seed/plant';
import { auditDelivery, type AuditResult } from './audit';
import { GAUGE_STEPS } from './sample-data';
import { SeededRandom } from './seeded-random';

/** Fewer than GAUGE_STEPS, so that the runner stays open. */
const WRITE_COUNT = 6;
const FAULTS = ['kill', 'kill-mid-write', 'disconnect', 'reconnect', 'full-disk'] as const;
const LOST_RESPONSE_RATE = 0.2;
const DUPLICATE_RATE = 0.2;
const SYNC_TIMEOUT_MS = 180_000;
/** The app re-encodes photos, so they are compared by mean pixel difference (0 to 255) instead of by hash. */
const MAX_PIXEL_DIFFERENCE = 4;

/** Makes every write to the app's IndexedDB fail until the next page load. */
const FULL_DISK_SCRIPT = `{
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...values) {
    if (this.transaction.db.name !== 'nearhand') return put.apply(this, values);
    throw new DOMException('The disk is full.', 'QuotaExceededError');
  };
  undefined;
}`;

/** A photo is identified by its width. */
function drawPhoto(width: number): Promise<Buffer> {
  return drawGauge(width % 100, width, 300).toBuffer();
}

async function fingerprintPhoto(content: Uint8Array): Promise<string> {
  const { data, info } = await sharp(content).raw().toBuffer({ resolveWithObject: true });
  const expected = await sharp(await drawPhoto(info.width))
    .raw()
    .toBuffer();
  const totalDifference = data.reduce(
    (sum, value, index) => sum + Math.abs(value - (expected[index] ?? 0)),
    0,
  );
  return `photo=${totalDifference / data.length <= MAX_PIXEL_DIFFERENCE ? info.width : 'corrupt'}`;
}

/** Drops responses to, and replays, run commits, signing calls and file transfers that the server has processed. */
async function injectTransportFaults({ cdp }: Device, { ports }: Plant, random: SeededRandom): Promise<void> {
  cdp.on('Fetch.requestPaused', ({ requestId, request: { url, method, headers, postData } }) => {
    const isDuplicated = method === 'POST' && random.nextBoolean(DUPLICATE_RATE);
    // These reject if a reload has cancelled the request meanwhile.
    void Promise.allSettled([
      isDuplicated && fetch(url, { method, headers, body: postData }),
      random.nextBoolean(LOST_RESPONSE_RATE)
        ? cdp.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
        : cdp.send('Fetch.continueRequest', { requestId }),
    ]);
  });
  const urlPatterns = ['*documents:commit*', `*:${ports.functions}/*`, `*:${ports.files}/*`];
  await cdp.send('Fetch.enable', {
    patterns: urlPatterns.map((urlPattern) => ({ urlPattern, requestStage: 'Response' as const })),
  });
}

async function listStoredItems(plant: Plant, runId: string): Promise<string[]> {
  const answers = (await listRuns(plant)).find(({ id }) => id === runId)?.answers ?? [];
  const captures = (await listCaptures(plant)).filter(
    (capture) => capture.runId === runId && capture.uploadState === 'done',
  );
  const photos = await Promise.all(
    captures.map(({ storageKey }) => getFileStore(plant).read(storageKey).then(fingerprintPhoto)),
  );
  return [...answers.map(({ value }) => `answer=${value}`), ...photos];
}

async function drainOutbox({ page, goOnline }: Device): Promise<void> {
  await goOnline();
  await page.goto('/outbox');
  const emptyState = page.getByTestId('outbox-empty');
  for (;;) {
    await emptyState.or(page.getByText('Failed, retry')).first().waitFor({ timeout: SYNC_TIMEOUT_MS });
    if (await emptyState.isVisible()) return;
    await page.getByTestId('retry-all').click();
  }
}

async function runSchedule(
  device: Device,
  plant: Plant,
  instruction: Instruction,
  seed: number,
): Promise<AuditResult> {
  const { page } = device;
  const random = new SeededRandom(seed);
  const run = await seedRun(plant, { instruction, steps: GAUGE_STEPS });
  const attempted: string[] = [];
  const acknowledged: string[] = [];

  /** Starts a write and returns a function that waits until the screen reports it as saved. */
  async function startWrite(value: number, isDiskFull: boolean): Promise<() => Promise<unknown>> {
    if (random.nextBoolean(0.5)) {
      const stepNumber = Number((await page.getByTestId('step-number').innerText()).replace(/\D/g, ''));
      attempted.push(`answer=${value}`);
      await page.getByTestId('answer-number').fill(String(value));
      if (isDiskFull) await page.evaluate(FULL_DISK_SCRIPT);
      await page.getByTestId('confirm-step').click();
      return () => waitForStep(page, stepNumber + 1).then(() => acknowledged.push(`answer=${value}`));
    }
    attempted.push(`photo=${value}`);
    const returnFromCamera = await openCamera(page);
    if (isDiskFull) await page.evaluate(FULL_DISK_SCRIPT);
    await returnFromCamera(await drawPhoto(value));
    return () =>
      page
        .locator('[data-testid=add-photo]:not([aria-busy=true])')
        .waitFor()
        .then(() => acknowledged.push(`photo=${value}`));
  }

  await page.goto(`/runs/${run.id}`);
  for (let writeIndex = 0; writeIndex < WRITE_COUNT; writeIndex += 1) {
    const fault = random.pickOne(FAULTS);
    await page.getByTestId('step-number').waitFor();
    const waitUntilSaved = await startWrite(400 + writeIndex * 8, fault === 'full-disk');

    if (fault === 'full-disk') await page.getByText('This device is full').first().waitFor();
    else if (fault !== 'kill-mid-write') await waitUntilSaved();

    if (fault === 'disconnect') await device.goOffline();
    // A full disk evicts the cached steps, so reopening the run needs the network.
    if (fault === 'reconnect' || fault === 'full-disk') await device.goOnline();
    if (fault !== 'disconnect' && fault !== 'reconnect') await page.reload();
  }
  await drainOutbox(device);
  return auditDelivery({ attempted, acknowledged, stored: await listStoredItems(plant, run.id) });
}

/** Runs one schedule per seed through the runner screen, against the emulators. */
export async function runBrowserSchedules(browser: Browser, seeds: number[]): Promise<AuditResult[]> {
  const plant = await createPlant();
  const instruction = await publishInstruction(plant, { title: 'Gauge round', steps: GAUGE_STEPS });
  const device = await openSignedIn(browser, plant.people.technician.email);
  await waitForServiceWorker(device.page);
  await injectTransportFaults(device, plant, new SeededRandom(0));

  const results: AuditResult[] = [];
  for (const seed of seeds) results.push(await runSchedule(device, plant, instruction, seed));
  await device.context.close();
  return results;
}
