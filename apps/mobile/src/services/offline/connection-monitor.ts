import { computeBackoffMs } from '@nearhand/shared/core';

/** `unresponsive` is displayed as offline but cancels no transfer, because the link may only be congested. */
export type ConnectionState = 'online' | 'unresponsive' | 'offline';

/** Their sum bounds how long a dead connection goes unreported in the foreground. */
const FOREGROUND_INTERVAL_MS = 4000;
const RESPONSE_TIMEOUT_MS = 5000;
const BACKGROUND_INTERVAL_MS = 30_000;

interface MonitorDependencies {
  isReachable(): Promise<boolean>;
  isForeground(): boolean;
  onStateChange(state: ConnectionState, previous: ConnectionState | null): void;
}

export interface ConnectionMonitor {
  checkNow(): void;
  stop(): void;
}

export function startConnectionMonitor({
  isReachable,
  isForeground,
  onStateChange,
}: MonitorDependencies): ConnectionMonitor {
  let state: ConnectionState | null = null;
  let latestCheckId = 0;
  let failureCount = 0;
  let nextCheckTimer: ReturnType<typeof setTimeout> | undefined;
  let responseTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(next: ConnectionState): void {
    const previous = state;
    state = next;
    if (next !== previous) onStateChange(next, previous);
  }

  function clearResponseTimer(): void {
    clearTimeout(responseTimer);
    responseTimer = undefined;
  }

  function cancelCheck(): void {
    latestCheckId += 1;
    clearTimeout(nextCheckTimer);
  }

  async function runCheck(): Promise<void> {
    cancelCheck();
    const checkId = latestCheckId;
    if (state !== 'offline')
      responseTimer ??= setTimeout(() => setState('unresponsive'), RESPONSE_TIMEOUT_MS);
    // One failure can be a single reset socket, so it is confirmed before the state changes.
    const reachable = (await isReachable()) || (state !== 'offline' && (await isReachable()));
    if (checkId !== latestCheckId) return;

    clearResponseTimer();
    failureCount = reachable ? 0 : failureCount + 1;
    const intervalMs = isForeground() ? FOREGROUND_INTERVAL_MS : BACKGROUND_INTERVAL_MS;
    nextCheckTimer = setTimeout(
      runCheck,
      reachable ? intervalMs : computeBackoffMs(failureCount, intervalMs),
    );
    setState(reachable ? 'online' : 'offline');
  }

  void runCheck();
  return {
    checkNow: () => void runCheck(),
    stop(): void {
      cancelCheck();
      clearResponseTimer();
    },
  };
}
