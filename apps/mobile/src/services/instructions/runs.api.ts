import type { Run, RunFilter } from '@nearhand/shared/instructions';
import type { Source } from '../source.types';
import { createDocumentSource, createListSource, fetchList, type Filter, type ListSpec } from '../sources';

/** Each field has one composite index with `startedAt`; Firestore merges them for any combination of filters. */
function buildRunListSpec(orgId: string, filter: RunFilter, limit: number): ListSpec {
  const where = Object.entries({ orgId, ...filter })
    .filter(([, value]) => value !== undefined)
    .map(([field, value]): Filter => [field, '==', value]);
  return { path: 'runs', where, orderBy: [['startedAt', 'desc']], limit };
}

export function createRunSource(runId: string): Source<Run | null> {
  return createDocumentSource(`runs/${runId}`, { persist: true });
}

export function createRunListSource(orgId: string, filter: RunFilter, limit: number): Source<Run[]> {
  return createListSource(buildRunListSpec(orgId, filter, limit));
}

export function fetchRuns(orgId: string, filter: RunFilter, limit: number): Promise<Run[]> {
  return fetchList(buildRunListSpec(orgId, filter, limit));
}
