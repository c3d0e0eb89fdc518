import isEqual from 'fast-deep-equal';
import { linkSteps, unlinkSteps, type InstructionContent, type Step } from '../instructions';

export type Side = 'mine' | 'theirs';

export interface MergeResult {
  content: InstructionContent;
  /** Conflicting step ids, `DETAILS_CONFLICT` or `ORDER_CONFLICT`. */
  conflicts: string[];
}

export const DETAILS_CONFLICT = ':details';
export const ORDER_CONFLICT = ':order';

// Dependent fields merge as a group: branches depend on the input, and the tag on the asset.
const STEP_FIELD_GROUPS = [
  ['title'],
  ['body'],
  ['media'],
  ['input', 'branches'],
  ['defaultNext'],
  ['source'],
  ['board'],
] as const;
const DETAIL_FIELD_GROUPS = [['title'], ['assetId', 'assetTag', 'assetType']] as const;

function mergeFieldGroups<Item extends object>(
  [base, mine, theirs]: [Item, Item, Item],
  fieldGroups: readonly (readonly (keyof Item)[])[],
  preferredSide: Side,
): { merged: Item; hasConflict: boolean } {
  const merged = { ...mine };
  let hasConflict = false;
  for (const fields of fieldGroups) {
    const isSame = (a: Item, b: Item): boolean => fields.every((field) => isEqual(a[field], b[field]));
    if (isSame(theirs, base) || isSame(theirs, mine)) continue;
    const isUnchanged = isSame(mine, base);
    hasConflict ||= !isUnchanged;
    if (isUnchanged || preferredSide === 'theirs') for (const field of fields) merged[field] = theirs[field];
  }
  return { merged, hasConflict };
}

/** Returns `primary` with each id that only `secondary` has inserted after its predecessor there. */
function interleaveIds(primary: string[], secondary: string[]): string[] {
  const result = [...primary];
  secondary.forEach((id, index) => {
    if (!result.includes(id)) result.splice(result.indexOf(secondary[index - 1] ?? '') + 1, 0, id);
  });
  return result;
}

/** Three-way merge against `base`. Each conflict is listed and resolved in favour of `preferredSide`. */
export function mergeContents(
  base: InstructionContent,
  mine: InstructionContent,
  theirs: InstructionContent,
  preferredSide: Side,
): MergeResult {
  const conflicts: string[] = [];
  const details = mergeFieldGroups(
    [base.details, mine.details, theirs.details],
    DETAIL_FIELD_GROUPS,
    preferredSide,
  );
  if (details.hasConflict) conflicts.push(DETAILS_CONFLICT);

  const indexSteps = ({ steps }: InstructionContent): Map<string, Step> =>
    new Map(unlinkSteps(steps).map((step) => [step.id, { ...step, order: 1 }]));
  const [baseSteps, mySteps, theirSteps] = [indexSteps(base), indexSteps(mine), indexSteps(theirs)];
  const getCommonOrder = (steps: Map<string, Step>): string =>
    [...steps.keys()].filter((id) => baseSteps.has(id) && mySteps.has(id) && theirSteps.has(id)).join();
  const isReorderedLocally = getCommonOrder(mySteps) !== getCommonOrder(baseSteps);
  const hasOrderConflict =
    isReorderedLocally &&
    ![getCommonOrder(baseSteps), getCommonOrder(mySteps)].includes(getCommonOrder(theirSteps));
  if (hasOrderConflict) conflicts.push(ORDER_CONFLICT);
  const [primary, secondary] = (hasOrderConflict ? preferredSide === 'mine' : isReorderedLocally)
    ? [mySteps, theirSteps]
    : [theirSteps, mySteps];

  const steps = interleaveIds([...primary.keys()], [...secondary.keys()]).flatMap((id): Step[] => {
    const [before, myStep, theirStep] = [baseSteps.get(id), mySteps.get(id), theirSteps.get(id)];
    if (myStep && theirStep) {
      const { merged, hasConflict } = mergeFieldGroups(
        [before ?? theirStep, myStep, theirStep],
        STEP_FIELD_GROUPS,
        preferredSide,
      );
      if (hasConflict) conflicts.push(id);
      return [merged];
    }
    const remainingStep = myStep ?? theirStep;
    if (!remainingStep || isEqual(remainingStep, before)) return [];
    if (!before) return [remainingStep];
    // One author edited the step that the other deleted.
    conflicts.push(id);
    return (preferredSide === 'mine') === (remainingStep === myStep) ? [remainingStep] : [];
  });
  return { content: { details: details.merged, steps: linkSteps(steps) }, conflicts };
}
