import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import { findChromium } from '../stack/prerequisites';

const FLAGS = [
  '--use-fake-device-for-media-stream',
  '--auto-select-desktop-capture-source=Entire screen',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** `flags` are extra Chromium arguments, such as a fake camera or microphone file. */
export function getLaunchOptions(flags: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: [...FLAGS, ...flags] };
}

export function launchBrowser(flags: string[] = []): Promise<Browser> {
  return chromium.launch(getLaunchOptions(flags));
}
