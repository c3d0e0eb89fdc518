import type { Run } from '@nearhand/shared/instructions';
import { compareRuns } from '@nearhand/shared/offline';
import { useMemo } from 'react';
import { createRunSource } from '../../services/instructions/runs.api';
import { selectIsOutboxLoaded, selectLocalRuns } from '../../store/offline/offline.slice';
import { useLive, type Live } from '../useLive';
import { useAppSelector } from '../useStore';

/** Returns the local copy of a run, unless the server's copy is a continuation of it. */
export function useRun(runId: string | null): Live<Run | null> {
  const remote = useLive(runId ? createRunSource(runId) : null);
  const isOutboxLoaded = useAppSelector(selectIsOutboxLoaded);
  const local = useAppSelector((state) => selectLocalRuns(state).find(({ id }) => id === runId));
  return useMemo(() => {
    // Until the outbox is loaded, the server's copy may be outdated or missing.
    if (!isOutboxLoaded) return { status: 'loading', retry: remote.retry };
    if (!local || (remote.data && compareRuns(remote.data, local) === 'newer')) return remote;
    return { status: 'ready', data: local, retry: remote.retry };
  }, [isOutboxLoaded, local, remote]);
}
