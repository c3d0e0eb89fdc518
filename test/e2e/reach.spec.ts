import { requestCall } from '@nearhand/shared/reach';
import type { Page } from '@playwright/test';
import { getLaunchOptions } from '../../dev/harness/browser';
import { LOW_CPU_FLAGS, waitForVideo } from '../../dev/harness/calls';
import { skewClock } from '../../dev/harness/device';
import { fetchMailsTo } from '../../dev/harness/inbox';
import { fetchPushesTo, getContactRow } from '../../dev/harness/reach';
import { createAsset } from '../../dev/seed/assets';
import type { Plant } from '../../dev/seed/plant';
import { checkScreen, expect, test } from './fixtures';

test.use({ launchOptions: getLaunchOptions(LOW_CPU_FLAGS) });

const NOTE = 'The drive-end bearing is running hot.';

async function fetchRequests({ db, orgId }: Plant) {
  return (await db.collection('callRequests').where('orgId', '==', orgId).get()).docs.map((snapshot) =>
    snapshot.data(),
  );
}

const getTab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Headless Chromium keeps every page visible, so the Page Visibility API is overridden. */
function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  `);
}

test('calling an offline expert creates a pending request, sends an e-mail and shows "Request sent" @acceptance @a11y', async ({
  plant,
  openApp,
}) => {
  const { page } = await openApp('technician', { path: '/contacts' });
  await getContactRow(page, 'Demo Expert').filter({ hasText: 'Offline' }).click();
  await checkScreen(page, 'reach-request-sheet');
  await page.getByTestId('send-request').click();

  await expect(page.getByTestId('toast')).toContainText('Request sent');
  expect(await fetchRequests(plant)).toMatchObject([{ state: 'pending', emailSentAt: expect.any(Number) }]);
  const { email } = plant.people.expert;
  expect((await plant.db.collection('mailLog').where('to', '==', email).get()).size).toBe(1);
  await expect.poll(() => fetchMailsTo(email)).toHaveLength(1);
});

test('a technician reaches an expert by request, call and message @reach @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant);
  const technicianDevice = await openApp('technician', { path: `/contacts?assetId=${asset.id}` });
  const technician = technicianDevice.page;

  const joinPath = await test.step('the offline expert gets an e-mail with a link', async () => {
    await getContactRow(technician, 'Demo Expert').click();
    await technician.getByTestId('request-note').fill(NOTE);
    await technician.getByTestId('send-request').click();
    await expect.poll(() => fetchMailsTo(plant.people.expert.email)).toHaveLength(1);
    const [mail] = await fetchMailsTo(plant.people.expert.email);
    expect(mail?.subject).toBe('Demo Technician asks for a call about PMP-014');
    return new URL(/http\S+/.exec(mail!.text)![0]).pathname;
  });

  await test.step('the link is refused for another user', async () => {
    await technician.goto(joinPath);
    await expect(technician.getByTestId('request-refused')).toBeVisible();
    await technician.getByRole('button', { name: 'Open Calls' }).click();
    await expect(technician.getByTestId('request-row')).toContainText('Request sent');
  });

  // Against the emulator, a listener on a missing document sometimes misses its creation.
  await plant.db.doc(`callHistoryCursors/${plant.people.expert.id}`).set({ orgId: plant.orgId, seenUpTo: 0 });
  // With a slow clock, an expired link would look valid unless the app uses the server's time.
  const { page: expert } = await openApp('expert', {
    size: 'wide',
    path: joinPath,
    beforeLoad: skewClock(-15),
  });

  await test.step('the link survives sign-in, and opening it changes nothing', async () => {
    await expect(expert.getByTestId('join-request-screen')).toContainText(NOTE);
    await checkScreen(expert, 'reach-join');
    expect(await fetchRequests(plant)).toMatchObject([{ state: 'pending' }]);
  });

  await test.step('joining rings the technician with the note and the asset', async () => {
    await expert.getByTestId('join-request').click();
    await expect(technician.getByTestId('incoming-call')).toContainText(`PMP-014${NOTE}`);
    await checkScreen(technician, 'reach-incoming');
    await technician.getByTestId('accept-call').click();
  });

  await test.step('they talk, and the request is accepted', async () => {
    await waitForVideo(expert, plant.people.technician.id);
    await expect(expert.getByTestId('job-note')).toContainText(NOTE);
    await expect.poll(() => fetchRequests(plant)).toMatchObject([{ state: 'accepted' }]);
    await technician.getByTestId('call-end').click();
    await Promise.all([technician, expert].map((page) => page.getByTestId('call-summary-done').click()));
  });

  await test.step('an expired link cannot be joined', async () => {
    const { requestId } = await plant.invokeAs('technician', requestCall, {
      toId: plant.people.expert.id,
      note: '',
      assetId: null,
      runId: null,
      job: null,
    });
    await plant.db.doc(`callRequests/${requestId}`).update({ expiresAt: Date.now() - 1000 });
    await expert.goto(`/join/${requestId}`);
    await expect(expert.getByTestId('request-expired')).toBeVisible();
    await expect(expert.getByTestId('join-request')).toHaveCount(0);
  });

  await test.step('a cancelled call stops ringing and is listed as missed', async () => {
    await technician.getByTestId('call-back').click();
    await expect(expert.getByTestId('incoming-call')).toBeVisible();
    await technician.getByTestId('call-end').click();
    await expert.getByRole('button', { name: 'Alerts, 1 new' }).click();
    await checkScreen(expert, 'reach-alerts');
    await expert.getByTestId('alerts').getByText('Missed call from Demo Technician').click();
    await expect(expert.getByTestId('call-row')).toHaveText([/Missed/, /Outgoing/]);
    await expect(expert.getByTestId('open-alerts')).toHaveAccessibleName('Alerts');
    await checkScreen(expert, 'reach-calls');
  });

  await test.step('a message is sent, delivered to a background app, then read', async () => {
    await technician.goto('/messages');
    await expect(technician.getByText('Create first message')).toBeVisible();
    await technician.getByTestId('enable-push').click();
    await expect(technician.getByTestId('push-prompt')).toHaveCount(0);
    await setVisibility(technician, 'hidden');
    await technicianDevice.goOffline();
    await getTab(expert, 'Messages').click();
    await expert.getByTestId('new-message').click();
    await expert.getByTestId(`pick-contact-${plant.people.technician.id}`).click();
    await expert.getByTestId('message-input').fill('Sorry, I missed you. Is it still hot?');
    await expert.keyboard.press('Enter');
    await expect(expert.getByTestId('message-status')).toHaveText('Sent');

    await technicianDevice.goOnline();
    await expect(expert.getByTestId('message-status')).toHaveText('Delivered');
    await setVisibility(technician, 'visible');
    await expect(getTab(technician, 'Messages, 1 new')).toBeVisible();
    await checkScreen(technician, 'reach-messages');
    await technician.getByTestId('thread-row').click();
    await expect(technician.getByTestId('message-bubble')).toContainText('Is it still hot?');
    await expect(expert.getByTestId('message-status')).toHaveText('Read');
  });

  await test.step("the message was pushed to the technician's device", async () => {
    const [registration] = (
      await plant.db.collection('pushTokens').where('userId', '==', plant.people.technician.id).get()
    ).docs;
    await expect
      .poll(() => fetchPushesTo(registration?.get('address.token')))
      .toMatchObject([{ notification: { kind: 'message', title: 'Demo Expert' } }]);
  });

  await test.step('a message over 2,000 characters cannot be sent', async () => {
    await technician.getByTestId('message-input').fill('x'.repeat(2001));
    await expect(technician.getByText('Too long: 2001 of 2000 characters.')).toBeVisible();
    await expect(technician.getByTestId('message-send')).toBeDisabled();
  });

  await test.step('a draft outlives a lost connection and a reload', async () => {
    await technicianDevice.goOffline();
    await technician.getByTestId('message-input').fill('Down to 62 °C now.');
    await expect(technician.getByTestId('composer-offline')).toContainText('No connection');
    await technicianDevice.goOnline();
    await technician.reload();
    await expect(technician.getByTestId('message-input')).toHaveValue('Down to 62 °C now.');
  });

  await test.step('a message shows as a toast that opens its thread', async () => {
    await getTab(expert, 'Calls').click();
    await Promise.all([
      expert.getByTestId('toast').getByText('Down to 62 °C now.').click(),
      technician.getByTestId('message-send').click(),
    ]);
    await expect(expert.getByTestId('message-bubble').first()).toContainText('Down to 62 °C now.');
    await checkScreen(technician, 'reach-thread');
    await checkScreen(expert, 'reach-thread');
  });
});
