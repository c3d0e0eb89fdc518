import { join } from 'node:path';
import { getLaunchOptions } from '../../dev/harness/browser';
import { pressCallCommand, waitForVideo } from '../../dev/harness/calls';
import { getEquipmentCameraFlag } from '../../dev/harness/equipment-scene';
import { installScriptedMicrophone, playToCall } from '../../dev/harness/hands-free';
import { answerStep } from '../../dev/harness/instructions';
import { drawStroke, getVideoCanvas } from '../../dev/harness/marks';
import { startCall } from '../../dev/harness/reach';
import { createAsset } from '../../dev/seed/assets';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';
import { checkScreen, expect, test } from './fixtures';

const PROCESSING_TIMEOUT = { timeout: 120_000 };
const MEDIA_DIRECTORY = join(ROOT_DIRECTORY, 'test/e2e/media');

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  launchOptions: async ({}, provide) => provide(getLaunchOptions([await getEquipmentCameraFlag()])),
});

test('a recorded call becomes a published instruction that a technician runs @knowledge @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant);
  const [{ page: technician }, { page: expert }] = await Promise.all([
    openApp('technician', { path: `/contacts?assetId=${asset.id}`, beforeLoad: installScriptedMicrophone }),
    openApp('expert', { size: 'wide', beforeLoad: installScriptedMicrophone }),
  ]);

  await test.step('the expert records the call, both speak, and the expert draws an arrow', async () => {
    const callId = await startCall(technician, expert);
    await waitForVideo(expert, plant.people.technician.id);
    await pressCallCommand(expert, 'record');
    await expect(technician.getByTestId('recording-indicator')).toBeVisible();
    await playToCall(technician, join(MEDIA_DIRECTORY, 'technician-speech.opus'));
    await playToCall(expert, join(MEDIA_DIRECTORY, 'expert-speech.opus'));
    await drawStroke(getVideoCanvas(expert), { x: 0.3, y: 0.3 }, { x: 0.5, y: 0.5 });
    const annotations = plant.db.collection('annotations').where('callId', '==', callId);
    await expect.poll(async () => (await annotations.get()).size).toBe(1);
    await pressCallCommand(expert, 'record');
    await pressCallCommand(expert, 'end');
  });

  await test.step('the summary sends the call to review', async () => {
    await expect(expert.getByTestId('capture-done')).toBeVisible();
    await expert.getByTestId('save-as-knowledge').click();
    await expect(expert.getByTestId('saved-as-knowledge')).toBeVisible();
  });
  const { page: author } = await openApp('author', { size: 'wide', path: '/knowledge' });

  await test.step('the review has both speakers and the marked frame', async () => {
    await expect(author.getByTestId('knowledge-state')).toHaveText('In review', PROCESSING_TIMEOUT);
    await author.getByTestId('knowledge-item').click();
    await author.getByRole('tab', { name: 'Transcript' }).click();
    await expect(author.getByTestId('transcript')).toContainText(/water.*(power|motor)/i);
    await author.getByRole('tab', { name: 'Details' }).click();
    await expect(author.getByTestId('marked-frames').locator('img')).toHaveCount(1);
    await checkScreen(author, 'knowledge-call');
    await author.getByTestId('publish-knowledge').click();
  });

  const stepCount = await test.step('the author publishes the suggested instruction', async () => {
    await author.getByTestId('make-instruction').click();
    await expect(author.getByTestId('suggestion')).toContainText(/power|motor/i, PROCESSING_TIMEOUT);
    const suggestedStepCount = await author.getByTestId('suggested-step').count();
    await author.getByTestId('edit-suggestion').click();
    await author.getByTestId('publish').click();
    await author.getByTestId('confirm-publish').click();
    await expect(author.getByTestId('instruction-detail')).toBeVisible();
    return suggestedStepCount;
  });

  await test.step("the technician runs it on the call's asset", async () => {
    await technician.goto(`/assets/${asset.id}`);
    await technician.getByTestId('start-instruction').click();
    await expect(technician.getByTestId('knowledge-link')).toContainText('Call about PMP-014');
    await checkScreen(technician, 'knowledge-generated-step');
    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) await answerStep(technician, stepNumber);
    await expect(technician.getByTestId('run-summary')).toBeVisible();
  });
});
