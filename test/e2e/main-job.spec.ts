import { setBrokerAccount } from '@nearhand/shared/assets';
import { connectAsync } from 'mqtt';
import { openAsset } from '../../dev/harness/assets';
import { getLaunchOptions } from '../../dev/harness/browser';
import {
  getInboundStats,
  installMediaInspector,
  pressCallCommand,
  waitForVideo,
} from '../../dev/harness/calls';
import { getEquipmentCameraFlag } from '../../dev/harness/equipment-scene';
import { answerStep, waitForStep } from '../../dev/harness/instructions';
import { drawStroke, getArrowTip, getVideoCanvas } from '../../dev/harness/marks';
import { takePhoto } from '../../dev/harness/offline';
import { startCall } from '../../dev/harness/reach';
import { createAsset } from '../../dev/seed/assets';
import { publishInstruction } from '../../dev/seed/instructions';
import type { Plant } from '../../dev/seed/plant';
import { renderPumpDrawing } from '../../dev/seed/pump-drawing';
import { checkScreen, expect, test } from './fixtures';

const ARROW_TAIL = { x: 0.68, y: 0.28 };
const ARROW_TIP = { x: 0.5, y: 0.5 };

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  launchOptions: async ({}, provide) => provide(getLaunchOptions([await getEquipmentCameraFlag()])),
});

/** The stand-in broker simulates sensors. A real broker needs an account and a published reading. */
async function configureRealBroker(plant: Plant, readerUrl: string, sensorUrl: string) {
  const { origin: url, username, password } = new URL(readerUrl);
  await plant.invokeAs('admin', setBrokerAccount, { account: { url, username, password } });
  const sensor = await connectAsync(sensorUrl);
  const reading = { value: 82.4, unit: 'C', at: new Date().toISOString() };
  await sensor.publishAsync('assets/pmp-014/bearing-temp', JSON.stringify(reading), { qos: 1, retain: true });
  await sensor.endAsync();
}

test(
  'a technician finds an asset, runs its instruction and calls an expert',
  { tag: ['@main-job', '@production', '@a11y'] },
  async ({ plant, openApp }) => {
    const { MOSQUITTO_NORTH_READER: readerUrl, MOSQUITTO_NORTH_SENSORS: sensorUrl } = process.env;
    if (readerUrl && sensorUrl) await configureRealBroker(plant, readerUrl, sensorUrl);
    const asset = await createAsset(plant);
    await publishInstruction(plant, { assetId: asset.id });
    const { page: technician } = await openApp('technician', { beforeLoad: installMediaInspector });
    const { page: expert } = await openApp('expert', { size: 'wide', beforeLoad: installMediaInspector });

    await test.step('the technician finds PMP-014 and starts its instruction', async () => {
      await openAsset(technician, 'PMP-014');
      await expect(technician.getByTestId('reading-bearing-temp')).toContainText('°C');
      await technician.getByTestId('start-instruction').click();
    });

    await test.step('85 at step 2 needs a note and branches to step 4', async () => {
      await answerStep(technician, 1, { choice: true });
      await answerStep(technician, 2, { text: '85', note: 'Housing is hot to the touch' });
      await waitForStep(technician, 4);
    });

    const callId = await test.step('the expert accepts the call', async () => {
      await technician.getByTestId('runner-call-expert').click();
      await technician.waitForURL(/\/contacts/);
      return startCall(technician, expert);
    });

    await test.step('each side receives video and audio', async () => {
      await waitForVideo(expert, plant.people.technician.id);
      await waitForVideo(technician, plant.people.expert.id);
      for (const page of [technician, expert]) {
        await expect.poll(async () => (await getInboundStats(page)).audioEnergy).toBeGreaterThan(0);
      }
    });

    await test.step('the expert’s arrow appears at the same point for the technician, and is stored', async () => {
      await drawStroke(getVideoCanvas(expert), ARROW_TAIL, ARROW_TIP);
      await expect
        .poll(() => getArrowTip(getVideoCanvas(technician)))
        .toEqual({ x: expect.closeTo(ARROW_TIP.x), y: expect.closeTo(ARROW_TIP.y) });
      const annotations = plant.db.collection('annotations').where('callId', '==', callId);
      await expect
        .poll(async () => (await annotations.get()).docs.map((annotation) => annotation.data()))
        .toMatchObject([{ kind: 'arrow', authorId: plant.people.expert.id }]);
      await checkScreen(expert, 'main-job-call');
      await checkScreen(technician, 'main-job-call');
    });

    await test.step('the expert follows the run while the call is minimised', async () => {
      await expect(expert.getByTestId('run-progress-panel')).toContainText('Housing is hot to the touch');
      await technician.getByTestId('call-minimize').click();
      await answerStep(technician, 4);
      await expect(expert.getByTestId('run-progress-panel')).toContainText('Step 5 of');
      await technician.getByTestId('minimized-call').click();
    });

    await test.step('the technician takes a photo and ends the call', async () => {
      await pressCallCommand(technician, 'photo');
      await expect(technician.getByTestId('toast')).toContainText(/photo/i);
      await technician.getByTestId('call-end').click();
      await expect(technician.getByTestId('call-summary')).toBeVisible();
      await expect(expert.getByTestId('call-summary')).toBeVisible();
    });

    await test.step('the expert opens the photo', async () => {
      await expert.getByTestId('call-summary-captures').getByTestId('capture-done').click();
      await expect(expert.getByTestId('viewer-photo').locator('img')).toHaveJSProperty('naturalWidth', 640);
    });

    await test.step('the technician finishes the run', async () => {
      await technician.getByTestId('call-summary-done').click();
      await waitForStep(technician, 5);
      await takePhoto(technician, await renderPumpDrawing());
      await expect(technician.getByTestId('capture-done').filter({ visible: true })).toBeVisible();
      await answerStep(technician, 5);
      await answerStep(technician, 6);
      await expect(technician.getByTestId('run-summary')).toContainText('Housing is hot to the touch');
    });
  },
);
