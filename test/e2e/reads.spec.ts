import { buildSearchTokens } from '@nearhand/shared/core';
import { installFirestoreRecorder, listReadPaths } from '../../dev/harness/firestore-usage';
import { getContactRow } from '../../dev/harness/reach';
import { publishInstruction } from '../../dev/seed/instructions';
import { seedThread } from '../../dev/seed/reach';
import { writeDocuments } from '../../dev/seed/write-documents';
import { expect, test } from './fixtures';

test('a restart reads only the instructions that changed @offline', async ({ plant, openApp }) => {
  await publishInstruction(plant, { title: 'Already saved' });
  const { page } = await openApp('technician', { path: '/outbox', beforeLoad: installFirestoreRecorder });
  await expect(page.getByTestId('instructions-bundle')).toContainText('Ready offline');

  // As on a slow link, the screens open before the SDK has restored the sign-in.
  await page.route('**/accounts:lookup*', async (route) => {
    await page.getByTestId('signed-in').waitFor();
    await route.continue();
  });
  await page.goto('/instructions');
  const { id } = await publishInstruction(plant, { title: 'Newly published' });
  await page.getByText('Newly published').waitFor();

  const instructionPaths = (await listReadPaths(page)).filter((path) => path.startsWith('instructions/'));
  expect(new Set(instructionPaths)).toEqual(new Set([`instructions/${id}`]));
});

test('a search finds a colleague whose first name hundreds share @reach', async ({ plant, openApp }) => {
  const names = [...Array.from({ length: 250 }, (_, index) => `Mohammed Abbas ${index}`), 'Mohammed Zaid'];
  await writeDocuments(
    plant.db,
    names.map((name, index) => {
      const id = `${plant.orgId}-${index}`;
      return [`users/${id}`, { ...plant.people.technician, id, name, searchTokens: buildSearchTokens(name) }];
    }),
  );
  const { page } = await openApp('technician', { path: '/contacts' });

  await page.getByTestId('contact-search').fill('mohammed zaid');

  await expect(getContactRow(page, 'Mohammed Zaid')).toBeVisible();
});

test('a thread that was read before opens without waiting for the server @reach', async ({
  plant,
  openApp,
}) => {
  const message = { sender: 'expert', text: 'Check the coupling', sentAt: Date.now() } as const;
  const threadId = await seedThread(plant, ['technician', 'expert'], [message]);
  const { page } = await openApp('technician', { path: `/messages/${threadId}` });
  await expect(page.getByTestId('message-bubble')).toContainText(message.text);
  const receipt = plant.db.doc(`threads/${threadId}/receipts/${plant.people.technician.id}`);
  await expect.poll(async () => (await receipt.get()).get('readUpTo')).toBe(message.sentAt);

  await page.route('**/Listen/channel*', () => undefined);
  await page.reload();

  await expect(page.getByTestId('message-bubble')).toContainText(message.text);
});

test('an open app stays online when its user signs out on another device @reach', async ({
  plant,
  openApp,
}) => {
  const presence = plant.db.doc(`presence/${plant.people.technician.id}`);
  const readState = async () => (await presence.get()).get('state');
  await openApp('technician');
  await expect.poll(readState).toBe('online');

  await presence.update({ state: 'offline' });

  await expect.poll(readState).toBe('online');
});
