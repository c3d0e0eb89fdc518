import isEqual from 'fast-deep-equal';
import { fastenSteps, loosenSteps, type InstructionContent, type Step } from '../instructions';

export type Side = 'mine' | 'theirs';

export interface Merge {
  content: InstructionContent;
  /** What both authors changed, each in their own way: a step's id, or one of the two names below. */
  conflicts: string[];
}

export const DETAILS_CONFLICT = ':details';
export const ORDER_CONFLICT = ':order';

// Fields that only make sense together change together: a rule belongs to its input, a tag to its asset.
const STEP_PARTS = [
  ['title'],
  ['body'],
  ['media'],
  ['input', 'branches'],
  ['defaultNext'],
  ['source'],
  ['board'],
] as const;
const DETAIL_PARTS = [['title'], ['assetId', 'assetTag', 'assetType']] as const;

function mergeParts<Item extends object>(
  [base, mine, theirs]: [Item, Item, Item],
  parts: readonly (readonly (keyof Item)[])[],
  winner: Side,
): { merged: Item; clashed: boolean } {
  const merged = { ...mine };
  let clashed = false;
  for (const fields of parts) {
    const same = (a: Item, b: Item): boolean => fields.every((field) => isEqual(a[field], b[field]));
    if (same(theirs, base) || same(theirs, mine)) continue;
    const untouched = same(mine, base);
    clashed ||= !untouched;
    if (untouched || winner === 'theirs') for (const field of fields) merged[field] = theirs[field];
  }
  return { merged, clashed };
}

/** `leading`, with the ids that only `other` has put in after their neighbours there. */
function weave(leading: string[], other: string[]): string[] {
  const woven = [...leading];
  other.forEach((id, index) => {
    if (!woven.includes(id)) woven.splice(woven.indexOf(other[index - 1] ?? '') + 1, 0, id);
  });
  return woven;
}

/** Combines two authors' edits of `base`. Where they changed the same thing, `winner` decides and a conflict is listed. */
export function mergeContents(
  base: InstructionContent,
  mine: InstructionContent,
  theirs: InstructionContent,
  winner: Side,
): Merge {
  const conflicts: string[] = [];
  const details = mergeParts([base.details, mine.details, theirs.details], DETAIL_PARTS, winner);
  if (details.clashed) conflicts.push(DETAILS_CONFLICT);

  const byId = ({ steps }: InstructionContent): Map<string, Step> =>
    new Map(loosenSteps(steps).map((step) => [step.id, { ...step, order: 1 }]));
  const [old, my, their] = [byId(base), byId(mine), byId(theirs)];
  const sharedOrder = (steps: Map<string, Step>): string =>
    [...steps.keys()].filter((id) => old.has(id) && my.has(id) && their.has(id)).join();
  const iMoved = sharedOrder(my) !== sharedOrder(old);
  const movesClash = iMoved && ![sharedOrder(old), sharedOrder(my)].includes(sharedOrder(their));
  if (movesClash) conflicts.push(ORDER_CONFLICT);
  const [leading, other] = (movesClash ? winner === 'mine' : iMoved) ? [my, their] : [their, my];

  const steps = weave([...leading.keys()], [...other.keys()]).flatMap((id): Step[] => {
    const [before, myStep, theirStep] = [old.get(id), my.get(id), their.get(id)];
    if (myStep && theirStep) {
      const { merged, clashed } = mergeParts([before ?? theirStep, myStep, theirStep], STEP_PARTS, winner);
      if (clashed) conflicts.push(id);
      return [merged];
    }
    const survivor = myStep ?? theirStep;
    if (!survivor || isEqual(survivor, before)) return [];
    if (!before) return [survivor];
    // One author edited the step that the other deleted.
    conflicts.push(id);
    return (winner === 'mine') === (survivor === myStep) ? [survivor] : [];
  });
  return { content: { details: details.merged, steps: fastenSteps(steps) }, conflicts };
}
