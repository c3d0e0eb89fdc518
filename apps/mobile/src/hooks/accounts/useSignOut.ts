import { signOut } from '../../services/accounts/session.api';
import { useRegistration } from '../useRegistration';

/** Offline, a Firestore write never settles. A cleanup callback must not block sign-out. */
const CLEANUP_TIMEOUT_MS = 4000;

const cleanupCallbacks = new Set<() => Promise<unknown>>();

/** Runs `cleanup` before sign-out, while the user is still authenticated. */
export function useBeforeSignOut(cleanup: () => Promise<unknown>): void {
  useRegistration(cleanupCallbacks, cleanup);
}

async function cleanUpAndSignOut(): Promise<void> {
  const finished = Promise.allSettled([...cleanupCallbacks].map((cleanup) => cleanup()));
  await Promise.race([finished, new Promise((resolve) => setTimeout(resolve, CLEANUP_TIMEOUT_MS))]);
  await signOut();
}

export function useSignOut(): () => Promise<void> {
  return cleanUpAndSignOut;
}
