import type { Page } from '@playwright/test';
import { waitForMailText, waitForSignInCode } from '../../dev/harness/inbox';
import { checkScreen, expect, test } from './fixtures';

async function enterMailedCode(page: Page, email: string) {
  await page.getByTestId('request-code').click();
  await page.getByTestId('sign-in-code').fill(await waitForSignInCode(email));
}

test(
  'a new organisation invites, promotes and removes a colleague',
  { tag: ['@accounts', '@a11y'] },
  async ({ openApp, plant }) => {
    const adminEmail = `${plant.orgId}@founders.test`;
    const inviteeEmail = `night+shift@${plant.orgId}.test`;
    const { page: admin } = await openApp(null, { size: 'wide' });

    await test.step('an allowed address creates the organisation', async () => {
      await admin.getByTestId('sign-in-email').fill(adminEmail);
      await admin.getByTestId('use-code').click();
      await enterMailedCode(admin, adminEmail);
      await admin.getByTestId('submit-code').click();
      await admin.getByTestId('organisation-name').fill('North Works');
      await admin.getByTestId('member-name').fill('First Admin');
      await checkScreen(admin, 'create-organisation');
      await admin.getByTestId('create-organisation').click();
      await admin.getByTestId('open-settings').click();
      await expect(admin.getByTestId('profile')).toContainText('North Works');
    });

    await test.step('the admin invites a pasted list and withdraws one invitation', async () => {
      await admin.getByTestId('open-users').click();
      await admin.getByTestId('invite-users').click();
      await admin
        .getByTestId('invite-recipients')
        .fill(`Night Shift <${inviteeEmail}>; mistake@${plant.orgId}.test`);
      await admin.getByTestId('user-skills').fill('Pumps, Seals');
      await checkScreen(admin, 'invite');
      await admin.getByTestId('send-invitations').click();
      const rows = admin.getByTestId('invitation-row');
      await rows.filter({ hasText: 'mistake@' }).getByRole('button', { name: 'Withdraw' }).click();
      await expect(rows).toHaveText([/night\+shift.*Sent/]);
      await checkScreen(admin, 'invitations');
    });

    const { page: invitee } = await openApp(null, { path: await waitForMailText(inviteeEmail, /http\S+/) });

    await test.step('the invitee follows the link and signs in by code', async () => {
      await expect(invitee.getByTestId('sign-in-email')).toHaveValue(inviteeEmail);
      await enterMailedCode(invitee, inviteeEmail);
      await invitee.getByTestId('submit-code').click();
      await expect(invitee.getByTestId('member-name')).toHaveValue('Night Shift');
      await checkScreen(invitee, 'accept-invitation');
      await invitee.getByTestId('accept-invitation').click();
      await expect(invitee.getByTestId('signed-in')).toBeVisible();
    });

    await test.step('the session survives a restart', async () => {
      await invitee.goto('/settings');
      await expect(invitee.getByTestId('profile')).toContainText('Technician');
    });

    await test.step('the open app follows a role change', async () => {
      await admin.getByRole('tab', { name: 'Members' }).click();
      await admin.getByTestId('user-search').fill('seals');
      await expect(admin.getByTestId('user-row')).toHaveText([/Night Shift/]);
      await admin.getByTestId('user-row').click();
      await admin.getByRole('dialog').getByRole('radio', { name: 'Admin' }).click();
      await checkScreen(admin, 'edit-user');
      await admin.getByTestId('save-user').click();
      await expect(invitee.getByTestId('open-audit-log')).toBeVisible();
      await checkScreen(invitee, 'settings');
      await invitee.getByTestId('open-audit-log').click();
      await expect(invitee.getByTestId('audit-entry').first()).toContainText(
        'Changed the role of Night Shift from Technician to Admin',
      );
      await checkScreen(invitee, 'audit-log');
    });

    await test.step('removal signs the invitee out', async () => {
      await admin.getByRole('radio', { name: 'Admin' }).click();
      await admin.getByTestId('user-row').click();
      await admin.getByTestId('remove-user').click();
      await admin.getByTestId('confirm').click();
      await expect(invitee.getByTestId('removed-notice')).toBeVisible();
    });
  },
);

test(
  'a failed sign-in keeps the error and the typed e-mail',
  { tag: '@a11y' },
  async ({ openApp, plant }) => {
    const { email } = plant.people.technician;
    const { page } = await openApp(null);
    await page.getByTestId('sign-in-email').fill(email);
    await page.getByTestId('sign-in-password').fill('not the password');
    await page.getByTestId('sign-in-submit').click();

    await page.getByTestId('toast').getByText('Sign-in failed').click();
    await expect(page.getByTestId('toast')).toBeHidden();
    await expect(page.getByTestId('sign-in-error')).toContainText('Sign-in failed');
    await expect(page.getByTestId('sign-in-email')).toHaveValue(email);
    await checkScreen(page, 'sign-in');
  },
);

test(
  'a password reset signs the user in',
  { tag: ['@accounts', '@a11y', '@production'] },
  async ({ openApp, plant }) => {
    const { email } = plant.people.technician;
    const { page } = await openApp(null);
    await page.getByTestId('reset-password').click();
    await page.getByTestId('sign-in-email').fill(email);
    await enterMailedCode(page, email);
    await page.getByTestId('new-password').fill('a new long password');
    await checkScreen(page, 'reset-password');
    await page.getByTestId('submit-code').click();
    await expect(page.getByTestId('signed-in')).toBeVisible();
  },
);

test('a server refusal is shown as a toast', { tag: ['@accounts', '@a11y'] }, async ({ openApp }) => {
  const { page } = await openApp('admin', { path: '/admin/people' });
  await expect(page.getByTestId('user-row')).toHaveCount(6);
  await checkScreen(page, 'users');
  await page.getByTestId('user-row').filter({ hasText: 'Demo Admin' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Author' }).click();
  await page.getByTestId('save-user').click();
  await expect(page.getByTestId('toast')).toContainText('An organisation needs an admin');
});
