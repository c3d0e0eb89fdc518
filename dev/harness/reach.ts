import type { Locator, Page } from '@playwright/test';
import { LOOPBACK, TEST_PORTS } from '../stack/addresses';
import type { RecordedPush } from '../stand-ins/start-push-recorder';

/** The row on the Contacts screen that calls `name`. */
export function getContactRow(page: Page, name: string): Locator {
  return page
    .getByTestId('contact-call')
    .filter({ has: page.getByText(name, { exact: true }), visible: true });
}

/** Opens Contacts unless it is open, waits until `calleeName` is online, and rings them. */
export async function ringContact(callerPage: Page, calleeName = 'Demo Expert'): Promise<void> {
  if (new URL(callerPage.url()).pathname !== '/contacts') await callerPage.goto('/contacts');
  if (!calleeName.includes('Expert')) await callerPage.getByTestId('contact-search').fill(calleeName);
  await getContactRow(callerPage, calleeName)
    .filter({ hasText: /Online|(?<!غير )متصل/ })
    .click();
}

/** Rings and accepts. Resolves with the call ID once both pages show the call screen. */
export async function startCall(callerPage: Page, calleePage: Page, calleeName?: string): Promise<string> {
  await ringContact(callerPage, calleeName);
  await calleePage.getByTestId('accept-call').click();
  const callUrlPattern = /\/calls\/([\w-]+)$/;
  await Promise.all([callerPage.waitForURL(callUrlPattern), calleePage.waitForURL(callUrlPattern)]);
  return callUrlPattern.exec(callerPage.url())?.[1] ?? '';
}

/** The notifications that the push recorder received for `token`, oldest first. */
export async function fetchPushesTo(token: string): Promise<RecordedPush[]> {
  const pushes = (await (await fetch(`http://${LOOPBACK}:${TEST_PORTS.push}`)).json()) as RecordedPush[];
  return pushes.filter(({ address }) => address.token === token);
}
