import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { openDevice, signIn, type Device, type DeviceOptions } from '../../dev/harness/device';
import { createPlant, type Person, type Plant } from '../../dev/seed/plant';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';

// The Firebase SDK requests cleardot.gif after a transport error, and api.js for sign-in popups.
const ALLOWED_URL_PATTERN =
  /^(data:|blob:|about:|(https?|wss?):\/\/(127\.0\.0\.1|localhost)[:/]|https?:\/\/www\.google\.com\/images\/cleardot\.gif|https:\/\/apis\.google\.com\/js\/api\.js)/;

interface Fixtures {
  /** A new, empty organisation with a login for each role. */
  plant: Plant;
  /** Opens the app in a new browser context, signed in as `person`, or signed out when it is null. */
  openApp: (person: Person | null, options?: DeviceOptions) => Promise<Device>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  plant: async ({}, provide) => provide(await createPlant()),

  // Teardown asserts that there was no uncaught error and no request to an external host.
  openApp: async ({ browser, plant }, provide) => {
    const devices: Device[] = [];
    const externalUrls: string[] = [];
    const uncaughtErrors: string[] = [];
    const recordUrl = (url: string) => ALLOWED_URL_PATTERN.test(url) || externalUrls.push(url);

    await provide(async (person, options = {}) => {
      const beforeLoad = async (device: Device) => {
        devices.push(device);
        device.context.on('request', (request) => recordUrl(request.url()));
        device.page.on('websocket', (socket) => recordUrl(socket.url()));
        device.page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
        await options.beforeLoad?.(device);
      };
      const device = await openDevice(browser, { ...options, beforeLoad });
      if (person) await signIn(device.page, plant.people[person].email);
      return device;
    });

    await Promise.all(devices.map(({ context }) => context.close()));
    expect(uncaughtErrors, 'uncaught errors').toEqual([]);
    expect(externalUrls, 'requests to outside hosts').toEqual([]);
  },
});

/** Fails on serious or critical axe violations, and saves a screenshot in test-results/screens. */
export async function checkScreen(page: Page, name: string) {
  await page.evaluate('document.fonts.ready');
  await page.screenshot({
    path: join(ROOT_DIRECTORY, 'test-results/screens', `${name}-${page.viewportSize()?.width}.png`),
  });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false, preload: false })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)} ${failureSummary}`,
      ),
    );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

export { expect };
