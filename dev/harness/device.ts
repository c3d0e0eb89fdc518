import type { Browser, BrowserContext, BrowserContextOptions, CDPSession, Page } from '@playwright/test';
import type { Preferences } from '../../apps/mobile/src/storage/preferences.types';
import { DEMO_PASSWORD } from '../seed/emulator-client';
import { LOOPBACK, TEST_PORTS } from '../stack/addresses';
import { redirectFirebaseToEmulators } from './firebase-redirect';
import { startNetworkProxy } from './network-proxy';

export const APP_URL = `http://${LOOPBACK}:${TEST_PORTS.web}`;
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  wide: { width: 1360, height: 780 },
  headset: { width: 854, height: 480 },
};

export interface DeviceOptions {
  size?: keyof typeof VIEWPORTS;
  /** Initial URL path. */
  path?: string;
  preferences?: Partial<Preferences>;
  context?: BrowserContextOptions;
  /** Runs before the app loads. */
  beforeLoad?: (device: Device) => Promise<unknown>;
}

/** A browser context with its own storage and network proxy. */
export interface Device {
  page: Page;
  context: BrowserContext;
  cdp: CDPSession;
  /** `reject` simulates airplane mode. `drop` simulates a connected network with an unreachable server. */
  goOffline(mode?: 'reject' | 'drop'): Promise<void>;
  goOnline(): Promise<void>;
}

export async function openDevice(browser: Browser, options: DeviceOptions = {}): Promise<Device> {
  const proxy = await startNetworkProxy();
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: VIEWPORTS[options.size ?? 'phone'],
    permissions: ['camera', 'microphone'],
    proxy: { server: proxy.url, bypass: '<-loopback>' },
    reducedMotion: 'reduce',
    ...options.context,
  });
  context.on('close', proxy.close);
  if (process.env.WEB_ENTRY_POINT === 'production') await redirectFirebaseToEmulators(context);
  if (options.preferences) {
    const stored = JSON.stringify({ version: 1, value: options.preferences });
    await context.addInitScript(
      `if (location.protocol === 'http:') localStorage['nearhand.preferences'] ??= ${JSON.stringify(stored)}`,
    );
  }

  const page = await context.newPage();
  const cdp = await context.newCDPSession(page);
  // With only a loopback interface, `navigator.onLine` is false unless overridden.
  const setBrowserOffline = async (offline: boolean): Promise<void> => {
    await cdp.send('Network.overrideNetworkState', {
      offline,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  };
  await cdp.send('Network.enable');
  await setBrowserOffline(false);

  const device: Device = {
    page,
    context,
    cdp,
    goOffline: (mode = 'reject') => {
      proxy.disconnect(mode);
      return setBrowserOffline(mode === 'reject');
    },
    goOnline: () => {
      proxy.reconnect();
      return setBrowserOffline(false);
    },
  };
  await options.beforeLoad?.(device);
  await page.goto(options.path ?? '/');
  return device;
}

/** Returns a `beforeLoad` hook that sets the device's clock `offsetMinutes` ahead of the server's. */
export function skewClock(offsetMinutes: number): (device: Device) => Promise<void> {
  return ({ context }) => context.clock.setSystemTime(Date.now() + offsetMinutes * 60_000);
}

export async function signIn(page: Page, email: string): Promise<void> {
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-password').fill(DEMO_PASSWORD);
  await page.getByTestId('sign-in-submit').click();
  await page.getByTestId('signed-in').waitFor();
}

export async function openSignedIn(
  browser: Browser,
  email: string,
  options?: DeviceOptions,
): Promise<Device> {
  const device = await openDevice(browser, options);
  await signIn(device.page, email);
  return device;
}
