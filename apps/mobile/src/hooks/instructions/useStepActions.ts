import { AppError } from '@nearhand/shared/core';
import type { DraftSession } from '@nearhand/shared/instruction-editing';
import {
  createStep,
  duplicateStep,
  insertStep,
  INSTRUCTION_LIMITS,
  moveStep,
  removeStep,
  type Step,
} from '@nearhand/shared/instructions';
import { useMemo } from 'react';
import { generateId } from '../../services/ids';
import { showError } from '../../services/toast';

export interface StepActions {
  addStep: () => void;
  duplicateStep: (stepId: string) => void;
  removeStep: (stepId: string) => void;
  moveStep: (fromIndex: number, toIndex: number) => void;
  /** Consecutive updates of the same `field` undo as one. */
  updateStep: (stepId: string, getChanges: (step: Step) => Partial<Step>, field?: string) => void;
}

/** Stable edit actions for `session`. `onStepCreated` must be stable too. */
export function useStepActions(session: DraftSession, onStepCreated: (stepId: string) => void): StepActions {
  return useMemo(() => {
    function editSteps(edit: (steps: Step[]) => Step[], coalescingKey?: string): void {
      session.edit((content) => ({ ...content, steps: edit(content.steps) }), coalescingKey);
    }

    function insertNewStep(insert: (steps: Step[], newStepId: string) => Step[]): void {
      const max = INSTRUCTION_LIMITS.steps;
      if (session.getState().content.steps.length >= max) {
        showError(new AppError('resource-exhausted', 'instructions.errors.tooManySteps', { max }));
        return;
      }
      const newStepId = generateId();
      editSteps((steps) => insert(steps, newStepId));
      onStepCreated(newStepId);
    }

    return {
      addStep: () => insertNewStep((steps, id) => insertStep(steps, steps.length, createStep({ id }))),
      duplicateStep: (stepId) => insertNewStep((steps, copyId) => duplicateStep(steps, stepId, copyId)),
      removeStep: (stepId) => editSteps((steps) => removeStep(steps, stepId)),
      moveStep: (fromIndex, toIndex) => editSteps((steps) => moveStep(steps, fromIndex, toIndex)),
      updateStep: (stepId, getChanges, field) =>
        editSteps(
          (steps) => steps.map((step) => (step.id === stepId ? { ...step, ...getChanges(step) } : step)),
          field && `${stepId}.${field}`,
        ),
    };
  }, [session, onStepCreated]);
}
