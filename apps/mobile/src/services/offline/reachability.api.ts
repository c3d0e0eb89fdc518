import { disableNetwork, enableNetwork, type FirestoreSettings } from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Sends a HEAD request to the Firestore host. Listeners raise no error when a connection dies, and the OS
 * reports Wi-Fi without an uplink as connected. Any HTTP status counts; no document is read or billed.
 */
export async function isServerReachable(): Promise<boolean> {
  const { host, ssl } = (getAppDependencies().firebase.db.toJSON() as { settings: FirestoreSettings })
    .settings;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    await fetch(`${ssl ? 'https' : 'http'}://${host}/`, {
      method: 'HEAD',
      mode: 'no-cors',
      cache: 'no-store',
      signal: controller.signal,
    });
    return true;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** Resets Firestore's reconnection backoff, which grows to a minute during a long outage. */
export async function reconnectFirestore(): Promise<void> {
  const { db } = getAppDependencies().firebase;
  // Both are enqueued synchronously, so no later read runs while the network is disabled.
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
}
