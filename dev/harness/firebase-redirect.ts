import type { BrowserContext } from '@playwright/test';
import { LOOPBACK, TEST_PORTS } from '../stack/addresses';

const emulatorHosts = {
  firestore: `${LOOPBACK}:${TEST_PORTS.firestore}`,
  functions: `${LOOPBACK}:${TEST_PORTS.functions}`,
};

// Firestore and Functions read `__FIREBASE_DEFAULTS__`. `initializeAuth` does not, so its requests are rewritten.
const REDIRECT_SCRIPT = `{
  globalThis.__FIREBASE_DEFAULTS__ = ${JSON.stringify({ emulatorHosts })};
  const authApiPattern = /^https:..(identitytoolkit|securetoken)/;
  const originalFetch = fetch;
  globalThis.fetch = (resource, options) => originalFetch(
    typeof resource === 'string'
      ? resource.replace(authApiPattern, 'http://${LOOPBACK}:${TEST_PORTS.auth}/$1')
      : resource,
    options,
  );
}`;

/** Points an unmodified production build, which contains no emulator wiring, at the emulators. */
export async function redirectFirebaseToEmulators(context: BrowserContext): Promise<void> {
  await context.addInitScript(REDIRECT_SCRIPT);
}
