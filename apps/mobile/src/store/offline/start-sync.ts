import { AppState } from 'react-native';
import { syncClock } from '../../services/clock';
import { cacheAppShell } from '../../services/offline/app-shell-cache';
import { startConnectionMonitor, type ConnectionState } from '../../services/offline/connection-monitor';
import { subscribeToNetworkChanges } from '../../services/offline/network-changes';
import { isServerReachable, reconnectFirestore } from '../../services/offline/reachability.api';
import { showError } from '../../services/toast';
import { requestPersistentStorage } from '../../storage/offline/device-storage';
import { retrySource } from '../live';
import type { AppThunk } from '../store';
import { getOfflineSession } from './offline-session';
import { connectionChanged, selectConnection } from './offline.slice';
import { watchOpenRuns } from './open-runs';
import { checkFreeSpace } from './outbox';
import { refreshDeniedPermissions } from './permissions';

function handleConnectionChange(
  state: ConnectionState,
  previous: ConnectionState | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (state === 'online' && previous !== null) {
      reconnectFirestore().catch(console.warn);
      for (const [key, { status }] of Object.entries(getState().live))
        if (status === 'offline') retrySource(key);
      syncClock().catch(console.warn);
    }
    dispatch(connectionChanged(state));
    const { outbox } = await dispatch(getOfflineSession());
    outbox.setOnline(selectConnection(getState()) !== 'offline');
  };
}

/** Opens the outbox and monitors the connection until the returned function is called. */
export function startSync(): AppThunk<() => void> {
  return (dispatch) => {
    requestPersistentStorage();
    cacheAppShell().catch(console.warn);
    dispatch(checkFreeSpace()).catch(console.warn);
    dispatch(getOfflineSession())
      .then(({ intake }) => intake.recoverInterrupted())
      .catch(showError);

    const stopWatchingRuns = dispatch(watchOpenRuns());
    const monitor = startConnectionMonitor({
      isReachable: isServerReachable,
      isForeground: () => AppState.currentState === 'active',
      onStateChange: (state, previous) =>
        void dispatch(handleConnectionChange(state, previous)).catch(console.warn),
    });
    const unsubscribeFromNetwork = subscribeToNetworkChanges(monitor.checkNow);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      monitor.checkNow();
      dispatch(refreshDeniedPermissions()).catch(console.warn);
    });

    return () => {
      stopWatchingRuns();
      monitor.stop();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };
}
