import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import { findChromium } from '../stack/prerequisites';

// Chromium uses only the last --disable-features argument, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // mDNS candidates do not resolve in a loopback-only network.
  'WebRtcHideLocalIpsWithMdns',
  // These start extra renderer processes for every window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'WebUIReloadButton',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Playwright disables these by default.
  'PaintHolding',
  'MediaRouter',
  'OptimizationHints',
  'LensOverlay',
  'AimEnabled',
];

const FLAGS = [
  '--use-fake-device-for-media-stream',
  '--auto-select-desktop-capture-source=Entire screen',
  '--allow-loopback-in-peer-connection',
  `--disable-features=${DISABLED_FEATURES.join()}`,
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** `flags` are extra Chromium arguments, such as a fake camera or microphone file. */
export function getLaunchOptions(flags: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: [...FLAGS, ...flags] };
}

/** For benchmarks, where emulating a GPU in software would dominate the timings of the app and of its baselines. */
export function launchBrowser(flags: string[] = []): Promise<Browser> {
  return chromium.launch(getLaunchOptions(['--disable-gpu', ...flags]));
}
