import isEqual from 'fast-deep-equal';
import { loosenSteps, type Step } from '../instructions';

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

/** The longest run of values that is already in rising order. */
function longestRising(values: number[]): Set<number> {
  const chains: number[][] = [];
  for (const value of values) {
    const replaced = chains.findIndex((chain) => (chain.at(-1) ?? 0) > value);
    const length = replaced === -1 ? chains.length : replaced;
    chains[length] = [...(chains[length - 1] ?? []), value];
  }
  return new Set(chains.at(-1));
}

/** What an author did between two versions. Steps that were only renumbered by it are not listed. */
export function stepChanges(before: readonly Step[], after: readonly Step[]): StepChange[] {
  const [looseBefore, looseAfter] = [loosenSteps(before), loosenSteps(after)];
  const oldPlaces = new Map(before.map((step, index) => [step.id, index]));
  const unmoved = longestRising(after.flatMap((step) => oldPlaces.get(step.id) ?? []));
  const kept = new Set(after.map((step) => step.id));

  const changes = after.flatMap((step, index): StepChange[] => {
    const oldPlace = oldPlaces.get(step.id) ?? -1;
    const old = before[oldPlace];
    if (!old) return [{ kind: 'added', step }];
    const fields = STEP_FIELDS.filter(
      (field) =>
        !isEqual(old[field], step[field]) &&
        !isEqual(looseBefore[oldPlace]?.[field], looseAfter[index]?.[field]),
    );
    const moved = !unmoved.has(oldPlace);
    return moved || fields.length > 0 ? [{ kind: 'changed', step, before: old, fields, moved }] : [];
  });
  const removed = before
    .filter((step) => !kept.has(step.id))
    .map((step): StepChange => ({ kind: 'removed', step }));
  return [...changes, ...removed];
}
