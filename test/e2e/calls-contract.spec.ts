import { expect, test } from '@playwright/test';
import { getLaunchOptions } from '../../dev/harness/browser';
import {
  bundleBrowserScript,
  getResourceCounts,
  installMediaInspector,
  LOW_CPU_FLAGS,
  SCREEN_SHARE_FLAG,
} from '../../dev/harness/calls';
import { APP_URL } from '../../dev/harness/device';
import type { Implementation } from '../../dev/stand-ins/calls/contract-page';

const IMPLEMENTATIONS: Implementation[] = ['loopback', 'webrtc', 'bridge'];
const FRAME_WIDTH_WORKER = `onmessage = ({ data }) => postMessage({ width: data.bitmap.width }); postMessage({ type: 'request-frame' });`;

test.use({ launchOptions: getLaunchOptions([...LOW_CPU_FLAGS, SCREEN_SHARE_FLAG]) });

for (const implementation of IMPLEMENTATIONS) {
  test(`the ${implementation} media session meets the MediaSession contract`, async ({ page, context }) => {
    await context.grantPermissions(['camera', 'microphone']);
    await installMediaInspector({ context });
    await page.route(APP_URL, (route) => route.fulfill({ contentType: 'text/html', body: '<body></body>' }));
    await page.goto(APP_URL);
    await page.addScriptTag({ content: await bundleBrowserScript('dev/stand-ins/calls/contract-page.ts') });
    await page.evaluate((name) => contractPage.openSession(name), implementation);
    const getState = () => page.evaluate(() => sessionUnderTest.getState());
    const remoteTrackCount = implementation === 'loopback' ? 0 : 2;

    await test.step('opens no device before join', async () => {
      await page.evaluate(() =>
        Promise.all([sessionUnderTest.setCamera(true), sessionUnderTest.setMicrophone(true)]),
      );
      expect((await getResourceCounts(page)).captureRequestCount).toBe(remoteTrackCount);
    });

    await test.step('plays the remote video after join', async () => {
      await page.evaluate(() => sessionUnderTest.setLowBandwidth(true));
      await page.evaluate(() => sessionUnderTest.join({ facing: 'user', camera: true, microphone: true }));
      await expect.poll(getState).toMatchObject({
        self: { video: 'camera', microphone: true, lowBandwidth: 'manual' },
        peers: [{ userId: 'remote', connectionState: 'connected', frameSize: { width: expect.any(Number) } }],
      });
    });

    for (const length of [10, 300_000]) {
      await test.step(`delivers a message of ${length} characters`, async () => {
        const payload = 'é'.repeat(length);
        const echo = await page.evaluate(
          (text) =>
            new Promise((resolve) => {
              sessionUnderTest.on('message', resolve);
              void sessionUnderTest.send('echo', text);
            }),
          payload,
        );
        expect(echo).toEqual({ topic: 'echo', payload, fromId: 'remote' });
      });
    }

    await test.step('emits a preview before a full-resolution remote still', async () => {
      const result = await page.evaluate(async () => {
        let previewCount = 0;
        sessionUnderTest.on('preview', () => previewCount++);
        const { width } = await sessionUnderTest.takeStill('remote');
        return { previewCount, width };
      });
      expect(result).toEqual({ previewCount: 1, width: 1280 });
    });

    await test.step('feeds video frames to a worker', async () => {
      const message = await page.evaluate(
        (source) =>
          new Promise((resolve) => {
            sessionUnderTest.on('worker', (_workerId, data) => resolve(data));
            void sessionUnderTest.startWorker(1, 'remote', source);
          }),
        FRAME_WIDTH_WORKER,
      );
      expect(message).toEqual({ width: (await getState()).peers[0]?.frameSize?.width });
    });

    await test.step("records the remote user's voice", async () => {
      // The loopback's remote voice is the local microphone.
      await page.evaluate(
        (enabled) => sessionUnderTest.setMicrophone(enabled),
        implementation === 'loopback',
      );
      const getPlaybackTime = () =>
        page.locator('video[data-feed=local]').evaluate((video: HTMLVideoElement) => video.currentTime);
      await page.evaluate(() => sessionUnderTest.startRecording());
      await expect.poll(getPlaybackTime).toBeGreaterThan((await getPlaybackTime()) + 2.5);
      const peakLevel = await page.evaluate(async () =>
        contractPage.getPeakAudioLevel((await sessionUnderTest.stopRecording())!),
      );
      expect(peakLevel).toBeGreaterThan(0.001);
    });

    await test.step('replaces the camera with the screen', async () => {
      await page.evaluate(() => sessionUnderTest.setScreenShare(true));
      await expect
        .poll(getState)
        .toMatchObject({ self: { video: 'screen', frameSize: { width: expect.any(Number) } } });
    });

    await test.step('stops every local track on close', async () => {
      await page.evaluate(() => sessionUnderTest.close());
      await expect.poll(() => getResourceCounts(page)).toMatchObject({ liveTrackCount: remoteTrackCount });
    });
  });
}
