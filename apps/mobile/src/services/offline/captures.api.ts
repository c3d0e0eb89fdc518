import type { Capture } from '@nearhand/shared/offline';
import type { Source } from '../source.types';
import { createListSource, type Filter, type ListSpec } from '../sources';

/** Every field that is set must match. An empty filter matches nothing. */
export interface CaptureFilter {
  runId?: string | null;
  stepId?: string | null;
  callId?: string | null;
  assetId?: string | null;
  /** Narrows the captures of `runId`, `callId` or `assetId`; it does not select any by itself. */
  captureIds?: readonly string[];
}

const CONTEXT_FIELDS = ['runId', 'stepId', 'callId', 'assetId'] as const;
const MAX_CAPTURES_PER_JOB = 500;
const MAX_CAPTURES_PER_ASSET = 30;

export function matchesFilter(capture: Capture, filter: CaptureFilter): boolean {
  const fields = CONTEXT_FIELDS.filter((field) => filter[field]);
  const matchesFields = fields.every((field) => capture[field] === filter[field]);
  return matchesFields && (filter.captureIds ? filter.captureIds.includes(capture.id) : fields.length > 0);
}

/** Returns a query whose results include all matches of `filter`, or null if nothing can match. */
export function createCapturesSource(
  orgId: string,
  { runId, callId, assetId, captureIds }: CaptureFilter,
): Source<Capture[]> | null {
  const buildSpec = (filter: Filter): ListSpec => ({
    path: 'captures',
    where: [['orgId', '==', orgId], filter],
    limit: MAX_CAPTURES_PER_JOB,
  });
  if (captureIds?.length === 0) return null;
  if (runId) return createListSource(buildSpec(['runId', '==', runId]), { persist: true });
  if (callId) return createListSource(buildSpec(['callId', '==', callId]));
  if (!assetId) return null;
  return createListSource(
    {
      ...buildSpec(['assetId', '==', assetId]),
      orderBy: [['takenAt', 'desc']],
      limit: MAX_CAPTURES_PER_ASSET,
    },
    { persist: true },
  );
}
