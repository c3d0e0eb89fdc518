import { openFrameWorker, type MediaSession } from '@nearhand/shared/calls';
import { CallMarks, VideoAnnotator } from '@nearhand/shared/live-marks';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { CallMarksContext } from '../../hooks/marks/useCallMarks';
import { useObservableSelector } from '../../hooks/marks/useObservable';
import { useToolSelection } from '../../hooks/marks/useToolSelection';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { getServerTime } from '../../services/clock';
import { generateId } from '../../services/ids';
import { loadTrackerScript } from '../../services/marks/embedded-assets';
import {
  createAnnotationsSource,
  createLiveBoardItemsSource,
  createMarkStores,
  createViewsSource,
} from '../../services/marks/marks.api';
import { subscribeToRotationRate } from '../../services/marks/rotation-rate';
import { showError } from '../../services/toast';

const ROTATION_INTERVAL_MS = 100;
/** Slower rotation is hand tremor, which the tracker follows without a hint. */
const MIN_REPORTED_DEGREES_PER_SECOND = 20;

interface CallMarksProviderProps extends PropsWithChildren {
  callId: string;
  session: MediaSession;
  /** The participant whose video fills the stage. */
  subjectId: string;
}

function useStoredRecords({ context, annotations, board, view }: CallMarks): void {
  const storedAnnotations = useLive(createAnnotationsSource(context)).data;
  const storedBoardItems = useLive(createLiveBoardItemsSource(context)).data;
  const storedViews = useLive(createViewsSource(context)).data;
  useEffect(() => {
    // Annotations wait for the views, so that cleared ones do not reappear briefly after a reload.
    if (!storedViews) return;
    view.applyViews(storedViews);
    annotations.setStoredItems(storedAnnotations ?? []);
  }, [view, annotations, storedViews, storedAnnotations]);
  useEffect(() => board.records.setStoredItems(storedBoardItems ?? []), [board, storedBoardItems]);
}

/** Tells every tracker when the annotated camera rotates fast, which can move a mark onto an identical part. */
function useRotationHints(annotator: VideoAnnotator, isOwnVideo: boolean): void {
  const hasAnnotations = useObservableSelector(
    annotator.annotations,
    (annotations) => annotations.length > 0,
  );
  useEffect(() => {
    if (!isOwnVideo || !hasAnnotations) return;
    return subscribeToRotationRate(ROTATION_INTERVAL_MS, (degreesPerSecond) => {
      if (degreesPerSecond >= MIN_REPORTED_DEGREES_PER_SECOND) annotator.reportRotation(degreesPerSecond);
    });
  }, [annotator, isOwnVideo, hasAnnotations]);
}

export function CallMarksProvider({
  callId,
  session,
  subjectId,
  children,
}: CallMarksProviderProps): ReactNode {
  const { id: userId, name, orgId } = useMember();
  const callMarks = useMemo(
    () =>
      new CallMarks({
        orgId,
        callId,
        user: { id: userId, name },
        session,
        stores: createMarkStores({ orgId, callId }),
        openTracker: async (trackedId) => openFrameWorker(session, trackedId, await loadTrackerScript()),
        generateId,
        getTime: getServerTime,
        onError: showError,
      }),
    [orgId, callId, userId, name, session],
  );
  const annotator = useMemo(() => new VideoAnnotator(callMarks, subjectId), [callMarks, subjectId]);
  const toolSelection = useToolSelection('arrow');

  useEffect(() => callMarks.startSync(), [callMarks]);
  useEffect(() => annotator.startTracking(), [annotator]);
  useStoredRecords(callMarks);
  useRotationHints(annotator, subjectId === userId);

  const value = useMemo(
    () => ({ callMarks, annotator, toolSelection }),
    [callMarks, annotator, toolSelection],
  );
  return <CallMarksContext value={value}>{children}</CallMarksContext>;
}
