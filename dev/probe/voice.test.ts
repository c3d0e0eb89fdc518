import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { getVoiceClipPath } from '../harness/hands-free';
import { probeFile } from './voice';

/** Joins the clips of `texts` with pauses, adds seeded pink noise, and returns the file's path. */
function createNoisyRecording(texts: string[]) {
  const directory = mkdtempSync(join(tmpdir(), 'nearhand-voice-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'recording.wav');
  const filters = [
    ...texts.map((_, index) => `[${index}]adelay=400,apad=pad_dur=0.6[clip${index}]`),
    `${texts.map((_, index) => `[clip${index}]`).join('')}concat=n=${texts.length}:v=0:a=1[speech]`,
    'anoisesrc=color=pink:amplitude=0.03:seed=11[noise]',
    '[speech][noise]amix=duration=first',
  ];
  const inputs = texts.flatMap((text) => ['-i', getVoiceClipPath(text)]);
  execFileSync('ffmpeg', ['-v', 'error', ...inputs, '-filter_complex', filters.join(';'), path]);
  return path;
}

test('recognizes commands and numbers in noise after adapting to the speaker', async () => {
  const recording = createNoisyRecording(['the bearing is running hot', 'forty two', 'repeat', 'no', 'back']);
  expect(await probeFile(recording)).toEqual({ heard: ['42', 'repeat', 'no', 'back'] });
});

test('reports no command for sentences', async () => {
  const recording = createNoisyRecording(['the next valve is stuck', 'the bearing is running hot']);
  expect(await probeFile(recording)).toEqual({ heard: [] });
});
