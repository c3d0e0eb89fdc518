import { DEMO_PASSWORD } from '../../dev/seed/emulator-client';
import { checkScreen, expect, test } from './fixtures';

const ENROLLMENT_STATES = [
  { name: 'unverified', emailVerified: false, expectedText: 'Confirm that this address is yours' },
  { name: 'uninvited', emailVerified: true, expectedText: 'This address belongs to no organisation' },
];

for (const { name, emailVerified, expectedText } of ENROLLMENT_STATES) {
  test(`an ${name} account is told its next step`, { tag: '@a11y' }, async ({ plant, openApp }) => {
    const email = `${name}@${plant.orgId}.test`;
    await plant.auth.createUser({ email, emailVerified, password: DEMO_PASSWORD });
    const { page } = await openApp(null);
    await page.getByTestId('sign-in-email').fill(email);
    await page.getByTestId('sign-in-password').fill(DEMO_PASSWORD);
    await page.getByTestId('sign-in-submit').click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await checkScreen(page, `enrollment-${name}`);
  });
}

test('an admin screen tells a technician that it is locked', { tag: '@a11y' }, async ({ openApp }) => {
  const { page } = await openApp('technician', { path: '/admin/people' });
  await expect(page.getByText('Not open to your role')).toBeVisible();
  await checkScreen(page, 'locked');
});

test('Space selects the focused radio button', { tag: '@a11y' }, async ({ openApp }) => {
  const { page } = await openApp(null);
  const arabicOption = page.getByRole('radio', { name: 'العربية' });
  await arabicOption.press('Space');
  await expect(arabicOption).toBeChecked();
});
