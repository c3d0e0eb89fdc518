import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NO_INPUT } from '@nearhand/shared/instructions';
import { getLaunchOptions } from '../../dev/harness/browser';
import { getVoiceClipPath, HEADSET_OPTIONS, waitUntilListening } from '../../dev/harness/hands-free';
import { buildSteps } from '../../dev/seed/demo-instructions';
import { publishInstruction, seedRun } from '../../dev/seed/instructions';
import { expect, test } from './fixtures';

// Chromium plays the file in a loop through its fake microphone.
test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  launchOptions: async ({}, provide) => {
    const directory = mkdtempSync(join(tmpdir(), 'nearhand-voice-'));
    const wavPath = join(directory, 'next.wav');
    const filter = 'adelay=1500,apad=pad_dur=2';
    execFileSync('ffmpeg', ['-v', 'error', '-i', getVoiceClipPath('next'), '-af', filter, wavPath]);
    await provide(getLaunchOptions([`--use-file-for-fake-audio-capture=${wavPath}`]));
    rmSync(directory, { recursive: true });
  },
});

test('saying "next" in hands-free mode advances the runner one step @acceptance @hands-free', async ({
  plant,
  openApp,
}) => {
  // Step 2 requires an answer, so the repetitions of the recording cannot advance further.
  const steps = buildSteps([
    { title: 'Stop the pump' },
    { title: 'Is the inlet valve closed?', input: { ...NO_INPUT, kind: 'yesno' } },
    { title: 'Drain the casing' },
  ]);
  const run = await seedRun(plant, { instruction: await publishInstruction(plant, { steps }), steps });
  const { page } = await openApp('technician', { ...HEADSET_OPTIONS, path: `/runs/${run.id}` });
  await waitUntilListening(page);

  await expect(page.getByTestId('headset-title')).toHaveText('Step 2 of 3');
  await expect(page.getByTestId('voice-status')).toHaveText('Heard “next”');
  await expect
    .poll(async () => (await plant.db.doc(`runs/${run.id}`).get()).get('currentStepId'))
    .toBe('step-2');
});
