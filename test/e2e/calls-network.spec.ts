import { getLaunchOptions } from '../../dev/harness/browser';
import {
  getFeedVideo,
  getInboundStats,
  installLinkEmulation,
  installMediaInspector,
  LOW_CPU_FLAGS,
  pressCallCommand,
  setLinkConditions,
  waitForVideo,
} from '../../dev/harness/calls';
import { startCall } from '../../dev/harness/reach';
import { checkScreen, expect, test } from './fixtures';

test.use({ launchOptions: getLaunchOptions(LOW_CPU_FLAGS) });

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

test('a call takes four people, one without a camera, and survives a reload and an outage @a11y', async ({
  plant,
  openApp,
}) => {
  const {
    technician: technicianUser,
    expert: expertUser,
    expert2: addedUser,
    technician2: traineeUser,
  } = plant.people;
  const [technician, { page: expert }, { page: addedExpert }, { page: trainee }] = await Promise.all([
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
    openApp('technician2'),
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

  await test.step('a fourth person fills the call', async () => {
    await pressCallCommand(expert, 'add');
    await expert.getByRole('dialog').getByText(traineeUser.name).click();
    await trainee.getByTestId('accept-call').click();
    await Promise.all([waitForVideo(trainee, technicianUser.id), waitForVideo(addedExpert, traineeUser.id)]);
    await expect(expert.getByTestId('call-add')).toBeDisabled();
  });

  await test.step('the others continue when the added people leave', async () => {
    await pressCallCommand(trainee, 'end');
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
