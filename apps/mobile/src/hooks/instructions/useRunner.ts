import { describeRun, getVisitCaptures } from '@nearhand/shared/instructions';
import type { Capture, CaptureContext } from '@nearhand/shared/offline';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCaptures } from '../offline/useCaptures';
import { useSaveRun } from '../offline/useSaveRun';
import type { Live } from '../useLive';
import { useMember } from '../useMember';
import { useRunControls, type RunControls } from './useRunControls';
import { useRunRecord } from './useRunRecord';

export interface Runner extends RunControls {
  /** The captures of the current visit to the step. */
  captures: Capture[];
  captureContext: CaptureContext;
}

/** The state and actions of a runner screen. A finished run, or another user's, redirects to its summary. */
export function useRunner(runId: string): Live<Runner | null> {
  const member = useMember();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const record = useRunRecord(runId);
  const run = record.data?.run;
  const runCaptures = useCaptures({ runId }).data ?? [];
  const captures = run ? getVisitCaptures(run, runCaptures) : [];
  const controls = useRunControls(
    record.data,
    captures.map(({ id }) => id),
    useSaveRun(),
  );

  const isReadOnly = run !== undefined && (run.state !== 'in_progress' || run.technicianId !== member.id);
  useEffect(() => {
    if (isReadOnly && isFocused) navigation.dispatch(StackActions.replace('RunSummary', { runId }));
  }, [isReadOnly, isFocused, navigation, runId]);

  if (!run || !controls) return { ...record, data: record.data === null ? null : undefined };
  const captureContext = { runId, stepId: controls.step.id, assetId: run.assetId, label: describeRun(run) };
  return { ...record, data: { ...controls, captures, captureContext } };
}
