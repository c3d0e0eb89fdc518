import type { Page } from '@playwright/test';
import { chooseFile } from '../../dev/harness/instructions';
import { createAsset } from '../../dev/seed/assets';
import { buildManualPdf } from '../../dev/seed/demo-manual';
import { publishInstruction } from '../../dev/seed/instructions';
import { DEMO_VIDEO_PATH } from '../../dev/seed/knowledge';
import { checkScreen, expect, test } from './fixtures';

const PROCESSING_TIMEOUT = { timeout: 120_000 };

const getVisible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const openSection = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Runs `action` and returns the position that the video seeks to as a result. */
async function getSeekTarget(page: Page, action: () => Promise<void>): Promise<number> {
  const seek = await getVisible(page, 'knowledge-player')
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => ({
      positionSec: new Promise<number>((resolve) =>
        video.addEventListener('seeking', () => video.currentTime > 0 && resolve(video.currentTime)),
      ),
    }));
  await action();
  return seek.evaluate(({ positionSec }) => positionSec);
}

test('an uploaded video is processed, reviewed with chapters, and shown under its asset once published @acceptance @production @knowledge @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant);
  const { page: author } = await openApp('author', { path: '/knowledge' });

  await test.step('the upload goes to processing', async () => {
    await expect(author.getByText('Create first knowledge item')).toBeVisible();
    await checkScreen(author, 'knowledge-empty');
    await chooseFile(author, 'upload-knowledge', DEMO_VIDEO_PATH);
    await expect(getVisible(author, 'knowledge-state')).toHaveText('Processing');
    await author.getByTestId('knowledge-item').click();
    await expect(author.getByTestId('knowledge-menu')).toBeVisible();
    await checkScreen(author, 'knowledge-processing');
  });
  const { page: technician } = await openApp('technician', {
    path: `/assets/${asset.id}`,
    preferences: { theme: 'dark' },
  });

  await test.step('it reaches review with chapters', async () => {
    await expect(getVisible(author, 'knowledge-state')).toHaveText('In review', PROCESSING_TIMEOUT);
    await expect(author.getByTestId('chapter')).toHaveText([/motor|switch/, /guard/, /seal/]);
  });

  await test.step('tapping a chapter or a transcript line seeks', async () => {
    const guardChapter = author.getByTestId('chapter').nth(1).getByTestId('seek');
    expect(Math.floor(await getSeekTarget(author, () => guardChapter.click()))).toBe(5);
    await checkScreen(author, 'knowledge-review');
    await openSection(author, 'Transcript');
    const lastLine = author.getByTestId('transcript-line').last().getByTestId('seek');
    expect(await getSeekTarget(author, () => lastLine.click())).toBeGreaterThan(17);
    await checkScreen(author, 'knowledge-transcript');
  });

  await test.step('the author corrects a line and a chapter, and links the asset', async () => {
    await author.getByTestId('transcript-line').last().getByTestId('edit').click();
    await author.getByTestId('passage-text').fill('Use a feeler gauge.');
    await author.getByTestId('edit-save').click();
    await expect(author.getByTestId('transcript-line').last()).toContainText('feeler gauge');
    await openSection(author, 'Chapters');
    await author.getByTestId('chapter').first().getByTestId('edit').click();
    await author.getByRole('textbox', { name: 'Title' }).fill('Isolate and lock out');
    await checkScreen(author, 'knowledge-chapter-form');
    await author.getByTestId('edit-save').click();
    await author.getByTestId('link-asset').click();
    await author.getByTestId('asset-option-PMP-014').click();
    await expect(author.getByTestId('linked-asset-PMP-014')).toBeVisible();
  });

  await test.step('the technician sees it under the asset only after publishing', async () => {
    const assetKnowledge = technician.getByTestId('asset-knowledge');
    await expect(assetKnowledge).toContainText('No manuals or videos');
    await author.getByTestId('publish-knowledge').click();
    await assetKnowledge.getByText('Shaft seal').click();
    await expect(technician.getByTestId('chapter').first()).toContainText('Isolate and lock out');
    await checkScreen(technician, 'knowledge-video');
  });

  await test.step('a search snippet opens the video at its second', async () => {
    await technician.goto('/knowledge');
    await technician.getByTestId('knowledge-search').fill('feeler');
    await expect(technician.getByTestId('search-snippet')).toContainText('Use a feeler gauge.');
    await checkScreen(technician, 'knowledge-search');
    await technician.getByTestId('search-snippet').click();
    await expect
      .poll(() => technician.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
      .toBeGreaterThan(17);
  });
});

test('a manual is reviewed, found by part number and turned into a draft @knowledge @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant);
  await publishInstruction(plant, { title: 'Pump round', assetId: asset.id });
  const { page } = await openApp('author', { size: 'wide', path: '/knowledge' });
  const manual = Buffer.from(await buildManualPdf());
  const uploadPdf = (name: string, buffer: Buffer) =>
    chooseFile(page, 'upload-knowledge', { name, buffer, mimeType: 'application/pdf' });
  const getRow = (title: string) => page.getByTestId('knowledge-item').filter({ hasText: title });

  async function searchEverything(query: string) {
    await page.getByTestId('search-everything').fill(query);
    await page.keyboard.press('Enter');
  }

  await test.step('a truncated file fails with a reason, and can be retried or deleted', async () => {
    await uploadPdf('Partial copy.pdf', manual.subarray(0, 900));
    await expect(getRow('Partial copy')).toContainText('damaged or cut short', PROCESSING_TIMEOUT);
    await uploadPdf('Pump service manual.pdf', manual);
    await expect(getRow('Pump service manual')).toContainText('In review', PROCESSING_TIMEOUT);
    await checkScreen(page, 'knowledge-list');
    await getRow('Partial copy').click();
    await expect(page.getByTestId('retry-knowledge')).toBeVisible();
    await page.getByTestId('knowledge-menu').click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByTestId('confirm').click();
    await expect(getRow('Partial copy')).toHaveCount(0);
  });

  await test.step('the author accepts the suggested link, corrects a field and publishes', async () => {
    await getRow('Pump service manual').click();
    await page.getByTestId('suggested-asset-PMP-014').click();
    const modelField = page.getByTestId('knowledge-field').filter({ hasText: 'Model' });
    await modelField.getByTestId('edit').click();
    await page.getByRole('textbox', { name: 'Value' }).fill('CW 65-200');
    await page.getByTestId('edit-save').click();
    await expect(modelField).toContainText('CW 65-200');
    await expect(page.getByTestId('linked-asset-PMP-014')).toBeVisible();
    await expect(page.getByTestId('edit-sheet')).toBeHidden();
    await checkScreen(page, 'knowledge-manual');
    await page.getByTestId('publish-knowledge').click();
    await expect(getVisible(page, 'knowledge-state')).toHaveText('Published');
  });

  await test.step('one suggestion is discarded and the other is accepted', async () => {
    await page.getByTestId('make-instruction').click();
    await expect(page.getByTestId('suggested-step').nth(2)).toContainText(
      'If the answer is < 0.3, go to step 5',
      PROCESSING_TIMEOUT,
    );
    await checkScreen(page, 'knowledge-suggestions');
    await page.getByRole('radio', { name: 'Strainer cleaning' }).click();
    await page.getByTestId('discard-suggestion').click();
    await expect(page.getByTestId('suggestion')).toContainText('Bearing replacement');
    await page.getByTestId('accept-suggestion').click();
    await expect(page.getByText('Saved as a draft')).toBeVisible();
  });

  await test.step('the header search finds assets, instructions and knowledge', async () => {
    await searchEverything('pump');
    await expect(page.getByTestId('asset-results')).toContainText('Cooling water pump');
    await expect(page.getByTestId('instruction-results')).toContainText('Pump round');
    await expect(page.getByTestId('search-hit')).toContainText('Pump service manual');
    await checkScreen(page, 'search-everything');
  });

  await test.step('a part number opens the manual at its page', async () => {
    await searchEverything('6205-2rs');
    await page.getByTestId('search-snippet').filter({ hasText: '6205-2RS' }).click();
    await expect(getVisible(page, 'current-page')).toHaveText(/2\D+3/);
  });
});
