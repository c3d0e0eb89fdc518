import type { Page } from '@playwright/test';
import { getLaunchOptions } from '../../dev/harness/browser';
import { LOW_CPU_FLAGS, pressCallCommand, waitForVideo } from '../../dev/harness/calls';
import { skewClock } from '../../dev/harness/device';
import { getContactRow, ringContact } from '../../dev/harness/reach';
import { createAsset } from '../../dev/seed/assets';
import type { Plant } from '../../dev/seed/plant';
import { checkScreen, expect, test } from './fixtures';

test.use({ launchOptions: getLaunchOptions(LOW_CPU_FLAGS) });

async function fetchCalls({ db, orgId }: Plant) {
  const { docs } = await db.collection('calls').where('orgId', '==', orgId).get();
  return docs
    .map((snapshot) => snapshot.data())
    .sort((a, b) => a.startedAt.toMillis() - b.startedAt.toMillis());
}

/** Blocks the page's Firestore writes until the returned function is called. */
async function blockWrites(page: Page) {
  let unblock = () => {};
  const unblocked = new Promise<void>((resolve) => (unblock = resolve));
  await page.route(/Firestore\/Write\/channel/, (route) => unblocked.then(() => route.continue()));
  return unblock;
}

test('concurrent rings end in one consistent state, also with skewed device clocks @reach @a11y', async ({
  plant,
  openApp,
}) => {
  const asset = await createAsset(plant, { tag: 'PNL-002', name: 'Feeder panel', type: 'Electrical panel' });
  const [{ page: technician }, { page: expert }, { page: expertPhone }, { page: expert2 }] =
    await Promise.all([
      openApp('technician', { path: `/contacts?assetId=${asset.id}`, beforeLoad: skewClock(15) }),
      openApp('expert', { size: 'wide', beforeLoad: skewClock(-15) }),
      openApp('expert', { path: '/messages' }),
      openApp('expert2', { path: '/contacts' }),
    ]);

  await test.step('the expert whose skill fits the asset is listed first', async () => {
    await expect(technician.getByTestId('ring-first-available')).toContainText('2 online');
    await expect(technician.getByTestId('contact-call')).toHaveText([/Electrical/, /Pumps/]);
    await checkScreen(technician, 'reach-contacts');
  });

  await test.step('the first expert to accept wins, and every other device stops ringing', async () => {
    await technician.getByTestId('ring-first-available').click();
    for (const page of [expert, expertPhone, expert2])
      await expect(page.getByTestId('incoming-call')).toContainText('PNL-002');
    await expert.getByTestId('accept-call').click();
    for (const page of [expertPhone, expert2]) await expect(page.getByTestId('incoming-call')).toHaveCount(0);
    await expect
      .poll(() => fetchCalls(plant))
      .toMatchObject([
        {
          state: 'active',
          participantIds: [plant.people.technician.id, plant.people.expert.id],
          missedIds: [],
        },
      ]);
  });

  await test.step('a second caller gets busy', async () => {
    await getContactRow(expert2, 'Demo Expert').filter({ hasText: 'Busy' }).click();
    await expert2.getByTestId('ring-anyway').click();
    await expect
      .poll(() => fetchCalls(plant))
      .toMatchObject([{ state: 'active' }, { state: 'missed', endReason: 'busy' }]);
  });

  await test.step('an added colleague joins, and the call continues after they leave', async () => {
    await pressCallCommand(expert, 'add');
    await expert.getByTestId(`pick-contact-${plant.people.expert2.id}`).click();
    await expert2.getByTestId('accept-call').click();
    await expect.poll(async () => (await fetchCalls(plant))[0]?.joinedIds).toContain(plant.people.expert2.id);
    await expert2.getByTestId('call-end').click();
    await expect(expert2.getByTestId('call-details')).toBeVisible();
    await expect(technician.getByTestId('call-screen')).toBeVisible();
  });

  await test.step("the call moves to the expert's other device", async () => {
    await expertPhone.getByTestId('transfer-call').click();
    await waitForVideo(expertPhone, plant.people.technician.id);
    await expertPhone.getByTestId('call-end').click();
    await expect(technician.getByTestId('call-summary')).toBeVisible();
  });

  await test.step('declining on one device stops the ring on the other', async () => {
    await expert2.goto('/contacts');
    await ringContact(expert2);
    await expect(expert.getByTestId('incoming-call')).toBeVisible();
    await expertPhone.getByTestId('decline-call').click();
    await expect(expert.getByTestId('incoming-call')).toHaveCount(0);
    await expect.poll(async () => (await fetchCalls(plant))[2]?.state).toBe('declined');
    await Promise.all([technician.close(), expertPhone.close()]);
  });

  await test.step('two users who call each other at once end up in one call', async () => {
    await Promise.all([expert.goto('/contacts'), expert2.goto('/contacts')]);
    for (const page of [expert, expert2])
      await expect(page.getByTestId('ring-first-available')).toBeVisible();
    const unblockers = await Promise.all([expert, expert2].map(blockWrites));
    await Promise.all([ringContact(expert, 'Demo Expert 2'), ringContact(expert2, 'Demo Expert')]);
    unblockers.forEach((unblock) => unblock());
    await expect
      .poll(async () => (await fetchCalls(plant)).slice(3))
      .toMatchObject([{ state: 'active' }, { endReason: 'crossed' }]);
    const activeCall = (await fetchCalls(plant))[3];
    for (const page of [expert, expert2]) await expect(page).toHaveURL(`/calls/${activeCall?.id}`);
  });
});
