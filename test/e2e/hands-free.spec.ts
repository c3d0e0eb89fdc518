import { NO_INPUT, type Run } from '@nearhand/shared/instructions';
import type { Page } from '@playwright/test';
import { getLaunchOptions } from '../../dev/harness/browser';
import { LOW_CPU_FLAGS, pressCallCommand, waitForVideo } from '../../dev/harness/calls';
import {
  HEADSET_OPTIONS,
  installScriptedMicrophone,
  loopVoiceClip,
  playVoiceClip,
  waitUntilListening,
} from '../../dev/harness/hands-free';
import { ringContact } from '../../dev/harness/reach';
import { createAsset } from '../../dev/seed/assets';
import { buildSteps } from '../../dev/seed/demo-instructions';
import { publishInstruction, seedRun } from '../../dev/seed/instructions';
import { checkScreen, expect, test } from './fixtures';

test.use({ launchOptions: getLaunchOptions(LOW_CPU_FLAGS) });

const VOICE_HEADSET = { ...HEADSET_OPTIONS, beforeLoad: installScriptedMicrophone };
const STEPS = buildSteps([
  {
    title: 'Is the coupling guard in place?',
    body: 'Check both fixing bolts.',
    input: { ...NO_INPUT, kind: 'yesno' },
  },
  {
    title: 'Measure the bearing temperature',
    body: 'Aim at the drive-end housing.',
    input: { kind: 'number', unit: '°C', min: 20, max: 80 },
  },
  {
    title: 'Open the bearing cover',
    body: 'Loosen the top right bolt first, then work across the cover in a star pattern. '.repeat(12),
  },
  { title: 'Photograph the bearing', input: { ...NO_INPUT, kind: 'photo' } },
]);

function expectTitle(page: Page, title: string) {
  return expect(page.getByTestId('headset-title')).toContainText(title);
}

/** Moves the focus to the control `name` with an arrow key, then presses Enter. */
async function pressWithKeys(page: Page, name: string) {
  const control = page.getByLabel(name, { exact: true }).filter({ visible: true });
  await control.waitFor();
  while (!(await control.evaluate((element) => element === document.activeElement))) {
    await page.keyboard.press('ArrowLeft');
  }
  await page.keyboard.press('Enter');
}

test('a run is completed offline by audio alone @hands-free @a11y', async ({ plant, openApp }) => {
  test.slow();
  const asset = await createAsset(plant);
  await publishInstruction(plant, { steps: STEPS, assetType: asset.type });
  const device = await openApp('technician', VOICE_HEADSET);
  const { page } = device;
  const warning = page.getByTestId('headset-warning');

  await test.step('select the asset and start its instruction', async () => {
    await waitUntilListening(page);
    await page.getByText(asset.name).waitFor();
    await checkScreen(page, 'headset-home');
    await playVoiceClip(page, 'select one');
    await page.getByText('Bearing check').waitFor();
    await checkScreen(page, 'headset-asset');
    await playVoiceClip(page, 'select one');
    await expectTitle(page, 'Step 1 of 4');
  });

  await test.step('reload without a network', async () => {
    await device.goOffline();
    await page.reload();
    await waitUntilListening(page);
    await expectTitle(page, 'Step 1 of 4');
  });

  await test.step('"next" does not skip a yes/no answer', async () => {
    await playVoiceClip(page, 'next');
    await expect(warning).toContainText('Say “Yes” or “No” first.');
    await playVoiceClip(page, 'yes');
    await expect(page.getByRole('radio', { name: 'Yes' })).toBeChecked();
    await checkScreen(page, 'headset-yes-no');
    await playVoiceClip(page, 'next');
    await expectTitle(page, 'Step 2 of 4');
  });

  await test.step('a number out of range needs a dictated note', async () => {
    await playVoiceClip(page, 'eighty five');
    await expect(page.getByTestId('headset-value')).toHaveText('85 °C');
    await expect(warning).toContainText('Above 80 °C.');
    await checkScreen(page, 'headset-number');
    await playVoiceClip(page, 'add note');
    await page.getByTestId('headset-dictation').waitFor();
    await playVoiceClip(page, 'the bearing is running hot');
    await expect(page.getByLabel('Type text')).toHaveValue(/running/);
    await checkScreen(page, 'headset-note');
    await playVoiceClip(page, 'save note');
    await page.getByTestId('headset-note').waitFor();
    await playVoiceClip(page, 'next');
    await expectTitle(page, 'Step 3 of 4');
  });

  await test.step('a sentence that contains "next" is ignored, and long text pages', async () => {
    await playVoiceClip(page, 'the next valve is stuck');
    await playVoiceClip(page, 'page down');
    await expect(page.getByTestId('page-position')).toContainText('2 of');
    await checkScreen(page, 'headset-paged-text');
    await playVoiceClip(page, 'next');
    await expectTitle(page, 'Step 4 of 4');
  });

  await test.step('take a photo and finish', async () => {
    await playVoiceClip(page, 'take photo');
    await page.getByTestId('step-photo').waitFor();
    await checkScreen(page, 'headset-photo');
    await playVoiceClip(page, 'next');
    await expect(page.getByTestId('headset-run-summary')).toContainText('Completed');
    await checkScreen(page, 'headset-run-summary');
  });

  await test.step('the run reaches the server after reconnecting', async () => {
    await device.goOnline();
    const query = plant.db.collection('runs').where('orgId', '==', plant.orgId);
    const fetchRun = async () => (await query.get()).docs[0]?.data() as Run | undefined;
    await expect.poll(fetchRun, { timeout: 90_000 }).toMatchObject({
      state: 'completed',
      answers: [
        { value: true },
        { value: 85, note: expect.stringContaining('running') },
        { value: null },
        { captureIds: [expect.any(String)] },
      ],
    });
  });
});

test('a call is answered, controlled and ended by audio alone @hands-free @a11y', async ({
  plant,
  openApp,
}) => {
  test.slow();
  const { page } = await openApp('technician', VOICE_HEADSET);
  const { page: expertPage } = await openApp('expert', {
    size: 'wide',
    path: '/contacts',
    beforeLoad: installScriptedMicrophone,
  });
  const dialog = page.getByTestId('headset-dialog');

  await test.step('"call expert" lists the experts', async () => {
    await waitUntilListening(page);
    await playVoiceClip(page, 'call expert');
    await expect(page.getByTestId('headset-contacts')).toContainText('Online');
    await checkScreen(page, 'headset-contacts');
  });

  await test.step('answer an incoming call', async () => {
    await ringContact(expertPage, plant.people.technician.name);
    await expect(dialog).toContainText('Incoming call');
    await checkScreen(page, 'headset-incoming');
    await playVoiceClip(page, 'answer');
    await waitForVideo(expertPage, plant.people.technician.id);
  });

  await test.step('deny one control request, allow another, then stop it', async () => {
    await pressCallCommand(expertPage, 'control');
    await expertPage.getByTestId('control-request-flashlight').click();
    await expect(dialog).toContainText('Remote control');
    await playVoiceClip(page, 'deny');
    await expect(expertPage.getByTestId('control-flashlight')).toContainText('Declined');
    await expertPage.getByTestId('control-request-camera').click();
    await expect(dialog).toContainText('Remote control');
    await playVoiceClip(page, 'allow');
    await page.getByTestId('ongoing-call').waitFor();
    await checkScreen(page, 'headset-call');
    await playVoiceClip(page, 'stop control');
    await expect(page.getByTestId('ongoing-call')).toBeHidden();
  });

  await test.step('the echo of the expert saying "end call" is ignored, and "mute" is obeyed', async () => {
    const stopExpertSpeech = await loopVoiceClip(expertPage, 'end call');
    await expect(page.getByTestId('voice-status')).toHaveText('They are speaking');
    await playVoiceClip(page, 'end call');
    await stopExpertSpeech();
    await waitUntilListening(page);
    await playVoiceClip(page, 'mute');
    await expect(page.getByRole('button', { name: 'Microphone on' })).toBeVisible();
  });

  await test.step('end the call while muted', async () => {
    await playVoiceClip(page, 'end call');
    await expect(page.getByTestId('headset-call-summary')).toContainText(plant.people.expert.name);
    await checkScreen(page, 'headset-call-summary');
  });
});

test('arrow keys and Enter operate a 640×360 headset without voice @hands-free @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant);
  await seedRun(plant, {
    instruction: await publishInstruction(plant, { steps: STEPS }),
    steps: STEPS,
    asset,
  });
  const { page } = await openApp('technician', {
    ...HEADSET_OPTIONS,
    context: { viewport: { width: 640, height: 360 } },
    beforeLoad: ({ context }) => context.addInitScript('delete window.AudioWorkletNode'),
  });

  await test.step('home reports that voice is unavailable', async () => {
    await expect(page.getByTestId('voice-failure')).toContainText('cannot recognise speech');
    await page.getByText(asset.name).waitFor();
    await checkScreen(page, 'headset-home');
  });

  await test.step('open the scanner and return', async () => {
    await pressWithKeys(page, 'Scan asset');
    await page.getByRole('button', { name: 'Read label' }).waitFor();
    await checkScreen(page, 'headset-scan');
    await pressWithKeys(page, 'Back');
  });

  await test.step('answer a step and enter a number on the keypad', async () => {
    for (const name of ['Continue run', 'Yes', 'Next', 'Enter digits', '9', 'Point', '5'])
      await pressWithKeys(page, name);
    await checkScreen(page, 'headset-keypad');
    await pressWithKeys(page, 'Confirm');
    await expect(page.getByTestId('headset-value')).toHaveText('9.5 °C');
    await checkScreen(page, 'headset-number');
  });

  await test.step('leave hands-free mode', async () => {
    for (const name of ['Options', 'Main menu', 'Exit hands-free']) await pressWithKeys(page, name);
    await expect(page.getByRole('tab', { name: 'Assets' })).toBeVisible();
  });
});
