import { refreshClaims } from '@nearhand/shared/accounts';
import { computeBackoffMs, type User } from '@nearhand/shared/core';
import { onAuthStateChanged, signOut as signOutOfFirebase, type User as Account } from 'firebase/auth';
import { getAppDependencies } from '../../config/dependencies';
import { createStoredValue } from '../../storage/stored-value';
import type { Session } from '../../store/session.slice';
import { syncClock } from '../clock';
import { invokeOperation } from '../invoke-operation';
import { createDocumentSource } from '../sources';

const CLOCK_SYNC_TIMEOUT_MS = 10_000;

export const storedMember = createStoredValue<User>('member');

/** Calls `onChange` for every session change. The cached member is used until the server responds. */
export async function watchSession(onChange: (session: Session) => void): Promise<void> {
  let currentSession: Session = { status: 'starting' };

  function setSession(session: Session): void {
    if (JSON.stringify(session) === JSON.stringify(currentSession)) return;
    currentSession = session;
    onChange(session);
    const persisted = session.status === 'member' ? storedMember.write(session.member) : storedMember.clear();
    persisted.catch(console.warn);
  }

  function handleMembership(account: Account, member: User | null): void {
    if (member) {
      setSession({ status: 'member', member });
    } else if (currentSession.status === 'member') {
      setSession({ status: 'removed' });
      void signOut();
    } else if (currentSession.status !== 'removed') {
      setSession({ status: 'no-organisation', email: account.email ?? '' });
    }
  }

  const cachedMember = await storedMember.read();
  if (cachedMember) setSession({ status: 'member', member: cachedMember });

  let unsubscribeFromMembership: (() => void) | undefined;
  onAuthStateChanged(getAppDependencies().firebase.auth, (account) => {
    unsubscribeFromMembership?.();
    if (!account) {
      if (currentSession.status !== 'removed') setSession({ status: 'signed-out' });
      return;
    }
    const isCachedMember = currentSession.status === 'member' && currentSession.member.id === account.uid;
    if (!isCachedMember) setSession({ status: 'starting' });
    unsubscribeFromMembership = watchMembership(account, (member) => handleMembership(account, member));
  });
}

/** Subscribes to the account's user document, with backoff. `onChange` receives null unless it is active. */
function watchMembership(account: Account, onChange: (member: User | null) => void): () => void {
  let latestUpdateId = 0;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  const clockSynced = syncClock(CLOCK_SYNC_TIMEOUT_MS).catch(() => undefined);

  async function handleUser(user: User | null): Promise<void> {
    latestUpdateId += 1;
    const updateId = latestUpdateId;
    if (!user?.active) return onChange(null);
    await Promise.all([ensureClaimsMatch(account, user), clockSynced]);
    failureCount = 0;
    if (updateId === latestUpdateId) onChange(user);
  }

  function stopWatching(): void {
    latestUpdateId += 1;
    clearTimeout(retryTimer);
    unsubscribe?.();
  }

  function scheduleRetry(): void {
    stopWatching();
    failureCount += 1;
    if (getAppDependencies().firebase.auth.currentUser !== account) return;
    retryTimer = setTimeout(subscribe, computeBackoffMs(failureCount));
  }

  function subscribe(): void {
    unsubscribe = createDocumentSource<User>(`users/${account.uid}`).subscribe({
      next(user, confirmed) {
        if (confirmed) handleUser(user).catch(scheduleRetry);
      },
      error: scheduleRetry,
    });
  }

  subscribe();
  return stopWatching;
}

/** Security rules check the ID token too, so it must carry a new role before the screens use that role. */
async function ensureClaimsMatch(account: Account, { orgId, role }: User): Promise<void> {
  const { claims } = await account.getIdTokenResult();
  if (claims.orgId === orgId && claims.role === role) return;
  // The document snapshot can arrive before the server has written the claims.
  await invokeOperation(refreshClaims, {});
  await account.getIdToken(true);
}

export function signOut(): Promise<void> {
  return signOutOfFirebase(getAppDependencies().firebase.auth);
}
