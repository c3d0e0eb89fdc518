import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkFirst } from 'workbox-strategies';
import { SPEECH_FILES } from '../../src/services/hands-free/speech-worker-protocol';
import { registerPushHandlers, type PushScope } from '../../src/services/reach/push-worker';

/** `finalizeWebExport` defines PRECACHE_MANIFEST. It is undefined when the app is served by Metro. */
declare const self: PushScope & { PRECACHE_MANIFEST?: PrecacheEntry[] };

const NETWORK_TIMEOUT_SECONDS = 4;
/** Firebase Hosting serves its sign-in handlers under `/__/`. */
const RESERVED_PATHS = /^\/(__|\.well-known)\//;

const manifest = self.PRECACHE_MANIFEST;
// Metro can take longer than the timeout to bundle, which would serve outdated code.
const networkFirst = new NetworkFirst({
  networkTimeoutSeconds: manifest ? NETWORK_TIMEOUT_SECONDS : undefined,
});

if (manifest) precacheAndRoute(manifest);

// Every screen's URL is served by the same HTML page.
registerRoute(
  new NavigationRoute(
    manifest
      ? createHandlerBoundToURL('/index.html')
      : ({ event }) => networkFirst.handle({ event, request: '/' }),
    { denylist: [RESERVED_PATHS, /^\/embedded\//] },
  ),
);

// Files outside the manifest are cached on first use. The speech engine stores its own model in IndexedDB.
registerRoute(
  ({ sameOrigin, url: { pathname } }) =>
    sameOrigin && !RESERVED_PATHS.test(pathname) && pathname !== SPEECH_FILES.engineModel,
  networkFirst,
);

// `skipWaiting` is deliberately not called: an open tab still needs the lazy chunks of its own version.
clientsClaim();
registerPushHandlers(self);
