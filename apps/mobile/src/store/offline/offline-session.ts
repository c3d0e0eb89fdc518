import { AppError, type User } from '@nearhand/shared/core';
import { getFileType, Outbox, type LocalFile } from '@nearhand/shared/offline';
import { getAppDependencies } from '../../config/dependencies';
import { CaptureIntake } from '../../services/offline/capture-intake';
import { createOutboxRemote } from '../../services/offline/outbox.api';
import { readPosition } from '../../services/offline/position';
import { resolveOrNull } from '../../services/offline/resolve-or-null';
import { clearCache, getDurableStorage } from '../../storage/offline/durable-storage';
import { createInstanceCoordinator } from '../../storage/offline/instance-coordinator';
import { markRecentlyUsed, writeCachedFile } from '../../storage/offline/media-cache';
import { selectMember } from '../session.slice';
import { startListening, type AppThunk } from '../store';
import { outboxChanged, outboxUnavailable, selectConnection, storageWarningChanged } from './offline.slice';
import { requestPermission } from './permissions';

/** An unanswered permission prompt must not keep a capture out of the outbox. */
const LOCATION_PROMPT_TIMEOUT_MS = 15_000;

/** The signed-in user's outbox and capture intake. */
export interface OfflineSession {
  member: User;
  outbox: Outbox;
  intake: CaptureIntake;
  /** Aborted on sign-out. */
  signal: AbortSignal;
}

let current: { session: Promise<OfflineSession>; controller: AbortController } | null = null;

/** Keeps an uploaded photo viewable offline. Videos are too large to keep. */
async function cacheSentPhoto(userId: string, key: string, file: LocalFile): Promise<void> {
  if (getFileType(key)?.kind !== 'photo') return;
  await markRecentlyUsed(userId, key, file.size);
  await writeCachedFile(userId, key, file);
}

function openSession(member: User, signal: AbortSignal): AppThunk<Promise<OfflineSession>> {
  return async (dispatch, getState) => {
    const handleCacheEvicted = (): void => void dispatch(storageWarningChanged('cacheEvicted'));
    const coordinator = createInstanceCoordinator(member.id);
    const outbox = await Outbox.open({
      ...getDurableStorage(member.id, 'outbox', handleCacheEvicted),
      coordinator,
      remote: createOutboxRemote(member.id),
      mediaStore: getAppDependencies().mediaStore,
      onFileSent: (key, file) => cacheSentPhoto(member.id, key, file),
      onChange: (snapshot) => {
        if (!signal.aborted) dispatch(outboxChanged(snapshot));
      },
    });
    outbox.setOnline(selectConnection(getState()) === 'online');
    const intake = new CaptureIntake({
      ...getDurableStorage(member.id, 'intake', handleCacheEvicted),
      taker: member,
      outbox,
      runExclusive: coordinator.runExclusive,
      isLocationShared: () => getState().preferences.shareLocation,
      async readPosition() {
        const granted = await resolveOrNull(
          dispatch(requestPermission('location')),
          LOCATION_PROMPT_TIMEOUT_MS,
        );
        return granted ? readPosition() : null;
      },
    });
    return { member, outbox, intake, signal };
  };
}

/** Opens the session on first use. If opening fails, the next call tries again. */
export function getOfflineSession(): AppThunk<Promise<OfflineSession>> {
  return async (dispatch, getState) => {
    if (current) return current.session;
    const member = selectMember(getState());
    if (!member) throw new AppError('unauthenticated', 'common.errors.signInAgain');

    const controller = new AbortController();
    const session = dispatch(openSession(member, controller.signal));
    current = { session, controller };
    return session.catch((error: unknown) => {
      if (current?.session === session) current = null;
      dispatch(outboxUnavailable());
      throw error;
    });
  };
}

// On sign-out, removal or an expired sign-in, only the user's unsent work stays on the device.
startListening({
  predicate: (_action, state, previous) => selectMember(state)?.id !== selectMember(previous)?.id,
  effect: async (_action, { getOriginalState }) => {
    const previousMember = selectMember(getOriginalState());
    const closing = current;
    current = null;
    closing?.controller.abort();
    const session = await closing?.session.catch(() => null);
    session?.outbox.close();
    if (previousMember) await clearCache(previousMember.id);
    await session?.outbox.clearSent();
  },
});
