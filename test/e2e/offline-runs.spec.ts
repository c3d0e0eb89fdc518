import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { GAUGE_STEPS } from '../../dev/faults/sample-data';
import { openAsset } from '../../dev/harness/assets';
import { answerStep, waitForStep } from '../../dev/harness/instructions';
import {
  drawGauge,
  hashQueuedFiles,
  hashUploadedFiles,
  openCamera,
  takePhoto,
  waitForServiceWorker,
} from '../../dev/harness/offline';
import { navigateInApp } from '../../dev/harness/screens';
import { createAsset } from '../../dev/seed/assets';
import { buildSteps } from '../../dev/seed/demo-instructions';
import { publishInstruction, seedRun } from '../../dev/seed/instructions';
import { getFileStore, listCaptures, listRuns, setFileStoreMode } from '../../dev/seed/offline';
import type { Plant } from '../../dev/seed/plant';
import { checkScreen, expect, test } from './fixtures';

async function seedGaugeRun(plant: Plant) {
  const instruction = await publishInstruction(plant, { title: 'Gauge round', steps: GAUGE_STEPS });
  return seedRun(plant, { instruction, steps: GAUGE_STEPS, asset: await createAsset(plant) });
}

async function publishIllustratedInstruction(plant: Plant) {
  const id = `${plant.orgId}-illustrated`;
  const storageKey = `${plant.orgId}/instructions/${id}/gauge.jpg`;
  await getFileStore(plant).write(storageKey, await drawGauge(60).toBuffer());
  const steps = buildSteps([{ title: 'Find the outlet gauge', media: [{ kind: 'photo', storageKey }] }]);
  await publishInstruction(plant, { id, title: 'Outlet check', assetType: 'Pump', steps });
}

const getAnswerValues = async (plant: Plant) =>
  (await listRuns(plant)).flatMap(({ answers }) => answers.map(({ value }) => value));
const getVisible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

test(
  'a photo taken during a run in airplane mode is queued, then done after reconnecting',
  { tag: ['@acceptance', '@offline', '@a11y'] },
  async ({ plant, openApp }) => {
    const run = await seedGaugeRun(plant);
    const { page, goOffline, goOnline } = await openApp('technician', { path: `/runs/${run.id}` });
    await waitForStep(page, 1);

    await goOffline();
    await takePhoto(page, await drawGauge(40).toBuffer());
    await expect(page.getByTestId('capture-queued')).toHaveText('Queued');
    await expect(getVisible(page, 'connection-banner')).toContainText('1 queued');
    await checkScreen(page, 'offline-runner');
    const queuedHashes = await hashQueuedFiles(page);

    await goOnline();
    await expect(page.getByTestId('capture-done')).toHaveText('Done');
    expect(await listCaptures(plant)).toMatchObject([
      { runId: run.id, stepId: 'step-1', uploadState: 'done' },
    ]);
    expect(await hashUploadedFiles(plant)).toEqual(queuedHashes);
  },
);

test(
  'a saved site can be worked on after a cold start without a network',
  { tag: ['@offline', '@a11y'] },
  async ({ plant, openApp }) => {
    await Promise.all([createAsset(plant), publishIllustratedInstruction(plant)]);
    await setFileStoreMode(plant, 'unreachable');
    const { page, goOffline, goOnline } = await openApp('technician');
    const siteBundle = page.getByTestId('site-bundle');

    await test.step('an interrupted download is not shown as ready, also after a restart', async () => {
      await page.getByText('North plant', { exact: true }).click();
      await page.getByTestId('save-site').click();
      await expect(siteBundle).toContainText('Not ready offline');
      await page.goto('/outbox');
      await expect(getVisible(page, 'site-bundle')).toContainText('Not ready offline');
    });

    await test.step('the completed download shows its size', async () => {
      await setFileStoreMode(plant, 'working');
      await page.getByRole('button', { name: 'Update North plant' }).click();
      await expect(getVisible(page, 'site-bundle')).toContainText(/Ready offline · \d+ kB/);
      await expect(page.getByTestId('instructions-bundle')).toContainText('Ready offline');
      await checkScreen(page, 'offline-saved-site');
    });

    await test.step('the app starts offline and shows the age of its data', async () => {
      await waitForServiceWorker(page);
      await goOffline();
      await page.goto('/');
      await openAsset(page, 'PMP-014');
      await expect(getVisible(page, 'saved-age')).toContainText('Saved on this device');
    });

    await test.step('an instruction runs with its photo', async () => {
      await page.getByTestId('start-instruction').click();
      await expect(getVisible(page, 'stored-photo').locator('img')).toHaveJSProperty('naturalWidth', 800);
      await answerStep(page, 1);
      await expect(getVisible(page, 'run-sync-badge')).toContainText('Queued');
    });

    await test.step('the run reaches the server after reconnecting', async () => {
      await goOnline();
      await expect.poll(() => listRuns(plant)).toMatchObject([{ state: 'completed', assetTag: 'PMP-014' }]);
    });
  },
);

test(
  'a run reopens at step 7 with every answer after the app dies with the camera open',
  { tag: '@offline' },
  async ({ plant, openApp }) => {
    const run = await seedGaugeRun(plant);
    const { page, goOffline, goOnline } = await openApp('technician', { path: `/runs/${run.id}` });
    await Promise.all([waitForStep(page, 1), waitForServiceWorker(page)]);
    await goOffline();
    for (const stepNumber of [1, 2, 3, 4, 5, 6])
      await answerStep(page, stepNumber, { text: String(stepNumber * 10) });
    await waitForStep(page, 7);

    await openCamera(page);
    await page.reload();

    await waitForStep(page, 7);
    await goOnline();
    await expect.poll(() => getAnswerValues(plant)).toEqual([10, 20, 30, 40, 50, 60]);
  },
);

test(
  'a capture stays with its step and its upload leaves typed input intact',
  { tag: '@offline' },
  async ({ plant, openApp }) => {
    const run = await seedGaugeRun(plant);
    const { page } = await openApp('technician', { path: `/runs/${run.id}` });
    await waitForStep(page, 1);

    const returnFromCamera = await openCamera(page);
    await answerStep(page, 1, { text: '10' });
    await waitForStep(page, 2);
    await page.getByTestId('answer-number').fill('20');
    await returnFromCamera(await drawGauge(10).toBuffer());

    await expect.poll(() => listCaptures(plant)).toMatchObject([{ stepId: 'step-1', uploadState: 'done' }]);
    await answerStep(page, 2);
    await expect.poll(() => getAnswerValues(plant)).toEqual([10, 20]);
  },
);

test(
  'a run that the server refuses shows its reason, can be exported and blocks nothing',
  { tag: ['@offline', '@a11y'] },
  async ({ plant, openApp }) => {
    const run = await seedGaugeRun(plant);
    const { page, goOffline, goOnline } = await openApp('technician', {
      path: `/runs/${run.id}`,
      size: 'wide',
      preferences: { theme: 'dark' },
    });
    await waitForStep(page, 1);
    await goOffline();
    await answerStep(page, 1, { text: '10' });
    await waitForStep(page, 2);
    await takePhoto(page, await drawGauge(20).toBuffer());
    await plant.db
      .doc(`runs/${run.id}`)
      .update({ state: 'aborted', abortReason: 'Stopped on another device', finishedAt: Date.now() });

    await goOnline();
    await getVisible(page, 'sync-failure-banner').click();

    await expect(page.getByTestId('outbox-run')).toContainText('another device');
    await expect.poll(() => listCaptures(plant)).toMatchObject([{ uploadState: 'done' }]);
    await checkScreen(page, 'offline-refused');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByTestId('export-entry').click(),
    ]);
    expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
      run: { answers: [{ value: 10 }] },
    });
  },
);

test(
  'a run that was finished on another device is not resumed',
  { tag: '@offline' },
  async ({ plant, openApp }) => {
    const run = await seedGaugeRun(plant);
    const { page } = await openApp('technician', { path: `/runs/${run.id}` });
    await answerStep(page, 1, { text: '10' });
    await expect.poll(() => getAnswerValues(plant)).toEqual([10]);
    await navigateInApp(page, '/runs?runState=in_progress');
    const runRow = page.getByText('Gauge round').filter({ visible: true });
    await expect(runRow).toBeVisible();

    await plant.db
      .doc(`runs/${run.id}`)
      .update({ state: 'aborted', abortReason: 'Stopped on another device', finishedAt: Date.now() });
    await expect(runRow).toBeHidden();

    await navigateInApp(page, `/assets/${run.assetId}`);
    await page.getByTestId('start-instruction').click();
    await waitForStep(page, 1);
  },
);
