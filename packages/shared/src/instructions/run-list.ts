import type { Run } from './run.types';

/** Equality filters. An undefined field matches every run. */
export type RunFilter = Partial<
  Pick<Run, 'assetId' | 'instructionId' | 'version' | 'technicianId' | 'state' | 'outOfRange'>
>;

function matchesRunFilter(run: Run, filter: RunFilter): boolean {
  const fields = Object.keys(filter) as (keyof RunFilter)[];
  return fields.every((field) => filter[field] === undefined || run[field] === filter[field]);
}

/** Takes the highest revision of each run, applies `filter`, and sorts newest first. */
export function mergeRunLists(
  serverRuns: readonly Run[],
  localRuns: readonly Run[],
  filter: RunFilter,
): Run[] {
  const ascendingByRevision = [...serverRuns, ...localRuns].sort((a, b) => a.revision - b.revision);
  const latestById = new Map(ascendingByRevision.map((run) => [run.id, run]));
  return [...latestById.values()]
    .filter((run) => matchesRunFilter(run, filter))
    .sort((a, b) => b.startedAt - a.startedAt);
}
