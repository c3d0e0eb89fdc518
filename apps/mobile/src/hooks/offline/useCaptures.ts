import type { Capture } from '@nearhand/shared/offline';
import { useMemo } from 'react';
import { createCapturesSource, matchesFilter, type CaptureFilter } from '../../services/offline/captures.api';
import { selectLocalCaptures } from '../../store/offline/offline.slice';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';
import { useAppSelector } from '../useStore';

/** `uploadState` is the only mutable field of a capture. */
function areCapturesEqual(a: Capture[], b: Capture[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ id, uploadState }, index) => id === b[index]?.id && uploadState === b[index].uploadState)
  );
}

/** A local capture replaces the server's copy, because only it knows that an upload is in flight. */
function mergeCaptures(remote: Capture[], local: Capture[], filter: CaptureFilter): Capture[] {
  const matches = [...remote, ...local].filter((capture) => matchesFilter(capture, filter));
  const capturesById = new Map(matches.map((capture) => [capture.id, capture]));
  return [...capturesById.values()].sort((a, b) => a.takenAt - b.takenAt);
}

/** The server's and the outbox's captures that match `filter`, oldest first. */
export function useCaptures(filter: CaptureFilter): Live<Capture[]> {
  const source = createCapturesSource(useMember().orgId, filter);
  const remote = useLive(source);
  const captures = useAppSelector(
    (state) => mergeCaptures(remote.data ?? [], selectLocalCaptures(state), filter),
    areCapturesEqual,
  );
  const hasResult = source === null || remote.data !== undefined || captures.length > 0;
  return useMemo(
    () => (hasResult ? { ...remote, status: 'ready', data: captures } : remote),
    [captures, hasResult, remote],
  );
}
