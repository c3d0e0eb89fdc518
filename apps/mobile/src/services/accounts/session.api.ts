import { computeBackoffMs, type User } from '@nearhand/shared/core';
import { onAuthStateChanged, signOut as endAuthSession, type User as Account } from 'firebase/auth';
import { getAppDependencies } from '../../config/dependencies';
import { createStoredValue } from '../../storage/stored-value';
import type { Session } from '../../store/session.slice';
import { syncClock } from '../clock';
import { createDocumentSource } from '../sources';

const storedMember = createStoredValue<User>('member');

/** Reports who is signed in, for as long as the app runs. The last member is trusted until the server answers. */
export async function watchSession(onChange: (session: Session) => void): Promise<void> {
  let currentSession: Session = { status: 'starting' };
  function setSession(session: Session): void {
    if (JSON.stringify(session) === JSON.stringify(currentSession)) return;
    currentSession = session;
    onChange(session);
    (session.status === 'member' ? storedMember.write(session.member) : storedMember.clear()).catch(
      console.warn,
    );
  }

  const cachedMember = await storedMember.read();
  if (cachedMember) setSession({ status: 'member', member: cachedMember });

  let unsubscribeFromAccount: (() => void) | undefined;
  onAuthStateChanged(getAppDependencies().firebase.auth, (account) => {
    unsubscribeFromAccount?.();
    if (!account)
      return setSession({ status: currentSession.status === 'removed' ? 'removed' : 'signed-out' });
    if (currentSession.status !== 'member' || currentSession.member.id !== account.uid)
      setSession({ status: 'starting' });
    unsubscribeFromAccount = watchAccount(account, setSession);
  });
}

function watchAccount(account: Account, setSession: (session: Session) => void): () => void {
  let latestUpdateId = 0;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  const clockSynced = syncClock(10_000).catch(() => undefined);

  async function handleMember(member: User | null): Promise<void> {
    const updateId = (latestUpdateId += 1);
    if (!member) return setSession({ status: 'no-organisation', email: account.email ?? '' });
    if (!member.active) {
      setSession({ status: 'removed' });
      return signOut();
    }
    await Promise.all([ensureClaimsMatch(account, member), clockSynced]);
    failureCount = 0;
    if (updateId === latestUpdateId) setSession({ status: 'member', member });
  }

  function stop(): void {
    latestUpdateId += 1;
    clearTimeout(timer);
    unsubscribe?.();
  }

  function scheduleRetry(): void {
    stop();
    failureCount += 1;
    if (getAppDependencies().firebase.auth.currentUser === account)
      timer = setTimeout(subscribe, computeBackoffMs(failureCount));
  }

  function subscribe(): void {
    unsubscribe = createDocumentSource<User>(`users/${account.uid}`).subscribe({
      next: (member, confirmed) => confirmed && handleMember(member).catch(scheduleRetry),
      error: scheduleRetry,
    });
  }

  subscribe();
  return stop;
}

/** The rules read the token too, so a new role is shown only once the token carries it. */
async function ensureClaimsMatch(account: Account, { orgId, role }: User): Promise<void> {
  for (const refresh of [false, true]) {
    const { claims } = await account.getIdTokenResult(refresh);
    if (claims.orgId === orgId && claims.role === role) return;
  }
  throw new Error('The token does not carry the new role yet.');
}

export function signOut(): Promise<void> {
  return endAuthSession(getAppDependencies().firebase.auth);
}
