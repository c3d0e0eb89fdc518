import type { Page } from '@playwright/test';
import { getLaunchOptions } from '../../dev/harness/browser';
import {
  getFeedVideo,
  getInboundStats,
  getResourceCounts,
  installLinkEmulation,
  installMediaInspector,
  LOW_CPU_FLAGS,
  pressCallCommand,
  setLinkConditions,
  waitForVideo,
} from '../../dev/harness/calls';
import { ringContact, startCall } from '../../dev/harness/reach';
import { createAsset } from '../../dev/seed/assets';
import { checkScreen, expect, test } from './fixtures';

test.use({ launchOptions: getLaunchOptions(LOW_CPU_FLAGS) });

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

test('throttling a call to 200 kbps switches low-bandwidth mode on and shows its indicator @acceptance', async ({
  plant,
  openApp,
}) => {
  const [technician, expert] = await Promise.all([
    openApp('technician', { path: '/contacts', beforeLoad: installLinkEmulation }),
    openApp('expert', { size: 'wide', beforeLoad: installMediaInspector }),
  ]);
  const callId = await startCall(technician.page, expert.page);
  await waitForVideo(expert.page, plant.people.technician.id);
  const indicator = technician.page.getByTestId('low-bandwidth-indicator');
  await expect(indicator).toBeHidden();

  await test.step('the mode switches on and caps the video', async () => {
    await setLinkConditions(technician, { kbps: 200 });
    await expect(indicator).toBeVisible({ timeout: 90_000 });
    await expect(expert.page.getByTestId('low-bandwidth-indicator')).toBeVisible();
    await expect
      .poll(() => getInboundStats(expert.page))
      .toMatchObject({ frameWidth: 320, frameHeight: 180 });
    await expect
      .poll(async () => (await plant.db.doc(`calls/${callId}`).get()).get('lowBandwidth'))
      .toBe(true);
  });

  await test.step('the mode switches off when the link recovers', async () => {
    await setLinkConditions(technician);
    await expect(indicator).toBeHidden({ timeout: 90_000 });
  });
});

test('denying flashlight control creates no grant and shows the expert "Declined" @acceptance @a11y', async ({
  plant,
  openApp,
}) => {
  const [{ page: technician }, { page: expert }] = await Promise.all([
    openApp('technician', { path: '/contacts', preferences: { lowBandwidth: true } }),
    openApp('expert', { size: 'wide', preferences: { theme: 'dark' } }),
  ]);
  const callId = await startCall(technician, expert);
  const torch = technician.getByTestId('stand-in-torch');
  const getGrantStates = async () => {
    const grants = await plant.db.collection('remoteControlGrants').where('callId', '==', callId).get();
    return grants.docs.map((grant) => grant.get('state'));
  };
  const requestAndAllow = async () => {
    await expert.getByTestId('control-request-flashlight').click();
    await technician.getByTestId('control-allow').click();
    await expect.poll(getGrantStates).toEqual(['granted']);
  };

  await test.step('a denial creates no grant', async () => {
    await pressCallCommand(expert, 'control');
    await expert.getByTestId('control-request-flashlight').click();
    await expect(technician.getByText('Let Demo Expert use your flashlight?')).toBeVisible();
    await checkScreen(technician, 'call-consent');
    await technician.getByTestId('control-deny').click();
    await expect(expert.getByTestId('control-flashlight').getByText('Declined')).toBeVisible();
    expect(await getGrantStates()).toEqual([]);
  });

  await test.step('a grant lets the expert switch the flashlight on', async () => {
    await requestAndAllow();
    await expert.getByTestId('control-torch').click();
    await expect(torch).toBeVisible();
    await Promise.all([checkScreen(technician, 'call-control'), checkScreen(expert, 'call-control')]);
  });

  await test.step('one tap revokes the grant', async () => {
    await technician.getByTestId('control-indicator-flashlight').getByRole('button').click();
    await expect(torch).toBeHidden();
    await expect(expert.getByTestId('control-torch')).toBeHidden();
    expect(await getGrantStates()).toEqual(['revoked']);
  });

  await test.step('ending the call revokes an active grant', async () => {
    await requestAndAllow();
    await pressCallCommand(expert, 'end');
    await expect.poll(getGrantStates).toEqual(['revoked']);
  });
});

test('a call takes an added person without a camera, and survives a reload and an outage @a11y', async ({
  plant,
  openApp,
}) => {
  const { technician: technicianUser, expert: expertUser, expert2: addedUser } = plant.people;
  const [technician, { page: expert }, { page: addedExpert }] = await Promise.all([
    openApp('technician', {
      path: '/contacts',
      preferences: { lowBandwidth: true },
      beforeLoad: installLinkEmulation,
    }),
    openApp('expert', { size: 'wide', beforeLoad: installMediaInspector }),
    openApp('expert2', {
      context: { permissions: ['microphone'] },
      preferences: { language: 'ar', textScale: 1.5 },
    }),
  ]);
  await startCall(technician.page, expert);

  await test.step('the low-bandwidth default from Settings applies', async () => {
    await expect(expert.getByTestId('low-bandwidth-indicator')).toBeVisible();
  });

  await test.step('a person whose camera is denied joins with the banner', async () => {
    await pressCallCommand(expert, 'add');
    await expert.getByRole('dialog').getByText(addedUser.name).click();
    await addedExpert.getByTestId('accept-call').click();
    await Promise.all([
      waitForVideo(addedExpert, technicianUser.id),
      waitForVideo(addedExpert, expertUser.id),
    ]);
    await expect(addedExpert.getByTestId('permission-banner')).toBeVisible();
    await expect(technician.page.getByTestId(`thumbnail-${addedUser.id}`)).toBeVisible();
    await checkScreen(addedExpert, 'call-arabic');
  });

  await test.step('the others continue when that person leaves', async () => {
    await pressCallCommand(addedExpert, 'end');
    await expect(technician.page.getByTestId(`thumbnail-${addedUser.id}`)).toBeHidden();
    await expect(technician.page.getByTestId('call-timer')).toBeVisible();
  });

  await test.step('a reload rejoins the call and stays muted', async () => {
    await pressCallCommand(technician.page, 'mute');
    await technician.page.reload();
    await waitForVideo(technician.page, expertUser.id);
    await waitForVideo(expert, technicianUser.id);
    await expect(technician.page.getByTestId('call-mute')).toContainText('Unmute');
  });

  await test.step('video resumes after an outage', async () => {
    await setLinkConditions(technician, { packetLossPercent: 100 });
    await technician.goOffline();
    await expect(technician.page.getByTestId('call-offline')).toContainText('No connection');
    await expect(expert.getByTestId('call-reconnecting')).toBeVisible();
    await setLinkConditions(technician);
    await technician.goOnline();
    await expect(expert.getByTestId('call-reconnecting')).toBeHidden();
    const getFrameCount = () =>
      getFeedVideo(expert, technicianUser.id).evaluate(
        (video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames,
      );
    const frameCount = await getFrameCount();
    await expect.poll(getFrameCount).toBeGreaterThan(frameCount);
  });
});

test('a relay-only call connects through a TURN server @production', async ({ plant, openApp }) => {
  test.skip(process.env.TURN_RELAY_ONLY !== 'true', 'TURN_RELAY_ONLY, TURN_URLS and TURN_SECRET are not set');
  const beforeLoad = installMediaInspector;
  const [{ page: technician }, { page: expert }] = await Promise.all([
    openApp('technician', { path: '/contacts', beforeLoad }),
    openApp('expert', { beforeLoad }),
  ]);

  await startCall(technician, expert);
  await waitForVideo(expert, plant.people.technician.id);

  expect(await getInboundStats(expert)).toMatchObject({ localCandidateType: 'relay' });
});
