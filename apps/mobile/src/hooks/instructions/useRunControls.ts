import * as engine from '@nearhand/shared/instructions';
import type { Entry, EntryValidation, Run, RunRecord, Step } from '@nearhand/shared/instructions';
import type { BoardItem } from '@nearhand/shared/marks';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { getServerTime } from '../../services/clock';
import { DEVICE_DECIMAL_MARK } from '../../services/instructions/decimal-mark';
import { playStepHaptic } from '../../services/instructions/step-haptics';
import { showError } from '../../services/toast';

const ENTRY_SAVE_DELAY_MS = 400;

export interface RunControls extends RunRecord {
  /** The current step, or the last one visited once the run has finished. */
  step: Step;
  entry: Entry;
  validation: EntryValidation;
  canGoBack: boolean;
  updateEntry: (changes: Partial<Entry>) => void;
  /** Applies `changes` to the entry, then advances if the entry is complete. */
  confirmStep: (changes?: Partial<Entry>) => Promise<EntryValidation>;
  goBack: () => Promise<void>;
  abortRun: (reason: string) => Promise<void>;
  saveBoard: (items: BoardItem[]) => Promise<void>;
}

function selectNewerRun(stored: Run, edited: Run | null): Run {
  return edited?.id === stored.id && edited.revision > stored.revision ? edited : stored;
}

/**
 * Drives the run engine. Typing shows at once and is saved after a short delay.
 * A step transition shows only once `saveRun` has stored it, so a failed write loses nothing.
 */
export function useRunControls(
  record: RunRecord | null | undefined,
  captureIds: readonly string[],
  saveRun: (run: Run) => Promise<unknown>,
): RunControls | undefined {
  const [editedRun, setEditedRun] = useState<Run | null>(null);
  // Event handlers read these, because several events can arrive before the next render.
  const latestRun = useRef<Run | null>(null);
  const isTransitioning = useRef(false);
  const run = record ? selectNewerRun(record.run, editedRun) : null;
  useLayoutEffect(() => {
    latestRun.current = run && selectNewerRun(run, latestRun.current);
  }, [run]);

  const saveEntry = useEffectEvent(() => {
    if (run && run !== record?.run && run === latestRun.current) saveRun(run).catch(showError);
  });
  useEffect(() => {
    const timer = setTimeout(() => saveEntry(), ENTRY_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [editedRun]);
  useEffect(() => {
    // The OS can kill a backgrounded app, for example while the system camera is open.
    const subscription = AppState.addEventListener('change', () => saveEntry());
    return () => {
      subscription.remove();
      saveEntry();
    };
  }, []);

  if (!record || !run) return undefined;
  const { steps } = record;
  const getLatestRun = (): Run => latestRun.current ?? run;
  const validateRun = (target: Run): EntryValidation =>
    engine.validateEntry(
      engine.getCurrentStep(target, steps).input,
      target.entry,
      captureIds,
      DEVICE_DECIMAL_MARK,
    );

  function editRun(edit: (current: Run) => Run): void {
    if (isTransitioning.current || getLatestRun().state !== 'in_progress') return;
    latestRun.current = edit(getLatestRun());
    setEditedRun(latestRun.current);
  }

  async function applyTransition(transition: (current: Run) => Run): Promise<void> {
    if (isTransitioning.current) return;
    const previous = getLatestRun();
    const next = transition(previous);
    latestRun.current = next;
    isTransitioning.current = true;
    try {
      await saveRun(next);
      playStepHaptic(next.state === 'completed' ? 'runCompleted' : 'stepChanged');
    } catch (error) {
      latestRun.current = previous;
      throw error;
    } finally {
      isTransitioning.current = false;
    }
  }

  function updateEntry(changes: Partial<Entry>): void {
    editRun((current) => engine.setRunEntry(current, { ...current.entry, ...changes }));
  }

  async function confirmStep(changes?: Partial<Entry>): Promise<EntryValidation> {
    if (changes) updateEntry(changes);
    const validation = validateRun(getLatestRun());
    if (!validation.ready) playStepHaptic('inputMissing');
    else
      await applyTransition((current) =>
        engine.confirmStep(current, steps, validation.confirmation, getServerTime()),
      );
    return validation;
  }

  const step = engine.getCurrentStep(run, steps);
  return {
    run,
    steps,
    step,
    entry: run.entry,
    validation: validateRun(run),
    canGoBack: engine.getActiveAnswers(run).length > 0,
    updateEntry,
    confirmStep,
    goBack: () =>
      applyTransition((current) => engine.undoLastStep(current, steps, getServerTime(), DEVICE_DECIMAL_MARK)),
    abortRun: (reason) => applyTransition((current) => engine.abortRun(current, reason, getServerTime())),
    saveBoard: async (items) => editRun((current) => engine.setRunBoard(current, step.id, items)),
  };
}
