import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../stack/environment';
import { bundleBrowserScript } from './calls';
import type { Device, DeviceOptions } from './device';

const MODEL_LOAD_TIMEOUT_MS = 150_000;

/** The clips are synthetic speech from Flite's `slt` voice, named after their text. */
export function getVoiceClipPath(text: string): string {
  return join(ROOT_DIRECTORY, 'dev/harness/voice-clips', `${text.replaceAll(' ', '-')}.opus`);
}

/** A `beforeLoad` hook that enables `playVoiceClip`, `playToCall` and `loopVoiceClip`. */
export async function installScriptedMicrophone({ context }: Pick<Device, 'context'>): Promise<void> {
  const script = await bundleBrowserScript('dev/harness/scripted-microphone.ts');
  await context.addInitScript(`if (isSecureContext) { ${script} }`);
}

export const HEADSET_OPTIONS: DeviceOptions = { size: 'headset', preferences: { handsFree: true } };

/** Resolves with the page's `performance.now()` at the end of the speech. */
export async function playVoiceClip(page: Page, text: string): Promise<number> {
  return page.evaluate(
    (audio) => scriptedMicrophone.playToRecognizer(audio),
    await readFile(getVoiceClipPath(text), 'base64'),
  );
}

/** Plays the audio file at `path` once into the page's outgoing call audio. */
export async function playToCall(page: Page, path: string): Promise<void> {
  await page.evaluate((audio) => scriptedMicrophone.playToCall(audio), await readFile(path, 'base64'));
}

/** Repeats the clip into the page's outgoing call audio. Resolves with the function that stops it. */
export async function loopVoiceClip(page: Page, text: string): Promise<() => Promise<void>> {
  const source = await page.evaluateHandle(
    (audio) => scriptedMicrophone.loopToCall(audio),
    await readFile(getVoiceClipPath(text), 'base64'),
  );
  return () => source.evaluate((node) => node.stop());
}

export async function waitUntilListening(page: Page): Promise<void> {
  await page
    .getByTestId('voice-status')
    .filter({ hasText: /Listening|Heard/ })
    .waitFor({ timeout: MODEL_LOAD_TIMEOUT_MS });
}
