import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { build } from 'esbuild';
import { ROOT_DIRECTORY } from '../stack/environment';
import type { Device } from './device';
import type { InboundStats, ResourceCounts } from './media-inspector';

/** Two 5 fps cameras and no emulated GPU, so that several call screens fit on two cores. */
export const LOW_CPU_FLAGS = ['--use-fake-device-for-media-stream=fps=5,device-count=2', '--disable-gpu'];
/** Answers the screen picker, and also grants every camera and microphone request. */
export const SCREEN_SHARE_FLAG = '--use-fake-ui-for-media-stream';
const UNTHROTTLED_KBPS = 50_000;

export interface LinkConditions {
  kbps?: number;
  latencyMs?: number;
  packetLossPercent?: number;
}

/** Bundles the browser script at `path`, relative to the project root. */
export async function bundleBrowserScript(path: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(ROOT_DIRECTORY, path)],
    bundle: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Limits both directions of the device's link, for HTTP and WebRTC alike. */
export async function setLinkConditions(
  { cdp }: Pick<Device, 'cdp'>,
  { kbps = UNTHROTTLED_KBPS, latencyMs = 0, packetLossPercent = 0 }: LinkConditions = {},
): Promise<void> {
  const bytesPerSecond = (kbps * 1000) / 8;
  await cdp.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: latencyMs,
    downloadThroughput: bytesPerSecond,
    uploadThroughput: bytesPerSecond,
    packetLoss: packetLossPercent,
  });
}

/** Chromium delays both directions on both devices, so each delay is a quarter of the round trip. */
export async function setCallRoundTrip(devices: Device[], roundTripMs: number): Promise<void> {
  await Promise.all(devices.map((device) => setLinkConditions(device, { latencyMs: roundTripMs / 4 })));
}

/** A `beforeLoad` hook that enables `getInboundStats` and `getResourceCounts`. */
export async function installMediaInspector({ context }: Pick<Device, 'context'>): Promise<void> {
  await context.addInitScript(await bundleBrowserScript('dev/harness/media-inspector.ts'));
}

/** Also enables `setLinkConditions`: Chromium throttles only the WebRTC sockets opened while emulation is on. */
export async function installLinkEmulation(device: Device): Promise<void> {
  await installMediaInspector(device);
  await setLinkConditions(device);
}

export function getInboundStats(page: Page): Promise<InboundStats> {
  return page.evaluate(() => mediaInspector.getInboundStats());
}

export function getResourceCounts(page: Page): Promise<ResourceCounts> {
  return page.evaluate(() => mediaInspector.getResourceCounts());
}

export function getFeedVideo(page: Page, userId: string): Locator {
  return page.locator(`video[data-feed="${userId}"]`);
}

/** Resolves once `page` displays a decoded frame of `userId`'s video. */
export async function waitForVideo(page: Page, userId: string): Promise<void> {
  await page.waitForFunction((feedId) => {
    const video = document.querySelector<HTMLVideoElement>(`video[data-feed="${feedId}"]`);
    return video !== null && video.videoWidth > 0 && video.style.opacity === '1';
  }, userId);
}

/** Presses a call command, opening the More sheet if the control bar does not show it. */
export async function pressCallCommand(page: Page, commandId: string): Promise<void> {
  const moreButton = page.getByTestId('call-more');
  const command = page.getByTestId(`call-${commandId}`);
  await moreButton.waitFor();
  if (!(await command.isVisible())) await moreButton.click();
  await command.click();
}
