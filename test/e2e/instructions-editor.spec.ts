import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { createAssetInForm, openAsset } from '../../dev/harness/assets';
import { answerStep, chooseFile, waitForStep } from '../../dev/harness/instructions';
import { createAsset } from '../../dev/seed/assets';
import { createDraftInstruction, publishInstruction } from '../../dev/seed/instructions';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';
import { checkScreen, expect, test } from './fixtures';

const SHEET_DIRECTORY = join(ROOT_DIRECTORY, 'test/fixtures/sheets');

async function publishOpenDraft(page: Page) {
  await page.getByTestId('publish').click();
  await page.getByTestId('confirm-publish').click();
  await expect(page.getByTestId('instruction-detail')).toBeVisible();
}

async function selectOption(page: Page, testId: string, name: string) {
  await page.getByTestId(testId).click();
  await page.getByRole('radio', { name }).click();
}

test('a new asset and a published three-step instruction appear in their lists @acceptance @a11y', async ({
  openApp,
}) => {
  const { page } = await openApp('author');
  await createAssetInForm(page, { tag: 'PMP-014', name: 'Cooling water pump' });
  await page.getByTestId('go-back').click();
  await expect(page.getByTestId('asset-PMP-014')).toBeVisible();

  await test.step('write three steps on a phone', async () => {
    await page.getByRole('tab', { name: 'Instructions' }).click();
    await page.getByRole('button', { name: 'Create first instruction' }).click();
    await page.getByTestId('instruction-title').fill('Weekly pump check');
    await page.getByRole('radio', { name: 'One asset' }).click();
    await page.getByTestId('asset-option-PMP-014').click();
    await page.getByTestId('save-details').click();
    await page.getByTestId('step-title-field').fill('Check the guard');
    for (const title of ['Listen to the bearing', 'Wipe the casing']) {
      await page.getByTestId('add-step').click();
      await page.getByTestId('step-title-field').fill(title);
    }
    await checkScreen(page, 'instructions-editor');
  });

  await publishOpenDraft(page);
  await page.getByTestId('instruction-detail').getByTestId('go-back').click();
  await expect(page.getByTestId('instruction-item')).toHaveText(
    /Weekly pump check.*Version 1 · 3 steps · PMP-014.*Published$/,
  );
  await checkScreen(page, 'instructions-list');
});

test('an unknown GoTo on row 7 blocks the import @acceptance @a11y', async ({ openApp }) => {
  const { page } = await openApp('author', { size: 'wide', path: '/instructions' });
  await page.getByTestId('import-instruction').click();
  await chooseFile(page, 'choose-file', join(SHEET_DIRECTORY, 'row-7-unknown-goto.xlsx'));
  await expect(page.getByText('Row 7: target not found')).toBeVisible();
  await expect(page.getByTestId('create-draft')).toBeDisabled();
  await checkScreen(page, 'instructions-import');

  await test.step('the downloaded template imports as a draft', async () => {
    await page.getByTestId('instruction-import').getByTestId('go-back').click();
    await page.getByTestId('import-instruction').click();
    const download = page.waitForEvent('download');
    await page.getByTestId('download-template').click();
    const buffer = await readFile(await (await download).path());
    await chooseFile(page, 'choose-file', { name: 'Pressure check.csv', mimeType: 'text/csv', buffer });
    await page.getByTestId('create-draft').click();
    await page.getByTestId('save-details').click();
    await expect(page.getByTestId('step-row-4')).toContainText('Photograph the gauge');
  });
});

test('editing a published version creates a version 2 draft and version 1 stays runnable @acceptance @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant);
  const instruction = await publishInstruction(plant, { assetId: asset.id });
  const { page } = await openApp('author', { size: 'wide', path: `/instructions/${instruction.id}` });

  await page.getByTestId('edit-instruction').click();
  await page.getByTestId('step-title-field').fill('Is the new guard fitted?');
  await expect(page.getByText('Draft · version 2 · Saved')).toBeVisible();

  await test.step('the changes list shows the edit', async () => {
    await page.getByTestId('open-changes').click();
    await expect(page.getByTestId('step-change')).toHaveText(
      /Is the coupling guard in place\?.*Is the new guard fitted\?/,
    );
    await checkScreen(page, 'instructions-changes');
  });

  await test.step('the list shows both versions', async () => {
    await page.getByRole('tab', { name: 'Instructions' }).click();
    await expect(page.getByTestId('instruction-item')).toHaveText(/Version 1.*Published.*Draft · version 2/);
  });

  await test.step('a run uses version 1', async () => {
    await page.getByRole('tab', { name: 'Assets' }).click();
    await openAsset(page, asset.tag);
    await page.getByTestId('start-instruction').click();
    await expect(page.getByTestId('run-version')).toContainText('Version 1');
    await expect(page.getByTestId('step-title')).toHaveText('Is the coupling guard in place?');
  });
});

test('an author builds a rule, rearranges steps and tries the draft @a11y', async ({ plant, openApp }) => {
  const instructionId = await createDraftInstruction(plant, { assetType: 'Pump' });
  const { page } = await openApp('author', { size: 'wide', path: `/instructions/${instructionId}/edit` });

  await test.step('deleting the target of a rule blocks publishing until it is undone', async () => {
    await page.getByTestId('step-row-4').click();
    await page.getByTestId('delete-step').click();
    await page.getByTestId('publish').click();
    await page.getByTestId('publish-sheet').getByText('It leads to a step that no longer exists').click();
    await expect(page.getByTestId('step-finding')).toBeVisible();
    await page.getByTestId('undo').click();
    await expect(page.getByTestId('step-finding')).toBeHidden();
    await checkScreen(page, 'instructions-editor');
  });

  await test.step('the rule builder updates the flow chart', async () => {
    await selectOption(page, 'rule-operator', 'is at least');
    await page.getByTestId('rule-value').fill('70,5');
    await selectOption(page, 'rule-target', '5 · Photograph the bearing');
    await expect(page.getByTestId('flow-chart')).toContainText('≥ 70.5 → 5');
  });

  await test.step('a rule follows its target when that step is dragged', async () => {
    await page.getByTestId('drag-step-5').dragTo(page.getByTestId('drag-step-4'), { steps: 12 });
    await expect(page.getByTestId('step-row-4')).toContainText('Photograph the bearing');
    await expect(page.getByTestId('flow-chart')).toContainText('≥ 70.5 → 4');
  });

  await test.step('"Save draft" confirms that the draft is stored', async () => {
    await page.getByTestId('editor-menu').click();
    await page.getByRole('button', { name: 'Save draft' }).click();
    await expect(page.getByTestId('toast')).toContainText('Draft saved');
  });

  await test.step('"Try it" follows the rule and records nothing', async () => {
    await page.getByTestId('try-instruction').click();
    await answerStep(page, 1, { choice: true });
    await answerStep(page, 2, { text: '71' });
    await waitForStep(page, 4);
    expect((await plant.db.collection('runs').where('orgId', '==', plant.orgId).get()).size).toBe(0);
  });
});

test('two authors who change the same title must choose which one to keep', async ({ plant, openApp }) => {
  const path = `/instructions/${await createDraftInstruction(plant)}/edit`;
  const [author, admin] = await Promise.all([
    openApp('author', { size: 'wide', path }),
    openApp('admin', { size: 'wide', path }),
  ]);
  await expect(author.page.getByTestId('step-title-field')).toBeVisible();

  await author.goOffline();
  await author.page.getByTestId('step-title-field').fill('Title by the author');
  await author.page.getByTestId('step-body-field').fill('Text by the author');
  await expect(author.page.getByTestId('save-failed')).toBeVisible();
  await admin.page.getByTestId('step-title-field').fill('Title by the admin');
  await expect(admin.page.getByText('version 1 · Saved')).toBeVisible();
  await author.goOnline();

  await expect(author.page.getByTestId('draft-conflict')).toContainText('Demo Admin');
  await author.page.getByTestId('keep-theirs').click();
  await expect(author.page.getByTestId('step-title-field')).toHaveValue('Title by the admin');
  await expect(admin.page.getByTestId('step-body-field')).toHaveValue('Text by the author');
});
