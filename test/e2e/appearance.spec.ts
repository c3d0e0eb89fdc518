import type { Page } from '@playwright/test';
import { listScreenPaths, navigateInApp, waitForContent } from '../../dev/harness/screens';
import { seedDemoRecords } from '../../dev/seed/demo';
import { DEMO_PASSWORD } from '../../dev/seed/emulator-client';
import { checkScreen, expect, test } from './fixtures';

const MAX_TAB_PRESSES = 40;

async function activateByKeyboard(page: Page, testId: string) {
  const focusedTarget = page.getByTestId(testId).and(page.locator(':focus'));
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES && !(await focusedTarget.count()); pressCount++) {
    await page.keyboard.press('Tab');
  }
  await expect(focusedTarget).toBeVisible();
  await page.keyboard.press('Enter');
}

test(
  'every screen opens by URL in dark Arabic at double text size',
  { tag: ['@a11y', '@production'] },
  async ({ plant, openApp }) => {
    await seedDemoRecords(plant);
    const { page } = await openApp('admin', { preferences: { theme: 'dark', language: 'ar', textScale: 2 } });
    for (const [name, path] of Object.entries({ assets: '/assets', ...(await listScreenPaths(plant)) })) {
      await test.step(name, async () => {
        await navigateInApp(page, path);
        await checkScreen(page, `dark-arabic-${name}`);
      });
    }
  },
);

test('choosing Arabic mirrors the layout', async ({ openApp }) => {
  const { page } = await openApp('technician', { path: '/settings' });
  const getBackButtonX = async () => (await page.getByTestId('go-back').boundingBox())!.x;
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  expect(await getBackButtonX()).toBeGreaterThan(page.viewportSize()!.width / 2);
});

test(
  'each tab of an empty organisation prompts for a first record',
  { tag: '@a11y' },
  async ({ openApp }) => {
    const { page } = await openApp('admin', { size: 'wide', preferences: { theme: 'highContrast' } });
    for (const tab of ['assets', 'calls', 'instructions', 'knowledge', 'messages']) {
      await page.getByTestId(`tab-${tab}`).click();
      await page.waitForURL(`/${tab}`);
      await waitForContent(page);
      await expect(page.getByText(/^Create first/).filter({ visible: true })).toBeVisible();
      await checkScreen(page, `high-contrast-${tab}`);
    }
  },
);

test('a keyboard alone signs in and out', { tag: '@a11y' }, async ({ plant, openApp }) => {
  const { page } = await openApp(null);
  await page.getByTestId('sign-in-email').waitFor();
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${plant.people.technician.email}\n`);
  await expect(page.getByTestId('sign-in-password')).toBeFocused();
  await page.keyboard.type(`${DEMO_PASSWORD}\n`);
  await waitForContent(page);

  await activateByKeyboard(page, 'open-settings');
  await page.getByTestId('sign-out').waitFor();
  await activateByKeyboard(page, 'sign-out');
  await activateByKeyboard(page, 'confirm');
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
});
