import type { Run } from '@nearhand/shared/instructions';
import { createRunSource } from '../../services/instructions/runs.api';
import { watchSource } from '../live';
import { liveEntryChanged } from '../live.slice';
import { startListening, type AppThunk } from '../store';
import { getOfflineSession } from './offline-session';
import { outboxChanged, selectLocalRuns } from './offline.slice';

/**
 * Follows the server's copy of each run that is in progress on this device, until the returned function is called.
 * Otherwise a run that was finished on another device would stay open here.
 */
export function watchOpenRuns(): AppThunk<() => void> {
  return (dispatch, getState) => {
    const unsubscribersByKey = new Map<string, () => void>();

    function watchRuns(runs: Run[]): void {
      const sources = runs
        .filter(({ state }) => state === 'in_progress')
        .map(({ id }) => createRunSource(id));
      for (const [key, unsubscribe] of unsubscribersByKey) {
        if (sources.some((source) => source.key === key)) continue;
        unsubscribe();
        unsubscribersByKey.delete(key);
      }
      for (const source of sources) {
        if (!unsubscribersByKey.has(source.key))
          unsubscribersByKey.set(source.key, dispatch(watchSource(source)));
      }
    }

    const stopOutboxListener = startListening({
      actionCreator: outboxChanged,
      effect: () => watchRuns(selectLocalRuns(getState())),
    });
    const stopRunListener = startListening({
      actionCreator: liveEntryChanged,
      effect: async ({ payload: { key, entry } }) => {
        if (!unsubscribersByKey.has(key) || !entry.data) return;
        const { outbox } = await dispatch(getOfflineSession());
        await outbox.applyServerRun(entry.data as Run).catch(console.warn);
      },
    });
    watchRuns(selectLocalRuns(getState()));

    return () => {
      stopOutboxListener();
      stopRunListener();
      watchRuns([]);
    };
  };
}
