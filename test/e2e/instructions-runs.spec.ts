import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openAsset } from '../../dev/harness/assets';
import { answerStep, waitForStep } from '../../dev/harness/instructions';
import { createAsset } from '../../dev/seed/assets';
import { BEARING_CHECK_STEPS } from '../../dev/seed/demo-instructions';
import { publishInstruction, seedRun } from '../../dev/seed/instructions';
import { checkScreen, expect, test } from './fixtures';

async function downloadFile(page: Page, testId: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByTestId(testId).click();
  return readFile(await (await download).path(), 'utf8');
}

test('entering 85 at step 2 jumps to step 4 @acceptance @a11y', async ({ plant, openApp }) => {
  const [asset] = await Promise.all([createAsset(plant), publishInstruction(plant, { assetType: 'Pump' })]);
  const { page } = await openApp('technician');
  await openAsset(page, asset.tag);
  await page.getByTestId('start-instruction').click();
  await answerStep(page, 1, { choice: true });

  await test.step('the out-of-range value needs a note', async () => {
    await answerStep(page, 2, { text: '85' });
    await expect(page.getByTestId('range-warning')).toContainText('Above 80 °C.');
    await expect(page.getByTestId('answer-error')).toHaveText('Add a note to confirm.');
    await page.getByTestId('answer-note').fill('Measured twice, housing hot to touch');
    await expect(page.getByTestId('runner-call-expert')).toBeInViewport({ ratio: 1 });
    await checkScreen(page, 'instructions-runner');
  });

  await page.getByTestId('confirm-step').click();
  await expect(page.getByTestId('step-number')).toHaveText('Step 4');
});

test('a technician goes back, resumes after a restart and aborts with a reason @a11y', async ({
  plant,
  openApp,
}) => {
  const [asset, instruction] = await Promise.all([
    createAsset(plant),
    publishInstruction(plant, { assetType: 'pump' }),
  ]);
  const { page } = await openApp('technician', {
    path: `/instructions/${instruction.id}`,
    preferences: { theme: 'dark' },
  });
  await page.getByTestId('start-instruction').click();
  await page.getByTestId('picker').getByText(asset.name).click();
  await answerStep(page, 1, { choice: true });
  await answerStep(page, 2, { text: '85,5', note: 'Hot' });

  await test.step('Back follows the path taken and restores the answer', async () => {
    await waitForStep(page, 4);
    await page.getByTestId('step-back').click();
    await expect(page.getByTestId('answer-number')).toHaveValue('85.5');
    await answerStep(page, 2, { text: '-3', note: 'Frost on the housing' });
    await waitForStep(page, 3);
  });

  await test.step('the run resumes at the same step after a restart', async () => {
    await page.goto('/instructions');
    await page.getByTestId('instructions-screen').getByTestId('continue-run').click();
    await waitForStep(page, 3);
  });

  await test.step('aborting requires a reason', async () => {
    await page.getByTestId('abort-run').click();
    await page.getByTestId('confirm-abort').click();
    await expect(page.getByText('Say why the run is being aborted.')).toBeVisible();
    await page.getByTestId('abort-reason').fill('No grease in the store');
    await page.getByTestId('confirm-abort').click();
  });

  await expect(page.getByTestId('run-overview')).toHaveText(/Aborted.*No grease in the store/);
  await expect(page.getByTestId('run-answer')).toHaveText([/Yes/, /85\.5 °C.*Taken back/, /-3 °C/]);
  await checkScreen(page, 'instructions-summary');
});

test('a supervisor filters runs, exports them and reads the chart @a11y', async ({ plant, openApp }) => {
  const [asset, instruction] = await Promise.all([createAsset(plant), publishInstruction(plant)]);
  await seedRun(plant, {
    instruction,
    asset,
    entries: [{ choice: true }, { text: '-3', note: '=1+1', durationMs: 90_000 }, {}, {}],
  });
  await seedRun(plant, { instruction, person: 'technician2', entries: [{ choice: true }, { text: '50' }] });
  const { page } = await openApp('admin', { size: 'wide', path: `/instructions/${instruction.id}` });
  await expect(page.getByTestId('recent-runs')).toBeVisible();
  await checkScreen(page, 'instructions-detail');

  await test.step('the chart shows median time and out-of-range counts', async () => {
    await page.getByTestId('open-statistics').click();
    await expect(page.getByTestId('step-statistics').nth(1)).toHaveText(/1 min 0 s.*Out of range: 1 of 2/);
    await checkScreen(page, 'instructions-statistics');
    await page.getByTestId('instruction-statistics').getByTestId('go-back').click();
  });

  await test.step('filters narrow the list', async () => {
    await page.getByRole('button', { name: 'See all runs' }).click();
    const rows = page.getByTestId('run-item');
    await expect(rows).toHaveCount(2);
    await checkScreen(page, 'instructions-runs');
    await page.getByTestId('filter-technicianId').click();
    await page.getByTestId('picker').getByText('Demo Technician 2').click();
    await expect(rows).toHaveText([/In progress/]);
    await page.getByTestId('filter-technicianId').click();
    await page.getByTestId('filter-outOfRange').click();
    await page.getByRole('radio', { name: 'Completed' }).click();
    await page.getByTestId('filter-assetId').click();
    await page.getByTestId('asset-option-PMP-014').click();
    await expect(rows).toHaveText([/PMP-014.*Completed.*Out of range/]);
  });

  await test.step('the CSV export escapes a formula and keeps a negative number', async () => {
    expect(await downloadFile(page, 'export-runs')).toContain(`,-3,°C,20,80,Yes,"'=1+1",`);
  });

  await test.step('the summary downloads a PDF report', async () => {
    await page.getByTestId('run-item').click();
    expect(await downloadFile(page, 'download-report')).toMatch(/^%PDF-/);
  });
});

test('confirming a long step without an answer scrolls to its input', async ({ plant, openApp }) => {
  const steps = BEARING_CHECK_STEPS.map((step) => ({ ...step, body: 'Check every bolt.\n'.repeat(50) }));
  const run = await seedRun(plant, { instruction: await publishInstruction(plant, { steps }), steps });
  const { page } = await openApp('technician', { path: `/runs/${run.id}` });
  await page.getByTestId('confirm-step').click();
  await expect(page.getByTestId('answer-yes')).toBeInViewport({ ratio: 1 });
});
