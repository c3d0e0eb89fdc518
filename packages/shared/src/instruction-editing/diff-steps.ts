import isEqual from 'fast-deep-equal';
import { unlinkSteps, type Step } from '../instructions';

const STEP_FIELDS = [
  'title',
  'body',
  'input',
  'branches',
  'defaultNext',
  'media',
  'source',
  'board',
] as const;
export type StepField = (typeof STEP_FIELDS)[number];

export type StepChange =
  | { kind: 'added' | 'removed'; step: Step }
  | { kind: 'changed'; step: Step; before: Step; fields: StepField[]; moved: boolean };

/** Steps outside this subsequence are the minimal set that was moved. */
function findLongestIncreasingSubsequence(values: number[]): Set<number> {
  const chains: number[][] = [];
  for (const value of values) {
    const replaced = chains.findIndex((chain) => (chain.at(-1) ?? 0) > value);
    const length = replaced === -1 ? chains.length : replaced;
    chains[length] = [...(chains[length - 1] ?? []), value];
  }
  return new Set(chains.at(-1));
}

/** Lists added, changed, moved and removed steps. Renumbering alone is not a change. */
export function diffSteps(before: readonly Step[], after: readonly Step[]): StepChange[] {
  const [unlinkedBefore, unlinkedAfter] = [unlinkSteps(before), unlinkSteps(after)];
  const previousIndexes = new Map(before.map((step, index) => [step.id, index]));
  const unmovedIndexes = findLongestIncreasingSubsequence(
    after.flatMap((step) => previousIndexes.get(step.id) ?? []),
  );
  const retainedIds = new Set(after.map((step) => step.id));

  const changes = after.flatMap((step, index): StepChange[] => {
    const previousIndex = previousIndexes.get(step.id) ?? -1;
    const previous = before[previousIndex];
    if (!previous) return [{ kind: 'added', step }];
    const fields = STEP_FIELDS.filter(
      (field) =>
        !isEqual(previous[field], step[field]) &&
        !isEqual(unlinkedBefore[previousIndex]?.[field], unlinkedAfter[index]?.[field]),
    );
    const moved = !unmovedIndexes.has(previousIndex);
    return moved || fields.length > 0 ? [{ kind: 'changed', step, before: previous, fields, moved }] : [];
  });
  const removed = before
    .filter((step) => !retainedIds.has(step.id))
    .map((step): StepChange => ({ kind: 'removed', step }));
  return [...changes, ...removed];
}
