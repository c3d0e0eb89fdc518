import type { Page } from '@playwright/test';
import { getLaunchOptions } from '../../dev/harness/browser';
import {
  getFeedVideo,
  getInboundStats,
  getResourceCounts,
  installMediaInspector,
  LOW_CPU_FLAGS,
  pressCallCommand,
  SCREEN_SHARE_FLAG,
  waitForVideo,
} from '../../dev/harness/calls';
import { ringContact } from '../../dev/harness/reach';
import { createAsset } from '../../dev/seed/assets';
import { checkScreen, expect, test } from './fixtures';

test.use({ launchOptions: getLaunchOptions([...LOW_CPU_FLAGS, SCREEN_SHARE_FLAG]) });

async function expectAudibleSpeech(page: Page) {
  const { audioEnergy } = await getInboundStats(page);
  await expect
    .poll(async () => (await getInboundStats(page)).audioEnergy)
    .toBeGreaterThan(audioEnergy + 0.0001);
}

const closeSheet = (page: Page) => page.getByRole('button', { name: 'Close', exact: true }).click();

test('a call carries video, chat, captures and a shared screen, and ends in a summary @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant);
  const { technician: technicianUser, expert: expertUser } = plant.people;
  const [{ page: technician }, { page: expert }] = await Promise.all([
    openApp('technician', { path: `/contacts?assetId=${asset.id}`, beforeLoad: installMediaInspector }),
    openApp('expert', { size: 'wide', beforeLoad: installMediaInspector }),
  ]);

  await test.step("no media flows and the callee's devices stay closed while it rings", async () => {
    await ringContact(technician);
    await waitForVideo(technician, technicianUser.id);
    await expect
      .poll(() => getResourceCounts(expert))
      .toMatchObject({ connectedCount: 1, captureRequestCount: 0 });
    await checkScreen(technician, 'call-ringing');
    expect(await getInboundStats(expert)).toMatchObject({ videoBytes: 0, audioBytes: 0 });
  });

  await test.step('after accepting, each side sees and hears the other', async () => {
    await expert.getByTestId('accept-call').click();
    await Promise.all([waitForVideo(expert, technicianUser.id), waitForVideo(technician, expertUser.id)]);
    await Promise.all([expectAudibleSpeech(expert), expectAudibleSpeech(technician)]);
    const captureRequests = await technician.evaluate(() => mediaInspector.getCaptureRequests());
    expect(captureRequests).toContainEqual({ video: expect.objectContaining({ facingMode: 'environment' }) });
    await expect(expert.getByTestId('job-asset')).toContainText('PMP-014');
    await Promise.all([checkScreen(technician, 'call'), checkScreen(expert, 'call')]);
  });

  await test.step('chat messages reach the other side', async () => {
    await expert.getByRole('radio', { name: 'Chat' }).click();
    await expert.getByTestId('message-input').fill('Use seal kit <b>SK-204</b>');
    await expert.getByTestId('message-send').click();
    await expect(technician.getByTestId('call-more')).toContainText('1');
    await technician.getByTestId('call-more').click();
    await checkScreen(technician, 'call-more');
    await technician.getByTestId('call-chat').click();
    await expect(technician.getByTestId('chat-transcript')).toContainText('Use seal kit <b>SK-204</b>');
    await checkScreen(technician, 'call-chat');
    await closeSheet(technician);
  });

  await test.step("a photo from the technician's camera is announced to the technician", async () => {
    await pressCallCommand(expert, 'photo');
    await expect(technician.getByText('Demo Expert took a photo')).toBeVisible();
    await expect(expert.getByTestId('remote-still-saved')).toBeVisible();
    await expert.getByTestId('remote-still-close').click();
  });

  await test.step('a recording shows an indicator on the other side', async () => {
    await pressCallCommand(expert, 'record');
    await expect(technician.getByTestId('recording-indicator')).toContainText('Demo Expert');
    await expectAudibleSpeech(expert);
    await checkScreen(expert, 'call-recording');
    await pressCallCommand(expert, 'record');
    await expect(technician.getByTestId('recording-indicator')).toBeHidden();
  });

  await test.step('the microphone works after muting, sharing the screen, stopping and unmuting', async () => {
    await pressCallCommand(expert, 'mute');
    await pressCallCommand(expert, 'share');
    await expect(technician.getByTestId(`thumbnail-${technicianUser.id}`)).toBeVisible();
    await expect(technician.getByTestId('main-feed-muted')).toBeVisible();
    await pressCallCommand(expert, 'share');
    await pressCallCommand(expert, 'mute');
    await expect(technician.getByTestId(`thumbnail-${expertUser.id}`)).toBeVisible();
    await expectAudibleSpeech(technician);
  });

  await test.step('the call continues while minimised', async () => {
    await technician.getByTestId('call-minimize').click();
    await expect(technician.getByTestId('minimized-call').locator('video')).toHaveCount(2);
    await checkScreen(technician, 'call-minimized');
    await expectAudibleSpeech(expert);
    await technician.getByTestId('minimized-call').click();
  });

  await test.step('messages that were read stay read after minimising', async () => {
    await expect(technician.getByTestId('call-timer')).toBeVisible();
    await expect(technician.getByTestId('call-more')).not.toContainText('1');
  });

  await test.step('the video continues after flipping the camera and back', async () => {
    const getCameraLabel = () =>
      getFeedVideo(technician, technicianUser.id).evaluate(
        (video: HTMLVideoElement) => (video.srcObject as MediaStream | null)?.getTracks()[0]?.label,
      );
    await expect.poll(getCameraLabel).toBe('fake_device_0');
    await pressCallCommand(technician, 'flip');
    await expect.poll(getCameraLabel).toBe('fake_device_1');
    // Chromium's second fake device is a depth camera, whose frames WebRTC cannot encode.
    await pressCallCommand(technician, 'flip');
    await expect.poll(getCameraLabel).toBe('fake_device_0');
    const { framesDecoded } = await getInboundStats(expert);
    await expect
      .poll(async () => (await getInboundStats(expert)).framesDecoded)
      .toBeGreaterThan(framesDecoded + 2);
  });

  await test.step('ending releases every track and connection', async () => {
    await pressCallCommand(technician, 'end');
    for (const page of [technician, expert]) {
      await expect(page.getByTestId('call-summary')).toBeVisible();
      await expect
        .poll(() => getResourceCounts(page))
        .toMatchObject({ openConnectionCount: 0, liveTrackCount: 0 });
    }
  });

  await test.step('the summary keeps the captures, the chat and an outcome', async () => {
    await expect(technician.getByTestId('capture-done')).toHaveCount(2);
    await expect(technician.getByTestId('chat-transcript')).toContainText('SK-204');
    await expert.getByTestId('outcome-input').fill('Seal replaced');
    await expert.getByTestId('outcome-save').click();
    await expect(technician.getByTestId('outcome-input')).toHaveValue('Seal replaced');
    await Promise.all([checkScreen(technician, 'call-summary'), checkScreen(expert, 'call-summary')]);
  });

  await test.step('a colleague sees the outcome and the captures, but not the chat', async () => {
    const { page } = await openApp('technician2', { path: new URL(expert.url()).pathname });
    await expect(page.getByTestId('call-outcome')).toContainText('Seal replaced');
    await expect(page.getByTestId('capture-done')).toHaveCount(2);
    await expect(page.getByTestId('chat-transcript')).toBeHidden();
  });
});
