import { answerStep, chooseFile, waitForStep } from '../../dev/harness/instructions';
import { drawStroke, getBoardCanvas } from '../../dev/harness/marks';
import { createAsset } from '../../dev/seed/assets';
import { drawBearingPhoto } from '../../dev/seed/bearing-photo';
import { buildSteps } from '../../dev/seed/demo-instructions';
import { createDraftInstruction } from '../../dev/seed/instructions';
import { DEMO_VIDEO_PATH, publishKnowledge, uploadKnowledge } from '../../dev/seed/knowledge';
import { buildPumpModel } from '../../dev/seed/pump-model';
import { checkScreen, expect, test } from './fixtures';

const STROKE = [
  { x: 0.3, y: 0.3 },
  { x: 0.6, y: 0.6 },
] as const;

test("a step's photo, knowledge link and whiteboard reach the technician", async ({ plant, openApp }) => {
  await publishKnowledge(
    plant,
    await uploadKnowledge(plant, 'Greasing guide.txt', 'Use lithium grease on this bearing.'),
  );
  const instructionId = await createDraftInstruction(plant, {
    steps: buildSteps([{ title: 'Grease the bearing' }]),
  });
  const [{ page: author }, { page: technician }] = await Promise.all([
    openApp('author', { size: 'wide', path: `/instructions/${instructionId}/edit` }),
    openApp('technician', { path: '/instructions' }),
  ]);

  await test.step('the author attaches them and publishes', async () => {
    await chooseFile(author, 'add-step-media', {
      name: 'bearing.jpg',
      mimeType: 'image/jpeg',
      buffer: await drawBearingPhoto(),
    });
    await author.getByRole('button', { name: 'Mark up photo' }).click();
    await drawStroke(author.getByTestId('photo-markup'), ...STROKE);
    await author.getByTestId('save-markup').click();
    await author.getByTestId('link-knowledge').click();
    await author.getByTestId('knowledge-link-picker').getByText('Greasing guide').click();
    await author.getByRole('button', { name: 'Link to page 1' }).click();
    await author.getByTestId('edit-board').click();
    await drawStroke(getBoardCanvas(author), ...STROKE);
    await author.getByTestId('finish-board').click();
    await author.getByTestId('publish').click();
    await author.getByTestId('confirm-publish').click();
  });

  await test.step('the runner shows them', async () => {
    await technician.getByTestId('instruction-item').click();
    await technician.getByTestId('start-instruction').click();
    await technician.getByTestId('start-without-asset').click();
    await expect(technician.getByTestId('stored-media').locator('img')).toHaveJSProperty('naturalWidth', 960);
    await expect(technician.getByTestId('board-preview')).toBeVisible();
    await technician.getByTestId('knowledge-link').click();
    await expect(technician.getByTestId('knowledge-item-screen')).toContainText('lithium grease');
    await technician.getByTestId('knowledge-item-screen').getByTestId('go-back').click();
  });

  await test.step("the summary keeps the technician's drawing", async () => {
    await technician.getByTestId('edit-board').click();
    await drawStroke(getBoardCanvas(technician), ...STROKE);
    await technician.getByTestId('finish-board').click();
    await answerStep(technician, 1);
    await expect(technician.getByTestId('run-summary').getByTestId('board-preview')).toBeVisible();
  });

  await test.step("archiving removes it from the technician's list", async () => {
    await author.getByTestId('instruction-menu').click();
    await author.getByRole('button', { name: 'Archive' }).click();
    await author.getByTestId('confirm').click();
    await technician.goto('/instructions');
    await expect(technician.getByText('No instructions yet')).toBeVisible();
  });
});

test('a duplicated step keeps its video and 3D model @a11y', async ({ plant, openApp }) => {
  const asset = await createAsset(plant, { iotDeviceId: null });
  const { page } = await openApp('author', { path: `/assets/${asset.id}` });

  await test.step('the author starts an instruction from the asset', async () => {
    await page.getByTestId('new-asset-instruction').click();
    await page.getByTestId('instruction-title').fill('Seal change');
    await checkScreen(page, 'instructions-details');
    await page.getByTestId('save-details').click();
    await page.getByTestId('step-title-field').fill('Find the seal');
  });

  await test.step('the author attaches both and duplicates the step', async () => {
    await chooseFile(page, 'add-step-media', DEMO_VIDEO_PATH);
    await page.getByTestId('stored-video').waitFor();
    const buffer = Buffer.from(buildPumpModel());
    await chooseFile(page, 'add-step-model', { name: 'pump.glb', mimeType: 'model/gltf-binary', buffer });
    await expect(page.getByRole('button', { name: 'Remove from step' })).toHaveCount(2);
    await page.getByTestId('duplicate-step').click();
    await page.getByRole('tab', { name: 'Steps' }).click();
    await expect(page.getByTestId('step-row-2')).toContainText('Find the seal');
    await page.getByTestId('publish').click();
    await checkScreen(page, 'instructions-publish');
    await page.getByTestId('confirm-publish').click();
  });

  await test.step('the runner loads both on the duplicate', async () => {
    await page.getByTestId('instruction-detail').getByTestId('start-instruction').click();
    await answerStep(page, 1);
    await waitForStep(page, 2);
    await expect(page.getByTestId('run-version')).toContainText(asset.tag);
    await expect(page.getByTestId('stored-video').locator('video')).toHaveJSProperty('videoWidth', 640);
    await expect(page.getByTestId('model-loaded')).toBeVisible({ timeout: 60_000 });
  });
});
