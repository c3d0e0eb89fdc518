/** Registers the service worker, which lets the app start without a network. */
export async function cacheAppShell(): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  const isFirstVisit = navigator.serviceWorker.controller === null;
  await navigator.serviceWorker.register('/service-worker.js');
  if (!isFirstVisit) return;

  // These were fetched before the worker controlled the page. CACHE_URLS is handled by Workbox's router.
  const loadedUrls = performance.getEntriesByType('resource').map(({ name }) => name);
  const urlsToCache = ['/', ...loadedUrls.filter((url) => url.startsWith(`${location.origin}/`))];
  (await navigator.serviceWorker.ready).active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
}
