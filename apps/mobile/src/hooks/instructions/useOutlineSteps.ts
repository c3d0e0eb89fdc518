import type { Step } from '@nearhand/shared/instructions';
import { useDeferredValue } from 'react';
import { useDebounced } from '../useDebounced';

const TYPING_PAUSE_MS = 400;
const STRUCTURAL_FIELDS = ['id', 'input', 'branches', 'defaultNext', 'media'] as const;

function hasSameStructure(previous: readonly Step[], current: readonly Step[]): boolean {
  return (
    previous.length === current.length &&
    current.every(
      (step, index) =>
        step === previous[index] ||
        STRUCTURAL_FIELDS.every((field) => step[field] === previous[index]?.[field]),
    )
  );
}

/**
 * The steps for whole-draft views such as the list and the flow chart. Text edits are debounced and
 * structural edits render at low priority, so keystroke latency does not depend on the step count.
 */
export function useOutlineSteps(steps: readonly Step[]): readonly Step[] {
  const debouncedSteps = useDebounced(steps, TYPING_PAUSE_MS);
  return useDeferredValue(hasSameStructure(debouncedSteps, steps) ? debouncedSteps : steps);
}
