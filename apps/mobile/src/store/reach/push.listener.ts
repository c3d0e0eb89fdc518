import { computeBackoffMs } from '@nearhand/shared/core';
import { unregisterDevice } from '../../services/reach/push.api';
import { sessionChanged } from '../session.slice';
import { startListening } from '../store';

// Retries until it succeeds or the session changes, so that an offline sign-out also stops notifications.
startListening({
  actionCreator: sessionChanged,
  effect: async ({ payload: { status } }, { cancelActiveListeners, delay }) => {
    cancelActiveListeners();
    if (status === 'member' || status === 'starting') return;
    for (let failureCount = 1; ; failureCount += 1) {
      try {
        return await unregisterDevice();
      } catch {
        await delay(computeBackoffMs(failureCount));
      }
    }
  },
});
